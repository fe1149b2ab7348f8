import { ENERGY_AT_END } from './calories';
import { LABEL_AT_START, NUMBER_AT_END, PRICE_AT_END, SIZE_AT_END } from './figures';
import { findMarkAtEnd, splitCodes, type Legend } from './marks';

/** A line taken apart: its words lie from `start` to `end`, and the rest is what stood before and after them. */
export interface Trimmed {
  start: number;
  end: number;
  numbered: boolean;
  bulleted: boolean;
  priceCount: number;
  codes: string[];
  /** Weights and counts after the words: "8 oz", "(6)". */
  sizes: string[];
}

const BULLET = /^(?:[^\p{L}\p{N}("'$£€¥#+½¼¾]|(?:NEW!|New!|NUEVO|NOUVEAU|NEU!?) )+/u;
const FILLER_AT_END = /(?:[^\p{L}\p{N})"%*†‡^!?$£€¥₹-]|(?<![\d][/.,])-|(?<!\(.*)\))+$/u;
const SIZE_LETTER = /(?<=\d ?)[RSML]$/;
/** A badge, a row of round icons read as letters, or the Chinese for "apiece". */
const BADGE_AT_END = /(?<=\p{L}.* )\(?(?:NEW|New)!?\)?$|(?<=[ )])0*[Oo][Oo0]*$|(?<=\p{Script=Han}{3})[顆颗個个]$/u;
/** Patterns look only this far back from the end of a line, which bounds their cost. */
const TAIL = 60;

/** Takes the item number, prices, calories, marks and leaders off the ends of a line. */
export function trim(text: string, legend: Legend): Trimmed {
  const bullet = BULLET.exec(text)?.[0] ?? '';
  const label = LABEL_AT_START.exec(text.slice(bullet.length))?.[0] ?? '';
  const start = bullet.length + label.length;
  const trimmed: Trimmed = {
    start,
    end: text.length,
    numbered: label !== '',
    bulleted: bullet !== '',
    priceCount: 0,
    codes: [],
    sizes: [],
  };

  const takeOne = (tail: string): string | undefined => {
    const plain = (FILLER_AT_END.exec(tail) ??
      ENERGY_AT_END.exec(tail) ??
      SIZE_LETTER.exec(tail) ??
      BADGE_AT_END.exec(tail))?.[0];
    if (plain) return plain;
    const mark = findMarkAtEnd(tail, legend);
    if (mark) trimmed.codes.unshift(...splitCodes(mark, legend));
    const size = mark ? undefined : SIZE_AT_END.exec(tail)?.[0];
    if (size) trimmed.sizes.unshift(size);
    const price = (mark ?? size) ? undefined : (PRICE_AT_END.exec(tail) ?? NUMBER_AT_END.exec(tail))?.[0];
    if (price) trimmed.priceCount++;
    return mark ?? size ?? price;
  };
  while (trimmed.end > start) {
    const taken = takeOne(text.slice(Math.max(start, trimmed.end - TAIL), trimmed.end));
    if (!taken) break;
    trimmed.end -= taken.length;
  }
  return trimmed;
}
