import type { Course } from '@menu-calories/core';
import { EAST_DISHES } from '../data/dishes/east';
import { MEXICAN_DISHES } from '../data/dishes/west/mexican';
import { isFoodMention, isUnknown, present, type ItemReading } from '../text/mentions';
import { keyOf } from '../text/phrases';
import { isCourse } from '../words/families';
import type { Identity } from './identify';
import { totalKcal, type PlateItem } from './plate';

/** Factors by trait: one for every part of the plate, and a second for its meat, fish, egg or tofu. */
export type PortionFactors = ReadonlyMap<string, readonly [all: number, protein: number]>;

/** Traits with how strongly each applies: 1 for all but `bulk`. */
export type Traits = (readonly [name: string, strength: number])[];

export interface DishTraits {
  kind: string;
  shared: Traits;
  /** Whether the published figures speak for this dish. */
  calibrated: boolean;
}

const FACTOR_LIMITS = { min: 0.3, max: 2.2 };
/** Chains often publish a main without its sides. A diner gets them, so they are never calibrated away. */
const LEAST_USUAL_SIDE = 0.7;
/**
 * Mains that keep their written weights. Chains serve few of them, or publish them by the piece, at far less than
 * laboratories find at independent restaurants.
 */
const SERVED_BY_INDEPENDENTS = new Set([...EAST_DISHES, ...MEXICAN_DISHES]);
/** Below this share of a typical plate, a dish is light by nature rather than under-described. */
const LEAST_BULK = 0.2;
const TYPICAL_KCAL: Record<Course, number> = {
  main: 850,
  starter: 500,
  side: 280,
  dessert: 520,
  drink: 180,
  extra: 120,
};

/** How far a plate is from a typical one. Long lists of ingredients overstate a dish and short ones understate it. */
export function bulkOf(items: readonly PlateItem[], course: Course): number {
  const kcal = totalKcal(items.filter(({ origin }) => origin !== 'side'));
  return Math.log(Math.max(LEAST_BULK, kcal / TYPICAL_KCAL[course]));
}

const fully = (names: readonly string[]): Traits => names.map((name) => [name, 1]);

/** What is known of a dish that bears on how big it is. `sizes` are its size words and kinds of measure. */
export function dishTraits(
  identity: Identity,
  reading: ItemReading,
  sizes: readonly string[],
  bulk: number,
): DishTraits {
  const { entry, basis, course, family, head } = identity;
  const { name, description, section } = reading;
  const kind = family ?? course;
  const words = present(name);
  const headings = present(section).flatMap(({ term }) => term.family ?? []);
  const listed = present(description).flatMap(({ term: { family }, zone }) =>
    family && isCourse(family) && zone === 'head' ? family : [],
  );
  const foods = Math.min(3, words.filter((mention) => isFoodMention(mention) && mention !== head?.mention).length);
  const phrases = name.mentions
    .filter(({ start }) => name.tokens[start].kind === 'word')
    .map(
      (mention) => `${mention.absent ? 'without' : mention.zone === 'head' ? 'named' : 'with'} ${keyOf(name, mention)}`,
    );
  const omitted = description.mentions
    .filter(({ absent }) => absent === 'negated')
    .map((mention) => `without ${keyOf(description, mention)}`);
  const names = new Set([
    `course ${course}`,
    `kind ${kind}`,
    `${kind} as ${course}`,
    `dish ${entry.name}`,
    `basis ${basis}`,
    `basis ${basis} ${kind}`,
    `foods ${foods}`,
    `foods ${foods} ${kind}`,
    ...(words.some(isUnknown) ? ['own name', `own name ${kind}`] : []),
    ...headings.flatMap((heading) => [`under ${heading}`, `under ${heading} ${kind}`]),
    ...listed.map((listing) => `listed ${listing}`),
    ...sizes.flatMap((size) => [`size ${size}`, `size ${size} ${kind}`]),
    ...phrases,
    ...omitted,
  ]);
  return {
    kind,
    calibrated: !(course === 'main' && SERVED_BY_INDEPENDENTS.has(entry)),
    shared: [...fully([...names]), ['bulk', bulk], [`bulk ${kind}`, bulk]],
  };
}

export function itemTraits({ food, origin, measured }: PlateItem, { kind }: DishTraits): Traits {
  return fully(
    measured
      ? [`measured ${food.role}`]
      : [`${origin} ${food.role}`, `${origin} in ${kind}`, ...(origin === 'usualSide' ? [] : [`food ${food.id}`])],
  );
}

/** A part whose weight the menu gives, or a side that it names, is not resized with the rest of the dish. */
export const takesSharedFactors = ({ measured, origin }: PlateItem): boolean => !measured && origin !== 'side';
export const takesProteinFactor = ({ food }: PlateItem): boolean => food.role === 'protein';

function product(traits: Traits, factors: PortionFactors, column: 0 | 1): number {
  let result = 1;
  for (const [name, strength] of traits) {
    const factor = factors.get(name)?.[column];
    if (factor) result *= strength === 1 ? factor : factor ** strength;
  }
  return result;
}

export function applyPortions(items: readonly PlateItem[], dish: DishTraits, factors: PortionFactors): PlateItem[] {
  if (!dish.calibrated) return [...items];
  const shared = [product(dish.shared, factors, 0), product(dish.shared, factors, 1)];
  return items.map((item) => {
    const own = itemTraits(item, dish);
    const inColumn = (column: 0 | 1) => product(own, factors, column) * (takesSharedFactors(item) ? shared[column] : 1);
    const factor = inColumn(0) * (takesProteinFactor(item) ? inColumn(1) : 1);
    const least = item.origin === 'usualSide' ? LEAST_USUAL_SIDE : FACTOR_LIMITS.min;
    return { ...item, grams: item.grams * Math.min(FACTOR_LIMITS.max, Math.max(least, factor)) };
  });
}
