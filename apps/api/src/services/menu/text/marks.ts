import { foldText } from '@menu-calories/core';
import { ANY_PRICE } from './figures';
import { wordPattern } from './vocabulary';

/** What a menu's allergen and diet codes mean, by upper-case code. */
export type Legend = ReadonlyMap<string, string>;

const DIET_CODE = '(?:V|VG|VGN|VE|VO|VGO|PB|GF|GFS|GFO|GFA|NGCI|DF|DFO|NF|LF|SF|N|CN|TN|PN)';
const CODE = String.raw`(?:${DIET_CODE}|[A-Z]{1,2}\d?|\d{1,2}[a-z]?)`;
const BRACKETED = String.raw`[(\[] ?(?:${CODE}|veg|vegan)(?:[ ,./|·+]{1,3}${CODE}){0,13}[ ,.]?[)\]]`;
const SYMBOL = '[*†‡#^]{1,3}';
const CODE_LIST = String.raw`(?:[A-Za-z]\d?|\d{1,2})(?: ?[,/] ?(?:[A-Za-z]\d?|\d{1,2})){2,13}|[A-Z] ?, ?[A-Z]`;
const MARK_AT_END = [
  new RegExp(`${BRACKETED}$`, 'i'),
  new RegExp(
    String.raw`(?:(?<=[\s.,·/|])${DIET_CODE}|(?<=\p{Ll}{3})${DIET_CODE}|(?<=\s)(?:v|vg|ve|gf|df|n)|${SYMBOL})$`,
    'u',
  ),
  new RegExp(String.raw`(?<![\p{Lu}\d,/])(?<!\p{Ll}(?=\p{Ll}))(?:${CODE_LIST})$`, 'u'),
];
const BRACKETED_ANYWHERE = new RegExp(BRACKETED, 'gi');

/** The mark that ends a text, if one does. A lone letter or number is a mark only when the legend explains it. */
export function findMarkAtEnd(text: string, legend: Legend): string | undefined {
  const lastWord = /(?<=[\s,])[A-Z]{1,2}$/.exec(text)?.[0];
  if (lastWord && legend.has(lastWord)) return lastWord;
  const mark = MARK_AT_END.map((pattern) => pattern.exec(text)?.[0]).find(Boolean);
  return mark && splitCodes(mark, legend).length ? mark : undefined;
}

/** The codes of a mark. "(6)" counts pieces, and "12/16/20" gives prices, unless the legend says otherwise. */
export function splitCodes(mark: string, legend: Legend): string[] {
  const codes: string[] = mark.toUpperCase().match(/[A-Z\d]+|[*†‡#^]+/g) ?? [];
  const onlyNumbers = codes.every((code) => /^\d+(?:PC|OZ|G)?$|^(?:PC|OZ)$/.test(code));
  return onlyNumbers && (codes.length === 1 || !mark.includes(',')) ? codes.filter((code) => legend.has(code)) : codes;
}

export function findBracketedCodes(text: string, legend: Legend): string[] {
  return [...text.matchAll(BRACKETED_ANYWHERE)].flatMap(([mark]) => splitCodes(mark, legend));
}

const LEGEND_SUBJECT = wordPattern(`
  nuts? peanuts? almonds? cashews? dairy milk lactose cheese fish shellfish seafood crustaceans? molluscs? pork gluten wheat eggs? soya? sesame celery mustard lupins? sul(?:ph|f)ites?
  vegan\\w* vegetar\\w+ veggie spicy raw halal frutos nueces cacahuetes? lacteos leche pescados? mariscos? crustaceos moluscos cerdo huevos? coque noix arachides? lait poissons? crustaces
  mollusques porc oeufs? guscio arachidi latte pesce crostacei molluschi uova \\w*nusse schalenfr\\w+ milch\\w* laktose fische? krebstiere weichtiere schwein\\w* eier? gluten\\w+ soja\\w* sellerie
  senf sesam\\w* sulfite lupinen? noten pinda'?s? melk vis schaaldieren weekdieren leite peixe amendoim`);
const LEGEND_ENTRY = new RegExp(
  String.raw`(?:[(\[](?<bracketed>[A-Za-z]{1,4}|\d{1,2}|${SYMBOL})[)\]]|(?<![\p{L}\d])(?<bare>${DIET_CODE}|[A-Z]{1,2}|\d{1,2})(?=[ =:).-])|(?<symbol>${SYMBOL}))(?<sign> ?[=:).-])? ?`,
  'gu',
);
const EXPLAINS = /^(?:contains?|may contain|indicates?|denotes?|contiene|contient|enthalt|bevat|contem)\b/;

/** The entries of one line of a legend: "(N) contains nuts", "D = dairy", "7 Milk, 8 Nuts". */
export function readLegendLine(text: string): [code: string, meaning: string][] {
  if (ANY_PRICE.test(text)) return [];
  const matches = [...text.matchAll(LEGEND_ENTRY)];
  const entries = matches.flatMap((match, at) => {
    const meaning = text.slice(match.index + match[0].length, matches[at + 1]?.index).replace(/[\s,;|·/.]+$/, '');
    const folded = foldText(meaning);
    const { bracketed, bare, symbol, sign } = match.groups!;
    const wordCount = folded.split(' ').length;
    const explicit = EXPLAINS.test(folded) || Boolean(sign?.includes('='));
    const isEntry = LEGEND_SUBJECT.test(folded) && wordCount <= (explicit ? 8 : 4);
    // "8 Fish" is as likely a numbered dish, so such an entry counts only in company.
    const standsAlone = explicit || (match.index === 0 && wordCount <= 2 && /^\D/.test(bracketed ?? bare ?? '0'));
    return isEntry ? [{ code: (bracketed ?? bare ?? symbol).toUpperCase(), meaning, standsAlone }] : [];
  });
  return entries.filter((entry) => entry.standsAlone || entries.length > 1).map(({ code, meaning }) => [code, meaning]);
}

const LISTED_ENTRY = /^\(?([A-Z]|\d{1,2})[.):]? ?([\p{L} /,'-]+)$/u;
const ONLY_ON_LEGENDS = /gluten|sul(?:ph|f)it|lupin|crustac|mollus|krebstiere|weichtiere|schalenfr|celery|sellerie/;

/** A legend set as a list, an entry a line. It is told from a numbered list of dishes by allergens that no one orders. */
export function readLegendList(lines: readonly string[]): Map<string, [code: string, meaning: string]> {
  const entries = lines.flatMap((line) => {
    const [, code, meaning] = LISTED_ENTRY.exec(line) ?? [];
    const words = foldText(meaning ?? '').split(/[ /,]+/);
    return words.length <= 3 && words.filter((word) => LEGEND_SUBJECT.test(word)).length >= words.length / 2
      ? [{ line, code, meaning }]
      : [];
  });
  const isLegend = entries.length >= 3 && entries.some(({ meaning }) => ONLY_ON_LEGENDS.test(foldText(meaning)));
  return new Map(isLegend ? entries.map(({ line, code, meaning }) => [line, [code, meaning]]) : []);
}
