// Draws the app's demo menu and reads it with the real pipeline. Run it again when the reader or the estimator changes.
import { suggestChanges } from '@menu-calories/food';
import { writeFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { readMenu } from '../src/services/menu/readMenu';
import { startTextReader } from '../src/services/ocr';
import { startWorkerPool } from '../src/services/workers';
import { DEMO_DISH_NAMES, renderDemoMenu } from './demoMenu';

const output = (extension: string): URL =>
  new URL(`../../mobile/src/data/demo.generated.${extension}`, import.meta.url);

const pool = startWorkerPool({ threads: 2 });
try {
  const image = await renderDemoMenu();
  const reading = await readMenu(await startTextReader(pool, { modelDir: process.env.MODEL_DIR }), [image]);
  if (reading.status === 'failed') throw new Error(`The demo menu could not be read: ${reading.cause}.`);

  const { dishes } = reading;
  const names = dishes.map(({ name }) => name);
  if (!isDeepStrictEqual(names.toSorted(), DEMO_DISH_NAMES.toSorted())) {
    throw new Error(`The demo menu was misread as: ${names.join(', ')}.`);
  }
  const changes = dishes.flatMap((dish) => suggestChanges(dish));
  await writeFile(output('jpg'), image);
  await writeFile(output('json'), `${JSON.stringify({ dishes, changes }, null, 1)}\n`);
  console.log(`Wrote ${dishes.length} dishes and ${changes.length} changes.`);
} finally {
  await pool.close();
}
