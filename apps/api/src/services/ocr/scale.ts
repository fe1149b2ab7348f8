import type { RgbImage } from '../images/decodeImage';
import { isLong, type Box } from './geometry';
import { surveyLine } from './survey';
import type { Tuning } from './tuning';

type Size = Pick<RgbImage, 'width' | 'height'>;

/** The cells of the detector's first look at a page, which is enough for most, and of its closest look. */
const FIRST_CELLS = 350_000;
const MOST_CELLS = 1_500_000;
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
export function bestScale(size: Size, smallLetterPx: number, { letterCells }: Tuning): number {
  const first = firstScale(size);
  if (smallLetterPx * first >= letterCells.least) return first;
  return Math.min(letterCells.best / smallLetterPx, scaleFor(MOST_CELLS, size));
}

/** The height in pixels of the body of the letters in the page's small print, or 0 if it has no lines. */
export function measureSmallPrint(image: RgbImage, boxes: readonly Box[]): number {
  const long = boxes.filter(isLong);
  const heights = long
    .filter((_, index) => index % Math.ceil(long.length / MEASURED_LINES) === 0)
    .map((box) => {
      const { band, ink } = surveyLine(image, { ...box, width: Math.min(box.width, 8 * box.height) });
      return (band.body * box.height) / ink.height;
    });
  return heights.sort((a, b) => a - b)[Math.floor(heights.length * SMALL_SHARE)] ?? 0;
}
