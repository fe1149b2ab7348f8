import type { ReactElement, ReactNode } from 'react';
import { create } from 'zustand';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Question {
  title: string;
  message: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useQuestion = create<{ open?: Question & { resolve: (agreed: boolean) => void } }>(() => ({}));

function answer(agreed: boolean): void {
  useQuestion.getState().open?.resolve(agreed);
  useQuestion.setState({ open: undefined });
}

/** Asks in a sheet, since `Alert` does nothing in a browser. Closing the sheet answers no. */
export function askToConfirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useQuestion.setState({ open: { ...question, resolve } }));
}

export function ConfirmHost(): ReactElement | null {
  const { open } = useQuestion();
  if (!open) return null;
  return (
    <Sheet
      title={open.title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button
            label={open.confirmLabel}
            variant={open.destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button label={open.cancelLabel ?? 'Cancel'} variant="secondary" onPress={() => answer(false)} />
        </>
      }
    >
      {typeof open.message === 'string' ? <AppText>{open.message}</AppText> : open.message}
    </Sheet>
  );
}
