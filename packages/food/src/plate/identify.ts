import type { Course } from '@menu-calories/core';
import type { Food } from '../foods';
import type { DishEntry } from '../schema';
import { headingCourse } from '../text/assess';
import { present, type Field, type ItemReading, type Mention } from '../text/mentions';
import { FAMILIES, isCourse, type FamilyId } from '../words/families';
import { combine, findHead, foodOf, headingHeads, type Head } from './head';
import { getFood } from '../foods';
import { isCentrepiece } from './kinds';

/** What an estimate rests on, from the firmest down. */
export type Basis = 'dish' | 'family' | 'ingredient' | 'description' | 'section' | 'nothing';

export interface Identity {
  entry: DishEntry;
  basis: Basis;
  /** The entry is a plain stand-in for its kind, so its ingredients are placeholders. */
  generic: boolean;
  family?: FamilyId;
  course: Course;
  head?: Head;
}

/** Under these headings a dish with no bread or dough of its own is a filling: "Buffalo chicken" under Pizzas. */
const WRAPPING_FAMILIES = new Set<FamilyId | undefined>([
  'pizza',
  'flatbread',
  'sandwich',
  'wrap',
  'burger',
  'salad',
  'taco',
  'burrito',
  'quesadilla',
  'omelette',
]);
const ROLE_COURSE: Partial<Record<Food['role'], Course>> = {
  protein: 'main',
  cheese: 'starter',
  sweet: 'dessert',
  liquid: 'drink',
  sauce: 'extra',
  cookingFat: 'extra',
};

const familyEntries = new Map<FamilyId, DishEntry>();

function familyEntry(id: FamilyId): DishEntry {
  if (!familyEntries.has(id)) {
    const { name, course, parts } = FAMILIES[id];
    familyEntries.set(id, {
      name,
      course,
      parts,
      swap: Object.keys(parts).find((part) => isCentrepiece(getFood(part))),
    });
  }
  return familyEntries.get(id)!;
}

function ingredientEntry(food: Food): DishEntry {
  const { id, name, grams } = food;
  if (isCentrepiece(food)) {
    return {
      name,
      course: 'main',
      parts: { [id]: Math.max(170, grams), oil: 12 },
      sides: { roastPotato: 160, vegetables: 100 },
    };
  }
  const course = food.role === 'protein' ? 'side' : (ROLE_COURSE[food.role] ?? 'side');
  const least = { vegetable: 150, fruit: 150, cheese: 90, liquid: 250 }[food.role as string] ?? 0;
  return { name, course, parts: { [id]: Math.max(least, grams), ...(food.role === 'vegetable' && { oil: 8 }) } };
}

function fromHead(head: Head, basis?: Basis): Omit<Identity, 'course'> {
  const { term, family } = head;
  const food = foodOf(head);
  const named = term.family && !isCourse(term.family) ? term.family : undefined;
  const entry = (head.course && term.dish) || (named ? familyEntry(named) : ingredientEntry(food!));
  const generic = named ? head.used.length === 0 : head.weak && !food;
  return {
    entry,
    head,
    family,
    generic,
    basis: basis ?? (generic ? 'family' : food && (!term.dish || isCentrepiece(food)) ? 'ingredient' : 'dish'),
  };
}

const hasBase = (entry: DishEntry) => Object.keys(entry.parts).some((id) => getFood(id).role === 'base');
const isAlcoholic = (entry: DishEntry) => Object.keys(entry.parts).some((id) => /spirit|liqueur|wine|sake/i.test(id));
const isSavoury = (mention: Mention) => {
  const food = foodOf(mention);
  return Boolean(food && (isCentrepiece(food) || food.role === 'cheese' || food.role === 'side'));
};

const listedAlone = (section: Field) => present(section).filter(({ term }) => term.family).length === 1;

/** Whether the heading says more about the item than its own name does. */
function yieldsToHeading(head: Head, heading: Head): boolean {
  const { entry } = fromHead(head);
  if (heading.course === 'drink')
    return (
      (head.weak && !hasBase(entry) && foodOf(head)?.role !== 'side') ||
      (entry.course === 'dessert' && heading.family !== 'hotDrink' && heading.family !== 'softDrink')
    );
  if (entry.course === 'drink')
    return !head.term.family || head.term.family === 'cocktail' ? isAlcoholic(entry) : false;
  if (head.weak) {
    const food = foodOf(head);
    if (heading.family === 'steak' || heading.family === 'breakfast')
      return !head.course && !(food && food.role === 'protein');
    const standsAlone =
      heading.course === 'side' || heading.course === 'dessert' ? ['side', 'base', 'sweet'] : ['side'];
    return !(
      food &&
      standsAlone.includes(food.role) &&
      (head.course ?? heading.course) !== 'main' &&
      heading.family !== 'pastry'
    );
  }
  return (
    WRAPPING_FAMILIES.has(heading.family) &&
    !head.family &&
    entry.course === 'main' &&
    !hasBase(entry) &&
    heading.family !== 'salad'
  );
}

function findDish({ name, otherName, description, section }: ItemReading): Omit<Identity, 'course'> {
  const heads = [findHead(name), findHead(otherName)].flatMap((head) => head ?? []);
  let head = heads.find(({ weak }) => !weak) ?? heads.at(0);
  if (
    head?.course === 'drink' &&
    present(description).filter(isSavoury).length > 0 &&
    !head.term.family?.match(/shake|smoothie/)
  )
    head = undefined;

  const headings = headingHeads(section);
  const listsMore =
    headings.length > 1 || present(section).some(({ term }) => term.family === 'side' || term.family === 'starter');
  const fitting = listsMore && head?.weak && (head.course ?? headings.length === 1) ? [] : headings;
  const heading =
    fitting.map((candidate) => combine(candidate, name)).find(({ used }) => used.length > 0) ?? fitting.at(0);
  if (heading && head && !head.weak && !head.family && heading.used.includes(head.mention)) return fromHead(heading);
  if (heading && (!head || yieldsToHeading(head, heading))) {
    return fromHead(heading, heading.used.length > 0 || head ? undefined : 'section');
  }

  const course = headingCourse(section);
  const food = head && foodOf(head);
  const isOnlyFlavour = head?.weak && food && !head.course && !['protein', 'side', 'base'].includes(food.role);
  const described = !head || isOnlyFlavour ? findHead(description) : undefined;
  if (
    described &&
    (!described.weak || isSavoury(described.mention)) &&
    (described.course === 'drink') === (course === 'drink')
  ) {
    return fromHead(described, 'description');
  }
  const misfits =
    head?.weak &&
    ((course === 'drink' && food?.role !== 'base' && food?.role !== 'side') ||
      (course === 'dessert' &&
        head.course !== 'dessert' &&
        food?.role !== 'fruit' &&
        !(food?.role === 'sweet' && food.grams >= 60)) ||
      (course === 'main' && isOnlyFlavour));
  const isSavouryNamesake =
    course === 'dessert' && head?.course === 'main' && head.family !== 'pancake' && listedAlone(section);
  if (head && !misfits && !isSavouryNamesake)
    return fromHead(head.term.family ? combine(head, head.mention.field) : head);

  const named = present(name).find(({ term, zone }) => term.family && zone === 'head')?.term.family;
  const fallback =
    course ??
    (named && FAMILIES[named].course) ??
    (described && foodOf(described)?.role === 'liquid' ? 'drink' : 'main');
  return { entry: familyEntry(fallback), generic: true, basis: course ? 'section' : 'nothing' };
}

function courseOf({ entry, head, basis }: Omit<Identity, 'course'>, { name, section }: ItemReading): Course {
  const own = entry.course;
  if (own === 'drink') return headingCourse(section) === 'extra' ? 'extra' : own;
  const [first, second] = name.mentions;
  const isAddOn =
    (first?.term.link === 'addOn' && (first.words !== 'sub' || second?.term.foodId)) ||
    first?.words === '+' ||
    (first?.words === 'extra' && second?.term.foodId && head?.weak && !/crisp|spicy|hot/.test(second.words));
  const listed = present(section).flatMap(({ term: { family } }) => (family && isCourse(family) ? family : []));
  const isMeal = basis !== 'ingredient' && head && !head.weak && own === 'main';
  if (isAddOn || (headingCourse(section) === 'extra' && !isMeal)) return 'extra';
  if (own === 'dessert') return own;
  if (own !== 'extra' && present(name).some(({ term, zone }) => term.style === 'side' && zone === 'head'))
    return 'side';
  if (listed.includes(own)) return own;
  const course = listed.find((candidate) => candidate !== 'drink' && candidate !== 'extra');
  if (own === 'extra')
    return course === 'main' || course === 'starter' ? (listed.includes('side') ? own : course) : own;
  return course && !(course === 'main' && own === 'side') ? course : own;
}

export function identify(reading: ItemReading, settledCourse?: Course): Identity {
  const dish = findDish(reading);
  return { ...dish, course: settledCourse ?? courseOf(dish, reading) };
}
