import type { RgbImage } from '../images/decodeImage';
import { isLong, type Box } from './geometry';
import { measureMissedInk } from './missedInk';
import { surveyLine } from './survey';
import type { Tuning } from './tuning';

type Size = Pick<RgbImage, 'width' | 'height'>;

/** What a look of the detector tells about the next. */
export interface Findings {
  /** The height in pixels of the body of the small print's letters, or 0 if no lines were found. */
  smallPrint: number;
  missedInk: number;
}

/** The cells of the detector's first look at a page, which is enough for most, of a search, and of its closest look. */
const FIRST_CELLS = 350_000;
const SEARCH_CELLS = 1_000_000;
const MOST_CELLS = 1_800_000;
/** With more missed ink than this, the page is searched for print that the first look was too coarse to see. */
const MUCH_MISSED = 0.6;
/** A look that is barely closer is not worth its time. */
const LEAST_GAIN = 1.15;
const MAX_SCALE = 2;
const MAX_CELLS_ALONG = 16_000;
const MEASURED_LINES = 40;
/** The share of lines that count as the small print. */
const SMALL_SHARE = 0.15;

/** A long screenshot is scaled as one screen of it would be. */
function scaleFor(cells: number, { width, height }: Size): number {
  const [short, long] = [Math.min(width, height), Math.max(width, height)];
  return Math.min(Math.sqrt(cells / (short * Math.min(long, 2 * short))), MAX_SCALE, MAX_CELLS_ALONG / long);
}

export function firstScale(size: Size): number {
  return scaleFor(FIRST_CELLS, size);
}

/** The scale that suits the page's small print. Too much detail breaks lines up, just as too little loses them. */
export function nextScale(
  size: Size,
  scale: number,
  { smallPrint, missedInk }: Findings,
  { letterCells }: Tuning,
): number {
  const forPrint = smallPrint * scale < letterCells.least ? letterCells.best / smallPrint : scale;
  const forMissed = missedInk > MUCH_MISSED ? scaleFor(SEARCH_CELLS, size) : scale;
  const next = Math.min(Math.max(forPrint, forMissed), scaleFor(MOST_CELLS, size));
  return next >= LEAST_GAIN * scale ? next : scale;
}

export function judgeLook({ image, boxes }: { image: RgbImage; boxes: Box[] }): Findings {
  return { smallPrint: measureSmallPrint(image, boxes), missedInk: measureMissedInk(image, boxes) };
}

function measureSmallPrint(image: RgbImage, boxes: readonly Box[]): number {
  const long = boxes.filter(isLong);
  const heights = long
    .filter((_, index) => index % Math.ceil(long.length / MEASURED_LINES) === 0)
    .map((box) => {
      const { band, ink } = surveyLine(image, { ...box, width: Math.min(box.width, 8 * box.height) });
      return (band.body * box.height) / ink.height;
    });
  return heights.sort((a, b) => a - b)[Math.floor(heights.length * SMALL_SHARE)] ?? 0;
}
