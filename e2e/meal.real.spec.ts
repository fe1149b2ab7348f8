import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { CHECKPOINT, GRAPH_FILE } from '../apps/api/src/services/meal/siglip/modelFiles';
import { drawPizza } from '../apps/api/src/services/meal/testing/drawPizza';
import { hubEndpoint, modelCacheDir } from '../apps/api/src/services/models/hub';
import { renderSampleMenu } from '../apps/api/src/testing/renderMenu';
import { expect, test } from './testing/fixtures';

test.use({ backend: 'realWithMeals' });
// The first run on a machine downloads the model.
test.describe.configure({ timeout: 15 * 60_000 });

test.beforeAll(async () => {
  if (process.env.MODEL_DIR || existsSync(join(modelCacheDir(), GRAPH_FILE))) return;
  const url = `${hubEndpoint()}/${CHECKPOINT.repo}/resolve/main/${CHECKPOINT.path}`;
  const answer = await fetch(url, { method: 'HEAD', signal: AbortSignal.timeout(60_000) }).catch(() => undefined);
  test.skip(!answer?.ok, `The meal model is not cached, and ${url} cannot be reached.`);
});

test('the real model refuses a menu for free, then names a pizza, warns of its cheese and logs it', async ({
  diner,
  page,
}) => {
  await diner.open({ exclusions: ['dairy'] });
  await diner.send('photo', await renderSampleMenu());
  await expect(diner.text('Couldn’t find a meal')).toBeVisible({ timeout: 60_000 });
  await expect(diner.text(/looks like a menu/i)).toBeVisible();

  await page.reload();
  await expect(diner.text('3 free left')).toBeVisible();
  await diner.photoMeal(await drawPizza());
  await expect(page.getByRole('heading', { name: /pizza/i })).toBeVisible();
  await expect(diner.text('Contains dairy')).toBeVisible();
  await expect(diner.text('AI estimate, not medical advice.')).toBeVisible();
  await diner.tap('Log');
  await diner.tap('Log anyway');
  await expect(diner.goal('kcal')).toContainText(/[1-9][\d,]{2,} of 2,000/);
  await expect(diner.text('2 free left')).toBeVisible();
});
