import type { RgbImage } from '../images/decodeImage';
import type { WorkerPool } from '../workers';
import { boxAround, QUARTER_TURN, wrapAngle, type Box } from './geometry';
import { facing, legibility, sampleLines, tiltFrom, turnUpright, writingAxis } from './orientation';
import type { Page } from './tasks';
import { tilesOf, viewOf } from './textMap';
import type { PageText, TextLine } from './types';

/** The detector sees a page of ordinary shape as this many cells. */
const DETECTION_CELLS = 1_000_000;
const MAX_SCALE = 1.5;
const MAX_CELLS_ALONG = 16_000;
/** Past this tilt, close lines merge in the detector's map, so it looks again with the page straightened. */
const MAX_TILT = (12 * Math.PI) / 180;
/** Sample lines that read this well are the right way up. */
const LEGIBLE = 0.75;
/** How much better another way up must read to be believed. */
const CLEARLY_BETTER = 0.12;
/** Lines go to the workers in batches about this long in all, in heights of a line. */
const BATCH_LENGTH = 30;

/** Reads a decoded page, sharing each stage among the pool's workers. */
export async function readPage(pool: WorkerPool, page: Page, signal?: AbortSignal): Promise<PageText> {
  const { image } = page;

  async function detect(direction: number): Promise<Box[]> {
    const view = viewOf(boxAround(image, direction), detectionScale(image));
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

  const [boxes, quality] = await Promise.all([detect(0), pool.run('measureQuality', image, { signal })]);
  const axis = writingAxis(boxes);
  const samples = sampleLines(boxes, axis);
  const readSamples = (direction: number): Promise<TextLine[]> =>
    read(
      samples.map((box) => facing(direction, box)),
      0,
    );

  // An upright page pays nothing for this check, as the samples' readings are kept.
  const sampled = await readSamples(axis);
  const score = legibility(sampled);
  const flipped = score < LEGIBLE && legibility(await readSamples(axis + Math.PI)) > score + CLEARLY_BETTER;
  const direction = wrapAngle(flipped ? axis + Math.PI : axis);

  const lines =
    Math.abs(direction) <= MAX_TILT
      ? [
          ...sampled,
          ...(await readAll(
            boxes.filter((box) => !samples.includes(box)),
            direction,
          )),
        ]
      : await readAll(await detect(direction), direction);
  return { ...turnUpright(image, lines, direction), ...quality };
}

/** A long screenshot is scaled as one screen of it would be. */
function detectionScale({ width, height }: RgbImage): number {
  const [short, long] = [Math.min(width, height), Math.max(width, height)];
  return Math.min(Math.sqrt(DETECTION_CELLS / (short * Math.min(long, 2 * short))), MAX_SCALE, MAX_CELLS_ALONG / long);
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
