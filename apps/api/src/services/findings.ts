import {
  findExclusions,
  rankMenu,
  type Dish,
  type MealResult,
  type MenuResult,
  type UnrankedDish,
} from '@menu-calories/core';
import type { Diner } from './diner';

/** What a picture showed, with nothing of the diner in it. This is the form that the server stores. */
export type Findings = { dishes: UnrankedDish[] } | { meal: MealResult };

export function personalize(findings: Findings, diner: Diner): MenuResult | MealResult {
  if ('dishes' in findings) return { dishes: rankMenu(findings.dishes, diner, diner.exclusions).dishes };
  const flag = (dish: Dish): Dish => ({ ...dish, excludedBy: findExclusions(dish, diner.exclusions) });
  const { meal } = findings;
  return { ...meal, items: meal.items.map(flag), alternatives: meal.alternatives.map(flag) };
}
