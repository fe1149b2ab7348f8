import { EXCLUSION_KEYS, type ExclusionKey } from '@menu-calories/core';
import { getFood, type Food } from '../foods';
import type { Composition } from '../plate/compose';
import { foodOf } from '../plate/head';
import type { Identity } from '../plate/identify';
import { isCentrepiece, kindOf } from '../plate/kinds';
import type { DishEntry } from '../schema';
import {
  isFoodMention,
  isShakyGuess,
  isUnknown,
  present,
  type Field,
  type ItemReading,
  type Mention,
} from '../text/mentions';
import { isEnglish } from '../text/english';
import { FAMILIES } from '../words/families';
import type { DietClaims } from './diets';
import { possibleEvidence, recipeEvidence, toTags, type Evidence, type Tags } from './evidence';
import type { MarkReading } from './marks';
import { cutOffEvidence, printedEvidence } from './printedWords';

export interface TagSources {
  reading: ItemReading;
  identity: Identity;
  composition: Composition;
  marks: MarkReading;
  diets: DietClaims;
}

const foodsIn = (field: Field) => present(field).filter(({ term }) => term.foodId ?? (term.dish && !term.family));

/** The description says what is in the dish: it is whole, it lists foods, and we know most of its words. */
function isDescribed({ description }: ItemReading): boolean {
  const foods = foodsIn(description).length;
  return !description.cutOff && foods >= 2 && present(description).filter(isUnknown).length <= 2 * foods;
}

/** Foods that the menu leaves out or imitates, which the recipe then cannot bring back. */
function withdrawnBy(fields: readonly Field[]): (food: Food) => boolean {
  const ids = new Set(
    fields.flatMap((field) => [
      ...field.mentions.filter(({ absent }) => absent === 'negated').map(({ term }) => term.foodId),
      ...field.clearances.filter(({ unsure }) => !unsure).map(({ foodId }) => foodId),
    ]),
  );
  return (food) => ids.has(food.id) || ids.has(kindOf(food));
}

function dishEvidence(dish: DishEntry, skips: (food: Food) => boolean): Evidence[] {
  const foods = Object.keys(dish.parts).map(getFood);
  return [
    ...foods.filter((food) => !skips(food)).flatMap((food) => recipeEvidence(food)),
    ...possibleEvidence(dish.mayContain),
  ];
}

/** What we know the dish, and any other dish that the text names, to be made of. */
function knownEvidence({ reading, identity, composition }: TagSources): Evidence[] {
  const { name, otherName, description, section, notes } = reading;
  const { entry, generic, head } = identity;
  const { items, swapped } = composition;
  const withdrawn = withdrawnBy([name, otherName, description]);
  const onPlate = (food: Food) => items.some((item) => item.food === food);
  const own = dishEvidence(entry, (food) => withdrawn(food) || food === swapped?.food || (generic && !onPlate(food)));
  // Only the name is trusted to replace a dish's usual meat: a description may just be listing what else is in it.
  const replaces =
    swapped &&
    (generic ||
      (swapped.by.field.kind !== 'description' &&
        (isCentrepiece(foodOf(swapped.by) ?? swapped.food) || swapped.by.term.foodId === 'vegetables')));
  const doubtful = swapped && !replaces && !withdrawn(swapped.food) ? recipeEvidence(swapped.food, false) : [];
  const sides = items
    .filter(({ origin }) => origin === 'usualSide')
    .flatMap(({ food }) => food.contains.map((key) => ({ key, sure: false, reason: `often comes with ${food.name}` })));

  const namesProtein = items.some((item) => item.stated && isCentrepiece(item.food));
  const others = [
    ...[name, otherName, description].flatMap(present),
    ...[section, ...notes].flatMap(present).filter(({ zone }) => zone !== 'head'),
  ]
    .filter(
      (mention) =>
        mention !== head?.mention &&
        !head?.used.includes(mention) &&
        !mention.imitation &&
        !mention.field.mentions[mention.at - 1]?.term.diet,
    )
    .flatMap(({ term: { dish, foodId, family, style, plain }, choice, field }) => {
      if (!dish || dish === entry || foodId || style || plain || (family && field.kind !== 'name')) return [];
      const evidence = dishEvidence(
        dish,
        (food) => withdrawn(food) || (food.id === dish.swap && namesProtein && field.kind === 'name'),
      );
      return evidence.map((found) => ({ ...found, sure: found.sure && !choice }));
    });
  return [...own, ...doubtful, ...sides, ...others];
}

/** What a name that we understand only in part, or not at all, may be hiding. */
function unknownEvidence({ reading, identity, composition }: TagSources): Evidence[] {
  const { basis, generic, family, course, entry, head } = identity;
  // Under a name that may itself be the meat or fish, a list of garnishes explains nothing.
  const isNameless = basis === 'nothing' || basis === 'section' || basis === 'description';
  const mayBeProtein =
    isNameless &&
    course !== 'dessert' &&
    course !== 'drink' &&
    present(reading.name).some((mention) => isUnknown(mention) && !isEnglish(mention.words));
  const listsBody = composition.items.some(
    ({ stated, food }) => stated && ['protein', 'cheese', 'base'].includes(food.role),
  );
  if (isDescribed(reading) && (!mayBeProtein || listsBody)) return [];
  const words = present(head?.mention.field === reading.otherName ? reading.otherName : reading.name);
  const hasUnknownWord = words.some(
    (mention) => (isUnknown(mention) || isShakyGuess(mention)) && !head?.used.includes(mention),
  );
  const namesFilling = [...words, ...foodsIn(reading.description)].some(
    (mention) => mention !== head?.mention && isFoodMention(mention),
  );
  const possibly = (keys: readonly ExclusionKey[], reason: string) => keys.map((key) => ({ key, sure: false, reason }));
  const kind = FAMILIES[family ?? course];
  const unsaid = 'the menu does not say what is in it';

  if (basis === 'nothing') return possibly(EXCLUSION_KEYS, 'we do not know this dish');
  if (basis === 'section' || basis === 'description')
    return possibly(hasUnknownWord && course !== 'drink' && course !== 'dessert' ? EXCLUSION_KEYS : kind.hides, unsaid);
  if (reading.description.cutOff && (generic || basis === 'ingredient'))
    return possibly(kind.hides, 'the description is cut off');
  if (generic) return hasUnknownWord || (!namesFilling && family !== 'burger') ? possibly(kind.hides, unsaid) : [];
  if (!hasUnknownWord) return [];
  if (basis === 'ingredient' || head?.weak) return possibly(kind.hides, 'we know only part of the name');
  const hasOpenProtein = entry.swap && !composition.items.some((item) => item.stated && item.food.role === 'protein');
  return possibly(hasOpenProtein ? ['pork', 'seafood'] : [], 'we know only part of the name');
}

/** A heading that lists things, such as "Chicken & Fish", does not speak for a dish that names its own protein. */
function headingEvidence({ reading: { section }, composition, identity }: TagSources): Evidence[] {
  const isList = section.mentions.some(
    ({ term, words, zone }) => zone === 'head' && (term.link === 'and' || term.link === 'or' || /^[,/+]$/.test(words)),
  );
  const isSettled =
    composition.items.some((item) => item.stated && isCentrepiece(item.food)) || identity.basis === 'dish';
  return printedEvidence(section).flatMap((found) => {
    const isListed = isList && found.mention.zone === 'head' && found.mention !== identity.head?.mention;
    if (!found.printed || (isListed && isSettled)) return [];
    return { ...found, sure: found.sure && !isListed, reason: `listed under "${found.mention.words}"` };
  });
}

export function findTags(sources: TagSources): Tags {
  const { reading, marks, diets } = sources;
  const { name, otherName, description, notes } = reading;
  const isInName = (mention: Mention) => mention.field.kind === 'name' && mention.zone === 'head';
  const printed = [name, otherName, description, ...notes, ...marks.meanings].flatMap(printedEvidence);
  const imitated = new Set(
    printed
      .filter(({ key, mention }) => diets.byName.has(key) && isInName(mention))
      .map(({ mention }) => mention.words),
  );
  const kept = printed.filter(({ key, mention }) => !(diets.byName.has(key) && imitated.has(mention.words)));
  // Vegan cheese and cream are often made of cashews.
  const isVeganDairy = [name, description].some((field) =>
    field.mentions.some(
      (mention) => foodOf(mention)?.role === 'cheese' && (mention.imitation || diets.ruledOut.has('dairy')),
    ),
  );

  const evidence: Evidence[] = [
    ...kept,
    ...headingEvidence(sources),
    ...marks.suspects.map(({ key, code }) => ({
      key,
      sure: false,
      reason: `marked "${code}", and we saw no legend`,
      printed: true,
    })),
    ...[name, description].flatMap(cutOffEvidence).map((found) => ({ ...found, printed: false })),
    ...knownEvidence(sources),
    ...(isVeganDairy ? [{ key: 'nuts' as const, sure: false, reason: 'vegan cheese is often made of nuts' }] : []),
    ...unknownEvidence(sources),
  ];
  // A diet mark overrules what we assume. Against the menu's own word for a food, it only raises a doubt.
  return toTags(
    evidence.flatMap((found) =>
      diets.ruledOut.has(found.key) ? (found.printed ? { ...found, sure: false } : []) : found,
    ),
  );
}
