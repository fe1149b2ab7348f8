import { EXCLUSION_KEYS, listWords, sumRanges, type Dish, type MealResult } from '@menu-calories/core';

export function nameMeal(meal: MealResult): string {
  return listWords(
    meal.items.map(({ name }) => name),
    'and',
  );
}

/** What the plate holds as a whole: a food that one item contains is contained, whatever the others might. */
export function mealContents({ items }: MealResult): Pick<Dish, 'tags' | 'possibleTags' | 'tagReasons'> {
  const contents: ReturnType<typeof mealContents> = { tags: [], possibleTags: [], tagReasons: {} };
  for (const key of EXCLUSION_KEYS) {
    const certain = items.find(({ tags }) => tags.includes(key));
    const holder = certain ?? items.find(({ possibleTags }) => possibleTags.includes(key));
    if (!holder) continue;
    contents[certain ? 'tags' : 'possibleTags'].push(key);
    contents.tagReasons[key] = holder.tagReasons[key];
  }
  return contents;
}

/** Puts a runner-up in place of the main item, which becomes a runner-up so that the choice can be undone. */
export function swapMainItem(meal: MealResult, choice: Dish): MealResult {
  const [main, ...others] = meal.items;
  const items = [choice, ...others];
  return {
    ...meal,
    ...sumRanges(items),
    items,
    alternatives: meal.alternatives.map((dish) => (dish === choice ? main : dish)),
  };
}
