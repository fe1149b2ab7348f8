import { median } from '../statistics';
import { endsInPrice, findPriceBreaks } from '../text/figures';
import { Rows } from './rows';
import { HAN_OR_KANA, leftOf, rightOf, sliceRun, spaceBetween, textOf, type Letter, type Run } from './run';

/** Gaps between letters, in letter heights, that end a run: anywhere, and where other rows start at the same place. */
const WIDE_GAP = 2.1;
const GUTTER_GAP = 0.75;
/** A gap below this means that both runs read the same letters. */
const OVERLAP = -0.5;
const LETTER = /\p{L}/u;

/** Whether a column starts at `x`: nearby rows begin there, and none runs across it. */
function startsColumn(rows: Rows<Run>, run: Run, x: number): boolean {
  const others = rows.around(run.y, 7 * run.height).filter((other) => Math.abs(other.y - run.y) > run.height / 2);
  const starting = others.filter((other) => other.letters.length > 3 && Math.abs(leftOf(other) - x) < 0.7 * run.height);
  const crossing = others.filter((other) => leftOf(other) < x - 2 * run.height && rightOf(other) > x + run.height);
  return starting.length >= 2 && starting.length > crossing.length;
}

function findGapBreaks(run: Run, rows: Rows<Run>): number[] {
  const inked = run.letters.flatMap((letter, index) => (letter.char === ' ' ? [] : [{ x: letter.x, index }]));
  const steps = inked.slice(1).map((letter, at) => letter.x - inked[at].x);
  const usualStep = Math.min(median(steps), 2 * run.height);
  return inked.slice(1).flatMap(({ index }, at) => {
    const gap = (steps[at] - usualStep) / run.height;
    const breaks = gap > WIDE_GAP || (gap > GUTTER_GAP && startsColumn(rows, run, leftOf(sliceRun(run, index))));
    return breaks ? [index] : [];
  });
}

function split(run: Run, rows: Rows<Run>): Run[] {
  const cuts = [...new Set([0, ...findGapBreaks(run, rows), ...findPriceBreaks(textOf(run.letters))])].sort(
    (a, b) => a - b,
  );
  return cuts.map((start, at) => sliceRun(run, start, cuts[at + 1])).filter((part) => part.letters.length);
}

function continues(run: Run, next: Run, rows: Rows<Run>): boolean {
  const [text, nextText] = [textOf(run.letters), textOf(next.letters)];
  const height = Math.min(run.height, next.height);
  const gap = (leftOf(next) - rightOf(run)) / height;
  const spacedHan =
    HAN_OR_KANA.test(text) && HAN_OR_KANA.test(nextText) && Math.min(text.length, nextText.length) === 1;
  if (gap < -3 || gap > (spacedHan ? 1.7 : 1.1) || Math.abs(run.y - next.y) > 0.4 * height) return false;
  if (gap < OVERLAP) return rightOf(next) > rightOf(run) + height && Math.max(run.height, next.height) < 1.2 * height;
  if (!LETTER.test(text) || !LETTER.test(nextText[0]) || endsInPrice(text)) return false;
  return Math.max(run.height, next.height) < 1.4 * height && (spacedHan || !startsColumn(rows, next, leftOf(next)));
}

/** Where two runs overlap, each keeps the letters further from its own edge, which it saw whole. */
function append(run: Run, next: Run): Letter[] {
  const last = run.letters[run.letters.length - 1];
  if (leftOf(next) - rightOf(run) >= OVERLAP * run.height)
    return [...run.letters, spaceBetween(last, next.letters[0]), ...next.letters];
  const kept = run.letters.filter((letter, at) => at === 0 || letter.x < (last.x + next.letters[0].x) / 2);
  return [...kept, ...next.letters.filter((letter) => letter.x > kept[kept.length - 1].x + run.height / 4)];
}

/** The detector joins columns that touch and parts words that are widely set. This gives one run for each column of each row. */
export function separateColumns(lines: readonly Run[]): Run[] {
  const rows = new Rows(lines);
  const joined = new Map<Run, Run>();
  for (const line of lines.toSorted((a, b) => leftOf(a) - leftOf(b))) {
    const before = rows
      .around(line.y, line.height)
      .flatMap((other) => joined.get(other) ?? [])
      .find((run) => continues(run, line, rows));
    if (before) before.letters = append(before, line);
    else joined.set(line, { ...line });
  }
  return [...joined.values()].flatMap((run) => split(run, rows));
}
