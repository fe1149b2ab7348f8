import { BREAKFASTS } from './breakfasts';
import { FISH } from './fish';
import { MEAT } from './meat';
import { POULTRY } from './poultry';
import { VEGETARIAN } from './vegetarian';
import type { RecipeEntry } from './recipeEntry';

export { PANTRY } from './pantry';
export type { RecipeEntry } from './recipeEntry';

/** Model-written and not kitchen-tested. */
export const RECIPE_ENTRIES: RecipeEntry[] = [...BREAKFASTS, ...POULTRY, ...MEAT, ...FISH, ...VEGETARIAN];
