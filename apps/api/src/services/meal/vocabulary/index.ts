import { SEEN_FOODS } from '@menu-calories/food';
import { unpackVector } from '../vectors';
import { EVERYDAY_FOODS, NOT_SIGHTS, PLATE_FOODS } from './names';
import { MENUS, NOT_FOOD } from './notFood';

export interface Sight {
  name: string;
  /** The embedding of its prompt. */
  vector: Float32Array;
  kind: 'plateFood' | 'everyday' | 'rare';
}

export interface Vocabulary {
  foods: Sight[];
  notFood: Float32Array[];
  menus: Float32Array[];
}

export function promptFor(name: string): string {
  return `a photo of ${name.toLowerCase()}.`;
}

export function foodNames(): string[] {
  const dishes = SEEN_FOODS.map(({ name }) => name).filter((name) => !NOT_SIGHTS.includes(name));
  return [...new Set([...PLATE_FOODS, ...EVERYDAY_FOODS, ...dishes])];
}

export function allPrompts(): string[] {
  return [...foodNames(), ...NOT_FOOD, ...MENUS].map(promptFor);
}

/** A dish that joined the tables after the last `npm run generate:embeddings` is left out. */
export function readVocabulary(embeddings: Readonly<Record<string, string>>): Vocabulary {
  const embedded = (names: string[]): string[] => names.filter((name) => promptFor(name) in embeddings);
  const vectorOf = (name: string): Float32Array => unpackVector(embeddings[promptFor(name)]);
  return {
    foods: embedded(foodNames()).map((name) => ({
      name,
      vector: vectorOf(name),
      kind: PLATE_FOODS.includes(name) ? 'plateFood' : EVERYDAY_FOODS.includes(name) ? 'everyday' : 'rare',
    })),
    menus: embedded(MENUS).map(vectorOf),
    notFood: embedded(NOT_FOOD).map(vectorOf),
  };
}
