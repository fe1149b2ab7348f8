import type { PlatePart } from '@menu-calories/core';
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
/** A food that trails a counted one by less than this in its window may be what is really there. */
const LOOK_ALIKE = 2;

interface Sighting {
  sight: Sight;
  score: number;
}

/** Looks in each window of the picture for a simple food that is not the main one. */
export function findNeighbours(views: Float32Array[], main: Sight, foods: readonly Sight[]): Neighbours {
  const candidates = foods.filter((sight) => sight.kind !== 'rare' || sight === main);
  const windows = views.map((view) =>
    candidates.map((sight) => ({ sight, score: logit(view, sight.vector) })).sort(byScore),
  );
  const sightings = windows
    .flatMap((window) => {
      const simple = window.find(({ sight }) => sight.kind === 'plateFood');
      return simple && simple.score >= Math.max(GLIMPSED, window[0].score - TIE) ? { ...simple, window } : [];
    })
    .sort(byScore);

  const found = [main];
  const glimpsed: Sighting[] = [...sightings, ...windows.map(([best]) => best).filter(({ score }) => score >= SEEN)];
  for (const { sight, score, window } of sightings) {
    if (score < SEEN || found.length > MAX_BESIDE) break;
    if (sightings.filter((other) => other.sight === sight).length < MIN_WINDOWS) continue;
    if (found.some((other) => !areApart(sight, other, windows) || isPartOf(sight, other))) continue;
    found.push(sight);
    glimpsed.push(...window.filter((other) => other.score >= score - LOOK_ALIKE));
  }
  return {
    beside: found.slice(1).map(({ name }) => name),
    glimpsed: [...new Set(glimpsed.flatMap(({ sight }) => (found.includes(sight) ? [] : sight.name)))],
  };
}

function byScore(a: Sighting, b: Sighting): number {
  return b.score - a.score;
}

/** Two foods each have a place of their own, while two names for one food rise and fall together. */
function areApart(a: Sight, b: Sight, windows: Sighting[][]): boolean {
  const scoreOf = (wanted: Sight, window: Sighting[]): number => window.find(({ sight }) => sight === wanted)!.score;
  const hasPlace = (sight: Sight, other: Sight): boolean =>
    windows.some((window) => scoreOf(sight, window) >= Math.max(GLIMPSED, scoreOf(other, window) + APART));
  return hasPlace(a, b) && hasPlace(b, a);
}

/** The fried egg on a bibimbap is already counted as the egg of its recipe. */
function isPartOf(food: Sight, dish: Sight): boolean {
  const nounOf = ({ name }: PlatePart): string | undefined => name.split(' ').at(-1);
  const [bulk] = estimateSeen(food.name).plate.toSorted((a, b) => b.grams - a.grams);
  return estimateSeen(dish.name).plate.some((part) => nounOf(part) === nounOf(bulk));
}
