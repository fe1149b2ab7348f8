import { RANGE_SPREAD } from './calibration.generated';
import { DISHES } from './data';
import { PHOTO_FOODS } from './data/dishes/basics/photoFoods';
import { draftDish } from './draft';
import { estimateEntry, figures, type DishEstimate } from './estimate';
import { findTags } from './exclusions/findTags';
import { plateNotes } from './notes';
import type { DishEntry } from './schema';

const ENTRIES = new Map([...DISHES, ...PHOTO_FOODS].map((entry) => [entry.name, entry]));

/** Every food that has a recipe under its own name. */
export const SEEN_FOODS: readonly DishEntry[] = [...ENTRIES.values()];

/**
 * One serving of a food that was recognised by sight. It has no usual sides, as a photo shows its own. A name that the
 * tables lack, such as "Lamb curry", is put together as it would be on a menu.
 */
export function estimateSeen(name: string): DishEstimate {
  const entry = ENTRIES.get(name);
  if (entry) return estimateEntry(entry, { withSides: false });
  const draft = draftDish({ name });
  const items = draft.items.filter(({ origin }) => origin !== 'usualSide');
  return {
    name,
    course: draft.identity.course,
    ...figures(items, RANGE_SPREAD[draft.confidence]),
    confidence: draft.confidence,
    uncertainty: plateNotes(items),
    ...findTags(draft),
  };
}
