import type { Recipe } from '@menu-calories/core';

/** `grams` is the edible weight in the state that the ingredient's USDA food describes: raw, dry, drained or cooked. */
type IngredientLine = readonly [ingredientId: string, grams: number, measure: string, name?: string];

/** A recipe as it is written. Its figures and exclusion keys follow from the ingredient ids. */
export interface RecipeEntry extends Pick<Recipe, 'id' | 'title' | 'summary' | 'baseServings' | 'minutes' | 'steps'> {
  ingredients: IngredientLine[];
}
