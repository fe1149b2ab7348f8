/** Prices, sizes and item numbers, as OCR gives them: a zero may come as "o", and "$", "£" or "€" as "S", "f" or "E". */

const UNIT = String.raw`(?:oz|0z|fl\.? ?oz|lbs?|kg|gr?|gms?|grs|m[l1I]?|cl|l|[lI]tr|cm|inch|pcs?|pieces?|pzas?|pz|stk|stück|uds?|"|'')`;
const QUANTITY = String.raw`(?:\d[\dOo.,/]{0,4}|[½¼¾]) ?${UNIT}\.?`;

const CURRENCY = String.raw`(?:(?:NT|HK|US|R)?\$|[€£¥₹₩฿]|(?:USD|CAD|AUD|NZD|SGD|HKD|MXN|mxn|COP|EUR|Euro|euros?|GBP|CHF|PLN|AED|SAR|QAR|INR|PKR|LKR|BDT|THB|[Bb]aht|VND|F?CFA|Rs|RS|RM|Rp|Php|TL|Tk|kr|Ksh|元|円)\.?)`;
const AMOUNT = String.raw`\d[\dOo]{0,4}(?: [\dOo]{3}(?!\d)| ?[.,:'] ?[\dOo]{1,3})?`;
const DECIMAL = String.raw`[SsEf]?\d[\dO]{0,2} ?[.,] ?(?:[\dOoS][\dOo](?:[\dECe]| E$)?|-)`;
const MARKET = String.raw`(?:M ?[./]? ?[Pp]\.?|(?<=· ?)M\p{L}?|MKT|[Mm]arket(?: [Pp]rice)?|MARKET PRICE|[Pp]lease [Aa]sk|Seasonal Price|時價|时价|時価)`;
const SURE_PRICE = String.raw`(?:(?:(?<!\p{L})|(?!\p{L}))${CURRENCY} ?(?:${AMOUNT}|\.\d\d)|${AMOUNT} ?(?:${CURRENCY}(?![A-Za-z])|/-)|${DECIMAL}(?! ?${UNIT}(?!\p{L})))`;
const PER_UNIT = String.raw`(?: ?\+| ?/? ?(?:ea|each|pp|per \w+|EA|EACH|lb|kg|pc|份|顆|個|个)\.?)?`;

export const PRICE_AT_END = new RegExp(String.raw`(?:(?<![\d])${SURE_PRICE}|(?<![\p{L}])${MARKET})${PER_UNIT}$`, 'u');
/** A bare number. It is a price, except in the South Indian names "Chicken 65" and "Gobi 65". */
export const NUMBER_AT_END =
  /(?!(?<=(?:[Cc]hicken|CHICKEN|[Gg]obi|GOBI|[Pp]aneer|PANEER) ?)65$|(?<=6)5$)(?:(?<![\d#A-Z])|(?<=[A-Z]{3}))(?:(?<!\p{L})[Sf])?\d[\dOo]{0,4}(?:[.,]\d)?$/u;
export const SIZE_AT_END = new RegExp(
  String.raw`(?:(?:(?<= )[SMLG] ?)?\( ?(?:${QUANTITY}|\d{1,2}) ?\)|(?<![\d.,])${QUANTITY})$`,
  'iu',
);
export const ANY_PRICE = new RegExp(String.raw`${SURE_PRICE}|(?<=\) ?)S\d{2,4}`, 'u');

/** "12.", "C15.", "#4", "26A)", "No. 3": an item's number beyond doubt. */
export const LABEL_AT_START =
  /^(?:(?:#|N[or]\.?) ?\d{1,3}[.):]?|[A-Z]{0,2} ?\d[\dO]{0,2} ?[a-zA-Z]?(?:[.):,]| -)(?!(?:\d[\dOo]?|[Oo]{2})[\dECe]?\b(?! ?(?:oz|pc|")))|[A-Z]{1,2}-?\d{1,3}(?= )|\d{1,3}[a-f](?= ))\s*/;
/** "12 Hawaii": an item's number only if its neighbours count along. */
export const NUMBER_AT_START = new RegExp(
  String.raw`^(\d{1,3})(?! ?${UNIT}(?!\p{L}))(?: |(?=\p{Lu}|\p{Script=Han}))`,
  'iu',
);

const ROW_END = [
  String.raw`(?<!\d)${SURE_PRICE}(?:(?<=^.{0,9}),)?`,
  String.raw`(?<=\p{L}.*)(?<!\p{L})M ?\.? ?[Pp]\b`,
  String.raw`[·.] ?\d[\dOo]{1,3}(?= ?·)`,
  String.raw`(?<=\p{L}.*)\d ?(?:Ca[l1Ii]|kcal)\.?(?= [\p{Lu}\d])`,
  String.raw`(?<=\p{Script=Han}\)? ?)\d{2,4}(?= ?\p{Script=Han}{2})`,
].join('|');
const ROW_START = String.raw`(?:1/[24] )?\p{L}{3}|\p{Script=Han}|[A-Z]?\d{1,3}\. ?\p{Lu}`;
const PRICE_THEN_TEXT = new RegExp(String.raw`(?:${ROW_END})[ .·|]*(?=${ROW_START})`, 'gu');
const NOT_A_NEW_ITEM = /^(?:each|per\b|and\b|for\b|extra\b|k?cal|more\b|F?CFA|EUR|mxn)/i;

export function endsInPrice(text: string): boolean {
  return PRICE_AT_END.test(text);
}

/** Where text starts again after a price, as when columns touch or short items share a row. */
export function findPriceBreaks(text: string): number[] {
  return [...text.matchAll(PRICE_THEN_TEXT)]
    .map((match) => match.index + match[0].length)
    .filter((at) => !NOT_A_NEW_ITEM.test(text.slice(at)));
}
