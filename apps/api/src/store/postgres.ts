import { PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Engine } from './store';

/** How long a caller waits on a database that does not answer. */
const TIMEOUT_MS = 3000;

const ignore = (): void => {};

/**
 * After a timeout, a connection may still be inside its transaction, where the next borrower would commit half of
 * someone else's work. So any failure ends the connection, and the database rolls back.
 */
async function borrow(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect();
  let failure: Error | undefined;
  async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
    if (failure) throw failure;
    return client.query(text, values).catch((error: Error) => {
      throw (failure = error);
    });
  }
  return { query, release: () => client.release(failure) } as unknown as PostgresPoolClient;
}

export function openPostgres(connectionString: string): Engine {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
    // A replica that froze must not keep an install locked.
    idle_in_transaction_session_timeout: 10_000,
  });
  // A lost connection also fails the query that meets it, which is where it is reported.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  return {
    dialect: new PostgresDialect({ pool: { connect: () => borrow(pool), end: () => pool.end() } }),
    createLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
      }),
  };
}
