import { EXCLUSION_KEYS, type ExclusionKey, type UnrankedDish } from '@menu-calories/core';
import type { Food } from '../foods';
import type { MayContain } from '../schema';

export interface Evidence {
  key: ExclusionKey;
  sure: boolean;
  /** What a diner reads. */
  reason: string;
  /** The menu's own words say so, rather than what we know of the dish. */
  printed?: boolean;
}

export type Tags = Pick<UnrankedDish, 'tags' | 'possibleTags' | 'tagReasons'>;

export function possibleEvidence(mayContain: MayContain = {}): Evidence[] {
  return EXCLUSION_KEYS.filter((key) => mayContain[key]).map((key) => ({ key, sure: false, reason: mayContain[key]! }));
}

/** What follows from a food that the menu does not name. */
export function recipeEvidence(food: Food, sure = true): Evidence[] {
  const reason = `${sure ? 'usually' : 'often'} ${sure ? 'made' : 'comes'} with ${food.name}`;
  return [...food.contains.map((key) => ({ key, sure, reason })), ...possibleEvidence(food.mayContain)];
}

/** For each key the surest evidence decides, and the menu's own words come before ours. */
export function toTags(evidence: readonly Evidence[]): Tags {
  const result: Tags = { tags: [], possibleTags: [], tagReasons: {} };
  const weight = ({ sure, printed }: Evidence) => (sure ? 2 : 0) + (printed ? 1 : 0);
  for (const key of EXCLUSION_KEYS) {
    const [best] = evidence.filter((found) => found.key === key).sort((a, b) => weight(b) - weight(a));
    if (!best) continue;
    result[best.sure ? 'tags' : 'possibleTags'].push(key);
    result.tagReasons[key] = best.reason;
  }
  return result;
}
