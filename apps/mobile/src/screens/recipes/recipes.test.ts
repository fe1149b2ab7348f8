import { recipeSchema } from '@menu-calories/core';
import { RECIPES, searchRecipes } from './recipes';

const titles = (query) => searchRecipes(query).map(({ title }) => title);

test('24 valid recipes ship, and only salt and water have no energy', () => {
  expect(new Set(RECIPES.map((recipe) => recipeSchema.parse(recipe).id)).size).toBe(24);
  const withoutEnergy = RECIPES.flatMap(({ ingredients }) => ingredients).filter(({ per100g }) => per100g.kcal === 0);
  expect(withoutEnergy.filter(({ name }) => !/salt|water/i.test(name))).toEqual([]);
});

test('search ignores case, accents, plurals, punctuation and word order', () => {
  expect(titles('miso salmon')).toHaveLength(1);
  expect(titles('  SÁLMONS, miso (')).toEqual(titles('miso salmon'));
  expect(titles('')).toHaveLength(24);
  expect(titles('xylophone')).toEqual([]);
});

test('a match in the title comes before one in the ingredients', () => {
  const inTitle = titles('lemon').map((title) => /lemon/i.test(title));
  expect([inTitle[0], inTitle.at(-1)]).toEqual([true, false]);
});
