import { midpoint, type Confidence, type Ranges } from '@menu-calories/core';
import { groupBy, type PublishedDish } from './table';

export interface Comparison {
  published: PublishedDish;
  estimate: Ranges & { confidence: Confidence };
}

export function quantile(values: readonly number[], share: number): number {
  return values.toSorted((a, b) => a - b)[Math.ceil(share * values.length) - 1] ?? NaN;
}

function centredRanks(values: readonly number[]): number[] {
  const sorted = values.toSorted((a, b) => a - b);
  return values.map((value) => (sorted.indexOf(value) + sorted.lastIndexOf(value) + 1 - values.length) / 2);
}

function rankCorrelation(group: readonly Comparison[]): number {
  const ours = centredRanks(group.map(({ estimate }) => midpoint(estimate, 'kcal')));
  const theirs = centredRanks(group.map(({ published }) => published.kcal));
  return ours.reduce((sum, rank, i) => sum + rank * theirs[i], 0) / (Math.hypot(...ours) * Math.hypot(...theirs)) || 0;
}

const errorsOf = (comparisons: readonly Comparison[], nutrient: 'kcal' | 'protein') =>
  comparisons
    .filter(({ published }) => published[nutrient] > 0)
    .map(({ published, estimate }) => midpoint(estimate, nutrient) / published[nutrient] - 1);
const percent = (share: number) => Math.round(1000 * share) / 10;

export function measure(comparisons: readonly Comparison[]): Record<string, number> {
  const medianError = (subset: readonly Comparison[], nutrient: 'kcal' | 'protein') =>
    percent(quantile(errorsOf(subset, nutrient).map(Math.abs), 0.5));
  const labelled = (confidence: Confidence) => comparisons.filter(({ estimate }) => estimate.confidence === confidence);
  const orders = groupBy(comparisons, ({ published }) => published.restaurant).map(rankCorrelation);
  const held = comparisons.filter(
    ({ published: { kcal }, estimate }) => estimate.kcalMin <= kcal && kcal <= estimate.kcalMax,
  );
  return {
    dishes: comparisons.length,
    restaurants: orders.length,
    kcalError: medianError(comparisons, 'kcal'),
    kcalBias: percent(quantile(errorsOf(comparisons, 'kcal'), 0.5)),
    proteinError: medianError(comparisons, 'protein'),
    order: Number((orders.reduce((sum, order) => sum + order, 0) / orders.length).toFixed(3)),
    coverage: percent(held.length / comparisons.length),
    width: Number(
      quantile(
        comparisons.map(({ estimate }) => estimate.kcalMax / Math.max(1, estimate.kcalMin)),
        0.5,
      ).toFixed(2),
    ),
    lowShare: percent(labelled('low').length / comparisons.length),
    lowError: medianError(labelled('low'), 'kcal'),
    mediumError: medianError(labelled('medium'), 'kcal'),
  };
}
