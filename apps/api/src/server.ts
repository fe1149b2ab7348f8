import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setImmediate as yieldTurn, setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { createApp } from './app';
import type { ServerConfig } from './config/settings';
import type { Readiness } from './routes/health';
import { Analyzer } from './services/analyzer';
import { sweepExpired } from './services/quota/retention';
import { openStore } from './store/store';
import type { Database } from './store/tables';

const SWEEP_EVERY_MS = 3_600_000;
const MEAL_RETRY_MS = 600_000;
/** Longer than an analysis may take. */
const DRAIN_MS = 50_000;

const HTTP_TIMEOUTS = {
  headersTimeout: 15_000,
  requestTimeout: 60_000,
  connectionsCheckingInterval: 5000,
  // Above the 60 s for which proxies reuse a connection, so that they are the ones to close it.
  keepAliveTimeout: 65_000,
};

export interface ServerOptions {
  config: ServerConfig;
  logger: Logger;
  onProgress(message: string): void;
  /** Aborting lets the requests in progress finish, then closes everything. */
  stop: AbortSignal;
}

/** Resolves early on a stop. */
function pause(ms: number, stop: AbortSignal): Promise<void> {
  return sleep(ms, undefined, { signal: stop }).catch(() => {});
}

async function keepSweeping(db: Database, { logger, stop }: ServerOptions): Promise<void> {
  while (!stop.aborted) {
    try {
      while (!stop.aborted && (await sweepExpired(db, Date.now()))) await yieldTurn();
    } catch (error) {
      logger.error({ error }, 'could not drop expired results');
    }
    await pause(SWEEP_EVERY_MS, stop);
  }
}

async function loadMealModel(analyzer: Analyzer, readiness: Readiness, { logger, stop }: ServerOptions): Promise<void> {
  while (!stop.aborted) {
    try {
      await analyzer.load('photo');
      readiness.mealPhotos = 'ready';
      return logger.info({ model: analyzer.models.photo }, 'meal photos are ready');
    } catch (error) {
      readiness.mealPhotos = 'unavailable';
      if (!stop.aborted) logger.warn({ reason: String(error) }, 'meal photos are unavailable; menus still work');
    }
    await pause(MEAL_RETRY_MS, stop);
  }
}

async function listen(server: Server, { host, port }: ServerConfig): Promise<string> {
  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot listen on ${host}:${port} (${error.code}). Choose another PORT or HOST.`, { cause: error });
  });
  return `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
}

async function drain(server: Server): Promise<void> {
  // `close` ends only the connections that are idle at that moment.
  const idle = setInterval(() => server.closeIdleConnections(), 100);
  const overdue = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await once(server.close(), 'close');
  clearInterval(idle);
  clearTimeout(overdue);
}

/** Serves until it is told to stop. It listens once it can read a menu; the meal model follows in the background. */
export async function runServer(options: ServerOptions & { onListening(url: string): void }): Promise<void> {
  const { config, logger, onProgress, onListening } = options;
  const store = await openStore(config);
  const analyzer = new Analyzer({ threads: config.threads, modelDir: config.modelDir, onProgress });
  try {
    const readiness: Readiness = { models: analyzer.models, mealPhotos: config.mealPhotos ? 'loading' : 'off' };
    const server = createServer(HTTP_TIMEOUTS, createApp({ config, store, analyzer, readiness, logger }));
    await analyzer.load('menu');
    const url = await listen(server, config);
    onListening(url);
    const database = config.databaseUrl ? 'postgres' : 'sqlite';
    logger.info({ url, model: analyzer.models.menu, workers: config.threads, database }, 'listening');

    if (config.mealPhotos) void loadMealModel(analyzer, readiness, options);
    await keepSweeping(store.db, options);
    logger.info('finishing the requests in progress');
    await drain(server);
  } finally {
    await Promise.all([analyzer.close(), store.db.destroy()]);
  }
}
