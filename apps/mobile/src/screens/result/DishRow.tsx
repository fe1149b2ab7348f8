import { describeExclusions, type Dish } from '@menu-calories/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { AppText, Icon, Stack, Touchable } from '../../components';
import { CORNER, SPACE, themedStyles } from '../../theme';
import { formatRange } from '../../utils/format';
import { COURSE_LABELS } from './DishHeading';
import type { OpenMenu } from './useMenu';

/** One line of "All dishes found". An excluded dish is greyed, and says why. */
export const DishRow = memo(function DishRow({ dish, menu }: { dish: Dish; menu: OpenMenu }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const excluded = dish.excludedBy.length > 0;
  const grey = excluded ? 'muted' : undefined;
  const rank = menu.picks.indexOf(dish) + 1;
  return (
    <Touchable
      testID="dish-row"
      style={[styles.row, excluded && styles.excluded]}
      onPress={() =>
        navigation.navigate('Dish', { analysisId: menu.analysisId, dishId: dish.id, rankedFor: menu.rankedFor })
      }
    >
      <Stack fill>
        <AppText variant="label" color={grey}>
          {dish.name}
        </AppText>
        <AppText variant="small" color={grey}>
          {`${formatRange(dish, 'kcal')} · ${formatRange(dish, 'protein')} protein`}
        </AppText>
        {describeExclusions(dish, dish.excludedBy).map((line) => (
          <AppText key={line} variant="caption" color="danger">
            {line}
          </AppText>
        ))}
      </Stack>
      {excluded ? (
        <Icon name="excluded" color="muted" />
      ) : (
        <Stack style={styles.score}>
          {dish.fitScore !== null && <AppText variant="figure">{dish.fitScore}</AppText>}
          <AppText variant="tab" color={rank ? 'accentText' : 'muted'}>
            {rank ? `#${rank} pick` : dish.fitScore === null ? COURSE_LABELS[dish.course] : 'Fit'}
          </AppText>
        </Stack>
      )}
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.panel,
    borderWidth: 1,
    borderColor: palette.surface,
    backgroundColor: palette.surface,
  },
  excluded: { borderStyle: 'dashed', borderColor: palette.outline, backgroundColor: palette.canvas },
  score: { alignItems: 'center' },
}));
