import type { DishEntry, IngredientTable } from '../../../schema';
import { AMERICAN_DISHES } from './american';
import { BREAKFAST_DISHES } from './breakfast';
import { BRITISH_COMPONENTS, BRITISH_DISHES } from './british';
import { BURGERS_AND_SANDWICHES_DISHES } from './burgersAndSandwiches';
import { CENTRAL_EUROPEAN_COMPONENTS, CENTRAL_EUROPEAN_DISHES } from './centralEuropean';
import { EASTERN_AND_NORDIC_DISHES } from './easternAndNordic';
import { FAMILIES_DISHES } from './families';
import { FRENCH_COMPONENTS, FRENCH_DISHES } from './french';
import { HISPANIC_CARIBBEAN_DISHES } from './hispanicCaribbean';
import { IBERIAN_COMPONENTS, IBERIAN_DISHES } from './iberian';
import { ITALIAN_COMPONENTS, ITALIAN_DISHES } from './italian';
import { LATIN_AMERICAN_COMPONENTS, LATIN_AMERICAN_DISHES } from './latinAmerican';
import { MEXICAN_COMPONENTS, MEXICAN_DISHES } from './mexican';
import { PASTA_DISHES } from './pasta';
import { PIZZA_DISHES } from './pizza';
import { SALADS_AND_SOUPS_DISHES } from './saladsAndSoups';
import { SEAFOOD_HOUSE_DISHES } from './seafoodHouse';
import { SOUTHERN_COMPONENTS, SOUTHERN_DISHES } from './southern';

export const WEST_DISHES: DishEntry[] = [
  ...AMERICAN_DISHES,
  ...BREAKFAST_DISHES,
  ...BRITISH_DISHES,
  ...BURGERS_AND_SANDWICHES_DISHES,
  ...CENTRAL_EUROPEAN_DISHES,
  ...EASTERN_AND_NORDIC_DISHES,
  ...FAMILIES_DISHES,
  ...FRENCH_DISHES,
  ...HISPANIC_CARIBBEAN_DISHES,
  ...IBERIAN_DISHES,
  ...ITALIAN_DISHES,
  ...LATIN_AMERICAN_DISHES,
  ...MEXICAN_DISHES,
  ...PASTA_DISHES,
  ...PIZZA_DISHES,
  ...SALADS_AND_SOUPS_DISHES,
  ...SEAFOOD_HOUSE_DISHES,
  ...SOUTHERN_DISHES,
];

export const WEST_COMPONENTS: IngredientTable = {
  ...BRITISH_COMPONENTS,
  ...CENTRAL_EUROPEAN_COMPONENTS,
  ...FRENCH_COMPONENTS,
  ...IBERIAN_COMPONENTS,
  ...ITALIAN_COMPONENTS,
  ...LATIN_AMERICAN_COMPONENTS,
  ...MEXICAN_COMPONENTS,
  ...SOUTHERN_COMPONENTS,
};
