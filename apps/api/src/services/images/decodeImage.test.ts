import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import sharp from 'sharp';
import { decodeImage, ImageError } from './decodeImage';

const solid = (width, height, background = '#c83214') => sharp({ create: { width, height, channels: 4, background } });
const noise = () =>
  sharp({
    create: {
      width: 200,
      height: 200,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  });

function assertColour(image, expected, tolerance = 4) {
  assert.equal(image.data.length, 3 * image.width * image.height);
  const first = [...image.data.subarray(0, 3)];
  assert.ok(
    first.every((value, index) => Math.abs(value - expected[index]) <= tolerance),
    `${first} is not ${expected}`,
  );
}

const RED = [200, 50, 20];
const kinds = {
  JPEG: [solid(40, 30).jpeg(), RED],
  'progressive JPEG': [solid(40, 30).jpeg({ progressive: true }), RED],
  'CMYK JPEG': [solid(40, 30).removeAlpha().toColourspace('cmyk').jpeg(), RED, 25],
  'grey JPEG': [solid(40, 30, '#808080').toColourspace('b-w').jpeg(), [128, 128, 128]],
  'palette PNG': [solid(40, 30).png({ palette: true }), RED],
  '16-bit PNG': [solid(40, 30).toColourspace('rgb16').png(), RED],
  'transparent PNG': [solid(40, 30, '#00000000').png(), [255, 255, 255]],
  'transparent grey PNG': [solid(40, 30, '#00000000').toColourspace('b-w').png(), [255, 255, 255]],
  WebP: [solid(40, 30).webp(), RED],
  '1×1 PNG': [solid(1, 1).png(), RED],
};
for (const [kind, [image, colour, tolerance]] of Object.entries(kinds)) {
  test(`decodes a ${kind} to RGB`, async () =>
    assertColour(await decodeImage(await image.toBuffer()), colour, tolerance));
}

test('takes the first frame of an animation', async () => {
  const frames = await Promise.all([solid(40, 30), solid(40, 30, 'blue')].map((frame) => frame.png().toBuffer()));
  const image = await decodeImage(
    await sharp(frames, { join: { animated: true } })
      .webp()
      .toBuffer(),
  );
  assert.equal(image.height, 30);
  assertColour(image, RED);
});

test('turns an image by its EXIF tag', async () => {
  const bottomLeft = { input: await solid(16, 16).png().toBuffer(), gravity: 'southwest' };
  const image = await decodeImage(
    await solid(64, 32, 'white').composite([bottomLeft]).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  assert.deepEqual([image.width, image.height], [32, 64]);
  assertColour(image, RED);
});

test('shrinks a large photo, but not a long screenshot', async () => {
  for (const [size, expected] of [
    [
      [3200, 2400],
      [2133, 1600],
    ],
    [
      [1170, 8000],
      [1170, 8000],
    ],
  ]) {
    const { width, height } = await decodeImage(
      await solid(...size)
        .jpeg()
        .toBuffer(),
    );
    assert.deepEqual([width, height], expected);
  }
});

test('refuses a pixel bomb from its header', async () => {
  const png = await solid(8, 8).png().toBuffer();
  png.writeUInt32BE(60_000, 16);
  png.writeUInt32BE(60_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  await assert.rejects(decodeImage(png), { code: 'image_too_large', message: /60000 × 60000/ });
});

test('refuses empty, truncated and other kinds of file', async () => {
  const whole = await Promise.all(['jpeg', 'png', 'webp'].map((format) => noise().toFormat(format).toBuffer()));
  const files = [
    Buffer.alloc(0),
    Buffer.from('Tomato soup'),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    await noise().gif().toBuffer(),
    await noise().tiff().toBuffer(),
    ...whole.flatMap((file) => [file.subarray(0, 20), file.subarray(0, file.length / 2)]),
  ];
  for (const [index, file] of files.entries())
    await assert.rejects(decodeImage(file), { code: 'unreadable_image' }, `file ${index}`);
});

test('a damaged file gives whole pixels or an ImageError', async () => {
  const files = await Promise.all(['jpeg', 'png', 'webp'].map((format) => solid(24, 24).toFormat(format).toBuffer()));
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), damage, async (file, changes) => {
      const bytes = Buffer.from(file);
      for (const [at, value] of changes) bytes[at % bytes.length] = value;
      const result = await decodeImage(bytes).catch((error) => error);
      return result instanceof ImageError || result.data.length === 3 * result.width * result.height;
    }),
    { seed: 1, numRuns: 150 },
  );
});
