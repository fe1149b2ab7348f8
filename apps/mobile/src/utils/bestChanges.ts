import {
  applyModifications,
  midpoint,
  scoreFit,
  type DayBudget,
  type Dish,
  type Modification,
} from '@menu-calories/core';

/**
 * The one or more changes that together give the best Fit Score, and the lightest dish on a tie. Taking all of them can
 * overshoot. A dish has at most four, so every combination is tried.
 */
export function bestChanges(dish: Dish, changes: readonly Modification[], day: DayBudget): Modification[] {
  const [, ...combinations] = changes.reduce<Modification[][]>(
    (sets, change) => [...sets, ...sets.map((set) => [...set, change])],
    [[]],
  );
  const outcomes = combinations.map((set) => {
    const ranges = applyModifications(dish, set);
    return {
      set,
      kcal: midpoint(ranges, 'kcal'),
      score: scoreFit({ ...ranges, confidence: dish.confidence }, day).score,
    };
  });
  return outcomes.sort((a, b) => b.score - a.score || a.kcal - b.kcal)[0]?.set ?? [];
}
