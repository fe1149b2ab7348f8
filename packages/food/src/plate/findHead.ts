import type { Role } from '../schema';
import { isShakyGuess, present, type Field } from '../text/mentions';
import type { Link } from '../words/grammar';
import { isCourse } from '../words/families';
import { isCarrier, namesCentrepiece, saysFamily, toHead, type Head } from './head';

const MAX_CANDIDATES = 24;

/** How strong a claim each kind of word has to be what the item is. */
const RANK = {
  closingDrink: 45,
  namedCarrier: 40,
  impliedCarrier: 35,
  dish: 30,
  sideCarrier: 29,
  plainWordForDish: 28,
  meal: 22,
  centrepiece: 20,
  secondary: 19,
  sauceDish: 18,
  sideAfterAnd: 15,
  manner: 10,
  mealOfSides: 9,
  extra: 5,
  container: 4,
  other: 3,
  flavouring: 2,
};
const ROLE_RANK: Partial<Record<Role, number>> = {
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
const PENALTY = { afterDishWith: 40, afterWith: 12, guessed: 12, laterClause: 11 };

/** A candidate with the others in the same text. */
interface Contest {
  head: Head;
  earlier: Head[];
  /** Those that follow it, before any "with". */
  later: Head[];
  all: readonly Head[];
}

function isLinkedBy(link: Link, { head: { mention }, earlier }: Contest): boolean {
  const between = earlier.length > 0 ? mention.field.mentions.slice(earlier[0].mention.at, mention.at) : [];
  return between.some(({ term, words }) => term.link === link || (link === 'and' && words === '+'));
}

/** A drink's name inside a dish's is a flavour: "beer-battered cod", "coffee cake", "poire au vin". */
function drinkRank(contest: Contest): number {
  const { head, earlier, later, all } = contest;
  const isFood = (other: Head) => other.course !== 'drink' && other.food?.role !== 'liquid';
  const precedesDish = later.some(
    (other) =>
      other.mention.clause === head.mention.clause &&
      other.course !== 'drink' &&
      (!other.weak || other.course === 'dessert' || other.food?.role === 'base'),
  );
  const followsDish = earlier.some(({ weak, course }) => !weak && course !== 'drink' && course !== 'dessert');
  if (precedesDish || followsDish || all.some(namesCentrepiece) || (isLinkedBy('of', contest) && earlier.some(isFood)))
    return RANK.flavouring;
  return later.length === 0 && (head.term.family ?? earlier.every(({ weak }) => weak))
    ? RANK.closingDrink
    : RANK.secondary;
}

function weakRank({ head: { food, term, family, course, mention }, later }: Contest): number {
  // In "kale Caesar" the dressing's name is the dish's.
  if (food?.role === 'sauce' && course === 'main') return RANK.secondary;
  if (food) return namesCentrepiece({ term }) ? RANK.centrepiece : (ROLE_RANK[food.role] ?? RANK.other);
  // "A bowl of fruit" is fruit, and "breakfast potatoes" are potatoes.
  if (family !== 'breakfast' && mention.field.mentions[mention.at + 1]?.term.link === 'of') return RANK.container;
  if (family === 'breakfast' && later.some(({ course }) => course === 'side')) return RANK.mealOfSides;
  return term.family ? RANK.meal : RANK.manner;
}

function dishRank({ head, later }: Contest): number {
  if (head.food?.role === 'sauce' || head.food?.role === 'topping') return RANK.sauceDish;
  if (isCarrier(head))
    return head.course === 'side' ? RANK.sideCarrier : saysFamily(head) ? RANK.namedCarrier : RANK.impliedCarrier;
  // A small dish named before a steak is its topping.
  return head.course !== 'main' && later.some(namesCentrepiece) ? RANK.secondary : RANK.dish;
}

/** Whether a particular dish is of the kind that a plain word names: "minestrone soup", "sticky toffee pudding cake". */
function isOfKind(dish: Head, plain: Head): boolean {
  if (dish.weak || dish.term.family) return false;
  if (dish.family) return dish.family === plain.family;
  const hasPasta = Object.keys(dish.term.dish?.parts ?? {}).some((id) => /noodle|pasta/i.test(id));
  return (
    (dish.course === 'dessert' && plain.course === 'dessert') ||
    (plain.family === 'pasta' && dish.course === 'main' && hasPasta)
  );
}

function score(contest: Contest): number {
  const { head, earlier, all } = contest;
  const { mention, course, weak } = head;
  let rank =
    course === 'drink'
      ? drinkRank(contest)
      : course === 'extra'
        ? RANK.extra
        : weak
          ? weakRank(contest)
          : dishRank(contest);
  if (course !== 'drink' && head.familyWord && all.some((other) => isOfKind(other, head)))
    rank = Math.min(rank, RANK.plainWordForDish);
  if (course === 'side' && isLinkedBy('and', contest)) rank = Math.min(rank, RANK.sideAfterAnd);
  if (isShakyGuess(mention)) rank -= PENALTY.guessed;
  // "Tofu in yellow curry" is a curry.
  const takesProtein = !weak && course === 'main' && head.term.dish?.swap && earlier.every((other) => other.weak);
  if (earlier.length > 0 && mention.zone !== 'head' && !takesProtein) {
    rank -= earlier.some((other) => other.course ?? namesCentrepiece(other))
      ? PENALTY.afterDishWith
      : PENALTY.afterWith;
  }
  if (earlier.length > 0 && mention.clause > earlier[0].mention.clause) rank -= PENALTY.laterClause;
  // English puts the main word last, unless it is listing things. The Romance languages put it first.
  const rivals = { ...contest, earlier: weak ? earlier : earlier.filter((other) => !other.weak) };
  const firstWins = isLinkedBy('of', rivals) || isLinkedBy('and', rivals) || (weak && namesCentrepiece(head));
  return rank + (firstWins ? -mention.at : mention.at) / 1000;
}

/** The word of a name or description that says what the item is: the "wrap" of "chicken Caesar wrap with fries". */
export function findHead(field: Field): Head | undefined {
  const all = present(field)
    .filter(
      ({ term, choice }) => choice !== 'other' && (term.foodId ?? (term.family ? !isCourse(term.family) : term.dish)),
    )
    .slice(0, MAX_CANDIDATES)
    .map((mention) => toHead(mention));
  const scores = all.map((head, i) =>
    score({
      head,
      all,
      earlier: all.slice(0, i),
      later: all.slice(i + 1).filter(({ mention }) => mention.zone === 'head'),
    }),
  );
  return all[scores.indexOf(Math.max(...scores))];
}
