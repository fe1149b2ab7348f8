import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Columns, Ring, Stack } from '../../components';
import { useDayBudget } from '../../state';
import { SPACE, useTextScale } from '../../theme';
import { describeRemainder } from '../../utils/dayAfter';
import { formatAmount } from '../../utils/format';

interface GoalProps {
  nutrient: 'kcal' | 'protein';
  target: number;
  remaining: number;
}

function Goal({ nutrient, target, remaining }: GoalProps): ReactElement {
  const size = 136 * Math.min(1.5, Math.max(1, useTextScale()));
  const [name, unit] = nutrient === 'kcal' ? ['Calories', 'kcal'] : ['Protein', 'g'];
  const { amount, word } = describeRemainder(remaining);
  const logged = target - remaining;
  // More protein than planned is no cause for alarm.
  const alarm = word === 'over' && nutrient === 'kcal' ? 'danger' : undefined;
  return (
    <Stack accessible role="group" testID={`goal-${nutrient}`} gap="sm" style={styles.goal}>
      <Ring share={logged / target} size={size} color={alarm ?? nutrient}>
        <AppText variant="title" color={alarm}>
          {amount}
        </AppText>
        <AppText variant="caption" color={alarm}>{` ${unit} ${word} `}</AppText>
      </Ring>
      <Stack>
        <AppText variant="label" centered>
          {name}
        </AppText>
        <AppText variant="small" centered>
          {`${formatAmount(logged)} of ${formatAmount(target)} ${unit}`}
        </AppText>
      </Stack>
    </Stack>
  );
}

export function DayRings(): ReactElement {
  const day = useDayBudget();
  return (
    <Card style={styles.card}>
      <Columns>
        <Goal nutrient="kcal" target={day.kcalTarget} remaining={day.remainingKcal} />
        <Goal nutrient="protein" target={day.proteinTargetG} remaining={day.remainingProteinG} />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.xl, paddingHorizontal: SPACE.sm },
  goal: { alignItems: 'center' },
});
