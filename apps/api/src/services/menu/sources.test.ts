import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { textKey } from '@menu-calories/core';
import { renderPage } from '../../testing/renderMenu';
import { scan, scanSections } from './testing/scan';

const GREY = '#666666';
const DISHES = [
  ['Chicken Shawarma Bowl', 'Saffron rice, garlic sauce, pickled turnip...'],
  ['Falafel Wrap', 'Hummus, tomato, cucumber and tahini'],
  ['Lamb Kofta Plate', 'Two skewers with salad and flatbread'],
  ['Lentil Soup', 'With cumin and lemon'],
];
const CHROME = [
  { text: '9:41', x: 40, y: 20 },
  { text: 'Cedar Kitchen', x: 40, y: 90, size: 44, bold: true },
  { text: '4.7 (1,200+ ratings) 1.2 mi', x: 40, y: 160, colour: GREY },
  { text: '$0 delivery fee', x: 40, y: 205, colour: GREY },
  { text: '25-35 min', x: 420, y: 205, colour: GREY },
  ...['Most Ordered', 'Wraps', 'Plates', 'Drinks'].map((text, at) => ({ text, x: [40, 280, 430, 580][at], y: 280 })),
  { text: 'Most Ordered', x: 40, y: 370, size: 36, bold: true },
];

describe('delivery-app screenshots', () => {
  const screenshot = async (texts) => scan(await renderPage([...CHROME, ...texts], 740, 1300, '#ffffff'));

  it('a list, without its tabs, ratings and fees', async () => {
    const { names, dishes } = await screenshot(
      DISHES.flatMap(([name, description], at) => [
        { text: name, x: 40, y: 470 + at * 190, size: 28, bold: true },
        { text: description, x: 40, y: 515 + at * 190, colour: GREY },
        { text: `$1${at}.50 • ${540 + 100 * at} Cal.`, x: 40, y: 558 + at * 190 },
      ]),
    );
    assert.deepEqual(
      names,
      DISHES.map(([name]) => name),
    );
    assert.deepEqual(
      dishes.map((dish) => (dish.kcalMin + dish.kcalMax) / 2),
      [540, 640, 740, 840],
    );
  });

  it('a grid, with names that wrap or are cut off', async () => {
    const tiles = [
      ['Chicken Shawarma', 'Bowl'],
      ['Falafel Wrap'],
      ['Lamb Kofta Plate'],
      ['Grilled Halloumi and', 'Roasted Vegetab...'],
    ];
    const { names } = await screenshot(
      tiles.flatMap((lines, at) =>
        [...lines, `$1${at}.50`].map((text, row) => ({
          text,
          x: 40 + (at % 2) * 360,
          y: 690 + (at >> 1) * 400 + row * 38,
          size: 26,
          bold: row < lines.length,
        })),
      ),
    );
    assert.deepEqual(names.toSorted(), [
      'Chicken Shawarma Bowl',
      'Falafel Wrap',
      'Grilled Halloumi and Roasted Vegetab…',
      'Lamb Kofta Plate',
    ]);
  });
});

describe('languages', () => {
  const MENUS = {
    Spanish: ['Entradas', 'Gambas al Ajillo', 'Tortilla de Patatas', 'Chorizo a la Sidra'],
    French: ['Plats', 'Moules Frites', 'Confit de Canard', 'Quiche Lorraine'],
    Italian: ['Primi', 'Spaghetti alle Vongole', 'Risotto ai Funghi', 'Bucatini Amatriciana'],
    German: ['Hauptgerichte', 'Forelle mit Kartoffeln', 'Rinderroulade', 'Schweinebraten'],
    Portuguese: ['Pratos', 'Bacalhau com Natas', 'Frango Assado', 'Carne de Porco'],
    Dutch: ['Hoofdgerechten', 'Gebakken Kabeljauw', 'Biefstuk met Friet', 'Pannenkoek met Spek'],
  };
  for (const [language, [heading, ...names]] of Object.entries(MENUS)) {
    it(`${language}: finds the dishes, the seafood and the pork`, async () => {
      const { dishes } = await scanSections({ heading, items: names.map((name) => ({ name, price: '14,50' })) });
      assert.deepEqual(
        dishes.map((dish) => textKey(dish.name)),
        names.map(textKey),
      );
      assert.ok(dishes[0].tags.includes('seafood') && dishes[2].tags.includes('pork'));
    });
  }
});
