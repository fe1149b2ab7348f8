import { randomUUID } from 'node:crypto';
import { analysesLeft } from '@menu-calories/core';
import { withInstallLocked } from '../../store/store';
import type { Database, Tables } from '../../store/tables';
import type { Findings } from '../findings';
import { Refusal } from '../refusal';
import { readStanding } from './entitlements';

/** A reservation that nobody renews for this long was left by a crash. */
export const LEASE_MS = 15_000;
export const REFUND_LIMIT = { count: 20, windowMs: 30 * 86_400_000 };

/** An analysis id is the install's own: another install that sends the same one gets another analysis. */
export type AnalysisKey = Pick<Tables['analyses'], 'install_id' | 'id'>;
export type Reservation = AnalysisKey & { attempt: string };

export type Claim =
  | { kind: 'reserved'; reservation: Reservation }
  | { kind: 'replay'; findings: Findings }
  /** The answer depends on an analysis that is still running: this same id, or one that holds the last of the quota. */
  | { kind: 'wait' };

export function findAnalysis(db: Database, key: AnalysisKey): Promise<Tables['analyses'] | undefined> {
  return db
    .selectFrom('analyses')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

export function reserve(db: Database, key: AnalysisKey, now: number): Promise<Claim> {
  return withInstallLocked(db, key.install_id, now, async (tx) => {
    const running = { install_id: key.install_id, state: 'running' } as const;
    await tx
      .deleteFrom('analyses')
      .where((eb) => eb.and(running))
      .where('lease_ends_at', '<=', now)
      .execute();

    const earlier = await findAnalysis(tx, key);
    if (earlier?.state === 'cancelled') throw new Refusal('cancelled');
    if (earlier?.state === 'running') return { kind: 'wait' };
    if (earlier) {
      if (!earlier.findings) throw new Refusal('expired');
      return { kind: 'replay', findings: JSON.parse(earlier.findings) };
    }

    const { entitlement, allowance } = await readStanding(tx, key.install_id, now);
    const left = analysesLeft(entitlement);
    if (left === 0) throw new Refusal('quota_exhausted');
    const held = await tx
      .selectFrom('analyses')
      .select('id')
      .where((eb) => eb.and({ ...running, allowance }))
      .execute();
    if (held.length >= left) return { kind: 'wait' };

    const reservation = { ...key, attempt: randomUUID() };
    await tx
      .insertInto('analyses')
      .values({ ...reservation, state: 'running', allowance, lease_ends_at: now + LEASE_MS, created_at: now })
      .execute();
    return { kind: 'reserved', reservation };
  });
}

/** Rejects with a `Refusal` if the reservation has been cancelled, or its place given to another. */
function updateHeld(
  db: Database,
  reservation: Reservation,
  now: number,
  change: Partial<Tables['analyses']>,
): Promise<void> {
  const { install_id, id } = reservation;
  return withInstallLocked(db, install_id, now, async (tx) => {
    const update = tx
      .updateTable('analyses')
      .set(change)
      .where((eb) => eb.and({ ...reservation, state: 'running' }));
    if ((await update.executeTakeFirst()).numUpdatedRows > 0) return;
    throw new Refusal((await findAnalysis(tx, { install_id, id }))?.state === 'cancelled' ? 'cancelled' : 'busy');
  });
}

export function renew(db: Database, reservation: Reservation, now: number): Promise<void> {
  return updateHeld(db, reservation, now, { lease_ends_at: now + LEASE_MS });
}

export function charge(db: Database, reservation: Reservation, findings: Findings, now: number): Promise<void> {
  return updateHeld(db, reservation, now, { state: 'done', findings: JSON.stringify(findings), lease_ends_at: null });
}

export async function release(db: Database, reservation: Reservation): Promise<void> {
  await db
    .deleteFrom('analyses')
    .where((eb) => eb.and({ ...reservation, state: 'running' }))
    .execute();
}

async function isRefundable(db: Database, analysis: Tables['analyses'], now: number): Promise<boolean> {
  if (analysis.fitted_at !== null) return false;
  const refunds = await db
    .selectFrom('analyses')
    .select('id')
    .where('install_id', '=', analysis.install_id)
    .where('state', '=', 'cancelled')
    .where('refunded_at', '>', now - REFUND_LIMIT.windowMs)
    .execute();
  return refunds.length < REFUND_LIMIT.count;
}

/** Closes an id for good, whether its upload is still to come, running or finished. A finished one is refunded. */
export function cancel(db: Database, key: AnalysisKey, now: number): Promise<void> {
  return withInstallLocked(db, key.install_id, now, async (tx) => {
    const earlier = await findAnalysis(tx, key);
    if (earlier?.state === 'cancelled') return;
    const charged = earlier?.state === 'done';
    if (charged && !(await isRefundable(tx, earlier, now))) return;
    const closed = { state: 'cancelled', findings: null, refunded_at: charged ? now : null, created_at: now } as const;
    await tx
      .insertInto('analyses')
      .values({ ...key, ...closed })
      .onConflict((conflict) => conflict.columns(['install_id', 'id']).doUpdateSet(closed))
      .execute();
  });
}
