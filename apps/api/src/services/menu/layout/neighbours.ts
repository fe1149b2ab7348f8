import { minBy } from '../statistics';
import type { Fragment } from './fragment';
import type { Rows } from './rows';

/** How many fragments up or down the page are searched for a neighbour. */
const SEARCH = 70;

function overlap(a: Fragment, b: Fragment): number {
  return Math.min(a.outerRight, b.outerRight) - Math.max(a.outerLeft, b.outerLeft);
}

function findVertical(fragment: Fragment, near: readonly Fragment[], direction: 1 | -1): Fragment | undefined {
  const distance = (other: Fragment): number => direction * (other.y - fragment.y);
  const stacked = near.filter(
    (other) =>
      distance(other) > 0.6 * Math.min(fragment.height, other.height) &&
      overlap(fragment, other) > 0.6 * Math.min(fragment.height, other.height),
  );
  // Of two on nearly the same row, the one that starts where this one does is its neighbour.
  return minBy(
    stacked,
    (other) => distance(other) + Math.min(0.9 * fragment.height, 0.1 * Math.abs(other.left - fragment.left)),
  );
}

export function linkNeighbours(rows: Rows<Fragment>): void {
  for (const fragment of rows.all) {
    const near = rows.nearest(fragment.y, SEARCH);
    const onRow = near.filter(
      (other) => other !== fragment && Math.abs(other.y - fragment.y) < 0.55 * Math.max(fragment.height, other.height),
    );
    fragment.above = findVertical(fragment, near, -1);
    fragment.below = findVertical(fragment, near, 1);
    fragment.before = minBy(
      onRow.filter((other) => other.left < fragment.left),
      (other) => -other.left,
    );
    fragment.after = minBy(
      onRow.filter((other) => other.left > fragment.left),
      (other) => other.left,
    );
  }
}

/** The white between a fragment and the one before it on its row, in letter heights. */
export function gapBefore(fragment: Fragment): number {
  return fragment.before ? (fragment.outerLeft - fragment.before.outerRight) / fragment.height : Infinity;
}

/** A fragment, then its neighbour in one direction, then that one's, and so on. */
export function* walk(
  start: Fragment | undefined,
  direction: 'above' | 'below' | 'before' | 'after',
  limit = Infinity,
): Generator<Fragment> {
  for (let fragment = start; fragment && limit-- > 0; fragment = fragment[direction]) yield fragment;
}
