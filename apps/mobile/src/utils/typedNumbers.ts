const KG_PER_LB = 0.45359237;
const CM_PER_INCH = 2.54;

export const roundTo = (value: number, places: number): number => Number(value.toFixed(places));

/** Lower case, with the digits and separators of Arabic, Persian and full-width keypads made plain. */
function plain(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/٬/g, ',')
    .trim()
    .toLowerCase();
}

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}(?:([.,'’ ])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

interface Options {
  /** A unit that may follow the figure. */
  unit?: RegExp;
  /** The field holds thousands, so "2,000" is two thousand rather than two. */
  thousands?: boolean;
}

/** A figure with a decimal point or comma. Undefined for anything else: "7o" is not 7. */
export function parseNumber(typed: string, { unit, thousands }: Options = {}): number | undefined {
  const [, figure = '', rest = ''] = /^([\d.,'’ ]*)(.*)$/.exec(plain(typed)) ?? [];
  if (rest !== '' && !unit?.test(rest)) return undefined;
  const text = figure.trim();
  const grouped = thousands ? GROUPED.exec(text) : null;
  if (grouped) return Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`);
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : undefined;
}

export const parseKcal = (typed: string): number | undefined =>
  parseNumber(typed, { unit: /^k?cal(ories)?$/, thousands: true });

export const parseGrams = (typed: string): number | undefined => parseNumber(typed, { unit: /^g(rams?)?$/ });

/** In kg. A unit typed after the figure wins over the field's own. */
export function parseWeight(typed: string, fieldUnit: 'kg' | 'lb'): number | undefined {
  const kg = parseNumber(typed, { unit: /^(kgs?|kilos?)$/ });
  const lb = parseNumber(typed, { unit: /^(lbs?|pounds?)$/ });
  if (lb !== undefined && (fieldUnit === 'lb' || kg === undefined)) return roundTo(lb * KG_PER_LB, 2);
  return kg;
}

const FEET_AND_INCHES = /^(\d)\s*(?:ft|feet|foot|['’′])\s*(?:([\d.,]+)\s*(?:in|inch|inches|"|”|''|′′)?)?$/;

/** In cm, from the feet and inches fields. Either may be empty, and 5'11" may be typed whole into the first. */
export function parseFeetAndInches(typedFeet: string, typedInches: string): number | undefined {
  const whole = FEET_AND_INCHES.exec(plain(typedFeet));
  if (whole?.[2] && typedInches.trim()) return undefined;
  const feet = parseNumber(whole?.[1] ?? (typedFeet.trim() || '0'));
  const inches = parseNumber(whole?.[2] ?? (typedInches.trim() || '0'), { unit: /^(in|inch|inches|"|”)$/ });
  // "5.11" could be 5 ft 11 in or 5 ft 1 in.
  if (feet === undefined || inches === undefined || !Number.isInteger(feet) || (feet > 0 && inches >= 12))
    return undefined;
  return roundTo((feet * 12 + inches) * CM_PER_INCH, 1);
}

/** In cm. Nobody is under 3 cm tall, so "1,80" is metres. */
export function parseHeight(typed: string): number | undefined {
  if (FEET_AND_INCHES.test(plain(typed))) return parseFeetAndInches(typed, '');
  const figure = parseNumber(typed, { unit: /^c?m$/ });
  return figure !== undefined && figure < 3 ? roundTo(figure * 100, 1) : figure;
}

export const toPounds = (kg: number): number => kg / KG_PER_LB;
export const toInches = (cm: number): number => cm / CM_PER_INCH;

export function splitInches(total: number): { feet: number; inches: number } {
  const rounded = roundTo(total, 1);
  return { feet: Math.floor(rounded / 12), inches: roundTo(rounded % 12, 1) };
}
