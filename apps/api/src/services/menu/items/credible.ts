import { foldText } from '@menu-calories/core';
import { assessFoodText, isEnglish } from '@menu-calories/food';
import type { FoundItem } from '../parsePage';
import { share } from '../statistics';
import { DESCRIBES } from '../text/vocabulary';

const MOSTLY = 0.6;
const LONGEST_UNPRICED_NAME = 70;

export function isKnownFood({ text }: FoundItem): boolean {
  const name = assessFoodText(`${text.name} ${text.otherName ?? ''}`);
  const description = assessFoodText(text.description ?? '');
  return (
    name.namesDish ||
    (name.namesIngredient && name.foodShare > 0.4) ||
    (description.namesIngredient && description.foodShare > 0.3)
  );
}

/** A scrap of a price or of an icon: too short to be the name of anything that we do not know. */
function isScrap(item: FoundItem): boolean {
  const letters = item.text.name.replace(/\P{L}/gu, '');
  const isShort = /\p{Script=Latin}/u.test(letters) ? letters.length <= 3 : letters.length <= 1;
  const isWord =
    assessFoodText(item.text.name).foodShare > 0.9 || (letters.length === 3 && isEnglish(letters.toLowerCase()));
  return isShort && !isWord && !(letters.length === 3 && item.priced && item.text.description);
}

/** Finds what has neither the look of this page's dishes nor a food's name: slogans, credits, the restaurant's own name. */
export function findImpostors<T extends FoundItem>(items: readonly T[]): T[] {
  const mostlyPriced = share(items, (item) => item.priced) > MOSTLY;
  const mostlyInSections = share(items, (item) => item.text.section) > MOSTLY;
  const isCredible = (item: T): boolean => {
    const { name, section, description, printedKcal } = item.text;
    if (isScrap(item)) return false;
    if (item.priced || printedKcal) return true;
    if (name.length > LONGEST_UNPRICED_NAME || name.endsWith('!')) return false;
    if (mostlyPriced && (DESCRIBES.test(foldText(name)) || /,.*,/.test(name))) return false;
    if (mostlyPriced && mostlyInSections && !section && !description) return false;
    const neighbours = items.filter((other) => other !== item && other.text.section === section);
    return (
      isKnownFood(item) ||
      !mostlyPriced ||
      (neighbours.length > 2 && share(neighbours, (other) => other.priced) < MOSTLY)
    );
  };
  return items.filter((item) => !isCredible(item));
}
