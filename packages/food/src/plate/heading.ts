import { getFood } from '../foods';
import type { DishEntry, Role } from '../schema';
import { isListSeparator, present, type Field, type ItemReading } from '../text/mentions';
import type { FamilyId } from '../words/families';
import { entryOf } from './entries';
import { combine, isCarrier, saysFamily, toHead, type Head } from './head';

/** Under these headings a main with no bread or dough of its own is a filling: "Buffalo chicken" under Pizzas. */
const WRAPPERS = new Set<FamilyId | undefined>([
  'pizza',
  'flatbread',
  'sandwich',
  'wrap',
  'burger',
  'taco',
  'burrito',
  'quesadilla',
  'omelette',
]);
/** These lend each other names: a carbonara pizza, quattro formaggi gnocchi. */
const NAME_SHARERS = new Set<FamilyId | undefined>(['pizza', 'pasta']);

const hasBase = ({ parts }: DishEntry) => Object.keys(parts).some((id) => getFood(id).role === 'base');
const isAlcoholic = ({ parts }: DishEntry) => Object.keys(parts).some((id) => /spirit|liqueur|wine|sake/i.test(id));

/** Each dish or family that a heading lists: two for "Soups & Salads". */
function listedIn(section: Field): Head[] {
  const lists: Head[][] = [[]];
  for (const mention of present(section).filter(({ zone }) => zone === 'head')) {
    if (isListSeparator(mention)) lists.push([]);
    const head = toHead(mention);
    if (head.course && (!head.weak || head.familyWord) && !section.tokens[mention.start].guessed)
      lists.at(-1)!.push(head);
  }
  return lists.flatMap(
    (list) => list.find(({ family }) => family === 'iceCream') ?? list.findLast(isCarrier) ?? list.at(-1) ?? [],
  );
}

/** Whether an ingredient under a heading is that dish's filling or flavour, rather than an order of its own. */
function isFillingOf(heading: Head, { food, course }: Head): boolean {
  if (heading.family === 'steak' || heading.family === 'breakfast') return !course && food?.role !== 'protein';
  if (!food || heading.family === 'pastry') return true;
  if (heading.family === 'soup' && food.id === 'chili') return false;
  const standAlone: Role[] = ['side'];
  if ((heading.course === 'side' || heading.course === 'dessert') && food.grams >= 50) standAlone.push('base', 'sweet');
  if (heading.family === 'soup' && course) standAlone.push('base');
  return !standAlone.includes(food.role) || (course ?? heading.course) === 'main';
}

function saysMore(heading: Head, head: Head): boolean {
  const entry = entryOf(head);
  if (heading.course === 'drink') {
    const takesDesserts = heading.family !== 'hotDrink' && heading.family !== 'softDrink';
    return (
      (head.weak && !hasBase(entry) && head.food?.role !== 'side') || (entry.course === 'dessert' && takesDesserts)
    );
  }
  // Kitchens name dishes after cocktails, but a cola under Burgers is still a cola.
  if (entry.course === 'drink')
    return (
      !(head.term.dish ?? head.food) || (isAlcoholic(entry) && (!head.familyWord || head.familyWord === 'cocktail'))
    );
  if (head.weak) return isFillingOf(heading, head);
  if (heading.family === 'soup' && (head.familyWord === 'noodles' || head.familyWord === 'pasta')) return true;
  if (NAME_SHARERS.has(heading.family) && NAME_SHARERS.has(head.family))
    return heading.family !== head.family && !saysFamily(head);
  if (!head.family && heading.used.includes(head.mention)) return true;
  return WRAPPERS.has(heading.family) && !head.family && entry.course === 'main' && !hasBase(entry);
}

/** The dish that the heading names, where that says more about the item than the item's own name does. */
export function headFromHeading({ name, section }: ItemReading, head: Head | undefined): Head | undefined {
  const listed = listedIn(section);
  const listsMore =
    listed.length > 1 || present(section).some(({ term }) => term.family === 'side' || term.family === 'starter');
  if (listsMore && head?.weak && (head.course ?? listed.length === 1)) return undefined;
  const heading =
    listed.map((candidate) => combine(candidate, name)).find(({ used }) => used.length > 0) ?? listed.at(0);
  return heading && (!head || saysMore(heading, head)) ? heading : undefined;
}
