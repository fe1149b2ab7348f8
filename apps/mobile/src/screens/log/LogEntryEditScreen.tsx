import { useState, type ReactElement } from 'react';
import { Button, EmptyState, EstimateStatement, Field, Screen, showToast } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { isAiEstimate, removeEntry, restoreEntry, updateEntry, useDayLog, useToday, type LogEntry } from '../../state';
import { formatDay } from '../../utils/dates';
import { useDiscardGuard } from '../../utils/useDiscardGuard';
import { MAX_NAME_LENGTH } from './quickAdd';
import { PortionCard } from './PortionCard';

const SOURCES: Record<LogEntry['source'], string> = {
  menu: 'From a menu',
  makeItFit: 'From Make It Fit',
  photo: 'From a meal photo',
  recipe: 'From a recipe',
  manual: 'Added by you',
};

function EntryForm({ entry }: { entry: LogEntry }): ReactElement {
  const [name, setName] = useState(entry.name);
  const [portion, setPortion] = useState(entry.portion);
  const leave = useDiscardGuard(name !== entry.name || portion !== entry.portion);
  const unnamed = name.trim() === '';

  function save(): void {
    if (unnamed) return;
    void updateEntry(entry, { name: name.trim(), portion });
    leave();
  }

  function remove(): void {
    void removeEntry(entry);
    showToast('Entry deleted.', { label: 'Undo', onPress: () => void restoreEntry(entry) });
    leave();
  }

  return (
    <Screen title="Edit entry" footer={<Button label="Save" onPress={save} />}>
      <Field
        label="Name"
        value={name}
        maxLength={Math.max(MAX_NAME_LENGTH, entry.name.length)}
        hint={`${SOURCES[entry.source]} · ${formatDay(entry.date, useToday())}`}
        error={unnamed ? 'Enter a name.' : undefined}
        onChangeText={setName}
      />
      <PortionCard food={{ ...entry, portion }} onChange={setPortion} />
      {isAiEstimate(entry) && <EstimateStatement />}
      <Button label="Delete entry" variant="danger" icon="trash" onPress={remove} />
    </Screen>
  );
}

export function LogEntryEditScreen({ route }: ScreenProps<'LogEntryEdit'>): ReactElement {
  const { entries } = useDayLog(route.params.date);
  // Held, so that the form does not vanish while the screen slides away after Delete.
  const [entry] = useState(() => entries.find(({ id }) => id === route.params.entryId));
  if (entry) return <EntryForm entry={entry} />;
  return (
    <Screen title="Edit entry">
      <EmptyState icon="trash" title="This entry was deleted" text="Go back to see the rest of the day." />
    </Screen>
  );
}
