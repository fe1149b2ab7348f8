import type { Identity } from './plate/identify';
import { isCoating } from './plate/kinds';
import { isSide, kcalOf, mainProtein, totalKcal, type PlateItem } from './plate/plate';
import { around, roundTo } from './ranges';
import { isUnknown, present, type ItemReading } from './text/mentions';
import { FAMILIES } from './words/families';
import { STYLES, type StyleId } from './words/styles';

const MAX_NOTES = 3;
/** Cooks differ more over sauce and fat than over anything else. */
const SAUCE_SPREAD = 0.45;
const WORTH_A_NOTE_KCAL = 60;

export const capitalise = (text: string): string => text[0].toUpperCase() + text.slice(1);
const aboutGrams = ({ grams, food }: PlateItem) =>
  `about ${Math.max(5, roundTo(grams, grams < 50 ? 5 : 10))} g of ${food.name}`;
const listed = (names: readonly string[]) =>
  [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
const richest = (items: readonly PlateItem[]) => items.toSorted((a, b) => kcalOf(b) - kcalOf(a));

function sidesNote(items: readonly PlateItem[]): string | undefined {
  const sides = richest(items.filter(({ origin }) => origin === 'usualSide'));
  if (sides.length === 0) return undefined;
  const named = sides.filter(({ food }) => food.role !== 'cookingFat');
  const names = listed((named.length > 0 ? named : sides).slice(0, 3).map(({ food }) => food.name));
  return `Includes the usual ${names}, about ${Math.max(5, roundTo(totalKcal(sides), 10))} kcal`;
}

/** What on the plate moves the figures most, as far as the menu leaves it open. */
export function plateNotes(items: readonly PlateItem[]): string[] {
  const open = richest(items.filter((item) => !item.measured && item.origin !== 'usualSide'));
  const protein = mainProtein(open);
  const notes = open.flatMap((item) => {
    const { role, name } = item.food;
    if (kcalOf(item) < WORTH_A_NOTE_KCAL) return [];
    const [least, most] = around(kcalOf(item), SAUCE_SPREAD, 10);
    if (isCoating(item.food) && role !== 'protein') return `The fried coating adds ${least}–${most} kcal`;
    if (role === 'sauce' || role === 'cookingFat' || role === 'cheese')
      return `Allows ${least}–${most} kcal for ${name === 'oil' ? 'cooking oil' : name}`;
    return (role !== 'protein' && role !== 'topping') || item === protein || isSide(item)
      ? `Assumed ${aboutGrams(item)}`
      : [];
  });
  const measured = items.find((item) => item.measured && item.food.role === 'protein');
  const weight = items.reduce((sum, item) => sum + (isSide(item) ? 0 : item.grams), 0);
  const assumed = measured
    ? `Taken as ${aboutGrams(measured)} once cooked`
    : (notes.find((note) => note.startsWith('Assumed')) ??
      `Assumed a serving of about ${Math.max(10, roundTo(weight, 10))} g`);
  const varied = notes.find((note) => !note.startsWith('Assumed'));
  return [sidesNote(items), assumed, varied].flatMap((note) => note ?? []);
}

function basisNote(
  { basis, entry, family, course, generic }: Identity,
  { name, description }: ItemReading,
): string | undefined {
  const kind = generic ? FAMILIES[family ?? course].name : entry.name.toLowerCase();
  if (basis === 'description') return `The name is new to us, so this rests on the description's ${kind}`;
  if (basis === 'nothing' || basis === 'section') {
    const isDescribed = present(description).some(({ term }) => term.foodId);
    return isDescribed
      ? `Estimated as a typical ${kind} with what the menu lists`
      : `Not a dish we know: estimated as a typical ${kind}`;
  }
  const isPartlyKnown = basis !== 'dish' && description.mentions.length === 0 && present(name).some(isUnknown);
  return isPartlyKnown ? `The menu does not list what is in it: estimated as plain ${kind}` : undefined;
}

function choiceNote({ name, description }: ItemReading): string | undefined {
  const options = [name, description].flatMap(present).filter(({ choice, term }) => choice && term.foodId);
  const first = options.findIndex(({ choice }, i) => choice === 'first' && options[i + 1]?.choice === 'other');
  return first < 0 ? undefined : `Estimated with ${options[first].words}, not ${options[first + 1].words}`;
}

/** One to three things that a diner can check or ask about, the most useful first. */
export function writeNotes(
  items: readonly PlateItem[],
  identity: Identity,
  reading: ItemReading,
  styles: readonly StyleId[],
): string[] {
  const size = styles.map((id) => STYLES[id].note).find(Boolean);
  const [first, ...rest] = plateNotes(items);
  const notes = [
    basisNote(identity, reading),
    first,
    choiceNote(reading),
    reading.description.cutOff ? 'The description is cut off, so there may be more in it' : undefined,
    size && `Sized as ${size}`,
    ...rest,
  ];
  return notes.flatMap((note) => note ?? []).slice(0, MAX_NOTES);
}
