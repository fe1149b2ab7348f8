import type { Course, ExclusionKey } from '@menu-calories/core';

export type Role =
  | 'base'
  | 'protein'
  | 'sauce'
  | 'cheese'
  | 'side'
  | 'topping'
  | 'vegetable'
  | 'fruit'
  | 'cookingFat'
  | 'seasoning'
  | 'sweet'
  | 'liquid';

/** Grams by ingredient id, as served: cooked weights, without bone or shell. */
export type Grams = Readonly<Record<string, number>>;

/** Keys that are often but not always present, each with a reason that a diner reads: "often made with lard". */
export type MayContain = Readonly<Partial<Record<ExclusionKey, string>>>;

interface IngredientBase {
  /** What a diner reads in a note: lower case unless it is a proper name. */
  name: string;
  /** Other ways that menus write it, in any of our languages, separated by commas. */
  aliases?: string;
  role: Role;
  /** The usual amount when a description names it. */
  grams: number;
  /** Keys that it usually holds. A component also holds those of its parts. */
  contains?: readonly ExclusionKey[];
  mayContain?: MayContain;
}

/** A food of USDA FoodData Central. */
export interface UsdaIngredient extends IngredientBase {
  fdcId: number;
  per100g: readonly [kcal: number, proteinG: number, carbG: number, fatG: number];
}

/** A sauce, dough or filling: other ingredients in proportion by weight. */
export interface Component extends IngredientBase {
  of: Grams;
}

export type Ingredient = UsdaIngredient | Component;
export type IngredientTable = Readonly<Record<string, Ingredient>>;

export interface DishEntry {
  /** The best-known name, in sentence case. */
  name: string;
  /** Other ways that menus write it, in any of our languages, separated by commas. */
  aliases?: string;
  course: Course;
  /** One order at an independent restaurant. */
  parts: Grams;
  /** What usually arrives with it as a main when the menu names no side. */
  sides?: Grams;
  /** The id in `parts` that gives way when the menu names another protein, which makes this a family: "lamb korma". */
  swap?: string;
  /** How many pieces `parts` makes, for a dish that menus count: wings, tacos, dumplings. */
  pieces?: number;
  mayContain?: MayContain;
}
