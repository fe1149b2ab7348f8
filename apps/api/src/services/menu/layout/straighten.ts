import type { PageText, TextLine } from '../../ocr/types';
import { median, weightedMean } from '../statistics';
import { sliceRun, type Letter, type Run } from './run';

const MIN_CONFIDENCE = 0.45;
/** Radians from the page's direction past which a line is a sticker or belongs to something else on the table. */
const MAX_STRAY_ANGLE = 0.35;
const PLAIN_FORMS: Record<string, string> = {
  '[': '(',
  ']': ')',
  '∈': '€',
  '、': ',',
  '。': '.',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
  '【': '(',
  '】': ')',
  '—': '-',
  '–': '-',
  '•': '·',
  '・': '·',
};

function plainForm(char: string): string {
  const compatible = char <= '~' ? char : char.normalize('NFKC');
  return PLAIN_FORMS[char] ?? (compatible.length === 1 ? compatible : char);
}

/** How the slope of the rows changes along one axis of the page, by least squares; long lines count most. */
function slopeTrend(
  lines: readonly TextLine[],
  position: (line: TextLine) => number,
  slope: (line: TextLine) => number,
): (at: number) => number {
  const average = (valueOf: (line: TextLine) => number): number =>
    weightedMean(lines, valueOf, (line) => line.width ** 2);
  const [centre, level] = [average(position), average(slope)];
  // The added variance keeps a narrow spread of lines from giving a wild trend.
  const variance = average((line) => (position(line) - centre) ** 2) + 80 ** 2;
  const gain = average((line) => (position(line) - centre) * (slope(line) - level)) / variance;
  return (at) => level + gain * (at - centre);
}

/** Undoes tilt, and the fanning of rows that perspective brings, so that a name and its far-off price share a `y`. */
export function straighten(page: PageText): Run[] {
  const legible = page.lines.filter((line) => line.text.trim() && line.confidence >= MIN_CONFIDENCE && line.height > 0);
  const long = legible.filter((line) => line.width > 5 * line.height);
  const tilt = median((long.length ? long : legible).map((line) => line.angle));
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  const across = (x: number, y: number): number => (x - page.width / 2) * cos + (y - page.height / 2) * sin;
  const down = (x: number, y: number): number => (y - page.height / 2) * cos - (x - page.width / 2) * sin;

  const guides = long.filter((line) => Math.abs(line.angle - tilt) < MAX_STRAY_ANGLE / 2);
  const fan = slopeTrend(
    guides,
    (line) => down(line.x, line.y),
    (line) => line.angle - tilt,
  );
  const bow = slopeTrend(
    guides,
    (line) => across(line.x, line.y),
    (line) => line.angle - tilt - fan(down(line.x, line.y)),
  );

  return legible
    .filter((line) => Math.abs(line.angle - tilt) < MAX_STRAY_ANGLE || line.width < 3 * line.height)
    .map((line) => {
      const [lineCos, lineSin] = [Math.cos(line.angle), Math.sin(line.angle)];
      const letters = [...line.text]
        .map((char, index): Letter => {
          const { offset, confidence, rival, spaceBefore, stroke, ink } = line.glyphs[index];
          const pageX = line.x + (offset - line.width / 2) * lineCos;
          const pageY = line.y + (offset - line.width / 2) * lineSin;
          return {
            char: plainForm(char),
            x: across(pageX, pageY),
            pageX,
            pageY,
            confidence,
            rival,
            spaceBefore,
            stroke,
            ink,
          };
        })
        .filter((letter) => letter.char.length === 1);
      const [x, y] = [across(line.x, line.y), down(line.x, line.y)];
      return sliceRun({ letters, y: y - x * (fan(y) + bow(x / 2)), height: line.height }, 0);
    })
    .filter((run) => run.letters.length);
}
