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
import { FAMILIES } from '../words/families';
import { foodOf, namesCentrepiece, toHead } from './head';
import type { Identity } from './identify';
import { isCentrepiece, kindOf } from './kinds';
import { PlateBuilder, type Composition } from './plateBuilder';

const MAX_ADDITIONS = 24;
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

/** Starts from the dish's recipe, and lets the menu's words add, swap and remove ingredients. */
export function compose(
  identity: Identity,
  { name, otherName, description, section, notes }: ItemReading,
): Composition {
  const plate = new PlateBuilder(identity);
  const { head } = identity;
  const title = head?.mention.field === otherName ? otherName : name;
  const mentions = [...present(title), ...present(description), ...accompanying([section, ...notes])]
    .filter(
      (mention) => isFoodMention(mention) && mention.choice !== 'other' && !mention.hedged && !isShakyGuess(mention),
    )
    .filter((mention) => mention !== head?.mention && !head?.used.includes(mention))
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
  if (!head) plate.dropPlainBase();
  // A name that we cannot read may itself be the meat.
  plate.fillVacancy(mentions, mentions.length >= FULL_LIST && !title.mentions.some(isForeign));

  for (const mention of [...title.mentions, ...description.mentions]) {
    if (mention.absent === 'negated' || mention.imitation) plate.remove(mention);
  }
  if (plate.items.some(({ origin, food }) => origin === 'side' && food.role !== 'sauce')) plate.dropUsualSides();
  return plate;
}
