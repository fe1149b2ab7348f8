import assert from 'node:assert/strict';
import { test } from 'node:test';
import { estimateDish } from '../estimate';
import { findIngredient, getFood, nutrientsOf } from '../foods';
import { KIN_IDS, PIECE_GRAMS } from '../plate/kinds';
import { ALLERGEN_WORDS } from '../words/allergenWords';
import { FAMILIES } from '../words/families';
import { STYLES } from '../words/styles';
import { DISHES, INGREDIENTS } from '.';
import { BASICS_COMPONENTS } from './dishes/basics';
import { EAST_COMPONENTS } from './dishes/east';
import { WEST_COMPONENTS } from './dishes/west';
import { BASE_INGREDIENTS } from './ingredients';

const PLAUSIBLE = {
  main: { grams: [90, 1400], kcal: [140, 2300] },
  starter: { grams: [25, 900], kcal: [20, 1800] },
  side: { grams: [5, 600], kcal: [0, 1100] },
  dessert: { grams: [8, 600], kcal: [25, 1400] },
  drink: { grams: [25, 800], kcal: [0, 1000] },
  extra: { grams: [3, 200], kcal: [0, 500] },
};

const namesOf = ({ name, aliases = '' }) => [
  name,
  ...aliases
    .split(',')
    .map((alias) => alias.trim())
    .filter(Boolean),
];
const flagged = (item) => {
  const { tags, possibleTags } = estimateDish(item);
  return [...tags, ...possibleTags];
};
const repeated = (values) => values.filter((value, i) => values.indexOf(value) !== i);

test('no ingredient id or dish name is defined twice', () => {
  assert.deepEqual(
    repeated([BASE_INGREDIENTS, WEST_COMPONENTS, EAST_COMPONENTS, BASICS_COMPONENTS].flatMap(Object.keys)),
    [],
  );
  assert.deepEqual(repeated(DISHES.map(({ name }) => name.toLowerCase())), []);
});

test('every id that a table or a rule uses exists', () => {
  const ids = [
    ...DISHES.flatMap(({ parts, sides }) => Object.keys({ ...parts, ...sides })),
    ...Object.values(INGREDIENTS).flatMap((ingredient) => Object.keys(ingredient.of ?? {})),
    ...Object.values(FAMILIES).flatMap(({ parts }) => Object.keys(parts)),
    ...Object.values(STYLES).flatMap(({ adds = {} }) => Object.keys(adds)),
    ...ALLERGEN_WORDS.flatMap(({ like }) => like ?? []),
    ...KIN_IDS,
    ...Object.keys(PIECE_GRAMS),
  ];
  assert.deepEqual(
    ids.filter((id) => !findIngredient(id)),
    [],
  );
  assert.deepEqual(
    DISHES.filter(({ swap, parts }) => swap && !parts[swap]).map(({ name }) => name),
    [],
  );
});

test('every ingredient has figures that a food can have', () => {
  const impossible = Object.keys(INGREDIENTS)
    .map(getFood)
    .filter(
      ({ grams, per100g: { kcal, protein, carb, fat } }) =>
        !(grams > 0 && kcal >= 0 && kcal <= 905 && protein + carb + fat <= 101),
    );
  assert.deepEqual(
    impossible.map(({ id }) => id),
    [],
  );
});

test('every dish has a plausible weight and energy for its course', () => {
  const implausible = DISHES.flatMap(({ name, course, parts, sides }) => {
    const plate = [parts, sides ?? {}]
      .flatMap(Object.entries)
      .map(([ingredientId, grams]) => ({ ingredientId, grams }));
    const found = { grams: plate.reduce((sum, part) => sum + part.grams, 0), kcal: nutrientsOf(plate).kcal };
    return Object.entries(PLAUSIBLE[course]).flatMap(([measure, [least, most]]) =>
      found[measure] >= least && found[measure] <= most ? [] : `${name}: ${Math.round(found[measure])} ${measure}`,
    );
  });
  assert.deepEqual(implausible, []);
});

test('every name of an ingredient brings its keys, in a name and in a description', () => {
  const missed = Object.entries(INGREDIENTS).flatMap(([id, ingredient]) =>
    (ingredient.contains ?? []).flatMap((key) =>
      namesOf(ingredient)
        .filter(
          (name) =>
            !flagged({ name }).includes(key) ||
            !flagged({ name: 'Toast', description: `tomato, basil, ${name}` }).includes(key),
        )
        .map((name) => `${name} (${id}): ${key}`),
    ),
  );
  assert.deepEqual(missed, []);
});

test("every dish's name brings the keys of its recipe, and keeps food and drink apart", () => {
  const wrong = DISHES.filter(({ name, course, parts }) => {
    const estimate = estimateDish({ name });
    const keys = Object.keys(parts).flatMap((id) => getFood(id).contains);
    return (
      (estimate.course === 'drink') !== (course === 'drink') ||
      keys.some((key) => ![...estimate.tags, ...estimate.possibleTags].includes(key))
    );
  });
  assert.deepEqual(
    wrong.map(({ name }) => name),
    [],
  );
});
