import PQueue from 'p-queue';
import { Refusal } from './refusal';

/** Runs a task in its turn. An abort takes it out of the queue. */
export type WorkQueue = <T>(task: () => Promise<T>, signal: AbortSignal) => Promise<T>;

export function createWorkQueue(concurrency: number, maxWaiting: number): WorkQueue {
  const queue = new PQueue({ concurrency });
  return async (task, signal) => {
    if (queue.size >= maxWaiting) throw new Refusal('busy');
    return queue.add(task, { signal });
  };
}
