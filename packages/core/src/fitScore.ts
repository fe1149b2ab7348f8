import type { Confidence, Ranges } from './dish';
import { midpoint } from './ranges';

export interface Targets {
  kcalTarget: number;
  proteinTargetG: number;
}

/** The day's targets and what is left of them. A remainder is negative once the day is over its goal. */
export interface DayBudget extends Targets {
  remainingKcal: number;
  remainingProteinG: number;
}

export interface FitBreakdown {
  score: number;
  /** The three parts, each from 0 to 1, before `FIT_WEIGHTS`. */
  kcalFit: number;
  proteinFit: number;
  confidenceFit: number;
  /** The calories and the protein that earn full marks. */
  idealKcal: number;
  fullProteinG: number;
}

export const FIT_WEIGHTS = { kcalFit: 0.55, proteinFit: 0.35, confidenceFit: 0.1 } as const;
const CONFIDENCE_FIT: Record<Confidence, number> = { high: 1, medium: 0.6, low: 0.3 };

/**
 * The Fit Score and its parts. A negative remainder falls back to the day's target, so the score steps up
 * between "nothing left" and "just over": past the goal, dishes are scored as a normal meal.
 */
export function scoreFit(dish: Ranges & { confidence: Confidence }, day: DayBudget): FitBreakdown {
  const mealKcal = 0.4 * day.kcalTarget;
  const idealKcal = Math.min(day.remainingKcal < 0 ? day.kcalTarget : day.remainingKcal, mealKcal);
  const fullProteinG = Math.max(20, 0.35 * day.proteinTargetG);
  const kcalFit = Math.max(0, 1 - Math.abs(midpoint(dish, 'kcal') - idealKcal) / mealKcal);
  const proteinFit = Math.min(1, midpoint(dish, 'protein') / fullProteinG);
  const confidenceFit = CONFIDENCE_FIT[dish.confidence];
  const weighted =
    FIT_WEIGHTS.kcalFit * kcalFit + FIT_WEIGHTS.proteinFit * proteinFit + FIT_WEIGHTS.confidenceFit * confidenceFit;
  return { score: Math.round(100 * weighted), kcalFit, proteinFit, confidenceFit, idealKcal, fullProteinG };
}
