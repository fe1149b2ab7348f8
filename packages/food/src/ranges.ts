import type { Ranges } from '@menu-calories/core';
import type { Nutrients } from './foods';

/** Macros vary a little more than calories do. */
const MACRO_SPREAD = 1.1;

export function roundTo(value: number, step: number): number {
  return Math.round(value / step) * step;
}

function kcalStep(kcal: number): number {
  return kcal < 20 ? 1 : kcal < 150 ? 5 : 10;
}

/** A range in round figures with the best estimate in the middle. `spread` is the share of it on either side. */
export function around(value: number, spread: number, step = kcalStep(value)): [number, number] {
  const middle = roundTo(value, step);
  const reach = Math.min(middle, Math.max(step, roundTo(value * spread, step)));
  return [middle - reach, middle + reach];
}

/** Whole grams, with the middle on a half gram where that is nearer. */
function gramsAround(value: number, spread: number): [number, number] {
  const sum = Math.round(2 * value);
  const min = Math.max(0, Math.min(Math.round(value * (1 - spread)), Math.ceil(sum / 2) - 1));
  return [min, sum - min];
}

export function toRanges(best: Nutrients, spread: number): Ranges {
  const [kcalMin, kcalMax] = around(best.kcal, spread);
  const [proteinMin, proteinMax] = gramsAround(best.protein, spread * MACRO_SPREAD);
  const [carbMin, carbMax] = gramsAround(best.carb, spread * MACRO_SPREAD);
  const [fatMin, fatMax] = gramsAround(best.fat, spread * MACRO_SPREAD);
  return { kcalMin, kcalMax, proteinMin, proteinMax, carbMin, carbMax, fatMin, fatMax };
}
