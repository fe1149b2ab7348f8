import { CONFIDENCE_LABELS, type Dish } from '@menu-calories/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Row, Stack } from '../../components';
import { CORNER, SPACE, themedStyles } from '../../theme';

const LEVELS = ['low', 'medium', 'high'] as const;

/** How far to trust an estimate, and what is uncertain about it. */
export function ConfidenceNote({ confidence, uncertainty }: Pick<Dish, 'confidence' | 'uncertainty'>): ReactElement {
  const styles = useStyles();
  const level = LEVELS.indexOf(confidence);
  return (
    <Stack accessible style={styles.panel}>
      <Row>
        <View style={styles.signal}>
          {LEVELS.map((name, index) => (
            <View key={name} style={[styles.step, { height: 6 + 4 * index }, index <= level && styles.reached]} />
          ))}
        </View>
        <AppText variant="caption" color="ink">
          {CONFIDENCE_LABELS[confidence]}
        </AppText>
      </Row>
      {uncertainty.map((note) => (
        <Row key={note} top gap="xs">
          <AppText aria-hidden variant="note">
            •
          </AppText>
          <AppText variant="note" fill>
            {note}
          </AppText>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    gap: 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.small,
    backgroundColor: palette.inset,
  },
  signal: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  step: { width: 4, borderRadius: 2, borderWidth: 1, borderColor: palette.outline },
  reached: { borderColor: palette.ink, backgroundColor: palette.ink },
}));
