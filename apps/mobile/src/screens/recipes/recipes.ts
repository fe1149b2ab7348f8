import { foldText, type Recipe } from '@menu-calories/core';
import generated from '../../data/recipes.generated.json';

/** Checked against `recipeSchema` when generated, and again by this module's test. */
export const RECIPES = generated as Recipe[];

/** The recipes whose title, summary or ingredients hold every word typed, whatever its case or accents. */
export function searchRecipes(query: string): Recipe[] {
  const words = foldText(query).match(/[\p{L}\p{N}]+/gu) ?? [];
  // Without its plural ending, "tomatoes" also finds "tomato".
  const stems = words.map((word) => word.replace(/(\p{L}{3})e?s$/u, '$1'));
  const holdsAll = (text: string): boolean => stems.every((stem) => foldText(text).includes(stem));
  const found = RECIPES.filter(({ title, summary, ingredients }) =>
    holdsAll([title, summary, ...ingredients.map(({ name }) => name)].join(' ')),
  );
  return found.sort((a, b) => Number(holdsAll(b.title)) - Number(holdsAll(a.title)));
}
