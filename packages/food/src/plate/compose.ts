import { getFood, type Food } from '../foods';
import type { DishEntry } from '../schema';
import { isFoodMention, isShakyGuess, present, type ItemReading, type Mention } from '../text/mentions';
import { FAMILIES, isCourse, type FamilyId } from '../words/families';
import { foodOf } from './head';
import type { Identity } from './identify';
import { isCentrepiece, isMeat, kindOf } from './kinds';
import { entryItems, isSide, itemsOf, totalKcal, type Origin, type PlateItem } from './plate';

export interface Composition {
  items: PlateItem[];
  /** The recipe's usual protein, where the menu names another, with the mention that did. */
  swapped?: { food: Food; by: Mention };
}

const MAX_ADDITIONS = 24;
/** In these a vegetable in the name is a topping; elsewhere it takes the meat's place: "mushroom tacos". */
const MEAT_FAMILIES = new Set<FamilyId | undefined>([
  undefined,
  'burger',
  'slider',
  'steak',
  'ribs',
  'wings',
  'hotDog',
]);
/** A second dish beside the first is served no bigger than this. */
const ACCOMPANIMENT_KCAL = { side: 250, name: 450 };

class PlateBuilder implements Composition {
  items: PlateItem[];
  swapped?: Composition['swapped'];

  constructor(private readonly identity: Identity) {
    const { entry, course } = identity;
    this.items = entryItems(entry, course === 'main' || course === entry.course);
  }

  /** The recipe's protein, while the menu has named neither it nor another. */
  private get vacancy(): PlateItem | undefined {
    return this.items.find(
      (item) => item.food.id === this.identity.entry.swap && item.origin === 'recipe' && !item.stated,
    );
  }

  swapIn(food: Food, by: Mention): boolean {
    const { vacancy } = this;
    if (!vacancy) return false;
    this.swapped = { food: vacancy.food, by };
    const grams =
      isCentrepiece(food) || food.role === 'vegetable' ? vacancy.grams : Math.min(vacancy.grams, 1.5 * food.grams);
    Object.assign(vacancy, { food, grams, stated: true });
    return true;
  }

  /** Settles a mention against what is on the plate already: the same food, or a looser or closer word for it. */
  confirm(food: Food): boolean {
    const kind = kindOf(food);
    const same =
      this.items.find((item) => item.food === food) ??
      this.items.find((item) => item.food.madeOf.has(food.id) && !isSide(item));
    const kin = this.items.filter((item) => kindOf(item.food) === kind);
    const isLooser = food.id === kind || food.id === 'steak';
    const match = same ?? (isLooser ? kin[0] : kin.find((item) => !item.stated || item.food.id === kind));
    if (!match)
      return (
        (food.id === 'meat' || food.id === 'seafood') &&
        this.items.some((item) => isMeat(item.food) && (food.id === 'meat' || item.food.contains.includes('seafood')))
      );
    if (!same && !isLooser) {
      const fillsAPlate = this.identity.basis === 'ingredient' || this.identity.family === 'steak' || isSide(match);
      if (fillsAPlate) match.grams = Math.max(food.grams, isSide(match) ? 0 : 170);
      if (match.food.id !== 'beefPatty') match.food = food;
    }
    match.stated = true;
    if (match.origin === 'usualSide') match.origin = 'side';
    return true;
  }

  addFood(food: Food, mention: Mention): void {
    const { generic, course, family } = this.identity;
    const beside = mention.zone === 'side' && food.role !== 'sauce';
    if (beside && isCentrepiece(food) && this.swapIn(food, mention)) return;
    if (this.confirm(food)) return;
    if (isCentrepiece(food) && this.swapIn(food, mention)) return;
    // Tea, wine or beer named in a dish only flavours it.
    if (food.role === 'liquid' && course !== 'drink' && food.grams > 100) return;

    const hasBase = this.items.some((item) => item.food.role === 'base' && item.origin === 'recipe');
    const fillsOut =
      (food.role === 'base' || food.role === 'vegetable') &&
      food.grams >= 60 &&
      !hasBase &&
      mention.field.kind !== 'name';
    const accompanies = course === 'main' && family !== 'salad' && (food.role === 'side' || fillsOut);
    const origin: Origin = beside || accompanies ? 'side' : mention.field.kind === 'name' ? 'named' : 'described';
    const placeholder =
      generic &&
      food.role === 'sauce' &&
      this.items.find((item) => item.food.role === 'sauce' && item.origin === 'recipe' && !item.stated);
    if (placeholder) {
      const grams = placeholder.grams > 2 * food.grams ? 2 * food.grams : Math.min(food.grams, 2 * placeholder.grams);
      Object.assign(placeholder, { food, grams, stated: true });
      return;
    }
    const shares =
      isCentrepiece(food) &&
      this.items.some((item) => isCentrepiece(item.food) || (item.food.role === 'protein' && item.grams > 120));
    this.items.push({ food, grams: food.grams * (shares ? 0.6 : 0.85), origin, stated: true });
  }

  /** A dish named inside another lends its protein and sauce: the "Caesar salad" of a Caesar salad wrap. */
  addFilling(dish: DishEntry, mention: Mention): void {
    const hasBase = this.items.some((item) => item.food.role === 'base');
    for (const { food, grams } of itemsOf(dish.parts, 'named', 0.5)) {
      if (food.role === 'base' && hasBase) continue;
      if (food.id === dish.swap && this.items.some((item) => isCentrepiece(item.food) && item.stated)) continue;
      if (this.confirm(food) || (isCentrepiece(food) && this.swapIn(food, mention))) continue;
      this.items.push({ food, grams, origin: 'named' });
    }
  }

  addAccompaniment(dish: Pick<DishEntry, 'parts'>, mention: Mention): void {
    const origin = mention.field.kind === 'name' ? 'named' : 'side';
    const limit = origin === 'named' ? ACCOMPANIMENT_KCAL.name : ACCOMPANIMENT_KCAL.side;
    const scale = Math.min(1, limit / totalKcal(itemsOf(dish.parts, origin)));
    this.items.push(...itemsOf(dish.parts, origin, scale));
    this.items = this.items.filter((item) => item.origin !== 'usualSide');
  }

  add(mention: Mention): void {
    const { term, field, zone } = mention;
    const { head, family, entry } = this.identity;
    if (mention.imitation) {
      const material = field.mentions[mention.at - 1];
      const food = foodOf(mention);
      if (food && !material?.term.foodId && food.role !== 'liquid')
        this.addFood(getFood(food.role === 'protein' ? 'plantMeat' : 'veganCheese'), mention);
      return;
    }
    const food = foodOf(mention);
    // "Minestrone soup" names its kind twice.
    const isOwnKind = term.dish === entry || (term.family !== undefined && term.family === family);
    if (
      food &&
      food.role === 'sauce' &&
      this.items.some((item) => item.food.role === 'sauce' && item.stated && kindOf(item.food) === kindOf(food))
    )
      return;
    if (food)
      return isOwnKind && !isCentrepiece(food) && !this.items.some((item) => kindOf(item.food) === kindOf(food))
        ? undefined
        : this.addFood(food, mention);
    const dish = term.dish ?? (term.family && !isCourse(term.family) ? FAMILIES[term.family] : undefined);
    if (
      !dish ||
      isOwnKind ||
      term.style ||
      term.plain ||
      dish.course === 'drink' ||
      term.family === 'breakfast' ||
      term.family === 'bowl'
    )
      return;

    const between =
      head?.mention.field === field
        ? field.mentions.slice(Math.min(mention.at, head.mention.at), Math.max(mention.at, head.mention.at))
        : [];
    const isJoined = zone !== 'head' || between.some((other) => other.term.link === 'and' || other.words === '+');
    if (field.kind === 'name' && !isJoined) {
      if (term.dish && !term.family) this.addFilling(term.dish, mention);
    } else if (field.kind === 'name' || zone === 'side' || (zone === 'with' && dish.course === 'side'))
      this.addAccompaniment(dish, mention);
  }

  /** Where no meat is named, what the name does give takes its place: "vegetable korma", "egg sandwich". */
  fillVacancy(mentions: readonly Mention[]): void {
    const { generic, family } = this.identity;
    const { vacancy } = this;
    if (!vacancy) return;
    const named = mentions.filter(
      (mention) => mention.term.foodId && mention.zone !== 'side' && (generic || mention.field.kind === 'name'),
    );
    const takesAnything = (generic || family === 'curry') && !MEAT_FAMILIES.has(family);
    const filling =
      named.find((mention) => mention.field.kind === 'name' && mention.term.foodId === 'vegetables') ??
      (takesAnything
        ? ['protein', 'cheese', 'vegetable']
            .map((role) => named.find((mention) => foodOf(mention)!.role === role && foodOf(mention)!.grams >= 20))
            .find(Boolean)
        : undefined);
    const item =
      filling && this.items.find((candidate) => candidate.food.id === filling.term.foodId && candidate !== vacancy);
    if (!filling || !item) return;
    this.swapped = { food: vacancy.food, by: filling };
    item.grams = Math.max(item.grams, Math.min(vacancy.grams, 2 * item.food.grams));
    this.items = this.items.filter((other) => other !== vacancy);
  }

  remove(mention: Mention): void {
    const food = foodOf(mention);
    const isSides = mention.term.family === 'side' || mention.term.style === 'side';
    const goes = (item: PlateItem) =>
      food
        ? item.food === food ||
          (kindOf(item.food) === kindOf(food) && (food.id === kindOf(food) || food.role === 'base'))
        : mention.words === 'sauce' && item.food.role === 'sauce';
    const dropsSides = isSides || food?.role === 'side' || food?.role === 'base';
    const left = this.items.filter(
      (item) => item.stated || !(goes(item) || (dropsSides && item.origin === 'usualSide')),
    );
    if (left.length > 0) this.items = left;
  }
}

/** The proteins that a dish's own name holds: the "lamb" of "lamb vindaloo". */
function proteinsWithin({ field, start, end }: Mention): Food[] {
  return field.matches
    .filter((match) => match.start >= start && match.end <= end && match.end - match.start < end - start)
    .flatMap((match) => foodOf(match) ?? [])
    .filter(isCentrepiece);
}

/** Starts from the dish's recipe, and lets the menu's words add, swap and remove ingredients. */
export function compose(
  identity: Identity,
  { name, otherName, description, section, notes }: ItemReading,
): Composition {
  const plate = new PlateBuilder(identity);
  const { head, generic } = identity;
  if (head) {
    const own = [
      foodOf(head) ?? [],
      proteinsWithin(head.mention),
      head.used.flatMap((used) => foodOf(used) ?? []),
    ].flat();
    const confirmed = own.filter((food) => plate.confirm(food));
    const protein = own.find(isCentrepiece);
    if (protein && !confirmed.some(isCentrepiece)) plate.swapIn(protein, head.mention);
  }

  const titled = head?.mention.field === otherName ? otherName : name;
  const fromHeading = present(section).filter((mention) => mention.zone !== 'head');
  const fromNotes = notes.flatMap(present).filter((mention) => mention.zone !== 'head');
  const mentions = [...present(titled), ...present(description), ...fromHeading, ...fromNotes]
    .filter(
      (mention) =>
        isFoodMention(mention) &&
        mention.choice !== 'other' &&
        !mention.hedged &&
        !isShakyGuess(mention) &&
        mention !== head?.mention &&
        !head?.used.includes(mention),
    )
    .slice(0, MAX_ADDITIONS);
  // Proteins go first, so that a filling does not bring its own.
  const isProtein = (mention: Mention) => foodOf(mention)?.role === 'protein';
  for (const mention of [...mentions.filter(isProtein), ...mentions.filter((other) => !isProtein(other))])
    plate.add(mention);

  const [headingFood, ...others] = present(section).filter(isFoodMention);
  const headingProtein = headingFood && others.length === 0 && foodOf(headingFood);
  if (
    headingProtein &&
    isCentrepiece(headingProtein) &&
    !plate.confirm(headingProtein) &&
    (generic || identity.entry.swap)
  )
    plate.swapIn(headingProtein, headingFood);
  plate.fillVacancy(mentions);

  for (const field of [titled, description]) {
    for (const mention of field.mentions) if (mention.absent === 'negated' || mention.imitation) plate.remove(mention);
  }
  if (plate.items.some((item) => item.origin === 'side' && item.food.role !== 'sauce')) {
    plate.items = plate.items.filter((item) => item.origin !== 'usualSide');
  }
  return plate;
}
