import type { FailureCause, UnrankedDish } from '@menu-calories/core';
import { estimateDish } from '@menu-calories/food';
import type { TextReader } from '../ocr';
import type { PageText } from '../ocr/types';
import { mergeSightings } from './duplicates';
import { findItems } from './findItems';
import { findCause } from './verdict';

export type MenuOutcome = { status: 'done'; dishes: UnrankedDish[] } | { status: 'failed'; cause: FailureCause };
export type MenuReading = MenuOutcome & { timings: Record<string, number> };

/** The dishes of pages whose text is already read. */
export function interpretPages(pages: readonly PageText[]): MenuOutcome {
  const sightings = findItems(pages).map(({ text, page, box, ordered }) => ({
    dish: { ...estimateDish(text), page, box },
    ordered,
  }));
  const dishes = mergeSightings(sightings).map((dish, index) => ({ id: `d${index + 1}`, ...dish }));
  return dishes.length ? { status: 'done', dishes } : { status: 'failed', cause: findCause(pages[0]) };
}

/** Reads the pictures of one menu. Rejects with `ImageError` if any of them cannot be decoded. */
export async function readMenu(
  reader: TextReader,
  images: readonly Buffer[],
  signal?: AbortSignal,
): Promise<MenuReading> {
  const started = performance.now();
  const pages = await Promise.all(images.map((image) => reader.read(image, signal)));
  const read = performance.now();
  const outcome = interpretPages(pages);
  return { ...outcome, timings: { ocrMs: Math.round(read - started), dishesMs: Math.round(performance.now() - read) } };
}
