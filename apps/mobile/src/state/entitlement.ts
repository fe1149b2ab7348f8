import { analysesLeft, entitlementSchema, type Entitlement, type Receipt } from '@menu-calories/core';
import { getEntitlement, postReceipt } from '../api/endpoints';
import { toApiError } from '../api/request';
import { deliverOutbox, outboxStore } from './outbox';
import { createSingleStore } from './storage/singleStore';

/** The server's last word on the quota, for display and for the gate. */
export const entitlementStore = createSingleStore<Entitlement>(
  'entitlement',
  { isPlus: false, plan: null, periodStart: null, periodEnd: null, usedThisPeriod: 0, freeUsed: 0 },
  { schema: entitlementSchema, migrations: [], label: 'your count of analyses', merge: (_original, later) => later },
);

export const useEntitlement = entitlementStore.use;

export function useAllowanceLabel(): string {
  return useEntitlement((entitlement) => `${analysesLeft(entitlement)}${entitlement.isPlus ? '' : ' free'} left`);
}

/** Counts changes, so that a slow answer never replaces a newer one. */
let revision = 0;

function remember(change: Partial<Entitlement>): void {
  revision += 1;
  void entitlementStore.update(change);
}

/** Never rejects: without a connection the cached count stands. */
export async function refreshEntitlement(): Promise<void> {
  try {
    await deliverOutbox();
    const asked = ++revision;
    const entitlement = await getEntitlement();
    if (asked === revision) remember(entitlement);
  } catch {
    // The next resume, reconnection or scan tries again.
  }
}

/** Shows a finished analysis in the count at once. `before` is the count when its upload began. */
export function countAnalysis(before: Entitlement): void {
  remember(before.isPlus ? { usedThisPeriod: before.usedThisPeriod + 1 } : { freeUsed: before.freeUsed + 1 });
}

/** Hands a purchase to the server, which alone grants Plus. If it cannot be reached, the receipt waits in the outbox. */
export async function claimPlus(receipt: Receipt): Promise<'active' | 'expired' | 'refused' | 'waiting'> {
  await outboxStore.update({ receipt });
  try {
    remember(await postReceipt(receipt));
    await outboxStore.update({ receipt: null });
    return useEntitlement.getState().isPlus ? 'active' : 'expired';
  } catch (error) {
    if (toApiError(error).kind !== 'refused') return 'waiting';
    await outboxStore.update({ receipt: null });
    return 'refused';
  }
}
