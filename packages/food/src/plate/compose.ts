import { getFood, type Food } from '../foods';
import {
  accompanying,
  isFoodMention,
  isForeign,
  isListSeparator,
  isShakyGuess,
  present,
  type ItemReading,
  type Mention,
} from '../text/mentions';
import { isDescribed, isEastAsian } from '../text/detail';
import { FAMILIES } from '../words/families';
import { foodOf, namesCentrepiece, toHead } from './head';
import type { Identity } from './identify';
import { isCentrepiece, kindOf } from './kinds';
import { isStarch, itemsOf } from './plate';
import { PlateBuilder, type Composition } from './plateBuilder';

const MAX_ADDITIONS = 24;
const MEATY_VEGETABLES = new Set<string | undefined>([
  'cauliflower',
  'jackfruit',
  'eggplant',
  'oysterMushroom',
  'celeriac',
]);
/** A text that lists this many foods and no meat has no meat. */
const FULL_LIST = 3;

/** The proteins that a dish's own name holds: the "lamb" of "lamb vindaloo". */
function proteinsWithin({ field, start, end }: Mention): Food[] {
  return field.matches
    .filter((match) => match.start >= start && match.end <= end && match.end - match.start < end - start)
    .flatMap((match) => foodOf(match) ?? [])
    .filter(isCentrepiece);
}

/** Puts the foods of a dish's own name on its plate, in place of its usual protein if they differ. */
function takeFromName(plate: PlateBuilder, foods: readonly Food[], mention: Mention): void {
  const confirmed = foods.filter((food) => plate.confirm(food));
  const protein = foods.find(isCentrepiece);
  if (protein && !confirmed.some(isCentrepiece)) plate.swapIn(protein, mention);
}

function addDish(plate: PlateBuilder, mention: Mention, { head }: Identity): void {
  const { term, field, zone, at } = mention;
  const { weak, familyWord, course } = toHead(mention);
  const dish = term.dish ?? (familyWord && FAMILIES[familyWord]);
  if (!dish || weak || course === 'drink') return;
  if (field.kind !== 'name') {
    if (zone === 'side' || (zone === 'with' && course === 'side')) plate.addAccompaniment(dish, mention);
    return;
  }
  const headAt = head?.mention.field === field ? head.mention.at : at;
  const between = field.mentions.slice(Math.min(at, headAt), Math.max(at, headAt));
  if (zone !== 'head' || between.some((other) => other.term.link === 'and' || other.words === '+')) {
    plate.addAccompaniment(dish, mention);
  } else if (term.dish && !familyWord) {
    if (term.dish.swap) takeFromName(plate, proteinsWithin(mention), mention);
    plate.addFilling(term.dish, mention);
  }
}

function add(plate: PlateBuilder, mention: Mention, identity: Identity): void {
  const { term, field, at } = mention;
  const food = foodOf(mention);
  // "Minestrone soup" names its kind twice.
  const isOwnKind = term.dish === identity.entry || (term.family !== undefined && term.family === identity.family);
  if (mention.imitation) {
    // The turkey of "turkey bacon" is on the plate already.
    const needsStandIn = (food?.role === 'protein' || food?.role === 'cheese') && !field.mentions[at - 1]?.term.foodId;
    if (needsStandIn) plate.addFood(getFood(food.role === 'protein' ? 'plantMeat' : 'veganCheese'), mention);
  } else if (!food) {
    if (!isOwnKind) addDish(plate, mention, identity);
  } else if (!isOwnKind || isCentrepiece(food) || plate.items.some((item) => kindOf(item.food) === kindOf(food))) {
    plate.addFood(food, mention);
  }
}

/** There is no piece of meat in a "veal reduction", nor in the label of "Meats: add chicken". */
function onlyFlavours(mention: Mention): boolean {
  const next = mention.field.mentions[mention.at + 1];
  return (
    namesCentrepiece(mention) && /^(?:reduction|jus|sauce|broth|stock|fat|glaze|powder|:)$/.test(next?.words ?? '')
  );
}

/** A vegetable that is cooked as the dish's meat would be: "cauliflower shawarma", "coliflor al churrasco". */
function replacesMeat(mention: Mention, head: Mention): boolean {
  const { field, at, term } = mention;
  if (
    namesCentrepiece(head) ||
    proteinsWithin(head).length > 0 ||
    field !== head.field ||
    field.kind !== 'name' ||
    foodOf(mention)?.role !== 'vegetable'
  )
    return false;
  if (at + 1 === head.at) return MEATY_VEGETABLES.has(term.foodId);
  return at + 2 === head.at && /^(?:al|alla|a la)$/.test(field.mentions[at + 1].words);
}

/** A piece of meat or fish has no sides of its own: it gets rice in East Asia, and none where the menu lists what it comes with. */
function guessSides(plate: PlateBuilder, reading: ItemReading): void {
  if (!plate.items.some(({ origin }) => origin === 'usualSide')) return;
  const withRice = isEastAsian(reading);
  if (withRice || isDescribed(reading)) plate.dropUsualSides();
  if (withRice) plate.items.push(...itemsOf({ rice: 200 }, 'usualSide'));
}

/** Starts from the dish's recipe, and lets the menu's words add, swap and remove ingredients. */
export function compose(identity: Identity, reading: ItemReading): Composition {
  const { name, otherName, description, section, notes } = reading;
  const plate = new PlateBuilder(identity);
  const { head } = identity;
  const title = head?.mention.field === otherName ? otherName : name;
  const mentions = [
    ...present(title),
    ...present(description),
    ...accompanying([section, ...notes]).filter((mention) => !namesCentrepiece(mention)),
  ]
    .filter(
      (mention) => isFoodMention(mention) && mention.choice !== 'other' && !mention.hedged && !isShakyGuess(mention),
    )
    .filter((mention) => mention !== head?.mention && !head?.used.includes(mention) && !onlyFlavours(mention))
    .slice(0, MAX_ADDITIONS);
  if (head) {
    const named = [head, ...head.used].flatMap((found) => foodOf(found) ?? []);
    takeFromName(plate, [...named, ...proteinsWithin(head.mention)], head.mention);
  }
  // Proteins go first, so that a filling does not bring its own.
  const isProtein = (mention: Mention) => foodOf(mention)?.role === 'protein';
  for (const mention of mentions.filter(isProtein)) add(plate, mention, identity);
  for (const mention of mentions.filter((other) => !isProtein(other))) add(plate, mention, identity);

  const inHeading = present(section).filter(isFoodMention);
  if (inHeading.length > 0 && inHeading.every(namesCentrepiece) && !section.mentions.some(isListSeparator)) {
    takeFromName(plate, [foodOf(inHeading[0])!], inHeading[0]);
  }
  const meatless = head && mentions.find((mention) => replacesMeat(mention, head.mention));
  if (meatless && !present(description).some(namesCentrepiece)) plate.replaceMeat(meatless);
  if (!head) plate.dropPlainBase();
  // A name that we cannot read may itself be the meat.
  plate.fillVacancy(mentions, mentions.length >= FULL_LIST && !title.mentions.some(isForeign));

  for (const mention of [...title.mentions, ...description.mentions]) {
    if (mention.absent === 'negated' || mention.imitation) plate.remove(mention);
  }
  // Vegetables that the menu names replace the usual ones, but not the rice or potatoes.
  const sides = plate.items.filter(({ origin }) => origin === 'side');
  if (sides.some(isStarch)) plate.dropUsualSides();
  else if (sides.some(({ food }) => food.role === 'vegetable')) plate.dropUsualSides((item) => !isStarch(item));
  if (identity.basis === 'ingredient' || identity.family === 'steak') guessSides(plate, reading);
  return plate;
}
