import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { dishSchema, midpoint, textKey } from '@menu-calories/core';
import fc from 'fast-check';
import { layOut, readRuns } from './layout/layOut';
import { textOf } from './layout/run';
import { nameGuard } from './nameGuard';
import { interpretPages } from './interpretPages';
import { pageOf } from './testing/pageText';
import { readCalories } from './text/calories';
import { readLegendLine, readLegendList } from './text/marks';
import { trim } from './text/trimmings';

const SEEDED = { seed: 11, numRuns: 150 };
const NAMES = [
  'Chicken Tikka',
  'Pad Thai',
  'Fish & Chips',
  'Coq au Vin',
  'Wiener Schnitzel',
  'BEEF TACOS',
  'Chicken 65',
  '麻婆豆腐',
];
const column = (texts, more = {}) => texts.map((text, at) => ({ text, left: 100, y: 100 + 40 * at, ...more }));
const wordsOf = (text) => {
  const { start, end } = trim(text, new Map());
  return text.slice(start, end);
};

describe('trimming a line', () => {
  it('leaves exactly the name, whatever stands around it', () => {
    const before = fc.constantFrom('', '12. ', 'C15. ', '#4 ', '26A) ', '· ');
    const mark = fc.constantFrom('', ' (GF)', '*', ' (v, n)', ' VG', ' (A,C,G)', ' 8 oz', ' (6)');
    const leader = fc.constantFrom(' ', ' - ', ' ....... ', ' | ');
    const figure = fc.constantFrom(
      '$12',
      '12.50',
      '12,50 €',
      '6.90E',
      '£9.95',
      '12/16',
      '530/-',
      'M.P.',
      'USD 18.50',
      '5 000FCFA',
      '650 Cal',
      '$9 · 2720 kJ',
    );
    const property = fc.property(before, fc.constantFrom(...NAMES), mark, leader, figure, (...parts) =>
      assert.equal(wordsOf(parts.join('')), parts[1]),
    );
    fc.assert(property, SEEDED);
  });

  it('keeps numbers and letters that are part of a name', () => {
    for (const name of ['4 Fromages', '1/2 Slab', '40-Day Ribeye', '12 oz Sirloin', 'Combo A', 'Squid Fry (Koonthal)'])
      assert.equal(wordsOf(name), name);
  });

  it('takes a lone price for a price, not an item number', () => {
    for (const price of ['6.90E', '41.00 E', '8.oo', '12,50'])
      assert.equal(trim(price, new Map()).priceCount, 1, price);
  });

  it('passes on the codes that it takes off', () => {
    assert.deepEqual(trim('Gulasch A,C,G 9,90', new Map()).codes, ['A', 'C', 'G']);
    assert.deepEqual(trim('Dumplings (6) $8', new Map()).codes, []);
    assert.deepEqual(trim('Korma (8) $8', new Map([['8', 'nuts']])).codes, ['8']);
  });
});

describe('printed calories', () => {
  it('are read in any form, and never from a price', () => {
    const forms = [
      (kcal) => `${kcal} Cal`,
      (kcal) => `${kcal.toLocaleString('en')} calories`,
      (kcal) => `$9.50 ${kcal}kcal`,
      (kcal) => `$9 ${kcal} Cal.`,
      (kcal) => `Cal: ${kcal}`,
      (kcal) => (kcal < 100 ? `${kcal} Cal` : `12 - ${kcal} Cal`),
      (kcal) => `${Math.round(kcal * 4.184)} kJ`,
      (kcal) => `9999 kJ / ${kcal} kcal`,
    ];
    const property = fc.property(fc.integer({ min: 20, max: 2500 }), fc.constantFrom(...forms), (kcal, form) =>
      assert.deepEqual(readCalories(`Soup ${form(kcal)}`), { min: kcal, max: kcal }),
    );
    fc.assert(property, SEEDED);
    for (const text of ['Calamari 12', '12 Calzone', 'Local 650', 'Soup 12/16', '2 California rolls'])
      assert.equal(readCalories(text), undefined, text);
  });
});

describe('a legend', () => {
  it('is read on one line or as a list', () => {
    assert.deepEqual(readLegendLine('(N) contains nuts  (V) vegetarian'), [
      ['N', 'contains nuts'],
      ['V', 'vegetarian'],
    ]);
    assert.deepEqual(readLegendLine('D = Dairy'), [['D', 'Dairy']]);
    assert.deepEqual(
      readLegendLine('A Gluten, G Milch, H Schalenfrüchte').map(([code]) => code),
      ['A', 'G', 'H'],
    );
    assert.deepEqual(
      [...readLegendList(['1 Gluten', '7 Milk', '8 Nuts']).values()],
      [
        ['1', 'Gluten'],
        ['7', 'Milk'],
        ['8', 'Nuts'],
      ],
    );
  });

  it('is not a numbered list of dishes', () => {
    assert.deepEqual(readLegendLine('8 Fish Curry'), []);
    assert.equal(readLegendList(['1 Fish', '2 Pork', '3 Cheese']).size, 0);
  });
});

describe('settling the reading', () => {
  const settled = (page) => readRuns(page).runs.map((run) => textOf(run.letters));

  it("takes a doubtful letter's rival when that makes a food word, and keeps a sure misspelling", () => {
    const page = pageOf(column(['Grilled Chioken', 'Salmom Fillet', 'GrilledShrimp']));
    Object.assign(page.lines[0].glyphs[11], { confidence: 0.6, rival: 'c' });
    assert.deepEqual(settled(page), ['Grilled Chicken', 'Salmom Fillet', 'Grilled Shrimp']);
  });

  it('sets a page in one Chinese script', () => {
    assert.deepEqual(settled(pageOf(column(['红燒牛肉面', '酸辣湯', '魯肉飯']))), ['紅燒牛肉麵', '酸辣湯', '魯肉飯']);
    assert.deepEqual(settled(pageOf(column(['红烧牛肉面', '酸辣汤']))), ['红烧牛肉面', '酸辣汤']);
  });
});

describe('the name guard', () => {
  it('folds case, accents, spacing and wraps, and refuses a name that is not on the page', () => {
    const isOnPage = nameGuard(layOut(readRuns(pageOf(column(['CREME', 'BRULEE 7.00']))).runs, new Map()).all);
    assert.deepEqual(['Crème Brûlée', 'Creme Caramel', ''].map(isOnPage), [true, false, false]);
  });
});

describe('whole pages', () => {
  it("gives a tile its own calories when its neighbour's name runs a line longer", () => {
    const tile = (left, texts) => texts.map((text, row) => ({ text, left, y: 300 + 28 * row }));
    const page = pageOf([
      ...tile(40, ['Chicken Shawarma and', 'Rice Bowl', '$12.50 900 Cal']),
      ...tile(400, ['Falafel Wrap', '$9.50 500 Cal']),
    ]);
    const kcalOf = (pattern) =>
      midpoint(
        interpretPages([page]).dishes.find((dish) => pattern.test(dish.name)),
        'kcal',
      );
    assert.deepEqual([kcalOf(/Shawarma/), kcalOf(/Falafel/)], [900, 500]);
  });

  it('counts a bilingual item once', () => {
    const { dishes } = interpretPages([
      pageOf(
        column(['1. 宫保鸡丁 Kung Pao Chicken 12.50', '2. 麻婆豆腐 Mapo Tofu 10.50', '3. 回锅肉 House Special 13.50']),
      ),
    ]);
    assert.deepEqual(
      dishes.map((dish) => dish.name),
      ['Kung Pao Chicken', 'Mapo Tofu', 'House Special'],
    );
    assert.ok(dishes[2].tags.includes('pork'));
  });

  it('says so when the text is clear but in a script that it cannot read', () => {
    const garbled = column(
      ['Bopu co cMeTaHon', 'IIenbMeHu 450', 'CanaT OnuBbe', 'BapeHuKu 380', 'KoTneTa no-KueBcku'],
      { confidence: 0.7 },
    );
    assert.deepEqual(interpretPages([pageOf(garbled)]), { status: 'failed', cause: 'unreadable_script' });
  });

  it('gives valid dishes or a cause for any text anywhere, and invents no name', () => {
    const scrap = fc.oneof(
      fc.constantFrom(...NAMES, '$9', '12.', '(', ')', '...', '650 Cal', 'Total', ' - ', '(N)', 'with', 'Add', '😀'),
      fc.string({ unit: 'grapheme', maxLength: 8 }),
      fc.string({ maxLength: 6 }),
    );
    const line = fc.record({
      text: fc.array(scrap, { maxLength: 6 }).map((scraps) => scraps.join(' ')),
      left: fc.constantFrom(0, 100, 110, 600),
      y: fc.nat(700),
      height: fc.integer({ min: 1, max: 60 }),
      angle: fc.constantFrom(0, 0, 0, 0.05, 1.57),
    });
    let found = 0;
    const property = fc.property(
      fc.array(fc.array(line, { maxLength: 30, size: 'max' }), { minLength: 1, maxLength: 2 }),
      (typed) => {
        const pages = typed.map((lines) => pageOf(lines));
        const outcome = interpretPages(pages);
        if (outcome.status === 'failed') return assert.ok(outcome.cause);
        assert.equal(new Set(outcome.dishes.map((dish) => dish.id)).size, outcome.dishes.length);
        for (const dish of outcome.dishes) {
          found++;
          dishSchema.parse({ ...dish, fitScore: null, excludedBy: [] });
          const pageKey = textKey(
            readRuns(pages[dish.page])
              .runs.map((run) => textOf(run.letters))
              .join(''),
          );
          assert.ok(
            dish.name.split(' ').every((word) => [...textKey(word)].every((char) => pageKey.includes(char))),
            dish.name,
          );
        }
      },
    );
    fc.assert(property, { ...SEEDED, numRuns: 100 });
    assert.ok(found > 10);
  });
});
