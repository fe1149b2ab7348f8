import { midpoint, type Ranges } from '@menu-calories/core';
import { z } from 'zod';
import { roundTo } from '../utils/typedNumbers';

const amount = z.number().nonnegative();

export const logEntrySchema = z.object({
  id: z.string(),
  /** The local date when it was logged. It is text, so a change of time zone does not move it. */
  date: z.iso.date(),
  createdAt: z.iso.datetime(),
  source: z.enum(['menu', 'photo', 'recipe', 'makeItFit', 'manual']),
  sourceId: z.string().optional(),
  name: z.string(),
  /** A multiple of `base`; for a recipe, servings. */
  portion: z.number().positive(),
  /** The amounts at 1×. Every portion derives from them, so edits never pile up rounding. */
  base: z.object({ kcalMin: amount, kcalMax: amount, proteinG: amount, carbG: amount, fatG: amount }),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export interface Totals {
  kcal: number;
  proteinG: number;
  carbG: number;
  fatG: number;
}

export function baseOf(ranges: Ranges): LogEntry['base'] {
  return {
    kcalMin: roundTo(ranges.kcalMin, 2),
    kcalMax: roundTo(ranges.kcalMax, 2),
    proteinG: roundTo(midpoint(ranges, 'protein'), 2),
    carbG: roundTo(midpoint(ranges, 'carb'), 2),
    fatG: roundTo(midpoint(ranges, 'fat'), 2),
  };
}

/** Figures that are calculated or typed rather than estimated, as ranges of no width. */
export function exactRanges({ kcal, proteinG, carbG, fatG }: Totals): Ranges {
  return {
    kcalMin: kcal,
    kcalMax: kcal,
    proteinMin: proteinG,
    proteinMax: proteinG,
    carbMin: carbG,
    carbMax: carbG,
    fatMin: fatG,
    fatMax: fatG,
  };
}

/** Calories are whole. Grams are left for the screen to round, since rounding twice can add one. */
export function entryAmounts({
  base,
  portion,
}: Pick<LogEntry, 'base' | 'portion'>): Totals & { kcalMin: number; kcalMax: number } {
  return {
    kcal: Math.round(((base.kcalMin + base.kcalMax) / 2) * portion),
    kcalMin: Math.round(base.kcalMin * portion),
    kcalMax: Math.round(base.kcalMax * portion),
    proteinG: base.proteinG * portion,
    carbG: base.carbG * portion,
    fatG: base.fatG * portion,
  };
}

export function sumEntries(entries: readonly LogEntry[]): Totals {
  const amounts = entries.map(entryAmounts);
  const sum = (field: keyof Totals): number => amounts.reduce((total, each) => total + each[field], 0);
  return { kcal: sum('kcal'), proteinG: sum('proteinG'), carbG: sum('carbG'), fatG: sum('fatG') };
}

export function isAiEstimate({ source }: Pick<LogEntry, 'source'>): boolean {
  return source !== 'recipe' && source !== 'manual';
}
