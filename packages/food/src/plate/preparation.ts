import type { ExclusionKey } from '@menu-calories/core';
import { getFood } from '../foods';
import { isFoodMention, present, type ItemReading, type Mention } from '../text/mentions';
import { STYLES, type StyleId } from '../words/styles';
import { foodOf } from './head';
import type { Identity } from './identify';
import { isCentrepiece, isCoating, isMeat, kindOf } from './kinds';
import { isSide, itemsOf, mainProtein, type PlateItem } from './plate';

/** Sizes that a heading or a description can give to the whole dish. */
const MENU_WIDE = new Set<StyleId | undefined>(['kids', 'senior', 'lunch', 'light', 'family']);

const foodAfter = ({ field, at, clause }: Mention) =>
  field.mentions.slice(at + 1, at + 4).find((later) => later.clause === clause && isFoodMention(later));

/** The sizes and ways of cooking that apply to the dish itself, not to something served with it. */
export function findStyles({ name, description, section }: ItemReading, { head }: Identity): StyleId[] {
  const inName = present(name).filter((mention) => {
    const isMeasure =
      name.mentions[mention.at + 1]?.term.unit === 'pound' || name.mentions[mention.at + 1]?.words === 'dozen';
    const afterAnd =
      head?.mention.field === name && mention.at > head.mention.at && name.mentions[mention.at - 1].term.link === 'and';
    return (
      !isMeasure &&
      !head?.used.includes(mention) &&
      ((mention.zone === 'head' && !afterAnd) ||
        (!foodAfter(mention) && (mention.term.style !== 'side' || name.mentions[mention.at - 1].words === ',')))
    );
  });
  const inDescription = present(description).filter((mention) => {
    const { style } = mention.term;
    if (!style || mention.zone === 'side') return false;
    if (MENU_WIDE.has(style))
      return description.mentions[mention.at - 1]?.clause !== mention.clause ||
        /^[,.]$/.test(description.mentions[mention.at - 1].words)
        ? style !== 'light'
        : false;
    const food = foodAfter(mention);
    return (style === 'fried' || style === 'crusted') && Boolean(food?.term.foodId && isCentrepiece(foodOf(food)!));
  });
  const inSection = present(section).filter(({ term }) => MENU_WIDE.has(term.style));
  const styles = new Set([...inName, ...inDescription, ...inSection].flatMap(({ term }) => term.style ?? []));
  if (
    hasFraction(
      name.tokens.map((token) => token.text),
      '2',
    )
  )
    styles.add('half');
  return [...styles];
}

function hasFraction(words: readonly string[], denominator: string): boolean {
  return words.some(
    (word, i) =>
      word === '1' && words[i + 1] === '/' && words[i + 2] === denominator && !/^(?:lb|pound)/.test(words[i + 3] ?? ''),
  );
}

const canBeCoated = ({ food }: PlateItem) => isCentrepiece(food) || food.role === 'vegetable' || food.role === 'cheese';

/** Adds what the way of cooking brings, such as a fried coating, and scales the portion by the size words. */
export function prepare(items: PlateItem[], styles: readonly StyleId[], { basis, generic }: Identity): PlateItem[] {
  let plate = items;
  const isPlain = generic || basis !== 'dish';
  if (styles.includes('grilled') && !styles.includes('fried')) {
    plate = plate.filter((item) => item.stated || kindOf(item.food) !== 'breading');
  }
  if (styles.includes('only') && plate.some((item) => !isSide(item)))
    plate = plate.filter((item) => item.origin !== 'usualSide');
  for (const id of styles) {
    const own = plate.filter((item) => !isSide(item));
    for (const addition of itemsOf(STYLES[id].adds, 'preparation')) {
      const has = own.some(
        (item) => kindOf(item.food) === kindOf(addition.food) || item.food.madeOf.has(addition.food.id),
      );
      const coats = isCoating(addition.food);
      if (
        has ||
        (coats &&
          (own.some((item) => isCoating(item.food)) ||
            !own.some((item) => canBeCoated(item) && (item.stated || isPlain))))
      )
        continue;
      plate = [...plate, addition];
    }
  }
  const portion = styles.reduce((product, id) => product * (STYLES[id].portion ?? 1), 1);
  const protein = styles.reduce((product, id) => product * (STYLES[id].protein ?? 1), 1);
  const main = mainProtein(plate);
  for (const item of plate) {
    if (!item.measured)
      item.grams *= Math.min(2.2, Math.max(0.3, portion)) * (item === main ? Math.min(2.2, protein) : 1);
  }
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
