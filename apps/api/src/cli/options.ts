import { DEFAULT_TARGETS, EXCLUSION_KEYS, type ExclusionKey } from '@menu-calories/core';
import { InvalidArgumentError } from 'commander';
import { decimalSchema, exclusionListSchema, type Bounds, type Diner } from '../services/diner';

export interface CommandOptions {
  json?: boolean;
  pages?: boolean;
  exclude?: ExclusionKey[];
  kcal?: number;
  protein?: number;
  remainingKcal?: number;
  remainingProtein?: number;
}

export function numberBetween(bounds: Bounds): (text: string) => number {
  return (text) => {
    const parsed = decimalSchema(bounds).safeParse(text);
    if (!parsed.success) throw new InvalidArgumentError(`It ${parsed.error.issues[0].message}.`);
    return parsed.data;
  };
}

/** A repeated option adds to the list: dropping an earlier exclusion would put that food back in the picks. */
export function parseExclusions(text: string, earlier: ExclusionKey[] = []): ExclusionKey[] {
  const parsed = exclusionListSchema.safeParse(text);
  if (!parsed.success) throw new InvalidArgumentError(`Choose from ${EXCLUSION_KEYS.join(', ')}.`);
  return [...earlier, ...parsed.data];
}

export function toDiner(options: CommandOptions): Diner {
  const { kcal = DEFAULT_TARGETS.kcalTarget, protein = DEFAULT_TARGETS.proteinTargetG } = options;
  return {
    kcalTarget: kcal,
    proteinTargetG: protein,
    remainingKcal: options.remainingKcal ?? kcal,
    remainingProteinG: options.remainingProtein ?? protein,
    exclusions: options.exclude ?? [],
  };
}
