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
  selected: boolean;
  /** A checkbox rather than a radio button. */
  multiple?: boolean;
  onPress: () => void;
}

export function OptionCard({ label, detail, selected, multiple, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      style={[styles.card, selected && styles.cardSelected]}
      onPress={onPress}
    >
      <Stack fill>
        <AppText variant="strong">{label}</AppText>
        {detail !== undefined && <AppText variant="small">{detail}</AppText>}
      </Stack>
      <View style={[styles.mark, multiple && styles.square, selected && styles.markSelected]}>
        {selected && <Icon name="check" size={18} color="surface" />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 68,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.card,
    borderWidth: 1.5,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  cardSelected: { borderColor: palette.accent, backgroundColor: palette.accentWash },
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: 1.5,
    borderColor: palette.outline,
  },
  square: { borderRadius: SPACE.sm },
  markSelected: { borderColor: palette.accentText, backgroundColor: palette.accentText },
}));
