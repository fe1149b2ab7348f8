import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { dishSchema, ESTIMATE_ACCURACY, midpoint, NUTRIENTS } from '@menu-calories/core';
import fc from 'fast-check';
import { DISHES } from './data';
import { estimateDish, estimateEntry } from './estimate';
import { nutrientsOf } from './foods';
import { menuItems } from './testing/menuItems';

const kcal = (name, more) => midpoint(estimateDish({ name, ...more }), 'kcal');
const plateOf = (name, more) =>
  Object.fromEntries(estimateDish({ name, ...more }).plate.map((part) => [part.ingredientId, part.grams]));

describe('building the plate', () => {
  test('a family takes the protein that the name gives', () => {
    assert.ok(plateOf('Lamb korma').lamb);
    assert.equal(plateOf('Lamb korma').chicken, undefined);
    assert.equal(plateOf('Vegetable korma').chicken, undefined);
  });

  test('a description adds, swaps and removes', () => {
    const plate = plateOf('Cheeseburger', { description: 'gruyère, avocado, no pickles' });
    assert.ok(plate.avocado && plate.gruyere);
    assert.equal(plate.americanCheese ?? plate.pickle, undefined);
  });

  test('a main comes with its usual sides and says so, unless the menu names others', () => {
    assert.match(estimateDish({ name: 'Cheeseburger' }).uncertainty.join(), /Includes the usual fries/);
    assert.equal(plateOf('Cheeseburger', { description: 'served with coleslaw' }).fries, undefined);
  });

  test("a heading's note puts its side on the plate", () => {
    assert.ok(kcal('Sesame chicken', { notes: ['Served with fries'] }) !== kcal('Sesame chicken'));
    assert.ok(plateOf('Sesame chicken', { notes: ['Served with fries'] }).fries);
  });

  test('a paid add-on stays off the plate, and a choice counts once', () => {
    assert.equal(plateOf('Caesar salad', { description: 'add shrimp $7' }).shrimp, undefined);
    const choice = estimateDish({ name: 'Fajitas', description: 'steak or shrimp' });
    assert.ok(!choice.plate.some((part) => part.ingredientId === 'shrimp'));
    assert.ok(choice.uncertainty.includes('Estimated with steak, not shrimp'));
  });

  test('the heading says what a bare name is, and the name is left as read', () => {
    const dish = estimateDish({ name: 'Crispy', section: 'Salads' });
    assert.equal(dish.name, 'Crispy');
    assert.ok(dish.plate.some((part) => part.ingredientId === 'mixedGreens'));
    assert.ok(plateOf('Buffalo chicken', { section: 'Pizza' }).pizzaCrust);
  });

  test('a main that lists no meat is not given any', () => {
    for (const name of ['Cauliflower', 'Autumn glow']) {
      const dish = estimateDish({ name, description: 'squash, tahini, pomegranate', section: 'Mains' });
      assert.equal(dish.course, 'main');
      assert.ok(midpoint(dish, 'protein') < 20);
    }
  });

  test('a vegetable cooked like meat takes its place', () => {
    for (const name of ['Cauliflower shawarma', 'Coliflor al churrasco'])
      assert.ok(midpoint(estimateDish({ name }), 'protein') < 25);
  });

  test('a plain meat gets rice where the cooking is East Asian', () => {
    assert.ok(plateOf('Minted chicken', { description: 'wok tossed with soy sauce' }).rice);
  });

  test('slips, lost spaces and capitals give the same plate', () => {
    for (const name of ['CHICKEN TIKKA MASALA', 'Chlcken Tikka MasaIa', 'ChickenTikkaMasala']) {
      assert.deepEqual(plateOf(name), plateOf('Chicken tikka masala'));
    }
  });
});

describe('sizes and preparation', () => {
  for (const [smaller, larger] of [
    ['Sirloin 6 oz', 'Sirloin 12 oz'],
    ['Rumpsteak 200 g', 'Rumpsteak 350 g'],
    ['10" cheese pizza', '16" cheese pizza'],
    ['Buffalo wings (6 pc)', 'Buffalo wings (12 pc)'],
    ['Half rack of ribs', 'Full rack of ribs'],
    ['Cheeseburger', 'Double cheeseburger'],
    ['Kids spaghetti bolognese', 'Spaghetti bolognese'],
    ['Clam chowder, cup', 'Clam chowder, bowl'],
    ['Side Caesar salad', 'Caesar salad'],
    ['Grilled haddock sandwich', 'Fried haddock sandwich'],
  ]) {
    test(`${smaller} has less than ${larger}`, () => assert.ok(kcal(smaller) < kcal(larger)));
  }

  test("a dish's number on the menu is not a count", () =>
    assert.equal(kcal('12. Buffalo wings'), kcal('Buffalo wings')));
});

describe('course', () => {
  const expectCourse = (courses, items) => {
    for (const [name, section] of items) {
      test(`${name} is ${courses.join(' or ')}`, () =>
        assert.ok(courses.includes(estimateDish({ name, section }).course)));
    }
  };
  expectCourse(
    ['drink'],
    [
      ['Pinot Noir'],
      ['Mango lassi'],
      ['Oreo shake'],
      ['Diet Coke', 'Burgers'],
      ['Night Owl', 'Cocktails'],
      ['Wild Turkey', 'Spirits'],
      ['珍珠奶茶'],
    ],
  );
  expectCourse(['extra'], [['Add bacon'], ['Ranch dressing'], ['Avocado', 'Toppings']]);
  expectCourse(
    ['main', 'starter'],
    [
      ['Margarita Pizza'],
      ['Pizza Corona'],
      ["Red's double", 'Burgers'],
      ['Margarita', 'Pizza'],
      ['Beer-battered cod'],
      ['Penne vodka'],
      ['Shrimp cocktail'],
      ['Pesto', 'Pasta'],
      ['Extra crispy chicken'],
      ['Meatball sub'],
    ],
  );
  expectCourse(['dessert'], [['Coffee cake'], ['Green tea ice cream'], ['Nonna’s secret', 'Dolci']]);
  expectCourse(['side'], [['Fries'], ['Broccoli', 'Sides']]);

  test('a meal under a drinks heading is still a meal', () => {
    assert.equal(
      estimateDish({ name: 'The Tavern', description: 'two eggs, toast, potatoes', section: 'Beverages' }).course,
      'main',
    );
  });

  test('the layout can settle it', () =>
    assert.equal(estimateDish({ name: 'Chicken', course: 'extra' }).course, 'extra'));
});

describe('confidence', () => {
  test('an unknown name falls back on its description, then its heading, with a wider range', () => {
    const known = estimateDish({ name: 'Lasagna' });
    const described = estimateDish({ name: 'Zorblax', description: 'lasagna with basil' });
    const headed = estimateDish({ name: 'Zorblax', section: 'Soups' });
    assert.deepEqual([known.confidence, described.confidence, headed.confidence], ['medium', 'low', 'low']);
    assert.ok(described.kcalMax / described.kcalMin > known.kcalMax / known.kcalMin);
    assert.match(headed.uncertainty[0], /typical soup/);
  });

  test('printed calories become the midpoint, and the macros follow', () => {
    const dish = estimateDish({ name: 'Cheeseburger', printedKcal: { min: 655, max: 655 } });
    assert.deepEqual([midpoint(dish, 'kcal'), dish.confidence], [655, 'high']);
    const fromMacros = 4 * midpoint(dish, 'protein') + 4 * midpoint(dish, 'carb') + 9 * midpoint(dish, 'fat');
    assert.ok(Math.abs(fromMacros - 655) < 35);
  });

  test('a printed range is kept as it is', () => {
    const { kcalMin, kcalMax } = estimateDish({ name: 'Burrito', printedKcal: { min: 850, max: 1150 } });
    assert.deepEqual([kcalMin, kcalMax], [850, 1150]);
  });
});

test('any text gives a valid dish whose plate agrees with its figures', () => {
  fc.assert(
    fc.property(menuItems, (item) => {
      const dish = estimateDish(item);
      dishSchema.parse({ ...dish, id: 'dish', fitScore: null, excludedBy: [] });
      assert.deepEqual([dish.name, dish.description, dish.section], [item.name, item.description, item.section]);
      assert.ok(dish.uncertainty.length >= 1 && dish.uncertainty.length <= 3);
      assert.deepEqual(Object.keys(dish.tagReasons).sort(), [...dish.tags, ...dish.possibleTags].sort());
      assert.ok(midpoint(dish, 'kcal') < 12_000);
      const plate = nutrientsOf(dish.plate);
      for (const nutrient of NUTRIENTS)
        assert.ok(Math.abs(midpoint(dish, nutrient) - plate[nutrient]) <= (nutrient === 'kcal' ? 5 : 0.25));
    }),
    { seed: 1, numRuns: 1500 },
  );
});

test('an endless description is read only so far', () => {
  const description = 'bacon, '.repeat(500_000);
  assert.deepEqual(plateOf('Salad', { description }), plateOf('Salad', { description: description.slice(0, 5000) }));
});

test('an entry can be estimated without its sides', () => {
  const burger = DISHES.find(({ name }) => name === 'Cheeseburger');
  const [alone, served] = [false, true].map((withSides) => estimateEntry(burger, { withSides }));
  assert.ok(!alone.plate.some((part) => part.ingredientId === 'fries'));
  assert.ok(midpoint(alone, 'kcal') < midpoint(served, 'kcal'));
  assert.deepEqual(alone.tags, ['dairy']);
});

test('the docs state the accuracy that the app shows', () => {
  const docs = readFileSync(new URL('../../../docs/estimates.md', import.meta.url), 'utf8');
  const stated = (label) =>
    Math.round(Number(new RegExp(`^\\| ${label}[^|]*\\| *([\\d.,]+)`, 'm').exec(docs)[1].replace(',', '')));
  assert.deepEqual(
    {
      kcalErrorPercent: stated('Calories, median error  '),
      proteinErrorPercent: stated('Protein, median error'),
      rangeCoveragePercent: stated('Published calories inside'),
      mediumConfidenceErrorPercent: stated('Calories, median error at medium'),
      lowConfidenceErrorPercent: stated('Calories, median error at low'),
      dishCount: stated('Dishes measured'),
      restaurantCount: stated('Restaurants measured'),
    },
    ESTIMATE_ACCURACY,
  );
});
