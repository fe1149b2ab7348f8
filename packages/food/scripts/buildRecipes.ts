import { EXCLUSION_KEYS, recipeSchema, type Recipe } from '@menu-calories/core';
import { BASE_INGREDIENTS } from '../src/data/ingredients';
import { PANTRY, RECIPE_ENTRIES, type RecipeEntry } from '../src/data/recipes';
import type { IngredientTable, UsdaIngredient } from '../src/schema';

export const RECIPES_FILE = new URL('../../../apps/mobile/src/data/recipes.generated.json', import.meta.url);

const INGREDIENTS: IngredientTable = { ...BASE_INGREDIENTS, ...PANTRY };

function usdaIngredient(id: string, recipeId: string): UsdaIngredient {
  const ingredient = INGREDIENTS[id];
  if (ingredient && 'fdcId' in ingredient) return ingredient;
  throw new Error(`The recipe "${recipeId}" uses "${id}", which is not an ingredient with an fdcId.`);
}

function exclusionsOf(foods: readonly UsdaIngredient[]): Pick<Recipe, 'tags' | 'possibleTags' | 'tagReasons'> {
  const found: ReturnType<typeof exclusionsOf> = { tags: [], possibleTags: [], tagReasons: {} };
  for (const key of EXCLUSION_KEYS) {
    const sources = foods.filter((food) => food.contains?.includes(key)).map((food) => food.name);
    const doubts = foods.flatMap(({ name, mayContain }) => (mayContain?.[key] ? [`${name}: ${mayContain[key]}`] : []));
    const [list, reasons] = sources.length > 0 ? [found.tags, sources] : [found.possibleTags, doubts];
    if (reasons.length === 0) continue;
    list.push(key);
    found.tagReasons[key] = reasons.join(', ');
  }
  return found;
}

export function buildRecipe(entry: RecipeEntry): Recipe {
  const lines = entry.ingredients.map(([id, grams, measure, name]) => {
    const food = usdaIngredient(id, entry.id);
    return { ...food, name: name ?? food.name, grams, measure };
  });
  return recipeSchema.parse({
    ...entry,
    ingredients: lines.map(({ name, grams, measure, fdcId, per100g: [kcal, proteinG, carbG, fatG] }) => ({
      name,
      grams,
      measure,
      fdcId,
      per100g: { kcal, proteinG, carbG, fatG },
    })),
    ...exclusionsOf(lines),
  });
}

export function buildRecipes(): Recipe[] {
  return RECIPE_ENTRIES.map(buildRecipe);
}
