import { isForeign, present, type Field, type ItemReading, type Mention } from './mentions';
import { HAS_CJK } from './tokenize';

const ASIAN_CUES =
  /^(?:soy|wok|stir|ginger|lemongrass|sesame|hoisin|teriyaki|thai|chinese|szechuan|sichuan|hunan|korean|japanese|gochujang|sambal|tofu|miso)/;

export const foodsIn = (field: Field): Mention[] =>
  present(field).filter(({ term }) => term.foodId ?? (term.dish && !term.family));

/** It is cut off, or so garbled that words we do not know outnumber its foods. */
export function isIncomplete(description: Field): boolean {
  return description.cutOff || present(description).filter(isForeign).length > Math.max(2, foodsIn(description).length);
}

/** The description says what is in the dish: it is whole, it lists foods, and we know most of its words. */
export function isDescribed({ description }: ItemReading): boolean {
  const foods = foodsIn(description).length;
  return foods >= 2 && !isIncomplete(description);
}

/** East Asian cooking, in which we do not assume butter, cream or cheese. */
export function isEastAsian({ name, description, section }: ItemReading): boolean {
  return (
    HAS_CJK.test(name.tokens[0]?.text ?? '') ||
    [name, description, section].some((field) => field.mentions.some(({ words }) => ASIAN_CUES.test(words)))
  );
}
