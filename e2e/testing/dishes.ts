import { sumRanges, type MealResult, type Modification, type UnrankedDish } from '@menu-calories/core';

/** A dish whose ranges are centred on `kcal` and `protein`, 20% to either side. */
export function dish(name: string, kcal: number, protein: number, rest: Partial<UnrankedDish> = {}): UnrankedDish {
  const range = (nutrient: string, middle: number) => {
    const reach = Math.round(middle * 0.2);
    return { [`${nutrient}Min`]: middle - reach, [`${nutrient}Max`]: middle + reach };
  };
  return {
    id: name,
    name,
    section: 'Mains',
    course: 'main',
    ...range('kcal', kcal),
    ...range('protein', protein),
    ...range('carb', Math.round(kcal / 11)),
    ...range('fat', Math.round(kcal / 25)),
    confidence: 'medium',
    uncertainty: ['The portion is not printed.', 'Cooking oil varies by kitchen.'],
    plate: [
      { ingredientId: 'main', name: name.toLowerCase(), grams: 220 },
      { ingredientId: 'oil', name: 'cooking oil', grams: 12 },
    ],
    tags: [],
    possibleTags: [],
    tagReasons: {},
    page: 0,
    box: { x: 0.06, y: 0.4, width: 0.3, height: 0.03 },
    ...rest,
  } as UnrankedDish;
}

export const drink = (name: string, kcal: number, protein = 0) =>
  dish(name, kcal, protein, { section: 'Drinks', course: 'drink' });

/** On an empty 2,000 kcal, 100 g day, the mains score 96, 93, 89, 82 and 67. */
export const MENU = [
  dish('Tomato Soup', 250, 6, { section: 'Starters', course: 'starter' }),
  dish('Pork Chop', 800, 50, { tags: ['pork'], tagReasons: { pork: 'pork chop' } }),
  dish('Green Curry', 760, 40, {
    possibleTags: ['seafood', 'nuts'],
    tagReasons: { seafood: 'usually made with fish sauce' },
  }),
  dish('Grilled Salmon', 700, 45, { tags: ['seafood'], tagReasons: { seafood: 'salmon' } }),
  dish('Roast Chicken', 600, 40, { description: 'With new potatoes and greens' }),
  dish('Mushroom Risotto', 650, 16, { tags: ['dairy'], tagReasons: { dairy: 'parmesan' } }),
  drink('Lemonade', 150),
];

export function longMenu(count: number) {
  return Array.from({ length: count }, (_, index) =>
    dish(`Dish ${index + 1}`, 300 + ((index * 37) % 900), 10 + ((index * 7) % 50), {
      section: `Section ${Math.floor(index / 20) + 1}`,
      tags: index % 5 === 0 ? ['pork'] : [],
    }),
  );
}

export function meal(items: UnrankedDish[], alternatives: UnrankedDish[] = []): MealResult {
  const unscored = (each: UnrankedDish) => ({ ...each, fitScore: null, excludedBy: [] });
  return {
    items: items.map(unscored),
    alternatives: alternatives.map(unscored),
    ...sumRanges(items),
    confidence: 'medium',
    uncertainty: ['A photo cannot show oil, sauce or weight.'],
  };
}

export function changesFor(dishId: string): Modification[] {
  return [
    { dishId, label: 'Sauce on the side', kcalDelta: -80, proteinDelta: 0, carbDelta: -2, fatDelta: -8 },
    {
      dishId,
      label: 'Greens in place of the potatoes',
      kcalDelta: -120,
      proteinDelta: -2,
      carbDelta: -22,
      fatDelta: -3,
    },
  ];
}
