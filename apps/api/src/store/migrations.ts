import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import type { Database } from './tables';

/** Run in the order of their names. Add to this list, and never change an entry that has been released. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_quota': {
    async up({ schema }: Kysely<unknown>) {
      await schema
        .createTable('installs')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('created_at', 'bigint', (column) => column.notNull())
        .execute();
      await schema
        .createTable('analyses')
        .addColumn('install_id', 'text', (column) => column.notNull())
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('state', 'text', (column) => column.notNull())
        .addColumn('allowance', 'text')
        .addColumn('attempt', 'text')
        .addColumn('lease_ends_at', 'bigint')
        .addColumn('created_at', 'bigint', (column) => column.notNull())
        .addColumn('fitted_at', 'bigint')
        .addColumn('refunded_at', 'bigint')
        .addColumn('fit', 'text')
        .addColumn('findings', 'text')
        .addPrimaryKeyConstraint('analyses_key', ['install_id', 'id'])
        .execute();
      await schema.createIndex('analyses_usage').on('analyses').columns(['install_id', 'state', 'allowance']).execute();
      await schema
        .createIndex('analyses_kept')
        .on('analyses')
        .column('created_at')
        .where(sql.ref('findings'), 'is not', null)
        .execute();
      await schema
        .createIndex('analyses_uncharged')
        .on('analyses')
        .column('created_at')
        .where(sql.ref('state'), '<>', 'done')
        .execute();
      await schema
        .createTable('receipts')
        .addColumn('install_id', 'text', (column) => column.notNull())
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('plan', 'text', (column) => column.notNull())
        .addColumn('counted_from', 'bigint', (column) => column.notNull())
        .addColumn('ends_at', 'bigint', (column) => column.notNull())
        .addPrimaryKeyConstraint('receipts_key', ['install_id', 'id'])
        .execute();
      // The limiter inserts by position, so these columns keep this order.
      await schema
        .createTable('rate_limits')
        .addColumn('key', 'varchar(255)', (column) => column.primaryKey())
        .addColumn('points', 'integer', (column) => column.notNull().defaultTo(0))
        .addColumn('expire', 'bigint')
        .execute();
    },
  },
};

/** Replicas that start together take turns, under the migrator's lock. */
export async function migrate(db: Database, migrations = MIGRATIONS): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const run = async () => {
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  };
  try {
    // Kysely leaves SQLite's migrations outside a transaction, where a crash would leave half of one behind.
    await (db.getExecutor().adapter.supportsTransactionalDdl ? run() : inSqliteTransaction(db, run));
  } catch (error) {
    if (!(error instanceof Error) || !/previously executed migration .* is missing/.test(error.message)) throw error;
    throw new Error('it was written by a newer release. Upgrade menu-calories; the data is untouched.', {
      cause: error,
    });
  }
}

/** SQLite has the one connection, so all that `work` runs falls inside. */
async function inSqliteTransaction(db: Database, work: () => Promise<void>): Promise<void> {
  await sql`begin immediate`.execute(db);
  try {
    await work();
    await sql`commit`.execute(db);
  } catch (error) {
    await sql`rollback`.execute(db);
    throw error;
  }
}
