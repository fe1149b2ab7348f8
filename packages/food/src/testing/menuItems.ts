import fc from 'fast-check';
import { DISHES, INGREDIENTS } from '../data';

const FRAGMENTS =
  'with|no|or|and|add|vegan|kids|double|half|fried|served with|12 oz|999 lb|0 g|30 pc|1/2|14"|$|,|.|(|)|…|constructor|__proto__'.split(
    '|',
  );

const piece = fc.oneof(
  fc.constantFrom(...DISHES.map(({ name }) => name)),
  fc.constantFrom(...Object.values(INGREDIENTS).map(({ name }) => name)),
  fc.constantFrom(...FRAGMENTS),
  fc.string({ unit: 'grapheme', maxLength: 8 }),
);
const text = (maxLength) => fc.array(piece, { maxLength }).map((pieces) => pieces.join(' '));

/** Menu items that jumble dishes, ingredients, sizes, small words and noise. */
export const menuItems = fc.record(
  { name: text(4), description: text(12), section: text(2) },
  { requiredKeys: ['name'] },
);
