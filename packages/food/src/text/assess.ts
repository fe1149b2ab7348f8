import type { Course } from '@menu-calories/core';
import { getFood } from '../foods';
import { FAMILIES, isCourse } from '../words/families';
import type { Term } from './lexicon';
import { namesFood, parseText, type ParsedText } from './phrases';

export interface FoodTextAssessment {
  /** The share of the text's letters that food, dish and cooking terms cover. */
  foodShare: number;
  namesDish: boolean;
  namesIngredient: boolean;
  course?: Course;
}

const courseOf = ({ dish, family }: Term) => dish?.course ?? (family && FAMILIES[family].course);

export function assessFoodText(text: string): FoodTextAssessment {
  const { tokens, phrases, matches } = parseText(text);
  let letters = 0;
  let foodLetters = 0;
  const sure: Term[] = [];
  for (const { start, end, term } of phrases) {
    const words = tokens.slice(start, end).filter((token) => token.kind === 'word');
    const length = words.reduce((sum, token) => sum + token.text.length, 0);
    const guessed = words.some((token) => token.guessed);
    letters += length;
    if (namesFood(term) || term.style || term.diet || term.allergens || term.plain === 'kitchen')
      foodLetters += guessed ? length / 2 : length;
    if (!guessed || length > 6) sure.push(term);
  }
  const courses = sure.flatMap((term) => courseOf(term) ?? []);
  return {
    foodShare: letters ? foodLetters / letters : 0,
    namesDish: courses.length > 0,
    namesIngredient:
      sure.some((term) => term.foodId) || (courses.length > 0 && matches.some(({ term }) => term.foodId)),
    course: courses.findLast((course) => course !== 'drink' && course !== 'extra') ?? courses.at(-1),
  };
}

function courseUnder({ family, dish, style, diet, foodId }: Term): Course | undefined {
  if (family) return FAMILIES[family].course;
  if (style === 'starter' || style === 'side') return style;
  return dish?.course ?? (diet || (foodId && getFood(foodId).role === 'protein') ? 'main' : undefined);
}

/** The course of a parsed heading. Where it lists food beside drinks or extras, the food decides. */
export function headingCourse({ phrases }: ParsedText): Course | undefined {
  const lists: Term[][] = [[]];
  for (const { term } of phrases) {
    if (term.link === 'with') break;
    if (term.link === 'and' || term.link === 'or') lists.push([]);
    if (courseUnder(term)) lists.at(-1)!.push(term);
  }
  const isCarrier = ({ family }: Term) => family && (FAMILIES[family].carrier ?? isCourse(family));
  const courses = lists.flatMap(
    (list) =>
      courseUnder(list.find(({ family }) => family === 'iceCream') ?? list.findLast(isCarrier) ?? list.at(-1) ?? {}) ??
      [],
  );
  return courses.find((course) => course !== 'drink' && course !== 'extra') ?? courses[0];
}

export function sectionCourse(heading: string): Course | undefined {
  return headingCourse(parseText(heading));
}
