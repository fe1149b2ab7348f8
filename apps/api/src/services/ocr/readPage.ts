import type { WorkerPool } from '../workers';
import { QUARTER_TURN, type Box } from './geometry';
import { facing, frameFor, legibility, sampleLines, tiltFrom, turnUpright, writingAxis } from './orientation';
import { firstScale, nextScale } from './scale';
import type { Page } from './tasks';
import { tilesOf, viewOf } from './textMap';
import type { Tuning } from './tuning';
import type { PageText, TextLine } from './types';

/** Past this tilt, close lines merge in the detector's map, so it looks again with the page straightened. */
const MAX_TILT = (12 * Math.PI) / 180;
/** Sample lines that read this well are the right way up. */
const LEGIBLE = 0.75;
/** How much better another way up must read to be believed. */
const CLEARLY_BETTER = 0.12;
/** Lines go to the workers in batches about this long in all, in heights of a line. */
const BATCH_LENGTH = 30;

/** Reads a decoded page, sharing each stage among the pool's workers. */
export async function readPage(pool: WorkerPool, page: Page, tuning: Tuning, signal?: AbortSignal): Promise<PageText> {
  const { image } = page;

  async function detect(direction: number, scale: number): Promise<Box[]> {
    const view = viewOf(frameFor(image, direction), scale);
    const tiles = await Promise.all(
      tilesOf(view).map((tile) => pool.run('mapTile', { ...page, view, tile }, { signal })),
    );
    return pool.run('findLines', { view, tiles }, { signal });
  }

  async function read(boxes: Box[], batchLength = BATCH_LENGTH): Promise<TextLine[]> {
    const batches = batchesOf(boxes, batchLength).map((batch) =>
      pool.run('readLines', { ...page, boxes: batch }, { signal }),
    );
    return (await Promise.all(batches)).flat();
  }

  /** Lines across the page's own, such as on a margin, mostly run downwards. The rest get a second reading. */
  async function readAll(boxes: Box[], direction: number): Promise<TextLine[]> {
    const isAcross = (box: Box): boolean => Math.abs(tiltFrom(direction, box)) > 0.7 * QUARTER_TURN;
    const readAcross = async (box: Box): Promise<TextLine[]> => {
      const down = await read([facing(direction + QUARTER_TURN, box)]);
      if (legibility(down) >= LEGIBLE) return down;
      const up = await read([facing(direction - QUARTER_TURN, box)]);
      return legibility(up) > legibility(down) ? up : down;
    };
    const along = boxes.filter((box) => !isAcross(box)).map((box) => facing(direction, box));
    return (await Promise.all([...boxes.filter(isAcross).map(readAcross), read(along)])).flat();
  }

  /** Looks again until the page is level and its small print is large enough. */
  async function findBoxes(angle: number, scale: number): Promise<{ boxes: Box[]; scale: number }> {
    const boxes = await detect(angle, scale);
    const closer = nextScale(image, scale, await pool.run('judgeLook', { image, boxes }, { signal }), tuning);
    const axis = writingAxis(boxes);
    const straightened = angle === 0 && Math.abs(axis) > MAX_TILT ? axis : angle;
    return closer === scale && straightened === angle ? { boxes, scale } : findBoxes(straightened, closer);
  }

  const [{ boxes, scale }, quality] = await Promise.all([
    findBoxes(0, firstScale(image)),
    pool.run('measureQuality', image, { signal }),
  ]);

  // An upright page pays nothing for this check, as the samples' readings are kept.
  const axis = writingAxis(boxes);
  const samples = sampleLines(boxes, axis);
  const readSamples = (direction: number): Promise<TextLine[]> =>
    read(
      samples.map((box) => facing(direction, box)),
      0,
    );
  const sampled = await readSamples(axis);
  const score = legibility(sampled);
  const flipped = score < LEGIBLE && legibility(await readSamples(axis + Math.PI)) > score + CLEARLY_BETTER;

  const direction = flipped ? axis + Math.PI : axis;
  const unread = flipped ? await detect(direction, scale) : boxes.filter((box) => !samples.includes(box));
  const lines = [...(flipped ? [] : sampled), ...(await readAll(unread, direction))];
  return { ...turnUpright(image, lines, direction), ...quality };
}

/** Longest lines first, so that the workers finish together. */
function batchesOf(boxes: readonly Box[], batchLength: number): Box[][] {
  const lengthOf = ({ width, height }: Box): number => width / height;
  const batches: Box[][] = [];
  let length = Infinity;
  for (const box of boxes.toSorted((a, b) => lengthOf(b) - lengthOf(a))) {
    if (length >= batchLength) {
      batches.push([]);
      length = 0;
    }
    batches[batches.length - 1].push(box);
    length += lengthOf(box);
  }
  return batches;
}
