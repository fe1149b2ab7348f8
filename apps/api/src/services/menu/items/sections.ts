import type { Fragment } from '../layout/fragment';
import { walk } from '../layout/neighbours';
import { Rows } from '../layout/rows';
import { minBy } from '../statistics';
import type { Entry, PageEntries } from './entries';

/** Finds the heading of each item: up its own column, across the columns, or at the end of the column before. */
export function sectionFinder({ entries, entryOf }: PageEntries): (item: Entry) => Entry | undefined {
  const headings = new Rows(entries.filter((entry) => entry.kind === 'heading').map((entry) => entry.title[0]));
  const isInItem = (fragment: Fragment): boolean => entryOf.get(fragment)?.kind === 'item';
  const itemLines = new Rows([...entryOf.keys()].filter(isInItem));
  const sidewaysGap = (a: Fragment, b: Fragment): number =>
    Math.max(a.outerLeft - b.outerRight, b.outerLeft - a.outerRight);

  /** A heading that has its row to itself, in the white above a fragment, heads that fragment's column too. */
  const findSpanning = (lower: Fragment): Fragment | undefined => {
    const top = lower.above ? lower.above.y + lower.above.height : -Infinity;
    const spanning = headings.between(top, lower.y - lower.height).filter((heading) => {
      const row = [...walk(heading.before, 'before'), ...walk(heading.after, 'after')];
      const isBetween = (other: Fragment): boolean => (other.left - heading.left) * (lower.left - other.left) > 0;
      const isFar = sidewaysGap(heading, lower) > 4 * heading.height;
      if (isFar && lower.above && itemLines.around(heading.y, 1.2 * heading.height).length) return false;
      const isOwnColumn = lower.above && entryOf.get(lower.above)?.kind === 'heading';
      return (
        !isOwnColumn &&
        !row.some((other) => isInItem(other) && isBetween(other)) &&
        heading.y - top > heading.height / 2
      );
    });
    return minBy(spanning, (heading) => lower.y - heading.y + 0.15 * sidewaysGap(heading, lower));
  };

  const findInColumnBefore = (top: Fragment): Entry | undefined => {
    const onLeft = entries.filter((entry) => entry.title[0].outerRight < top.outerLeft + top.height);
    const nearest = minBy(onLeft, (entry) => -entry.title[0].left)?.title[0];
    const last = nearest && [...walk(nearest, 'below')].findLast(isInItem);
    return last && last.y > top.y && last.left < top.left ? find(last) : undefined;
  };

  const found = new Map<Fragment, Entry | undefined>();
  const find = (fragment: Fragment): Entry | undefined => {
    if (found.has(fragment)) return found.get(fragment);
    found.set(fragment, undefined);
    const own = entryOf.get(fragment);
    const next = own?.kind === 'heading' ? undefined : (findSpanning(fragment) ?? fragment.above);
    const heading = own?.kind === 'heading' ? own : next ? find(next) : undefined;
    found.set(fragment, heading);
    return heading;
  };
  return (item) => {
    const first = item.title[0];
    return find(first) ?? findInColumnBefore([...walk(first, 'above')].findLast(isInItem)!);
  };
}
