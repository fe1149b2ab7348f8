import { foldText } from '@menu-calories/core';
import type { Legend } from '../text/marks';
import { trim } from '../text/trimmings';
import { leftOf, rightOf, sliceRun, textOf, type Run } from './run';

/** A price, number or mark that stands apart from any words. */
export interface Figure {
  text: string;
  y: number;
  height: number;
  left: number;
  right: number;
  priceCount: number;
  codes: string[];
  /** The word over its column in a grid: "Large", "Shrimp", "Cal". */
  title?: string;
  titleRow?: Fragment;
}

/** One row of one column: its words, with what was trimmed off them and what lies around. */
export interface Fragment extends Run {
  /** The words alone, which are also what `letters` holds. */
  text: string;
  folded: string;
  /** The row as read, with its number, price and marks. */
  raw: string;
  /** What followed the words in `raw`. */
  tail: string;
  /** Where the row starts, its number included. */
  outerLeft: number;
  left: number;
  right: number;
  /** Where the row ends, its price included. */
  outerRight: number;
  numbered: boolean;
  bulleted: boolean;
  inlinePrices: number;
  codes: string[];
  sizes: string[];
  /** Figures further along the row, and on a row of their own below it. */
  figuresBeside: Figure[];
  figuresBelow: Figure[];
  /** The words over the columns of the price grid that this row is part of. */
  gridTitles?: string[];
  above?: Fragment;
  below?: Fragment;
  /** The nearest fragments on the same row. */
  before?: Fragment;
  after?: Fragment;
}

const HAS_WORD = /\p{L}.*\p{L}|\p{Script=Han}/u;

export function toFragmentOrFigure(run: Run, legend: Legend): Fragment | Figure {
  const raw = textOf(run.letters);
  const { start, end, priceCount, ...trimmed } = trim(raw, legend);
  const words = sliceRun(run, start, end);
  const text = textOf(words.letters);
  const [outerLeft, outerRight] = [leftOf(run), rightOf(run)];
  if (!HAS_WORD.test(text)) {
    return {
      text: raw,
      y: run.y,
      height: run.height,
      left: outerLeft,
      right: outerRight,
      priceCount,
      codes: trimmed.codes,
    };
  }
  return {
    ...words,
    ...trimmed,
    text,
    folded: foldText(text),
    raw,
    tail: raw.slice(end),
    outerLeft,
    left: leftOf(words),
    right: rightOf(words),
    outerRight,
    inlinePrices: priceCount,
    figuresBeside: [],
    figuresBelow: [],
  };
}

export function isFragment(piece: Fragment | Figure): piece is Fragment {
  return 'letters' in piece;
}

export function priceCountOf(fragment: Fragment): number {
  return fragment.figuresBeside.reduce((count, figure) => count + figure.priceCount, fragment.inlinePrices);
}

/** The row ends in dots, and neither they nor those of the rows around it lead to a price. */
export function isCutOff(fragment: Fragment): boolean {
  const leadsToPrice = (row?: Fragment): boolean =>
    row !== undefined && row.tail.includes('...') && priceCountOf(row) > 0;
  return /^ ?\.[. ]*\.$/.test(fragment.tail) && ![fragment, fragment.above, fragment.below].some(leadsToPrice);
}

/** The white between two rows, in heights of the smaller one. */
export function gapBetween(upper: { y: number; height: number }, lower: { y: number; height: number }): number {
  return (lower.y - upper.y - (upper.height + lower.height) / 2) / Math.min(upper.height, lower.height);
}
