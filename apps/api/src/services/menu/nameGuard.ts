import { textKey } from '@menu-calories/core';
import type { Fragment } from './layout/fragment';
import { walk } from './layout/neighbours';

const MOST_WRAPPED_LINES = 4;
const NOT_LATIN = /[^a-z]/g;

/** A figure at the end of a line may be a price or part of a name, so figures are not compared. */
const keyWithoutDigits = (text: string): string => textKey(text).replace(/\d/g, '');

/**
 * Makes the test that a name really is on the page, with case, accents, spacing and line wraps folded.
 * A bilingual name may have lost its other script.
 */
export function nameGuard(fragments: readonly Fragment[]): (name: string) => boolean {
  const keyOf = new Map(fragments.map((fragment) => [fragment, keyWithoutDigits(fragment.text)]));
  const passages = fragments.map((first) =>
    [...walk(first, 'below', MOST_WRAPPED_LINES)].map((line) => keyOf.get(line)).join(''),
  );
  const pageText = [...passages, ...passages.map((passage) => passage.replace(NOT_LATIN, ''))].join('\n');
  return (name) => keyWithoutDigits(name) !== '' && pageText.includes(keyWithoutDigits(name));
}
