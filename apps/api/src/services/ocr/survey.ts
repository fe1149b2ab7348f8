import type { RgbImage } from '../images/decodeImage';
import { clamp, type Box } from './geometry';
import { findInk, type Ink } from './ink';
import { findLeaders, findPeaks, type Leader } from './leaders';
import { findLetterBand, type LetterBand } from './letterBand';
import { sampleBox, scratchFloats } from './sample';

/** Columns of a survey. */
export interface Span {
  from: number;
  to: number;
}

/** What can be measured of a line before it is read, on a crop of its box. Valid until the next line is surveyed. */
export interface Survey {
  box: Box;
  ink: Ink;
  band: LetterBand;
  /** For each column, how much of the letters' height is inked, leaders aside. */
  columns: Float32Array;
  /** The stretches worth reading: all but the middle of long gaps and of dot leaders. */
  spans: Span[];
  leaders: Leader[];
  /** How many pen strokes a path along the letters crosses for each column. A letter has one or two. */
  strokesPerColumn: number;
}

const ROWS = 40;
const MAX_COLUMNS = 4000;
/** Every few letters have a column with more ink than this, and dots and dashes have none. */
const TALL_INK = 0.36;
/** What a span keeps on each side of its tall ink, in heights of the letters' body. */
const SPAN_MARGIN = 1.5;
/** The rise of a stroke, or the dip between two, in coverage. */
const STROKE_SWING = 0.18;

const cropBuffer = scratchFloats();

export function surveyLine(image: RgbImage, box: Box): Survey {
  const width = clamp(Math.round((ROWS * box.width) / box.height), 8, MAX_COLUMNS);
  const ink = findInk(sampleBox(image, box, width, ROWS, cropBuffer));
  const band = findLetterBand(ink);
  const columns = columnInk(ink, band);
  const leaders = findLeaders(ink, band);
  for (const { from, to } of leaders) columns.fill(0, from, to);
  const spans = writtenSpans(columns, band.body);
  const written = spans.reduce((sum, { from, to }) => sum + to - from - SPAN_MARGIN * band.body, 0);
  const strokes = spans.reduce((sum, span) => sum + countStrokes(ink, band, span, columns), 0);
  return { box, ink, band, columns, spans, leaders, strokesPerColumn: strokes / Math.max(band.body, written) };
}

function columnInk({ coverage, width, height }: Ink, { baseline, body }: LetterBand): Float32Array {
  const columns = new Float32Array(width);
  for (let row = Math.max(0, Math.round(baseline - 1.2 * body)); row < Math.min(height, baseline + 0.1 * body); row++) {
    for (let column = 0; column < width; column++) columns[column] += coverage[row * width + column] / body;
  }
  return columns;
}

function writtenSpans(columns: Float32Array, body: number): Span[] {
  const margin = Math.round(SPAN_MARGIN * body);
  const spans: Span[] = [];
  columns.forEach((ink, column) => {
    if (ink < TALL_INK) return;
    const last = spans.at(-1);
    const to = Math.min(columns.length, column + margin);
    if (last && column - margin <= last.to + body) last.to = to;
    else spans.push({ from: Math.max(0, column - margin), to });
  });
  return spans.length > 0 ? spans : [{ from: 0, to: columns.length }];
}

function countStrokes(
  { coverage, width, height }: Ink,
  { baseline, body }: LetterBand,
  { from, to }: Span,
  columns: Float32Array,
): number {
  const paths = [0.3, 0.5, 0.7];
  let strokes = 0;
  for (const share of paths) {
    const row = clamp(Math.floor(baseline - share * body), 0, height - 1) * width;
    strokes += findPeaks(coverage, row + from, row + to, STROKE_SWING).filter((at) => columns[at - row] > 0).length;
  }
  return strokes / paths.length;
}
