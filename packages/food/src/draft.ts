import { readDiets, type DietClaims } from './exclusions/diets';
import { readMarks, type MarkReading } from './exclusions/marks';
import type { MenuItemText } from './menuItem';
import { compose } from './plate/compose';
import { identify, isNameless, type Identity } from './plate/identify';
import { applyMeasures } from './plate/measures';
import type { PlateItem } from './plate/plate';
import type { Composition } from './plate/plateBuilder';
import { bulkOf, dishTraits, type DishTraits } from './plate/portions';
import { findStyles, followDiet, prepare } from './plate/preparation';
import { isShakyGuess, isUnknown, present, readItem, type ItemReading } from './text/mentions';
import type { StyleId } from './words/styles';

/** All that follows from a menu item's text, before calibration. */
export interface Draft {
  reading: ItemReading;
  identity: Identity;
  composition: Composition;
  marks: MarkReading;
  diets: DietClaims;
  styles: StyleId[];
  items: PlateItem[];
  traits: DishTraits;
  confidence: 'low' | 'medium';
}

/** Low where we had to guess what the dish is, or what a platter holds. Only printed calories earn high. */
function confidenceOf(
  identity: Identity,
  { name, description }: ItemReading,
  styles: readonly StyleId[],
  isSpecified: boolean,
): Draft['confidence'] {
  const { basis, head, course } = identity;
  if (isNameless(identity) || (head && isShakyGuess(head.mention))) return 'low';

  const isOpen = !isSpecified && present(description).filter(({ term }) => term.foodId).length < 3;
  const isVague =
    styles.some((style) => style === 'combo' || style === 'platter' || style === 'family') ||
    (basis === 'ingredient' && (course === 'main' || present(name).some(isUnknown)));
  return isOpen && isVague ? 'low' : 'medium';
}

export function draftDish(item: MenuItemText): Draft {
  const reading = readItem(item);
  const marks = readMarks(item);
  const diets = readDiets(reading, marks);
  const identity = identify(reading, item.course);
  const composition = compose(identity, reading);
  const styles = findStyles(reading, identity);
  const plain = followDiet(composition.items, diets.ruledOut);
  const bulk = bulkOf(plain, identity.course);
  const measures = applyMeasures(plain, reading, identity);
  const items = prepare(plain, styles, identity);
  const traits = dishTraits(identity, reading, [...styles, ...measures], bulk);
  const confidence = confidenceOf(
    identity,
    reading,
    styles,
    measures.includes('weight') || items.some(({ origin }) => origin === 'side'),
  );
  return { reading, identity, composition, marks, diets, styles, items, traits, confidence };
}
