import { EXCLUSION_KEYS, foldText, type ExclusionKey } from '@menu-calories/core';
import { DISHES, INGREDIENTS } from '../data';
import type { DishEntry } from '../schema';
import { ALLERGEN_WORDS, type AllergenWords } from '../words/allergenWords';
import { LOOKALIKES, SUBSTITUTES, type Substitute } from '../words/compounds';
import { FAMILIES, type FamilyId } from '../words/families';
import { DIETS, LINKS, NUMBER_WORDS, UNITS, type Diet, type Link, type Unit } from '../words/grammar';
import { FALSE_FRIENDS, FILLER_WORDS, KITCHEN_WORDS, OTHER_WORDS } from '../words/plainWords';
import { STYLES, type StyleId } from '../words/styles';
import { HAS_CJK, normalise, splitTokens } from './tokenize';

/** Everything that one word or phrase can mean. */
export interface Term {
  /** Our tables write it as more than one word. */
  spaced?: true;
  dish?: DishEntry;
  foodId?: string;
  family?: FamilyId;
  style?: StyleId;
  link?: Link;
  unit?: Unit;
  diet?: Diet;
  plain?: 'kitchen' | 'filler';
  allergens?: AllergenWords[];
  lookalikeOf?: ExclusionKey[];
  /** The substitutes that it can be the material of, and the product of. */
  material?: Substitute[];
  product?: Substitute[];
}

export interface Lexicon {
  /** By the phrase's stems, joined without spaces, so that "cole slaw" is "coleslaw". */
  terms: Map<string, Term>;
  /** Every key that a longer phrase starts with. */
  openings: Set<string>;
  /** The stem of every word that we know, and how many phrases use it. */
  stems: Map<string, number>;
}

/** Every term has every key, in one order, which keeps reading them fast. */
export function blankTerm(): Term {
  const no = undefined;
  // prettier-ignore
  return { spaced: no, dish: no, foodId: no, family: no, style: no, link: no, unit: no, diet: no, plain: no, allergens: no, lookalikeOf: no, material: no, product: no };
}

type Source = [phrases: string, define: (term: Term) => void];

const entriesOf = <Key extends string, Value>(table: Readonly<Record<Key, Value>>) =>
  Object.entries(table) as [Key, Value][];
const commaSeparated = (words: string) => words.trim().replace(/\s+/g, ',');

/** Where two entries share a phrase the first keeps it, so names come before aliases. */
function foodSources(): Source[] {
  const ingredients = Object.entries(INGREDIENTS);
  return [
    ...ingredients.map(([id, { name }]): Source => [name.replaceAll(',', ' '), (term) => (term.foodId ??= id)]),
    ...ingredients.map(([id, { aliases = '' }]): Source => [aliases, (term) => (term.foodId ??= id)]),
    ...DISHES.map((dish): Source => [dish.name.replaceAll(',', ' '), (term) => (term.dish ??= dish)]),
    ...DISHES.map((dish): Source => [dish.aliases ?? '', (term) => (term.dish ??= dish)]),
    [FALSE_FRIENDS, (term) => (term.dish = term.foodId = undefined)],
    ...ALLERGEN_WORDS.map((group): Source => [
      group.words,
      (term) => {
        (term.allergens ??= []).push(group);
        if (!term.dish) term.foodId ??= group.like;
      },
    ]),
    ...entriesOf(FAMILIES).map(([id, { words }]): Source => [words, (term) => (term.family ??= id)]),
    ...entriesOf(STYLES).map(([id, { words }]): Source => [words, (term) => (term.style ??= id)]),
    ...DIETS.map((diet): Source => [diet.words, (term) => (term.diet = diet)]),
    [commaSeparated(KITCHEN_WORDS), (term) => (term.plain = 'kitchen')],
  ];
}

function grammarSources(): Source[] {
  return [
    ...EXCLUSION_KEYS.map((key): Source => [LOOKALIKES[key], (term) => (term.lookalikeOf ??= []).push(key)]),
    ...SUBSTITUTES.map((rule): Source => [rule.madeOf, (term) => (term.material ??= []).push(rule)]),
    ...SUBSTITUTES.map((rule): Source => [rule.products, (term) => (term.product ??= []).push(rule)]),
    ...entriesOf(LINKS).map(([link, words]): Source => [words, (term) => (term.link ??= link)]),
    ...entriesOf(UNITS).map(([unit, words]): Source => [words, (term) => (term.unit = unit)]),
    [`${commaSeparated(FILLER_WORDS)},${Object.keys(NUMBER_WORDS).join()}`, (term) => (term.plain ??= 'filler')],
  ];
}

function build(): Lexicon {
  const terms = new Map<string, Term>();
  const openings = new Set<string>();
  const stems = new Map(splitTokens(OTHER_WORDS).map((token) => [token.stem, 0]));
  for (const [phrases, define] of [...foodSources(), ...grammarSources()]) {
    let key = '';
    let spaced = false;
    for (const token of splitTokens(`${normalise(phrases)},`)) {
      if (token.kind !== 'mark') {
        spaced = key !== '';
        if (spaced) openings.add(key);
        stems.set(token.stem, (stems.get(token.stem) ?? 0) + 1);
        key += token.stem;
      } else if (token.text === ',' && key) {
        const term = terms.get(key) ?? blankTerm();
        terms.set(key, term);
        if (spaced) term.spaced = true;
        define(term);
        key = '';
      }
    }
  }
  return { terms, openings, stems };
}

let built: Lexicon | undefined;

export function lexicon(): Lexicon {
  return (built ??= build());
}

const COMMON_USES = 4;

/** A misread word is taken for a short word only if that is a common one: "tiempo" is not the Filipino "liempo". */
export function isLikelyWord(stem: string): boolean {
  return stem.length >= 8 || (lexicon().stems.get(stem) ?? 0) >= COMMON_USES;
}

let words: Set<string> | undefined;

/** Every single word of every name, alias and cooking term, folded. A Chinese or Japanese term is one word. */
export function foodWords(): ReadonlySet<string> {
  words ??= new Set(
    foodSources()
      .flatMap(([phrases]) => foldText(phrases).match(/\p{L}+/gu) ?? [])
      .filter((word) => word.length > 1 || HAS_CJK.test(word)),
  );
  return words;
}
