import { rankMenu } from '@menu-calories/core';
import * as fc from 'fast-check';
import { change, dish } from '../testing/server';
import { bestChanges } from './bestChanges';
import { frameAround } from './closeUp';
import { describeKcalAfter, describeProteinCover, describeRemainder } from './dayAfter';
import { explainRank } from './explainRank';
import { mealContents, swapMainItem } from './meal';
import { findMenuNotices } from './menuNotices';
import { listBySection } from './menuRows';

const day = (remainingKcal = 2000) => ({
  kcalTarget: 2000,
  proteinTargetG: 100,
  remainingKcal,
  remainingProteinG: 100,
});
const food = (name, kcal, protein = 40, rest = {}) => ({
  ...dish(name, kcal - 100, kcal + 100),
  proteinMin: protein,
  proteinMax: protein,
  ...rest,
});
const plain = (text) => text.replaceAll('\u00a0', ' ');

describe('what is left', () => {
  test('a day past its goal is over, never 0 left', () => {
    expect(describeRemainder(-200)).toEqual({ amount: '200', word: 'over' });
    expect(describeRemainder(-0.2)).toEqual({ amount: '0', word: 'left' });
  });

  test.each([
    [1400, 396, 'about 1,000 left after this', false],
    [600, 800, 'about 200 over after this', true],
    [600, 603, 'uses about all that is left', false],
  ])('%d kcal left and a dish of %d', (left, kcal, text, over) => {
    const after = describeKcalAfter(left, kcal);
    expect([plain(after.text), after.over]).toEqual([text, over]);
  });

  test.each([
    [55, 'covers 40 of your 55 g left'],
    [30, 'covers all of your 30 g left'],
    [-5, 'your protein goal is already met'],
  ])('%d g of protein left and a dish of 40', (left, text) => expect(plain(describeProteinCover(left, 40))).toBe(text));
});

describe('why a dish ranks where it does', () => {
  function explain(dishes, budget = day()) {
    const menu = rankMenu(dishes, budget, []);
    return menu.eligible.map((each) => explainRank(each, menu, budget));
  }

  test.each([
    [
      food('B', 500),
      'About 500 kcal, a little under your meal budget of 800, with plenty of protein. #1 is nearer on calories.',
    ],
    [food('B', 820, 10), 'close to your meal budget of 800, with little protein. #1 has more protein.'],
    [food('B', 800, 40, { confidence: 'low' }), '#1 has a surer estimate.'],
    [food('B', 800, 36), 'Ties with #1, which has more protein.'],
    [food('B', 800), 'Ties with #1, which comes first on the menu.'],
  ])('second place %#', (second, reason) => expect(explain([food('A', 800), second])[1]).toContain(reason));

  test('a dish below the picks is compared with the third', () => {
    expect(explain([800, 750, 700, 650, 300].map((kcal) => food(`${kcal}`, kcal)))[4]).toMatch(/well under .* #3 is/);
  });

  test('a day with nothing left, or less, has no meal budget', () => {
    expect(explain([food('A', 800)], day(0))[0]).toMatch(/on a day with none left/);
    expect(explain([food('A', 800)], day(-1))[0]).toMatch(/close to a normal meal of 800/);
  });
});

describe('notices', () => {
  function titles(dishes, budget, exclusions = []) {
    const menu = rankMenu(dishes, budget, exclusions);
    return findMenuNotices(menu, budget, menu.dishes).map(({ title }) => title);
  }

  test('a short menu is not blamed on exclusions', () => expect(titles([food('A', 800)], day(), ['nuts'])).toEqual([]));

  test('one dish left is in the singular, and the day is explained too', () => {
    const dishes = [food('A', 800), food('B', 800, 40, { possibleTags: ['nuts'] })];
    expect(titles(dishes, day(-1), ['nuts'])).toEqual(['Only 1 dish fits your exclusions', 'Over your goal']);
  });

  test('a good score does not hide that every pick is more than is left', () => {
    expect(titles([food('A', 500)], day(300))).toEqual(['Each pick is more than you have left']);
  });

  test('a menu of extras has nothing to rank', () => {
    expect(titles([food('Add egg', 100, 6, { course: 'extra' })], day())).toEqual(['No dishes to rank']);
  });
});

test('the full list gathers each section once, and is searched without accents', () => {
  const dishes = [
    food('Crêpe', 400, 9, { section: 'Sweet' }),
    food('Stew', 600),
    food('Tart', 400, 5, { section: 'Sweet' }),
  ];
  const names = (search) => listBySection(dishes, search).map((row) => row.name ?? row);
  expect(names('')).toEqual(['Sweet', 'Crêpe', 'Tart', 'Other dishes', 'Stew']);
  expect(names(' CREPE ')).toEqual(['Sweet', 'Crêpe']);
});

test('a meal holds what any item holds, and a swap can be undone', () => {
  const [curry, rice] = [
    food('Curry', 500, 30, { possibleTags: ['nuts', 'dairy'] }),
    food('Pilaf', 300, 5, { tags: ['nuts'] }),
  ];
  const meal = { items: [curry, rice], alternatives: [food('Dal', 300)] };
  expect(mealContents(meal)).toMatchObject({ tags: ['nuts'], possibleTags: ['dairy'] });
  const swapped = swapMainItem(meal, meal.alternatives[0]);
  expect(swapped).toMatchObject({ kcalMin: 400, kcalMax: 800, alternatives: [curry] });
  expect(swapMainItem(swapped, curry)).toMatchObject({ ...meal, kcalMin: 600 });
});

test('Make It Fit starts from the changes that fit best together, and never from none', () => {
  const changes = [-300, -100, -50].map((kcalDelta) => ({ ...change('A'), kcalDelta }));
  const deltas = (kcal, budget = day()) =>
    bestChanges(food('A', kcal), changes, budget).map(({ kcalDelta }) => kcalDelta);
  expect(deltas(1500)).toEqual([-300, -100, -50]);
  expect(deltas(950)).toEqual([-100, -50]);
  expect(deltas(950, day(780))).toEqual([-300]);
  expect(deltas(800)).toEqual([-50]);
  expect(deltas(2500)).toEqual([-300, -100, -50]);
  expect(deltas(950, day(-1))).toEqual([-100, -50]);
});

test('a close-up holds the whole name and stays on the page', () => {
  const share = fc.integer({ min: 1, max: 1000 }).map((value) => value / 1000);
  const holds = (start, size, innerStart, innerSize) =>
    start <= innerStart + 1e-9 && start + size >= innerStart + innerSize - 1e-9;
  fc.assert(
    fc.property(share, share, share, share, share, (left, top, width, height, shape) => {
      const box = { x: left * (1 - width), y: top * (1 - height), width, height };
      const view = frameAround(box, 0.2 + 3 * shape, 2.4);
      return (
        holds(view.x, view.width, box.x, box.width) &&
        holds(view.y, view.height, box.y, box.height) &&
        holds(0, 1, view.x, view.width) &&
        holds(0, 1, view.y, view.height)
      );
    }),
    { seed: 5 },
  );
});
