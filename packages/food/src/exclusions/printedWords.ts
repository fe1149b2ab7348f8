import type { ExclusionKey } from '@menu-calories/core';
import { getFood, type Food } from '../foods';
import { foodOf } from '../plate/head';
import { lexicon } from '../text/lexicon';
import { isShakyGuess, type Field, type Mention } from '../text/mentions';
import { wordsOf, type Phrase } from '../text/phrases';
import { HAS_CJK } from '../text/tokenize';
import { possibleEvidence, type Evidence } from './evidence';

/** Why a made-up food holds a key: "pesto: usually made with pine nuts". */
function sourceOf(food: Food, key: ExclusionKey): string | undefined {
  const source = [...food.madeOf].map(getFood).find((part) => part !== food && part.contains.includes(key));
  return source && food.role !== 'protein' && food.role !== 'cheese'
    ? `${food.name}: usually made with ${source.name}`
    : undefined;
}

/** The keys that a phrase means, and whether surely. Inside a longer phrase, only what is sure counts. */
function keysOf(match: Phrase, owner: Mention): { key: ExclusionKey; sure: boolean; reason?: string }[] {
  const isWhole = match.start === owner.start && match.end === owner.end;
  const bare = (match.term.allergens ?? [])
    .filter(
      ({ unsure }) =>
        !unsure ||
        isWhole ||
        !(owner.term.foodId ?? (owner.term.dish?.course === 'drink' || owner.term.dish?.course === 'dessert')),
    )
    .map(({ key, unsure }) => ({ key, sure: !unsure }));
  const food = foodOf(match);
  // The ingredient table knows what its own compounds hold, and a dish's name may use a food's name loosely.
  const isInsideDish =
    !owner.term.foodId &&
    match.start >= owner.start &&
    match.end <= owner.end &&
    match.end - match.start === 1 &&
    !HAS_CJK.test(owner.words);
  if (!food || !(isWhole || isInsideDish)) return bare;
  const possible =
    isWhole && !isShakyGuess(owner) && !match.term.family
      ? possibleEvidence(food.mayContain).map((found) => ({ ...found, reason: `${food.name}: ${found.reason}` }))
      : [];
  const held =
    isWhole || !owner.term.dish?.swap || food.role !== 'protein' || Object.hasOwn(owner.term.dish.parts, food.id)
      ? food.contains
      : [];
  return [...bare, ...held.map((key) => ({ key, sure: true, reason: sourceOf(food, key) })), ...possible];
}

/** "Milk" is dairy itself, where "pancakes" are only usually made with it. */
function namesKeyItself(match: Phrase, key: ExclusionKey): boolean {
  const role = foodOf(match)?.role;
  return (
    Boolean(match.term.allergens?.some((group) => group.key === key && !group.unsure)) ||
    role === 'protein' ||
    role === 'cheese' ||
    role === 'topping'
  );
}

/** A diet word speaks for the food that follows it: "vegan mayo", "nut-free pesto". */
function isQualified({ field, at }: Mention, key: ExclusionKey): boolean {
  const before = field.mentions[at - 1];
  return Boolean(
    before?.term.diet?.rulesOut.includes(key) &&
    !before.hedged &&
    !before.absent &&
    field.mentions[at - 2]?.words !== 'non',
  );
}

/**
 * What the words of one field say. The order is: a known compound, a paid add-on, a negation or diet word, and then
 * the bare word, which always counts.
 */
export function printedEvidence(field: Field): (Evidence & { mention: Mention })[] {
  const owners = new Array<Mention>(field.tokens.length);
  for (const mention of field.mentions) owners.fill(mention, mention.start, mention.end);
  return field.matches
    .filter(({ term }) => term.allergens ?? term.foodId)
    .flatMap((match) => {
      const mention = owners[match.start];
      if ((mention.absent && match.end <= mention.end) || (mention.term.diet && !mention.hedged)) return [];
      return keysOf(match, mention).flatMap(({ key, sure, reason }) => {
        const covering = field.clearances.filter(
          (span) => span.key === key && span.start <= match.start && match.end <= span.end,
        );
        if (covering.some((span) => !span.unsure) || isQualified(mention, key) || mention.term.diet) return [];
        const words = wordsOf(field, match);
        const shown =
          HAS_CJK.test(words) && match.term.foodId ? `${words} (${getFood(match.term.foodId).name})` : words;
        const guessed = field.tokens.slice(match.start, match.end).some((token) => token.guessed);
        const doubt = mention.choice
          ? `${shown} is one of the choices`
          : mention.hedged
            ? `the menu warns of ${shown}`
            : guessed
              ? `a word that looks like "${words}"`
              : undefined;
        return {
          key,
          sure: sure && !doubt && covering.length === 0,
          reason: doubt ?? reason ?? (sure ? shown : `the menu says "${words}"`),
          printed: sure && namesKeyItself(match, key),
          mention,
        };
      });
    });
}

let allergenKeys: [string, ExclusionKey][] | undefined;

/** What the last word of cut-off text could have been the start of: "crushed pea…". */
export function cutOffEvidence(field: Field): Evidence[] {
  const last = field.cutOff ? field.lastWord : undefined;
  if (!last || last.length < 2) return [];
  allergenKeys ??= [...lexicon().terms].flatMap(([key, term]) =>
    (term.allergens ?? []).map((group): [string, ExclusionKey] => [key, group.key]),
  );
  const keys = new Set(allergenKeys.filter(([word]) => word.startsWith(last)).map(([, key]) => key));
  return [...keys].map((key) => ({ key, sure: false, reason: `the text is cut off at "${last}…"` }));
}
