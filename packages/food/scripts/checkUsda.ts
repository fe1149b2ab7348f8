import { program } from 'commander';
import { BASE_INGREDIENTS } from '../src/data/ingredients';
import { findUsdaMismatches, readUsdaFoods } from './usda';
import type { UsdaFoods } from './usda';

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
    const mismatches = findUsdaMismatches(BASE_INGREDIENTS, readOrExit(folder));
    if (mismatches.length > 0) program.error(mismatches.join('\n'));
    const checked = Object.values(BASE_INGREDIENTS).filter((ingredient) => 'fdcId' in ingredient);
    console.log(`All ${checked.length} USDA ingredients match.`);
  })
  .parse();
