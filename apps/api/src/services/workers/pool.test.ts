import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { PACKAGED_FILES } from '../ocr/testing/packagedModels';
import { startWorkerPool, WorkerLostError } from '.';
import type { trialTasks } from './testing/trialTasks';

function startPool(t, threads) {
  const pool = startWorkerPool<typeof trialTasks>({
    threads,
    entry: new URL('./testing/trialWorker.mjs', import.meta.url),
  });
  t.after(() => pool.close());
  return pool;
}

const cell = () => new Int32Array(new SharedArrayBuffer(4));

async function until(counter, count) {
  while (Atomics.load(counter, 0) < count) await sleep(5);
}

function open(release) {
  Atomics.store(release, 0, 1);
  Atomics.notify(release, 0);
}

test('runs tasks on all its threads at once', async (t) => {
  const pool = startPool(t, 2);
  const [started, release] = [cell(), cell()];
  const held = [1, 2].map(() => pool.run('hold', { started, release }));
  await until(started, 2);
  open(release);
  assert.deepEqual((await Promise.all(held)).sort(), (await pool.runOnEach('whoAmI', undefined)).sort());
});

test("passes on a task's error and keeps the worker", async (t) => {
  const pool = startPool(t, 1);
  const before = await pool.run('whoAmI', undefined);
  await assert.rejects(pool.run('fail', 'too far'), new RangeError('too far'));
  assert.equal(await pool.run('whoAmI', undefined), before);
});

test('aborting rejects at once, and queued tasks never start', async (t) => {
  const pool = startPool(t, 1);
  const [started, release] = [cell(), cell()];
  const controller = new AbortController();
  const tasks = [1, 2, 3].map(() => pool.run('hold', { started, release }, { signal: controller.signal }));
  await until(started, 1);
  controller.abort();
  await Promise.all(tasks.map((task) => assert.rejects(task, { name: 'AbortError' })));
  await assert.rejects(pool.run('hold', { started, release }, { signal: controller.signal }), { name: 'AbortError' });
  open(release);
  await pool.run('whoAmI', undefined);
  assert.equal(started[0], 1);
});

for (const [task, timeoutMs] of [['exit'], ['throwLater'], ['spin', 50]]) {
  test(`replaces a worker lost to ${task}, and runs what was queued behind it`, async (t) => {
    const pool = startPool(t, 1);
    const before = await pool.run('whoAmI', undefined);
    const [lost, next] = [pool.run(task, undefined, { timeoutMs }), pool.run('whoAmI', undefined)];
    await assert.rejects(lost, WorkerLostError);
    assert.notEqual(await next, before);
  });
}

test('stops a worker that is inside onnxruntime without aborting the process', async (t) => {
  const pool = startPool(t, 1);
  const started = cell();
  const stopped = assert.rejects(
    pool.run('inferForever', { model: PACKAGED_FILES.detector, started }),
    WorkerLostError,
  );
  const queued = assert.rejects(pool.run('whoAmI', undefined), /closed/);
  await until(started, 3);
  await pool.close();
  await Promise.all([stopped, queued]);
  await assert.rejects(pool.run('whoAmI', undefined), /closed/);
});

test('fails tasks if its workers cannot start', async () => {
  const pool = startWorkerPool({ threads: 1, entry: new URL('./testing/missing.mjs', import.meta.url) });
  for (const attempt of [1, 2])
    await assert.rejects(pool.run('loadOcr', PACKAGED_FILES), WorkerLostError, `attempt ${attempt}`);
  await pool.close();
});
