import { assessFoodText } from '@menu-calories/food';
import { gapBetween, priceCountOf, type Fragment } from '../layout/fragment';
import { gapBefore, walk } from '../layout/neighbours';
import type { Role } from '../roles/context';
import { SMALL_PRINT } from '../text/vocabulary';

/** A name or a heading with the lines that belong to it. */
export interface Entry {
  kind: 'item' | 'heading';
  title: Fragment[];
  /** An item's description or a heading's note, in reading order. */
  body: Fragment[];
}

export interface PageEntries {
  entries: Entry[];
  entryOf: Map<Fragment, Entry>;
  /** Lines that belong to nothing: small print, slogans, the restaurant's name. */
  strays: Fragment[];
}

/** Gaps, in letter heights, past which a line is not part of what stands above or before it. */
const BODY_GAP = 5;
const TIGHT_GAP = 1.3;
const ROW_GAP = 2.5;

function inReadingOrder(a: Fragment, b: Fragment): number {
  return Math.abs(a.y - b.y) < 0.5 * Math.min(a.height, b.height) ? a.left - b.left : a.y - b.y;
}

/** Gathers lines into items and headings. */
export function gatherEntries(fragments: readonly Fragment[], roleOf: ReadonlyMap<Fragment, Role>): PageEntries {
  const entryOf = new Map<Fragment, Entry>();
  const strays: Fragment[] = [];
  const join = (fragment: Fragment, entry: Entry, part: 'title' | 'body'): void => {
    entry[part].push(fragment);
    entryOf.set(fragment, entry);
  };
  const start = (fragment: Fragment, kind: Entry['kind']): void =>
    join(fragment, { kind, title: [], body: [] }, 'title');

  const findOwner = (fragment: Fragment): Entry | undefined => {
    const { before } = fragment;
    // Text that carries on after a price has no column of its own: the row above runs across the place where it starts.
    const carriesOn =
      before &&
      gapBefore(fragment) < ROW_GAP &&
      Math.abs((fragment.above?.outerLeft ?? -Infinity) - fragment.outerLeft) > 1.5 * fragment.height;
    const alignedBelow =
      fragment.below &&
      Math.abs(fragment.below.left - fragment.left) < fragment.height &&
      roleOf.get(fragment.below) === 'name';
    if (carriesOn && !alignedBelow && entryOf.has(before)) return entryOf.get(before);
    for (const lower of walk(fragment, 'above', 3)) {
      if (!lower.above || gapBetween(lower.above, lower) > BODY_GAP) break;
      if (entryOf.has(lower.above)) return entryOf.get(lower.above);
    }
    return before && gapBefore(fragment) < 4 * ROW_GAP ? entryOf.get(before) : undefined;
  };

  for (const fragment of fragments.toSorted(inReadingOrder)) {
    const role = roleOf.get(fragment);
    const { above } = fragment;
    const over = above && entryOf.get(above);
    const isTight = above !== undefined && gapBetween(above, fragment) < TIGHT_GAP;
    if (role === 'nameWrap' && over?.kind === 'item' && over.title.at(-1) === above) join(fragment, over, 'title');
    else if (role === 'name' || (role === 'nameWrap' && priceCountOf(fragment) && !isTight)) start(fragment, 'item');
    else if (role === 'heading' && over?.kind === 'heading' && isTight && !over.body.length)
      join(fragment, over, 'title');
    else if (role === 'heading') start(fragment, 'heading');
    else {
      // A line of food right under a dish may name an allergen, whatever it looks like.
      const mayDescribe =
        role !== 'other' ||
        (isTight && !SMALL_PRINT.test(fragment.folded) && assessFoodText(fragment.text).namesIngredient);
      const owner = mayDescribe ? findOwner(fragment) : undefined;
      if (owner) join(fragment, owner, 'body');
      else strays.push(fragment);
    }
  }
  return { entries: [...new Set(entryOf.values())], entryOf, strays };
}

export function joinLines(lines: readonly string[]): string {
  return lines.reduce((text, line) => (/\p{L}-$|^$/u.test(text) ? text + line : `${text} ${line}`), '').trim();
}
