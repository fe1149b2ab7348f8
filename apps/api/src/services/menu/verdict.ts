import type { FailureCause } from '@menu-calories/core';
import { assessFoodText, sectionCourse } from '@menu-calories/food';
import type { PageText } from '../ocr/types';
import { isKnownFood } from './items/credible';
import type { ParsedPage } from './parsePage';
import { median, share } from './statistics';
import { NUTRITION_LABEL, RECIPE_LINE } from './text/vocabulary';

/** Whether a page's items are a menu's, and not those of a receipt, a label, a recipe or a notice. */
export function isMenu({ items, lines }: ParsedPage): boolean {
  const offered = items.filter((item) => !item.ordered);
  const known = offered.filter(isKnownFood);
  const priced = offered.filter((item) => item.priced);
  const linesLike = (pattern: RegExp): number => lines.filter((line) => pattern.test(line)).length;
  if (priced.length < 3 && linesLike(RECIPE_LINE) >= 3) return false;
  if (linesLike(NUTRITION_LABEL) >= 3 && known.filter((item) => assessFoodText(item.text.name).namesDish).length < 4)
    return false;

  const underFoodHeading = priced.filter(
    (item) => !isKnownFood(item) && item.text.section && sectionCourse(item.text.section),
  );
  const evidence = known.length + underFoodHeading.length / 2;
  const complete = known.filter((item) => item.priced || item.text.printedKcal);
  const enough =
    known.length >= 3 ||
    complete.length >= Math.min(2, offered.length / 3) ||
    (known.length === 2 && known.every((item) => item.text.description));
  return (
    evidence > 0 &&
    (enough || known.length + underFoodHeading.length >= 3) &&
    evidence >= (priced.length >= offered.length / 2 ? 0.2 : 0.4) * offered.length
  );
}

const DARK = 0.14;
const BLURRED = 0.3;
const SMALLEST_LEGIBLE_PX = 8;

/** The likeliest reason that a picture gave no dishes. */
export function findCause(page: PageText): FailureCause {
  const lines = page.lines.filter((line) => line.width > 3 * line.height);
  const misread = share(lines, (line) => line.confidence < 0.9);
  if (lines.length >= 3 && misread < 0.4) return 'no_dishes';
  if (page.brightness < DARK) return 'dark';
  if (lines.length >= 3 && median(lines.map((line) => line.height)) < SMALLEST_LEGIBLE_PX) return 'text_too_small';
  if (page.sharpness < BLURRED) return lines.length || page.sharpness > 0.02 ? 'blurred' : 'no_dishes';
  return lines.length >= 4 ? 'unreadable_script' : 'no_dishes';
}
