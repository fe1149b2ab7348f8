import type { DayBudget, Ranges, Targets } from '@menu-calories/core';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import { confirmHaptic } from '../device/haptics';
import { baseOf, logEntrySchema, sumEntries, type LogEntry, type Totals } from './logEntry';
import { useProfile } from './profile';
import { createMonthlyStore, monthOf } from './storage/monthlyStore';
import { refreshToday, useToday } from './today';

export const logStore = createMonthlyStore('log', 'your log', { schema: z.array(logEntrySchema), migrations: [] });

export interface Food extends Pick<LogEntry, 'source' | 'sourceId' | 'name'> {
  /** At 1×. */
  ranges: Ranges;
  portion?: number;
  /** Today unless given. */
  date?: string;
}

const DOUBLE_TAP_MS = 800;
let lastLogged: { food: string; at: number; entry: LogEntry } | undefined;

/** The same food twice within a moment is one double tap, and gives the first entry again. */
export async function logFood(food: Food): Promise<LogEntry> {
  const { source, sourceId, name, ranges, portion = 1, date = refreshToday() } = food;
  const tap = { food: JSON.stringify(food), at: Date.now() };
  if (lastLogged?.food === tap.food && Math.abs(tap.at - lastLogged.at) < DOUBLE_TAP_MS) return lastLogged.entry;

  // Checked here, because one bad row would make its whole month unreadable.
  const entry = logEntrySchema.parse({
    id: randomUUID(),
    date,
    createdAt: new Date().toISOString(),
    source,
    sourceId,
    name,
    portion,
    base: baseOf(ranges),
  });
  lastLogged = { ...tap, entry };
  await logStore.change(monthOf(date), (rows) => [...rows, entry]);
  confirmHaptic();
  return entry;
}

type EntryAddress = Pick<LogEntry, 'id' | 'date'>;

export async function updateEntry(
  { id, date }: EntryAddress,
  change: Partial<Pick<LogEntry, 'name' | 'portion'>>,
): Promise<void> {
  await logStore.change(monthOf(date), (rows) =>
    rows.map((row) => (row.id === id ? logEntrySchema.parse({ ...row, ...change }) : row)),
  );
}

export async function removeEntry({ id, date }: EntryAddress): Promise<void> {
  if (lastLogged?.entry.id === id) lastLogged = undefined;
  await logStore.change(monthOf(date), (rows) => rows.filter((row) => row.id !== id));
}

/** Undoes `removeEntry`, in the entry's old place. */
export async function restoreEntry(entry: LogEntry): Promise<void> {
  await logStore.change(monthOf(entry.date), (rows) =>
    [...rows.filter((row) => row.id !== entry.id), entry].sort(
      (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
    ),
  );
}

export interface DayLog {
  date: string;
  entries: LogEntry[];
  totals: Totals;
}

function dayOf(month: readonly LogEntry[] | undefined, date: string): DayLog {
  const entries = month?.filter((entry) => entry.date === date) ?? [];
  return { date, entries, totals: sumEntries(entries) };
}

/** The days of one month that have entries, newest first. */
export function groupByDay(month: readonly LogEntry[]): DayLog[] {
  return [...new Set(month.map((entry) => entry.date))]
    .sort()
    .reverse()
    .map((date) => dayOf(month, date));
}

export function useDayLog(date: string): DayLog {
  const month = logStore.use(({ loaded }) => loaded[monthOf(date)]);
  useEffect(() => {
    if (!month) void logStore.load(monthOf(date));
  }, [month, date]);
  return useMemo(() => dayOf(month, date), [month, date]);
}

function budgetOf({ kcalTarget, proteinTargetG }: Targets, totals: Totals): DayBudget {
  return {
    kcalTarget,
    proteinTargetG,
    remainingKcal: kcalTarget - totals.kcal,
    remainingProteinG: proteinTargetG - Math.round(totals.proteinG),
  };
}

export function useDayBudget(): DayBudget {
  const kcalTarget = useProfile((profile) => profile.kcalTarget);
  const proteinTargetG = useProfile((profile) => profile.proteinTargetG);
  const { totals } = useDayLog(useToday());
  return useMemo(() => budgetOf({ kcalTarget, proteinTargetG }, totals), [kcalTarget, proteinTargetG, totals]);
}

export function currentBudget(): DayBudget {
  const today = useToday.getState();
  return budgetOf(useProfile.getState(), dayOf(logStore.use.getState().loaded[monthOf(today)], today).totals);
}
