import { getFood } from '../foods';
import type { MenuItemText } from '../menuItem';
import { isEnglish } from './english';
import { MAX_TEXT_LENGTH, NO_MEANING, namesFood, parseText, wordsOf, type ParsedText, type Phrase } from './phrases';
import { markSubstitutes, type Clearance } from './substitutes';
import { tokenize } from './tokenize';

export type FieldKind = 'name' | 'description' | 'section' | 'note';

/** A phrase with what the words around it say about it. */
export interface Mention extends Phrase {
  field: Field;
  /** Its place in `field.mentions`. */
  at: number;
  words: string;
  /** Before any "with", after one, or after "served with". */
  zone: 'head' | 'with' | 'side';
  /** How many commas, brackets and full stops come before it. */
  clause: number;
  /** Left out ("no bacon") or paid for ("add shrimp $7"). */
  absent?: 'negated' | 'addOn';
  /** One of several: "chicken or shrimp". The estimate takes the first. */
  choice?: 'first' | 'other';
  /** Its sentence offers something or warns of it, and states nothing: "can be made vegan", "may contain nuts". */
  hedged?: boolean;
  /** It is made of something else: the "bacon" of "turkey bacon". */
  imitation?: boolean;
}

export interface Field extends ParsedText {
  kind: FieldKind;
  mentions: Mention[];
  clearances: Clearance[];
  cutOff: boolean;
  /** The word that cut-off text stops at, as it was read. */
  lastWord?: string;
}

export interface ItemReading {
  name: Field;
  otherName: Field;
  description: Field;
  section: Field;
  notes: Field[];
}

const MAX_NOTES = 12;
/** In Portuguese "no" means "in the". */
const PORTUGUESE = new Set([
  'com',
  'ao',
  'em',
  'na',
  'e',
  'molho',
  'enrolado',
  'envolto',
  'frango',
  'camarao',
  'queijo',
]);

export const isFoodMention = ({ term }: Phrase): boolean => namesFood(term) || Boolean(term.allergens);
const isMark = (mention: Mention | undefined, marks: string) =>
  mention?.words.length === 1 && marks.includes(mention.words);
export const isNumber = (mention: Mention | undefined): boolean =>
  mention?.field.tokens[mention.start].kind === 'number';
const isOr = (mention: Mention) => mention.term.link === 'or' || isMark(mention, '/');

export const isListSeparator = (mention: Mention): boolean =>
  mention.term.link === 'and' || isOr(mention) || isMark(mention, ',+');

/** A word that is neither in our vocabulary nor part of a phrase that is. */
export function isUnknown(mention: Mention): boolean {
  const token = mention.field.tokens[mention.start];
  return mention.term === NO_MEANING && token.kind === 'word' && (token.text.length > 2 || token.text > '\u3400');
}

/** A word that is neither one of ours nor plain English may be a food. */
export const isForeign = (mention: Mention): boolean => isUnknown(mention) && !isEnglish(mention.words);

/** A short word that we guessed at may as well be a word of another language. */
export function isShakyGuess({ field, start, end }: Mention): boolean {
  const token = field.tokens[start];
  return end - start === 1 && Boolean(token.guessed) && token.text.length < 8;
}

function splitSentences(mentions: readonly Mention[]): Mention[][] {
  const sentences: Mention[][] = [[]];
  for (const mention of mentions) {
    if (isMark(mention, '.;')) sentences.push([]);
    else sentences.at(-1)!.push(mention);
  }
  return sentences;
}

/** An add-on runs from "add" to its last price, so what follows a lost full stop still counts. */
function markAddOns(sentence: readonly Mention[]): void {
  const isPrice = (i: number) => isMark(sentence[i], '$') || (isNumber(sentence[i]) && !sentence[i + 1]?.term.unit);
  sentence.forEach((mention, i) => {
    if (mention.absent) return;
    if (mention.term.link === 'addOn') {
      const served = sentence.findIndex((later, j) => j > i && later.term.link === 'servedWith');
      const scope = sentence.slice(i, served < 0 ? undefined : served);
      const lastPrice = scope.findLastIndex((_, j) => isPrice(i + j));
      const opensClause =
        i === 0 ||
        isMark(sentence[i - 1], ',(:+') ||
        (mention.words === 'add' && !/^(?:we|they|then|and|to|chef)/.test(sentence[i - 1].words));
      const clauseEnd = scope.findIndex((later) => isMark(later, i === 0 ? ')' : ',)'));
      // Inside a clause ("we add bacon to it", "a sub with ham") only a price close by makes it an offer, as the dish's own may follow.
      const isPriced =
        lastPrice > 0 &&
        (opensClause || (mention.words !== 'sub' && scope.slice(0, 4).some((_, j) => isMark(scope[j], '$+'))));
      const unpriced = opensClause && mention.words !== 'sub' ? (clauseEnd < 0 ? scope.length : clauseEnd) : 0;
      // The last of a priced list may have lost its price.
      const endsInOne =
        scope.length - lastPrice <= 3 &&
        scope.slice(1, lastPrice).some((later) => isMark(later, ',')) &&
        !scope.slice(lastPrice).some(({ term }) => term.link === 'with');
      const length = isPriced ? (endsInOne ? scope.length : lastPrice) : unpriced;
      for (const offered of scope.slice(0, length)) offered.absent = 'addOn';
    } else if (isMark(mention, '+') && isPrice(i + 1)) {
      const priced = sentence[i - (isMark(sentence[i - 1], '(') ? 2 : 1)];
      const countsFood = isNumber(sentence[i + 1]) && sentence[i + 2] && isFoodMention(sentence[i + 2]);
      if (priced && isFoodMention(priced) && !countsFood) priced.absent = 'addOn';
    }
  });
}

/** A negation reaches the next food and those joined to it by "or": in "no cheese, bacon" the bacon may well be there. */
function markNegations(sentence: readonly Mention[]): void {
  const portuguese = sentence.some((mention) => PORTUGUESE.has(mention.words));
  sentence.forEach((mention, i) => {
    if (mention.term.link === 'free' && sentence[i - 1] && !mention.hedged) sentence[i - 1].absent = 'negated';
    if (mention.term.link !== 'without' || mention.hedged || sentence[i - 1]?.term.link === 'or') return;
    if (mention.words === 'no' && portuguese) return;
    for (let j = i + 1; j < sentence.length; j++) {
      const next = sentence[j];
      if (next.term.plain === 'filler' && !isFoodMention(next)) continue;
      next.absent = 'negated';
      if (!sentence[j + 1] || sentence[j + 1].term.link !== 'or') break;
      j++;
    }
  });
}

const roleOf = ({ term }: Mention) => term.foodId && getFood(term.foodId).role;

function markChoices(sentence: readonly Mention[]): void {
  sentence.forEach((mention, i) => {
    if (!isOr(mention)) return;
    const after = sentence
      .slice(i + 1, i + 5)
      .find((next) => isFoodMention(next) && next.clause === mention.clause && next.zone === mention.zone);
    const before = sentence.slice(Math.max(0, i - 3), i).findLast(isFoodMention);
    // Some menus list ingredients with slashes, so a slash offers a choice only between two of a kind.
    if (!after || !before || (mention.words === '/' && roleOf(before) !== roleOf(after))) return;
    after.choice = 'other';
    before.choice ??= 'first';
  });
  const opening = sentence.findIndex((mention) => mention.term.link === 'choice');
  if (opening < 0) return;
  const rest = sentence.slice(opening + 1);
  const end = rest.findIndex((mention) => mention.term.link === 'with' || mention.term.link === 'servedWith');
  (end < 0 ? rest : rest.slice(0, end))
    .filter(isFoodMention)
    .forEach((option, i) => (option.choice = i === 0 ? 'first' : 'other'));
}

export function readField(kind: FieldKind, text = ''): Field {
  const { tokens, matches, phrases } = parseText(text, kind === 'name');
  const field: Field = {
    tokens,
    matches,
    phrases,
    kind,
    mentions: [],
    clearances: [],
    cutOff: /(?:…|\.\.)\s*$/.test(text.slice(-8)),
  };
  if (field.cutOff) field.lastWord = tokenize(text.slice(-40)).findLast((token) => token.kind === 'word')?.text;
  if (tokens.length === 0) return field;
  let zone: Mention['zone'] = 'head';
  let clause = 0;
  field.mentions = field.phrases.map((phrase, at) => {
    const words = wordsOf(field, phrase);
    if (phrase.term.link === 'servedWith') zone = 'side';
    else if (phrase.term.link === 'with' && zone === 'head' && at > 0) zone = 'with';
    else if (words === '.' && zone === 'side') zone = 'with';
    if (words.length === 1 && ',.;:()'.includes(words)) clause++;
    // Every mention has every key, in one order, which keeps reading them fast.
    const { start, end, term } = phrase;
    return {
      start,
      end,
      term,
      field,
      at,
      words,
      zone,
      clause,
      absent: undefined,
      choice: undefined,
      hedged: false,
      imitation: false,
    };
  });
  for (const sentence of splitSentences(field.mentions)) {
    const offers = sentence.some(({ term }) => term.link === 'optional');
    const warning = sentence.findIndex(({ term }) => term.link === 'mayContain');
    sentence.forEach((mention, i) => {
      const claims = mention.term.diet ?? (mention.term.link === 'without' || mention.term.link === 'free');
      mention.hedged = (offers && Boolean(claims)) || (warning >= 0 && i > warning);
    });
    // A name that starts with "Add" is the add-on itself.
    if (kind !== 'name' || sentence[0]?.term.link !== 'addOn') markAddOns(sentence);
    markNegations(sentence);
    markChoices(sentence);
  }
  markSubstitutes(field);
  return field;
}

const SHARED_LIMIT = 200;
const shared = new Map<string, Field>();

/** Every dish under a heading has the same heading and notes, so they are read once. */
function readShared(kind: 'section' | 'note', text = ''): Field {
  if (text.length > MAX_TEXT_LENGTH) return readField(kind, text);
  const key = `${kind} ${text}`;
  if (!shared.has(key)) {
    if (shared.size >= SHARED_LIMIT) shared.clear();
    shared.set(key, readField(kind, text));
  }
  return shared.get(key)!;
}

export function readItem(item: MenuItemText): ItemReading {
  return {
    name: readField('name', item.name),
    otherName: readField('name', item.otherName),
    description: readField('description', item.description),
    section: readShared('section', item.section),
    notes: (item.notes ?? []).slice(0, MAX_NOTES).map((note) => readShared('note', note)),
  };
}

/** What the text says is on the plate. */
export function present(field: Field): Mention[] {
  return field.mentions.filter((mention) => !mention.absent);
}

/** What headings and notes say that a dish comes with. */
export function accompanying(fields: readonly Field[]): Mention[] {
  return fields.flatMap(present).filter(({ zone }) => zone !== 'head');
}
