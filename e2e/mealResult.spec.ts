import { dish, meal } from './testing/dishes';
import { expect, test } from './testing/fixtures';

const PLATE = meal(
  [dish('Chicken curry', 500, 30), dish('Rice', 250, 5)],
  [dish('Satay', 400, 35, { tags: ['nuts'] })],
);

test.beforeEach(async ({ diner, fake }) => {
  fake.answer = { meal: PLATE };
  await diner.open({ exclusions: ['nuts'] });
  await diner.photoMeal();
});

test('the slider runs from 0.25× to 3× and rescales the ranges', async ({ diner, page }) => {
  const slider = page.getByRole('slider');
  await slider.hover();
  await page.mouse.down();
  const { x, y, width } = (await slider.boundingBox())!;
  await page.mouse.move(x + width + 30, y + 20, { steps: 6 });
  await expect(diner.text('1,800–2,700 kcal')).toBeVisible();
  await expect(diner.button('Increase portion')).toBeDisabled();
  await page.mouse.move(x - 30, y + 20, { steps: 6 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuetext', '0.25×');
  await expect(diner.text('150–225 kcal')).toBeVisible();
});

test('“Not this?” swaps the main item for free, keeps the choice and warns of what it holds', async ({
  diner,
  fake,
  page,
}) => {
  await expect(diner.text('No nuts recognized in the photo')).toBeVisible();
  await diner.tap('Not this?');
  await diner.tap(/^Satay/);
  await expect(diner.text('520–780 kcal')).toBeVisible();
  await expect(diner.text('Contains nuts')).toBeVisible();
  await diner.tap('Log');
  await diner.tap('Log anyway');
  await expect(diner.goal('kcal')).toContainText('650 of 2,000');

  await page.reload();
  await diner.goToTab('History');
  await page.getByTestId('scan-row').click();
  await expect(page.getByRole('heading', { name: /^Satay/ })).toBeVisible();
  expect(fake.uploads).toHaveLength(1);
});
