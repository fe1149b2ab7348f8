import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addUtcMonths, quotaPeriodAt } from './quotaPeriod';

process.env.TZ = 'Pacific/Auckland';

const iso = (time: number) => new Date(time).toISOString();
const DAY_MS = 86_400_000;

test('months are counted from the purchase, in UTC whatever the local zone', () => {
  const purchase = Date.parse('2027-01-31T23:30:00Z');
  assert.deepEqual(
    [1, 2, 3, 12, 13].map((months) => iso(addUtcMonths(purchase, months))),
    ['2027-02-28', '2027-03-31', '2027-04-30', '2028-01-31', '2028-02-29'].map((day) => `${day}T23:30:00.000Z`),
  );
});

test('a clock that is behind the purchase sees the first month', () => {
  const purchase = Date.parse('2027-02-01T00:00:00Z');
  assert.deepEqual(quotaPeriodAt(purchase, purchase - 500), quotaPeriodAt(purchase, purchase));
});

test('periods hold their moment, last 28 to 31 days, and follow one another without a gap', () => {
  const purchases = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
  fc.assert(
    fc.property(purchases, fc.integer({ min: 0, max: 1500 * DAY_MS }), (purchase, elapsed) => {
      const { start, end } = quotaPeriodAt(purchase, purchase + elapsed);
      assert.ok(start <= purchase + elapsed && purchase + elapsed < end);
      assert.ok([28, 29, 30, 31].includes((end - start) / DAY_MS));
      assert.equal(quotaPeriodAt(purchase, end - 1).start, start);
      assert.equal(quotaPeriodAt(purchase, end).start, end);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
