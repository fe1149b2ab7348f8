import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { loadKey, saveKey, type KeyFormat } from './keys';

export interface SingleStore<T> {
  key: string;
  use: UseBoundStore<StoreApi<T>>;
  load: () => Promise<void>;
  /** Changes memory at once, and resolves once the write has been tried. */
  update: (change: Partial<T>) => Promise<void>;
  forget: () => void;
}

/** A zustand store kept under one key. */
export function createSingleStore<T extends object>(key: string, initial: T, format: KeyFormat<T>): SingleStore<T> {
  const use = create<T>(() => initial);
  return {
    key,
    use,
    load: async () => use.setState((await loadKey(key, format)) ?? initial, true),
    update(change) {
      use.setState(change);
      return saveKey(key, format, use.getState());
    },
    forget: () => use.setState(initial, true),
  };
}
