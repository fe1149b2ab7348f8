import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { DISHES } from '../data';
import { estimateDish } from '../estimate';

const itemOf = (item) => (typeof item === 'string' ? { name: item } : item);
const salad = (description, more = {}) => ({
  name: 'Salad',
  description: `lettuce, tomato, cucumber, ${description}`,
  ...more,
});

function statusOf(item, key) {
  const { tags, possibleTags } = estimateDish(itemOf(item));
  return tags.includes(key) ? 'contains' : possibleTags.includes(key) ? 'possible' : 'absent';
}

/** `flagged` stands for either of the two that keep a dish out. */
function expectAll(status, key, items) {
  for (const item of items) {
    test(`${key} is ${status} in ${JSON.stringify(item)}`, () => {
      const found = statusOf(item, key);
      assert.equal(status === 'flagged' && found !== 'absent' ? status : found, status);
    });
  }
}

describe('words and dishes that hold a key', () => {
  expectAll('contains', 'pork', [
    salad('bacon'),
    salad('chorizo'),
    salad('pancetta'),
    salad('lardons'),
    'Penne carbonara',
  ]);
  expectAll('contains', 'nuts', ['Gnocchi with pesto', 'Beef satay', 'Warm baklava']);
  expectAll('contains', 'seafood', ['Chicken Caesar', 'Thai green curry', salad('dashi')]);
  expectAll('contains', 'dairy', [salad('buttermilk'), salad('ghee')]);
});

describe('in other languages', () => {
  expectAll('contains', 'pork', [
    'Lomo de cerdo',
    'Filet de porc',
    'Stinco di maiale',
    'Schweinerückensteak',
    'Carne de porco',
    'Varkenshaassaté',
    '紅燒豬肉',
    '豚丼',
  ]);
  expectAll('contains', 'seafood', [
    'Arroz con gambas',
    'Tartare de thon',
    'Räucherlachsbrötchen',
    'Garnalensoep',
    '蝦餃',
    'えび天',
  ]);
  expectAll('contains', 'dairy', ['Ziegenkäsetaler', 'Geitenkaassalade', 'Bolo com requeijão', '芝士焗飯']);
  expectAll('contains', 'nuts', ['Haselnusstorte', 'Tarta de almendras', 'Kip met pindasaus', '花生湯圓']);
});

describe('through reading slips', () => {
  expectAll('flagged', 'seafood', ['Sa1mon bowl', 'GRILLEDSHRIMPTACOS', salad('lobsler'), salad('sal mon')]);
  expectAll('flagged', 'pork', [salad('harn'), salad('ba con'), salad('proscuito'), 'Jamon lberico']);
  expectAll('flagged', 'nuts', [salad('alrnonds'), salad('toastedwalnuts'), salad('pistacios')]);
  expectAll('flagged', 'dairy', [salad('mozarela'), salad('sour crem'), 'Kasespatzle']);
});

describe('words that only look like a key', () => {
  expectAll('absent', 'pork', [
    'Hamburger',
    salad('zucchini bacon'),
    salad('turkey bacon'),
    'Beef short ribs',
    'Pâtes au pistou',
  ]);
  expectAll('absent', 'nuts', [salad('butternut'), salad('nutmeg'), salad('coconut milk'), salad('water chestnuts')]);
  expectAll('absent', 'dairy', [
    salad('butternut'),
    salad('coconut milk'),
    salad('apple butter'),
    salad('peanut butter'),
    salad('even better olives'),
  ]);
  expectAll('absent', 'seafood', [salad('oyster mushroom'), salad('crab apple'), salad('fromage râpé')]);
  expectAll('flagged', 'pork', ['Turkey bacon club', 'Chicken bacon ranch wrap', salad('roast beef ham and mustard')]);
  expectAll('contains', 'dairy', ['Coconut cream pie', 'Coconut ice cream']);
  expectAll('absent', 'pork', [salad('lobster meat')]);
  expectAll('contains', 'nuts', [salad('peanut butter'), salad('almond milk')]);
});

describe('what is unsure is possible', () => {
  expectAll('possible', 'seafood', [salad('chicken or shrimp'), salad('choice of tofu, salmon, beef')]);
  for (const key of ['pork', 'seafood', 'dairy', 'nuts']) expectAll('possible', key, ['Zorblax', '']);
  expectAll('possible', 'nuts', [salad('crushed pea…'), salad('may contain almonds')]);
  expectAll('possible', 'pork', ['Lumberjack burger', 'Soup of the day', 'Meat pie', 'Mixed meat kebab']);
  expectAll('possible', 'seafood', [{ name: 'Seared quillback', description: 'corn, tomato, basil' }]);
});

describe('paid add-ons', () => {
  expectAll('absent', 'seafood', [
    salad('add shrimp $7'),
    salad('olives. Add chicken 4, shrimp 6, salmon 8'),
    salad('shrimp +5'),
  ]);
  expectAll('contains', 'nuts', [
    salad('add shrimp $7 served with pecans'),
    salad('we add pecans to every bowl 12.50'),
  ]);
  expectAll('contains', 'pork', [
    'Add bacon',
    { name: 'The Don', description: 'toasted sub piled with ham and peppers 12.99' },
  ]);
});

describe('negations clear only what they name', () => {
  expectAll('absent', 'dairy', [salad('no cheese'), 'Greek salad without feta', salad('sans fromage')]);
  expectAll('absent', 'nuts', [salad('peanut-free dressing'), salad('no nuts or cheese')]);
  expectAll('contains', 'pork', [
    salad('no cheese, bacon'),
    'No. 5 pork belly',
    { name: 'Frango', description: 'enrolado no bacon' },
  ]);
  expectAll('flagged', 'nuts', [
    salad('available without peanuts'),
    salad('with or without walnuts'),
    salad('peanut-free, cashews'),
  ]);
  expectAll('contains', 'dairy', ['Caesar salad, no croutons', salad('lactose-free milk')]);
});

describe('diet words and marks clear only what they say', () => {
  expectAll('absent', 'seafood', [
    'Vegan fish and chips',
    'Vegetarian pad thai',
    { name: 'Green curry', marks: [{ code: 'VG' }] },
  ]);
  expectAll('absent', 'dairy', ['Vegan lasagna', { name: 'Pancakes', marks: [{ code: 'DF' }] }]);
  expectAll('flagged', 'nuts', ['Vegan pad thai', salad('vegan cheese')]);
  expectAll('contains', 'pork', [
    salad('vegan mayo, bacon'),
    'Carbonara (GF)',
    { name: 'Carbonara', description: 'vegan option available' },
  ]);
  expectAll('flagged', 'dairy', [
    { name: 'Lasagna', marks: [{ code: 'V' }] },
    { name: 'Lasagna', marks: [{ code: 'VE*' }] },
  ]);
  expectAll('flagged', 'seafood', [
    salad('tuna', { marks: [{ code: 'VE' }] }),
    { name: 'Pad thai', section: 'Non-vegetarian' },
  ]);
});

describe("the menu's marks, notes and headings", () => {
  expectAll('contains', 'nuts', [
    salad('olives', { marks: [{ code: 'N', meaning: 'contains nuts' }] }),
    { name: 'Chicken madras', notes: ['All curries contain cashew'] },
  ]);
  expectAll('contains', 'dairy', [salad('olives', { marks: [{ code: '7', meaning: 'Milch und Laktose' }] })]);
  expectAll('possible', 'nuts', [
    salad('olives (N)'),
    salad('olives', { marks: [{ code: 'H' }] }),
    salad('olives', { marks: [{ code: '8' }] }),
  ]);
  expectAll('absent', 'nuts', [salad('olives', { marks: [{ code: 'N', meaning: 'new' }] })]);
  expectAll('contains', 'pork', [{ name: 'Lemon chicken', notes: ['Served with pork fried rice'] }]);
  expectAll('contains', 'seafood', [{ name: 'House special', section: 'Seafood' }]);
  expectAll('absent', 'seafood', [{ name: 'Grilled chicken sandwich', section: 'Chicken & Fish' }]);
});

test('each key has a reason, in the words of the menu where it names the food', () => {
  const { tagReasons } = estimateDish({ name: 'Pad see ew', description: 'with bacon' });
  assert.equal(tagReasons.pork, 'bacon');
  assert.match(tagReasons.seafood, /^usually made with .*sauce/);
});

test('a bare word counts beside any dish, in any field', () => {
  const words = fc.constantFrom(
    ['pancetta', 'pork'],
    ['prawns', 'seafood'],
    ['mascarpone', 'dairy'],
    ['hazelnuts', 'nuts'],
  );
  const placements = fc.constantFrom(
    (name, word) => ({ name: `${name} with ${word}` }),
    (name, word) => ({ name, description: `${word}, parsley` }),
    (name, word) => ({ name, notes: [`All served with ${word}`] }),
    (name, word) => ({ name, marks: [{ code: 'X', meaning: word }] }),
  );
  const meaty = DISHES.filter(({ name }) => !/vegan|vegetarian|plant/i.test(name));
  fc.assert(
    fc.property(
      fc.constantFrom(...meaty),
      words,
      placements,
      ({ name }, [word, key], place) => statusOf(place(name, word), key) !== 'absent',
    ),
    { seed: 1, numRuns: 1500 },
  );
});
