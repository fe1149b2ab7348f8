import { exclusionKeySchema, PROFILE_LIMITS, type DayBudget, type ExclusionKey } from '@menu-calories/core';
import { z } from 'zod';

/** All that the backend is told about a diner. None of it is stored or logged. */
export interface Diner extends DayBudget {
  exclusions: readonly ExclusionKey[];
}

export interface Bounds {
  min: number;
  max: number;
}

/** Wide on purpose: a mistyped log entry must not stop someone from scanning. */
export const REMAINDER_LIMITS: Bounds = { min: -1_000_000, max: 1_000_000 };

/** A number sent as text. Coercion alone would read an empty field as 0. */
export function decimalSchema({ min, max }: Bounds): z.ZodType<number, string> {
  const error = `must be a number from ${min} to ${max}`;
  return z
    .string({ error })
    .trim()
    .regex(/^[-+]?\d+(\.\d+)?(e-\d+)?$/, { error })
    .transform(Number)
    .pipe(z.number({ error }).min(min, { error }).max(max, { error }));
}

export const exclusionListSchema = z
  .string({ error: 'must be one comma-separated list, empty for none' })
  .transform((text) =>
    text
      .toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  )
  .pipe(z.array(exclusionKeySchema));

export const dinerFieldsSchema = z.object({
  kcalTarget: decimalSchema(PROFILE_LIMITS.kcalTarget),
  proteinTargetG: decimalSchema(PROFILE_LIMITS.proteinTargetG),
  remainingKcal: decimalSchema(REMAINDER_LIMITS),
  remainingProteinG: decimalSchema(REMAINDER_LIMITS),
  exclusions: exclusionListSchema.default([]),
});
