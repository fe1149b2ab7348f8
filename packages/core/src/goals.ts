import { z } from 'zod';
import type { Targets } from './fitScore';
import { PROFILE_LIMITS } from './limits';

type Limited = keyof typeof PROFILE_LIMITS;
const within = (field: Limited): z.ZodNumber =>
  z.number().min(PROFILE_LIMITS[field].min).max(PROFILE_LIMITS[field].max);

/** What a suggestion is worked out from. It stays on the phone. */
export const bodySchema = z.object({
  ageYears: within('ageYears').int(),
  sex: z.enum(['female', 'male', 'unspecified']),
  heightCm: within('heightCm'),
  weightKg: within('weightKg'),
  activity: z.enum(['sedentary', 'light', 'moderate', 'high']),
  goalMode: z.enum(['lose', 'keep', 'gain']),
});
export type Body = z.infer<typeof bodySchema>;

export const targetsSchema = z.object({
  kcalTarget: within('kcalTarget').int(),
  proteinTargetG: within('proteinTargetG').int(),
});

export interface SuggestedTargets extends Targets {
  /** Why the calories are higher than the diner's goal alone would make them. */
  safeguard?: 'under_18' | 'underweight' | 'minimum';
}

const SEX_OFFSET_KCAL = { female: -161, male: 5, unspecified: -78 };
const MINIMUM_KCAL = { female: 1200, male: 1500, unspecified: 1500 };
const ACTIVITY_FACTOR = { sedentary: 1.2, light: 1.375, moderate: 1.55, high: 1.725 };
const GOAL_KCAL = { lose: -500, keep: 0, gain: 300 };
const PROTEIN_G_PER_KG = { lose: 1.6, keep: 1.2, gain: 1.6 };
const MAX_PROTEIN_ENERGY_SHARE = 0.35;
const KCAL_PER_PROTEIN_G = 4;

function clamp(value: number, field: Limited): number {
  return Math.min(PROFILE_LIMITS[field].max, Math.max(PROFILE_LIMITS[field].min, value));
}

function reasonForNoDeficit({ goalMode, ageYears, weightKg, heightCm }: Body): SuggestedTargets['safeguard'] {
  if (goalMode !== 'lose') return undefined;
  if (ageYears < 18) return 'under_18';
  return weightKg / (heightCm / 100) ** 2 < 18.5 ? 'underweight' : undefined;
}

/** Mifflin-St Jeor resting energy times activity, moved by the goal and rounded to 10 kcal. */
export function suggestTargets(body: Body): SuggestedTargets {
  const noDeficit = reasonForNoDeficit(body);
  const goalMode = noDeficit ? 'keep' : body.goalMode;
  const resting = 10 * body.weightKg + 6.25 * body.heightCm - 5 * body.ageYears + SEX_OFFSET_KCAL[body.sex];
  const wanted = Math.round((resting * ACTIVITY_FACTOR[body.activity] + GOAL_KCAL[goalMode]) / 10) * 10;
  const kcalTarget = clamp(Math.max(wanted, MINIMUM_KCAL[body.sex]), 'kcalTarget');
  const proteinG = Math.min(
    Math.round(PROTEIN_G_PER_KG[goalMode] * body.weightKg),
    Math.floor((MAX_PROTEIN_ENERGY_SHARE * kcalTarget) / KCAL_PER_PROTEIN_G),
  );
  return {
    kcalTarget,
    proteinTargetG: clamp(proteinG, 'proteinTargetG'),
    safeguard: noDeficit ?? (wanted < MINIMUM_KCAL[body.sex] ? 'minimum' : undefined),
  };
}
