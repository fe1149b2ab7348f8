import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CORNER, SPACE, themedStyles } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<T> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | undefined;
  onChange: (value: T) => void;
}

export function Segmented<T>({ label, options, value, onChange }: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          style={[styles.segment, option.value === value && styles.selected]}
          onPress={() => onChange(option.value)}
        >
          <AppText variant="label" color={option.value === value ? 'ink' : 'body'} centered>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACE.xs,
    borderRadius: CORNER.card + SPACE.xs,
    backgroundColor: palette.well,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selected: { borderColor: palette.outline, backgroundColor: palette.surface },
}));
