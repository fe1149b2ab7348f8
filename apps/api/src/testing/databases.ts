import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { after, before, describe } from 'node:test';
import { promisify } from 'node:util';
import getPort from 'get-port';
import pg from 'pg';
import type { DatabaseConfig } from '../config/settings';

const run = promisify(execFile);

function findPostgres() {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian) ? readdirSync(debian).map((version) => join(debian, version, 'bin')) : [];
  return [...versions, ...(process.env.PATH ?? '').split(delimiter)].find((folder) =>
    existsSync(join(folder, 'initdb')),
  );
}

const BINARIES = findPostgres();

/** For a suite's `skip` option. In CI a missing PostgreSQL fails instead. */
export const NO_POSTGRES =
  !BINARIES && process.env.CI !== 'true' && 'PostgreSQL is not installed (no initdb was found)';

export const makeTempDir = () => mkdtemp(join(tmpdir(), 'menu-calories-'));
export const removeDir = (folder: string) => rm(folder, { recursive: true, force: true });

/** A throwaway cluster on a free port. */
export async function startPostgres() {
  if (!BINARIES) throw new Error('CI must have PostgreSQL installed: no initdb was found.');
  const folder = await makeTempDir();
  const idOf = async (flag: string) => Number((await run('id', [flag, 'postgres'])).stdout);
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: await idOf('-u'), gid: await idOf('-g') } : undefined;
  if (user) await chown(folder, user.uid, user.gid);
  const tool = (name: string, ...args: string[]) =>
    run(join(BINARIES, name), ['-D', folder, ...args], { cwd: folder, ...user });

  const port = await getPort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c fsync=off`;
  const start = () => tool('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options);
  const crash = () => tool('pg_ctl', 'stop', '-m', 'immediate');
  const urlOf = (database: string) => `postgres://tester@127.0.0.1:${port}/${database}`;
  await tool('initdb', '-U', 'tester', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();

  let databases = 0;
  return {
    start,
    crash,
    async createDatabase() {
      const name = `test${++databases}`;
      const client = new pg.Client(urlOf('postgres'));
      await client.connect();
      await client.query(`create database ${name}`).finally(() => client.end());
      return urlOf(name);
    },
    async remove() {
      await crash().catch(() => {});
      await removeDir(folder);
    },
  };
}

export type CreateDatabase = () => Promise<DatabaseConfig>;

/** Declares the same tests twice, on SQLite and on PostgreSQL. */
export function describeOnEachDatabase(title: string, declare: (createDatabase: CreateDatabase) => void) {
  describe(`${title} on SQLite`, () => {
    let folder: string;
    before(async () => void (folder = await makeTempDir()));
    declare(async () => ({ dataDir: await mkdtemp(join(folder, 'data-')) }));
    after(() => removeDir(folder));
  });
  describe(`${title} on PostgreSQL`, { skip: NO_POSTGRES }, () => {
    let postgres: Awaited<ReturnType<typeof startPostgres>>;
    before(async () => void (postgres = await startPostgres()));
    declare(async () => ({ dataDir: '', databaseUrl: await postgres.createDatabase() }));
    after(() => postgres?.remove());
  });
}
