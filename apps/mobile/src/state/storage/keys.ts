import AsyncStorage from '@react-native-async-storage/async-storage';
import { decode, encode, type Format } from './format';
import { dropWrites, queueWrite, reportUnreadable } from './writes';

export interface KeyFormat<T> extends Format<T> {
  /** What the diner is told could not be read. */
  label: string;
  /** Joins a key that can be read again with what was saved beside it meanwhile. */
  merge: (original: T, later: T) => T;
}

// An unreadable key is never overwritten: changes go to `key~1`, or `key~2` if that is unreadable too, and so on.
const MAX_SPARES = 3;
const spareOf = (key: string, index: number): string => (index === 0 ? key : `${key}~${index}`);
export const withoutSpareMark = (key: string): string => key.replace(/~\d+$/, '');

/** Where each loaded key is written; null when no place could be read. */
const targets = new Map<string, string | null>();

async function readOne<T>(key: string, format: Format<T>): Promise<{ key: string; readable: boolean; value?: T }> {
  try {
    const text = await AsyncStorage.getItem(key);
    return { key, readable: true, value: text === null ? undefined : decode(format, text) };
  } catch {
    return { key, readable: false };
  }
}

export async function loadKey<T>(key: string, format: KeyFormat<T>): Promise<T | undefined> {
  const places = await Promise.all(
    Array.from({ length: MAX_SPARES + 1 }, (_, index) => readOne(spareOf(key, index), format)),
  );
  const target = places.find((place) => place.readable)?.key ?? null;
  targets.set(key, target);
  // A spare in use behind an unreadable place means that the diner has been told already.
  const newest = places.findLast((place) => !place.readable || place.value !== undefined);
  if (newest && !newest.readable) reportUnreadable(format.label);

  const values: T[] = places.flatMap(({ value }) => (value === undefined ? [] : [value]));
  if (values.length === 0) return undefined;
  const merged = values.reduce((original, later) => format.merge(original, later));
  const spares = places.filter((place) => place.value !== undefined && place.key !== target).map((place) => place.key);
  if (spares.length > 0) await saveKey(key, format, merged, spares);
  return merged;
}

export function saveKey<T>(key: string, format: Format<T>, value: T, spares: string[] = []): Promise<void> {
  return queueWrite(key, async () => {
    const target = targets.get(key);
    if (target === null) throw new Error(`${key} has no safe place to be written.`);
    await AsyncStorage.setItem(target ?? key, encode(format, value));
    if (spares.length > 0) await AsyncStorage.multiRemove(spares);
  });
}

export async function listKeys(): Promise<string[]> {
  return [...new Set((await AsyncStorage.getAllKeys()).map(withoutSpareMark))];
}

export async function removeKeysExcept(kept: string[]): Promise<void> {
  const goes = (key: string): boolean => !kept.includes(withoutSpareMark(key));
  await dropWrites(goes);
  const keys = (await AsyncStorage.getAllKeys()).filter(goes);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  for (const key of [...targets.keys()].filter(goes)) targets.delete(key);
}
