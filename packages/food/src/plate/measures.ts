import { isFoodMention, isNumber, type Field, type ItemReading, type Mention } from '../text/mentions';
import { NUMBER_WORDS, type Unit } from '../words/grammar';
import { foodOf } from './head';
import type { Identity } from './identify';
import { isCentrepiece, kindOf, PIECE_GRAMS } from './kinds';
import { isSide, mainProtein, type PlateItem } from './plate';

interface Quantity {
  amount: number;
  unit?: Unit;
  /** The food that it comes before. */
  of?: Mention;
  field: Field;
}

const GRAMS_PER: Partial<Record<Unit, number>> = { ounce: 28.35, pound: 453.6, gram: 1, kilo: 1000 };
const FRACTION_WORDS: Readonly<Record<string, number>> = { half: 0.5, quarter: 0.25, third: 0.33 };
/** Menus give the raw weight of meat. */
const COOKED_SHARE = 0.75;
const BONE_IN = /wing|ribs$|tBone|chop|shank|leg$|crab|lobster|mussel|clam|crayfish|roastChicken/i;
const CRUST_GRAMS_PER_SQUARE_INCH = 1.8;
const NUTRIENT = /^(?:protein|carbs?|fat)$/;
const NOT_PIECES = /^(?:k?cal$|calorie|day|hour|month|year|cheese|layer|way|spice|bean)/;
const MAX_COUNT = 30;
/** The more pieces an order has, the smaller they tend to be. */
const COUNT_ELASTICITY = 0.9;

function readQuantities(field: Field): Quantity[] {
  const { mentions } = field;
  const quantities: Quantity[] = [];
  for (let i = 0; i < mentions.length; i++) {
    const { words, absent } = mentions[i];
    const fraction =
      (mentions[i + 1]?.term.unit === 'pound' || mentions[i + 1]?.words === 'dozen') &&
      Object.hasOwn(FRACTION_WORDS, words);
    let amount = isNumber(mentions[i])
      ? Number(words.replace(',', '.'))
      : fraction
        ? FRACTION_WORDS[words]
        : Object.hasOwn(NUMBER_WORDS, words)
          ? NUMBER_WORDS[words]
          : 0;
    const before = mentions[i - 1]?.words;
    if (
      !amount ||
      absent ||
      before === '$' ||
      before === 'for' ||
      before === 'no' ||
      mentions[i - 1]?.term.link === 'choice'
    )
      continue;
    const slash = mentions[i + 1]?.words === '/' ? 1 : 0;
    const denominator = mentions[i + 1 + slash];
    if (isNumber(denominator) && amount < Number(denominator.words) && Number(denominator.words) <= 4) {
      amount /= Number(denominator.words);
      i += 1 + slash;
    } else if (mentions[i + 1]?.words === 'dozen') {
      amount *= 12;
      i++;
    }
    const next = mentions[i + 1];
    const unit = next?.words === '"' ? 'inch' : next?.term.unit;
    const rest = mentions.slice(i + (unit ? 2 : 1), i + 6);
    if (rest.slice(0, 2).some((later) => (unit ? NUTRIENT : NOT_PIECES).test(later.words))) continue;
    const of = rest.find(
      (later) =>
        isFoodMention(later) ||
        later.term.link === 'and' ||
        later.term.link === 'with' ||
        later.clause !== mentions[i].clause,
    );
    const isListNumber = !unit && (next?.words === '.' || (i === 0 && next?.words === ')'));
    if (!isListNumber) quantities.push({ amount, unit, of: of && isFoodMention(of) ? of : undefined, field });
  }
  return quantities;
}

function scaleDish(items: readonly PlateItem[], factor: number): void {
  for (const item of items.filter((candidate) => !isSide(candidate) && !candidate.measured)) item.grams *= factor;
}

function applyWeight(
  items: readonly PlateItem[],
  grams: number,
  { of, field }: Quantity,
  { course, family }: Identity,
): boolean {
  const food = of && foodOf(of);
  const named = food && items.find((item) => kindOf(item.food) === kindOf(food) && item.food.role === 'protein');
  const byVolume = course === 'drink' || course === 'dessert' || course === 'extra' || family === 'soup';
  const meat = byVolume ? undefined : (named ?? mainProtein(items));
  if (grams < 25 || grams > 1500) return false;
  if (meat && !meat.measured && (isCentrepiece(meat.food) || named)) {
    meat.grams = grams * COOKED_SHARE * (BONE_IN.test(meat.food.id) ? 0.7 : 1);
    meat.measured = true;
    return true;
  }
  if (meat || field.kind !== 'name') return false;
  const own = items.filter((item) => !isSide(item));
  scaleDish(own, grams / own.reduce((sum, item) => sum + item.grams, 0));
  for (const item of own) item.measured = true;
  return true;
}

function applyLength(items: readonly PlateItem[], inches: number, { family }: Identity): boolean {
  const base = items.find((item) => item.food.role === 'base' && !isSide(item));
  if (!base || inches < 4 || inches > 24) return false;
  if (family !== 'pizza' && family !== 'sandwich') return false;
  scaleDish(items, (family === 'pizza' ? CRUST_GRAMS_PER_SQUARE_INCH * inches ** 2 : 15 * inches) / base.grams);
  return true;
}

function applyCount(
  items: readonly PlateItem[],
  { amount, unit, of, field }: Quantity,
  { entry, head }: Identity,
): boolean {
  if (!Number.isInteger(amount) || amount > MAX_COUNT) return false;
  const food = of && foodOf(of);
  const countsDish =
    of === head?.mention ||
    (of && of.term.dish === entry) ||
    (field.kind === 'name' && (!of || of.at < (head?.mention.at ?? 0) || foodOf(of)?.role === 'sauce')) ||
    (!of && unit === 'piece');
  if (entry.pieces && countsDish) {
    scaleDish(items, (amount / entry.pieces) ** COUNT_ELASTICITY);
    return true;
  }
  const counted = food
    ? items.find((item) => kindOf(item.food) === kindOf(food))
    : countsDish
      ? items.find((item) => item.origin === 'recipe')
      : undefined;
  const pieceGrams = counted && PIECE_GRAMS[counted.food.id];
  if (!counted || !pieceGrams || amount * pieceGrams > 600) return false;
  counted.grams = amount * pieceGrams;
  counted.measured = true;
  return true;
}

/** Applies the weights, lengths and counts that the menu gives, and returns the kinds that it found. */
export function applyMeasures(
  items: readonly PlateItem[],
  { name, description }: ItemReading,
  identity: Identity,
): string[] {
  const found = new Set<string>();
  for (const quantity of [...readQuantities(name), ...readQuantities(description)].slice(0, 8)) {
    const { amount, unit, field } = quantity;
    const gramsPer = unit && GRAMS_PER[unit];
    if (gramsPer) {
      if (applyWeight(items, amount * gramsPer, quantity, identity)) found.add('weight');
    } else if (unit === 'inch' || unit === 'centimetre') {
      if (!found.has('length') && applyLength(items, unit === 'inch' ? amount : amount / 2.54, identity))
        found.add('length');
    } else if (!(found.has('count') && identity.entry.pieces) && applyCount(items, quantity, identity))
      found.add('count');
    else if (field.kind === 'name' && amount <= 4) found.add(amount < 1 ? 'fraction' : `number${Math.round(amount)}`);
  }
  return [...found];
}
