import { getFood, type Food } from '../foods';
import type { Composition } from '../plate/compose';
import { familyOf } from '../plate/familyOf';
import { foodOf } from '../plate/head';
import type { Identity } from '../plate/identify';
import { isCentrepiece, kindOf } from '../plate/kinds';
import type { DishEntry } from '../schema';
import { isFoodMention, isShakyGuess, present, type Field, type ItemReading, type Mention } from '../text/mentions';
import { foodsIn, isDescribed, isEastAsian } from './detail';
import { possibleEvidence, recipeEvidence, type Evidence } from './evidence';

export interface Understanding {
  reading: ItemReading;
  identity: Identity;
  composition: Composition;
}

/** A table's reason that says "sometimes" or "may" counts only where the menu gives nothing else to go on. */
export const isLongShot = ({ sure, reason }: Evidence): boolean =>
  !sure && /\bsometimes\b|\bsome\b|\bmay\b/.test(reason);

/** Foods that the menu leaves out or imitates, which the recipe then cannot bring back. */
function withdrawnBy(fields: readonly Field[]): (food: Food) => boolean {
  const ids = new Set<string | undefined>();
  for (const { mentions, clearances } of fields) {
    for (const { absent, term } of mentions) if (absent === 'negated') ids.add(term.foodId);
    for (const { unsure, foodId } of clearances) if (!unsure) ids.add(foodId);
  }
  return (food) => ids.has(food.id) || ids.has(kindOf(food));
}

function dishEvidence(dish: DishEntry, skips: (food: Food) => boolean): Evidence[] {
  const foods = Object.keys(dish.parts).map(getFood);
  return [
    ...foods.filter((food) => !skips(food)).flatMap((food) => recipeEvidence(food)),
    ...possibleEvidence(dish.mayContain),
  ];
}

function ownEvidence(
  { reading, identity, composition: { items, swapped } }: Understanding,
  withdrawn: (food: Food) => boolean,
): Evidence[] {
  const { entry, generic, head, basis } = identity;
  const isPlaceholder = generic || basis === 'ingredient';
  const described = isDescribed(reading);
  const evidence = dishEvidence(
    entry,
    (food) => withdrawn(food) || food === swapped?.food || (generic && !items.some((item) => item.food === food)),
  );
  // What a plain "soup" or "steak" often holds says little once the menu has said more.
  const saysMore =
    described ||
    isEastAsian(reading) ||
    (basis === 'ingredient' &&
      (foodsIn(reading.description).length > 0 ||
        present(reading.name).some((mention) => mention !== head?.mention && isFoodMention(mention))));
  const kept = evidence.filter(
    (found) =>
      found.sure ||
      !((described && isLongShot(found)) || (isPlaceholder && saysMore && (described || found.key === 'dairy'))),
  );

  // Only the name is trusted to replace a dish's usual meat: a description may just be listing what else is in it.
  const by = swapped && foodOf(swapped.by);
  const isReplaced =
    generic || (swapped?.by.field.kind !== 'description' && (!by || isCentrepiece(by) || by.id === 'vegetables'));
  const doubtful = swapped && !isReplaced && !withdrawn(swapped.food) ? recipeEvidence(swapped.food, false) : [];
  const sides = isPlaceholder
    ? []
    : items
        .filter(({ origin }) => origin === 'usualSide')
        .flatMap(({ food }) => recipeEvidence(food, false).filter(({ key }) => food.contains.includes(key)));
  return [...kept, ...doubtful, ...sides];
}

/** A description often opens by saying again, in plainer words, what the name has said: "Tom yum: hot and sour soup". */
function restates({ field, zone, clause, term }: Mention, { basis, family, entry }: Identity): boolean {
  if (basis !== 'dish' || field.kind !== 'description' || !term.dish || clause > 0) return false;
  return family
    ? familyOf(term.dish) === family
    : zone === 'head' && term.dish.course === entry.course && !entry.name.match(/platter|sampler/i);
}

/** What we know the dish, and any other dish that the text names, to be made of. */
export function knownEvidence(understanding: Understanding): Evidence[] {
  const { reading, identity, composition } = understanding;
  const { name, otherName, description, section, notes } = reading;
  const { entry, head } = identity;
  const withdrawn = withdrawnBy([name, otherName, description]);
  const namesProtein = composition.items.some((item) => item.stated && isCentrepiece(item.food));
  const others = [
    ...[name, otherName, description].flatMap(present),
    ...[section, ...notes].flatMap(present).filter(({ zone }) => zone !== 'head'),
  ]
    .filter(
      ({ term: { dish, foodId, family, style, plain }, field }) =>
        dish && dish !== entry && !foodId && !style && !plain && (!family || field.kind === 'name'),
    )
    .filter(
      (mention) =>
        mention !== head?.mention && !head?.used.includes(mention) && !mention.imitation && !isShakyGuess(mention),
    )
    .filter((mention) => !mention.field.mentions[mention.at - 1]?.term.diet && !restates(mention, identity))
    .flatMap(({ term, choice, field }) =>
      dishEvidence(
        term.dish!,
        (food) => withdrawn(food) || (food.id === term.dish!.swap && namesProtein && field.kind === 'name'),
      )
        .filter((found) => !isLongShot(found) && (found.sure || !term.family))
        .map((found) => ({ ...found, sure: found.sure && !choice })),
    );
  return [...ownEvidence(understanding, withdrawn), ...others];
}
