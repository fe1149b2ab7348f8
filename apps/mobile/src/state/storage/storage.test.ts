import { Directory, File, Paths } from 'expo-file-system';
import { z } from 'zod';
import { DATABASE_BYTES, phone, storedBytes } from '../../testing/phone';
import { dish, server } from '../../testing/server';
import { analysesIn, entriesIn, newScan, restart, resume, settle } from '../../testing/session';
import { decode, encode } from './format';
import VERSION_1 from '../../testing/storedVersion1.json';

const log = (app, name, date?) => app.logFood({ source: 'menu', name, ranges: dish(name), date });
const names = (app) => entriesIn(app).map(({ name }) => name);
const problems = (app) => app.useStorageProblems.getState();
const loadResult = (id) => jest.requireActual('../results').loadResult(id);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-06T12:00:00Z') }));

describe('versions', () => {
  const first = { schema: z.object({ kg: z.number() }), migrations: [] };
  const second = { schema: z.object({ grams: z.number() }), migrations: [({ kg }) => ({ grams: kg * 1000 })] };
  const third = { schema: z.array(z.number()), migrations: [...second.migrations, ({ grams }) => [grams]] };

  test('data of any earlier version goes through the migrations that it has missed', () => {
    expect(decode(third, encode(first, { kg: 2 }))).toEqual([2000]);
    expect(decode(third, encode(second, { grams: 5 }))).toEqual([5]);
    expect(decode(third, encode(third, [7]))).toEqual([7]);
  });

  test('a later release’s data is refused', () => {
    expect(() => decode(second, encode(third, [7]))).toThrow('newer');
  });

  test('everything that version 1 stored opens whole', async () => {
    for (const [key, value] of Object.entries(VERSION_1.keys)) phone.rows.set(key, JSON.stringify(value));
    const [[fileName, body]] = Object.entries(VERSION_1.files);
    const file = new File(Paths.document, 'analyses', fileName);
    file.create({ intermediates: true });
    file.write(JSON.stringify(body));
    server.reachable = false;

    const app = await restart();
    expect(problems(app)).toEqual({ unreadable: [], unsaved: false });
    expect(app.useProfile.getState()).toMatchObject(VERSION_1.keys.profile.data);
    expect(app.useEntitlement.getState()).toMatchObject(VERSION_1.keys.entitlement.data);
    expect(jest.requireActual('../outbox').outboxStore.use.getState()).toMatchObject(VERSION_1.keys.outbox.data);
    expect(entriesIn(app)).toMatchObject(VERSION_1.keys['log/2027-01'].data);
    expect(analysesIn(app)).toMatchObject(VERSION_1.keys['analyses/2027-01'].data);
    expect(await loadResult(analysesIn(app)[0].id)).toMatchObject(body.data);
  });
});

describe('an unreadable key', () => {
  test.each(['{"version":1,"data":[{"id"', '{"version":1,"data":[{"id":4}]}', '{"version":99,"data":[]}'])(
    '%s is reported and left alone, and new entries are kept beside it',
    async (damaged) => {
      let app = await restart();
      app.setExclusion('nuts', true);
      phone.rows.set('log/2027-01', damaged);
      app = await restart();
      expect(problems(app).unreadable).toEqual(['your log for January 2027']);
      expect(app.useProfile.getState().exclusions).toEqual(['nuts']);

      await log(app, 'Lunch');
      app = await restart();
      expect([names(app), problems(app).unreadable]).toEqual([['Lunch'], []]);
      expect(phone.rows.get('log/2027-01')).toBe(damaged);
    },
  );

  test('that can be read again is joined with what was saved meanwhile', async () => {
    let app = await restart();
    await log(app, 'Breakfast');
    app.setExclusion('nuts', true);
    phone.unreadable = new Set(['log/2027-01', 'profile']);
    app = await restart();
    await log(app, 'Lunch');
    app.setExclusion('pork', true);

    phone.unreadable.clear();
    app = await restart();
    expect(names(app)).toEqual(['Breakfast', 'Lunch']);
    expect(app.useProfile.getState().exclusions).toEqual(['pork', 'nuts']);
    await app.removeEntry(entriesIn(app)[1]);
    expect(names(await restart())).toEqual(['Breakfast']);
  });
});

test('a failed write is reported, kept in memory and saved once there is room', async () => {
  const app = await restart();
  phone.diskFull = true;
  await log(app, 'Lunch');
  await settle();
  expect([problems(app).unsaved, names(app)]).toEqual([true, ['Lunch']]);

  phone.diskFull = false;
  await resume();
  expect(problems(app).unsaved).toBe(false);
  expect(names(await restart())).toEqual(['Lunch']);
});

test('a write that failed does not bring deleted data back', async () => {
  const app = await restart();
  phone.diskFull = true;
  await log(app, 'Lunch');
  await app.deleteAllData();
  phone.diskFull = false;
  await resume();
  expect(names(await restart())).toEqual([]);
});

test('a year of Plus, 720 analyses and four entries a day, reopens inside Android’s limits', async () => {
  let app = await restart();
  app.setConsent(true);
  server.dishes = Array.from({ length: 12 }, (_, index) => dish(`Slow-roasted dish of the house number ${index}`));
  for (let count = 0; count < 720; count += 1) {
    jest.setSystemTime(Date.now() + 12 * 3_600_000);
    server.charged.clear();
    await app.runAnalysis(await newScan(app));
    for (const { name } of server.dishes.slice(0, 2)) await log(app, name);
  }

  app = await restart();
  expect(analysesIn(app).length).toBeLessThan(63);
  for (const month of app.analysisStore.use.getState().months) await app.analysisStore.load(month);
  const results = await Promise.all(analysesIn(app).map(({ id }) => loadResult(id)));
  expect(results.filter((result) => result?.dishes.length === 12)).toHaveLength(720);
  expect(problems(app)).toEqual({ unreadable: [], unsaved: false });
  expect(storedBytes()).toBeLessThan(DATABASE_BYTES / 8);
});

test('pages and results open after the document folder has moved', async () => {
  let app = await restart();
  app.setConsent(true);
  const id = await newScan(app);
  await app.runAnalysis(id);

  const moved = new Directory(Paths.cache, 'after-update');
  moved.create();
  await new Directory(Paths.document, 'analyses').move(moved);
  const document = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
  app = await restart();
  expect(await jest.requireActual('../../device/files').imageUri(`${id}-0.jpg`)).toContain('after-update');
  expect((await loadResult(id)).dishes).toHaveLength(2);
  document.mockRestore();
});

test('a secure store that cannot be read never causes a new install id', async () => {
  await restart();
  const installId = phone.secrets.get('install-id');
  phone.secretsLocked = true;
  server.requests.length = 0;
  await restart();
  expect(server.requests).toEqual([]);

  phone.secretsLocked = false;
  await resume();
  expect(server.requests[0].config.headers.Authorization).toBe(`Bearer ${installId}`);
});
