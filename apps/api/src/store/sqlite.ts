import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Engine } from './store';

export function openSqlite(dataDir: string): Engine {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // A wait for another process's lock blocks the event loop, so it is short.
  const database = new Sqlite(join(dataDir, 'menu-calories.sqlite'), { timeout: 1000 });
  database.pragma('journal_mode = WAL');
  // A refund or a purchase that was acknowledged must survive a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  return {
    dialect: new SqliteDialect({ database }),
    // SQLite serves one process, which has nobody to share its counts with.
    createLimiter: (options) => new RateLimiterMemory(options),
  };
}
