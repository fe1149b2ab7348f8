import { isEnglish } from '../text/english';
import { isUnknown, present, type Field, type ItemReading, type Mention } from '../text/mentions';
import { HAS_CJK } from '../text/tokenize';

const ASIAN_CUES =
  /^(?:soy|wok|stir|ginger|lemongrass|sesame|hoisin|teriyaki|thai|chinese|szechuan|sichuan|hunan|korean|japanese|gochujang|sambal|tofu|miso)/;

export const foodsIn = (field: Field): Mention[] =>
  present(field).filter(({ term }) => term.foodId ?? (term.dish && !term.family));

/** A word that is neither one of ours nor plain English may be a food. */
export const isForeign = (mention: Mention): boolean => isUnknown(mention) && !isEnglish(mention.words);

/** The description says what is in the dish: it is whole, it lists foods, and we know most of its words. */
export function isDescribed({ description }: ItemReading): boolean {
  const foods = foodsIn(description).length;
  return !description.cutOff && foods >= 2 && present(description).filter(isForeign).length <= 2 * foods;
}

/** East Asian cooking, in which we do not assume butter, cream or cheese. */
export function isEastAsian({ name, description, section }: ItemReading): boolean {
  return (
    HAS_CJK.test(name.tokens[0]?.text ?? '') ||
    [name, description, section].some((field) => field.mentions.some(({ words }) => ASIAN_CUES.test(words)))
  );
}
