import { File, Paths } from 'expo-file-system';
import * as fc from 'fast-check';
import { readPicture, writePicture } from '../testing/imageManipulator';
import { cutIntoPages } from './pageLayout';
import { PictureError } from './PictureError';
import { preparePages } from './preparePages';

const prepare = async (picture, options = {}) =>
  (await preparePages(writePicture(picture), { kind: 'menu', ...options })).map(({ uri }) => readPicture(uri));

test.each([
  [4032, 3024, 1600, 1200],
  [1170, 2532, 739, 1600],
  [800, 600, 800, 600],
])('%i×%i is sent as one page of %i×%i', async (width, height, sentWidth, sentHeight) => {
  expect(await prepare({ width, height })).toEqual([{ width: sentWidth, height: sentHeight }]);
});

test('a 1170×8000 screenshot becomes readable pages that overlap and reach its foot', async () => {
  const pages = await prepare({ width: 1170, height: 8000 });
  expect(pages).toHaveLength(4);
  for (const [index, page] of pages.entries()) {
    expect(page.width).toBeGreaterThanOrEqual(800);
    expect(page.height).toBe(1600);
    expect(page.top + page.rows).toBeGreaterThanOrEqual(index === 3 ? 8000 : pages[index + 1].top + 400);
  }
});

test('a screenshot too long for the pages that are left is refused, not shrunk', async () => {
  await expect(prepare({ width: 1170, height: 30_000 })).rejects.toThrow('too long');
  await expect(prepare({ width: 1170, height: 8000 }, { room: 1 })).rejects.toThrow('too long');
  await expect(prepare({ width: 800, height: 600 }, { room: 0 })).rejects.toThrow('up to 6 pages');
});

test('a meal photo is never sliced', async () => {
  expect(await prepare({ width: 1170, height: 8000 }, { kind: 'photo' })).toHaveLength(1);
});

test('a grainy photo is compressed until it is under 1.5 MB', async () => {
  const [{ uri }] = await preparePages(writePicture({ width: 3000, height: 3000, detail: 0.75 }), { kind: 'menu' });
  expect(new File(uri).size).toBeGreaterThan(1_000_000);
  expect(new File(uri).size).toBeLessThanOrEqual(1_500_000);
});

test('a file that is no picture gets a message for the diner', async () => {
  await expect(preparePages(`${Paths.cache.uri}menu.pdf`, { kind: 'menu' })).rejects.toBeInstanceOf(PictureError);
});

test('pages always cover the picture, stay inside the limits and are never enlarged', () => {
  const between = (min, max) => fc.integer({ min, max });
  const property = fc.property(between(50, 5000), between(50, 25_000), between(1, 6), (width, height, room) => {
    const cuts = cutIntoPages({ width, height }, room);
    fc.pre(cuts !== null);
    expect(cuts.length).toBeLessThanOrEqual(room);
    expect([cuts[0].top, cuts.at(-1).top + cuts.at(-1).height]).toEqual([0, height]);
    for (const [index, { top, output }] of cuts.entries()) {
      if (index > 0) expect(top).toBeLessThan(cuts[index - 1].top + cuts[index - 1].height);
      expect(Math.max(output.width, output.height)).toBeLessThanOrEqual(1600);
      expect(output.width).toBeLessThanOrEqual(width);
      expect(output.width).toBeGreaterThanOrEqual(Math.min(width, 499));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
