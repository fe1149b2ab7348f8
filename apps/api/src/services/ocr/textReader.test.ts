import assert from 'node:assert/strict';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { renderBlankWall, renderPage } from '../../testing/renderMenu';
import { startWorkerPool } from '../workers';
import { startTextReader } from '.';
import { PACKAGED_FILES, PACKAGED_FOLDER } from './testing/packagedModels';

const pool = startWorkerPool({ threads: 2 });
const reader = await startTextReader(pool, { modelDir: PACKAGED_FOLDER });
after(() => pool.close());

const TEXTS = [
  { text: 'FROM THE OVEN', x: 60, y: 40, size: 40, bold: true, colour: '#b01818' },
  { text: 'Roast Duck Breast', x: 60, y: 130, size: 24, bold: true },
  { text: 'Pepper sauce and young greens', x: 60, y: 170, size: 24 },
  { text: 'Baked Trout with Almonds', x: 60, y: 230, size: 24, bold: true },
  { text: 'served on a warm potato salad', x: 60, y: 270, size: 16 },
];
const WORDING = TEXTS.map(({ text }) => text);
const card = await renderPage(TEXTS, 640, 340);
const upright = await reader.read(card);

const textsOf = (page) => page.lines.map(({ text }) => text).filter(Boolean);
const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;
const assertNear = (actual, expected, tolerance) =>
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not ${expected} ± ${tolerance}`);
const readEdited = async (edit) => reader.read(await edit(sharp(card)).jpeg({ quality: 90 }).toBuffer());

test('reads each line, spaces included, with a glyph for each character', () => {
  assert.deepEqual(textsOf(upright), WORDING);
  for (const { text, glyphs, x, width } of upright.lines) {
    assert.equal(glyphs.length, [...text].length);
    assert.ok(
      glyphs.every(({ offset }, index) => offset >= (glyphs[index - 1]?.offset ?? 0) && offset <= width + 1e-6),
    );
    assertNear(x - width / 2, 60, 4);
  }
});

test('measures size, weight and colour from the ink', () => {
  // The typeface's capitals are about three quarters of its size.
  upright.lines.forEach(({ height }, index) => assertNear(height / TEXTS[index].size, 0.76, 0.07));
  const [heading, bold, regular] = upright.lines.map(({ glyphs }) => glyphs);
  const strokeOf = (glyphs) => mean(glyphs.map(({ stroke }) => stroke));
  assert.ok(strokeOf(bold) > 1.3 * strokeOf(regular));
  [0xb0, 0x18, 0x18].forEach((value, channel) => assertNear(mean(heading.map(({ ink }) => ink[channel])), value, 25));
});

test('short words have one height, whatever their letters', async () => {
  const words = ['Cobb', 'Crispy', 'Eggs', 'Spicy', 'Gyro'];
  const texts = words.map((text, index) => ({ text, x: 40, y: 30 + 50 * index, size: 24, bold: true }));
  const page = await reader.read(await renderPage(texts, 500, 300));
  assert.deepEqual(textsOf(page), words);
  for (const { height } of page.lines) assertNear(height, 17.5, 1.5);
});

for (const degrees of [90, 180, 270]) {
  test(`turns a page back from ${degrees}°`, async () => {
    const page = await readEdited((image) => image.rotate(degrees));
    assert.deepEqual([page.turns, page.width, page.height], [4 - degrees / 90, 640, 340]);
    assert.deepEqual(textsOf(page), WORDING);
    page.lines.forEach(({ x, y }, index) =>
      assertNear(Math.hypot(x - upright.lines[index].x, y - upright.lines[index].y), 0, 3),
    );
  });
}

for (const degrees of [-20, 20, 200]) {
  test(`reads a page tilted by ${degrees}°`, async () => {
    const page = await readEdited((image) => image.rotate(degrees, { background: '#604830' }));
    assert.deepEqual(textsOf(page).sort(), WORDING.toSorted());
    for (const { text, angle } of page.lines) if (text) assertNear((angle * 180) / Math.PI, degrees % 180, 2);
  });
}

test('reads light on dark, and in dim light', async () => {
  assert.deepEqual(textsOf(await readEdited((image) => image.negate())), WORDING);
  const dim = await readEdited((image) => image.linear(0.12, 4));
  assert.deepEqual(textsOf(dim), WORDING);
  assert.ok(dim.brightness < 0.2 && upright.brightness > 0.8);
});

test('tells a blurred page from a sharp one', async () => {
  const blurred = await readEdited((image) => image.blur(5));
  assert.ok(blurred.sharpness < 0.2 && upright.sharpness > 0.7, `${blurred.sharpness} and ${upright.sharpness}`);
});

test('keeps the letters on both sides of a dot leader', async () => {
  const names = ['Stuffed Peppers', 'LAMB MEATBALLS', 'Garlic Broccoli'];
  const lines = names.map((name, index) => ({
    text: `${name}${'.'.repeat(12 + 9 * index)}14.50`,
    x: 40,
    y: 40 + 50 * index,
  }));
  const page = await reader.read(await renderPage(lines, 640, 220));
  const pieces = textsOf(page)
    .flatMap((text) => text.split(/[ .]{2,}|^\.|\.$/))
    .filter(Boolean);
  assert.deepEqual(pieces.sort(), [...names, '14.50', '14.50', '14.50'].sort());
});

test('reads close small print under large headings', async () => {
  const text = 'SLOW COOKED BEANS WITH SMOKED PAPRIKA';
  const blocks = [200, 500, 800].flatMap((y) => [
    { text: 'HOUSE STEW', x: 300, y, size: 40, bold: true },
    ...[0, 1, 2, 3].map((row) => ({ text, x: 300, y: y + 45 + 12 * row, size: 10, bold: true })),
  ]);
  assert.deepEqual(
    textsOf(await reader.read(await renderPage(blocks, 1200, 1600))),
    blocks.map((block) => block.text),
  );
});

test('reads a very long screenshot from top to bottom', async () => {
  const lines = WORDING.map((text, index) => ({ text, x: 50, y: 30 + 1975 * index, size: 30 }));
  assert.deepEqual(textsOf(await reader.read(await renderPage(lines, 1170, 8000, 'white'))), WORDING);
});

test('finds no text in a wall, a dot or a sliver', async () => {
  const blank = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'grey' } })
      .png()
      .toBuffer();
  for (const image of await Promise.all([renderBlankWall(), blank(1, 1), blank(60_000, 2), blank(1, 60_000)])) {
    assert.deepEqual(textsOf(await reader.read(image)), []);
  }
});

test('pages that are read together, aborted or unreadable do not disturb each other', async () => {
  const other = await renderPage([{ text: 'Onion Soup', x: 40, y: 40, size: 30 }], 400, 120);
  const controller = new AbortController();
  const results = Promise.allSettled([
    reader.read(card, controller.signal),
    reader.read(Buffer.from('not an image')),
    reader.read(other),
    reader.read(card),
    reader.read(other, controller.signal),
    reader.read(other),
  ]);
  controller.abort();
  assert.deepEqual(
    (await results).map(({ value, reason }) => (value ? textsOf(value) : reason.name)),
    ['AbortError', 'ImageError', ['Onion Soup'], WORDING, 'AbortError', ['Onion Soup']],
  );
});

test('refuses to start on a broken model or the wrong alphabet', async (t) => {
  const modelDir = mkdtempSync(join(tmpdir(), 'models-'));
  t.after(() => rmSync(modelDir, { recursive: true }));
  copyFileSync(PACKAGED_FILES.detector, join(modelDir, 'det.onnx'));
  writeFileSync(join(modelDir, 'rec.onnx'), 'version https://git-lfs.github.com/spec/v1');
  writeFileSync(join(modelDir, 'dict.txt'), 'a\nb\n');
  await assert.rejects(startTextReader(pool, { modelDir }), /rec\.onnx is not a whole ONNX model/);
  copyFileSync(PACKAGED_FILES.recogniser, join(modelDir, 'rec.onnx'));
  await assert.rejects(
    startTextReader(pool, { modelDir }),
    /has 6625 classes, but the alphabet in .*dict\.txt gives 4/,
  );
});
