import type { Box } from '@menu-calories/core';
import type { MenuItemText } from '@menu-calories/food';
import type { PageText } from '../ocr/types';
import { findOrdered } from './items/basket';
import { boxAround } from './items/box';
import { findImpostors } from './items/credible';
import { describeItem, figuresOf } from './items/describeItem';
import { gatherEntries, type Entry, type PageEntries } from './items/entries';
import { readName, type ItemName } from './items/name';
import { findPageNotes, type PageNote } from './items/notes';
import { sectionFinder } from './items/sections';
import type { Fragment } from './layout/fragment';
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

/** Section by section, and within one, column by column. */
function inMenuOrder<T extends { entry: Entry; heading?: Entry }>(items: readonly T[]): T[] {
  const groups = new Map<Entry | undefined, T[][]>();
  for (const item of items) {
    const { outerLeft, outerRight } = item.entry.title[0];
    const columns = groups.get(item.heading) ?? [];
    const column = columns.find(
      ([{ entry }]) => entry.title[0].outerLeft < outerRight && outerLeft < entry.title[0].outerRight,
    );
    column?.push(item);
    groups.set(item.heading, column ? columns : [...columns, [item]]);
  }
  const leftOf = ([{ entry }]: T[]): number => entry.title[0].outerLeft;
  return [...groups.values()].flatMap((columns) => columns.sort((a, b) => leftOf(a) - leftOf(b)).flat());
}

export function parsePage(page: PageText, runs: readonly Run[], legend: Legend): ParsedPage {
  const rows = layOut(runs, legend);
  const roles = classify(rows);
  const isOnPage = nameGuard(rows.all);
  const names = new Map<Fragment, ItemName>();

  const assemble = (): { gathered: PageEntries; items: (FoundItem & { entry: Entry; heading?: Entry })[] } => {
    const gathered = gatherEntries(rows.all, roles.roleOf);
    const sectionOf = sectionFinder(gathered);
    const ordered = findOrdered(rows.all, gathered);
    const items = gathered.entries
      .filter((entry) => entry.kind === 'item')
      .map((entry) => {
        const [first] = entry.title;
        const name = names.get(first) ?? readName(entry.title, roles, legend);
        names.set(first, name);
        const heading = sectionOf(entry);
        const lines = [...entry.title, ...entry.body];
        return {
          entry,
          heading,
          text: describeItem(entry, name, heading, legend),
          box: boxAround(name.letters, first.height, page),
          priced: lines.some((line) => line.inlinePrices) || figuresOf(lines).some((figure) => figure.priceCount),
          ordered: ordered.has(entry),
        };
      });
    return { gathered, items };
  };

  // A false name has cut a dish off from the rest of its description, so the page is put together again without it.
  const draft = assemble();
  const impostors = findImpostors(draft.items).flatMap(({ entry }) => entry.title);
  for (const line of impostors) roles.roleOf.set(line, 'other');
  const { gathered, items } = impostors.length ? assemble() : draft;

  return {
    items: inMenuOrder(items)
      .filter(({ text }) => isOnPage(text.name))
      .map(({ text, box, priced, ordered }) => ({ text, box, priced, ordered })),
    notes: findPageNotes(
      rows.all.filter((line) => roles.roleOf.get(line) !== 'name' && gathered.entryOf.get(line)?.kind !== 'heading'),
    ),
    lines: rows.all.map((line) => line.folded),
  };
}
