import {
  FIT_WEIGHTS,
  midpoint,
  scoreFit,
  type DayBudget,
  type Dish,
  type FitBreakdown,
  type RankedMenu,
} from '@menu-calories/core';
import { formatAmount } from './format';

const PARTS = ['kcalFit', 'proteinFit', 'confidenceFit'] as const;

function describeSize(dish: Dish, { kcalFit, idealKcal }: FitBreakdown, day: DayBudget): string {
  if (idealKcal === 0) return 'on a day with none left';
  const kcal = formatAmount(idealKcal);
  const budget = day.remainingKcal < 0 ? `a normal meal of ${kcal}` : `your meal budget of ${kcal}`;
  const heavier = midpoint(dish, 'kcal') > idealKcal;
  if (kcalFit >= 0.88) return `close to ${budget}`;
  return `${kcalFit < 0.6 ? 'well ' : 'a little '}${heavier ? 'above' : 'under'} ${budget}`;
}

function describeProtein({ proteinFit }: FitBreakdown): string {
  if (proteinFit >= 1) return 'plenty of protein';
  if (proteinFit >= 0.7) return 'good protein';
  return proteinFit >= 0.35 ? 'some protein' : 'little protein';
}

/** The part of the score where a dish loses most to the one above it. */
function describeGap(dish: Dish, above: Dish, aboveRank: number, day: DayBudget): string {
  const proteinGap = midpoint(above, 'protein') - midpoint(dish, 'protein');
  if (dish.fitScore === above.fitScore) {
    const kcalGap = midpoint(dish, 'kcal') - midpoint(above, 'kcal');
    const edge = proteinGap > 0 ? 'has more protein' : kcalGap > 0 ? 'is lighter' : 'comes first on the menu';
    return `Ties with #${aboveRank}, which ${edge}.`;
  }
  const [own, rival] = [scoreFit(dish, day), scoreFit(above, day)];
  const loss = (part: (typeof PARTS)[number]): number => FIT_WEIGHTS[part] * (rival[part] - own[part]);
  const reasons = {
    kcalFit: `#${aboveRank} is nearer on calories.`,
    proteinFit: `#${aboveRank} has more protein.`,
    confidenceFit: `#${aboveRank} has a surer estimate.`,
  };
  return reasons[PARTS.reduce((worst, part) => (loss(part) > loss(worst) ? part : worst))];
}

/** One line on why a dish stands where it does. */
export function explainRank(dish: Dish, menu: RankedMenu, day: DayBudget): string {
  if (dish.fitScore === null) return 'Drinks and extras get no Fit Score, but you can log them.';
  if (dish.excludedBy.length > 0) return 'Kept out of your picks by your exclusions.';
  const fit = scoreFit(dish, day);
  const summary = `About ${formatAmount(midpoint(dish, 'kcal'))} kcal, ${describeSize(dish, fit, day)}, with ${describeProtein(fit)}.`;
  const place = menu.eligible.findIndex(({ id }) => id === dish.id);
  // A dish far down the list is compared with the last pick, which is the one that it would have to beat.
  const aboveRank = Math.min(place, menu.picks.length);
  return place > 0 ? `${summary} ${describeGap(dish, menu.eligible[aboveRank - 1], aboveRank, day)}` : summary;
}
