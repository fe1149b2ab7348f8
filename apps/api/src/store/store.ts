import { createHash } from 'node:crypto';
import { Kysely, type Dialect } from 'kysely';
import type { IRateLimiterOptions, RateLimiterAbstract } from 'rate-limiter-flexible';
import type { DatabaseConfig } from '../config/settings';
import { migrate } from './migrations';
import type { Database, Tables } from './tables';

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  dialect: Dialect;
  createLimiter(options: IRateLimiterOptions): RateLimiterAbstract;
}

export interface Store extends Pick<Engine, 'createLimiter'> {
  db: Database;
}

/** An install id is its owner's only credential, so it is stored as this. */
export function hashId(id: string): string {
  return createHash('sha256').update(id).digest('base64url');
}

export async function openStore({ databaseUrl, dataDir }: DatabaseConfig): Promise<Store> {
  let db: Database | undefined;
  try {
    const { dialect, createLimiter } = databaseUrl
      ? (await import('./postgres')).openPostgres(databaseUrl)
      : (await import('./sqlite')).openSqlite(dataDir);
    db = new Kysely<Tables>({ dialect });
    await migrate(db);
    return { db, createLimiter };
  } catch (error) {
    await db?.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    const place = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new Error(`Cannot open the database ${place}: ${message || code}`, { cause: error });
  }
}

/**
 * Runs `work` in a transaction, after any other for this install on any replica. The upsert takes a row lock on
 * PostgreSQL and the write lock on SQLite.
 */
export function withInstallLocked<T>(
  db: Database,
  installId: string,
  now: number,
  work: (tx: Database) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (tx) => {
    await tx
      .insertInto('installs')
      .values({ id: installId, created_at: now })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((eb) => ({ created_at: eb.ref('installs.created_at') })),
      )
      .execute();
    return work(tx);
  });
}
