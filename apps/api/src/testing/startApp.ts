import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { TestContext } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { estimateDish } from '@menu-calories/food';
import { createApp } from '../app';
import { createLogger } from '../config/logger';
import { readServerConfig, type UploadLimits } from '../config/settings';
import { openStore } from '../store/store';
import { createClient } from './apiClient';
import { makeTempDir, removeDir } from './databases';

/** The stand-in analyzer never looks at it. */
export const PICTURE = Buffer.from('a picture');

export const FINDINGS = {
  dishes: ['Bacon Cheeseburger', 'Chicken Caesar Salad', 'Fish and Chips'].map((name, index) => ({
    id: `d${index}`,
    ...estimateDish({ name }),
  })),
};

export async function until(condition: () => unknown) {
  for (let waited = 0; !(await condition()); waited += 10) {
    if (waited > 20_000) throw new Error(`Still false: ${condition}`);
    await sleep(10);
  }
}

/** Stands in for the models where a test decides when, and how, a reading ends. */
function createAnalyzer() {
  const analyzer = {
    /** While true, a reading waits for `finish` or `fail`. */
    holds: false,
    readings: [] as { signal: AbortSignal; finish(): void; fail(error: Error): void }[],
    analyze: (_kind: unknown, _images: unknown, signal: AbortSignal) =>
      new Promise((resolve, fail) => {
        const finish = () => resolve({ findings: FINDINGS, timings: { ocrMs: 1 } });
        signal.addEventListener('abort', () => fail(signal.reason));
        analyzer.readings.push({ signal, finish, fail });
        if (!analyzer.holds) finish();
      }),
    async reading(index: number) {
      await until(() => analyzer.readings[index]);
      return analyzer.readings[index];
    },
  };
  return analyzer;
}

/** The real routes, middleware and store in this process, around a stand-in analyzer. It ends with the test. */
export async function startApp(t: TestContext, env: Record<string, string> = {}, limits: Partial<UploadLimits> = {}) {
  const dataDir = await makeTempDir();
  const config = {
    ...readServerConfig({ DATA_DIR: dataDir, BILLING_MODE: 'sandbox', WORKERS: '2', ...env }),
    ...limits,
  };
  const store = await openStore(config);
  const analyzer = createAnalyzer();
  const logs: string[] = [];
  const logger = createLogger('info', { write: (line) => void logs.push(line) });
  const readiness = { models: {}, mealPhotos: 'off' } as const;
  const server = createApp({ config, store, analyzer, readiness, logger }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(async () => {
    server.close().closeAllConnections();
    await store.db.destroy();
    await removeDir(dataDir);
  });
  const { port } = server.address() as AddressInfo;
  const url = `http://127.0.0.1:${port}`;
  return { url, port, analyzer, logs, db: store.db, client: createClient(url) };
}
