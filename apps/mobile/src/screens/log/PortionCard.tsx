import type { ReactElement } from 'react';
import { Card, Divider, Stepper } from '../../components';
import { entryAmounts, type LogEntry } from '../../state';
import { formatAmount, formatCount, formatPortion } from '../../utils/format';
import { NutritionFigures } from './NutritionFigures';

const STEP = 0.25;
const MAX_PORTION = 12;

interface Props {
  food: Pick<LogEntry, 'source' | 'base' | 'portion'>;
  onChange: (portion: number) => void;
}

/** A portion stepper, with what that portion adds to the day. */
export function PortionCard({ food, onChange }: Props): ReactElement {
  const amounts = entryAmounts(food);
  const { kcalMin, kcalMax } = amounts;
  return (
    <Card gap="lg">
      <NutritionFigures
        totals={amounts}
        proteinOnly={food.source === 'manual'}
        note={kcalMin === kcalMax ? undefined : `The middle of ${formatAmount(kcalMin)}–${formatAmount(kcalMax)} kcal`}
      />
      <Divider />
      <Stepper
        label="portion"
        value={food.portion}
        min={STEP}
        max={MAX_PORTION}
        step={STEP}
        format={food.source === 'recipe' ? (servings) => formatCount(servings, 'serving') : formatPortion}
        onChange={onChange}
      />
    </Card>
  );
}
