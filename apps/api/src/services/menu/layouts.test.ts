import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { midpoint } from '@menu-calories/core';
import { renderPage, SAMPLE_MENU, setColumn } from '../../testing/renderMenu';
import { namesIn, scan, scanSections } from './testing/scan';

const [STARTERS, MAINS] = SAMPLE_MENU;
const items = (...rows) => rows.map(([name, price, description]) => ({ name, price, description }));
const scanTexts = async (texts, width = 1000, height = 900) => scan(await renderPage(texts, width, height));

describe('layouts', () => {
  it('keeps each description and heading with its own dish in two columns', async () => {
    const texts = [
      ...setColumn([STARTERS], { right: 640 }).texts,
      ...setColumn([MAINS], { left: 680, right: 1340 }).texts,
    ];
    const { names, dish } = await scanTexts(texts, 1400, 640);
    assert.deepEqual(names.toSorted(), namesIn([STARTERS, MAINS]).toSorted());
    assert.deepEqual(
      [dish('Chicken Satay').section, dish('Chicken Satay').description],
      ['Starters', 'Grilled skewers with peanut sauce'],
    );
    assert.equal(dish('Beef Burger').section, 'Mains');
  });

  it('reads a centred menu with no prices, and finds a dish that it does not know', async () => {
    const dishes = [
      ...MAINS.items.slice(0, 4),
      { name: 'Zorvath Kelim', description: 'A recipe from our grandmother' },
    ];
    const texts = dishes.flatMap(({ name, description }, at) => [
      { text: name, x: 500, y: 130 + at * 95, size: 26, bold: true, align: 'centre' },
      { text: description, x: 500, y: 167 + at * 95, size: 19, align: 'centre' },
    ]);
    const { names } = await scanTexts(
      [{ text: 'SUPPER', x: 500, y: 40, size: 44, align: 'centre' }, ...texts],
      1000,
      650,
    );
    assert.deepEqual(
      names,
      dishes.map((dish) => dish.name),
    );
  });

  it('parts a name from a description on the same line', async () => {
    const rows = items(
      ['Frittata - eggs, spinach, onion and feta cheese', '8.50'],
      ['Club Sandwich - turkey, bacon, lettuce and tomato', '9.50'],
      ['Tuna Melt - with cheddar and pickles on rye', '9.00'],
      ['Pancakes - served with maple syrup and berries', '7.00'],
    );
    const texts = rows.flatMap(({ name, price }, at) => [
      { text: name, x: 60, y: 120 + at * 50 },
      { text: price, x: 940, y: 120 + at * 50, align: 'right' },
    ]);
    const { names, dish } = await scanTexts(
      [{ text: 'LUNCH', x: 60, y: 40, size: 38, bold: true }, ...texts],
      1000,
      380,
    );
    assert.deepEqual(names, ['Frittata', 'Club Sandwich', 'Tuna Melt', 'Pancakes']);
    assert.match(dish('Club Sandwich').description, /^turkey, bacon/);
  });

  it('reads a dish of a protein grid once, as possibly any of its proteins', async () => {
    const columns = [520, 680, 840];
    const titles = ['Chicken', 'Pork', 'Shrimp'].map((text, at) => ({
      text,
      x: columns[at],
      y: 110,
      size: 20,
      align: 'centre',
    }));
    const dishes = ['Fried Rice', 'Lo Mein', 'Chop Suey', 'Green Curry'];
    const rows = dishes.flatMap((text, row) => [
      { text, x: 60, y: 160 + row * 48, bold: true },
      ...columns.map((x, at) => ({ text: `${9 + at}.50`, x, y: 160 + row * 48, align: 'centre' })),
    ]);
    const { names, flags } = await scanTexts(
      [{ text: 'From the Wok', x: 60, y: 40, size: 38, bold: true }, ...titles, ...rows],
      1000,
      400,
    );
    assert.deepEqual(names, dishes);
    assert.ok(flags('Chop Suey').includes('pork') && flags('Chop Suey').includes('seafood'));
  });

  it('keeps drinks, with their course', async () => {
    assert.equal((await scanSections(...SAMPLE_MENU)).dish('Lemonade').course, 'drink');
  });
});

describe('figures and marks', () => {
  it('takes printed calories in each form as the midpoint', async () => {
    const printed = [
      ['Chicken Wrap', '650 Cal'],
      ['Beef Burrito', '2720 kJ'],
      ['Tuna Salad', '2720 kJ / 650 kcal'],
      ['Rib Platter', '1,050 Cal'],
      ['Chicken Tenders', '400/550 Cal'],
      ['Loaded Nachos', 'Cal 850-1150'],
    ];
    const { dishes, names } = await scanSections({ heading: 'Mains', items: items(...printed) });
    assert.deepEqual(
      names,
      printed.map(([name]) => name),
    );
    assert.deepEqual(
      dishes.map((dish) => midpoint(dish, 'kcal')),
      [650, 650, 650, 1050, 475, 1000],
    );
    assert.deepEqual(
      dishes.slice(4).map((dish) => [dish.kcalMin, dish.kcalMax]),
      [
        [400, 550],
        [850, 1150],
      ],
    );
    assert.ok(dishes.every((dish) => dish.confidence === 'high'));
  });

  it('reads bare figures under a "Cal" heading as calories', async () => {
    const { texts } = setColumn([
      {
        heading: 'Sandwiches',
        items: items(['Turkey Club', '$9.50'], ['Tuna Melt', '$8.50'], ['Veggie Wrap', '$8.00']),
      },
    ]);
    const column = ['Cal', '650', '720', '480'].map((text, at) => ({ text, x: 720, y: 60 + at * 49 }));
    const { dishes } = await scanTexts([...texts, ...column], 1000, 320);
    assert.deepEqual(
      dishes.map((dish) => midpoint(dish, 'kcal')),
      [650, 720, 480],
    );
  });

  it('keeps prices, numbers and marks out of names and out of calories', async () => {
    const rows = items(
      ['Caesar Salad', '12/16'],
      ['Wiener Schnitzel', '12,50'],
      ['Mutton Biryani', '530/-'],
      ['Steamed Lobster', 'M.P.'],
      ['C15. Sesame Chicken', '9.95'],
      ['Roast Potatoes (GF)', '5.00'],
      ['Steak Tartare*', '14.00'],
    );
    const { dishes, names } = await scanSections({ heading: 'Dinner', items: rows });
    assert.deepEqual(names, [
      'Caesar Salad',
      'Wiener Schnitzel',
      'Mutton Biryani',
      'Steamed Lobster',
      'Sesame Chicken',
      'Roast Potatoes',
      'Steak Tartare',
    ]);
    assert.ok(dishes.every((dish) => dish.confidence !== 'high'));
  });

  it('tags a dish from its mark, by the legend or with none, and from a note on the page', async () => {
    const curries = { heading: 'Curries', items: items(['Chana Masala', '9.00'], ['Aloo Gobi', '9.00']) };
    const { texts, bottom } = setColumn([
      curries,
      {
        heading: 'Grill',
        items: items(['Roast Chicken (K)', '14.00'], ['Sirloin Steak (N)', '19.00'], ['Baked Potato', '6.00']),
      },
    ]);
    const footer = ['(K) contains pork   (V) vegetarian', 'All curries contain cashew'].map((text, at) => ({
      text,
      x: 60,
      y: bottom + 30 + at * 50,
      size: 18,
    }));
    const { dish, flags, names } = await scanTexts([...texts, ...footer], 1000, bottom + 150);
    assert.equal(names.length, 5);
    assert.ok(dish('Roast Chicken').tags.includes('pork'));
    assert.ok(flags('Sirloin Steak').includes('nuts'));
    assert.ok(dish('Aloo Gobi').tags.includes('nuts'));
    assert.ok(!flags('Baked Potato').includes('nuts'));
  });
});

describe('what is not a dish, and what belongs to one', () => {
  it('leaves out advice, an address, a fee and a basket', async () => {
    const { texts, bottom } = setColumn([MAINS], { right: 800 });
    const footer = ['Adults need around 2000 kcal a day', '14 Harbour Street, Portsmouth', 'Delivery fee $2.99'].map(
      (text, at) => ({ text, x: 60, y: bottom + 20 + at * 40, size: 18 }),
    );
    const basket = [
      ['Your basket'],
      ['1x Beef Burger', '$16.00'],
      ['1x Onion Rings', '$5.00'],
      ['Subtotal', '$21.00'],
      ['Total', '$23.99'],
    ].flatMap(([text, price], at) => [
      { text, x: 920, y: 60 + at * 50, size: 20, bold: !price },
      ...(price ? [{ text: price, x: 1340, y: 60 + at * 50, size: 20, align: 'right' }] : []),
    ]);
    assert.deepEqual((await scanTexts([...texts, ...footer, ...basket], 1400, bottom + 160)).names, namesIn([MAINS]));
  });

  it('lists an add-on as an extra, and does not tag a dish with a paid one', async () => {
    const rows = items(
      ['Garden Salad', '$9', 'Lettuce, tomato, cucumber, olive oil. Add shrimp $7'],
      ['Chicken Sandwich', '$11', 'Grilled, with lettuce and tomato'],
      ['ADD BACON', '100 Cal'],
      ['Beef Burger', '$13', 'With pickles and onion'],
    );
    const { dish, flags } = await scanSections({ heading: 'Lunch', items: rows });
    assert.equal(dish('ADD BACON').course, 'extra');
    assert.ok(!flags('Garden Salad').includes('seafood'));
  });

  it('shows a name as read and estimates it by its section', async () => {
    const { dish } = await scanSections({
      heading: 'Salads',
      items: items(['Cobb', '11.00'], ['Crispy', '10.00'], ['Garden', '8.00'], ['Greek', '9.00']),
    });
    assert.ok(dish('Crispy').plate.some((part) => /lettuce|salad|greens/.test(part.name)));
  });

  it("gives a heading's note to every dish under it and to no other", async () => {
    const combos = {
      heading: 'Combination Plates',
      note: 'Served with pork fried rice',
      items: items(['Sesame Chicken', '10.95'], ['Beef with Broccoli', '10.95']),
    };
    const { dish, flags } = await scanSections(combos, {
      heading: 'Sides',
      items: items(['Steamed Broccoli', '4.00'], ['Edamame', '4.00']),
    });
    for (const name of namesIn([combos]))
      assert.ok(dish(name).tags.includes('pork') && dish(name).plate.some((part) => /rice/.test(part.name)), name);
    assert.ok(!flags('Edamame').includes('pork'));
  });

  it('counts what a cut-off description may hide', async () => {
    const rows = items(
      ['Garden Salad', undefined, 'Lettuce, cucumber, lime, crushed pea...'],
      ['Tomato Soup', undefined, 'Roasted tomatoes with basil'],
      ['Beef Burger', undefined, 'With pickles and onion'],
    );
    assert.ok((await scanSections({ heading: 'Popular', items: rows })).flags('Garden Salad').includes('nuts'));
  });
});
