import type { ReactElement } from 'react';
import { AppText, Row } from '../../components';
import { useDayBudget } from '../../state';
import { describeRemainder } from '../../utils/dayAfter';

/** What is left of today, in one line. */
export function DayLeft(): ReactElement {
  const day = useDayBudget();
  const kcal = describeRemainder(day.remainingKcal);
  const protein = describeRemainder(day.remainingProteinG);
  const alarm = kcal.word === 'over' ? 'danger' : undefined;
  return (
    <Row accessible spread wrap gap="xs" testID="day-left">
      <AppText variant="small" color={alarm}>
        <AppText variant="heading" color={alarm}>
          {kcal.amount}
        </AppText>
        {` kcal ${kcal.word} today `}
      </AppText>
      <AppText variant="small">
        <AppText variant="heading">{protein.amount}</AppText>
        {` g protein ${protein.word}`}
      </AppText>
    </Row>
  );
}
