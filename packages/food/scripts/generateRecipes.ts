import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { buildRecipes, RECIPES_FILE } from './buildRecipes';

const recipes = buildRecipes();
writeFileSync(RECIPES_FILE, `${JSON.stringify(recipes, null, 2)}\n`);
console.log(`Wrote ${recipes.length} recipes to ${fileURLToPath(RECIPES_FILE)}`);
