import type { Modification, Ranges } from './dish';

export const NUTRIENTS = ['kcal', 'protein', 'carb', 'fat'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

/** The best estimate: what gets scored and logged. */
export function midpoint(ranges: Ranges, nutrient: Nutrient): number {
  return (ranges[`${nutrient}Min`] + ranges[`${nutrient}Max`]) / 2;
}

function buildRanges(valueOf: (bound: keyof Ranges, nutrient: Nutrient) => number): Ranges {
  const entries = NUTRIENTS.flatMap((nutrient) =>
    ([`${nutrient}Min`, `${nutrient}Max`] as const).map((bound) => [
      bound,
      Math.max(0, Math.round(valueOf(bound, nutrient))),
    ]),
  );
  return Object.fromEntries(entries) as Ranges;
}

export function scaleRanges(ranges: Ranges, portion: number): Ranges {
  return buildRanges((bound) => ranges[bound] * portion);
}

export function sumRanges(parts: readonly Ranges[]): Ranges {
  return buildRanges((bound) => parts.reduce((sum, part) => sum + part[bound], 0));
}

/** Moves each midpoint by the changes' deltas. A range keeps its relative width, so it stays centred and above zero. */
export function applyModifications(ranges: Ranges, changes: readonly Modification[]): Ranges {
  return buildRanges((bound, nutrient) => {
    const before = midpoint(ranges, nutrient);
    const after = changes.reduce((sum, change) => sum + change[`${nutrient}Delta`], before);
    const step = nutrient === 'kcal' ? 5 : 1;
    const reach = before > 0 ? Math.floor(((before - ranges[`${nutrient}Min`]) * after) / before / step) * step : 0;
    return bound.endsWith('Min') ? after - reach : after + reach;
  });
}
