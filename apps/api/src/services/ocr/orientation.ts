import { boxAround, isLong, median, QUARTER_TURN, wrapAngle, type Box } from './geometry';
import type { PageText, TextLine } from './types';

const SAMPLE_LINES = 4;
/** A tilted frame around a long, thin image would be mostly empty, and many times the work. */
const MAX_FRAME_GROWTH = 3;

/** A box around the whole image in which writing in `direction` runs to the right, or as near as is affordable. */
export function frameFor(size: { width: number; height: number }, direction: number): Box {
  const frame = boxAround(size, direction);
  if (frame.width * frame.height <= MAX_FRAME_GROWTH * size.width * size.height) return frame;
  return boxAround(size, Math.round(direction / QUARTER_TURN) * QUARTER_TURN);
}

/** How far a box is turned from an axis, whichever way along it the box points. */
export function tiltFrom(axis: number, box: Pick<Box, 'angle'>): number {
  return wrapAngle(2 * (box.angle - axis)) / 2;
}

/** The axis that most of the writing runs along. It may still run either way. */
export function writingAxis(boxes: readonly Box[]): number {
  const long = boxes.filter(isLong);
  // Doubling the angles makes opposite directions agree.
  const sum = (of: (angle: number) => number): number =>
    long.reduce((total, box) => total + box.width * of(2 * box.angle), 0);
  const rough = Math.atan2(sum(Math.sin), sum(Math.cos)) / 2;
  return (
    rough +
    median(
      long,
      (box) => tiltFrom(rough, box),
      (box) => box.width,
    )
  );
}

/** The same box, pointing within a quarter turn of a direction. */
export function facing(direction: number, box: Box): Box {
  return { ...box, angle: direction + tiltFrom(direction, box) };
}

/** A few lines that will show which way up the page is: the largest that have several words, and not too many. */
export function sampleLines(boxes: readonly Box[], axis: number): Box[] {
  const promise = ({ width, height }: Box): number => height * Math.min(width / height / 6, 1, (16 * height) / width);
  return boxes
    .filter((box) => isLong(box) && Math.abs(tiltFrom(axis, box)) < QUARTER_TURN / 3)
    .sort((a, b) => promise(b) - promise(a))
    .slice(0, SAMPLE_LINES);
}

/** How well some lines were read, from 0 to 1. Text read the wrong way up is unsure, and much of it is missing. */
export function legibility(lines: readonly TextLine[]): number {
  const scores = lines.map(({ glyphs, text, width, height }) => {
    const symbols = [...text];
    const sure = glyphs.filter(({ confidence }, index) => symbols[index] !== ' ' && confidence > 0.9).length;
    return sure / Math.max(text.replaceAll(' ', '').length, (0.5 * width) / height, 1);
  });
  return scores.reduce((sum, score) => sum + score, 0) / (scores.length || 1);
}

/** Gives lines in the pixels of the image turned by whole quarters, so that writing in `direction` runs to the right. */
export function turnUpright(
  size: { width: number; height: number },
  lines: TextLine[],
  direction: number,
): Pick<PageText, 'width' | 'height' | 'turns' | 'lines'> {
  const turns = ((Math.round(-direction / QUARTER_TURN) + 8) % 4) as PageText['turns'];
  let { width, height } = size;
  for (let turn = 0; turn < turns; turn++) {
    lines = lines.map((line) => ({ ...line, x: height - line.y, y: line.x, angle: line.angle + QUARTER_TURN }));
    [width, height] = [height, width];
  }
  return {
    width,
    height,
    turns,
    lines: lines.map((line) => ({ ...line, angle: wrapAngle(line.angle) })).sort((a, b) => a.y - b.y),
  };
}
