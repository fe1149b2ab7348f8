import { PICK_COUNT, type Course, type Dish } from '@menu-calories/core';
import type { ReactElement } from 'react';
import { AppText, Pill, Row, Stack, Touchable } from '../../components';
import { useStackedLayout } from '../../theme';
import { GOOD_FIT } from '../../utils/menuNotices';
import { ScoreRing } from './ScoreRing';

/** A dish that is not a whole meal says so. */
export const COURSE_LABELS: Record<Course, string | undefined> = {
  main: undefined,
  starter: 'Starter',
  side: 'Side',
  dessert: 'Dessert',
  drink: 'Drink',
  extra: 'Extra',
};

interface Props {
  dish: Dish;
  /** From 1 among the eligible dishes; 0 for the others. */
  rank: number;
  onScorePress: () => void;
}

export function DishHeading({ dish, rank, onScorePress }: Props): ReactElement {
  const stacked = useStackedLayout();
  const excluded = dish.excludedBy.length > 0;
  const first = (dish.fitScore ?? 0) < GOOD_FIT ? '#1 Closest' : '#1 Best fit';
  const where = COURSE_LABELS[dish.course] ?? dish.section;
  const labels = (
    <Row wrap fill={stacked}>
      {rank > 0 && <Pill tone={rank <= PICK_COUNT ? 'accent' : 'neutral'} label={rank === 1 ? first : `#${rank}`} />}
      {excluded && <Pill tone="danger" icon="excluded" label="Excluded" />}
      {!!where && <AppText variant="caption">{where}</AppText>}
    </Row>
  );
  const name = (
    <AppText variant="heading" role="heading">
      {dish.name}
    </AppText>
  );
  const score = dish.fitScore !== null && (
    <Touchable aria-label={`Fit Score ${dish.fitScore} of 100. See why`} onPress={onScorePress}>
      <ScoreRing score={dish.fitScore} excluded={excluded} />
    </Touchable>
  );
  return stacked ? (
    <Stack gap="xs">
      <Row>
        {labels}
        {score}
      </Row>
      {name}
    </Stack>
  ) : (
    <Row top gap="md">
      <Stack fill gap="xs">
        {labels}
        {name}
      </Stack>
      {score}
    </Row>
  );
}
