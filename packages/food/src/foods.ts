import { EXCLUSION_KEYS, NUTRIENTS, type ExclusionKey, type Nutrient } from '@menu-calories/core';
import { INGREDIENTS } from './data';
import type { Ingredient, MayContain, Role } from './schema';

export type Nutrients = Record<Nutrient, number>;

/** An ingredient with its parts worked out. */
export interface Food {
  id: string;
  name: string;
  role: Role;
  grams: number;
  /** Absent for a component. */
  fdcId?: number;
  per100g: Nutrients;
  contains: readonly ExclusionKey[];
  mayContain: MayContain;
  /** Its own id and those of everything that it is made of. */
  madeOf: ReadonlySet<string>;
}

const resolved = new Map<string, Food>();

function resolve(id: string, ingredient: Ingredient): Food {
  const { name, role, grams } = ingredient;
  if ('fdcId' in ingredient) {
    const [kcal, protein, carb, fat] = ingredient.per100g;
    const { fdcId, contains = [], mayContain = {} } = ingredient;
    return {
      id,
      name,
      role,
      grams,
      fdcId,
      per100g: { kcal, protein, carb, fat },
      contains,
      mayContain,
      madeOf: new Set([id]),
    };
  }
  const parts = Object.keys(ingredient.of).map(getFood);
  const weight = Object.values(ingredient.of).reduce((sum, partGrams) => sum + partGrams, 0);
  return {
    id,
    name,
    role,
    grams,
    per100g: nutrientsOf(
      parts.map((part) => ({ ingredientId: part.id, grams: (100 * ingredient.of[part.id]) / weight })),
    ),
    contains: EXCLUSION_KEYS.filter((key) => [ingredient, ...parts].some((part) => part.contains?.includes(key))),
    mayContain: Object.assign({}, ...parts.map((part) => part.mayContain), ingredient.mayContain),
    madeOf: new Set([id, ...parts.flatMap((part) => [...part.madeOf])]),
  };
}

export function findIngredient(id: string): Food | undefined {
  const known = resolved.get(id);
  if (known || !Object.hasOwn(INGREDIENTS, id)) return known;
  return resolved.set(id, resolve(id, INGREDIENTS[id])).get(id);
}

/** For ids in our own tables, where a missing one is a bug. */
export function getFood(id: string): Food {
  const food = findIngredient(id);
  if (!food) throw new Error(`No ingredient has the id "${id}".`);
  return food;
}

export function nutrientsOf(parts: readonly { ingredientId: string; grams: number }[]): Nutrients {
  const total = { kcal: 0, protein: 0, carb: 0, fat: 0 };
  for (const { ingredientId, grams } of parts) {
    const { per100g } = getFood(ingredientId);
    for (const nutrient of NUTRIENTS) total[nutrient] += (per100g[nutrient] * grams) / 100;
  }
  return total;
}
