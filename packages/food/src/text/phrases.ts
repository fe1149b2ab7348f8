import { blankTerm, isLikelyWord, lexicon, type Term } from './lexicon';
import { repairTokens } from './repair';
import { HAS_CJK, tokenize, type Token } from './tokenize';

/** A run of tokens, from `start` up to but not including `end`, and what it means. */
export interface Phrase {
  start: number;
  end: number;
  term: Term;
}

export interface ParsedText {
  tokens: Token[];
  /** Every known phrase, overlapping ones too. */
  matches: Phrase[];
  /** One reading that covers each token once, in order. An unknown word or a mark has an empty term. */
  phrases: Phrase[];
}

/** Longer text is not a menu item, and is read only this far. */
export const MAX_TEXT_LENGTH = 2000;
export const NO_MEANING = blankTerm();

/** OCR splits words, but "poire au" is not "poireau". An allergen gets the benefit of the doubt. */
function canBeOneWord(tokens: readonly Token[], term: Term): boolean {
  if (!isLikelyWord(tokens.map((token) => token.stem).join('')) && tokens.some((token) => token.text.length < 3))
    return false;
  const parts = tokens.map((token) => lexicon().terms.get(token.stem));
  return (
    parts.some((part) => !part) ||
    parts.every((part) => !part?.link && part?.plain !== 'filler') ||
    Boolean(term.allergens)
  );
}

function findMatches(tokens: readonly Token[]): Phrase[] {
  const { terms, openings } = lexicon();
  const matches: Phrase[] = [];
  for (let start = 0; start < tokens.length; start++) {
    let key = '';
    for (let end = start + 1; end <= tokens.length && tokens[end - 1].kind !== 'mark'; end++) {
      key += tokens[end - 1].stem;
      const term = terms.get(key);
      if (term && (end === start + 1 || term.spaced || canBeOneWord(tokens.slice(start, end), term)))
        matches.push({ start, end, term });
      // One word beyond a dead end is tried, as a space may have split a word: "cole slaw".
      if (end > start + 1 && !openings.has(key)) break;
    }
  }
  return matches;
}

export function namesFood({ dish, foodId, family }: Term): boolean {
  return Boolean(dish ?? foodId ?? family);
}

/** Phrases that exist only for the allergen rules must not hide the foods inside them. */
function isReadable(term: Term): boolean {
  return (
    namesFood(term) ||
    Boolean(term.style ?? term.link ?? term.diet ?? term.unit ?? term.plain ?? term.allergens ?? term.lookalikeOf)
  );
}

/** A name that is "Side salad" means a salad of side size, where "with a side salad" means an ingredient. */
function hidesSize(tokens: readonly Token[], { start, end }: Phrase): boolean {
  if (end - start !== 2 || tokens[start].text !== 'side' || tokens[start + 1].stem !== 'salad') return false;
  return !tokens.slice(0, start).some(({ text }) => /^(?:with|and|or|[,+])$/.test(text));
}

export function parseText(text: string, isName = false): ParsedText {
  if (!text) return { tokens: [], matches: [], phrases: [] };
  const tokens = repairTokens(tokenize(text.slice(0, MAX_TEXT_LENGTH)));
  const matches = findMatches(tokens).filter((match) => !(isName && hidesSize(tokens, match)));
  const owners = new Array<Phrase | undefined>(tokens.length).fill(undefined);
  // Of two equally long phrases the later one wins where it is a dish, as a name ends in its main word.
  const rank = ({ start, end, term }: Phrase) => end - start + (term.dish ? 0.5 + start / 1e4 : 0);
  for (const match of matches.filter(({ term }) => isReadable(term)).sort((a, b) => rank(b) - rank(a))) {
    if (!owners.slice(match.start, match.end).some(Boolean)) owners.fill(match, match.start, match.end);
  }
  const phrases: Phrase[] = [];
  for (let at = 0; at < tokens.length; at = phrases.at(-1)!.end)
    phrases.push(owners[at] ?? { start: at, end: at + 1, term: NO_MEANING });
  return { tokens, matches, phrases };
}

/** The words of a phrase, to show to a diner. */
export function wordsOf({ tokens }: ParsedText, { start, end }: Phrase): string {
  if (end === start + 1) return tokens[start].text;
  const words = tokens.slice(start, end).map((token) => token.text);
  return words.join(HAS_CJK.test(words[0]) ? '' : ' ');
}

export function keyOf({ tokens }: ParsedText, { start, end }: Pick<Phrase, 'start' | 'end'>): string {
  if (end === start + 1) return tokens[start].stem;
  return tokens
    .slice(start, end)
    .map((token) => token.stem)
    .join('');
}
