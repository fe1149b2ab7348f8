import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { crc32, deflateSync } from 'node:zlib';
import { menuResultSchema } from '@menu-calories/core';
import Sqlite from 'better-sqlite3';
import sharp from 'sharp';
import { createClient } from './testing/apiClient';
import { makeTempDir, removeDir } from './testing/databases';
import { renderBlankWall, renderSampleMenu } from './testing/renderMenu';
import { LOCAL_MODELS, renderSmallMenu, SMALL_MENU_DISHES } from './testing/smallMenu';
import { until } from './testing/startApp';
import { startServer, type TestServer } from './testing/startServer';

let server: TestServer;
let menu: Buffer;
let cache: string;
before(async () => {
  // Neither this MODEL_DIR nor this cache has the meal model.
  cache = await makeTempDir();
  [server, menu] = await Promise.all([
    startServer({ ...LOCAL_MODELS, XDG_CACHE_HOME: cache, MEAL_PHOTOS: 'on' }),
    renderSmallMenu(),
  ]);
});
after(() => Promise.all([server.stop(), removeDir(cache)]));

const dishesOf = ({ body }) => menuResultSchema.parse(JSON.parse(body.resultJson)).dishes;
const namesOf = (answer) => dishesOf(answer).map(({ name }) => name);

/** A PNG of a few bytes that declares 2.5 gigapixels. */
function pixelBomb() {
  const uint32 = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const chunk = (type, data) => {
    const body = Buffer.concat([Buffer.from(type), data]);
    return Buffer.concat([uint32(data.length), body, uint32(crc32(body))]);
  };
  const header = Buffer.concat([uint32(50_000), uint32(50_000), Buffer.from([8, 2, 0, 0, 0])]);
  const chunks = [
    chunk('IHDR', header),
    chunk('IDAT', deflateSync(Buffer.alloc(1000))),
    chunk('IEND', Buffer.alloc(0)),
  ];
  return Buffer.concat([Buffer.from('89504e470d0a1a0a', 'hex'), ...chunks]);
}

test('a menu of two pages is read for one analysis', async () => {
  const client = createClient(server.url);
  const more = ['Beef Burger', 'Mushroom Risotto', 'Tomato Soup'];
  const answer = await client.upload([menu, await renderSmallMenu(more)], { fields: { exclusions: 'pork' } });
  assert.deepEqual(namesOf(answer), [...SMALL_MENU_DISHES, ...more]);
  assert.deepEqual(dishesOf(answer)[0].excludedBy, ['pork']);
  assert.equal((await client.entitlement()).freeUsed, 1);
});

test('without its model, a meal photo gets an uncharged 503 and the server stays healthy', async () => {
  const client = createClient(server.url);
  assert.equal((await client.upload(menu, { fields: { kind: 'photo' } })).outcome, '503 meal_model_unavailable');
  assert.equal((await client.entitlement()).freeUsed, 0);
  const { status, models, mealPhotos } = (await client.call('GET', '/health')).body;
  assert.deepEqual([status, models.menu.source, models.meal, mealPhotos], ['ok', 'MODEL_DIR', null, 'unavailable']);
});

test('a bad picture gets its own answer and costs nothing', async () => {
  const client = createClient(server.url);
  const pictures = [
    [Buffer.alloc(0), '415 unreadable_image'],
    [menu.subarray(0, menu.length / 2), '415 unreadable_image'],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), '415 unreadable_image'],
    [pixelBomb(), '413 image_too_large'],
    [await sharp(menu).resize(1, 1).toBuffer(), '200 no_menu_found'],
    [await renderBlankWall(), '200 no_menu_found'],
  ];
  for (const [picture, expected] of pictures) {
    const { outcome, status, body } = await client.upload(picture);
    assert.equal(outcome, expected);
    assert.equal(Boolean(body.cause), status === 200);
  }
  assert.equal((await client.entitlement()).freeUsed, 0);
});

test('a mislabelled, CMYK or animated picture is read like any other', async () => {
  const client = createClient(server.url);
  const frames = [menu, await sharp(menu).flip().toBuffer()];
  const pictures = [
    sharp(menu).png(),
    sharp(menu).toColourspace('cmyk').jpeg(),
    sharp(frames, { join: { animated: true } }).webp(),
  ];
  for (const picture of pictures)
    assert.deepEqual(namesOf(await client.upload(await picture.toBuffer())), SMALL_MENU_DISHES);
});

test('no picture or install id reaches the disk or the logs', async () => {
  const client = createClient(server.url);
  const linesBefore = server.output().split('\n').length;
  await client.upload(menu);
  await until(() => server.output().split('\n').length > linesBefore);
  const files = await Promise.all((await readdir(server.dataDir)).map((name) => readFile(join(server.dataDir, name))));
  const written = Buffer.concat([...files, Buffer.from(server.output())]);
  assert.ok(written.includes('Lentil Curry'));
  for (const secret of [client.installId, menu.subarray(-60), menu.toString('base64', 600, 660)])
    assert.ok(!written.includes(secret));
  assert.doesNotMatch(server.output(), /lentil|pork/i);
});

test('a second server on the same port says so and exits', async () => {
  await assert.rejects(
    startServer({ ...LOCAL_MODELS, WORKERS: '1', PORT: new URL(server.url).port }),
    /EADDRINUSE.*another PORT/,
  );
});

test('SIGTERM lets a scan finish, then exits with 0', async () => {
  const id = randomUUID();
  const scan = createClient(server.url).upload(Array(2).fill(await renderSampleMenu()), { fields: { id } });
  const database = new Sqlite(join(server.dataDir, 'menu-calories.sqlite'), { readonly: true });
  await until(() => database.prepare('select 1 from analyses where id = ?').get(id));
  database.close();
  assert.equal(await server.stop(), 0);
  assert.equal((await scan).outcome, '200 done');
});
