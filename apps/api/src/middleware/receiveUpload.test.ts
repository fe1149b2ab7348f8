import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { IMAGE_LIMITS } from '@menu-calories/core';
import fc from 'fast-check';
import { uploadForm } from '../testing/apiClient';
import { PICTURE, startApp, until } from '../testing/startApp';

async function encode(form: FormData) {
  const response = new Response(form);
  return {
    headers: { 'content-type': response.headers.get('content-type') },
    body: Buffer.from(await response.arrayBuffer()),
  };
}

/** Sends the start of a body and leaves the request open. */
function beginUpload({ url, client }, { headers, body }) {
  const upload = request(`${url}/analyses`, {
    method: 'POST',
    headers: { authorization: `Bearer ${client.installId}`, ...headers },
  });
  upload.on('error', () => {}).write(body);
  return upload;
}

async function outcomeOf(upload) {
  const [response] = await once(upload, 'response');
  return `${response.statusCode} ${(await json(response)).errorCode}`;
}

test('the limits on size and pages hold to the byte and the page', async (t) => {
  const { client } = await startApp(t);
  const largest = Buffer.alloc(IMAGE_LIMITS.bytes);
  assert.equal((await client.upload(Array(6).fill(largest))).outcome, '200 done');
  assert.equal((await client.upload(Buffer.alloc(IMAGE_LIMITS.bytes + 1))).outcome, '413 image_too_large');
  assert.equal((await client.upload(Buffer.alloc(20_000_000))).outcome, '413 image_too_large');
  assert.equal((await client.upload(Array(7).fill(PICTURE))).outcome, '400 invalid_request');
  assert.equal((await client.upload([])).outcome, '400 invalid_request');
  assert.equal((await client.upload([PICTURE, PICTURE], { fields: { kind: 'photo' } })).outcome, '400 invalid_request');
});

test('a body that is not a whole form gets a 400', async (t) => {
  const { client, analyzer } = await startApp(t);
  const { headers, body } = await encode(uploadForm(PICTURE));
  const withField = (name, value) => {
    const form = uploadForm(PICTURE);
    form.append(name, value);
    return { body: form };
  };
  const requests = [
    {},
    { headers: { 'content-type': 'application/json' }, body: '{}' },
    { headers: { 'content-type': 'multipart/form-data' }, body },
    { headers: { 'content-type': 'multipart/form-data; boundary=other' }, body },
    { headers, body: body.subarray(0, -50) },
    withField('photo', new Blob([PICTURE])),
    withField('exclusions', 'nuts'),
    withField('exclusions[0]', 'nuts'),
    withField('note', 'x'.repeat(10_000)),
  ];
  for (const init of requests)
    assert.equal((await client.call('POST', '/analyses', init)).outcome, '400 invalid_request');
  assert.equal(analyzer.readings.length, 0);
});

test('no damage to a body gives a 5xx', async (t) => {
  const { client } = await startApp(t, { UPLOADS_PER_INSTALL: '1000' });
  const { headers, body } = await encode(uploadForm(PICTURE));
  const place = fc.nat(body.length);
  const property = fc.asyncProperty(place, fc.nat(60), fc.uint8Array({ maxLength: 4 }), async (at, cut, added) => {
    const damaged = Buffer.concat([body.subarray(0, at), added, body.subarray(at + cut)]);
    assert.ok((await client.call('POST', '/analyses', { headers, body: damaged })).status < 500);
  });
  await fc.assert(property, { seed: 3, numRuns: 150 });
});

test('a stalled body is answered and its connection closed', async (t) => {
  const app = await startApp(t, {}, { stallMs: 200 });
  const { headers, body } = await encode(uploadForm(PICTURE));
  const upload = beginUpload(app, { headers, body: body.subarray(0, -50) });
  assert.equal(await outcomeOf(upload), '408 invalid_request');
  await until(() => upload.socket.destroyed);
  assert.equal((await app.client.entitlement()).freeUsed, 0);
});

test('an endless body is refused without waiting for its end', async (t) => {
  const app = await startApp(t);
  const upload = beginUpload(app, await encode(uploadForm(Buffer.alloc(10_000_000))));
  assert.equal(await outcomeOf(upload), '413 image_too_large');
});

test('uploads together hold a bounded amount of memory, which comes back when they end', async (t) => {
  const { client, analyzer } = await startApp(t, {}, { heldBytes: 1e6 });
  const image = Buffer.alloc(600_000);
  analyzer.holds = true;
  const first = client.upload(image);
  const reading = await analyzer.reading(0);
  assert.equal((await client.upload(image)).outcome, '503 busy');
  analyzer.holds = false;
  reading.finish();
  await first;
  assert.equal((await client.upload(image)).outcome, '200 done');
});
