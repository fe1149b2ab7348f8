import { workerData } from 'node:worker_threads';
import { Gate, type WorkerSetup } from './protocol';

const gate = (workerData as Partial<WorkerSetup> | null)?.gate ?? new Int32Array(1);
let depth = 0;

/** Runs a call into a native addon, during which the pool will not terminate this thread. */
export async function nativeCall<T>(call: () => Promise<T>): Promise<T> {
  if (Atomics.compareExchange(gate, 0, Gate.open, Gate.inNativeCall) === Gate.closed) {
    throw new Error('This worker is being stopped.');
  }
  depth++;
  try {
    return await call();
  } finally {
    if (--depth === 0) Atomics.store(gate, 0, Gate.open);
  }
}
