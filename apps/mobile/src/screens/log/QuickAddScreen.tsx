import { useState, type ReactElement } from 'react';
import { AppText, Button, Columns, Field, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../state';
import { formatDay } from '../../utils/dates';
import { logWithUndo } from '../../utils/logWithUndo';
import { useDiscardGuard } from '../../utils/useDiscardGuard';
import { MAX_NAME_LENGTH, readQuickAdd, type QuickAddDraft } from './quickAdd';

export function QuickAddScreen({ route }: ScreenProps<'QuickAdd'>): ReactElement {
  const today = useToday();
  const date = route.params?.date ?? today;
  const [draft, setDraft] = useState<QuickAddDraft>({ name: '', kcal: '', protein: '' });
  const [tried, setTried] = useState(false);
  const leave = useDiscardGuard(Object.values(draft).some((text) => text !== ''));
  const { food, errors } = readQuickAdd(draft);

  function add(): void {
    setTried(true);
    if (!food) return;
    void logWithUndo({ ...food, date });
    leave();
  }

  const bind = (field: keyof QuickAddDraft) => ({
    value: draft[field],
    error: tried ? errors[field] : undefined,
    onChangeText: (text: string) => setDraft((before) => ({ ...before, [field]: text })),
  });

  return (
    <Screen title="Quick add" footer={<Button label="Log" onPress={add} />}>
      <AppText>
        For anything that you ate without a scan. It counts toward {date === today ? 'today' : formatDay(date, today)}.
      </AppText>
      <Field label="Name" maxLength={MAX_NAME_LENGTH} {...bind('name')} />
      <Columns>
        <Field label="Calories" unit="kcal" inputMode="numeric" onSubmitEditing={add} {...bind('kcal')} />
        <Field
          label="Protein"
          unit="g"
          inputMode="decimal"
          hint="Optional"
          onSubmitEditing={add}
          {...bind('protein')}
        />
      </Columns>
    </Screen>
  );
}
