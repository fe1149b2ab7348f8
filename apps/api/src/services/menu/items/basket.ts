import { priceCountOf, type Fragment } from '../layout/fragment';
import { walk } from '../layout/neighbours';
import { TOTALS } from '../text/vocabulary';
import type { Entry, PageEntries } from './entries';

const isTotal = (fragment: Fragment): boolean =>
  TOTALS.test(fragment.folded) && fragment.text.length < 30 && priceCountOf(fragment) > 0;

/** The items of a delivery app's basket or of a receipt: those stacked on two or more rows of totals. */
export function findOrdered(fragments: readonly Fragment[], { entryOf }: PageEntries): Set<Entry> {
  const ordered = new Set<Entry>();
  const totals = fragments.filter(isTotal);
  for (const total of totals.filter((row) => [...walk(row.below, 'below', 3)].some(isTotal))) {
    for (const fragment of walk(total, 'above')) {
      const entry = entryOf.get(fragment);
      // A basket that slides over a menu covers only the foot of it, and has a title of its own.
      if (/basket|cart|your order|panier|warenkorb|pedido|carrello/.test(fragment.folded) && !priceCountOf(fragment))
        break;
      if (entry) ordered.add(entry);
    }
  }
  for (const total of totals) if (entryOf.get(total)?.title.includes(total)) ordered.add(entryOf.get(total)!);
  return ordered;
}
