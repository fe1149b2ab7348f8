import { clamp, median, split } from './geometry';
import type { Ink } from './ink';

/** Where the letters of a line sit in its crop, in rows. */
export interface LetterBand {
  baseline: number;
  /** The height of the dense part: the small letters, or the capitals in a line of capitals. */
  body: number;
  /** The height with the ascenders, where there are any. */
  tall: number;
}

/** Ascenders and descenders hold less than this share of the ink of a row of the body. */
const BODY_SHARE = 0.42;
/** The usual height of small letters over that of capitals. */
const X_HEIGHT = 0.72;

/** Measures a stretch at a time, as lines in a photo bend, and lines the stretches up on their baselines. */
export function findLetterBand({ coverage, width, height }: Ink): LetterBand {
  const stretches = split(width, 4 * height).map(([from, to]) => {
    const rows = new Float32Array(height);
    for (let row = 0; row < height; row++) {
      for (let at = row * width + from; at < row * width + to; at++) rows[row] += coverage[at];
    }
    const middle = rows.subarray(Math.floor(height * 0.38), Math.ceil(height * 0.62));
    const density = middle.reduce((sum, ink) => sum + ink) / middle.length;
    const densest = Math.floor(height * 0.38) + middle.indexOf(Math.max(...middle));
    const [top, bottom] = [
      edgeOf(rows, densest, -1, BODY_SHARE * density),
      edgeOf(rows, densest, 1, BODY_SHARE * density),
    ];
    return { rows, top, bottom, weight: density * (bottom - top) ** 2 };
  });
  const weightOf = ({ weight }: { weight: number }): number => weight;
  const baseline = median(stretches, ({ bottom }) => bottom, weightOf);
  const body = median(stretches, ({ top, bottom }) => bottom - top, weightOf);
  if (body < 0.15 * height) return { baseline: 0.75 * height, body: height / 2, tall: height / 2 };

  const aligned = new Float32Array(height);
  for (const { rows, top, bottom } of stretches) {
    if (bottom - top < 0.6 * body) continue;
    const shift = Math.round(bottom - baseline);
    for (let row = 0; row < height; row++) aligned[row] += rows[row + shift] ?? 0;
  }
  return { baseline, body, tall: baseline - topOfAscenders(aligned, baseline, body) };
}

/** Finds roughly where the ink ends, sees how much the ascenders hold just below that, and takes half of it as the edge. */
function topOfAscenders(rows: Float32Array, baseline: number, body: number): number {
  const middle = Math.floor(baseline - body / 2);
  // What is left between this line and the one above.
  const floor = Math.min(...rows.subarray(0, middle + 1));
  const end = edgeOf(rows, middle, -1, floor + 0.04 * rows[middle]);
  const ascenders = rows[Math.floor(end + 0.15 * (baseline - end))];
  return edgeOf(rows, middle, -1, (Math.min(ascenders, rows[middle]) + floor) / 2);
}

/** Walks from a row until the ink falls below a level. */
function edgeOf(rows: Float32Array, from: number, direction: 1 | -1, level: number): number {
  let row = from;
  while (rows[row + direction] > level) row += direction;
  const next = rows[row + direction] ?? 0;
  return row + 0.5 + direction * clamp((rows[row] - level) / (rows[row] - next || 1), 0, 1);
}

/** The height of the line's capitals in rows, whichever letters it happens to have. */
export function capHeight({ body, tall }: LetterBand, text: string): number {
  const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  const short = count(/[acegijmnopqrstuvwxyz]/g);
  const rising = count(/[\p{Lu}\p{Lo}\p{N}bdfhkl]/gu);
  if (short <= 0.6 * rising) return body;
  // With too few ascenders to show, or where they run into the line above, the small letters give the size.
  const sparse = rising < 0.1 * short && tall < 1.15 * body;
  return sparse || tall > 1.75 * body ? body / X_HEIGHT : Math.max(body, tall);
}
