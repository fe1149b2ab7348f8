import assert from 'node:assert/strict';
import { test } from 'node:test';
import { draftDish } from '../../src/draft';
import { totalKcal } from '../../src/plate/plate';
import { applyPortions } from '../../src/plate/portions';
import { measure } from './figures';
import { fitPortions } from './fit';

const example = (name, restaurant, scale) => {
  const draft = draftDish({ name });
  return { draft, published: { restaurant, item: { name }, kcal: scale * totalKcal(draft.items), protein: 0 } };
};
const scaleUnder = (factors, name) => {
  const { items, traits } = draftDish({ name });
  return totalKcal(applyPortions(items, traits, factors)) / totalKcal(items);
};

test('learns how far restaurants are from the recipe, through a wild row', () => {
  const restaurants = Array.from({ length: 40 }, (_, i) => `restaurant ${i}`);
  const examples = restaurants.flatMap((restaurant) => [
    example('Lasagna', restaurant, 1.4),
    example('Brownie', restaurant, 0.7),
  ]);
  const factors = fitPortions([...examples, example('Brownie', 'caterer', 40)]);
  assert.ok(Math.abs(scaleUnder(factors, 'Lasagna') - 1.4) < 0.12);
  assert.ok(Math.abs(scaleUnder(factors, 'Brownie') - 0.7) < 0.07);
});

test('keeps nothing that only one restaurant shows', () => {
  assert.deepEqual(fitPortions(Array.from({ length: 50 }, () => example('Lasagna', 'alone', 2))), new Map());
});

test('measures error, order and coverage', () => {
  const comparisons = [
    [100, 100],
    [240, 200],
    [450, 300],
  ].map(([ours, kcal]) => ({
    published: { restaurant: 'one', kcal, protein: 10 },
    estimate: { kcalMin: ours - 50, kcalMax: ours + 50, proteinMin: 10, proteinMax: 12, confidence: 'medium' },
  }));
  const { kcalError, proteinError, order, coverage } = measure(comparisons);
  assert.deepEqual(
    { kcalError, proteinError, order, coverage },
    { kcalError: 20, proteinError: 10, order: 1, coverage: 66.7 },
  );
});
