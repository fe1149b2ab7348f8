import type { Food } from '../foods';
import type { DishEntry } from '../schema';
import type { Mention } from '../text/mentions';
import type { FamilyId } from '../words/families';
import { CENTREPIECE_GRAMS } from './entries';
import { foodOf } from './head';
import type { Identity } from './identify';
import { isCentrepiece, isCoating, isMeat, kindOf } from './kinds';
import { entryItems, isSide, isStarch, itemsOf, totalKcal, type Origin, type PlateItem } from './plate';

export interface Composition {
  items: PlateItem[];
  /** The recipe's usual protein, where the menu names another, with the mention that did. */
  swapped?: { food: Food; by: Mention };
}

/** In these a vegetable in the name is a topping; elsewhere it takes the meat's place: "mushroom tacos". */
const MEAT_FAMILIES = new Set<FamilyId>(['burger', 'slider', 'steak', 'ribs', 'wings', 'hotDog']);
/** A second dish beside the first is served no bigger than this. */
const ACCOMPANIMENT_KCAL = { side: 250, name: 450 };

/** An addition is a little less than a food's usual amount, and a second meat shares the plate with the first. */
const ADDED_SHARE = { food: 0.85, secondProtein: 0.6, filling: 0.5 };

/** A dish's recipe, as the menu's words change it. */
export class PlateBuilder implements Composition {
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

  /** Settles a food against what is on the plate already: the same food, or a looser or closer word for it. */
  confirm(food: Food): boolean {
    const kind = kindOf(food);
    const same =
      this.items.find((item) => item.food === food) ??
      this.items.find((item) => item.food.madeOf.has(food.id) && !isSide(item));
    const kin = this.items.filter((item) => kindOf(item.food) === kind);
    const isLooser = food.id === kind || food.id === 'steak';
    const match = same ?? (isLooser ? kin[0] : kin.find((item) => !item.stated || item.food.id === kind));
    if (!match) {
      if (food.id === 'meat') return this.items.some((item) => isMeat(item.food));
      return (
        food.id === 'seafood' && this.items.some((item) => isMeat(item.food) && item.food.contains.includes('seafood'))
      );
    }
    if (!same && !isLooser) {
      if (isSide(match)) match.grams = food.grams;
      else if (isCentrepiece(food) && (this.identity.basis === 'ingredient' || this.identity.family === 'steak'))
        match.grams = Math.max(food.grams, CENTREPIECE_GRAMS);
      // A sirloin burger is still a patty.
      if (match.food.id !== 'beefPatty') match.food = food;
    }
    match.stated = true;
    if (match.origin === 'usualSide') match.origin = 'side';
    return true;
  }

  private originOf(food: Food, { zone, field }: Mention): Origin {
    const { course, family } = this.identity;
    if (zone === 'side' && food.role !== 'sauce') return 'side';
    const hasBase = this.items.some((item) => item.food.role === 'base' && item.origin === 'recipe');
    const fillsOut =
      (food.role === 'base' || food.role === 'vegetable') &&
      food.grams >= 60 &&
      !hasBase &&
      (field.kind !== 'name' || zone === 'with');
    if (course === 'main' && family !== 'salad' && (food.role === 'side' || fillsOut)) return 'side';
    return field.kind === 'name' ? 'named' : 'described';
  }

  /** A plain sandwich's mayonnaise only holds the place for whatever sauce the menu names. */
  private replacePlainSauce(food: Food): boolean {
    const plain = this.items.find((item) => item.food.role === 'sauce' && item.origin === 'recipe' && !item.stated);
    if (!plain || !this.identity.generic || food.role !== 'sauce') return false;
    const grams = plain.grams > 2 * food.grams ? 2 * food.grams : Math.min(food.grams, 2 * plain.grams);
    Object.assign(plain, { food, grams, stated: true });
    return true;
  }

  addFood(food: Food, mention: Mention): void {
    // A second bread or dressing is a choice, or the first one named again.
    const isRepeated =
      (food.role === 'sauce' || food.role === 'base') &&
      this.items.some((item) => item.stated && kindOf(item.food) === kindOf(food));
    if (isRepeated || this.confirm(food) || this.replacePlainSauce(food)) return;
    if (isCentrepiece(food) && this.swapIn(food, mention)) return;
    // Tea, wine or beer named in a dish only flavours it.
    if (food.role === 'liquid' && this.identity.course !== 'drink' && food.grams > 100) return;
    // Likewise the rice or egg white named in a drink.
    if (this.identity.course === 'drink' && ['base', 'side', 'protein'].includes(food.role) && food.grams >= 50) return;
    const shares =
      isCentrepiece(food) &&
      this.items.some((item) => isCentrepiece(item.food) || (item.food.role === 'protein' && item.grams > 120));
    const grams = food.grams * (shares ? ADDED_SHARE.secondProtein : ADDED_SHARE.food);
    this.items.push({ food, grams, origin: this.originOf(food, mention), stated: true });
  }

  /** A dish named inside another lends its protein and sauce: the "Caesar salad" of a Caesar salad wrap. */
  addFilling(dish: DishEntry, mention: Mention): void {
    const hasBase = this.items.some((item) => item.food.role === 'base');
    for (const { food, grams } of itemsOf(dish.parts, 'named', ADDED_SHARE.filling)) {
      if (food.role === 'base' && hasBase && !isCoating(food)) continue;
      if (food.id === dish.swap && this.items.some((item) => isCentrepiece(item.food) && item.stated)) continue;
      if (this.confirm(food) || (isCentrepiece(food) && this.swapIn(food, mention))) continue;
      this.items.push({ food, grams, origin: 'named' });
    }
  }

  addAccompaniment(dish: Pick<DishEntry, 'parts' | 'swap'>, mention: Mention): void {
    const origin = mention.field.kind === 'name' ? 'named' : 'side';
    const limit = origin === 'named' ? ACCOMPANIMENT_KCAL.name : ACCOMPANIMENT_KCAL.side;
    const scale = Math.min(1, limit / totalKcal(itemsOf(dish.parts, origin)));
    // The red curry that a fish is served with has no chicken in it.
    this.items.push(
      ...itemsOf(dish.parts, origin, scale).filter(({ food }) => mention.zone === 'head' || food.id !== dish.swap),
    );
    this.dropUsualSides();
  }

  replaceMeat(by: Mention): void {
    const vegetable = this.items.find(({ food }) => food.id === by.term.foodId);
    const meat = this.items.find(({ food }) => isCentrepiece(food) && isMeat(food));
    if (!vegetable || !meat) return;
    this.swapped = { food: meat.food, by };
    vegetable.grams = Math.max(vegetable.grams, meat.grams);
    this.items = this.items.filter((item) => item !== meat);
  }

  /** A plate that stands for a whole course gives up its rice or bread once the menu names another. */
  dropPlainBase(): void {
    if (this.items.some((item) => item.stated && isStarch(item)))
      this.items = this.items.filter((item) => item.stated || !isStarch(item));
  }

  dropUsualSides(goes: (item: PlateItem) => boolean = () => true): void {
    this.items = this.items.filter((item) => item.origin !== 'usualSide' || !goes(item));
  }

  /** Where no meat is named, what the name does give takes its place: "vegetable korma", "egg sandwich". */
  fillVacancy(mentions: readonly Mention[], isFullList: boolean): void {
    const { generic, family } = this.identity;
    const { vacancy } = this;
    if (!vacancy) return;
    const named = mentions.filter(
      ({ term, zone, field }) => term.foodId && zone !== 'side' && (generic || field.kind === 'name'),
    );
    const fillingRoles =
      (generic || family === 'curry') && (family ? !MEAT_FAMILIES.has(family) : isFullList)
        ? ['protein', 'cheese', 'vegetable']
        : [];
    const [filling] = [
      ...named.filter(({ term, field }) => field.kind === 'name' && term.foodId === 'vegetables'),
      ...fillingRoles.flatMap((role) =>
        named.filter((mention) => foodOf(mention)!.role === role && foodOf(mention)!.grams >= 20),
      ),
    ];
    const item = filling && this.items.find((other) => other.food.id === filling.term.foodId && other !== vacancy);
    if (!item) return;
    this.swapped = { food: vacancy.food, by: filling };
    item.grams = Math.max(item.grams, Math.min(vacancy.grams, 2 * item.food.grams));
    this.items = this.items.filter((other) => other !== vacancy);
  }

  /** Takes off what a mention rules out, unless the menu names it elsewhere or nothing would be left. */
  remove(mention: Mention): void {
    const food = foodOf(mention);
    const { term, words } = mention;
    const coversKind = food && (food.id === kindOf(food) || food.role === 'base');
    const dropsSides =
      term.family === 'side' || term.style === 'side' || food?.role === 'side' || food?.role === 'base';
    const goes = (item: PlateItem) =>
      item.food === food ||
      (coversKind && kindOf(item.food) === kindOf(food)) ||
      (words === 'sauce' && item.food.role === 'sauce') ||
      (dropsSides && item.origin === 'usualSide');
    const left = this.items.filter((item) => item.stated || !goes(item));
    if (left.length > 0) this.items = left;
  }
}
