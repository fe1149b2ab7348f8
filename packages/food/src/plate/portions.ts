import { isFoodMention, isUnknown, present, type ItemReading } from '../text/mentions';
import { isCourse } from '../words/families';
import type { StyleId } from '../words/styles';
import type { Identity } from './identify';
import type { PlateItem } from './plate';

/** Factors by trait: one for every part of the plate, and a second for its meat, fish, egg or tofu. */
export type PortionFactors = Readonly<Record<string, readonly [all: number, protein: number]>>;

const FACTOR_LIMITS = { min: 0.25, max: 2.5 };

/** What is known of a dish that bears on how big it is. */
export function dishTraits(
  identity: Identity,
  reading: ItemReading,
  styles: readonly StyleId[],
  measures: readonly string[],
): string[] {
  const { entry, basis, course, family } = identity;
  const kind = family ?? course;
  const words = present(reading.name);
  const headings = present(reading.section).flatMap(({ term }) => term.family ?? []);
  const described = present(reading.description)
    .filter((mention) => mention.zone === 'head')
    .flatMap(({ term: { family } }) => (family && isCourse(family) ? family : []));
  const named = words.filter((mention) => isFoodMention(mention) && mention !== identity.head?.mention).length;
  return [
    ...new Set([
      `course ${course}`,
      `kind ${kind}`,
      `${kind} as ${course}`,
      `dish ${entry.name}`,
      `basis ${basis}`,
      `basis ${basis} ${kind}`,
      `foods ${Math.min(3, named)}`,
      `foods ${Math.min(3, named)} ${kind}`,
      ...(words.some(isUnknown) ? ['own name', `own name ${kind}`] : []),
      ...headings.flatMap((heading) => [`under ${heading}`, `under ${heading} ${kind}`]),
      ...described.map((listed) => `listed ${listed}`),
      ...[...styles, ...measures].flatMap((word) => [`word ${word}`, `word ${word} ${kind}`]),
    ]),
  ];
}

/** A part whose weight the menu gives is not resized with the rest of the dish. */
export function itemTraits({ food, origin, measured }: PlateItem, traits: readonly string[]): string[] {
  if (measured) return [`measured ${food.role}`];
  const kind = traits[1];
  return [
    ...traits,
    `${origin} ${food.role}`,
    `${origin} in ${kind}`,
    ...(origin === 'usualSide' ? [] : [`food ${food.id}`]),
  ];
}

export const takesProteinFactor = ({ food }: PlateItem): boolean => food.role === 'protein';

export function applyPortions(
  items: readonly PlateItem[],
  traits: readonly string[],
  factors: PortionFactors,
): PlateItem[] {
  return items.map((item) => {
    let factor = 1;
    for (const trait of itemTraits(item, traits)) {
      const pair = factors[trait];
      if (pair) factor *= pair[0] * (takesProteinFactor(item) ? pair[1] : 1);
    }
    return { ...item, grams: item.grams * Math.min(FACTOR_LIMITS.max, Math.max(FACTOR_LIMITS.min, factor)) };
  });
}
