import { EXCLUSION_KEYS, type ExclusionKey } from '@menu-calories/core';
import { isFoodMention, isShakyGuess, isUnknown, present } from '../text/mentions';
import { FAMILIES } from '../words/families';
import { foodsIn, isDescribed, isEastAsian, isForeign } from './detail';
import type { Evidence } from './evidence';
import type { Understanding } from './knownDishes';

const UNSAID = 'the menu does not say what is in it';
const PARTLY_KNOWN = 'we know only part of the name';
/** What a fanciful English name most often stands for on a plain steak or chicken: bacon and cheese. */
const TOPPINGS = ['pork', 'dairy'] as const;

/** What a name that we understand only in part, or not at all, may be hiding. */
export function unknownEvidence({ reading, identity, composition: { items } }: Understanding): Evidence[] {
  const { basis, generic, family, course, entry, head } = identity;
  const words = present(head?.mention.field === reading.otherName ? reading.otherName : reading.name).filter(
    (mention) => !head?.used.includes(mention),
  );
  const hasForeignWord = words.some((mention) => isForeign(mention) || isShakyGuess(mention));
  const hasUnknownWord = hasForeignWord || words.some(isUnknown);
  const isSavoury = course !== 'dessert' && course !== 'drink';
  const isNameless = basis === 'nothing' || basis === 'section' || basis === 'description';
  const namesProtein = items.some(({ stated, food }) => stated && food.role === 'protein');
  const listsBody =
    namesProtein || items.some(({ stated, food }) => stated && (food.role === 'cheese' || food.role === 'base'));
  // Under a name that may itself be the meat or fish, a list of garnishes explains nothing.
  if (isDescribed(reading) && !(isNameless && isSavoury && hasForeignWord && !listsBody)) return [];

  const possibly = (keys: readonly ExclusionKey[], reason: string) => keys.map((key) => ({ key, sure: false, reason }));
  const kind = FAMILIES[family ?? course];
  const hides = isEastAsian(reading) && isSavoury ? kind.hides.filter((key) => key !== 'dairy') : kind.hides;
  const partly = hasForeignWord
    ? hides
    : hides.filter((key) => course !== 'main' || TOPPINGS.some((topping) => topping === key));

  if (basis === 'nothing') return possibly(EXCLUSION_KEYS, 'we do not know this dish');
  if (isNameless && hasForeignWord && isSavoury && !(family && kind.carrier && family !== 'salad'))
    return possibly(EXCLUSION_KEYS, UNSAID);
  if (isNameless) return possibly(namesProtein && !family ? (hasUnknownWord ? partly : []) : hides, UNSAID);
  if (reading.description.cutOff && (generic || basis === 'ingredient'))
    return possibly(hides, 'the description is cut off');
  if (generic) {
    const namesFilling =
      namesProtein ||
      [...words, ...foodsIn(reading.description)].some(
        (mention) => mention !== head?.mention && isFoodMention(mention),
      );
    return hasUnknownWord || (!namesFilling && !kind.plainAlone) ? possibly(hides, UNSAID) : [];
  }
  if (!hasUnknownWord) return [];
  if (basis === 'ingredient' || head?.weak) return possibly(partly, PARTLY_KNOWN);
  const isProteinOpen = entry.swap && !namesProtein && hasForeignWord;
  return possibly(
    isProteinOpen
      ? ['pork', 'seafood']
      : family && kind.carrier
        ? hides.filter((key) => TOPPINGS.some((topping) => topping === key))
        : [],
    PARTLY_KNOWN,
  );
}
