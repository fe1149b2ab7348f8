import type { FailureCause, UnrankedDish } from '@menu-calories/core';
import { estimateDish } from '@menu-calories/food';
import type { PageText } from '../ocr/types';
import { mergeSightings } from './duplicates';
import { findItems } from './findItems';
import { findCause } from './verdict';

export type MenuOutcome = { status: 'done'; dishes: UnrankedDish[] } | { status: 'failed'; cause: FailureCause };

/** The dishes of pages whose text is already read. */
export function interpretPages(pages: readonly PageText[]): MenuOutcome {
  const sightings = findItems(pages).map(({ text, page, box, ordered }) => ({
    dish: { ...estimateDish(text), page, box },
    ordered,
  }));
  const dishes = mergeSightings(sightings).map((dish, index) => ({ id: `d${index + 1}`, ...dish }));
  return dishes.length ? { status: 'done', dishes } : { status: 'failed', cause: findCause(pages[0]) };
}
