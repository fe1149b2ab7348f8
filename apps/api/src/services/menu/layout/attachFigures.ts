import { minBy, share } from '../statistics';
import { ANY_PRICE, NUMBER_AT_START } from '../text/figures';
import { gapBetween, priceCountOf, type Figure, type Fragment } from './fragment';
import { Rows } from './rows';
import { leftOf, sliceRun } from './run';

const ITEM_NUMBER = /^[A-Z#]? ?(\d{1,3}) ?[a-zA-Z]?([.)])?$/;
const LONE_DIGIT = /^ ?\d[ .]*$/;
const SAME_ROW = 0.8;

interface Numbered {
  y: number;
  x: number;
  height: number;
  value: number;
}

/** Item numbers count up down a column; prices and quantities seldom do. */
function countsAlong(number: Numbered, numbers: Rows<Numbered>): boolean {
  const column = numbers
    .around(number.y, 22 * number.height)
    .filter((other) => other !== number && Math.abs(other.x - number.x) < 2.5 * number.height);
  const inStep = column.filter((other) => (other.value - number.value) * (other.y - number.y) > 0);
  const within = (step: number): boolean => inStep.some((other) => Math.abs(other.value - number.value) <= step);
  return within(1) ? inStep.length >= 0.5 * column.length : within(10) && inStep.length >= Math.max(3, column.length);
}

function sharesRow(fragment: Fragment, figure: Figure): boolean {
  return Math.abs(fragment.y - figure.y) < SAME_ROW * Math.max(fragment.height, figure.height);
}

function findFragmentAfter(figure: Figure, rows: Rows<Fragment>, reach: number): Fragment | undefined {
  const gap = (fragment: Fragment): number => (fragment.outerLeft - figure.right) / figure.height;
  const near = rows
    .around(figure.y, 2 * figure.height)
    .filter((fragment) => sharesRow(fragment, figure) && gap(fragment) > -1 && gap(fragment) < reach);
  return minBy(near, (fragment) => Math.abs(fragment.y - figure.y));
}

function findFragmentBefore(figure: Figure, rows: Rows<Fragment>): Fragment | undefined {
  const near = rows.around(figure.y, 3.5 * figure.height);
  const onRow = near.filter(
    (fragment) => sharesRow(fragment, figure) && fragment.right < figure.right && fragment.left < figure.left,
  );
  const nearest = minBy(onRow, (fragment) => -fragment.right);
  if (!nearest) return undefined;
  const owner = minBy(
    onRow.filter((fragment) => fragment.right > nearest.left),
    (fragment) => Math.abs(fragment.y - figure.y),
  )!;
  const inBetween = near.filter(
    (fragment) =>
      fragment.left > owner.right + figure.height &&
      fragment.right < figure.right + figure.height &&
      fragment.text.length > 8,
  );
  return inBetween.length >= 2 ? undefined : owner;
}

export function findFragmentOver(figure: Figure, rows: Rows<Fragment>, reach: number): Fragment | undefined {
  const over = rows.between(figure.y - reach * figure.height, figure.y - figure.height / 2);
  return over.findLast((fragment) => fragment.left < figure.right && fragment.right > figure.left);
}

/** The price of a tile starts under its name. A column of a grid may too, but more figures follow it down. */
function isTilePrice(figure: Figure, rows: Rows<Fragment>, figures: Rows<Figure>): boolean {
  const over = findFragmentOver(figure, rows, 3);
  const stacked = figures
    .around(figure.y, 4 * figure.height)
    .some((other) => other !== figure && other.left < figure.right && other.right > figure.left);
  return over !== undefined && Math.abs(over.left - figure.left) < figure.height && !stacked;
}

function takeLeadingNumber(fragment: Fragment): void {
  const words = sliceRun(fragment, NUMBER_AT_START.exec(fragment.text)![0].length);
  const cut = fragment.text.length - words.letters.length;
  Object.assign(fragment, {
    letters: words.letters,
    text: fragment.text.slice(cut),
    folded: fragment.folded.slice(cut),
    left: leftOf(words),
    numbered: true,
  });
}

/** Among prices such as "$9.50", a lone digit is a count or a misread icon. */
function discountLoneDigits(fragments: readonly Fragment[], figures: readonly Figure[]): void {
  const numbers = [...figures.map(({ text }) => text), ...fragments.map(({ tail }) => tail)].filter((text) =>
    /\d/.test(text),
  );
  if (share(numbers, (text) => ANY_PRICE.test(text)) <= 0.5) return;
  for (const figure of figures) if (LONE_DIGIT.test(figure.text)) figure.priceCount = 0;
  for (const fragment of fragments) if (LONE_DIGIT.test(fragment.tail)) fragment.inlinePrices = 0;
}

/** Gives each item number, price and mark that stands alone to the words that it belongs to. */
export function attachFigures(fragments: readonly Fragment[], figures: readonly Figure[]): void {
  const rows = new Rows(fragments);
  const numberOf = new Map<Fragment | Figure, Numbered>();
  const note = (piece: Fragment | Figure, x: number, digits?: string): void => {
    if (digits) numberOf.set(piece, { x, y: piece.y, height: piece.height, value: Number(digits) });
  };
  for (const figure of figures) note(figure, figure.left, ITEM_NUMBER.exec(figure.text)?.[1]);
  for (const fragment of fragments)
    note(
      fragment,
      fragment.outerLeft,
      fragment.numbered ? /\d+/.exec(fragment.raw)?.[0] : NUMBER_AT_START.exec(fragment.text)?.[1],
    );
  const numbers = new Rows([...numberOf.values()]);
  const counts = (piece: Fragment | Figure): boolean =>
    numberOf.has(piece) && countsAlong(numberOf.get(piece)!, numbers);

  for (const fragment of fragments) if (!fragment.numbered && counts(fragment)) takeLeadingNumber(fragment);

  discountLoneDigits(fragments, figures);
  const figureRows = new Rows(figures);

  for (const figure of figures.toSorted((a, b) => a.left - b.left)) {
    const before = isTilePrice(figure, rows, figureRows) ? undefined : findFragmentBefore(figure, rows);
    const after = findFragmentAfter(figure, rows, 3.5);
    const label = ITEM_NUMBER.exec(figure.text);
    if (
      after &&
      label &&
      (label[2] ||
        counts(figure) ||
        !before ||
        (priceCountOf(before) && figure.left - before.outerRight > after.outerLeft - figure.right))
    ) {
      Object.assign(after, { numbered: true, outerLeft: figure.left });
    } else if (before) {
      before.figuresBeside.push(figure);
      if (figure.priceCount) before.outerRight = Math.max(before.outerRight, figure.right);
    } else if (after && figure.priceCount && !findFragmentOver(figure, rows, 3)) {
      after.figuresBeside.push(figure);
    } else {
      const over =
        findFragmentOver(figure, rows, 6) ??
        minBy(
          rows.between(figure.y - 3 * figure.height, figure.y).filter((fragment) => fragment.left < figure.left),
          (fragment) => figure.left - fragment.right + 9 * (figure.y - fragment.y),
        );
      if (over && gapBetween(over, figure) < 5) over.figuresBelow.push(figure);
    }
  }
}
