import { STATEMENTS } from '@menu-calories/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CORNER, SPACE, themedStyles } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Touchable } from './Touchable';

interface Props {
  /** Adds the reminder to confirm allergens, for a screen where a dish is being chosen. */
  allergens?: boolean;
}

/** Goes on every screen that shows a figure from a menu or a photo, and opens "How estimates work". */
export function EstimateStatement({ allergens }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const color = allergens ? 'warning' : 'body';
  return (
    <Touchable
      style={[styles.panel, allergens && styles.warning]}
      onPress={() => navigation.navigate('HowEstimatesWork')}
    >
      <Icon name={allergens ? 'warning' : 'sparks'} size={16} color={color} />
      <Stack fill>
        {allergens && (
          <AppText variant="caption" color={color}>
            {STATEMENTS.allergens}
          </AppText>
        )}

        <AppText variant="note" color={color}>
          {STATEMENTS.estimate}
        </AppText>
        <AppText variant="note" color={color} style={styles.link}>
          How estimates work
        </AppText>
      </Stack>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.small,
    backgroundColor: palette.well,
  },
  warning: { backgroundColor: palette.warningWash },

  link: { textDecorationLine: 'underline' },
}));
