import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mealResultSchema, midpoint, sumRanges } from '@menu-calories/core';
import { estimateDish } from '@menu-calories/food';
import { describeMeal } from './describeMeal';
import { recognise } from './recognise';
import { LOGIT_BIAS, LOGIT_SCALE } from './vectors';

const KINDS = {
  plateFood: [
    'Apple',
    'Pear',
    'Almonds',
    'French fries',
    'Sweet potato fries',
    'Fried egg',
    'Chicken breast',
    'Eggplant',
  ],
  everyday: ['Hamburger', 'Pork chops', 'Bibimbap', 'Grilled fish'],
  rare: ['Pljeskavica'],
};
const NAMES = [...Object.values(KINDS).flat(), 'dog', 'menu'];

// Each prompt has an axis of its own, so that a view can be written as the logits that it gives.
const axis = (name) => Float32Array.from(NAMES, (other) => (other === name ? 1 : 0));
const view = (logits) => Float32Array.from(NAMES, (name) => ((logits[name] ?? -15) - LOGIT_BIAS) / LOGIT_SCALE);
const VOCABULARY = {
  foods: Object.entries(KINDS).flatMap(([kind, names]) => names.map((name) => ({ name, kind, vector: axis(name) }))),
  notFood: [axis('dog')],
  menus: [axis('menu')],
};

function look(whole, windows = [], exclusions = [], vocabulary = VOCABULARY) {
  const recognition = recognise([whole, ...windows].map(view), vocabulary);
  return recognition && mealResultSchema.parse(describeMeal(recognition, exclusions));
}
const names = (dishes) => dishes.map(({ name }) => name);
const twice = (window) => [window, window];

test('a clear match is one item at medium confidence, and runners-up are not summed', () => {
  const meal = look({ Apple: 1, Pear: -4 });
  assert.deepEqual(names(meal.items), ['Apple']);
  assert.equal(meal.alternatives[0].name, 'Pear');
  assert.equal(meal.kcalMax, meal.items[0].kcalMax);
  assert.equal(meal.confidence, 'medium');
  assert.deepEqual(meal.items[0].possibleTags, []);
  assert.match(meal.uncertainty.join(' '), /weight.*Oil/);
});

test('ranges are wider than a menu’s, and wider still when the match is unsure', () => {
  const width = ({ kcalMin, kcalMax }) => kcalMax / kcalMin;
  const [sure, unsure] = [look({ Hamburger: 1 }), look({ Hamburger: 1, Bibimbap: 0.9, 'Pork chops': 0.9 })];
  assert.equal(unsure.confidence, 'low');
  assert.equal(midpoint(sure, 'kcal'), midpoint(unsure, 'kcal'));
  assert.ok(width(unsure) > width(sure) && width(sure) > width(estimateDish({ name: 'Hamburger' })));
});

test('the everyday name beats a rare look-alike, unless that wins clearly', () => {
  assert.equal(look({ Hamburger: 0, Pljeskavica: 2 }).items[0].name, 'Hamburger');
  assert.equal(look({ Hamburger: -4, Pljeskavica: 2 }).items[0].name, 'Pljeskavica');
});

test('a rare name for the same sight is not offered as a runner-up', () => {
  const foods = VOCABULARY.foods.map((food) => (food.kind === 'rare' ? { ...food, vector: axis('Hamburger') } : food));
  assert.ok(!names(look({ Hamburger: 1 }, [], [], { ...VOCABULARY, foods }).alternatives).includes('Pljeskavica'));
});

test('a food with two common names shows both', () => {
  assert.equal(look({ Eggplant: 1 }).items[0].name, 'Eggplant (aubergine)');
});

test('other things, and menus with pictures of food, are no meal', () => {
  assert.equal(look({ dog: -2, Hamburger: -3 }), undefined);
  assert.equal(look({ dog: -2, Pljeskavica: 0 }), undefined);
  assert.equal(look({ menu: -2, Hamburger: 0 }), undefined);
  assert.ok(look({ dog: -2, Hamburger: 0 }));
});

test('a food with a place of its own is an item, and counts towards the ranges', () => {
  const meal = look({ Hamburger: 1, 'French fries': -1 }, [{ Hamburger: 0 }, ...twice({ 'French fries': 0 })]);
  assert.deepEqual(names(meal.items), ['Hamburger', 'French fries']);
  assert.ok(!names(meal.alternatives).includes('French fries'));
  assert.deepEqual({ ...meal, ...sumRanges(meal.items) }, meal);
  const ids = [...meal.items, ...meal.alternatives].map(({ id }) => id);
  assert.equal(new Set(ids).size, ids.length);
});

test('a rival guess is never an item', () => {
  const apple = look({ Apple: 0, Pear: -1 }, [{ Apple: 0, Pear: -2 }, ...twice({ Apple: -2, Pear: 0 })]);
  assert.deepEqual(names(apple.items), ['Apple']);
  const fries = [
    ...twice({ 'French fries': 0, 'Sweet potato fries': -1 }),
    ...twice({ 'French fries': -2, 'Sweet potato fries': -1 }),
  ];
  assert.deepEqual(names(look({ Hamburger: 1 }, [{ Hamburger: 0 }, ...fries]).items), ['Hamburger', 'French fries']);
});

test('what the recipe already holds is not counted twice', () => {
  assert.deepEqual(names(look({ Bibimbap: 1 }, [{ Bibimbap: 0 }, ...twice({ 'Fried egg': 0 })]).items), ['Bibimbap']);
});

test('what a close rival holds is possible, and trips an exclusion', () => {
  const [item] = look({ 'Chicken breast': 0, 'Pork chops': -2.5 }, [], ['pork', 'nuts']).items;
  assert.deepEqual(item.tags, []);
  assert.deepEqual(item.excludedBy, ['pork']);
  assert.match(item.tagReasons.pork, /Pork chops/);
  assert.deepEqual(look({ 'Chicken breast': 0, 'Pork chops': -8 }, [], ['pork']).items[0].excludedBy, []);
});

test('nuts in a corner are possible, whichever runner-up the diner picks', () => {
  const meal = look({ Apple: 1, Pear: -3 }, [{ Apple: 0 }, { Almonds: -3.5 }]);
  assert.deepEqual(names(meal.items), ['Apple']);
  assert.deepEqual([meal.items[0].possibleTags, meal.alternatives[0].possibleTags], [['nuts'], ['nuts']]);
});

test('what a second item could be mistaken for is possible too', () => {
  const meal = look({ Apple: 1 }, [{ Apple: 0 }, ...twice({ 'Chicken breast': 0, 'Grilled fish': -1 })]);
  assert.deepEqual(names(meal.items), ['Apple', 'Chicken breast']);
  assert.ok(meal.items[0].possibleTags.includes('seafood'));
});
