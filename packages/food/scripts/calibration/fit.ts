import type { Draft } from '../../src/draft';
import { kcalOf } from '../../src/plate/plate';
import {
  itemTraits,
  takesProteinFactor,
  takesSharedFactors,
  type PortionFactors,
  type Traits,
} from '../../src/plate/portions';
import { groupBy, type PublishedDish } from './table';

export interface Example {
  published: PublishedDish;
  draft: Draft;
}

export const FIT_SETTINGS = {
  /** A trait seen at fewer restaurants says more about them than about the dish. */
  minRestaurants: 4,
  /** How hard each factor is pulled towards 1. */
  shrinkage: 14,
  proteinShrinkage: 6,
  /** The log error beyond which a row, often a single piece or a party tray, stops pulling harder. */
  outlier: 0.4,
  /** Rows of one dish at one restaurant share their weight by this power of their number. */
  repeats: 0.5,
  steps: 100,
  learningRate: 0.03,
  /** Factors nearer to 1 than this are left out. */
  negligible: 0.015,
  /** How much more freely a restaurant's own habits vary than other traits. */
  habits: 1.5,
};

/** Traits as places in the vector of log factors. The protein factor follows at the next place. */
type Slots = { slot: number; strength: number }[];

function commonTraits(examples: readonly Example[]): string[] {
  const restaurants = new Map<string, Set<string>>();
  for (const { published, draft } of examples) {
    for (const [trait] of [...draft.traits.shared, ...draft.items.flatMap((item) => itemTraits(item, draft.traits))]) {
      if (!restaurants.has(trait)) restaurants.set(trait, new Set());
      restaurants.get(trait)!.add(published.restaurant);
    }
  }
  return [...restaurants]
    .flatMap(([trait, seenAt]) => (seenAt.size >= FIT_SETTINGS.minRestaurants ? trait : []))
    .sort();
}

/** Forty variants of one chain's wings count for less than wings at forty chains. */
function weighRows(examples: readonly Example[]): [Example, number][] {
  const groups = groupBy(examples, ({ published, draft }) => `${published.restaurant}/${draft.identity.entry.name}`);
  return groups.flatMap((group) =>
    group.map((example): [Example, number] => [example, group.length ** -FIT_SETTINGS.repeats]),
  );
}

/** The slope of a Cauchy loss of the log ratio. */
function pull(got: number, published: number): number {
  if (!(published > 0 && got > 0)) return 0;
  const error = Math.log(got / published);
  return error / (1 + (error / FIT_SETTINGS.outlier) ** 2) / got;
}

/** Adam, with a learning rate that falls to nothing. */
function minimise(size: number, addGradient: (at: Float64Array, gradient: Float64Array) => void): Float64Array {
  const { steps, learningRate } = FIT_SETTINGS;
  const [at, gradient, mean, variance] = Array.from({ length: 4 }, () => new Float64Array(size));
  for (let step = 1; step <= steps; step++) {
    addGradient(at, gradient.fill(0));
    const rate = learningRate * (1 - step / (steps + 1));
    gradient.forEach((slope, i) => {
      mean[i] = 0.9 * mean[i] + 0.1 * slope;
      variance[i] = 0.99 * variance[i] + 0.01 * slope ** 2;
      at[i] -= (rate * mean[i]) / (1 - 0.9 ** step) / (Math.sqrt(variance[i] / (1 - 0.99 ** step)) + 1e-8);
    });
  }
  return at;
}

/**
 * Finds the factors that bring the plates' calories and protein closest to the published ones. Each restaurant's
 * habits (large plates, sides left out of its figures) get factors too, which are then dropped, so that they do not
 * leak into those of the dishes that it happens to serve.
 */
export function fitPortions(all: readonly Example[]): PortionFactors {
  const examples = all.filter(({ draft }) => draft.traits.calibrated);
  const { shrinkage, proteinShrinkage, negligible, habits } = FIT_SETTINGS;
  const traits = commonTraits(examples);
  const slots = new Map(traits.map((trait, i) => [trait, 2 * i]));
  const slotsOf = (found: Traits): Slots =>
    found.flatMap(([name, strength]) => (slots.has(name) ? { slot: slots.get(name)!, strength } : []));
  const habit = (name: string, strength: number) => ({
    slot: slots.get(name) ?? slots.set(name, 2 * slots.size).get(name)!,
    strength,
  });
  const rows = weighRows(examples).map(([{ published, draft }, importance]) => ({
    published,
    importance,
    shared: [
      ...slotsOf(draft.traits.shared),
      habit(`at ${published.restaurant}`, habits / 2),
      habit(`at ${published.restaurant} ${draft.traits.kind}`, habits / 2),
    ],
    parts: draft.items.map((item) => ({
      kcal: kcalOf(item),
      protein: (item.food.per100g.protein * item.grams) / 100,
      own: [
        ...slotsOf(itemTraits(item, draft.traits)),
        ...(item.origin === 'usualSide' ? [habit(`sides at ${published.restaurant}`, habits)] : []),
      ],
      takesShared: takesSharedFactors(item),
      columns: takesProteinFactor(item) ? 2 : 1,
      factor: 1,
    })),
  }));

  const logFactors = minimise(2 * slots.size, (at, gradient) => {
    const sum = (found: Slots, column: number) =>
      found.reduce((total, { slot, strength }) => total + at[slot + column] * strength, 0);
    const push = (found: Slots, column: number, slope: number) =>
      found.forEach(({ slot, strength }) => (gradient[slot + column] += slope * strength));
    at.forEach((value, i) => (gradient[i] = (i % 2 ? proteinShrinkage : shrinkage) * value));
    for (const { published, importance, shared, parts } of rows) {
      const sharedSums = [sum(shared, 0), sum(shared, 1)];
      let kcal = 0;
      let protein = 0;
      for (const part of parts) {
        let logFactor = 0;
        for (let column = 0; column < part.columns; column++)
          logFactor += sum(part.own, column) + (part.takesShared ? sharedSums[column] : 0);
        part.factor = Math.exp(logFactor);
        kcal += part.kcal * part.factor;
        protein += part.protein * part.factor;
      }
      const pulls = { kcal: pull(kcal, published.kcal), protein: pull(protein, published.protein) };
      const sharedSlopes = [0, 0];
      for (const part of parts) {
        const slope = importance * part.factor * (pulls.kcal * part.kcal + pulls.protein * part.protein);
        for (let column = 0; column < part.columns; column++) {
          push(part.own, column, slope);
          if (part.takesShared) sharedSlopes[column] += slope;
        }
      }
      sharedSlopes.forEach((slope, column) => push(shared, column, slope));
    }
  });

  const factorAt = (slot: number) =>
    Math.abs(logFactors[slot]) < negligible ? 1 : Number(Math.exp(logFactors[slot]).toFixed(2));
  const pairs = traits.map((trait, i) => [trait, [factorAt(2 * i), factorAt(2 * i + 1)]] as const);
  return new Map(pairs.filter(([, pair]) => pair.some((factor) => factor !== 1)));
}
