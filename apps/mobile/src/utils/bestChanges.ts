import {
  applyModifications,
  midpoint,
  scoreFit,
  type DayBudget,
  type Dish,
  type Modification,
} from '@menu-calories/core';

/**
 * The one or more changes that keep the dish within what is left, with the best Fit Score, and lightest on a tie.
 * A dish has at most four, so every combination is tried.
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
  const excess = (kcal: number): number => (day.remainingKcal < 0 ? 0 : Math.max(0, kcal - day.remainingKcal));
  return outcomes.sort((a, b) => excess(a.kcal) - excess(b.kcal) || b.score - a.score || a.kcal - b.kcal)[0]?.set ?? [];
}
