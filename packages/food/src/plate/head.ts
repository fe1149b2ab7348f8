import { getFood, type Food } from '../foods';
import { lexicon, type Term } from '../text/lexicon';
import { isShakyGuess, present, type Field, type Mention } from '../text/mentions';
import { keyOf } from '../text/phrases';
import { FAMILIES, isCourse, type FamilyId } from '../words/families';
import type { Course } from '@menu-calories/core';
import { familyOf } from './familyOf';
import { isCentrepiece } from './kinds';

/** The word or phrase that says what kind of thing an item is. */
export interface Head {
  mention: Mention;
  term: Term;
  family?: FamilyId;
  course?: Course;
  /** It names an ingredient or a way of serving ("chicken", "platter") sooner than a dish. */
  weak: boolean;
  /** Mentions that the dish's name has used up, besides `mention`. */
  used: Mention[];
}

export const foodOf = ({ term }: { term: Term }): Food | undefined => (term.foodId ? getFood(term.foodId) : undefined);
const namesCentrepiece = (mention: Mention) =>
  Boolean(mention.term.foodId && isCentrepiece(getFood(mention.term.foodId)));

function toHead(mention: Mention, term: Term = mention.term, used: Mention[] = []): Head {
  const named = term.family && !isCourse(term.family) ? term.family : undefined;
  const family = named ?? (term.dish && familyOf(term.dish));
  const course = term.family && !named ? undefined : (term.dish?.course ?? (named && FAMILIES[named].course));
  const food = foodOf({ term });
  const isIngredient = Boolean(food && course !== 'drink' && (!named || isCentrepiece(food)));
  const weak =
    !course ||
    isIngredient ||
    Boolean((term.style ?? term.plain) && !named) ||
    named === 'bowl' ||
    named === 'breakfast';
  return { mention, term, family, course, weak, used };
}

function candidatesIn(field: Field): Head[] {
  return present(field)
    .filter(
      ({ term, choice }) =>
        choice !== 'other' && (term.family ? !isCourse(term.family) || term.foodId : (term.dish ?? term.foodId)),
    )
    .map((mention) => toHead(mention));
}

const ROLE_RANK: Partial<Record<Food['role'], number>> = {
  protein: 14,
  side: 12,
  base: 11,
  cheese: 8,
  vegetable: 7,
  sweet: 7,
  fruit: 6,
  sauce: 5,
  liquid: 5,
};

function rank(head: Head, all: readonly Head[]): number {
  const { mention, term, family, course, weak } = head;
  const { mentions } = mention.field;
  const earlier = all.filter((other) => other.mention.at < mention.at);
  const linkBefore = (link: string) =>
    earlier.length > 0 &&
    mentions
      .slice(earlier[0].mention.at, mention.at)
      .some((m) => m.term.link === link || (link === 'and' && m.words === '+'));
  const food = foodOf(head);
  const carries = family && FAMILIES[family].carrier;

  let score = food ? (isCentrepiece(food) ? 20 : (ROLE_RANK[food.role] ?? 3)) : 10;
  if (weak && term.family && !food)
    score =
      family === 'breakfast' &&
      all.some((other) => other.course === 'side' && other.mention.at > mention.at && other.mention.zone === 'head')
        ? 9
        : 22;
  if (!weak) score = carries ? 40 : 30;
  // A vegetable dish named beside a steak is its topping or its side.
  if (
    !weak &&
    course !== 'main' &&
    !carries &&
    all.some(
      (other) => other.mention.at > mention.at && other.mention.zone === 'head' && namesCentrepiece(other.mention),
    )
  )
    score = 19;
  if (food && (food.role === 'sauce' || food.role === 'topping') && !weak) score = 18;
  // A particular dish beats the plain word for its kind: "minestrone soup", "sticky toffee pudding cake".
  const isOutranked = (other: Head) =>
    !other.weak &&
    !other.term.family &&
    (other.family === family ||
      (other.course === 'dessert' && course === 'dessert' && !other.family) ||
      (family === 'pasta' &&
        !other.family &&
        other.course === 'main' &&
        Object.keys(other.term.dish?.parts ?? {}).some((id) => /noodle|pasta/i.test(id))));
  if (term.family && all.some(isOutranked)) score = Math.min(score, 28);
  if (course === 'side' && carries) score = Math.min(score, 29);
  // "A bowl of fruit" is fruit.
  if (weak && !food && mentions[mention.at + 1]?.term.link === 'of' && family !== 'breakfast') score = 4;
  if (isShakyGuess(mention)) score -= 12;
  if (course === 'extra') score = 5;
  if (course === 'drink') {
    const isLast = !all.some(
      (other) =>
        other.mention.at > mention.at &&
        other.mention.clause === mention.clause &&
        other.mention.zone === mention.zone &&
        other.course !== 'drink' &&
        (!other.weak || other.course === 'dessert' || foodOf(other)?.role === 'base'),
    );
    const flavours =
      !isLast ||
      all.some((other) => namesCentrepiece(other.mention)) ||
      (linkBefore('of') && earlier.some((other) => other.course !== 'drink' && foodOf(other)?.role !== 'liquid'));
    const closesName = !all.some((other) => other.mention.at > mention.at && other.mention.zone === 'head');
    score = flavours ? 2 : closesName && (term.family ?? !earlier.some((other) => !other.weak)) ? 45 : 19;
  }
  if (course === 'side' && linkBefore('and')) score = Math.min(score, 15);
  if (earlier.length > 0 && mention.zone !== 'head')
    score -= earlier.some((other) => !other.weak || namesCentrepiece(other.mention) || other.course) ? 40 : 12;
  if (earlier.length > 0 && mention.clause > earlier[0].mention.clause) score -= 11;
  // English puts the main word last, unless it is listing things. The Romance languages put it first.
  const firstWins = linkBefore('of') || linkBefore('and') || (weak && namesCentrepiece(mention));
  return score + (firstWins ? -mention.at : mention.at) / 1000;
}

/** The dish that a family word makes with other words of the name, in either order: "Margherita" under Pizza. */
export function combine(head: Head, name: Field): Head {
  const { terms } = lexicon();
  const { mention } = head;
  const own = mention.field.tokens.slice(mention.start, mention.end).map((token) => token.stem);
  const words = present(name).filter((other) => other !== mention && other.zone === 'head' && !other.term.link);
  let best = head;
  for (let from = 0; from < words.length; from++) {
    for (let to = from + 1; to <= Math.min(words.length, from + 3); to++) {
      const used = words.slice(from, to);
      const key = used.map((other) => keyOf(name, other)).join('');
      const term = [own.join(''), ...(mention.field === name ? [] : [own.at(-1)])]
        .flatMap((word) => [terms.get(key + word), terms.get(word + key)])
        .find((candidate) => candidate?.dish);
      if (!term || used.length <= best.used.length) continue;
      const combined = toHead(mention, term, used);
      if (!head.family || !combined.family || combined.family === head.family)
        best = { ...combined, family: head.family ?? combined.family };
    }
  }
  return best;
}

export function findHead(field: Field): Head | undefined {
  const all = candidatesIn(field);
  return all
    .slice(0, 24)
    .map((head, _, considered) => ({ head, score: rank(head, considered) }))
    .sort((a, b) => b.score - a.score)[0]?.head;
}

/** Each dish or family that a heading lists: two for "Soups & Salads". */
export function headingHeads(section: Field): Head[] {
  const lists: Head[][] = [[]];
  for (const mention of present(section)) {
    if (mention.zone !== 'head') break;
    if (mention.term.link === 'and' || mention.term.link === 'or' || /^[,/+]$/.test(mention.words)) lists.push([]);
    const head = toHead(mention);
    if (
      head.course &&
      !section.tokens[mention.start].guessed &&
      (!head.weak || (mention.term.family && !isCourse(mention.term.family)))
    )
      lists.at(-1)!.push(head);
  }
  return lists.flatMap(
    (list) => list.findLast(({ family }) => family && FAMILIES[family].carrier) ?? list.at(-1) ?? [],
  );
}
