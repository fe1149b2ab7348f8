import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { recipeNutrition } from './recipe';

const ingredient = (grams, kcal, proteinG, carbG, fatG) => ({
  name: 'food',
  measure: 'some',
  fdcId: 1,
  grams,
  per100g: { kcal, proteinG, carbG, fatG },
});
const recipe = { baseServings: 2, ingredients: [ingredient(300, 120, 22, 0, 3), ingredient(100, 360, 6, 80, 1)] };

test('all the servings hold the sum of the ingredients', () => {
  assert.deepEqual(recipeNutrition(recipe, 2), { kcal: 720, proteinG: 72, carbG: 80, fatG: 10 });
});

test('half a serving of a recipe for two is a quarter of it', () => {
  assert.deepEqual(recipeNutrition(recipe, 0.5), { kcal: 180, proteinG: 18, carbG: 20, fatG: 2.5 });
});

test('two portions add up to one of their joint size', () => {
  const portion = fc.integer({ min: 1, max: 40 }).map((quarters) => quarters / 4);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 12 }), portion, portion, (baseServings, first, second) => {
      const kcal = (servings) => recipeNutrition({ ...recipe, baseServings }, servings).kcal;
      return Math.abs(kcal(first) + kcal(second) - kcal(first + second)) < 1e-6;
    }),
    { seed: 1 },
  );
});
