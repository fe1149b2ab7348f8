import type { IngredientTable } from '../../schema';

/** Foods as a cook weighs them, raw, dry or canned. Menus never mean these, so the estimator does not know them. */
// prettier-ignore
export const PANTRY: IngredientTable = {
  broccoliRaw: { name: 'broccoli', role: 'vegetable', grams: 100, fdcId: 170379, per100g: [34, 2.82, 6.64, 0.37] },
  cauliflowerRaw: { name: 'cauliflower', role: 'vegetable', grams: 100, fdcId: 169986, per100g: [25, 1.92, 4.97, 0.28] },
  zucchiniRaw: { name: 'zucchini', role: 'vegetable', grams: 100, fdcId: 169291, per100g: [17, 1.21, 3.11, 0.32] },
  mushroomRaw: { name: 'mushrooms', role: 'vegetable', grams: 80, fdcId: 169251, per100g: [22, 3.09, 3.26, 0.34] },
  greenBeansRaw: { name: 'green beans', role: 'vegetable', grams: 100, fdcId: 169961, per100g: [31, 1.83, 6.97, 0.22] },
  asparagusRaw: { name: 'asparagus', role: 'vegetable', grams: 100, fdcId: 168389, per100g: [20, 2.2, 3.88, 0.12] },
  bokChoyRaw: { name: 'bok choy', role: 'vegetable', grams: 100, fdcId: 170390, per100g: [13, 1.5, 2.18, 0.2] },
  peasFrozen: { name: 'frozen peas', role: 'vegetable', grams: 70, fdcId: 170016, per100g: [77, 5.22, 13.6, 0.4] },
  cornFrozen: { name: 'frozen corn', role: 'vegetable', grams: 70, fdcId: 168398, per100g: [88, 3.02, 20.7, 0.78] },
  chickpeasCanned: { name: 'canned chickpeas, drained', role: 'protein', grams: 120, fdcId: 173801, per100g: [138, 7.04, 22.9, 2.47] },
  blackBeansCanned: { name: 'canned black beans, drained', role: 'protein', grams: 120, fdcId: 2644285, per100g: [115, 6.91, 19.8, 1.27] },
  whiteBeansCanned: { name: 'canned cannellini beans, drained', role: 'protein', grams: 120, fdcId: 2644287, per100g: [112, 7.41, 18.8, 1.17] },
  kidneyBeansCanned: { name: 'canned kidney beans, drained', role: 'protein', grams: 120, fdcId: 175243, per100g: [121, 8.12, 20.8, 0.93] },
  couscousDry: { name: 'dry couscous', role: 'base', grams: 60, fdcId: 169699, per100g: [376, 12.8, 77.4, 0.64] },
  sobaDry: { name: 'dried soba noodles', role: 'base', grams: 70, fdcId: 168906, per100g: [336, 14.4, 74.6, 0.71] },
  chiliPowder: { name: 'mild chili powder', role: 'seasoning', grams: 3, fdcId: 171319, per100g: [282, 13.5, 49.7, 14.3] },
  chiliFlakes: { name: 'chili flakes', role: 'seasoning', grams: 1, fdcId: 170932, per100g: [318, 12, 56.6, 17.3] },
  corianderSeed: { name: 'ground coriander', role: 'seasoning', grams: 2, fdcId: 170922, per100g: [298, 12.4, 55, 17.8] },
  fennelSeed: { name: 'fennel seeds', role: 'seasoning', grams: 2, fdcId: 171323, per100g: [345, 15.8, 52.3, 14.9] },
};
