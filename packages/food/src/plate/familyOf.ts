import type { DishEntry } from '../schema';
import { parseText } from '../text/phrases';
import { FAMILIES, isCourse, type FamilyId } from '../words/families';

/** Ingredients that give a dish's family away, with the least weight at which they do. */
const SIGNS: readonly [FamilyId, RegExp, number][] = [
  ['pizza', /^pizzaCrust$/, 100],
  ['hotDog', /^hotDogSausage$/, 50],
  ['burger', /^beefPatty$/, 80],
  ['sandwich', /^(?:burgerBun|subRoll|ryeBread|ciabatta|sourdough|bread|baguette)$/, 75],
  ['noodleSoup', /^ramenNoodles$/, 150],
  ['soup', /stock$|^dashi$/i, 190],
  ['pasta', /pasta$|^gnocchi$/i, 150],
  ['noodles', /noodles$|^udon$|^soba$/i, 150],
  ['sushi', /^nori$/, 1],
  ['salad', /^(?:mixedGreens|romaine|lettuce)$/, 90],
  ['curry', /curry|korma|masala/i, 100],
  ['ribs', /^porkRibs$/, 150],
  ['steak', /steak$|^(?:sirloin|ribeye|filetMignon|tBone|primeRib)$/i, 160],
  ['breakfast', /^(?:friedEgg|scrambledEgg)$/, 90],
  ['cake', /sponge/i, 60],
];

const cache = new Map<DishEntry, FamilyId | undefined>();

function findFamily(dish: DishEntry): FamilyId | undefined {
  const isSweet = (course: string) => course === 'dessert' || course === 'drink';
  const named = parseText(dish.name).matches.findLast(
    ({ term: { family } }) =>
      family &&
      !isCourse(family) &&
      family !== 'sushi' &&
      (FAMILIES[family].course === dish.course || !(isSweet(dish.course) || isSweet(FAMILIES[family].course))),
  );
  if (named || dish.course === 'drink') return named?.term.family;
  const parts = Object.entries(dish.parts);
  return SIGNS.find(
    ([family, id, least]) =>
      isSweet(FAMILIES[family].course) === isSweet(dish.course) &&
      parts.some(([partId, grams]) => grams >= least && id.test(partId)),
  )?.[0];
}

export function familyOf(dish: DishEntry): FamilyId | undefined {
  if (!cache.has(dish)) cache.set(dish, findFamily(dish));
  return cache.get(dish);
}
