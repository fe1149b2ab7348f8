import { addUtcMonths, PLAN_MONTHS, quotaPeriodAt, type Entitlement, type Receipt } from '@menu-calories/core';
import { hashId, withInstallLocked } from '../../store/store';
import type { Database, Tables } from '../../store/tables';

const FREE = 'free';

export interface Standing {
  entitlement: Entitlement;
  /** What would pay for an analysis that began now. */
  allowance: string;
}

function findLiveReceipt(db: Database, installId: string, now: number): Promise<Tables['receipts'] | undefined> {
  return db
    .selectFrom('receipts')
    .selectAll()
    .where('install_id', '=', installId)
    .where('ends_at', '>', now)
    .orderBy('ends_at', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function readStanding(db: Database, installId: string, now: number): Promise<Standing> {
  const receipt = await findLiveReceipt(db, installId, now);
  const period = receipt && quotaPeriodAt(receipt.counted_from, now);
  const allowance = period ? `plus:${period.start}` : FREE;
  const charges = await db
    .selectFrom('analyses')
    .select((eb) => ['allowance', eb.fn.countAll<number>().as('count')])
    .where('install_id', '=', installId)
    .where('state', '=', 'done')
    .where('allowance', 'in', [FREE, allowance])
    .groupBy('allowance')
    .execute();
  const used = (paidBy: string) => charges.find((row) => row.allowance === paidBy)?.count ?? 0;
  const entitlement = {
    isPlus: Boolean(receipt),
    plan: receipt?.plan ?? null,
    periodStart: period ? new Date(period.start).toISOString() : null,
    periodEnd: period ? new Date(Math.min(period.end, receipt.ends_at)).toISOString() : null,
    usedThisPeriod: period ? used(allowance) : 0,
    freeUsed: used(FREE),
  };
  return { entitlement, allowance };
}

/** A receipt runs from its first sync. One bought during Plus keeps the months as they are, so usage never resets early. */
export function syncReceipt(db: Database, installId: string, receipt: Receipt, now: number): Promise<Entitlement> {
  return withInstallLocked(db, installId, now, async (tx) => {
    const live = await findLiveReceipt(tx, installId, now);
    await tx
      .insertInto('receipts')
      .values({
        install_id: installId,
        id: hashId(receipt.id),
        plan: receipt.plan,
        counted_from: live?.counted_from ?? now,
        ends_at: addUtcMonths(now, PLAN_MONTHS[receipt.plan]),
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return (await readStanding(tx, installId, now)).entitlement;
  });
}
