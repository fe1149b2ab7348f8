// Draws the app's demo menu and reads it with the real pipeline. Run it again when the reader or the estimator changes.
import { suggestChanges } from '@menu-calories/food';
import { writeFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { Analyzer } from '../src/services/analyzer';
import { DEMO_DISH_NAMES, renderDemoMenu } from './demoMenu';

const output = (extension: string): URL =>
  new URL(`../../mobile/src/data/demo.generated.${extension}`, import.meta.url);

const analyzer = new Analyzer({ threads: 2, modelDir: process.env.MODEL_DIR });
try {
  const image = await renderDemoMenu();
  const { findings } = await analyzer.analyze('menu', [image]);
  const dishes = 'dishes' in findings ? findings.dishes : [];
  const names = dishes.map(({ name }) => name);
  if (!isDeepStrictEqual(names.toSorted(), DEMO_DISH_NAMES.toSorted())) {
    throw new Error(`The demo menu was misread as: ${names.join(', ')}.`);
  }
  const changes = dishes.flatMap((dish) => suggestChanges(dish));
  await writeFile(output('jpg'), image);
  await writeFile(output('json'), `${JSON.stringify({ dishes, changes }, null, 1)}\n`);
  console.log(`Wrote ${dishes.length} dishes and ${changes.length} changes.`);
} finally {
  await analyzer.close();
}
