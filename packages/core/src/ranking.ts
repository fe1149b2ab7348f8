import { EXCLUSION_KEYS, type Dish, type ExclusionKey, type UnrankedDish } from './dish';
import { scoreFit, type DayBudget } from './fitScore';
import { midpoint } from './ranges';

export const PICK_COUNT = 3;

export interface RankedMenu {
  /** Every item in menu order, with its score and the diner's exclusions that it trips. */
  dishes: Dish[];
  /** The scored dishes that trip no exclusion, best first. */
  eligible: Dish[];
  picks: Dish[];
  /** The menu has no food, so its drinks were ranked. */
  drinksOnly: boolean;
  /** Exclusions took dishes away and left fewer than three. */
  shortenedByExclusions: boolean;
}

export function isFood(dish: Pick<Dish, 'course'>): boolean {
  return dish.course !== 'drink' && dish.course !== 'extra';
}

/** The diner's exclusions that a dish contains or possibly contains. */
export function findExclusions(
  dish: Pick<Dish, 'tags' | 'possibleTags'>,
  exclusions: readonly ExclusionKey[],
): ExclusionKey[] {
  return EXCLUSION_KEYS.filter(
    (key) => exclusions.includes(key) && (dish.tags.includes(key) || dish.possibleTags.includes(key)),
  );
}

/** Higher score, then higher protein, then lower kcal. The sort is stable, which leaves menu order last. */
function byFit(a: Dish, b: Dish): number {
  return (
    (b.fitScore ?? 0) - (a.fitScore ?? 0) ||
    midpoint(b, 'protein') - midpoint(a, 'protein') ||
    midpoint(a, 'kcal') - midpoint(b, 'kcal')
  );
}

export function rankMenu(
  items: readonly UnrankedDish[],
  day: DayBudget,
  exclusions: readonly ExclusionKey[],
): RankedMenu {
  const drinksOnly = !items.some(isFood) && items.some((item) => item.course === 'drink');
  const dishes = items.map((item) => ({
    ...item,
    fitScore: (drinksOnly ? item.course === 'drink' : isFood(item)) ? scoreFit(item, day).score : null,
    excludedBy: findExclusions(item, exclusions),
  }));
  const scored = dishes.filter((dish) => dish.fitScore !== null);
  const eligible = scored.filter((dish) => dish.excludedBy.length === 0).sort(byFit);
  return {
    dishes,
    eligible,
    picks: eligible.slice(0, PICK_COUNT),
    drinksOnly,
    shortenedByExclusions: eligible.length < Math.min(PICK_COUNT, scored.length),
  };
}
