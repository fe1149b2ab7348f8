import type { PageText } from '../../ocr/types';
import { readLegendLine, readLegendList, type Legend } from '../text/marks';
import { dropSpecks, restoreDollars } from '../text/specks';
import { settleSpelling } from '../text/spelling';
import { attachFigures } from './attachFigures';
import { separateColumns } from './columns';
import { isFragment, toFragmentOrFigure, type Figure, type Fragment } from './fragment';
import { titleGrids } from './grids';
import { levelPrices } from './levelPrices';
import { linkNeighbours } from './neighbours';
import { Rows } from './rows';
import { textOf, type Run } from './run';
import { straighten } from './straighten';

/** A page's rows, and the legend found among them. */
export interface PageRuns {
  runs: Run[];
  legend: Legend;
}

export function readRuns(page: PageText): PageRuns {
  const runs = settleSpelling(separateColumns(levelPrices(restoreDollars(dropSpecks(straighten(page))))));
  const texts = runs.map((run) => textOf(run.letters));
  const listed = readLegendList(texts);
  const entries = texts.map((text) => (listed.has(text) ? [listed.get(text)!] : readLegendLine(text)));
  // A line that is all legend is no dish. One that only holds an entry may still be part of a description.
  const isLegend = (index: number): boolean => entries[index].flat().join('').length > 0.6 * texts[index].length;
  return { runs: runs.filter((_, index) => !isLegend(index)), legend: new Map(entries.flat()) };
}

/** The page's fragments, top to bottom, each linked to its prices and neighbours. */
export function layOut(runs: readonly Run[], legend: Legend): Rows<Fragment> {
  const pieces = runs.map((run) => toFragmentOrFigure(run, legend));
  const rows = new Rows(pieces.filter(isFragment));
  attachFigures(
    rows.all,
    pieces.filter((piece): piece is Figure => !isFragment(piece)),
  );
  titleGrids(rows);
  linkNeighbours(rows);
  return rows;
}
