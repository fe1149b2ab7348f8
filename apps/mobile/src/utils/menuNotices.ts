import { describeShortList, STATEMENTS, type DayBudget, type Dish, type RankedMenu } from '@menu-calories/core';

/** Below this, a dish is far from the meal's calories or short of protein. */
export const GOOD_FIT = 60;

export interface MenuNotice {
  title: string;
  text: string;
}

function aboutThePicks({ picks, shortenedByExclusions, drinksOnly }: RankedMenu): MenuNotice | undefined {
  if (shortenedByExclusions) {
    const text =
      picks.length === 0
        ? 'Each one contains, or possibly contains, a food that you exclude. Ask what the kitchen can change.'
        : 'The others contain, or possibly contain, a food that you exclude.';
    return { title: describeShortList(picks.length), text };
  }
  if (drinksOnly) return { title: 'Drinks only', text: STATEMENTS.drinksOnly };
  if (picks.length === 0)
    return { title: 'No dishes to rank', text: 'We found only extras. Try another page of the menu.' };
}

function aboutTheDay({ picks, drinksOnly }: RankedMenu, { remainingKcal }: DayBudget): MenuNotice | undefined {
  if (picks.length === 0) return;
  if (remainingKcal < 0) return { title: 'Over your goal', text: STATEMENTS.overGoal };
  if (remainingKcal === 0) return { title: 'Nothing left today', text: 'Lighter dishes with more protein rank first.' };
  if (!drinksOnly && picks.every((dish) => (dish.fitScore ?? 0) < GOOD_FIT)) {
    return { title: 'Nothing here fits well', text: 'These come closest. Try Make It Fit, or change the portion.' };
  }
  if (picks.every((dish) => dish.kcalMin > remainingKcal))
    return { title: 'Each pick is more than you have left', text: 'Try Make It Fit, or eat part of one.' };
}

function aboutChanges({ dishes }: RankedMenu, asScanned: readonly Dish[]): MenuNotice | undefined {
  if (dishes.some((dish, index) => dish.excludedBy.join() !== asScanned[index].excludedBy.join())) {
    return { title: 'Ranked again', text: 'Your exclusions have changed since this scan.' };
  }
  if (dishes.some((dish, index) => dish.fitScore !== asScanned[index].fitScore)) {
    return { title: 'Ranked again', text: 'Scores follow what is left of your day now.' };
  }
}

/** What a diner should know about a ranking before reading it. `asScanned` holds the scores of the first showing. */
export function findMenuNotices(menu: RankedMenu, day: DayBudget, asScanned: readonly Dish[]): MenuNotice[] {
  return [aboutThePicks(menu), aboutTheDay(menu, day), aboutChanges(menu, asScanned)].filter((notice) => !!notice);
}
