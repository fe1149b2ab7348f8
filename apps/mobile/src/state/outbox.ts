import { receiptSchema } from '@menu-calories/core';
import { z } from 'zod';
import { deleteInstallData, postCancel, postReceipt } from '../api/endpoints';
import { toApiError } from '../api/request';
import { createSingleStore } from './storage/singleStore';

const outboxSchema = z.object({
  /** Attempts whose result the diner has not seen. Each is cancelled, and so refunded, unless it is still running. */
  cancels: z.array(z.uuid()),
  deleteInstallData: z.boolean(),
  /** A purchase that the server has not heard of yet. */
  receipt: receiptSchema.nullable(),
});

/** What the server must be told before the next upload or entitlement refresh. It outlives restarts. */
export const outboxStore = createSingleStore<z.infer<typeof outboxSchema>>(
  'outbox',
  { cancels: [], deleteInstallData: false, receipt: null },
  {
    schema: outboxSchema,
    migrations: [],
    label: 'the list of cancelled scans',
    merge: (original, later) => ({
      cancels: [...new Set([...original.cancels, ...later.cancels])],
      deleteInstallData: original.deleteInstallData || later.deleteInstallData,
      receipt: later.receipt ?? original.receipt,
    }),
  },
);

const outbox = outboxStore.use.getState;
const running = new Set<string>();

/** Writes the cancel down before the upload begins, so that it is sent even if the app is killed meanwhile. */
export function openAttempt(id: string): Promise<void> {
  running.add(id);
  return outboxStore.update({ cancels: [...outbox().cancels, id] });
}

/** The attempt's answer reached the diner, or its cancel reached the server. */
export function settleAttempt(id: string): Promise<void> {
  running.delete(id);
  return outboxStore.update({ cancels: outbox().cancels.filter((each) => each !== id) });
}

export function abandonAttempt(id: string): void {
  running.delete(id);
}

/** A refusal is final, and keeping the message would block every later upload. */
function unlessRefused(error: unknown): void {
  if (toApiError(error).kind !== 'refused') throw error;
}

async function deliver(): Promise<void> {
  // Cancels go first: a refund needs the result that the deletion removes.
  for (const id of outbox().cancels.filter((each) => !running.has(each))) {
    await postCancel(id).catch(unlessRefused);
    await settleAttempt(id);
  }
  if (outbox().deleteInstallData) {
    await deleteInstallData().catch(unlessRefused);
    await outboxStore.update({ deleteInstallData: false });
  }
  const { receipt } = outbox();
  if (receipt) {
    await postReceipt(receipt).catch(unlessRefused);
    if (outbox().receipt === receipt) await outboxStore.update({ receipt: null });
  }
}

let delivery: Promise<void> = Promise.resolve();

/** Rejects with `ApiError` when something is still waiting. */
export function deliverOutbox(): Promise<void> {
  delivery = delivery.then(deliver, deliver);
  return delivery;
}
