import assert from 'node:assert/strict';
import { after } from 'node:test';
import { renderMenu, type MenuSection } from '../../../testing/renderMenu';
import { Analyzer } from '../../analyzer';
import { packagedOcrFolder } from '../../models/ocrModels';

const analyzer = new Analyzer({ threads: 2, modelDir: packagedOcrFolder() });
after(() => analyzer.close());

/** The dishes of some pages, by name. */
export async function scan(...images: Buffer[]) {
  const { dishes } = (await analyzer.analyze('menu', images)).findings;
  const names = dishes.map((dish) => dish.name);
  const dish = (name: string) =>
    dishes.find((found) => found.name === name) ?? assert.fail(`"${name}" is not among ${names.join(' | ')}`);
  return {
    dishes,
    names,
    dish,
    flags: (name: string) => [...dish(name).tags, ...dish(name).possibleTags],
  };
}

export const scanSections = async (...sections: MenuSection[]) => scan(await renderMenu(sections));

export const namesIn = (sections: MenuSection[]) =>
  sections.flatMap((section) => section.items.map((item) => item.name));
