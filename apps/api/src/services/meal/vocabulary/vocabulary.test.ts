import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assessFoodText, estimateSeen, SEEN_FOODS } from '@menu-calories/food';
import { seededRandom } from '../testing/tinyCheckpoint';
import { dot, packVector, toUnit, unpackVector } from '../vectors';
import { allPrompts, foodNames, promptFor, readVocabulary } from '.';
import embeddings from './embeddings.generated.json';
import { EVERYDAY_FOODS, OTHER_NAMES, PLATE_FOODS } from './names';
import { MENUS, NOT_FOOD } from './notFood';

const STALE = 'Run `npm run generate:embeddings`.';
const missing = (prompts) => prompts.filter((prompt) => !(prompt in embeddings));

test('every listed name has an embedding, and so do 98% of all dishes', () => {
  assert.deepEqual(missing([...PLATE_FOODS, ...EVERYDAY_FOODS, ...NOT_FOOD, ...MENUS].map(promptFor)), [], STALE);
  assert.ok(missing(allPrompts()).length <= 0.02 * allPrompts().length, STALE);
});

test('a dish without an embedding is left out', () => {
  const { foods } = readVocabulary({ [promptFor('Apple')]: embeddings[promptFor('Apple')] });
  assert.deepEqual(
    foods.map(({ name }) => name),
    ['Apple'],
  );
});

test('every food that can be recognised has a recipe', () => {
  for (const name of foodNames()) assert.ok(estimateSeen(name).plate.length > 0, name);
  for (const name of Object.keys(OTHER_NAMES)) assert.ok(foodNames().includes(name), name);
});

test('the menu estimator knows each everyday name that the tables lack', () => {
  const composed = [...PLATE_FOODS, ...EVERYDAY_FOODS].filter((name) => !SEEN_FOODS.some((food) => food.name === name));
  assert.deepEqual(
    composed.filter((name) => assessFoodText(name).foodShare < 0.7),
    [],
  );
});

test('a composed dish keeps its allergens and leaves out the sides that a menu would assume', () => {
  assert.ok(estimateSeen('Lobster bisque').tags.includes('seafood'));
  assert.ok(!estimateSeen('Hamburger').plate.some(({ ingredientId }) => ingredientId === 'fries'));
});

test('a packed vector keeps its direction and length', () => {
  const vector = toUnit(Float32Array.from({ length: 768 }, seededRandom(5)));
  assert.ok(Math.abs(dot(vector, unpackVector(packVector(vector))) - 1) < 0.005);
});
