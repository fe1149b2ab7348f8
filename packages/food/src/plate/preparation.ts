import type { ExclusionKey } from '@menu-calories/core';
import { getFood } from '../foods';
import { isFoodMention, present, type ItemReading, type Mention } from '../text/mentions';
import { STYLES, type StyleId } from '../words/styles';
import { namesCentrepiece, type Head } from './head';
import type { Identity } from './identify';
import { isCentrepiece, isCoating, isMeat, kindOf, withoutCoating } from './kinds';
import { isSide, itemsOf, mainProtein, type PlateItem } from './plate';

/** Sizes that a heading or a description can give to the whole dish. */
const MENU_WIDE = new Set<StyleId | undefined>(['kids', 'senior', 'lunch', 'light', 'family']);
const PORTION_LIMITS = { min: 0.3, max: 2.2 };

const foodAfter = ({ field, at, clause }: Mention) =>
  field.mentions.slice(at + 1, at + 4).find((later) => later.clause === clause && isFoodMention(later));

/** In "burger and small fries" the size is that of the fries. */
function describesDishInName(mention: Mention, head?: Head): boolean {
  const { field, at, zone, term } = mention;
  const [previous, next] = [field.mentions[at - 1], field.mentions[at + 1]];
  if (next?.term.unit === 'pound' || next?.words === 'dozen' || head?.used.includes(mention)) return false;
  const startsSecondDish = head?.mention.field === field && at > head.mention.at && previous.term.link === 'and';
  if (zone === 'head' && !startsSecondDish) return true;
  return !foodAfter(mention) && (term.style !== 'side' || previous?.words === ',');
}

function describesDishInDescription(mention: Mention): boolean {
  const {
    field,
    at,
    zone,
    term: { style },
  } = mention;
  if (zone === 'side' || style === 'light') return false;
  if (MENU_WIDE.has(style)) return at === 0 || /^[,.]$/.test(field.mentions[at - 1].words);
  const food = foodAfter(mention);
  return (style === 'fried' || style === 'crusted') && food !== undefined && namesCentrepiece(food);
}

/** The sizes and ways of cooking that apply to the dish itself, not to something served with it. */
export function findStyles({ name, description, section }: ItemReading, { head }: Identity): StyleId[] {
  const mentions = [
    ...present(name).filter((mention) => mention.term.style && describesDishInName(mention, head)),
    ...present(description).filter((mention) => mention.term.style && describesDishInDescription(mention)),
    ...present(section).filter(({ term }) => MENU_WIDE.has(term.style)),
  ];
  const styles = new Set(mentions.map(({ term }) => term.style!));
  if (/\b1 \/ 2(?! lb| pound)\b/.test(name.tokens.map(({ text }) => text).join(' '))) styles.add('half');
  return [...styles];
}

const canBeCoated = ({ food }: PlateItem) => isCentrepiece(food) || food.role === 'vegetable' || food.role === 'cheese';

function isNeeded({ food }: PlateItem, own: readonly PlateItem[], { basis, generic }: Identity): boolean {
  if (own.some((item) => kindOf(item.food) === kindOf(food) || item.food.madeOf.has(food.id))) return false;
  if (!isCoating(food)) return true;
  return (
    !own.some((item) => isCoating(item.food)) &&
    own.some((item) => canBeCoated(item) && (item.stated || generic || basis !== 'dish'))
  );
}

/** Adds what the way of cooking brings, such as a fried coating, and scales the portion by the size words. */
export function prepare(items: PlateItem[], styles: readonly StyleId[], identity: Identity): PlateItem[] {
  let plate = items;
  if (styles.includes('grilled') && !styles.includes('fried')) {
    plate = plate
      .filter((item) => item.stated || kindOf(item.food) !== 'breading')
      .map((item) => ({ ...item, ...withoutCoating(item.food, item.grams) }));
  }
  if (styles.includes('only') && plate.some((item) => !isSide(item))) {
    plate = plate.filter((item) => item.origin !== 'usualSide');
  }
  for (const id of styles) {
    const own = plate.filter((item) => !isSide(item));
    plate = [
      ...plate,
      ...itemsOf(STYLES[id].adds, 'preparation').filter((addition) => isNeeded(addition, own, identity)),
    ];
  }
  const scaleOf = (measure: 'portion' | 'protein') => {
    const product = styles.reduce((scale, id) => scale * (STYLES[id][measure] ?? 1), 1);
    return Math.min(PORTION_LIMITS.max, Math.max(PORTION_LIMITS.min, product));
  };
  const main = mainProtein(plate);
  for (const item of plate.filter(({ measured }) => !measured))
    item.grams *= scaleOf('portion') * (item === main ? scaleOf('protein') : 1);
  return plate;
}

/** A dish that is marked vegan or vegetarian is not shown with the meat or cheese of its usual recipe. */
export function followDiet(items: PlateItem[], ruledOut: ReadonlySet<ExclusionKey>): PlateItem[] {
  const meatless = ruledOut.has('pork') && ruledOut.has('seafood');
  const plate = items.flatMap((item) => {
    const { food } = item;
    if (meatless && isMeat(food))
      return food.role === 'protein'
        ? { ...item, food: getFood(isCentrepiece(food) && !item.stated ? 'tofu' : 'plantMeat') }
        : [];
    if (!ruledOut.has('dairy') || !food.contains.includes('dairy')) return item;
    const instead = { cheese: 'veganCheese', cookingFat: 'oil', liquid: 'oatMilk' }[food.role as string];
    return instead ? { ...item, food: getFood(instead) } : item;
  });
  return plate.length > 0 ? plate : items;
}
