import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { entitlementSchema } from '@menu-calories/core';
import { sql } from 'kysely';
import { readServerConfig } from './config/settings';
import { createClient } from './testing/apiClient';
import { NO_POSTGRES, startPostgres } from './testing/databases';
import { PICTURE, startApp } from './testing/startApp';

test('every call but /health needs an install id', async (t) => {
  const { url } = await startApp(t);
  const stranger = createClient(url, 'not-a-uuid');
  const id = randomUUID();
  const answers = await Promise.all([
    stranger.upload(PICTURE),
    stranger.cancel(id),
    stranger.makeItFit(id, 'd0'),
    stranger.buy(),
    stranger.call('GET', '/entitlement'),
    stranger.call('DELETE', '/install-data'),
  ]);
  for (const { outcome } of answers) assert.equal(outcome, '401 unauthorized');
  assert.equal((await stranger.call('GET', '/health')).outcome, '200 ok');
});

test('an unknown path, a bad id and broken JSON get the usual error body', async (t) => {
  const { client } = await startApp(t);
  const json = (body) =>
    client.call('POST', '/entitlement/sync', { headers: { 'content-type': 'application/json' }, body });
  assert.equal((await client.call('GET', '/menus')).outcome, '404 not_found');
  const answers = [
    client.cancel('%zz'),
    client.cancel('42'),
    json('{'),
    json(' '.repeat(5000)),
    json(),
    client.buy('weekly'),
  ];
  for (const { outcome } of await Promise.all(answers)) assert.equal(outcome, '400 invalid_request');
});

test('a page on another origin may call', async (t) => {
  const { client } = await startApp(t);
  const headers = { origin: 'http://localhost:8081', 'access-control-request-headers': 'authorization' };
  const answer = await client.call('OPTIONS', '/install-data', { headers });
  assert.equal(answer.headers.get('access-control-allow-origin'), '*');
  assert.equal(answer.headers.get('access-control-allow-headers'), 'authorization');
  assert.match(answer.headers.get('access-control-allow-methods'), /DELETE/);
});

test('a receipt gives Plus with sandbox billing only', async (t) => {
  const [sandbox, plain] = [await startApp(t), await startApp(t, { BILLING_MODE: '' })];
  const { isPlus, plan } = entitlementSchema.parse((await sandbox.client.buy('yearly')).body);
  assert.deepEqual([isPlus, plan], [true, 'yearly']);
  assert.equal((await plain.client.buy()).outcome, '403 billing_disabled');
  assert.equal((await plain.client.entitlement()).isPlus, false);
});

test('settings default to loopback without billing, and a bad one is named', () => {
  const { host, port, sandboxBilling, trustProxy } = readServerConfig({ PORT: '' });
  assert.deepEqual([host, port, sandboxBilling, trustProxy], ['127.0.0.1', 8787, false, 0]);
  for (const [name, value] of Object.entries({
    PORT: 'http',
    WORKERS: '0',
    TRUST_PROXY: 'true',
    DATABASE_URL: 'mysql://',
  })) {
    assert.throws(() => readServerConfig({ [name]: value }), new RegExp(name));
  }
});

describe('rate limits', () => {
  const uploadFrom = async (url, address) =>
    (await createClient(url).upload(PICTURE, { headers: { 'x-forwarded-for': address } })).status;

  test('stop one install’s uploads, and neither its cancels nor its neighbours', async (t) => {
    const { url, client } = await startApp(t, { UPLOADS_PER_INSTALL: '1' });
    const { id } = (await client.upload(PICTURE)).body;
    const { outcome, headers } = await client.upload(PICTURE);
    assert.equal(outcome, '429 rate_limited');
    assert.ok(Number(headers.get('retry-after')) >= 1);
    assert.equal((await client.cancel(id)).status, 204);
    assert.equal((await createClient(url).upload(PICTURE)).status, 200);
  });

  test('ignore X-Forwarded-For when no proxy is set', async (t) => {
    const { url } = await startApp(t, { UPLOADS_PER_ADDRESS: '1' });
    assert.deepEqual([await uploadFrom(url, '192.0.2.1'), await uploadFrom(url, '192.0.2.2')], [200, 429]);
  });

  for (const TRUST_PROXY of ['1', 'loopback']) {
    test(`with TRUST_PROXY=${TRUST_PROXY}, count the address that the proxy saw`, async (t) => {
      const { url } = await startApp(t, { UPLOADS_PER_ADDRESS: '1', TRUST_PROXY });
      const expected = {
        '192.0.2.1': 200,
        '192.0.2.2': 200,
        '198.51.100.9, 192.0.2.1': 429,
        '::ffff:192.0.2.2': 429,
        '192.0.2.2:50123': 429,
        '2001:db8:0:1::1': 200,
        '2001:db8:0:1::2': 429,
        '2001:db8:0:2::1': 200,
      };
      for (const [address, status] of Object.entries(expected))
        assert.equal(await uploadFrom(url, address), status, address);
    });
  }
});

test('on PostgreSQL', { skip: NO_POSTGRES }, async (t) => {
  const postgres = await startPostgres();
  t.after(() => postgres.remove());

  await t.test('replicas start together, and share their work and their rate limits', async (t) => {
    const env = { DATABASE_URL: await postgres.createDatabase(), UPLOADS_PER_INSTALL: '2' };
    const [one, two] = await Promise.all([startApp(t, env), startApp(t, env)]);
    const [viaOne, viaTwo] = [one.client, createClient(two.url, one.client.installId)];
    const fields = { id: randomUUID() };
    one.analyzer.holds = true;
    const first = viaOne.upload(PICTURE, { fields });
    const reading = await one.analyzer.reading(0);
    const second = viaTwo.upload(PICTURE, { fields });
    reading.finish();
    assert.deepEqual((await second).body, (await first).body);
    assert.equal(two.analyzer.readings.length, 0);
    assert.equal((await viaTwo.upload(PICTURE)).outcome, '429 rate_limited');
  });

  await t.test('an outage gives 5xx, charges nothing, and is over when the database is back', async (t) => {
    const { client, analyzer } = await startApp(t, { DATABASE_URL: await postgres.createDatabase() });
    analyzer.holds = true;
    const interrupted = client.upload(PICTURE);
    const reading = await analyzer.reading(0);
    await postgres.crash();
    analyzer.holds = false;
    reading.finish();
    const answers = await Promise.all([
      interrupted,
      client.upload(PICTURE),
      client.call('GET', '/entitlement'),
      client.call('GET', '/health'),
    ]);
    assert.deepEqual(
      answers.map(({ status }) => status),
      [500, 500, 500, 503],
    );

    await postgres.start();
    assert.equal((await client.call('GET', '/health')).status, 200);
    assert.equal((await client.upload(PICTURE)).outcome, '200 done');
    assert.equal((await client.entitlement()).freeUsed, 1);
  });

  await t.test('a query that hangs gives a 500, and its transaction never commits', async (t) => {
    const { client, db } = await startApp(t, { DATABASE_URL: await postgres.createDatabase() });
    await db.transaction().execute(async (tx) => {
      await sql`lock table analyses`.execute(tx);
      assert.equal((await client.buy()).outcome, '500 server_error');
    });
    assert.equal((await client.upload(PICTURE)).outcome, '200 done');
    assert.equal((await client.entitlement()).isPlus, false);
  });
});
