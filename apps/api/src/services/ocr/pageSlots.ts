import { IMAGE_LIMITS } from '@menu-calories/core';

export type PageSlots = <T>(use: (memory: SharedArrayBuffer) => Promise<T>, signal?: AbortSignal) => Promise<T>;

/**
 * Lends shared memory to a few pages at a time, and makes the others wait undecoded. It is reused because a
 * SharedArrayBuffer is freed only once every thread that saw it has collected garbage. Untouched parts cost nothing.
 */
export function createPageSlots(count: number): PageSlots {
  const free = Array.from({ length: count }, () => new SharedArrayBuffer(3 * IMAGE_LIMITS.pixels));
  const waiting = new Set<(memory: SharedArrayBuffer) => void>();

  function wait(signal?: AbortSignal): Promise<SharedArrayBuffer> {
    return new Promise((resolve, reject) => {
      const leave = (): void => {
        waiting.delete(take);
        reject(signal?.reason);
      };
      const take = (memory: SharedArrayBuffer): void => {
        waiting.delete(take);
        signal?.removeEventListener('abort', leave);
        resolve(memory);
      };
      signal?.addEventListener('abort', leave, { once: true });
      waiting.add(take);
    });
  }

  return async (use, signal) => {
    signal?.throwIfAborted();
    const memory = free.pop() ?? (await wait(signal));
    try {
      return await use(memory);
    } finally {
      const [next] = waiting;
      if (next) next(memory);
      else free.push(memory);
    }
  };
}
