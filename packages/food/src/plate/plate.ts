import { getFood, type Food } from '../foods';
import type { DishEntry, Grams } from '../schema';

/** Why something is on the plate: the dish's recipe, the menu's words, or what usually comes with it. */
export type Origin = 'recipe' | 'named' | 'described' | 'preparation' | 'side' | 'usualSide';

export interface PlateItem {
  food: Food;
  grams: number;
  origin: Origin;
  /** The menu names it. */
  stated?: boolean;
  /** The menu gives its weight or count. */
  measured?: boolean;
}

export function itemsOf(grams: Grams = {}, origin: Origin, scale = 1): PlateItem[] {
  return Object.entries(grams).map(([id, amount]) => ({ food: getFood(id), grams: amount * scale, origin }));
}

export function entryItems(entry: DishEntry, withSides: boolean): PlateItem[] {
  return [...itemsOf(entry.parts, 'recipe'), ...(withSides ? itemsOf(entry.sides, 'usualSide') : [])];
}

export const kcalOf = ({ food, grams }: Pick<PlateItem, 'food' | 'grams'>): number => (food.per100g.kcal * grams) / 100;
export const isSide = ({ origin }: PlateItem): boolean => origin === 'side' || origin === 'usualSide';
export const isStarch = ({ food }: PlateItem): boolean => food.role === 'base' || food.role === 'side';
export const totalKcal = (items: readonly PlateItem[]): number => items.reduce((sum, item) => sum + kcalOf(item), 0);

/** The item that gives the dish most of its protein. */
export function mainProtein(items: readonly PlateItem[]): PlateItem | undefined {
  return items
    .filter((item) => item.food.role === 'protein' && !isSide(item))
    .sort((a, b) => b.grams * b.food.per100g.protein - a.grams * a.food.per100g.protein)[0];
}
