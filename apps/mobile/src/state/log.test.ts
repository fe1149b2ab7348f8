import { dish } from '../testing/server';
import { entriesIn, restart, resume, settle } from '../testing/session';

const food = (kcalMin, kcalMax, more = {}) => ({
  source: 'menu',
  name: 'Salmon',
  ranges: dish('Salmon', kcalMin, kcalMax),
  ...more,
});
const eaten = (app) => 2000 - app.currentBudget().remainingKcal;
const dayTotals = (app) =>
  Object.fromEntries(app.groupByDay(entriesIn(app)).map(({ date, totals }) => [date, totals.kcal]));

function startAt(zone, moment) {
  setTimeZone(zone);
  jest.useFakeTimers({ now: new Date(moment) });
  return restart();
}

test('an evening meal in New York stays on its date after a flight to Los Angeles', async () => {
  let app = await startAt('America/New_York', '2027-01-06T20:30:00-05:00');
  await app.logFood(food(500, 700));
  expect(dayTotals(app)).toEqual({ '2027-01-06': 600 });

  for (const zone of ['America/Los_Angeles', 'Asia/Tokyo']) {
    setTimeZone(zone);
    app = await restart();
    expect(dayTotals(app)).toEqual({ '2027-01-06': 600 });
    expect(eaten(app)).toBe(zone === 'Asia/Tokyo' ? 0 : 600);
  }
});

test.each([
  ['2027-03-14T00:00:00-05:00', 23, '2027-03-15'],
  ['2027-11-07T00:00:00-04:00', 25, '2027-11-08'],
  ['2027-01-31T00:00:00-05:00', 24, '2027-02-01'],
])('open from %s, the day rolls over after %i hours', async (start, hours, tomorrow) => {
  const app = await startAt('America/New_York', start);
  await app.logFood(food(500, 700));
  jest.advanceTimersByTime(hours * 3_600_000 - 1);
  expect(eaten(app)).toBe(600);
  jest.advanceTimersByTime(1);
  expect(app.useToday.getState()).toBe(tomorrow);
  expect(eaten(app)).toBe(0);
});

test('the day rolls over when the app is resumed after midnight', async () => {
  const app = await startAt('America/New_York', '2027-03-13T23:50:00-05:00');
  await app.logFood(food(500, 700));
  jest.setSystemTime(new Date('2027-03-14T07:00:00-04:00'));
  await resume();
  expect(app.useToday.getState()).toBe('2027-03-14');
  expect(eaten(app)).toBe(0);
});

test('a double tap logs once, and a deliberate second tap logs again', async () => {
  const app = await startAt('UTC', '2027-01-06T12:00:00Z');
  await Promise.all([app.logFood(food(500, 700)), app.logFood(food(500, 700))]);
  expect(eaten(app)).toBe(600);
  jest.advanceTimersByTime(2000);
  await app.logFood(food(500, 700));
  expect(eaten(await restart())).toBe(1200);
});

test('an undone entry can be logged again at once, and a deleted one restored', async () => {
  const app = await startAt('UTC', '2027-01-06T12:00:00Z');
  await app.removeEntry(await app.logFood(food(500, 700)));
  expect(eaten(app)).toBe(0);
  const entry = await app.logFood(food(500, 700));
  await app.removeEntry(entry);
  await app.restoreEntry(entry);
  expect(entriesIn(await restart())).toEqual([entry]);
});

test('portions derive from the amounts at 1×', async () => {
  const app = await startAt('UTC', '2027-01-06T12:00:00Z');
  const entry = await app.logFood(food(400, 600, { portion: 1.5 }));
  expect(app.entryAmounts(entry)).toMatchObject({ kcal: 750, kcalMin: 600, kcalMax: 900, proteinG: 60 });
  await app.updateEntry(entry, { portion: 2 });
  expect(eaten(app)).toBe(1000);
  await app.updateEntry(entry, { portion: 1 });
  expect(eaten(app)).toBe(500);
});

test('editing yesterday, in another month, leaves today alone', async () => {
  let app = await startAt('UTC', '2027-01-31T12:00:00Z');
  const yesterdays = await app.logFood(food(500, 700));
  jest.setSystemTime(new Date('2027-02-01T12:00:00Z'));
  await app.logFood(food(300, 500));
  app = await restart();
  await app.updateEntry(yesterdays, { portion: 0.5 });
  await settle();
  expect(dayTotals(app)).toEqual({ '2027-01-31': 300, '2027-02-01': 400 });
});

test('the remainder goes below zero', async () => {
  const app = await startAt('UTC', '2027-01-06T12:00:00Z');
  await app.logFood(food(2200, 2200));
  expect(app.currentBudget().remainingKcal).toBe(-200);
});

test('an entry that could not be read back is refused, and the month stays readable', async () => {
  const app = await startAt('UTC', '2027-01-06T12:00:00Z');
  await app.logFood(food(500, 700));
  await expect(app.logFood(food(NaN, 700))).rejects.toThrow();
  expect(eaten(await restart())).toBe(600);
});
