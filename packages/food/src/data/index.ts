import type { DishEntry, IngredientTable } from '../schema';
import { BASICS_COMPONENTS, BASICS_DISHES } from './dishes/basics';
import { EAST_COMPONENTS, EAST_DISHES } from './dishes/east';
import { WEST_COMPONENTS, WEST_DISHES } from './dishes/west';
import { BASE_INGREDIENTS } from './ingredients';

export const INGREDIENTS: IngredientTable = {
  ...BASE_INGREDIENTS,
  ...WEST_COMPONENTS,
  ...EAST_COMPONENTS,
  ...BASICS_COMPONENTS,
};

export const DISHES: readonly DishEntry[] = [...WEST_DISHES, ...EAST_DISHES, ...BASICS_DISHES];
