import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import {
  AppText,
  Button,
  Card,
  CardList,
  EmptyState,
  EstimateStatement,
  Headline,
  ListRow,
  Screen,
  Segmented,
  Stack,
} from '../../components';
import { useGates } from '../../navigation/useGates';
import {
  analysisStore,
  groupByDay,
  isAiEstimate,
  logStore,
  useRecentAnalyses,
  useToday,
  type Analysis,
  type DayLog,
} from '../../state';
import { hasOlderMonths } from '../../state/storage/monthlyStore';
import { formatDay } from '../../utils/dates';
import { formatAmount, formatCount } from '../../utils/format';
import { AnalysisRow } from './AnalysisRow';

const VIEWS = [
  { value: 'scans', label: 'Scans' },
  { value: 'days', label: 'Day totals' },
] as const;

const SCREENFUL = 8;

function useLoggedDays(): DayLog[] {
  const { months, loaded } = logStore.use();
  return useMemo(() => months.flatMap((month) => groupByDay(loaded[month] ?? [])), [months, loaded]);
}

function DayRow({ day: { date, entries, totals } }: { day: DayLog }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={{ paddingVertical: 4 }}>
      <ListRow
        testID="day-row"
        title={formatDay(date, useToday())}
        detail={`${formatCount(entries.length, 'entry', 'entries')} · ${formatAmount(totals.proteinG)} g protein`}
        trailing={<AppText variant="strong">{formatAmount(totals.kcal)} kcal</AppText>}
        onPress={() => navigation.navigate('DayLog', { date })}
      />
    </Card>
  );
}

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const { startCapture, retryAnalysis } = useGates();
  const [view, setView] = useState<'scans' | 'days'>('scans');
  const analyses = useRecentAnalyses();
  const days = useLoggedDays();
  const scans = view === 'scans';
  const scansRemain = analysisStore.use(hasOlderMonths);
  const daysRemain = logStore.use(hasOlderMonths);
  const olderRemain = scans ? scansRemain : daysRemain;
  const { loadOlder } = scans ? analysisStore : logStore;
  const rows: (Analysis | DayLog)[] = scans ? analyses : days;

  // Early in a month there may be too few rows to scroll to an end.
  useEffect(() => {
    if (olderRemain && rows.length < SCREENFUL) void loadOlder();
  }, [olderRemain, rows, loadOlder]);

  function open({ id: analysisId, kind, status }: Analysis): void {
    if (status === 'pending') void retryAnalysis(analysisId);
    else if (status === 'failed') navigation.navigate('Analyzing', { analysisId });
    else navigation.navigate(kind === 'photo' ? 'MealResult' : 'MenuResult', { analysisId });
  }

  const empty = scans ? (
    <EmptyState
      icon="scan"
      title="Your scans will be here"
      text="Every menu and meal photo is saved, and reopening one is free."
    >
      <Button label="Scan your first menu" icon="camera" onPress={() => void startCapture('menu')} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="calendar"
      title="Your days will be here"
      text="Log a dish or a recipe, and its day’s total appears."
    >
      <Button label="Add an entry" icon="plus" onPress={() => navigation.navigate('QuickAdd')} />
    </EmptyState>
  );

  return (
    <Screen scroll={false}>
      <CardList
        data={rows}
        keyExtractor={(row) => ('id' in row ? row.id : row.date)}
        getItemType={(row) => ('id' in row ? 'scan' : 'day')}
        // Keyed, because the list would otherwise recycle an open swipe onto another scan.
        renderItem={({ item }) =>
          'id' in item ? <AnalysisRow key={item.id} analysis={item} onOpen={open} /> : <DayRow day={item} />
        }
        onEndReached={loadOlder}
        ListHeaderComponent={
          <Stack gap="lg">
            <Headline eyebrow="Saved on this phone" title="History" />
            <Segmented label="Show" options={VIEWS} value={view} onChange={setView} />
            {!scans && days.some(({ entries }) => entries.some(isAiEstimate)) && <EstimateStatement />}
          </Stack>
        }
        ListEmptyComponent={olderRemain ? null : empty}
        ListFooterComponent={olderRemain ? <Button label="Show earlier" variant="link" onPress={loadOlder} /> : null}
      />
    </Screen>
  );
}
