import { FAMILIES_DISHES } from '../data/dishes/west/families';
import { getFood, type Food } from '../foods';
import type { Composition } from '../plate/plateBuilder';
import { familyOf } from '../plate/familyOf';
import { foodOf } from '../plate/head';
import type { Identity } from '../plate/identify';
import { isCentrepiece, kindOf } from '../plate/kinds';
import type { DishEntry } from '../schema';
import {
  accompanying,
  isFoodMention,
  isShakyGuess,
  present,
  type Field,
  type ItemReading,
  type Mention,
} from '../text/mentions';
import type { FamilyId } from '../words/families';
import { foodsIn, isDescribed, isEastAsian } from '../text/detail';
import { possibleEvidence, recipeEvidence, type Evidence } from './evidence';

export interface Understanding {
  reading: ItemReading;
  identity: Identity;
  composition: Composition;
}

/** These are put together from what their descriptions list, with little to hide but the dressing. */
const ASSEMBLED = new Set<FamilyId | undefined>(['salad', 'burger', 'sandwich', 'wrap', 'pizza']);
const FULL_LIST = 4;
const BARE_FAMILIES = new Set(FAMILIES_DISHES);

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

/** Meat or fish with nothing but its cooking fat and seasoning. */
function isPlainProtein({ parts }: DishEntry): boolean {
  const [first, ...rest] = Object.keys(parts).map(getFood);
  return (
    isCentrepiece(first) &&
    rest.every(({ id, role }) => role === 'cookingFat' || role === 'seasoning' || id === 'lemon')
  );
}

/** The entry stands for any sandwich or any piece of fish, so it knows little of this one. */
function isPlaceholder({ entry, basis, head }: Identity): boolean {
  return !head?.term.dish || basis === 'ingredient' || BARE_FAMILIES.has(entry) || isPlainProtein(entry);
}

/** Whether something that a dish often holds is still worth a warning, given what else the menu says. */
function stillLikely(hint: Evidence, { reading, identity, composition }: Understanding, described: boolean): boolean {
  const { entry, generic, head, family } = identity;
  if (isLongShot(hint) && (described || (generic && composition.items.some(({ stated }) => stated)))) return false;
  if (described && isPlaceholder(identity)) return false;
  const listsToppings = described && ASSEMBLED.has(family) && foodsIn(reading.description).length >= FULL_LIST;
  if (listsToppings && hint.reason === entry.mayContain?.[hint.key] && hint.key !== 'seafood') return false;
  if (hint.key !== 'dairy' || !(isPlaceholder(identity) || family === 'salad')) return true;
  // A plain steak is often buttered, but not one that the menu sauces some other way.
  const others = [...present(reading.name), ...foodsIn(reading.description)].filter(
    (mention) => mention !== head?.mention,
  );
  return (
    !isEastAsian(reading) && !((isPlainProtein(entry) || identity.basis === 'ingredient') && others.some(isFoodMention))
  );
}

/** Only the name is trusted to replace a dish's usual meat: a description may just be listing what else is in it. */
function isSurelyReplaced({ by }: NonNullable<Composition['swapped']>): boolean {
  const food = foodOf(by);
  return by.field.kind !== 'description' && (!food || isCentrepiece(food) || food.id === 'vegetables');
}

function ownEvidence(understanding: Understanding, withdrawn: (food: Food) => boolean): Evidence[] {
  const {
    reading,
    identity,
    composition: { items, swapped },
  } = understanding;
  const { entry, generic } = identity;
  const described = isDescribed(reading);
  const isGone = (food: Food) =>
    withdrawn(food) || food === swapped?.food || (generic && !items.some((item) => item.food === food));
  const isDoubtful = swapped && !generic && !isSurelyReplaced(swapped) && !withdrawn(swapped.food);
  const sides = isPlaceholder(identity) ? [] : items.filter(({ origin }) => origin === 'usualSide');
  return [
    ...dishEvidence(entry, isGone).filter((found) => found.sure || stillLikely(found, understanding, described)),
    ...(isDoubtful ? recipeEvidence(swapped.food, false) : []),
    ...sides.flatMap(({ food }) => recipeEvidence(food, false).filter(({ key }) => food.contains.includes(key))),
  ];
}

/** A description often opens by saying again, in plainer words, what the name has said: "Tom yum: hot and sour soup". */
function restates({ field, zone, clause, term }: Mention, { basis, family, entry }: Identity): boolean {
  if (basis !== 'dish' || field.kind !== 'description' || !term.dish || clause > 0) return false;
  return family
    ? familyOf(term.dish) === family
    : zone === 'head' && term.dish.course === entry.course && !entry.name.match(/platter|sampler/i);
}

/** Whether a mention is a second dish, whose recipe counts too: the "egg roll" that a curry comes with. */
function isAnotherDish(mention: Mention, identity: Identity): boolean {
  const {
    term: { dish, foodId, family, style, plain },
    field,
    at,
  } = mention;
  const { entry, head } = identity;
  if (!dish || dish === entry || style || plain || mention === head?.mention || head?.used.includes(mention))
    return false;
  if (mention.imitation || isShakyGuess(mention) || field.mentions[at - 1]?.term.diet || restates(mention, identity))
    return false;
  // A word that is also an ingredient is that ingredient, unless it names a version of this dish.
  if (foodId)
    return field.kind === 'name' && !family && identity.family !== undefined && familyOf(dish) === identity.family;
  return !family || field.kind === 'name';
}

/** What we know the dish, and any other dish that the text names, to be made of. */
export function knownEvidence(understanding: Understanding): Evidence[] {
  const { reading, identity, composition } = understanding;
  const { name, otherName, description, section, notes } = reading;
  const withdrawn = withdrawnBy([name, otherName, description]);
  const namesProtein = composition.items.some((item) => item.stated && isCentrepiece(item.food));
  const others = [
    ...present(name),
    ...present(otherName),
    ...present(description),
    ...accompanying([section, ...notes]),
  ]
    .filter((mention) => isAnotherDish(mention, identity))
    .flatMap(({ term, choice, field, zone }) => {
      const dish = term.dish!;
      // Among a description's ingredients, "grilled salmon" or "shishito peppers" is only that.
      const isWholeDish =
        !term.family &&
        !isPlainProtein(dish) &&
        (field.kind !== 'description' ||
          zone === 'side' ||
          dish.course === 'main' ||
          dish.course === 'dessert' ||
          /platter|sampler/i.test(identity.entry.name));
      const isGone = (food: Food) =>
        withdrawn(food) || (food.id === dish.swap && namesProtein && field.kind === 'name');
      return dishEvidence(dish, isGone)
        .filter((found) => found.sure || (isWholeDish && !isLongShot(found)))
        .map((found) => ({ ...found, sure: found.sure && !choice }));
    });
  return [...ownEvidence(understanding, withdrawn), ...others];
}
