import type { DishEntry, IngredientTable } from '../../../schema';
import { AFRICAN_COMPONENTS, AFRICAN_DISHES } from './african';
import { CARIBBEAN_COMPONENTS, CARIBBEAN_DISHES } from './caribbean';
import { CHINESE_COMPONENTS, CHINESE_DISHES } from './chinese';
import { GREEK_DISHES } from './greek';
import { INDIAN_COMPONENTS, INDIAN_DISHES } from './indian';
import { JAPANESE_COMPONENTS, JAPANESE_DISHES } from './japanese';
import { KOREAN_COMPONENTS, KOREAN_DISHES } from './korean';
import { MIDDLE_EASTERN_COMPONENTS, MIDDLE_EASTERN_DISHES } from './middleEastern';
import { SOUTH_EAST_ASIAN_COMPONENTS, SOUTH_EAST_ASIAN_DISHES } from './southEastAsian';
import { THAI_COMPONENTS, THAI_DISHES } from './thai';
import { VIETNAMESE_COMPONENTS, VIETNAMESE_DISHES } from './vietnamese';

/** Model-written dishes of Asia, the eastern Mediterranean, Africa and the Caribbean. */
export const EAST_DISHES: DishEntry[] = [
  ...AFRICAN_DISHES,
  ...CARIBBEAN_DISHES,
  ...CHINESE_DISHES,
  ...GREEK_DISHES,
  ...INDIAN_DISHES,
  ...JAPANESE_DISHES,
  ...KOREAN_DISHES,
  ...MIDDLE_EASTERN_DISHES,
  ...SOUTH_EAST_ASIAN_DISHES,
  ...THAI_DISHES,
  ...VIETNAMESE_DISHES,
];

export const EAST_COMPONENTS: IngredientTable = {
  ...AFRICAN_COMPONENTS,
  ...CARIBBEAN_COMPONENTS,
  ...CHINESE_COMPONENTS,
  ...INDIAN_COMPONENTS,
  ...JAPANESE_COMPONENTS,
  ...KOREAN_COMPONENTS,
  ...MIDDLE_EASTERN_COMPONENTS,
  ...SOUTH_EAST_ASIAN_COMPONENTS,
  ...THAI_COMPONENTS,
  ...VIETNAMESE_COMPONENTS,
};
