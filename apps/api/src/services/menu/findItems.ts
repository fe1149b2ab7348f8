import { textKey } from '@menu-calories/core';
import type { PageText } from '../ocr/types';
import { notesAbout } from './items/notes';
import { readRuns } from './layout/layOut';
import { parsePage, type FoundItem } from './parsePage';
import { isMenu } from './verdict';

export type PageItem = FoundItem & { page: number };

/** A page that overlaps the one before, as slices of a screenshot do, starts under that page's last heading. */
function carrySectionOver(items: PageItem[], previous: readonly PageItem[]): void {
  const headless = items.filter((item) => !item.text.section);
  const names = new Set(headless.map((item) => textKey(item.text.name)));
  const twin = previous.findLast((item) => item.text.section && names.has(textKey(item.text.name)));
  if (twin)
    for (const item of headless) item.text = { ...item.text, section: twin.text.section, notes: twin.text.notes };
}

/** The items of a menu's pages. A legend or a note on one page holds for all of them, and a page that is no menu adds no item. */
export function findItems(pages: readonly PageText[]): PageItem[] {
  const read = pages.map(readRuns);
  const legend = new Map(read.flatMap((page) => [...page.legend]));
  const parsed = pages.map((page, index) => parsePage(page, read[index].runs, legend));
  const notes = parsed.flatMap((page) => page.notes);

  const itemsByPage = parsed.map((page, index) =>
    isMenu(page) ? page.items.map((item) => ({ ...item, page: index })) : [],
  );
  itemsByPage.forEach((items, index) => carrySectionOver(items, itemsByPage[index - 1] ?? []));
  return itemsByPage.flat().map(({ text, ...item }) => ({
    ...item,
    text: { ...text, notes: [...(text.notes ?? []), ...notesAbout(`${text.section ?? ''} ${text.name}`, notes)] },
  }));
}
