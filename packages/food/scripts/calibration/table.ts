import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import type { MenuItemText } from '../../src/menuItem';

/** A dish with the figures that its restaurant publishes. */
export interface PublishedDish {
  restaurant: string;
  item: MenuItemText;
  kcal: number;
  /** 0 where the table has none. */
  protein: number;
}

export function readTable(file: string): PublishedDish[] {
  const rows: Record<string, string>[] = parse(readFileSync(file), {
    columns: true,
    delimiter: '\t',
    quote: false,
    relax_column_count: true,
  });
  return rows.map((row) => ({
    restaurant: row.group,
    item: { name: row.name, section: row.section || undefined, description: row.description || undefined },
    kcal: Number(row.kcal),
    protein: Number(row.protein_g ?? 0),
  }));
}

/** Deals restaurants into `count` lots by a hash of their name, so that a split never depends on the figures. */
export function lotOf({ restaurant }: PublishedDish, count: number): number {
  return createHash('sha256').update(restaurant).digest().readUInt32BE() % count;
}

export function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(item);
  }
  return [...groups.values()];
}
