import { median } from './geometry';
import type { Ink } from './ink';
import type { LetterBand } from './letterBand';

/** A row of dots, in the columns and rows of a crop. The recogniser drops the letters next to one. */
export interface Leader {
  from: number;
  to: number;
  /** The highest row that the dots reach. */
  top: number;
  dots: number[];
}

/** For each column, its first and last inked rows and its greatest coverage. */
interface Outline {
  tops: Float32Array;
  bottoms: Float32Array;
  most: Float32Array;
}

const INKED = 0.4;
/** The rise of a dot, or the dip between two, in coverage. */
const DOT_SWING = 0.15;
/** Large dots could be small letters, so it takes more of them. Heights are shares of the letters' body. */
const SMALL_DOTS = { height: 0.4, count: 3 };
const LARGE_DOTS = { height: 0.62, count: 6 };

/** Finds flat stretches whose ink comes in even beats. */
export function findLeaders(ink: Ink, band: LetterBand): Leader[] {
  const outline = outlineOf(ink, band);
  const { tops, most } = outline;
  const window = Math.ceil(0.8 * band.body);
  const isFlat = (from: number): boolean => thickness(outline, from, from + window) <= LARGE_DOTS.height * band.body;

  const leaders: Leader[] = [];
  for (let from = 0; from + window <= ink.width; from++) {
    if (!isFlat(from)) continue;
    let to = from + window;
    while (to < ink.width && isFlat(to + 1 - window)) to++;
    const next = to;
    // Ink that touches a letter belongs to it, like the foot of an L.
    while (from < to && most[from] >= INKED && most[from + 1] <= most[from] + DOT_SWING) from++;
    while (to > from && to < ink.width && most[to - 1] >= INKED && most[to - 2] <= most[to - 1] + DOT_SWING) to--;

    const dots = findPeaks(most, from, to, DOT_SWING);
    const height = median(dots, (dot) => thickness(outline, dot, Math.min(to, dot + window / 2)));
    const { count } = height <= SMALL_DOTS.height * band.body ? SMALL_DOTS : LARGE_DOTS;
    if (dots.length >= count && isEven(dots)) {
      leaders.push({ from, to, top: Math.min(band.baseline, ...tops.subarray(from, to)), dots });
    }
    from = next;
  }
  return leaders;
}

function outlineOf({ coverage, width, height }: Ink, { baseline, body }: LetterBand): Outline {
  const tops = new Float32Array(width).fill(Infinity);
  const bottoms = new Float32Array(width).fill(-Infinity);
  const most = new Float32Array(width);
  for (
    let row = Math.max(0, Math.round(baseline - 1.2 * body));
    row < Math.min(height, baseline + 0.45 * body);
    row++
  ) {
    for (let column = 0; column < width; column++) {
      const value = coverage[row * width + column];
      if (value > most[column]) most[column] = value;
      if (value < INKED) continue;
      if (row < tops[column]) tops[column] = row;
      bottoms[column] = row + 1;
    }
  }
  return { tops, bottoms, most };
}

function thickness({ tops, bottoms }: Outline, from: number, to: number): number {
  let [top, bottom] = [Infinity, -Infinity];
  for (let column = from; column < to; column++) {
    top = Math.min(top, tops[column]);
    bottom = Math.max(bottom, bottoms[column]);
  }
  return Math.max(0, bottom - top);
}

function isEven(dots: readonly number[]): boolean {
  const beats = dots.slice(1).map((dot, index) => dot - dots[index]);
  const usual = median(beats, (beat) => beat);
  return beats.filter((beat) => Math.abs(beat - usual) <= 1 + 0.2 * usual).length >= 0.75 * beats.length;
}

/** Where values rise by more than `swing`, having fallen by as much since they last did. */
export function findPeaks(values: Float32Array, from: number, to: number, swing: number): number[] {
  const peaks: number[] = [];
  let [rising, extreme] = [true, 0];
  for (let at = from; at < to; at++) {
    const change = rising ? values[at] - extreme : extreme - values[at];
    if (change < 0 || change > swing) extreme = values[at];
    if (change <= swing) continue;
    if (rising) peaks.push(at);
    rising = !rising;
  }
  return peaks;
}
