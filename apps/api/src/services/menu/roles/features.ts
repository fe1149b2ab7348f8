import { assessFoodText, sectionCourse } from '@menu-calories/food';
import { gapBetween, priceCountOf, type Fragment } from '../layout/fragment';
import { gapBefore, walk } from '../layout/neighbours';
import type { Rows } from '../layout/rows';
import { median, share } from '../statistics';
import { readCalories } from '../text/calories';
import { ANY_PRICE } from '../text/figures';
import {
  ADD_ON,
  DESCRIBES,
  ENDS_IN_LINK,
  SHOWCASE,
  SIZE_WORDS,
  SMALL_PRINT,
  STARTS_WITH_LINK,
  TOTALS,
} from '../text/vocabulary';
import { averageLook, contrast, CONTRAST_WIDTH, countOf, likeness, lookOf, squash, type Look } from './look';

/** What is known of a fragment before any role is guessed. Changing a feature means training the line model again. */
export interface Profile {
  fragment: Fragment;
  look: Look;
  /** The fragments nearby that are set like this one, each with its likeness. */
  peers: { index: number; weight: number }[];
  features: number[];
}

const PEER_SEARCH = 45;

export function toNumbers(values: readonly unknown[]): number[] {
  return values.map((value) => (typeof value === 'number' ? value : value ? 1 : 0));
}

export function zeros(count: number): number[] {
  return new Array<number>(count).fill(0);
}

function wordFeatures(fragment: Fragment, look: Look): number[] {
  const { text, folded, tail } = fragment;
  const food = assessFoodText(text);
  const length = text.length * (1 + 2 * look.han);
  const brackets = countOf(text, /\(/g) - countOf(text, /\)/g);
  const prices = priceCountOf(fragment);
  return toNumbers([
    squash(length, 14),
    squash(length, 45),
    squash(countOf(text, / /g), 4),
    look.upper,
    look.title,
    look.han,
    /^\p{Ll}/u.test(text),
    text.startsWith('('),
    text.endsWith(')'),
    brackets > 0,
    brackets < 0,
    squash(countOf(text, /[,|·;]| \/ /g), 1.5),
    /^[^,]{3,} ?(?:[(:|]| -|- )/.test(text),
    tail.startsWith(','),
    /^\.(?! ?[.\d])/.test(tail),
    ENDS_IN_LINK.test(folded) || /^ ?[&+/]\s*$/.test(tail),
    STARTS_WITH_LINK.test(folded) || /^&/.test(fragment.raw),
    DESCRIBES.test(folded),
    ADD_ON.test(folded),
    SIZE_WORDS.test(folded),
    SMALL_PRINT.test(folded),
    TOTALS.test(folded),
    /\d/.test(text),
    ANY_PRICE.test(text),
    /[^s]s$/.test(folded),
    food.foodShare,
    food.namesDish,
    food.namesIngredient,
    length < 28 && (sectionCourse(text) !== undefined || SHOWCASE.test(folded)),
    squash(2 * share(fragment.letters, (letter) => letter.confidence < 0.7), 1),
    fragment.numbered,
    fragment.bulleted,
    prices > 0,
    prices > 1,
    fragment.inlinePrices > 0,
    fragment.figuresBelow.some((figure) => figure.priceCount),
    fragment.codes.length > 0 || readCalories(tail) !== undefined,
  ]);
}

const PAIR_WIDTH = 10;

/** How two stacked fragments sit: spacing, alignment, and whether the lower one's first word had to wrap. */
function pairFeatures(upper: Fragment, lower: Fragment, usualGap: number): number[] {
  const height = Math.min(upper.height, lower.height);
  const gap = gapBetween(upper, lower);
  const column = [...walk(upper, 'above', 5), ...walk(lower, 'below', 5)].filter(
    (row) => Math.abs(row.left - upper.left) < 12 * height,
  );
  const columnWidth = Math.max(...column.map((row) => row.right - row.left));
  const firstWord = lower.letters[(lower.text + ' ').indexOf(' ') - 1].x - lower.left + height;
  return [
    1,
    squash(gap, 1.2),
    squash(gap, 5),
    squash(gap - usualGap, 0.6),
    squash(lower.left - upper.left, 2 * height),
    squash(Math.abs(lower.outerLeft - upper.outerLeft), 1.5 * height),
    squash(Math.abs(lower.outerLeft + lower.outerRight - upper.outerLeft - upper.outerRight), 3 * height),
    squash(Math.log((lower.right - lower.left) / (upper.right - upper.left)), 1),
    squash(columnWidth - (upper.right - upper.left) - firstWord, 5 * height),
    squash(Math.max(...column.map((row) => row.outerRight)) - upper.right - firstWord, 8 * height),
  ];
}

/** How much wider the space above a fragment is than the spaces next to it. */
function rhythmFeatures(fragment: Fragment): number[] {
  const step = (lower?: Fragment, upper?: Fragment): number | undefined => lower && upper && lower.y - upper.y;
  const { above, below } = fragment;
  const [higher, over, under, lower] = [
    step(above, above?.above),
    step(fragment, above),
    step(below, fragment),
    step(below?.below, below),
  ];
  const ratio = (a?: number, b?: number): number => (a && b ? squash(Math.log(a / b), 0.4) : 0);
  return [ratio(over, under), ratio(over, higher), ratio(under, lower)];
}

export function profilePage(rows: Rows<Fragment>): Profile[] {
  const fragments = rows.all;
  const indexOf = new Map(fragments.map((fragment, index) => [fragment, index]));
  const looks = fragments.map((fragment) => lookOf(fragment.letters, fragment.height));
  const words = fragments.map((fragment, index) => wordFeatures(fragment, looks[index]));
  const bodyLook = averageLook(
    looks,
    fragments.map((fragment) => fragment.text.length),
  );
  const priced = fragments.map((fragment) => Math.min(1, priceCountOf(fragment)));
  const pricedLook = averageLook(
    looks,
    priced.map((weight) => weight + 0.02),
  );
  const pricedShare = share(priced, Boolean);
  const usualGap = median(
    fragments.flatMap((fragment) => (fragment.above ? [gapBetween(fragment.above, fragment)] : [])),
  );
  const [top, bottom] = [fragments[0]?.y, fragments.at(-1)?.y ?? 0];

  return fragments.map((fragment, index) => {
    const look = looks[index];
    const near = rows
      .nearest(fragment.y, PEER_SEARCH)
      .filter((other) => other !== fragment)
      .map((other) => indexOf.get(other)!);
    const peers = near
      .map((at) => ({ index: at, weight: likeness(look, looks[at]) }))
      .filter(({ weight }) => weight > 0.05);
    const peerWeight = peers.reduce((total, { weight }) => total + weight, 0);
    const neighbour = (other: Fragment | undefined): number[] => {
      if (!other) return zeros(PAIR_WIDTH + CONTRAST_WIDTH + words[index].length);
      const at = indexOf.get(other)!;
      const pair =
        other.y < fragment.y ? pairFeatures(other, fragment, usualGap) : pairFeatures(fragment, other, usualGap);
      return [...pair, ...contrast(look, looks[at]), ...words[at]];
    };
    const features = [
      ...words[index],
      ...neighbour(fragment.above),
      ...neighbour(fragment.below),
      ...words[index].map(
        (_, feature) =>
          peers.reduce((total, peer) => total + peer.weight * words[peer.index][feature], 0) / (peerWeight + 0.3),
      ),
      ...contrast(look, bodyLook),
      ...contrast(look, pricedLook),
      ...rhythmFeatures(fragment),
      squash(peerWeight, 4),
      peerWeight / (near.length + 1),
      share(near, (at) => looks[at].height < look.height - 0.1),
      share(near, (at) => looks[at].height > look.height + 0.1),
      pricedShare,
      1 - squash(fragment.y - top, 5 * Math.exp(bodyLook.height)),
      1 - squash(bottom - fragment.y, 5 * Math.exp(bodyLook.height)),
      1 - squash(Math.max(0, gapBefore(fragment)), 3),
      fragment.after ? 1 - squash(Math.max(0, gapBefore(fragment.after)), 3) : 0,
      fragment.before && priceCountOf(fragment.before) ? 1 : 0,
      squash(fragments.length, 25),
    ];
    return { fragment, look, peers, features };
  });
}
