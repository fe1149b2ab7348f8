import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { EXCLUSION_KEYS, recipeNutrition } from '@menu-calories/core';
import { buildRecipe, buildRecipes, RECIPES_FILE } from './buildRecipes';

const recipes = buildRecipes();
const madeOf = (...ids) => buildRecipe({ ...recipes[0], id: 'trial', ingredients: ids.map((id) => [id, 10, 'some']) });

test("the app's file is current (npm run generate:recipes)", () => {
  assert.deepEqual(JSON.parse(readFileSync(RECIPES_FILE, 'utf8')), recipes);
});

test('there are 24 recipes, each with its own id', () => {
  assert.equal(recipes.length, 24);
  assert.equal(new Set(recipes.map(({ id }) => id)).size, 24);
});

test('salt is the only ingredient without energy', () => {
  const withoutEnergy = recipes.flatMap(({ ingredients }) => ingredients).filter(({ per100g }) => per100g.kcal === 0);
  assert.deepEqual([...new Set(withoutEnergy.map(({ name }) => name))], ['salt']);
});

test('a serving is a meal, and its macros agree with its energy', () => {
  for (const recipe of recipes) {
    const { kcal, proteinG, carbG, fatG } = recipeNutrition(recipe, 1);
    assert.ok(kcal >= 300 && kcal <= 750, `${recipe.id} has ${kcal} kcal`);
    assert.ok(proteinG >= 20, `${recipe.id} has ${proteinG} g of protein`);
    assert.ok(Math.abs((4 * (proteinG + carbG) + 9 * fatG) / kcal - 1) < 0.1, recipe.id);
  }
});

test('each exclusion leaves at least 15 recipes, and all four together leave 6', () => {
  const without = (keys) => recipes.filter((r) => ![...r.tags, ...r.possibleTags].some((key) => keys.includes(key)));
  for (const key of EXCLUSION_KEYS) assert.ok(without([key]).length >= 15, key);
  assert.ok(without(EXCLUSION_KEYS).length >= 6);
});

test('tags and their reasons follow from the ingredients', () => {
  const { tags, possibleTags, tagReasons } = madeOf('feta', 'butter', 'miso', 'roti');
  assert.deepEqual(tags, ['dairy']);
  assert.deepEqual(possibleTags, ['seafood']);
  assert.equal(tagReasons.dairy, 'feta, butter');
  assert.match(tagReasons.seafood, /^miso: /);
});

test('an ingredient without USDA figures is refused, never counted as nothing', () => {
  assert.throws(() => madeOf('noSuchFood'), /"trial" uses "noSuchFood"/);
  assert.throws(() => madeOf('guacamole'), /not an ingredient with an fdcId/);
});
