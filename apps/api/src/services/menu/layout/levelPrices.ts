import { minBy, sum } from '../statistics';
import { Rows } from './rows';
import { leftOf, rightOf, textOf, type Run } from './run';

const MAX_SLOPE = 0.06;
const STEP = 0.003;
/** How much better the prices must line up, as a share of them, for the page to be turned. */
const CLEAR_GAIN = 0.3;

const centreOf = (run: Run): number => (leftOf(run) + rightOf(run)) / 2;

/**
 * Short names say little about a page's tilt, and a small error moves a far-off price to the next row.
 * This finds the further tilt, if any, that sets the prices level with the words before them.
 */
export function levelPrices(runs: Run[]): Run[] {
  const words = new Rows(runs.filter((run) => /\p{L}{3}|\p{Script=Han}/u.test(textOf(run.letters))));
  const prices = runs.filter((run) => /^\W?\d[\d.,]*\W{0,2}$/.test(textOf(run.letters)));
  const offsets = prices.map((price) =>
    words
      .around(price.y, 4 * price.height)
      .filter((word) => rightOf(word) < leftOf(price))
      .map((word) => ({
        across: (centreOf(price) - centreOf(word)) / price.height,
        down: (price.y - word.y) / price.height,
      })),
  );
  const levelness = (slope: number): number =>
    sum(
      offsets.map((pairs) =>
        Math.max(0, ...pairs.map(({ across, down }) => Math.exp(-(((down - slope * across) / 0.6) ** 2)))),
      ),
    );
  const slopes = Array.from({ length: (2 * MAX_SLOPE) / STEP + 1 }, (_, step) => step * STEP - MAX_SLOPE);
  const best = minBy(slopes, (slope) => -levelness(slope) * (1 - (0.15 * Math.abs(slope)) / MAX_SLOPE))!;
  if (prices.length < 2 || levelness(best) - levelness(0) < CLEAR_GAIN * prices.length) return runs;
  return runs.map((run) => ({ ...run, y: run.y - best * centreOf(run) }));
}
