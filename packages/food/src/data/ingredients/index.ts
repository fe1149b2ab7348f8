import type { IngredientTable } from '../../schema';
import { BREADS } from './breads';
import { CHEESES } from './cheeses';
import { CONDIMENTS } from './condiments';
import { CURED_MEATS } from './curedMeats';
import { DAIRY } from './dairy';
import { DRINKS } from './drinks';
import { FATS_AND_STOCKS } from './fatsAndStocks';
import { FRUIT } from './fruit';
import { GRAINS } from './grains';
import { MEATS } from './meats';
import { NUTS_AND_SEEDS } from './nutsAndSeeds';
import { PLANT_PROTEINS } from './plantProteins';
import { POTATOES } from './potatoes';
import { POULTRY } from './poultry';
import { PULSES } from './pulses';
import { SAUCES } from './sauces';
import { SEAFOOD } from './seafood';
import { SEASONINGS } from './seasonings';
import { SIDES } from './sides';
import { SWEETS } from './sweets';
import { VEGETABLES } from './vegetables';

/**
 * The foods that every cuisine builds on. Figures are USDA FoodData Central's; where it lacks a food, the nearest one
 * stands in. Names, usual amounts, compositions and exclusion keys are model-written.
 */
export const BASE_INGREDIENTS: IngredientTable = {
  ...BREADS,
  ...CHEESES,
  ...CONDIMENTS,
  ...CURED_MEATS,
  ...DAIRY,
  ...DRINKS,
  ...FATS_AND_STOCKS,
  ...FRUIT,
  ...GRAINS,
  ...MEATS,
  ...NUTS_AND_SEEDS,
  ...PLANT_PROTEINS,
  ...POTATOES,
  ...POULTRY,
  ...PULSES,
  ...SAUCES,
  ...SEAFOOD,
  ...SEASONINGS,
  ...SIDES,
  ...SWEETS,
  ...VEGETABLES,
};
