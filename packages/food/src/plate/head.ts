import type { Course } from '@menu-calories/core';
import { getFood, type Food } from '../foods';
import { lexicon, type Term } from '../text/lexicon';
import { present, type Field, type Mention } from '../text/mentions';
import { keyOf } from '../text/phrases';
import { FAMILIES, isCourse, type FamilyId } from '../words/families';
import { familyOf } from './familyOf';
import { isCentrepiece } from './kinds';

/** A word or phrase that may say what kind of thing an item is. */
export interface Head {
  mention: Mention;
  term: Term;
  food?: Food;
  family?: FamilyId;
  /** Set where it is the plain word for its family: "burger", not "patty melt". */
  familyWord?: FamilyId;
  course?: Course;
  /** It names an ingredient or a way of serving ("chicken", "platter") sooner than a dish. */
  weak: boolean;
  /** Mentions that the dish's name has used up, besides `mention`. */
  used: Mention[];
}

const LONGEST_COMBINATION = 3;

export const foodOf = ({ term }: { term: Term }): Food | undefined => (term.foodId ? getFood(term.foodId) : undefined);

export function namesCentrepiece(found: { term: Term }): boolean {
  const food = foodOf(found);
  return food !== undefined && isCentrepiece(food);
}

export function toHead(mention: Mention, term: Term = mention.term, used: Mention[] = []): Head {
  const familyWord = term.family && !isCourse(term.family) ? term.family : undefined;
  const family = familyWord ?? (term.dish && familyOf(term.dish));
  const course =
    term.family && !familyWord ? undefined : (term.dish?.course ?? (familyWord && FAMILIES[familyWord].course));
  const food = foodOf({ term });
  const isIngredient = food !== undefined && course !== 'drink' && (!familyWord || isCentrepiece(food));
  const isManner = familyWord ? familyWord === 'bowl' || familyWord === 'breakfast' : Boolean(term.style ?? term.plain);
  return { mention, term, food, family, familyWord, course, weak: !course || isIngredient || isManner, used };
}

/** Other dishes go inside or on top of it. */
export const isCarrier = ({ family }: Head): boolean => Boolean(family && FAMILIES[family].carrier);

/** "Margherita pizza" says that it is a pizza, where "Margherita" and "quattro formaggi" only suggest it. */
export function saysFamily({ mention: { field, start, end }, family }: Head): boolean {
  return field.matches.some((match) => match.term.family === family && match.start >= start && match.end <= end);
}

/** The dish that a family word makes with other words of the name, in either order: "Greek" under Salads. */
export function combine(head: Head, name: Field): Head {
  const { terms } = lexicon();
  const { mention } = head;
  const stems = mention.field.tokens.slice(mention.start, mention.end).map((token) => token.stem);
  const ownKeys = mention.field === name ? [stems.join('')] : [stems.join(''), stems.at(-1)];
  const words = present(name).filter((other) => other !== mention && other.zone === 'head' && !other.term.link);
  let best = head;
  for (let from = 0; from < words.length; from++) {
    for (let to = from + best.used.length + 1; to <= Math.min(words.length, from + LONGEST_COMBINATION); to++) {
      const used = words.slice(from, to);
      const key = used.map((other) => keyOf(name, other)).join('');
      const term = ownKeys.flatMap((own) => [terms.get(key + own), terms.get(own + key)]).find((found) => found?.dish);
      const combined = term && toHead(mention, term, used);
      if (combined && (!head.family || !combined.family || combined.family === head.family)) {
        best = { ...combined, family: head.family ?? combined.family };
      }
    }
  }
  return best;
}
