import type { PlatePart, Ranges, UnrankedDish } from '@menu-calories/core';
import { PORTION_FACTORS, RANGE_SPREAD } from './calibration.generated';
import { draftDish, type Draft } from './draft';
import { possibleEvidence, recipeEvidence, toTags, type Tags } from './exclusions/evidence';
import { findTags } from './exclusions/findTags';
import { nutrientsOf } from './foods';
import type { MenuItemText } from './menuItem';
import { plateNotes, writeNotes } from './notes';
import { entryItems, kcalOf, totalKcal, type PlateItem } from './plate/plate';
import { applyPortions } from './plate/portions';
import { around, toRanges } from './ranges';
import type { DishEntry } from './schema';

export type DishEstimate = Omit<UnrankedDish, 'id' | 'page' | 'box'>;

/** Labelling rules let a served dish differ from its printed figure, so even that gets a range. */
const PRINTED_SPREAD = 0.1;
const PRINTED_MACRO_SPREAD = 0.25;
const MAX_PRINTED_KCAL = 20_000;

/** One line for each ingredient, richest first, in whole grams. */
function toPlate(items: readonly PlateItem[]): PlatePart[] {
  const merged = new Map<string, Pick<PlateItem, 'food' | 'grams'>>();
  for (const item of items)
    merged.set(item.food.id, { food: item.food, grams: item.grams + (merged.get(item.food.id)?.grams ?? 0) });
  return [...merged.values()]
    .sort((a, b) => kcalOf(b) - kcalOf(a))
    .map(({ food, grams }) => ({ ingredientId: food.id, name: food.name, grams: Math.max(1, Math.round(grams)) }));
}

export function figures(items: readonly PlateItem[], spread: number): Ranges & { plate: PlatePart[] } {
  const plate = toPlate(items);
  return Object.assign(toRanges(nutrientsOf(plate), spread), { plate });
}

/** Resizes the plate to the printed calories. Usual sides go first, as a printed figure often leaves them out. */
function fitToPrinted(items: readonly PlateItem[], kcal: number): PlateItem[] {
  const alone = items.filter(({ origin }) => origin !== 'usualSide');
  const distance = (plate: readonly PlateItem[]) => Math.abs(totalKcal(plate) - kcal);
  const plate = alone.length > 0 && distance(alone) < distance(items) ? alone : items;
  // Water and black coffee cannot be scaled up to any figure.
  const scale = totalKcal(plate) < 10 ? 1 : kcal / totalKcal(plate);
  return plate.map((item) => ({ ...item, grams: item.grams * scale }));
}

function printedRange({ min, max }: { min: number; max: number }): Pick<Ranges, 'kcalMin' | 'kcalMax'> {
  const [least, most] = around(min, PRINTED_SPREAD);
  const reach = min === max ? Math.min(Math.round(min), (most - least) / 2) : 0;
  return { kcalMin: Math.round(Math.min(min, max)) - reach, kcalMax: Math.round(Math.max(min, max)) + reach };
}

type Figures = Omit<DishEstimate, 'name' | 'course' | keyof Tags>;

function printedFigures(items: readonly PlateItem[], printed: { min: number; max: number }): Figures {
  const fitted = fitToPrinted(items, (printed.min + printed.max) / 2);
  const uncertainty = ['The menu prints the calories; protein, carbs and fat are our estimate', plateNotes(fitted)[0]];
  return { ...figures(fitted, PRINTED_MACRO_SPREAD), ...printedRange(printed), confidence: 'high', uncertainty };
}

function estimatedFigures(items: readonly PlateItem[], { confidence, identity, reading, styles }: Draft): Figures {
  const uncertainty = writeNotes(items, identity, reading, styles);
  return Object.assign(figures(items, RANGE_SPREAD[confidence]), { confidence, uncertainty });
}

export function estimateDish(item: MenuItemText): DishEstimate {
  const draft = draftDish(item);
  const { name, section, description, printedKcal } = item;
  const items = applyPortions(draft.items, draft.traits, PORTION_FACTORS);
  const isPrinted =
    printedKcal && [printedKcal.min, printedKcal.max].every((kcal) => kcal >= 0 && kcal <= MAX_PRINTED_KCAL);
  const text: Pick<DishEstimate, 'name' | 'section' | 'description'> = { name };
  if (section !== undefined) text.section = section;
  if (description !== undefined) text.description = description;
  const amounts = isPrinted ? printedFigures(items, printedKcal) : estimatedFigures(items, draft);
  return Object.assign(text, { course: draft.identity.course }, amounts, findTags(draft));
}

/** A dish of the tables as it is written there, for when it is recognised by sight and not from a menu. */
export function estimateEntry(entry: DishEntry, { withSides }: { withSides: boolean }): DishEstimate {
  const items = entryItems(entry, withSides);
  const evidence = items.flatMap(({ food, origin }) => recipeEvidence(food, origin === 'recipe'));
  return {
    name: entry.name,
    course: entry.course,
    ...figures(items, RANGE_SPREAD.medium),
    confidence: 'medium',
    uncertainty: plateNotes(items),
    ...toTags([...evidence, ...possibleEvidence(entry.mayContain)]),
  };
}
