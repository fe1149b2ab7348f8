import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bodySchema, suggestTargets, targetsSchema, type Body } from './goals';

// Resting energy: 800 + 1125 − 150 + 5 = 1780 kcal.
const man: Body = { ageYears: 30, sex: 'male', heightCm: 180, weightKg: 80, activity: 'moderate', goalMode: 'keep' };
const suggest = (change: Partial<Body>) => Object.values(suggestTargets({ ...man, ...change }));

test('keeping, losing and gaining', () => {
  assert.deepEqual(suggest({}), [2760, 96, undefined]);
  assert.deepEqual(suggest({ goalMode: 'lose' }), [2260, 128, undefined]);
  assert.deepEqual(suggest({ goalMode: 'gain' }), [3060, 128, undefined]);
  assert.deepEqual(suggest({ sex: 'female' }), [2500, 96, undefined]);
});

test('calories never fall under the minimum', () => {
  const small = { ageYears: 70, heightCm: 150, weightKg: 50, activity: 'sedentary', goalMode: 'lose' } as const;
  assert.deepEqual(suggest({ ...small, sex: 'female' }), [1200, 80, 'minimum']);
  assert.deepEqual(suggest(small), [1500, 80, 'minimum']);
});

test('no deficit under age 18 or a BMI of 18.5', () => {
  assert.deepEqual(suggest({ goalMode: 'lose', ageYears: 17 }), [2860, 96, 'under_18']);
  assert.deepEqual(suggest({ goalMode: 'lose', weightKg: 59 }), [2430, 71, 'underweight']);
});

test('every valid body gets valid targets, with protein at most 35% of the energy', () => {
  const { sex, activity, goalMode } = bodySchema.shape;
  const bodies = fc.record({
    ageYears: fc.integer({ min: 13, max: 100 }),
    heightCm: fc.integer({ min: 120, max: 230 }),
    weightKg: fc.integer({ min: 30, max: 300 }),
    sex: fc.constantFrom(...sex.options),
    activity: fc.constantFrom(...activity.options),
    goalMode: fc.constantFrom(...goalMode.options),
  });
  const property = fc.property(bodies, (body) => {
    const { kcalTarget, proteinTargetG } = targetsSchema.parse(suggestTargets(body));
    return proteinTargetG * 4 <= 0.35 * kcalTarget;
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
