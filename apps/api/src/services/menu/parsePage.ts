import type { Box } from '@menu-calories/core';
import type { MenuItemText } from '@menu-calories/food';
import type { PageText } from '../ocr/types';
import { findOrdered } from './items/basket';
import { boxAround } from './items/box';
import { describeItem, figuresOf } from './items/describeItem';
import { gatherEntries } from './items/entries';
import { readName } from './items/name';
import { findPageNotes, type PageNote } from './items/notes';
import { sectionFinder } from './items/sections';
import { layOut } from './layout/layOut';
import type { Run } from './layout/run';
import { nameGuard } from './nameGuard';
import { classify } from './roles/classify';
import type { Legend } from './text/marks';

export interface FoundItem {
  text: MenuItemText;
  box: Box;
  priced: boolean;
  /** It stands in a basket or on a receipt, not on the menu. */
  ordered: boolean;
}

export interface ParsedPage {
  items: FoundItem[];
  notes: PageNote[];
  /** Every line's words, folded. */
  lines: string[];
}

export function parsePage(page: PageText, runs: readonly Run[], legend: Legend): ParsedPage {
  const rows = layOut(runs, legend);
  const roles = classify(rows);
  const gathered = gatherEntries(rows.all, roles.roleOf);
  const sectionOf = sectionFinder(gathered);
  const ordered = findOrdered(rows.all, gathered);
  const isOnPage = nameGuard(rows.all);

  const items = gathered.entries
    .filter((entry) => entry.kind === 'item')
    .map((item) => ({ item, heading: sectionOf(item), read: readName(item.title, roles, legend) }))
    .filter(({ read }) => isOnPage(read.name));
  const sections = [...new Set(items.map(({ heading }) => heading))];
  const bySection = sections.flatMap((section) => items.filter(({ heading }) => heading === section));

  return {
    items: bySection.map(({ item, heading, read }) => {
      const lines = [...item.title, ...item.body];
      return {
        text: describeItem(item, read, heading, legend),
        box: boxAround(read.letters, item.title[0].height, page),
        priced: lines.some((line) => line.inlinePrices) || figuresOf(lines).some((figure) => figure.priceCount),
        ordered: ordered.has(item),
      };
    }),
    notes: findPageNotes(
      rows.all.filter((line) => roles.roleOf.get(line) !== 'name' && gathered.entryOf.get(line)?.kind !== 'heading'),
    ),
    lines: rows.all.map((line) => line.folded),
  };
}
