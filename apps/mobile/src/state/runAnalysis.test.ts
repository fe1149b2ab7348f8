import { analysesLeft } from '@menu-calories/core';
import { Directory, Paths } from 'expo-file-system';
import { phone, setConnected } from '../testing/phone';
import { calls, change, dish, server } from '../testing/server';
import { analysesIn, entriesIn, newScan, restart, settle } from '../testing/session';

const left = (app) => analysesLeft(app.useEntitlement.getState());
const uploads = () => server.requests.filter(({ call }) => call === 'POST /analyses').map(({ config }) => config);
const storedFiles = () => {
  const folder = new Directory(Paths.document, 'analyses');
  return folder.exists ? folder.list().map(({ name }) => name) : [];
};

async function withLeft(count) {
  server.usedBefore = 3 - count;
  const app = await restart();
  app.setConsent(true);
  return app;
}

async function scanned(app) {
  const id = await newScan(app);
  expect(await app.runAnalysis(id)).toEqual({ status: 'done' });
  await settle();
  return id;
}

describe('the quota', () => {
  test.each([
    ['error', 'server'],
    ['timeout', 'timeout'],
    ['lost', 'offline'],
    ['hang', 'cancelled'],
  ])('after %s, the last analysis is still there, and the retry is charged once', async (fault, reason) => {
    const app = await withLeft(1);
    server.faults.push(fault);
    const id = await newScan(app);
    const run = app.runAnalysis(id);
    await settle();
    app.cancelAnalysis(id);
    expect(await run).toMatchObject({ status: 'pending', reason });
    await settle();
    expect(left(app)).toBe(1);

    expect(await app.runAnalysis(id)).toEqual({ status: 'done' });
    await settle();
    expect(left(app)).toBe(0);
    expect(server.charged.size).toBe(1);
    expect(new Set(uploads().map(({ data }) => data.getAll('id')[0])).size).toBe(2);
  });

  test('a lost answer is refunded when the phone is back, a day and a restart later', async () => {
    jest.useFakeTimers();
    let app = await withLeft(1);
    server.faults.push('hang');
    const id = await newScan(app);
    void app.runAnalysis(id);
    await settle();
    server.reachable = false;
    jest.setSystemTime(Date.now() + 86_400_000);
    app = await restart();
    expect(server.charged.size).toBe(1);
    expect(analysesIn(app)).toMatchObject([{ id, status: 'pending' }]);

    server.reachable = true;
    setConnected(true);
    await settle();
    expect(calls().slice(-2)).toEqual(['POST /analyses/id/cancel', 'GET /entitlement']);
    expect(left(app)).toBe(1);
    expect(await app.runAnalysis(id)).toEqual({ status: 'done' });
  });

  test.each([200, 403])('a captive portal’s page with status %i does not swallow a cancel', async (status) => {
    const app = await withLeft(1);
    server.faults.push('hang');
    const id = await newScan(app);
    void app.runAnalysis(id);
    await settle();
    server.portal = { status };
    app.cancelAnalysis(id);
    await settle();
    server.portal = undefined;
    expect(left(await restart())).toBe(1);
  });

  test('Cancel while the result is being saved still costs nothing', async () => {
    const app = await withLeft(1);
    const id = await newScan(app);
    app.analysisStore.use.subscribe(() => app.cancelAnalysis(id));
    expect(await app.runAnalysis(id)).toMatchObject({ status: 'pending', reason: 'cancelled' });
    await settle();
    expect([analysesIn(app)[0].status, server.charged.size, left(app)]).toEqual(['pending', 0, 1]);
  });

  test('two scans at once with one left give one result and one refusal', async () => {
    const app = await withLeft(1);
    const ids = [await newScan(app), await newScan(app)];
    const outcomes = await Promise.all(ids.map(app.runAnalysis));
    expect(outcomes).toMatchObject([{ status: 'done' }, { status: 'pending', reason: 'quota' }]);
    expect(left(app)).toBe(0);
  });

  test('a seen result is never cancelled, and running it again sends nothing', async () => {
    let app = await withLeft(3);
    const id = await newScan(app);
    await Promise.all([app.runAnalysis(id), app.runAnalysis(id)]);
    app = await restart();
    await app.runAnalysis(id);
    expect(calls().filter((call) => call.startsWith('POST'))).toEqual(['POST /analyses']);
    expect(left(app)).toBe(2);
  });

  test('an unreadable menu is final and free', async () => {
    let app = await withLeft(1);
    server.faults.push('no_menu_found');
    const id = await newScan(app);
    await app.runAnalysis(id);
    app = await restart();
    expect(await app.runAnalysis(id)).toMatchObject({ status: 'failed', errorCode: 'no_menu_found', cause: 'blurred' });
    expect([uploads().length, left(app)]).toEqual([1, 1]);
  });
});

describe('the gates', () => {
  test('come in order: connection, quota, consent', async () => {
    server.usedBefore = 3;
    const app = await restart();
    const sent = calls().length;
    phone.connected = false;
    expect(await app.checkGates()).toBe('offline');
    phone.connected = undefined;
    expect(await app.checkGates()).toBe('paywall');
    app.useEntitlement.setState({ freeUsed: 2 });
    expect(await app.checkGates()).toBe('consent');
    app.setConsent(true);
    expect(await app.checkGates()).toBeNull();
    expect(calls()).toHaveLength(sent);
  });

  test('Plus at zero is not sold again, and opens when its month has ended', async () => {
    const app = await withLeft(0);
    app.useEntitlement.setState({ isPlus: true, usedThisPeriod: 60, periodEnd: '2099-01-01T00:00:00.000Z' });
    expect(await app.checkGates()).toBe('plusUsedUp');
    app.useEntitlement.setState({ periodEnd: '2020-01-01T00:00:00.000Z' });
    expect(await app.checkGates()).toBeNull();
  });

  test('a retry without consent uploads nothing', async () => {
    const app = await withLeft(3);
    const id = await newScan(app);
    app.setConsent(false);
    expect(await app.runAnalysis(id)).toMatchObject({ status: 'pending', reason: 'consent' });
    expect(uploads()).toEqual([]);
  });
});

test('an upload holds the page as a file part, the day’s figures and nothing else', async () => {
  const app = await withLeft(3);
  app.setExclusion('nuts', true);
  app.setExclusion('pork', true);
  await app.logFood({ source: 'menu', name: 'Lunch', ranges: dish('Lunch') });
  const id = await scanned(app);
  const [{ data, timeout, headers }] = uploads();
  expect(Object.fromEntries(data.getParts().map((part) => [part.fieldName, part.string ?? part.uri]))).toEqual({
    id: expect.any(String),
    kind: 'menu',
    kcalTarget: '2000',
    proteinTargetG: '100',
    remainingKcal: '1400',
    remainingProteinG: '60',
    exclusions: 'pork,nuts',
    image: `${Paths.document.uri}analyses/${id}-0.jpg`,
  });
  expect(timeout).toBe(60_000);
  expect(headers.Authorization).toBe(`Bearer ${phone.secrets.get('install-id')}`);
});

describe('Make It Fit', () => {
  test('locks on success only, and reopens offline', async () => {
    let app = await withLeft(3);
    const id = await scanned(app);
    server.reachable = false;
    expect(await app.makeItFit(id, 'Chicken salad')).toMatchObject({ status: 'failed' });
    server.reachable = true;
    const done = { status: 'done', modifications: [change('Grilled salmon')] };
    expect(await app.makeItFit(id, 'Grilled salmon')).toEqual(done);

    server.reachable = false;
    app = await restart();
    expect(await app.makeItFit(id, 'Grilled salmon')).toEqual(done);
    expect(await app.makeItFit(id, 'Chicken salad')).toEqual({ status: 'already_used' });
  });

  test('works on the demo with no server, and a new demo replaces the last', async () => {
    server.reachable = false;
    const app = await restart();
    const demo = { dishes: [dish('A'), dish('B')], changes: [change('A'), change('B')] };
    const id = await app.startDemo(demo);
    expect(await app.makeItFit(id, 'A')).toEqual({ status: 'done', modifications: [change('A')] });
    expect(await app.makeItFit(id, 'B')).toEqual({ status: 'already_used' });
    expect(await app.makeItFit(await app.startDemo(demo), 'B')).toMatchObject({ status: 'done' });
    expect(analysesIn(app)).toHaveLength(1);
  });
});

describe('Plus', () => {
  const receipt = { id: 'receipt', plan: 'yearly' };

  test('a purchase that the server missed is delivered after a restart', async () => {
    const app = await withLeft(0);
    server.reachable = false;
    expect(await app.claimPlus(receipt)).toBe('waiting');
    expect(left(app)).toBe(0);
    server.reachable = true;
    expect(left(await restart())).toBe(60);
  });

  test('is not shown when the server refuses the receipt', async () => {
    const app = await withLeft(0);
    server.sellsPlus = false;
    expect(await app.claimPlus(receipt)).toBe('refused');
    expect(app.useEntitlement.getState().isPlus).toBe(false);
  });
});

describe('deleting', () => {
  test('an analysis removes its files, keeps its log entry and refunds nothing', async () => {
    let app = await withLeft(3);
    await app.logFood({ source: 'menu', sourceId: await scanned(app), name: 'Salmon', ranges: dish('Salmon') });
    expect(storedFiles()).toHaveLength(2);
    await app.deleteAnalysis(analysesIn(app)[0]);
    app = await restart();
    expect([storedFiles(), analysesIn(app), entriesIn(app).length, left(app)]).toEqual([[], [], 1, 2]);
  });

  test('all data works offline, keeps the install id and tells the server before the next upload', async () => {
    let app = await withLeft(3);
    await scanned(app);
    await app.logFood({ source: 'menu', name: 'Salmon', ranges: dish('Salmon') });
    const installId = phone.secrets.get('install-id');
    server.reachable = false;
    await app.deleteAllData();
    expect([analysesIn(app), entriesIn(app), storedFiles()]).toEqual([[], [], []]);

    app = await restart();
    expect([...phone.rows.keys()].sort()).toEqual(['entitlement', 'outbox']);
    expect(app.useProfile.getState()).toMatchObject({ aiConsent: false, onboarded: false });
    expect([phone.secrets.get('install-id'), left(app)]).toEqual([installId, 2]);

    server.reachable = true;
    server.requests.length = 0;
    app.setConsent(true);
    await scanned(app);
    expect(calls().slice(0, 2)).toEqual(['DELETE /install-data', 'POST /analyses']);
  });
});
