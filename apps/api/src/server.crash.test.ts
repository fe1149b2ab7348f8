import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { FREE_ANALYSES } from '@menu-calories/core';
import { createClient, type ApiClient } from './testing/apiClient';
import { describeOnEachDatabase } from './testing/databases';
import { LOCAL_MODELS, renderSmallMenu } from './testing/smallMenu';
import { startServer } from './testing/startServer';

const INSTALLS = 20;
const UPLOADS_EACH = 10;
const RETRY_MS = 1000;
const MISHAPS = ['none', 'duplicate', 'cancel', 'drop', 'lose the answer'] as const;

const unreachable = () => undefined;

/** As the app does it: an attempt that shows no result is cancelled, then retried under a new id. Resolves to the id held. */
async function scanUntilSettled(
  nextReplica: () => ApiClient,
  menu: Buffer,
  mishap: (typeof MISHAPS)[number],
  delay: number,
) {
  for (; ; mishap = 'none') {
    const id = randomUUID();
    const signal = mishap === 'drop' ? AbortSignal.timeout(delay) : undefined;
    const send = () =>
      nextReplica()
        .upload(menu, { fields: { id }, signal })
        .then(({ outcome }) => outcome, unreachable);
    const uploads = Promise.all(mishap === 'duplicate' ? [send(), send()] : [send()]);
    if (mishap === 'cancel') {
      await sleep(delay);
    } else if (mishap === 'lose the answer') {
      await uploads;
    } else {
      const outcomes = await uploads;
      if (outcomes.includes('200 done')) return id;
      if (outcomes.every((outcome) => outcome === '402 quota_exhausted')) return undefined;
      for (const outcome of outcomes) assert.match(outcome ?? 'lost', /^(lost|402|50[03])/);
    }
    while ((await nextReplica().cancel(id).catch(unreachable))?.status !== 204) await sleep(RETRY_MS);
    await Promise.all([uploads, sleep(RETRY_MS + delay)]);
  }
}

describeOnEachDatabase('a kill -9 among 200 concurrent uploads', (createDatabase) => {
  test('leaves each install charged for exactly the results that it holds', { timeout: 300_000 }, async (t) => {
    const [{ dataDir, databaseUrl }, menu] = await Promise.all([
      createDatabase(),
      renderSmallMenu(['Pork Ribs', 'Salmon', 'Beef Curry']),
    ]);
    const env = {
      ...LOCAL_MODELS,
      ...(databaseUrl ? { DATABASE_URL: databaseUrl, WORKERS: '1' } : { DATA_DIR: dataDir }),
      UPLOADS_PER_INSTALL: '10000',
      UPLOADS_PER_ADDRESS: '100000',
    };
    const replicas = await Promise.all(Array.from({ length: databaseUrl ? 2 : 1 }, () => startServer(env)));
    t.after(() => Promise.all(replicas.map((replica) => replica.stop())));
    let turn = 0;
    function nextReplica(installId: string) {
      t.signal.throwIfAborted();
      return createClient(replicas[turn++ % replicas.length].url, installId);
    }

    const installs = Array.from({ length: INSTALLS }, () => ({ id: randomUUID(), held: [] }));
    const heldInAll = () => installs.flatMap(({ held }) => held).length;
    const scans = installs.flatMap(({ id, held }, install) =>
      Array.from({ length: UPLOADS_EACH }, async (_, upload) => {
        const mishap = MISHAPS[(install + upload) % MISHAPS.length];
        const result = await scanUntilSettled(
          () => nextReplica(id),
          menu,
          mishap,
          (install * 97 + upload * 131) % 1500,
        );
        if (result) held.push(result);
      }),
    );
    async function crashAndRestart() {
      while (heldInAll() < 10 && !t.signal.aborted) await sleep(10);
      t.signal.throwIfAborted();
      await replicas[0].stop('SIGKILL');
      assert.ok(heldInAll() < INSTALLS * FREE_ANALYSES, 'the crash came after the work');
      replicas[0] = await startServer(env);
    }
    await Promise.all([...scans, crashAndRestart()]);

    for (const { id, held } of installs) {
      assert.deepEqual([(await nextReplica(id).entitlement()).freeUsed, held.length], [FREE_ANALYSES, FREE_ANALYSES]);
      for (const result of held)
        assert.equal((await nextReplica(id).upload(menu, { fields: { id: result } })).outcome, '200 done');
    }
  });
});
