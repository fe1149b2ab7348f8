import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, truncateSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { openModel } from '../../workers/session';
import { plainText, plainVision } from '../testing/plainSiglip';
import { PATCH_LENGTH, seededRandom, tinyWeights, TOKENS, writeSafetensors } from '../testing/tinyCheckpoint';
import { withCheckpoint } from './checkpoint';
import { PICTURE_SIDE, toPatches } from './picture';
import { buildTextTower, buildVisionTower } from './towers';

process.env.ORT_DISABLE_TELEMETRY = '1';

const folder = mkdtempSync(join(tmpdir(), 'towers-'));
after(() => rmSync(folder, { recursive: true }));
const path = join(folder, 'model.safetensors');
const weights = tinyWeights();
writeSafetensors(path, weights);

async function errorOf(graph, input, dims, expected) {
  const [{ data }] = await (await openModel(graph)).run(Float32Array.from(input.flat()), dims);
  assert.equal(data.length, expected.length);
  return Math.hypot(...expected.map((value, index) => value - data[index])) / Math.hypot(...expected);
}

for (const [precision, tolerance] of [
  ['float32', 1e-4],
  ['int8', 0.08],
] as const) {
  test(`the ${precision} vision tower agrees with plain arithmetic, for the whole picture and for a part`, async () => {
    const random = seededRandom(3);
    const patches = Array.from({ length: TOKENS }, () => Array.from({ length: PATCH_LENGTH }, () => 2 * random()));
    const views = [
      [true, true, true, true],
      [false, true, true, false],
    ];
    const graph = withCheckpoint(path, (checkpoint) => buildVisionTower(checkpoint, views, precision));
    const expected = views.flatMap((view) => plainVision(weights, patches, view));
    const error = await errorOf(graph, patches, [1, TOKENS, PATCH_LENGTH], expected);
    assert.ok(error < tolerance, `off by ${error}`);
  });

  test(`the ${precision} text tower agrees with plain arithmetic`, async () => {
    const texts = [
      [4, 9, 1, 1],
      [2, 0, 7, 1],
    ];
    const graph = withCheckpoint(path, (checkpoint) => buildTextTower(checkpoint, precision));
    const error = await errorOf(
      graph,
      texts,
      [2, TOKENS],
      texts.flatMap((tokens) => plainText(weights, tokens)),
    );
    assert.ok(error < tolerance, `off by ${error}`);
  });
}

test('a checkpoint that is cut short or lacks a tensor says so', () => {
  const short = join(folder, 'short.safetensors');
  writeSafetensors(short, weights);
  truncateSync(short, 100_000);
  assert.throws(() => withCheckpoint(short, (checkpoint) => buildTextTower(checkpoint, 'int8')), /is cut short/);
  assert.throws(() => withCheckpoint(path, ({ read }) => read('absent')), /no float32 tensor named absent/);
});

test('a pixel lands in its patch, channel, row and column', () => {
  const rgb = new Uint8Array(3 * PICTURE_SIDE ** 2);
  const [x, y, blue] = [35, 17, 2];
  rgb[3 * (y * PICTURE_SIDE + x) + blue] = 255;
  const patches = toPatches(rgb);
  assert.equal(patches.indexOf(1), (14 + 2) * 768 + blue * 256 + 1 * 16 + 3);
  assert.equal(patches[0], -1);
});
