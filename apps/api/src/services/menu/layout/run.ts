import type { Glyph } from '../../ocr/types';

export interface Letter extends Omit<Glyph, 'offset'> {
  /** One UTF-16 unit, so that an index into a run's text is an index into its letters. */
  char: string;
  /** Along the row, on the straightened page. */
  x: number;
  /** Where the OCR saw it, on the upright page. */
  pageX: number;
  pageY: number;
}

/** Letters side by side on one row of the straightened page. */
export interface Run {
  letters: Letter[];
  y: number;
  height: number;
}

export const HAN_OR_KANA = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]/u;

export function textOf(letters: readonly Letter[]): string {
  let text = '';
  for (const letter of letters) text += letter.char;
  return text;
}

function halfWidth(letter: Letter, height: number): number {
  return height * (HAN_OR_KANA.test(letter.char) ? 0.5 : 0.36);
}

export function leftOf({ letters, height }: Run): number {
  return letters[0].x - halfWidth(letters[0], height);
}

export function rightOf({ letters, height }: Run): number {
  const last = letters[letters.length - 1];
  return last.x + halfWidth(last, height);
}

/** Part of a run, without the spaces at its ends. */
export function sliceRun(run: Run, start: number, end = run.letters.length): Run {
  while (start < end && run.letters[start].char === ' ') start++;
  while (end > start && run.letters[end - 1].char === ' ') end--;
  return { ...run, letters: run.letters.slice(start, end) };
}

export function spaceBetween(before: Letter, after: Letter): Letter {
  return { ...before, char: ' ', rival: undefined, x: (before.x + after.x) / 2 };
}
