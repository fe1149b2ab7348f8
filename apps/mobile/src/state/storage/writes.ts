import { create } from 'zustand';

interface StorageProblems {
  /** What could not be read, in the diner's words. */
  unreadable: string[];
  /** Some change is in memory only. */
  unsaved: boolean;
}

export const useStorageProblems = create<StorageProblems>(() => ({ unreadable: [], unsaved: false }));

export function reportUnreadable(label: string): void {
  useStorageProblems.setState(({ unreadable }) => ({ unreadable: [...new Set([...unreadable, label])] }));
}

export function dismissUnreadable(): void {
  useStorageProblems.setState({ unreadable: [] });
}

/** The latest write for each name that has not reached the disk. */
const waiting = new Map<string, () => Promise<unknown>>();
let queue: Promise<void> = Promise.resolve();

async function drain(): Promise<void> {
  let unsaved = false;
  for (const [name, write] of [...waiting]) {
    try {
      await write();
      if (waiting.get(name) === write) waiting.delete(name);
    } catch {
      unsaved = true;
    }
  }
  if (unsaved !== useStorageProblems.getState().unsaved) useStorageProblems.setState({ unsaved });
}

export function retryWrites(): Promise<void> {
  queue = queue.then(drain);
  return queue;
}

/** Never rejects. A write that fails is reported, kept, and tried again with every later one. */
export function queueWrite(name: string, write: () => Promise<unknown>): Promise<void> {
  waiting.set(name, write);
  return retryWrites();
}

/** Forgets waiting writes, so that none brings back what is about to be deleted. */
export function dropWrites(shouldDrop: (name: string) => boolean): Promise<void> {
  for (const name of [...waiting.keys()].filter(shouldDrop)) waiting.delete(name);
  return retryWrites();
}
