import { minBy } from '../statistics';
import { findFragmentOver } from './attachFigures';
import { priceCountOf, type Figure, type Fragment } from './fragment';
import type { Rows } from './rows';
import { leftOf, rightOf, sliceRun, textOf } from './run';

/** Notes the word that stands right over a figure, in the nearest row of words above it. */
function noteTitle(figure: Figure, owner: Fragment, rows: Rows<Fragment>): void {
  const over = findFragmentOver(figure, rows, 60);
  if (!over || priceCountOf(over) || over.left < owner.left + 2 * owner.height) return;
  const words = [...over.text.matchAll(/\S+/g)].map((word) => sliceRun(over, word.index, word.index + word[0].length));
  const word = minBy(words, (run) => Math.abs(leftOf(run) + rightOf(run) - figure.left - figure.right))!;
  Object.assign(figure, { title: textOf(word.letters), titleRow: over });
}

/** Finds the titles of price grids. Each row gets all of its grid's titles, since a price that went unread must not hide a protein. */
export function titleGrids(rows: Rows<Fragment>): void {
  const fullest = new Map<Fragment | undefined, string[]>();
  for (const fragment of rows.all) {
    for (const figure of fragment.figuresBeside) noteTitle(figure, fragment, rows);
    const titles = [...new Set(fragment.figuresBeside.flatMap((figure) => figure.title ?? []))];
    for (const { titleRow } of fragment.figuresBeside) {
      if (titleRow && titles.length > (fullest.get(titleRow)?.length ?? 1)) fullest.set(titleRow, titles);
    }
  }
  for (const fragment of rows.all) {
    fragment.gridTitles = fragment.figuresBeside.map(({ titleRow }) => fullest.get(titleRow)).find(Boolean);
  }
}
