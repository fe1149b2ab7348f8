import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CORNER, SPACE, themedStyles } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes a far larger target than the platform's own. */
export function ToggleRow({ label, detail, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={value} style={styles.row} onPress={() => onChange(!value)}>
      <Stack fill>
        <AppText variant="strong">{label}</AppText>
        {detail !== undefined && <AppText variant="small">{detail}</AppText>}
      </Stack>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb}>{value && <Icon name="check" size={16} color="accentText" />}</View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: 56, paddingVertical: SPACE.xs },
  track: { width: 52, padding: 3, borderRadius: CORNER.round, backgroundColor: palette.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accentText },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: palette.surface,
  },
}));
