import type { DishEntry, IngredientTable } from '../../../schema';
import { AMERICAN_DISHES } from './american';
import { BREAKFAST_DISHES } from './breakfast';
import { BURGERS_AND_SANDWICHES_DISHES } from './burgersAndSandwiches';
import { FAMILIES_DISHES } from './families';
import { SALADS_AND_SOUPS_DISHES } from './saladsAndSoups';
import { SEAFOOD_HOUSE_DISHES } from './seafoodHouse';
import { SOUTHERN_COMPONENTS, SOUTHERN_DISHES } from './southern';

export const WEST_DISHES: DishEntry[] = [
  ...AMERICAN_DISHES,
  ...BREAKFAST_DISHES,
  ...BURGERS_AND_SANDWICHES_DISHES,
  ...FAMILIES_DISHES,
  ...SALADS_AND_SOUPS_DISHES,
  ...SEAFOOD_HOUSE_DISHES,
  ...SOUTHERN_DISHES,
];

export const WEST_COMPONENTS: IngredientTable = {
  ...SOUTHERN_COMPONENTS,
};
