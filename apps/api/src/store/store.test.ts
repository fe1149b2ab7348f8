import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { describeOnEachDatabase } from '../testing/databases';
import { migrate, MIGRATIONS } from './migrations';
import { openStore, withInstallLocked } from './store';

const installsOf = (db) => db.selectFrom('installs').selectAll().execute();

describeOnEachDatabase('the store', (createDatabase) => {
  async function open(t, config) {
    const { db } = await openStore(config);
    t.after(() => db.destroy());
    return db;
  }

  test('opens again with its data, times included', async (t) => {
    const config = await createDatabase();
    await withInstallLocked(await open(t, config), 'a', 1_800_000_000_123, async () => {});
    assert.deepEqual(await installsOf(await open(t, config)), [{ id: 'a', created_at: 1_800_000_000_123 }]);
  });

  test('rolls back a transaction that fails, and stays usable', async (t) => {
    const db = await open(t, await createDatabase());
    await assert.rejects(
      withInstallLocked(db, 'a', 1, (tx) => sql`select * from missing`.execute(tx)),
      /missing/,
    );
    assert.deepEqual(await installsOf(db), []);
  });

  test('keeps its data through a later migration, after which this release refuses it', async (t) => {
    const config = await createDatabase();
    const db = await open(t, config);
    await withInstallLocked(db, 'a', 1, async () => {});
    const up = ({ schema }) => schema.alterTable('installs').addColumn('note', 'text').execute();
    await migrate(db, { ...MIGRATIONS, '999_later': { up } });
    await assert.rejects(openStore(config), /written by a newer release/);
    assert.deepEqual(await installsOf(db), [{ id: 'a', created_at: 1, note: null }]);
  });

  test('is left as it was by a migration that fails half way', async (t) => {
    const config = await createDatabase();
    const db = await open(t, config);
    async function up({ schema }) {
      await schema.dropTable('installs').execute();
      throw new Error('half way');
    }
    await assert.rejects(migrate(db, { ...MIGRATIONS, '999_later': { up } }), /half way/);
    assert.deepEqual(await installsOf(await open(t, config)), []);
  });
});
