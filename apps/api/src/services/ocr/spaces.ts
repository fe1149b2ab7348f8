import type { Character } from './ctc';
import { median } from './geometry';
import type { Survey } from './survey';

/** A column with this much ink is no part of a gap. */
const INKED = 0.3;

/**
 * Any one of these makes a space: the recogniser's probability, with a gap this much wider than the line's usual one,
 * in heights of the letters' body. PP-OCRv4 glues words unless a faint probability counts.
 */
const EVIDENCE = [
  { probability: 0.4, gap: -Infinity },
  { probability: 0.03, gap: 0.12 },
  { probability: 0.01, gap: 0.3 },
  { probability: 0, gap: 1.2 },
];

/** For each character, whether a space comes before it. Positions are columns of the survey. */
export function findSpaces({ columns, band }: Survey, characters: readonly Character[]): boolean[] {
  const gaps = characters.map(
    ({ position }, index) => index && widestGap(columns, characters[index - 1].position, position) / band.body,
  );
  const usual = median(gaps.slice(1), (gap) => gap);
  return characters.map(
    ({ space }, index) =>
      index > 0 && EVIDENCE.some((needs) => space >= needs.probability && gaps[index] - usual >= needs.gap),
  );
}

/** The longest run of clear columns, where a faint one counts in part, as small text is blurred. */
function widestGap(columns: Float32Array, from: number, to: number): number {
  let [widest, run] = [0, 0];
  for (let column = Math.floor(from); column < Math.min(to, columns.length); column++) {
    run = columns[column] < INKED ? run + 1 - columns[column] / INKED : 0;
    widest = Math.max(widest, run);
  }
  return widest;
}
