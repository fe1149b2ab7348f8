import { z } from 'zod';
import { dishSchema } from './dish';

const amount = z.number().nonnegative();

const nutritionSchema = z.object({ kcal: amount, proteinG: amount, carbG: amount, fatG: amount });
export type RecipeNutrition = z.infer<typeof nutritionSchema>;

const recipeIngredientSchema = z.object({
  name: z.string().min(1),
  /** For the whole recipe, as is `measure`. */
  grams: z.number().positive(),
  /** The same amount without scales, and how to cut it: "2 cloves, chopped". */
  measure: z.string().min(1),
  fdcId: z.number().int().positive(),
  per100g: nutritionSchema,
});
export type RecipeIngredient = z.infer<typeof recipeIngredientSchema>;

export const recipeSchema = z.object({
  id: z.string().min(1),
  title: z.string().min(1),
  summary: z.string().min(1),
  baseServings: z.number().int().positive(),
  minutes: z.number().int().positive(),
  ingredients: z.array(recipeIngredientSchema).min(1),
  steps: z.array(z.string().min(1)).min(1),
  ...dishSchema.pick({ tags: true, possibleTags: true, tagReasons: true }).shape,
});
export type Recipe = z.infer<typeof recipeSchema>;

/** What `servings` servings hold. Unrounded, so that portions add up to the whole recipe. */
export function recipeNutrition(
  recipe: Pick<Recipe, 'baseServings' | 'ingredients'>,
  servings: number,
): RecipeNutrition {
  const share = servings / recipe.baseServings;
  const total = (nutrient: keyof RecipeNutrition): number =>
    share * recipe.ingredients.reduce((sum, { grams, per100g }) => sum + (grams * per100g[nutrient]) / 100, 0);
  return { kcal: total('kcal'), proteinG: total('proteinG'), carbG: total('carbG'), fatG: total('fatG') };
}
