import { useState } from 'react';
import { useProfile } from '../../state';
import { draftOf, readDraft, type GoalsDraft, type GoalsField, type GoalsReading } from './goalsDraft';

export interface GoalsForm extends GoalsReading {
  draft: GoalsDraft;
  changed: boolean;
  edit: (change: Partial<GoalsDraft>) => void;
  /** Shows these fields' errors from now on, and says whether they are all valid. */
  check: (fields: readonly GoalsField[]) => boolean;
}

/** A field's error shows only once it has been checked, so that nobody is corrected in the middle of typing. */
export function useGoalsForm(): GoalsForm {
  const [profile] = useState(useProfile.getState);
  const [draft, setDraft] = useState(() => draftOf(profile));
  const [checked, setChecked] = useState<readonly GoalsField[]>([]);
  const reading = readDraft(draft, profile);
  return {
    ...reading,
    errors: Object.fromEntries(
      checked.flatMap((field) => (reading.errors[field] ? [[field, reading.errors[field]]] : [])),
    ),
    draft,
    changed: JSON.stringify(draft) !== JSON.stringify(draftOf(profile)),
    edit: (change) => setDraft((before) => ({ ...before, ...change })),
    check(fields) {
      setChecked(fields);
      return fields.every((field) => !reading.errors[field]);
    },
  };
}
