import type { Character } from './ctc';
import { median } from './geometry';
import type { Survey } from './survey';

/** A column with this much ink is no part of a gap. */
const INKED = 0.3;

/** For each character, whether a space comes before it. Positions are columns of the survey. */
export function findSpaces({ columns, band }: Survey, characters: readonly Character[]): boolean[] {
  const gaps = characters.map(
    ({ position }, index) => index && widestGap(columns, characters[index - 1].position, position) / band.body,
  );
  const usual = median(gaps.slice(1), (gap) => gap);
  return characters.map(({ space }, index) => index > 0 && space >= 0.03);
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
