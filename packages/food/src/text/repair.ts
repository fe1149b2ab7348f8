import { distance } from 'fastest-levenshtein';
import { isEnglish } from './english';
import { isLikelyWord, lexicon } from './lexicon';
import { stemOf, wordToken, type Token } from './tokenize';

const LONGEST_WORD = 60;
const LONGEST_PIECE = 18;
const CACHE_LIMIT = 20_000;
/** Short words that OCR glues to their neighbours, and the letters that join German and Dutch compounds. */
const GLUE = new Set(['of', 'in', 'on', 'or', 'de', 'al', 'la', 'di', 'au', 'en', 'n', 's', 'e', 'er', 'y']);

/** The same for two words that OCR confuses, or that differ in a doubled letter or a spelt-out umlaut. */
function shapeOf(word: string): string {
  return word
    .replaceAll('rn', 'm')
    .replaceAll('vv', 'w')
    .replace(/([aou])e/g, '$1')
    .replaceAll('l', 'i')
    .replace(/(.)\1/g, '$1');
}

interface RepairIndex {
  byShape: Map<string, string>;
  /** By first two and by last three letters: one slip leaves either intact. */
  byEnd: Map<string, string[]>;
}

const endsOf = (stem: string) => [`${stem.slice(0, 2)}-`, `-${stem.slice(-3)}`];

let index: RepairIndex | undefined;

function buildIndex(): RepairIndex {
  const { stems, terms } = lexicon();
  const byShape = new Map<string, string>();
  const byEnd = new Map<string, string[]>();
  const long = [...stems.keys()].filter(
    (stem) => stem.length >= 4 || (stem.length === 3 && terms.get(stem)?.allergens),
  );
  // Allergen words come first, so that they win a tie.
  for (const stem of new Set([...long.filter((word) => terms.get(word)?.allergens), ...long])) {
    const shape = shapeOf(stem);
    if (!byShape.has(shape)) byShape.set(shape, stem);
    for (const end of isLikelyWord(stem) || (stem.length === 7 && terms.get(stem)?.allergens) ? endsOf(stem) : []) {
      if (!byEnd.has(end)) byEnd.set(end, []);
      byEnd.get(end)!.push(stem);
    }
  }
  return { byShape, byEnd };
}

function isTransposed(a: string, b: string): boolean {
  const at = [...a].findIndex((letter, i) => letter !== b[i]);
  return a.slice(0, at) + a[at + 1] + a[at] + a.slice(at + 2) === b;
}

function nearestStem(stem: string, { byEnd }: RepairIndex): string | undefined {
  const allowed = stem.length >= 10 ? 2 : 1;
  const { terms } = lexicon();
  let best: { stem: string; cost: number } | undefined;
  for (const candidate of endsOf(stem).flatMap((end) => byEnd.get(end) ?? [])) {
    if (Math.abs(candidate.length - stem.length) > allowed || candidate.length < 5) continue;
    let edits = distance(stem, candidate);
    if (edits === 2 && isTransposed(stem, candidate)) edits = 1;
    if (edits > allowed) continue;
    const term = terms.get(candidate);
    // Five letters are too few to guess from, except where a miss would hide an allergen.
    if (stem.length <= 5 && candidate.length === 5 && !term?.allergens) continue;
    // A first letter may be cropped off, but is seldom the wrong one.
    if (stem[0] !== candidate[0] && !(stem.length > 5 && candidate.endsWith(stem)) && !term?.allergens) continue;
    const cost = edits - (term?.allergens ? 0.4 : term ? 0.2 : 0);
    if (!best || cost < best.cost) best = { stem: candidate, cost };
  }
  return best?.stem;
}

/** The cheapest way to read a word as known pieces and unknown letters. */
function splitGlued(word: string): { text: string; known: boolean }[] {
  const { stems, terms } = lexicon();
  const best = [{ cost: 0, from: 0, known: true }];
  for (let end = 1; end <= word.length; end++) {
    best[end] = { cost: best[end - 1].cost + 1, from: end - 1, known: false };
    for (let from = Math.max(0, end - LONGEST_PIECE); from < end; from++) {
      const piece = word.slice(from, end);
      const isGlue = from > 0 && GLUE.has(piece);
      if (!isGlue && piece.length < 3) continue;
      const stem = stemOf(piece);
      const term = terms.get(stem);
      if (!isGlue && !term && (piece.length < 4 || !stems.has(stem))) continue;
      const cost = best[from].cost + (isGlue ? 0.95 : term?.allergens ? 1.1 : term ? 1.2 : 1.5);
      if (cost < best[end].cost) best[end] = { cost, from, known: true };
    }
  }
  const pieces: { text: string; known: boolean }[] = [];
  for (let end = word.length; end > 0; end = best[end].from) {
    const { from, known } = best[end];
    if (!known && pieces[0]?.known === false) pieces[0].text = word[from] + pieces[0].text;
    else pieces.unshift({ text: word.slice(from, end), known });
  }
  return pieces;
}

/** What an adjective or participle may be made from: "truffled", "garlicky", "cheesiest". */
function rootsOf(word: string): string[] {
  const root = /^(.+?)(?:ed|k?y|ier|iest)$/.exec(word)?.[1];
  return root ? [root, `${root}e`, root.replace(/(.)\1$/, '$1')] : [];
}

function repair(token: Token): Token[] {
  index ??= buildIndex();
  const { text, stem } = token;
  const sameShape = index.byShape.get(shapeOf(stem));
  const { terms } = lexicon();
  const root = rootsOf(text).find(
    (candidate) => candidate.length >= 4 && isLikelyWord(stemOf(candidate)) && terms.get(stemOf(candidate))?.foodId,
  );
  if (isEnglish(text))
    return root
      ? [wordToken(root)]
      : /.{3}fish$/.test(text) && text !== 'selfish'
        ? [token, wordToken('fish')]
        : [token];
  if (sameShape ?? root) return [wordToken((sameShape ?? root)!)];

  const pieces = splitGlued(text);
  const words = pieces.filter((piece) => piece.known && !GLUE.has(piece.text));
  const whole = pieces.every((piece) => piece.known) && words.length > 0;
  const split = () =>
    pieces.filter((piece) => !/^(?:[nsey]|er)$/.test(piece.text)).map((piece) => wordToken(piece.text));
  const namesAllergen = (piece: { text: string }) => terms.get(stemOf(piece.text))?.allergens;
  if (whole && words.every((piece) => piece.text.length >= 4 || (text.length >= 8 && namesAllergen(piece))))
    return split();

  const nearest = nearestStem(stem, index);
  if (nearest) return [{ ...wordToken(nearest), guessed: true }];
  const isFood = (piece: { text: string }) => terms.get(stemOf(piece.text))?.foodId;
  if (
    whole &&
    words.some(
      (piece) =>
        piece.text.length >= 5 || (piece.text.length === 4 && isFood(piece) && isLikelyWord(stemOf(piece.text))),
    )
  )
    return split();

  // Among unknown letters a short piece is chance, unless it starts or ends the word and names an allergen.
  const found = words.filter(
    (piece) =>
      piece.text.length >= 5 ||
      (namesAllergen(piece) &&
        isLikelyWord(stemOf(piece.text)) &&
        text.length >= piece.text.length + 3 &&
        (text.startsWith(piece.text) || text.endsWith(piece.text))),
  );
  return [token, ...found.map((piece): Token => ({ ...wordToken(piece.text), guessed: true }))];
}

const cache = new Map<string, Token[]>();

/** Reads unknown words through OCR slips, misspellings, lost spaces and compounds. Known words are never changed. */
export function repairTokens(tokens: readonly Token[]): Token[] {
  const { stems, terms } = lexicon();
  const repaired: Token[] = [];
  for (const token of tokens) {
    if (token.kind !== 'word' || token.text.length < 4 || stems.has(token.stem) || terms.has(token.stem)) {
      repaired.push(token);
      continue;
    }
    if (!cache.has(token.text)) {
      if (cache.size >= CACHE_LIMIT) cache.clear();
      const chunks =
        token.text.length > LONGEST_WORD ? splitGlued(token.text).map((piece) => wordToken(piece.text)) : repair(token);
      cache.set(token.text, chunks);
    }
    repaired.push(...cache.get(token.text)!);
  }
  return repaired;
}
