import * as fc from 'fast-check';
import { parseFeetAndInches, parseGrams, parseHeight, parseKcal, parseWeight, roundTo, toPounds } from './typedNumbers';

test.each([
  '2000',
  '2,000',
  '2.000',
  '2 000',
  '2\u202f000',
  '2’000',
  ' 2000 kcal ',
  '2000Cal',
  '２０００',
  '٢٠٠٠',
  '۲۰۰۰',
  '2,000.0',
  '2.000,0',
])('%s is 2000 kcal', (typed) => expect(parseKcal(typed)).toBe(2000));

test.each(['72,5', '72.5', '72,500', '72.5 kg', '72,5KG', '٧٢٫٥'])('%s is 72.5 kg', (typed) => {
  expect(parseWeight(typed, 'kg')).toBe(72.5);
});

test.each(['', ' ', '.', '7o', '-5', '1e3', '0x10', '1,2,3', '20 00', 'Infinity', '5 kg'])(
  '"%s" is no figure',
  (typed) => {
    expect([parseKcal(typed), parseGrams(typed)]).toEqual([undefined, undefined]);
  },
);

test('a typed unit wins over the field’s', () => {
  expect([parseWeight('160 lb', 'kg'), parseWeight('70 kg', 'lb')]).toEqual([72.57, 70]);
});

test.each(['180', '180 cm', '1,80', '1.8 m'])('%s is 180 cm', (typed) => expect(parseHeight(typed)).toBe(180));

test.each([
  ['5', '11'],
  ['5 ft', '11 in'],
  ['5 ft 11 in', ''],
  [`5'11"`, ''],
  ['5’11”', ''],
  ['', '71'],
])('%s and %s are 180.3 cm', (feet, inches) => expect(parseFeetAndInches(feet, inches)).toBe(180.3));

test.each([
  ['5.11', ''],
  ['5', '13'],
  [`5'11"`, '2'],
])('%s and %s are not guessed at', (feet, inches) => expect(parseFeetAndInches(feet, inches)).toBeUndefined());

test('any weight in pounds reopens as it was typed', () => {
  const reopens = (tenths) => roundTo(toPounds(parseWeight(String(tenths / 10), 'lb')), 1) === tenths / 10;
  fc.assert(fc.property(fc.integer({ min: 670, max: 6610 }), reopens), { seed: 1, numRuns: 1000 });
});

test('calories read the same in every locale’s notation', () => {
  const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'ar-EG', 'fa-IR');
  const reads = (kcal, name) => parseKcal(kcal.toLocaleString(name)) === kcal;
  fc.assert(fc.property(fc.integer({ min: 0, max: 10_000 }), locale, reads), { seed: 1, numRuns: 500 });
});
