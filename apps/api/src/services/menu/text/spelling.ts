import { foldText } from '@menu-calories/core';
import { foodWords, isEnglish } from '@menu-calories/food';
import { HAN_OR_KANA, spaceBetween, textOf, type Letter, type Run } from '../layout/run';
import { median } from '../statistics';
import { restoreTraditional } from './hanForms';
import { LINK_WORDS } from './vocabulary';

/** A letter read with less than this is doubtful. Sure letters stay, so a menu's own misspelling is shown as printed. */
const SURE = 0.9;
/** Shapes that the recogniser mixes up even when it is sure of itself. */
const LOOKALIKES: Record<string, string> = { l: 'i', I: 'l', '1': 'il', '0': 'o', '5': 's', q: 'g', V: 'u' };
const ALPHABET = 'eaiolrtnscumphdgkbfyzvwjqx';
const WORD = /[\p{Script=Latin}\d]*\p{Script=Latin}[\p{Script=Latin}\d]*/gu;
const LONGEST_WORD = 40;
const LINKS = new Set(LINK_WORDS.split(' '));

function isKnown(letters: readonly Letter[]): boolean {
  const word = foldText(textOf(letters));
  const known = foodWords();
  return (
    known.has(word) ||
    LINKS.has(word) ||
    (word.length > 3 && word.endsWith('s') && (known.has(word.slice(0, -1)) || known.has(word.replace(/es$/, ''))))
  );
}

function isWord(letters: readonly Letter[]): boolean {
  return isKnown(letters) || (letters.length > 2 && isEnglish(textOf(letters).toLowerCase()));
}

function withChar(word: readonly Letter[], index: number, char: string, replaces: 0 | 1): Letter[] {
  const capitals = textOf(word).replace(/\P{Lu}/gu, '').length;
  const upper =
    capitals > word.length / 2 ||
    (index === 0 && word[0].char !== word[0].char.toLowerCase()) ||
    (index === 0 && word[0].char === 'l');
  const added = char
    ? [{ ...word[index], char: upper ? char.toUpperCase() : char.toLowerCase(), rival: undefined }]
    : [];
  return word.toSpliced(index, replaces, ...added);
}

/** Other readings of a word that its pixels allow, the likeliest first. */
function* readings(word: readonly Letter[]): Generator<Letter[]> {
  const byDoubt = [...word.keys()].sort((a, b) => word[a].confidence - word[b].confidence);
  for (const index of byDoubt) {
    const { rival, char, confidence } = word[index];
    if (rival !== undefined && rival.length <= 1 && confidence < 0.97 && /^\p{L}?$/u.test(rival))
      yield withChar(word, index, rival, 1);
    for (const lookalike of LOOKALIKES[char] ?? '') yield withChar(word, index, lookalike, 1);
  }

  const steps = word.slice(1).map((letter, at) => letter.x - word[at].x);
  for (const [at, step] of steps.entries()) {
    // A letter that was skipped leaves a longer step; a narrow or doubled one, hardly any.
    const slack = step / median(steps);
    for (const char of slack > 1.45 && word.length > 4
      ? ALPHABET
      : slack > 1.1
        ? `il${word[at].char}${word[at + 1].char}`
        : '')
      yield withChar(word, at + 1, char, 0);
  }
  if (word.length > 4 && word[byDoubt[0]].confidence < SURE - 0.15)
    for (const char of ALPHABET) yield withChar(word, byDoubt[0], char, 1);
}

/** Parts a run of letters into known words, at places where a space is plausible. */
function unglue(word: readonly Letter[], depth = 0): Letter[] | undefined {
  for (let at = word.length - 1; at >= 1 && depth < 4; at--) {
    const [head, rest] = [word.slice(0, at), word.slice(at)];
    const caseTurns = /^\p{Ll}\p{Lu}$/u.test(word[at - 1].char + word[at].char);
    const plausible = word[at].spaceBefore > (Math.min(at, rest.length) >= 3 ? 0.0008 : 0.01);
    if (!(caseTurns || plausible) || !isWord(head)) continue;
    const tail = isWord(rest) ? rest : unglue(rest, depth + 1);
    if (tail) return [...head, spaceBetween(word[at - 1], word[at]), ...tail];
  }
  return undefined;
}

function unglueMark(word: readonly Letter[]): Letter[] | undefined {
  const at = /(?:VG|GF|DF|V|N)$/.exec(textOf(word))?.index ?? 0;
  return at >= 4 && isKnown(word.slice(0, at))
    ? word.toSpliced(at, 0, spaceBetween(word[at - 1], word[at]))
    : undefined;
}

/** In handwriting and small capitals, "c", "m", "o" and "s" look the same in either case. */
function evenCase(word: Letter[]): Letter[] {
  const rest = textOf(word).slice(1);
  const capitals = rest.replace(/\P{Lu}/gu, '').length;
  if (capitals === 0 || capitals === rest.length || !isWord(word)) return word;
  const upper = capitals > rest.length / 2;
  return word.map((letter, at) => {
    const char = upper ? letter.char.toUpperCase() : at ? letter.char.toLowerCase() : letter.char;
    return char.length === 1 ? { ...letter, char } : letter;
  });
}

function settleWord(word: Letter[]): Letter[] {
  if (word.length < 3 || word.length > LONGEST_WORD || /^\d.*\d|\d\d/.test(textOf(word))) return word;
  if (isWord(word)) return evenCase(word);
  if (word.length > 3)
    for (const reading of readings(word))
      if (reading.length > 3 && (isKnown(reading) || (reading.length === word.length && isWord(reading))))
        return reading;
  return unglue(word) ?? unglueMark(word) ?? word;
}

/** Drops a space that parts one known word, or that follows an opening bracket, precedes a comma or lies inside Chinese or Japanese. */
function isStraySpace(letters: readonly Letter[], text: string, index: number): boolean {
  const [before, after] = [text[index - 1] ?? ' ', text[index + 1] ?? ' '];
  if (before === ' ' || before === '(' || /[,)]/.test(after) || (HAN_OR_KANA.test(before) && HAN_OR_KANA.test(after)))
    return true;
  const head = letters.slice(
    index - /\p{L}*$/u.exec(text.slice(Math.max(0, index - LONGEST_WORD), index))![0].length,
    index,
  );
  const rest = letters.slice(index + 1, index + 1 + /^\p{L}*/u.exec(text.slice(index + 1))![0].length);
  if (!head.length || !rest.length || (/\p{Ll}/u.test(before) && /\p{Lu}/u.test(after)))
    return /^'s\b/i.test(text.slice(index + 1)) || (before === "'" && /^s\b/i.test(text.slice(index + 1)));
  const standsAlone = (word: Letter[]): boolean =>
    isWord(word) && (word.length > 2 || LINKS.has(foldText(textOf(word))));
  return (
    !(standsAlone(head) && standsAlone(rest)) &&
    head.length + rest.length > 3 &&
    isKnown([...head, ...rest]) &&
    (letters[index].confidence < SURE ||
      Math.min(head.length, rest.length) <= 2 ||
      !(standsAlone(head) || standsAlone(rest)))
  );
}

const MISSING_SPACE =
  /(?<=[\p{Script=Latin})],)(?=\p{Script=Latin}{2})|(?<=\p{Script=Latin}{2})(?=[&(+])|(?<=[&)+])(?=\p{Script=Latin}{2})|(?<=\bw\.)(?=[\p{L}(])|(?<=\p{Ll}{3})(?=w[./] ?\p{Lu})/gu;

let hanPairs: Set<string> | undefined;

/** How many of the pairs that a Chinese or Japanese character makes with its neighbours occur in food terms. */
function countHanPairs(letters: readonly Letter[], at: number, char: string): number {
  hanPairs ??= new Set(
    [...foodWords()]
      .filter((word) => HAN_OR_KANA.test(word))
      .flatMap((word) => [...word].slice(1).map((next, index) => word[index] + next)),
  );
  const forms = (letter?: Letter): string[] => (letter ? [letter.char, letter.rival ?? letter.char] : []);
  const pairs = [
    forms(letters[at - 1]).map((before) => before + char),
    forms(letters[at + 1]).map((after) => char + after),
  ];
  return pairs.filter((options) => options.some((pair) => hanPairs!.has(pair))).length;
}

function settleHan(letter: Letter, at: number, letters: readonly Letter[]): Letter {
  const { char, rival, confidence } = letter;
  if (!rival || rival.length > 1 || confidence >= SURE || !HAN_OR_KANA.test(char) || !HAN_OR_KANA.test(rival))
    return letter;
  return countHanPairs(letters, at, rival) > countHanPairs(letters, at, char) ? { ...letter, char: rival } : letter;
}

function settleRun(run: Run): Run {
  const read = textOf(run.letters);
  let letters = run.letters.filter((letter, index) => letter.char !== ' ' || !isStraySpace(run.letters, read, index));
  for (const { index } of [...textOf(letters).matchAll(MISSING_SPACE)].reverse()) {
    letters = letters.toSpliced(index, 0, spaceBetween(letters[index - 1], letters[index]));
  }
  for (const { index, 0: word } of [...textOf(letters).matchAll(WORD)].reverse()) {
    letters = letters.toSpliced(index, word.length, ...settleWord(letters.slice(index, index + word.length)));
  }
  return { ...run, letters: letters.map(settleHan) };
}

/** Settles doubtful letters and spaces with the food lexicon. A word changes only to a reading that its pixels allow. */
export function settleSpelling(runs: readonly Run[]): Run[] {
  return restoreTraditional(runs.map(settleRun));
}
