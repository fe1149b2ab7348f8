import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import type { IngredientTable } from '../src/schema';

const TABLES = ['sr_legacy.csv', 'foundation.csv'];
const NUTRIENTS = ['kcal', 'protein_g', 'carb_g', 'fat_g'] as const;

type UsdaRow = Record<'fdc_id' | 'description' | (typeof NUTRIENTS)[number], string>;
export type UsdaFoods = ReadonlyMap<number, UsdaRow>;

export function readUsdaFoods(folder: string): UsdaFoods {
  const rows = TABLES.flatMap((table) =>
    parse<UsdaRow>(readFileSync(join(folder, table)), { columns: true, bom: true }),
  );
  return new Map(rows.map((row) => [Number(row.fdc_id), row]));
}

/** One line for each id or figure that USDA does not confirm. A blank cell confirms nothing, not even a zero. */
export function findUsdaMismatches(ingredients: IngredientTable, foods: UsdaFoods): string[] {
  return Object.entries(ingredients).flatMap(([id, ingredient]) => {
    if (!('fdcId' in ingredient)) return [];
    const row = foods.get(ingredient.fdcId);
    if (!row) return [`${id}: USDA has no food ${ingredient.fdcId}`];
    return NUTRIENTS.flatMap((nutrient, index) => {
      const ours = ingredient.per100g[index];
      const theirs = row[nutrient];
      if (theirs && Number(theirs) === ours) return [];
      return [`${id}: ${nutrient} is ${ours}, but USDA has ${theirs || 'no figure'} for "${row.description}"`];
    });
  });
}
