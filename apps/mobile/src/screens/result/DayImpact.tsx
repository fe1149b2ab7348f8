import { midpoint, type DayBudget, type Ranges } from '@menu-calories/core';
import type { ReactElement } from 'react';
import { AppText, Bar, Columns, Stack } from '../../components';
import { describeKcalAfter, describeProteinCover } from '../../utils/dayAfter';
import { formatRange } from '../../utils/format';

interface MeterProps {
  nutrient: 'kcal' | 'protein';
  ranges: Ranges;
  target: number;
  remaining: number;
  text: string;
  over?: boolean;
}

/** The bar is the whole day: what is logged, then this dish, then what would be left. */
function Meter({ nutrient, ranges, target, remaining, text, over }: MeterProps): ReactElement {
  const logged = target - remaining;
  const added = midpoint(ranges, nutrient);
  const whole = Math.max(target, logged + added);
  return (
    <Stack accessible gap="xs">
      <AppText variant="small">
        <AppText variant="figure">{formatRange(ranges, nutrient, { unit: false })}</AppText>
        {nutrient === 'kcal' ? ' kcal' : ' g protein'}
      </AppText>
      <Bar
        parts={[
          { share: logged / whole, color: 'spent' },
          { share: added / whole, color: over ? 'danger' : nutrient },
        ]}
      />
      <AppText variant="caption" color={over ? 'danger' : 'ink'}>
        {text}
      </AppText>
    </Stack>
  );
}

/** A dish's calorie and protein ranges, and what eating it does to the day. */
export function DayImpact({ ranges, day }: { ranges: Ranges; day: DayBudget }): ReactElement {
  return (
    <Columns>
      <Meter
        nutrient="kcal"
        ranges={ranges}
        target={day.kcalTarget}
        remaining={day.remainingKcal}
        {...describeKcalAfter(day.remainingKcal, midpoint(ranges, 'kcal'))}
      />
      <Meter
        nutrient="protein"
        ranges={ranges}
        target={day.proteinTargetG}
        remaining={day.remainingProteinG}
        text={describeProteinCover(day.remainingProteinG, midpoint(ranges, 'protein'))}
      />
    </Columns>
  );
}
