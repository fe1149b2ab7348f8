import type { ExclusionKey } from '@menu-calories/core';
import type { Field } from './mentions';
import { namesFood, type Phrase } from './phrases';

/** Tokens whose words do not mean `key`: "oyster mushroom", "turkey bacon". */
export interface Clearance {
  key: ExclusionKey;
  start: number;
  end: number;
  /** They may mean it after all. */
  unsure: boolean;
  /** The ingredient of the recipe that it replaces. */
  foodId?: string;
}

/** Finds the compounds in a field, and marks the mentions that are imitations. */
export function markSubstitutes(field: Field): void {
  if (!field.matches.some(({ term }) => term.lookalikeOf ?? term.product)) return;
  const startingAt = new Map<number, Phrase[]>();
  for (const match of field.matches) {
    if (!startingAt.has(match.start)) startingAt.set(match.start, []);
    startingAt.get(match.start)!.push(match);
  }
  const from = (start: number) => startingAt.get(start) ?? [];

  const pair = (material: Phrase, product: Phrase) => {
    const start = Math.min(material.start, product.start);
    const end = Math.max(material.end, product.end);
    for (const rule of material.term.material?.filter((candidate) => product.term.product?.includes(candidate)) ?? []) {
      // "Roast beef ham and cheese" and "corned beef sausage" are lists that lost their commas.
      const endsLongerFood = field.phrases.some(
        ({ start, end, term }) => start < material.start && end === material.end && term.foodId,
      );
      const unsure =
        endsLongerFood ||
        Boolean(rule.loose && material.start < product.start && from(end).some(({ term }) => namesFood(term)));
      // A dish with peanut butter or coconut milk in it may well have real butter and milk too.
      const replacesIt = rule.key !== 'dairy' || material.term.diet;
      field.clearances.push({
        key: rule.key,
        start,
        end,
        unsure,
        foodId: replacesIt ? product.term.foodId : undefined,
      });
      const mention = field.mentions.find(
        (candidate) => candidate.start === product.start && candidate.end === product.end,
      );
      if (mention && !unsure) mention.imitation = true;
    }
  };

  for (const match of field.matches) {
    const { start, end, term } = match;
    for (const key of term.lookalikeOf ?? []) field.clearances.push({ key, start, end, unsure: false });
    if (term.material) for (const product of from(end)) pair(match, product);
    if (!term.product) continue;
    for (const next of from(end)) {
      if (
        (next.term.diet ?? field.tokens[next.start].text === 'vegetal') &&
        !from(next.end).some((later) => namesFood(later.term))
      )
        pair(next, match);
      if (/^(?:de|di|d)$/.test(field.tokens[next.start].text))
        for (const material of from(next.start + 1)) pair(material, match);
    }
  }
}
