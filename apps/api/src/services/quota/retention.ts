import { sql } from 'kysely';
import { withInstallLocked } from '../../store/store';
import type { Database } from '../../store/tables';

export const RETENTION_MS = 365 * 86_400_000;

/** Few enough rows that SQLite, which works on the main thread, keeps answering in between. */
const SWEEP_BATCH = 200;
const NO_DISH_DATA = { findings: null, fit: null };

/** Drops an install's results, and stops those on their way. Its charges and receipts stay. */
export function deleteInstallData(db: Database, installId: string, now: number): Promise<void> {
  return withInstallLocked(db, installId, now, async (tx) => {
    const update = tx.updateTable('analyses').where('install_id', '=', installId);
    await update.set({ state: 'cancelled' }).where('state', '=', 'running').execute();
    await update.set(NO_DISH_DATA).where('findings', 'is not', null).execute();
  });
}

/** Drops one batch of the dish data and cancelled ids that are over a year old. Resolves to whether it found any. */
export async function sweepExpired(db: Database, now: number): Promise<boolean> {
  const key = sql`(install_id, id)`;
  const old = db
    .selectFrom('analyses')
    .select(['install_id', 'id'])
    .where('created_at', '<=', now - RETENTION_MS)
    .limit(SWEEP_BATCH);
  const { numUpdatedRows } = await db
    .updateTable('analyses')
    .set(NO_DISH_DATA)
    .where(key, 'in', old.where('findings', 'is not', null))
    .executeTakeFirst();
  const { numDeletedRows } = await db
    .deleteFrom('analyses')
    .where(key, 'in', old.where('state', '<>', sql.lit('done')))
    .executeTakeFirst();
  return numUpdatedRows + numDeletedRows > 0;
}
