import { estimateSeen } from '@menu-calories/food';
import { logit } from './vectors';
import type { Sight } from './vocabulary';

export interface Neighbours {
  /** Foods that lie beside the main one, clearest first. */
  beside: string[];
  /** Foods that a part of the picture resembles, too weakly to be counted. */
  glimpsed: string[];
}

/** The logit at which a window may show a food, and the logit at which it is counted. */
const GLIMPSED = -4;
const SEEN = -3;
/** A simple food takes a window from a dish that leads it by less, as "Side salad" does from "Salad". */
const TIE = 1;
/** How far one food must lead another in some window to have a place of its own. */
const APART = 7;
/** Windows overlap, so a food that is really there shows in more than one. */
const MIN_WINDOWS = 2;
const MAX_BESIDE = 3;

/** Looks in each window of the picture for a simple food that is not the main one. */
export function findNeighbours(windows: Float32Array[], main: Sight, foods: readonly Sight[]): Neighbours {
  const common = foods.filter(({ kind }) => kind !== 'rare');
  const scores = new Map([main, ...common].map((sight) => [sight, windows.map((view) => logit(view, sight.vector))]));
  const scoreAt = (sight: Sight, window: number): number => scores.get(sight)![window];
  const bestAt = (sights: Sight[], window: number): Sight =>
    sights.reduce((a, b) => (scoreAt(b, window) > scoreAt(a, window) ? b : a));
  const standsOut = (sight: Sight, from: Sight): boolean =>
    windows.some((_, at) => scoreAt(sight, at) >= GLIMPSED && scoreAt(sight, at) - scoreAt(from, at) >= APART);

  const plateFoods = common.filter(({ kind }) => kind === 'plateFood');
  const sightings = windows
    .flatMap((_, window) => {
      const sight = bestAt(plateFoods, window);
      const score = scoreAt(sight, window);
      const wins = score >= GLIMPSED && score >= scoreAt(bestAt(common, window), window) - TIE;
      return wins && sight !== main ? { sight, score } : [];
    })
    .sort((a, b) => b.score - a.score);

  const found = [main];
  for (const { sight, score } of sightings) {
    if (score < SEEN || found.length > MAX_BESIDE) break;
    if (sightings.filter((other) => other.sight === sight).length < MIN_WINDOWS) continue;
    // Two foods each have a place of their own. Two names for one food rise and fall together.
    const isApart = (other: Sight): boolean => standsOut(sight, other) && standsOut(other, sight);
    if (found.every((other) => isApart(other) && !isPartOf(sight, other))) found.push(sight);
  }
  const unsure = sightings.flatMap(({ sight }) => (found.includes(sight) ? [] : sight.name));
  return { beside: found.slice(1).map(({ name }) => name), glimpsed: [...new Set(unsure)] };
}

/** The egg of a full breakfast is already counted in its recipe. */
function isPartOf(food: Sight, dish: Sight): boolean {
  const [{ ingredientId }] = estimateSeen(food.name).plate.toSorted((a, b) => b.grams - a.grams);
  return estimateSeen(dish.name).plate.some((part) => part.ingredientId === ingredientId);
}
