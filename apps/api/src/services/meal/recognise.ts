import { findNeighbours, type Neighbours } from './neighbours';
import { dot, logit } from './vectors';
import type { Sight, Vocabulary } from './vocabulary';

export interface Guess {
  name: string;
  probability: number;
}

export interface Recognition extends Neighbours {
  /** The likeliest foods for the picture as a whole, best first. */
  guesses: Guess[];
  /** The runners-up to offer. None of them is in `beside`. */
  rivals: string[];
}

/** In logits. Among thousands of rare dishes one always fits by chance, so a rare name must win by this much. */
const RARE_HANDICAP = 3.5;
/** How far the best food must lead everything that is not food. */
const FOOD_LEAD = 0.6;
/** Menus show pictures of food, while a meal hardly ever looks like a menu. */
const FOOD_LEAD_OVER_MENUS = 2.5;
/** Prompts this alike name the same sight. */
const SAME_SIGHT = 0.88;
const GUESS_COUNT = 24;
const RIVAL_COUNT = 4;

/** Names the food in a picture, from the embeddings of its `VIEWS`. Nothing means that it shows no meal. */
export function recognise([whole, ...windows]: Float32Array[], vocabulary: Vocabulary): Recognition | undefined {
  const ranked = vocabulary.foods
    .map((sight) => ({ sight, score: logit(whole, sight.vector) - (sight.kind === 'rare' ? RARE_HANDICAP : 0) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, GUESS_COUNT);
  const [best] = ranked;
  const leads = (others: Float32Array[], lead: number): boolean =>
    others.every((vector) => best.score - logit(whole, vector) >= lead);
  if (!leads(vocabulary.notFood, FOOD_LEAD) || !leads(vocabulary.menus, FOOD_LEAD_OVER_MENUS)) return undefined;

  const odds = ranked.map(({ score }) => Math.exp(score - best.score));
  const total = odds.reduce((sum, value) => sum + value);
  const neighbours = findNeighbours(windows, best.sight, vocabulary.foods);
  const runnersUp = ranked.slice(1).flatMap(({ sight }) => (neighbours.beside.includes(sight.name) ? [] : sight));
  return {
    guesses: ranked.map(({ sight }, index) => ({ name: sight.name, probability: odds[index] / total })),
    rivals: pickRivals(best.sight, runnersUp),
    ...neighbours,
  };
}

/** A rare name for a sight that is already on offer gives the diner no new choice. */
function pickRivals(best: Sight, runnersUp: Sight[]): string[] {
  const offered = [best];
  for (const sight of runnersUp) {
    const repeats = sight.kind === 'rare' && offered.some(({ vector }) => dot(vector, sight.vector) > SAME_SIGHT);
    if (!repeats) offered.push(sight);
  }
  return offered.slice(1, 1 + RIVAL_COUNT).map(({ name }) => name);
}
