import type { IngredientTable } from '../../schema';

// prettier-ignore
export const SIDES: IngredientTable = {
  sideSalad: { name: 'side salad', role: 'side', grams: 110, of: { mixedGreens: 55, tomato: 18, cucumber: 13, vinaigrette: 14 }, aliases: 'small salad, salad garnish, dressed greens, dressed leaves, beilagensalat, salatbeilage' },
  coleslaw: { name: 'coleslaw', role: 'side', grams: 100, fdcId: 170300, per100g: [153, 0.95, 14.9, 9.91], mayContain: { dairy: 'sometimes made with buttermilk' }, aliases: 'slaw, krautsalat, koolsla, ensalada de col, コールスロー' },
  onionRings: { name: 'onion rings', role: 'side', grams: 120, fdcId: 170697, per100g: [411, 3.86, 43.6, 25.2], mayContain: { dairy: 'the batter often holds milk' } },
  macAndCheese: { name: 'mac and cheese', role: 'side', grams: 180, of: { pasta: 50, bechamel: 35, cheddar: 15 }, contains: ['dairy'] },
  chiliConCarne: { name: 'chili con carne', role: 'topping', grams: 120, of: { groundBeef: 28, kidneyBeans: 25, cannedTomato: 38, onion: 7, oil: 2 }, aliases: 'beef chili' },
  soup: { name: 'soup', role: 'side', grams: 240, of: { chickenStock: 68, vegetables: 20, potato: 10, oil: 2 }, mayContain: { dairy: 'the soup may hold cream or butter', pork: 'the stock may be made with pork' } },
};
