import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyModifications, isFood, midpoint, NUTRIENTS } from '@menu-calories/core';
import fc from 'fast-check';
import { DISHES } from './data';
import { estimateDish } from './estimate';
import { getFood } from './foods';
import { STAND_INS, suggestChanges } from './makeItFit';
import { menuItems } from './testing/menuItems';

const dishOf = (item) => ({ id: 'dish', ...estimateDish(item) });
const labels = (dish, remainingKcal) => suggestChanges(dish, remainingKcal).map(({ label }) => label);

function assertSound(dish, remainingKcal) {
  const changes = suggestChanges(dish, remainingKcal);
  if (!isFood(dish)) return assert.deepEqual(changes, []);
  assert.ok(changes.length >= 2 && changes.length <= 4, dish.name);
  assert.equal(new Set(changes.map(({ label }) => label)).size, changes.length, dish.name);
  for (const nutrient of NUTRIENTS) {
    const after = changes.reduce((sum, change) => sum + change[`${nutrient}Delta`], midpoint(dish, nutrient));
    assert.ok(after >= -2, `${dish.name} loses more ${nutrient} than it has`);
  }
}

test('every dish gets two to four changes that never take more than it has', () => {
  for (const { name } of DISHES)
    for (const remainingKcal of [undefined, 300]) assertSound(dishOf({ name }), remainingKcal);
  fc.assert(
    fc.property(menuItems, fc.integer({ min: -500, max: 3000 }), (item, remainingKcal) =>
      assertSound(dishOf(item), remainingKcal),
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('nothing that a change brings in holds or may hold an excluded food', () => {
  for (const { contains, mayContain } of Object.values(STAND_INS).map(getFood))
    assert.deepEqual([contains, mayContain], [[], {}]);
});

test('asks for what a server can do', () => {
  assert.ok(labels(dishOf({ name: 'Caesar salad' })).includes('Caesar dressing on the side, and use half'));
  assert.deepEqual(labels(dishOf({ name: 'Fish and chips' }), 500).slice(0, 2), [
    'Steamed vegetables instead of fries',
    'Grilled instead of fried',
  ]);
});

test('cuts deeper for a smaller remainder, and offers protein where there is room', () => {
  const dish = dishOf({ name: 'Chicken fajitas' });
  const kcalAfter = (remainingKcal) => midpoint(applyModifications(dish, suggestChanges(dish, remainingKcal)), 'kcal');
  assert.ok(kcalAfter(500) < kcalAfter(1500));
  assert.ok(labels(dish, 1500).includes('Extra chicken'));
  assert.ok(!labels(dish, 500).includes('Extra chicken'));
});

test('scales to printed calories', () => {
  const saving = (kcal) =>
    suggestChanges(dishOf({ name: 'Caesar salad', printedKcal: { min: kcal, max: kcal } }))[0].kcalDelta;
  assert.ok(Math.abs(saving(800) / saving(400) - 2) < 0.15);
});

test('offers no meat for a vegetarian dish', () => {
  assert.ok(!labels(dishOf({ name: 'Veggie wrap' })).some((label) => label.includes('chicken')));
});
