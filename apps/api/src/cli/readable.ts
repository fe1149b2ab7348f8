import {
  CONFIDENCE_LABELS,
  describeAbsence,
  describeExclusion,
  describeShortList,
  findExclusions,
  EXCLUSION_KEYS,
  rankMenu,
  STATEMENTS,
  type Dish,
  type MealResult,
  type MenuResult,
  type Ranges,
} from '@menu-calories/core';
import type { Diner } from '../services/diner';

export const STATEMENT_LINES = [STATEMENTS.estimate, STATEMENTS.allergens];

const indent = (line: string): string => `   ${line}`;

function describeRanges(ranges: Ranges): string {
  const span = (min: number, max: number) => `${Math.round(min)}–${Math.round(max)}`;
  return [
    `${span(ranges.kcalMin, ranges.kcalMax)} kcal`,
    `${span(ranges.proteinMin, ranges.proteinMax)} g protein`,
    `${span(ranges.carbMin, ranges.carbMax)} g carbs`,
    `${span(ranges.fatMin, ranges.fatMax)} g fat`,
  ].join(', ');
}

function describeTags(dish: Dish): string[] {
  return findExclusions(dish, EXCLUSION_KEYS).map(
    (key) => describeExclusion(dish, key) + (dish.excludedBy.includes(key) ? ': excluded' : ''),
  );
}

export function describeDish(dish: Dish): string[] {
  const course = dish.course === 'main' ? '' : ` (${dish.course})`;
  const score = dish.fitScore === null ? '' : `  Fit Score ${dish.fitScore}`;
  const details = [
    `${describeRanges(dish)}. ${CONFIDENCE_LABELS[dish.confidence]}.`,
    ...describeTags(dish),
    ...dish.uncertainty,
  ];
  return [`${dish.name}${course}${score}`, ...details.map(indent)];
}

export function describeMenu({ dishes }: MenuResult, diner: Diner): string[] {
  const { picks, drinksOnly, shortenedByExclusions } = rankMenu(dishes, diner, diner.exclusions);
  const excluded = dishes.filter((dish) => dish.excludedBy.length > 0).length;
  return [
    `${dishes.length} found${excluded ? `, ${excluded} excluded` : ''}. ` +
      `Best fits for ${diner.remainingKcal} kcal and ${diner.remainingProteinG} g protein left:`,
    ...picks.flatMap((dish, place) => {
      const [title, ...details] = describeDish(dish);
      return ['', `${place + 1}. ${title}`, ...details];
    }),
    '',
    ...(shortenedByExclusions ? [`${describeShortList(picks.length)}.`] : []),
    ...(diner.exclusions.length && picks.length ? [describeAbsence(diner.exclusions)] : []),
    ...(drinksOnly ? [STATEMENTS.drinksOnly] : []),
    ...(diner.remainingKcal < 0 ? [STATEMENTS.overGoal] : []),
    STATEMENTS.fitScore,
  ];
}

export function describeMeal(meal: MealResult): string[] {
  const names = (dishes: Dish[]) => dishes.map((dish) => dish.name).join(', ');
  const details = [
    `${describeRanges(meal)}. ${CONFIDENCE_LABELS[meal.confidence]}.`,
    ...meal.items.flatMap((item) => describeTags(item).map((tag) => `${item.name}: ${tag}`)),
    ...meal.uncertainty,
    ...(meal.alternatives.length ? [`Or perhaps: ${names(meal.alternatives)}`] : []),
  ];
  return [names(meal.items), ...details.map(indent)];
}
