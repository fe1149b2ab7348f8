import { setTimeout as sleep } from 'node:timers/promises';
import { threadId } from 'node:worker_threads';
import { openModel } from '../session';

/** Tasks that misbehave in each way that the pool must survive. */
export const trialTasks = {
  whoAmI: () => threadId,

  /** Counts its own start, then waits until `release` is set. */
  hold({ started, release }: { started: Int32Array; release: Int32Array }) {
    Atomics.add(started, 0, 1);
    Atomics.wait(release, 0, 0);
    return threadId;
  },

  fail(message: string) {
    throw new RangeError(message);
  },

  exit: () => process.exit(3),

  async throwLater() {
    setImmediate(() => {
      throw new Error('uncaught');
    });
    await sleep(60_000);
  },

  spin() {
    for (;;);
  },

  /** Spends nearly all of its time inside onnxruntime. */
  async inferForever({ model, started }: { model: string; started: Int32Array }) {
    const session = await openModel(model);
    for (;;) {
      Atomics.add(started, 0, 1);
      await session.run(new Float32Array(3 * 320 * 320), [1, 3, 320, 320]);
    }
  },
};
