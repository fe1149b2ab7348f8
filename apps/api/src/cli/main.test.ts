import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { dishSchema, STATEMENTS } from '@menu-calories/core';
import sharp from 'sharp';
import { makeTempDir, removeDir } from '../testing/databases';
import { renderBlankWall } from '../testing/renderMenu';
import { LOCAL_MODELS, renderSmallMenu, SMALL_MENU_DISHES } from '../testing/smallMenu';
import { CLI_ARGS, REPOSITORY } from '../testing/startServer';

function start(args: string[], input: string | Buffer = '', env = {}) {
  const child = spawn(process.execPath, [...CLI_ARGS, ...args], {
    cwd: REPOSITORY,
    env: { ...process.env, ...LOCAL_MODELS, WORKERS: '1', ...env },
  });
  child.stdin.on('error', () => {}).end(input);
  return child;
}

async function run(...parameters: Parameters<typeof start>) {
  const child = start(...parameters);
  const [stdout, stderr, [code]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]);
  return {
    stdout,
    stderr,
    code,
    rows: () =>
      stdout
        .trimEnd()
        .split('\n')
        .map((line) => JSON.parse(line)),
  };
}

let folder: string;
const path = (name: string) => join(folder, name);

before(async () => {
  folder = await makeTempDir();
  const menu = await renderSmallMenu();
  await Promise.all([
    writeFile(path('menu.jpg'), menu),
    writeFile(path('page2.jpg'), await renderSmallMenu(['Beef Burger', 'Mushroom Risotto', 'Tomato Soup'])),
    writeFile(path('wall.jpg'), await renderBlankWall()),
    writeFile(path('notes.jpg'), 'not a picture'),
    sharp(menu).resize(6000, 4000, { fit: 'contain', background: 'white' }).toFile(path('original.jpg')),
  ]);
});
after(() => removeDir(folder));

test('help exits with 0, and a usage error with 2', async () => {
  const help = await run(['--help']);
  assert.equal(help.code, 0);
  assert.match(help.stdout, /scan[^]*estimate[^]*meal[^]*serve/);
  for (const args of [['scan'], ['scan', '--kcal', '12', 'a.jpg'], ['estimate', '--exclude', 'gluten', '-']]) {
    const { code, stdout, stderr } = await run(args);
    assert.deepEqual([code, stdout], [2, '']);
    assert.match(stderr, /^error: /);
  }
});

test('estimate prints a line for each input, in order, bad ones included', async () => {
  const lines = [
    '\ufeff{"name":"Pad Thai"}',
    '',
    'Pad Thai',
    '{"name":" "}',
    '{"Name":"House Salad","Description":"with bacon","section":null,"price":9}',
    '{"name":"Lemonade"}',
  ];
  const input = Buffer.concat([Buffer.from(lines.join('\r\n')), Buffer.from('\n{"name":"Jalapeño"}', 'latin1')]);
  const { rows, code, stderr } = await run(
    ['estimate', '--json', '--exclude', 'pork', '--exclude', 'seafood', '-'],
    input,
  );
  assert.deepEqual(
    rows().map((row) => row.name ?? row.line),
    ['Pad Thai', 3, 4, 'House Salad', 'Lemonade', 7],
  );
  assert.ok(dishSchema.parse(rows()[3]).excludedBy.includes('pork'));
  assert.equal(rows()[4].fitScore, null);
  assert.equal(code, 1);
  assert.match(stderr, /Line 3: .*JSON[^]*Line 4: name[^]*"price"[^]*Line 7: .*UTF-8/);
});

test('a dish’s text cannot drive the terminal', async () => {
  const input = JSON.stringify({ name: '\u001b[32mSoup\u0007\u0090\u202e!' });
  const [readable, json] = await Promise.all([run(['estimate', '-'], input), run(['estimate', '--json', '-'], input)]);
  for (const { stdout } of [readable, json]) assert.doesNotMatch(stdout.replaceAll('\n', ''), /[\p{Cc}\u202e]/u);
  assert.equal(json.rows()[0].name, 'Soup\u0007\u0090\u202e!');
  assert.ok(readable.stdout.includes(STATEMENTS.estimate));
});

test('a reader that leaves early is no error', async () => {
  const child = start(['estimate', '--json', '-'], '{"name":"Pad Thai"}\n'.repeat(5000));
  child.stdout.once('data', () => child.stdout.destroy());
  const [stderr, [code]] = await Promise.all([text(child.stderr), once(child, 'close')]);
  assert.deepEqual([code, stderr], [0, '']);
});

test('scan prints a line for each file, and reads a 24-megapixel original', async () => {
  const files = ['menu.jpg', 'missing.jpg', 'notes.jpg', 'wall.jpg', 'original.jpg'].map(path);
  const { rows, code } = await run(['scan', '--json', ...files]);
  assert.deepEqual(
    rows().map(({ file }) => file),
    files,
  );
  assert.deepEqual(
    rows().map(({ errorCode, dishes }) => errorCode ?? dishes.map(({ name }) => name)),
    [SMALL_MENU_DISHES, 'unreadable_image', 'unreadable_image', 'no_menu_found', SMALL_MENU_DISHES],
  );
  assert.equal(code, 1);
});

test('scan shows one Top 3 for a menu’s pages, without excluded dishes and with the statements', async () => {
  const { stdout, code } = await run(['scan', '--pages', '--exclude', 'pork', path('menu.jpg'), path('page2.jpg')]);
  assert.equal(code, 0);
  assert.match(stdout, /^7 found, \d excluded/m);
  assert.equal(stdout.match(/^\d\. .* Fit Score \d+$/gm).length, 3);
  assert.doesNotMatch(stdout, /Pulled Pork/);
  for (const statement of [STATEMENTS.estimate, STATEMENTS.allergens, STATEMENTS.fitScore])
    assert.ok(stdout.includes(statement));
});

test('without their models, scan and meal say where to put them', async () => {
  for (const command of ['scan', 'meal']) {
    const { stdout, stderr, code } = await run([command, '--json', path('menu.jpg')], '', {
      MODEL_DIR: folder,
      XDG_CACHE_HOME: folder,
    });
    assert.deepEqual([code, stdout], [1, '']);
    assert.match(stderr, /MODEL_DIR/);
  }
});
