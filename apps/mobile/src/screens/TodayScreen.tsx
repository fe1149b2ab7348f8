import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, type ReactElement } from 'react';
import {
  AppText,
  Button,
  Columns,
  EstimateStatement,
  Headline,
  LogEntryRow,
  Pill,
  Row,
  Screen,
  Stack,
} from '../components';
import { useGates } from '../navigation/useGates';
import { isAiEstimate, recoverImages, useAllowanceLabel, useDayLog, useToday } from '../state';
import { DayRings } from './today/DayRings';
import { DemoShortcut, LastMenuShortcut } from './today/MenuShortcuts';

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const { startCapture } = useGates();
  const today = useToday();
  const { entries } = useDayLog(today);
  const allowance = useAllowanceLabel();

  // Android may end the app while its photo picker is open; the choice then arrives at the next launch.
  useEffect(() => {
    void recoverImages().then((chosen) => chosen && navigation.navigate('Capture', chosen));
  }, [navigation]);

  return (
    <Screen>
      <Row spread wrap>
        <Headline eyebrow={format(parseISO(today), 'EEEE, MMMM d')} title="Today" />
        <Stack>
          <Pill icon="sparks" tone="plain" label={allowance} />
        </Stack>
      </Row>
      <DayRings />
      <Stack gap="md">
        <Button icon="scan" label="Scan menu" onPress={() => startCapture('menu')} />
        <Columns>
          <Button compact variant="secondary" icon="camera" label="Photo meal" onPress={() => startCapture('photo')} />
          <Button
            compact
            variant="secondary"
            icon="plus"
            label="Quick add"
            onPress={() => navigation.navigate('QuickAdd')}
          />
        </Columns>
      </Stack>
      <LastMenuShortcut />
      <Stack gap="xs">
        <AppText variant="heading" role="heading">
          Your log
        </AppText>
        {entries.length === 0 && (
          <Stack>
            <AppText variant="label">Nothing logged today.</AppText>
            <AppText variant="small">
              Add what you have eaten so far, and your picks will fit the rest of the day.
            </AppText>
          </Stack>
        )}
        {entries.some(isAiEstimate) && <EstimateStatement />}
        {entries.map((entry) => (
          <LogEntryRow key={entry.id} entry={entry} />
        ))}
      </Stack>
      <DemoShortcut />
    </Screen>
  );
}
