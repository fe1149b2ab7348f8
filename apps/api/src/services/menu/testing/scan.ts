import assert from 'node:assert/strict';
import { after } from 'node:test';
import { renderMenu, type MenuSection } from '../../../testing/renderMenu';
import { packagedOcrFolder } from '../../models/ocrModels';
import { startTextReader } from '../../ocr';
import { startWorkerPool } from '../../workers';
import { readMenu } from '../readMenu';

const pool = startWorkerPool({ threads: 2 });
const reader = startTextReader(pool, { modelDir: packagedOcrFolder() });
after(() => pool.close());

export const read = async (...images: Buffer[]) => readMenu(await reader, images);

/** The dishes of some pages, by name. */
export async function scan(...images: Buffer[]) {
  const reading = await read(...images);
  assert.ok(reading.status === 'done', `no menu was found: ${JSON.stringify(reading)}`);
  const names = reading.dishes.map((dish) => dish.name);
  const dish = (name: string) =>
    reading.dishes.find((found) => found.name === name) ?? assert.fail(`"${name}" is not among ${names.join(' | ')}`);
  return {
    dishes: reading.dishes,
    names,
    dish,
    flags: (name: string) => [...dish(name).tags, ...dish(name).possibleTags],
  };
}

export const scanSections = async (...sections: MenuSection[]) => scan(await renderMenu(sections));

export const namesIn = (sections: MenuSection[]) =>
  sections.flatMap((section) => section.items.map((item) => item.name));
