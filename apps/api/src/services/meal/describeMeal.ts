import {
  EXCLUSION_KEYS,
  findExclusions,
  sumRanges,
  type Confidence,
  type Dish,
  type ExclusionKey,
  type MealResult,
} from '@menu-calories/core';
import { estimateSeen, nutrientsOf, toRanges, type DishEstimate } from '@menu-calories/food';
import type { Guess, Recognition } from './recognise';
import { OTHER_NAMES } from './vocabulary/names';

/** A photo shows no weight, so it never earns high confidence, and its ranges are wider than a menu's. */
const SPREAD = { medium: 0.5, low: 0.6 } satisfies Partial<Record<Confidence, number>>;
type PhotoConfidence = keyof typeof SPREAD;

/** How likely the best guess must be for medium confidence. */
const LIKELY = 0.5;
/** How likely it must be that the food is really something that holds an excluded food, for that to be possible. */
const WORTH_A_WARNING = 0.04;

export function describeMeal(recognition: Recognition, exclusions: readonly ExclusionKey[]): MealResult {
  const { guesses, rivals, beside, glimpsed } = recognition;
  const [best] = guesses;
  const confidence = best.probability >= LIKELY && beside.length === 0 ? 'medium' : 'low';
  const main = withDoubts(estimateSeen(best.name), guesses, glimpsed);
  // Picking a runner-up settles what the main food is, but not what lies around it.
  const runnersUp = rivals.map((name) => withDoubts(estimateSeen(name), [], glimpsed));
  const dishes = [main, ...beside.map(estimateSeen), ...runnersUp].map((estimate, index) =>
    toDish(estimate, `food-${index + 1}`, confidence, exclusions),
  );
  const items = dishes.slice(0, 1 + beside.length);
  return {
    items,
    alternatives: dishes.slice(items.length),
    ...sumRanges(items),
    confidence,
    // These stay true when the diner picks a runner-up, so they name no food.
    uncertainty: [
      `A photo does not show weight, so this is one usual serving${items.length > 1 ? ' of each food' : ''}`,
      'Oil, butter, sauce and fillings that are out of sight can add a lot',
      best.probability >= LIKELY
        ? 'Anything on the plate that is not named here is not counted'
        : 'Several foods look like this, and only what is named here is counted',
    ],
  };
}

const mayHold = ({ tags, possibleTags }: DishEstimate, key: ExclusionKey): boolean =>
  tags.includes(key) || possibleTags.includes(key);

/** A wrong guess must not hide an allergen: what the look-alikes hold, or a food half seen beside it, is possible. */
function withDoubts(estimate: DishEstimate, guesses: readonly Guess[], glimpsed: readonly string[]): DishEstimate {
  const others = guesses.map(({ name, probability }) => ({ food: estimateSeen(name), probability }));
  const nearby = glimpsed.map(estimateSeen);
  const doubted = { ...estimate, possibleTags: [...estimate.possibleTags], tagReasons: { ...estimate.tagReasons } };
  for (const key of EXCLUSION_KEYS.filter((key) => !mayHold(estimate, key))) {
    const holders = others.filter(({ food }) => mayHold(food, key));
    const likelihood = holders.reduce((sum, { probability }) => sum + probability, 0);
    const neighbour = nearby.find((food) => mayHold(food, key));
    if (likelihood >= WORTH_A_WARNING) doubted.tagReasons[key] = `it also looks like “${holders[0].food.name}”`;
    else if (neighbour) doubted.tagReasons[key] = `part of it looks like “${neighbour.name}”`;
    else continue;
    doubted.possibleTags.push(key);
  }
  return doubted;
}

function toDish(
  estimate: DishEstimate,
  id: string,
  confidence: PhotoConfidence,
  exclusions: readonly ExclusionKey[],
): Dish {
  const { name, plate } = estimate;
  return {
    ...estimate,
    ...toRanges(nutrientsOf(plate), SPREAD[confidence]),
    id,
    name: name in OTHER_NAMES ? `${name} (${OTHER_NAMES[name]})` : name,
    confidence,
    fitScore: null,
    excludedBy: findExclusions(estimate, exclusions),
  };
}
