import { EXCLUSION_KEYS, type ExclusionKey } from '@menu-calories/core';
import { isNameless } from '../plate/identify';
import { isFoodMention, isForeign, isShakyGuess, isUnknown, present, type Mention } from '../text/mentions';
import { namesFood } from '../text/phrases';
import { FAMILIES } from '../words/families';
import { foodsIn, isDescribed, isEastAsian, isIncomplete } from '../text/detail';
import type { Evidence } from './evidence';
import type { Understanding } from './knownDishes';

const UNSAID = 'the menu does not say what is in it';
const PARTLY_KNOWN = 'we know only part of the name';
/** What a fanciful English name most often stands for on a plain steak or burger: bacon and cheese. */
const isTopping = (key: ExclusionKey) => key === 'pork' || key === 'dairy';

const possibly = (keys: readonly ExclusionKey[], reason: string) => keys.map((key) => ({ key, sure: false, reason }));

/** "Thai" or "Hawaiian" points at one key and leaves the rest of the dish open. */
const onlyHints = ({ term }: Mention) =>
  Boolean(term.allergens?.every(({ unsure }) => unsure)) && !namesFood(term) && !term.style;

/** A `foreign` word may be any food. A `fanciful` one is English and names none: "Lumberjack". */
function opennessOf(words: readonly Mention[]): 'foreign' | 'fanciful' | undefined {
  if (words.some((mention) => isForeign(mention) || isShakyGuess(mention))) return 'foreign';
  const hidesStuffing = words.some(({ term }) => term.style === 'stuffed') && words.filter(isFoodMention).length < 2;
  return hidesStuffing || words.some((mention) => isUnknown(mention) || onlyHints(mention)) ? 'fanciful' : undefined;
}

/** What a name that we understand only in part, or not at all, may be hiding. */
export function unknownEvidence({ reading, identity, composition: { items } }: Understanding): Evidence[] {
  const { basis, generic, family, course, entry, head } = identity;
  const { name, otherName, description } = reading;
  const words = present(head?.mention.field === otherName ? otherName : name).filter(
    (mention) => !head?.used.includes(mention),
  );
  const openness = opennessOf(words);
  const isSavoury = course !== 'dessert' && course !== 'drink';
  const mayBeAnyFood = isSavoury && openness === 'foreign';
  const statedRoles = items.filter(({ stated }) => stated).map(({ food }) => food.role);
  const namesProtein = statedRoles.includes('protein');
  const listsBody = namesProtein || statedRoles.includes('cheese');
  // Under a name that may itself be the meat or fish, a list of garnishes explains nothing.
  if (isDescribed(reading) && !(isNameless(identity) && mayBeAnyFood && !listsBody)) return [];
  if (basis === 'nothing' || (head && isShakyGuess(head.mention)))
    return possibly(EXCLUSION_KEYS, 'we do not know this dish');

  const kind = FAMILIES[family ?? course];
  const hides = isSavoury && isEastAsian(reading) ? kind.hides.filter((key) => key !== 'dairy') : kind.hides;
  const hidesInPart = isSavoury && openness !== 'foreign' ? hides.filter(isTopping) : hides;
  if (isNameless(identity)) {
    if (mayBeAnyFood && (!kind.carrier || family === 'salad')) return possibly(EXCLUSION_KEYS, UNSAID);
    return possibly(family || !namesProtein ? hides : openness ? hidesInPart : [], UNSAID);
  }
  if (isIncomplete(description) && (generic || basis === 'ingredient')) {
    return possibly(generic || description.cutOff ? hides : hidesInPart, 'we could not read all of the description');
  }
  if (generic) {
    if (mayBeAnyFood && !kind.plainAlone && !namesProtein) return possibly(EXCLUSION_KEYS, PARTLY_KNOWN);
    const namesFilling =
      namesProtein ||
      [...words, ...foodsIn(description)].some((mention) => mention !== head?.mention && isFoodMention(mention));
    return possibly(openness || !(namesFilling || kind.plainAlone) ? hides : [], UNSAID);
  }
  if (!openness) return [];
  if (basis === 'ingredient' || head?.weak) return possibly(hidesInPart, PARTLY_KNOWN);
  if (entry.swap && !namesProtein && mayBeAnyFood) return possibly(['pork', 'seafood'], PARTLY_KNOWN);
  return possibly(kind.carrier ? hides.filter(isTopping) : [], PARTLY_KNOWN);
}
