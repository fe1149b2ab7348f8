import type { ReactElement } from 'react';
import { themedStyles, useStackedLayout } from '../theme';
import { AppText } from './AppText';
import { Stack } from './Layout';

interface Props {
  stats: readonly { label: string; value: string }[];
}

/** A few figures side by side, split by hairlines. */
export function StatRow({ stats }: Props): ReactElement {
  const styles = useStyles();
  const stacked = useStackedLayout();
  return (
    <Stack gap={stacked ? 'sm' : undefined} style={!stacked && styles.row}>
      {stats.map(({ label, value }, index) => (
        <Stack key={label} accessible fill={!stacked} style={[styles.stat, !stacked && index > 0 && styles.split]}>
          <AppText variant="strong" centered>
            {value}
          </AppText>
          <AppText variant="caption" centered>
            {label}
          </AppText>
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row' },
  stat: { paddingHorizontal: 2 },
  split: { borderLeftWidth: 1, borderLeftColor: palette.hairline },
}));
