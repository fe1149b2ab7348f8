import type { Course } from '@menu-calories/core';
import type { DishEntry } from '../schema';
import { headingCourse } from '../text/assess';
import {
  isShakyGuess,
  isUnknown,
  present,
  readField,
  type Field,
  type ItemReading,
  type Mention,
} from '../text/mentions';
import { FAMILIES, type FamilyId } from '../words/families';
import { courseOf } from './course';
import { entryOf, familyEntry, vegetableEntry } from './entries';
import { findHead } from './findHead';
import { combine, foodOf, namesCentrepiece, type Head } from './head';
import { headFromHeading } from './heading';
import { inContext } from './namesakes';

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

type Found = Omit<Identity, 'course'>;

/** The name itself told us nothing. */
export const isNameless = ({ basis }: Identity): boolean =>
  basis === 'description' || basis === 'section' || basis === 'nothing';

function fromHead(head: Head, basis?: Basis): Found {
  const { term, family, familyWord, food, weak, used } = head;
  const generic = familyWord ? used.length === 0 : weak && !food;
  const isIngredient = food && (!term.dish || namesCentrepiece(head));
  return {
    entry: entryOf(head),
    head,
    family,
    generic,
    basis: basis ?? (generic ? 'family' : isIngredient ? 'ingredient' : 'dish'),
  };
}

const isSavoury = (mention: Mention) =>
  namesCentrepiece(mention) || foodOf(mention)?.role === 'cheese' || foodOf(mention)?.role === 'side';

/** Whether the best word of a name is still not what the item is. */
function misleads(head: Head, { description }: ItemReading, course?: Course): boolean {
  const { mention, familyWord } = head;
  if (head.course === 'drink') {
    const isBlended = familyWord === 'shake' || familyWord === 'smoothie';
    return (course !== 'drink' && isShakyGuess(mention)) || (!isBlended && present(description).some(isSavoury));
  }
  // "Zorblax with rice" is not rice.
  const isAccompaniment =
    mention.zone !== 'head' && head.course !== 'main' && head.course !== 'dessert' && !namesCentrepiece(head);
  return isAccompaniment && mention.field.mentions.some((other) => other.zone === 'head' && isUnknown(other));
}

const isOnlyFlavour = ({ weak, food, course }: Head) =>
  weak && !course && food !== undefined && !['protein', 'side', 'base'].includes(food.role);

const isPlainVegetable = (head: Head) =>
  head.food?.role === 'vegetable' && head.food.grams >= 40 && Object.keys(entryOf(head).parts).length <= 2;
const listsSides = (section: Field) => present(section).some(({ term }) => term.family === 'side');

/** "Strawberry" under Drinks is a drink, and "Torta" under Desserts is no sandwich. */
function fitsCourse(head: Head, { section }: ItemReading, course?: Course): boolean {
  const { weak, food } = head;
  if (course === 'drink') return !weak || food?.role === 'base' || food?.role === 'side';
  if (course === 'main') return !isOnlyFlavour(head);
  if (course !== 'dessert' || head.course === 'dessert') return true;
  if (weak) return food?.role === 'fruit' || (food?.role === 'sweet' && food.grams >= 60);
  return (
    head.course !== 'main' || head.family === 'pancake' || present(section).filter(({ term }) => term.family).length > 1
  );
}

/** Tries the name, then the heading's dish, then the description, and last the heading's course. */
function findDish(reading: ItemReading): Found {
  const { name, otherName, description, section } = reading;
  const course = headingCourse(section);
  const heads = [name, otherName]
    .flatMap((field) => findHead(field) ?? [])
    .filter((found) => !misleads(found, reading, course))
    .map((found) => inContext(found, reading, course));
  const head = heads.find(({ weak }) => !weak) ?? heads.at(0);

  const heading = headFromHeading(reading, head);
  if (heading) return fromHead(heading, head || heading.used.length > 0 ? undefined : 'section');

  // "Duck curry" that is described as a red curry is a red curry.
  const particular = head?.familyWord && findHead(description);
  if (
    particular &&
    !particular.weak &&
    !particular.familyWord &&
    particular.family === head.family &&
    particular.mention.zone === 'head' &&
    particular.mention.clause === 0
  ) {
    return fromHead(particular);
  }

  const described = !head || isOnlyFlavour(head) ? findHead(description) : undefined;
  if (
    described &&
    (!described.weak || described.family || isSavoury(described.mention)) &&
    (described.course === 'drink') === (course === 'drink')
  ) {
    return fromHead(described, 'description');
  }
  if (head && isPlainVegetable(head) && (course === 'main' || course === 'starter') && !listsSides(section)) {
    return { entry: vegetableEntry(head.food!, course), head, generic: false, basis: 'ingredient' };
  }
  if (head && fitsCourse(head, reading, course))
    return fromHead(head.familyWord ? combine(head, head.mention.field) : head);

  const courseWord = present(name).find(({ term, zone }) => term.family && zone === 'head')?.term.family;
  const guess = courseWord ? FAMILIES[courseWord].course : described?.food?.role === 'liquid' ? 'drink' : 'main';
  return { entry: familyEntry(course ?? guess), generic: true, basis: course ? 'section' : 'nothing' };
}

/** A heading's reach is easily misjudged, so one for drinks or extras does not hold a meal. */
function isMisfiled({ description, section }: ItemReading): boolean {
  const course = headingCourse(section);
  if (course !== 'drink' && course !== 'extra') return false;
  if (section.mentions.some(({ term }) => term.family === 'shake')) return false;
  const roles = description.matches.flatMap((match) => foodOf(match)?.role ?? []);
  const starch = roles.includes('base') || roles.includes('side');
  // Under extras, a list of foods may be a list of extras.
  const isList = course === 'extra' && description.mentions.some(({ choice }) => choice);
  const isPoured = description.matches.some(({ term }) => term.foodId === 'spirit' || term.foodId === 'liqueur');
  return starch && !isList && !isPoured && (roles.includes('protein') || roles.includes('cheese'));
}

export function identify(text: ItemReading, settledCourse?: Course): Identity {
  const reading = isMisfiled(text) ? { ...text, section: readField('section') } : text;
  const { entry, basis, generic, family, head } = findDish(reading);
  return { entry, basis, generic, family, head, course: settledCourse ?? courseOf(entry.course, head, reading) };
}
