import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askToConfirm } from '../components';

/** Asks before a form with unsaved changes is left. Returns the way out for after saving, which does not ask. */
export function useDiscardGuard(changed: boolean): () => void {
  const navigation = useNavigation();
  const finished = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    };
    if (finished.current || (await askToConfirm(question))) navigation.dispatch(data.action);
  });

  return () => {
    // A double tap on Save must not go back twice.
    if (finished.current) return;
    finished.current = true;
    navigation.goBack();
  };
}
