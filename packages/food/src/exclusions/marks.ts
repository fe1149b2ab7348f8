import { EXCLUSION_KEYS, type ExclusionKey } from '@menu-calories/core';
import type { MenuItemText, MenuMark } from '../menuItem';
import { MAX_TEXT_LENGTH } from '../text/phrases';
import { readField, type Field } from '../text/mentions';
import { DIETS, UNEXPLAINED_CODES, type Diet } from '../words/grammar';

export interface MarkReading {
  /** The legend's words, to be read like any other text. */
  meanings: Field[];
  diets: Diet[];
  /** Codes with no legend that may stand for a key. */
  suspects: { key: ExclusionKey; code: string }[];
}

const MAX_MARKS = 30;
const BRACKETED_CODES = /[([]((?:[A-Za-z]{1,3}\s?[,/|]?\s?){1,6}|\d{1,2}(?:\s?,\s?\d{1,2})+)[)\]]/g;

/** Codes that are still in brackets in the text: "Korma (N)", "Salad (v, gf)". */
function marksIn(text = ''): MenuMark[] {
  if (!/[([]/.test(text)) return [];
  return [...text.slice(0, MAX_TEXT_LENGTH).matchAll(/[([][^()[\]]{1,24}[)\]]/g)]
    .flatMap(([bracket]) => [...bracket.matchAll(BRACKETED_CODES)])
    .flatMap(([, codes]) => codes.split(/[\s,/|]+/))
    .filter((code) => code.length <= 3)
    .map((code) => ({ code }));
}

export function readMarks(item: MenuItemText): MarkReading {
  const reading: MarkReading = { meanings: [], diets: [], suspects: [] };
  const given = item.marks ?? [];
  const explained = new Set(given.filter(({ meaning }) => meaning).map(({ code }) => code.toUpperCase()));
  for (const { code, meaning } of [...given, ...marksIn(item.name), ...marksIn(item.description)].slice(0, MAX_MARKS)) {
    const plainCode = code.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');
    if (meaning || plainCode.length > 3 || /^(?:NUT|EGG)$/.test(plainCode)) {
      reading.meanings.push(readField('description', meaning ?? code));
    } else if (plainCode && !explained.has(plainCode)) {
      // A starred diet mark means "on request".
      if (!code.includes('*')) reading.diets.push(...DIETS.filter((diet) => diet.codes.split(' ').includes(plainCode)));
      const listed = plainCode.replace(/^([A-R])\d$/, '$1');
      for (const key of EXCLUSION_KEYS)
        if (UNEXPLAINED_CODES[key].split(' ').includes(listed)) reading.suspects.push({ key, code: plainCode });
    }
  }
  return reading;
}
