import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { makeItFitResponseSchema, menuResultSchema } from '@menu-calories/core';
import { Refusal } from '../services/refusal';
import { createClient } from '../testing/apiClient';
import { PICTURE, startApp, until } from '../testing/startApp';

const freeUsed = async (client) => (await client.entitlement()).freeUsed;

/** An install with one analysis left, whose readings wait for the test. */
async function startWithOneLeft(t) {
  const app = await startApp(t);
  await Promise.all([app.client.upload(PICTURE), app.client.upload(PICTURE)]);
  Object.assign(app.analyzer, { holds: true, readings: [] });
  return app;
}

test('a result is ranked for the diner, and stored and logged without them', async (t) => {
  const { client, db, logs } = await startApp(t);
  const id = randomUUID().toUpperCase();
  const { body } = await client.upload(PICTURE, { fields: { id, exclusions: 'Pork, nuts' } });
  const { dishes } = menuResultSchema.parse(JSON.parse(body.resultJson));
  assert.deepEqual([body.id, dishes[0].excludedBy, await freeUsed(client)], [id, ['pork'], 1]);

  const stored = JSON.stringify(await db.selectFrom('analyses').selectAll().execute());
  assert.doesNotMatch(stored, new RegExp(`excludedBy|fitScore|${client.installId}`));
  assert.doesNotMatch(logs.join(''), new RegExp(`pork|burger|127\\.0|${client.installId}|${id}`, 'i'));
  const { route, status, timings } = JSON.parse(logs[0]);
  assert.deepEqual([route, status, Object.keys(timings)], ['/analyses', 200, ['queueMs', 'ocrMs']]);
});

test('one id sent many times, at once and later, is read and charged once', async (t) => {
  const { client, analyzer } = await startWithOneLeft(t);
  const send = () => client.upload(PICTURE, { fields: { id: '5f0c2f4e-8a52-4a57-9a0e-0d6a5f3b7c11' } });
  const together = Promise.all([send(), send(), send()]);
  (await analyzer.reading(0)).finish();
  const answers = [...(await together), await send()];
  for (const { body } of answers) assert.deepEqual(body, { ...answers[0].body, status: 'done' });
  assert.deepEqual([analyzer.readings.length, await freeUsed(client)], [1, 3]);
});

test('with one left, two scans at once give one result and one 402', async (t) => {
  const { client, analyzer } = await startWithOneLeft(t);
  const both = Promise.all([client.upload(PICTURE), client.upload(PICTURE)]);
  (await analyzer.reading(0)).finish();
  assert.deepEqual((await both).map(({ outcome }) => outcome).sort(), ['200 done', '402 quota_exhausted']);
});

test('with one left, a scan is not refused for the sake of another that then fails', async (t) => {
  const { client, analyzer } = await startWithOneLeft(t);
  const both = Promise.all([client.upload(PICTURE), client.upload(PICTURE)]);
  (await analyzer.reading(0)).fail(new Refusal('no_menu_found'));
  (await analyzer.reading(1)).finish();
  assert.deepEqual((await both).map(({ outcome }) => outcome).sort(), ['200 done', '200 no_menu_found']);
});

test('a 500, a dropped connection and a cancel each leave the last analysis for the retry', async (t) => {
  const { client, analyzer, logs } = await startWithOneLeft(t);
  const crashing = client.upload(PICTURE);
  (await analyzer.reading(0)).fail(new TypeError('Cannot parse "Secret Stew"'));
  assert.equal((await crashing).outcome, '500 server_error');
  assert.doesNotMatch(JSON.stringify((await crashing).body) + logs.join(''), /Secret/);
  assert.match(logs.at(-1), /"level":"error".*TypeError.*analyses\.test/);

  const connection = new AbortController();
  const dropped = assert.rejects(client.upload(PICTURE, { signal: connection.signal }));
  const { signal } = await analyzer.reading(1);
  connection.abort();
  await Promise.all([dropped, until(() => signal.aborted)]);

  const id = randomUUID();
  const cancelled = client.upload(PICTURE, { fields: { id } });
  await analyzer.reading(2);
  await client.cancel(id);
  assert.equal((await cancelled).outcome, '409 cancelled');
  assert.equal(await freeUsed(client), 2);

  analyzer.holds = false;
  assert.equal((await client.upload(PICTURE)).outcome, '200 done');
  assert.equal(await freeUsed(client), 3);
});

test('a cancel is final before, during and after the upload, and only for its own install', async (t) => {
  const { url, client, analyzer } = await startApp(t);
  const [early, racing, late] = [randomUUID(), randomUUID(), randomUUID()];
  const send = async (id) => (await client.upload(PICTURE, { fields: { id } })).outcome;
  assert.equal((await client.cancel(early.toUpperCase())).outcome, '204');
  await send(late);
  await createClient(url).cancel(late);
  assert.equal(await freeUsed(client), 1);
  await client.cancel(late);

  analyzer.holds = true;
  const inFlight = send(racing);
  const reading = await analyzer.reading(1);
  await client.cancel(racing);
  reading.finish();
  assert.deepEqual([await inFlight, await send(early), await send(late)], Array(3).fill('409 cancelled'));
  assert.equal(await freeUsed(client), 0);
});

test('a full queue answers 503, and a caller who leaves gives up their place unread', async (t) => {
  const { client, analyzer, db } = await startApp(t, { WORKERS: '1', QUEUE_LIMIT: '1' });
  const reserved = async (count) => (await db.selectFrom('analyses').select('id').execute()).length === count;
  await client.buy();
  analyzer.holds = true;
  const running = [client.upload(PICTURE), client.upload(PICTURE)];
  await analyzer.reading(1);
  const connection = new AbortController();
  const waiting = assert.rejects(client.upload(PICTURE, { signal: connection.signal }));
  await until(() => reserved(3));

  const refused = await client.upload(PICTURE);
  assert.deepEqual([refused.outcome, refused.headers.get('retry-after')], ['503 busy', '5']);
  connection.abort();
  await Promise.all([waiting, until(() => reserved(2))]);
  const next = client.upload(PICTURE);
  await until(() => reserved(3));
  analyzer.holds = false;
  for (const reading of analyzer.readings) reading.finish();
  await Promise.all([...running, next]);
  assert.deepEqual([analyzer.readings.length, (await client.entitlement()).usedThisPeriod], [3, 3]);
});

test('a reading that passes the deadline is stopped, and answered with an uncharged 503', async (t) => {
  const { client, analyzer } = await startApp(t, {}, { deadlineMs: 100 });
  analyzer.holds = true;
  assert.equal((await client.upload(PICTURE)).outcome, '503 busy');
  assert.ok(analyzer.readings.every(({ signal }) => signal.aborted));
  assert.equal(await freeUsed(client), 0);
});

test('a bad field is named, and costs nothing', async (t) => {
  const { client, analyzer } = await startApp(t);
  const bad = {
    id: [undefined, '42'],
    kind: [undefined, 'demo'],
    kcalTarget: ['', '999', '5001', '2,000'],
    proteinTargetG: [undefined, 'NaN'],
    remainingKcal: ['', 'Infinity'],
    exclusions: ['peanut', 'pork;nuts'],
  };
  for (const [name, values] of Object.entries(bad)) {
    for (const value of values) {
      const { outcome, body } = await client.upload(PICTURE, { fields: { [name]: value } });
      assert.deepEqual([outcome, body.message.split(':')[0]], ['400 invalid_request', name]);
    }
  }
  assert.equal(analyzer.readings.length, 0);
  assert.equal((await client.upload(PICTURE, { fields: { remainingKcal: '-250.5' } })).outcome, '200 done');
});

test('Make It Fit serves one dish of the caller’s own menu, free', async (t) => {
  const { url, client } = await startApp(t);
  const { id } = (await client.upload(PICTURE)).body;
  assert.equal((await createClient(url).makeItFit(id, 'd0')).outcome, '404 not_found');
  assert.equal((await client.makeItFit(id, '')).outcome, '400 invalid_request');
  const { body } = await client.makeItFit(id, 'd0', 600);
  assert.ok([2, 3, 4].includes(makeItFitResponseSchema.parse(body).modifications.length));
  assert.deepEqual((await client.makeItFit(id, 'd0', 100)).body, body);
  assert.equal((await client.makeItFit(id, 'd1')).outcome, '409 already_used');

  assert.equal((await client.call('DELETE', '/install-data')).outcome, '204');
  assert.equal((await client.makeItFit(id, 'd0')).outcome, '404 not_found');
  assert.equal((await client.upload(PICTURE, { fields: { id } })).outcome, '410 expired');
  assert.equal(await freeUsed(client), 1);
});
