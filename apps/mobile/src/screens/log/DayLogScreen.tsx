import type { ReactElement } from 'react';
import { AppText, Button, Card, EstimateStatement, LogEntryRow, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { isAiEstimate, useDayLog, useToday } from '../../state';
import { formatDay } from '../../utils/dates';
import { NutritionFigures } from './NutritionFigures';

export function DayLogScreen({ navigation, route }: ScreenProps<'DayLog'>): ReactElement {
  const { date, entries, totals } = useDayLog(route.params.date);
  return (
    <Screen title={formatDay(date, useToday())}>
      <Card>
        <NutritionFigures totals={totals} proteinOnly={entries.some(({ source }) => source === 'manual')} />
      </Card>
      {entries.some(isAiEstimate) && <EstimateStatement />}
      <Card gap="xs">
        {entries.map((entry) => (
          <LogEntryRow key={entry.id} entry={entry} />
        ))}
        {entries.length === 0 && <AppText centered>Nothing logged on this day.</AppText>}
      </Card>
      <Button
        label="Add to this day"
        variant="secondary"
        icon="plus"
        onPress={() => navigation.navigate('QuickAdd', { date })}
      />
    </Screen>
  );
}
