import { isEnglish } from '@menu-calories/food';
import { isCutOff, type Fragment } from '../layout/fragment';
import { HAN_OR_KANA, type Letter } from '../layout/run';
import type { PageRoles } from '../roles/classify';
import { lookOf } from '../roles/look';
import { minBy } from '../statistics';
import { ANY_PRICE } from '../text/figures';
import type { Legend } from '../text/marks';
import { trim } from '../text/trimmings';
import { joinLines } from './entries';

export interface ItemName {
  name: string;
  otherName?: string;
  letters: Letter[];
  /** What shared the name's lines and is not part of it: sizes, and a description that runs on. */
  rest: string[];
  codes: string[];
}

const HAN_NAME = new RegExp(
  `(?:${HAN_OR_KANA.source}|(?<=${HAN_OR_KANA.source})[()]|\\((?=${HAN_OR_KANA.source}))+`,
  'gu',
);
/** A bracket with a list in it holds ingredients. */
const INGREDIENT_LIST = / ?\((?=[^()]*,[^()]*(?:,|$))/;
const DASH_THEN_PROSE = /(?<=\p{Lu}.*)(?: - ?|- )(?=\p{Ll}\S* \S)/u;
const LEADER = /\.{3}/;

/** A bilingual line is one dish. Its name is the Latin-script part, unless that is too short to be a name. */
function separateScripts(text: string): Pick<ItemName, 'name' | 'otherName'> {
  const han = (text.match(HAN_NAME) ?? []).join('');
  const latin = text
    .replace(HAN_NAME, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[^\p{L}\p{N}]+|[\s(/|-]+$/gu, '');
  const latinLetters = latin.replace(/\P{L}/gu, '').length;
  if (!han) return { name: text };
  if (latinLetters < 4) return { name: text };
  // One Chinese character beside Latin words is a chilli or a leaf, misread.
  return han.length > 1 ? { name: latin, otherName: han } : { name: latin };
}

/** Drops specks read as punctuation, and closes a bracket that the end of the line took with it. */
function tidy(text: string): string {
  const name = text.replace(/ [.,'·](?=\p{L})(?!n\b)/giu, ' ').replace(/^["']+(?=[^"']*$)/, '');
  return name.lastIndexOf('(') > name.lastIndexOf(')') ? `${name})` : name;
}

/** A word in much smaller capitals before a name is a badge: "NEW", "SPICY". */
function badgeLength({ text, letters, height }: Fragment): number {
  const length = /^\p{Lu}{3,8} (?=\p{Lu}{3}.{3})/u.exec(text)?.[0].length ?? 0;
  if (isEnglish(text.slice(0, length).trim().toLowerCase()) && !/^(?:NEW|HOT|SPICY) /.test(text)) return 0;
  const shrink = length && lookOf(letters.slice(length), height).pitch - lookOf(letters.slice(0, length), height).pitch;
  return shrink > Math.log(1.4) ? length : 0;
}

/** Where a name stops short of the end of its line. The line model has a say only on the name's last line. */
function findEnd(line: Fragment, isLast: boolean, roles: PageRoles): number | undefined {
  const ends = [INGREDIENT_LIST, DASH_THEN_PROSE, ANY_PRICE, LEADER].map((pattern) => pattern.exec(line.text)?.index);
  if (isLast) ends.push(roles.nameEndOf(line));
  return minBy(
    ends.filter((end) => end !== undefined && /\p{L}/u.test(line.text.slice(0, end))),
    Number,
  );
}

/** An item's name as printed, without its number, price and marks. */
export function readName(lines: readonly Fragment[], roles: PageRoles, legend: Legend): ItemName {
  const parts: string[] = [];
  const read: Omit<ItemName, 'name'> = { letters: [], rest: [], codes: [] };
  for (const [index, line] of lines.entries()) {
    const end = findEnd(line, index === lines.length - 1, roles);
    const trimmed = trim(line.text.slice(0, end), legend);
    const text = end === undefined ? line.text : line.text.slice(0, trimmed.end || end);
    const wraps = end === undefined && index < lines.length - 1;
    parts.push(
      text.slice(index === 0 && text.includes(' ') ? badgeLength(line) : 0) +
        (wraps ? (/^(?:,|-| ?[&+/]| \d$)(?=\s*$|\s)/.exec(line.tail)?.[0] ?? '') : ''),
    );
    read.letters.push(...line.letters.slice(0, text.length));
    read.rest.push(...line.sizes);
    if (end === undefined) continue;
    read.codes.push(...trimmed.codes);
    read.rest.push(
      ...trimmed.sizes,
      line.text.slice(end).replace(/^[\s:|·/,.-]+/, '') + line.tail,
      ...lines.slice(index + 1).map((later) => later.raw),
    );
    return { ...read, ...separateScripts(tidy(joinLines(parts))) };
  }
  return { ...read, ...separateScripts(tidy(joinLines(parts)) + (isCutOff(lines[lines.length - 1]) ? '…' : '')) };
}
