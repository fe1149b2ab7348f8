import { format as formatDate } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { Format } from './format';
import { loadKey, saveKey, type KeyFormat } from './keys';

export interface Months<T> {
  /** Every month that has a key, as yyyy-MM, newest first. */
  months: string[];
  loaded: Partial<Record<string, T[]>>;
}

export interface MonthlyStore<T> {
  use: UseBoundStore<StoreApi<Months<T>>>;
  findMonths: (keys: string[]) => void;
  /** Reads a key again, if it is one of this store's. */
  reload: (key: string) => void;
  load: (month: string) => Promise<void>;
  /** Loads the newest month that is not in memory yet, going on past empty ones. */
  loadOlder: () => Promise<void>;
  /** Resolves once memory has changed; `saved` once the write has been tried. */
  change: (month: string, edit: (rows: T[]) => T[]) => Promise<{ saved: Promise<void> }>;
  forget: () => void;
}

export const monthOf = (isoDate: string): string => isoDate.slice(0, 7);
export const hasOlderMonths = ({ months, loaded }: Months<unknown>): boolean => months.some((month) => !loaded[month]);
const newestFirst = (months: string[]): string[] => [...new Set(months)].sort().reverse();

/** Rows kept under one key for each month, read only when needed, so that years of them cost nothing at launch. */
export function createMonthlyStore<T extends { id: string }>(
  prefix: string,
  label: string,
  format: Format<T[]>,
): MonthlyStore<T> {
  const use = create<Months<T>>(() => ({ months: [], loaded: {} }));
  const loading = new Map<string, Promise<void>>();
  const keyOf = (month: string): string => `${prefix}/${month}`;

  const formatOf = (month: string): KeyFormat<T[]> => ({
    ...format,
    label: `${label} for ${formatDate(parseISO(month), 'MMMM yyyy')}`,
    merge: (original, later) => [...new Map([...original, ...later].map((row) => [row.id, row])).values()],
  });

  function findMonths(keys: string[]): string[] {
    const found = keys
      .filter((key) => key.startsWith(keyOf('')))
      .map((key) => key.slice(keyOf('').length))
      .filter((month) => /^\d{4}-(0[1-9]|1[0-2])$/.test(month));
    use.setState(({ months }) => ({ months: newestFirst([...months, ...found]) }));
    return found;
  }

  function load(month: string): Promise<void> {
    const reading =
      loading.get(month) ??
      loadKey(keyOf(month), formatOf(month)).then((rows = []) => {
        // Everything may have been deleted while this was being read.
        if (loading.get(month) === reading) use.setState(({ loaded }) => ({ loaded: { ...loaded, [month]: rows } }));
      });
    loading.set(month, reading);
    return reading;
  }

  async function loadOlder(): Promise<void> {
    const { months, loaded } = use.getState();
    const month = months.find((candidate) => !loaded[candidate]);
    if (!month) return;
    await load(month);
    if (!use.getState().loaded[month]?.length) await loadOlder();
  }

  return {
    use,
    load,
    loadOlder,
    findMonths,
    reload(key) {
      for (const month of findMonths([key])) if (loading.delete(month)) void load(month);
    },
    async change(month, edit) {
      await load(month);
      const { months, loaded } = use.getState();
      const rows = edit(loaded[month] ?? []);
      use.setState({
        months: months.includes(month) ? months : newestFirst([...months, month]),
        loaded: { ...loaded, [month]: rows },
      });
      return { saved: saveKey(keyOf(month), format, rows) };
    },
    forget() {
      loading.clear();
      use.setState({ months: [], loaded: {} });
    },
  };
}
