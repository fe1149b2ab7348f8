import { program } from 'commander';
import { INGREDIENTS } from '../src/data';
import { PANTRY } from '../src/data/recipes';
import { findUsdaMismatches, readUsdaFoods } from './usda';
import type { UsdaFoods } from './usda';

const TABLES = [INGREDIENTS, PANTRY];

function readOrExit(folder: string): UsdaFoods {
  try {
    return readUsdaFoods(folder);
  } catch (error) {
    return program.error(`Cannot read the USDA tables: ${(error as Error).message}`);
  }
}

program
  .name('check:usda')
  .description("Checks every ingredient's fdcId and figures against USDA FoodData Central.")
  .argument('<folder>', 'holds sr_legacy.csv and foundation.csv: fdc_id, description, kcal, protein_g, carb_g, fat_g')
  .action((folder: string) => {
    const foods = readOrExit(folder);
    const mismatches = TABLES.flatMap((table) => findUsdaMismatches(table, foods));
    if (mismatches.length > 0) program.error(mismatches.join('\n'));
    const checked = TABLES.flatMap((table) => Object.values(table)).filter((ingredient) => 'fdcId' in ingredient);
    console.log(`All ${checked.length} USDA ingredients match.`);
  })
  .parse();
