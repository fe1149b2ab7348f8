import {
  CONFIDENCE_LABELS,
  FIT_WEIGHTS,
  midpoint,
  scoreFit,
  STATEMENTS,
  type DayBudget,
  type Dish,
} from '@menu-calories/core';
import type { ReactElement } from 'react';
import { AppText, Bar, Card, Row, Sheet, Stack } from '../../components';
import { formatAmount } from '../../utils/format';
import { PlateCard } from './PlateCard';

interface Props {
  dish: Dish;
  day: DayBudget;
  onClose: () => void;
}

/** The Fit Score's three parts, as the formula has them. */
export function ScoreSheet({ dish, day, onClose }: Props): ReactElement {
  const fit = scoreFit(dish, day);
  const budget =
    day.remainingKcal < 0
      ? 'a normal meal, 40% of your daily goal'
      : 'what you have left, up to 40% of your daily goal';
  const parts = [
    {
      key: 'kcalFit',
      name: 'Calories',
      color: 'kcal',
      text: `About ${formatAmount(midpoint(dish, 'kcal'))} kcal. Full points at ${formatAmount(fit.idealKcal)}: ${budget}. More or less both lose points.`,
    },
    {
      key: 'proteinFit',
      name: 'Protein',
      color: 'protein',
      text: `About ${formatAmount(midpoint(dish, 'protein'))} g. Full points from ${formatAmount(fit.fullProteinG)} g: 35% of your daily goal, and at least 20 g, whatever you have eaten so far.`,
    },
    {
      key: 'confidenceFit',
      name: 'Confidence',
      color: 'lavender',
      text: `${CONFIDENCE_LABELS[dish.confidence]}. A surer estimate earns a few more points.`,
    },
  ] as const;

  return (
    <Sheet title={`Fit Score ${fit.score} of 100`} onClose={onClose}>
      <Stack gap="xs">
        <AppText variant="strong">{dish.name}</AppText>
        <AppText variant="small">{`${STATEMENTS.fitScore} ${STATEMENTS.estimate}`}</AppText>
      </Stack>
      <Card gap="lg">
        {parts.map(({ key, name, color, text }) => (
          <Stack key={key} accessible gap="xs">
            <Row spread wrap>
              <AppText variant="label">{name}</AppText>
              <AppText variant="label">
                {`${Number((100 * FIT_WEIGHTS[key] * fit[key]).toFixed(1))} of ${Math.round(100 * FIT_WEIGHTS[key])}`}
              </AppText>
            </Row>
            <Bar parts={[{ share: fit[key], color }]} />
            <AppText variant="small">{text}</AppText>
          </Stack>
        ))}
      </Card>
      <PlateCard dish={dish} />
    </Sheet>
  );
}
