import { renderMenu, renderSampleMenu, SAMPLE_MENU } from '../apps/api/src/testing/renderMenu';
import { expect, test } from './testing/fixtures';

test.use({ backend: 'real' });

test('with nothing mocked, a menu photo becomes a Top 3, a log entry and a lower remainder', async ({
  diner,
  page,
}) => {
  await diner.open({ aiConsent: false });
  await expect(diner.text('3 free left')).toBeVisible();
  await diner.tap('Scan menu');
  await diner.tap('Allow');
  await diner.choose();
  await diner.tap('Read menu');

  await expect(diner.pickNames).toHaveCount(3, { timeout: 60_000 });
  const onTheMenu = SAMPLE_MENU.flatMap(({ items }) => items.map(({ name }) => name));
  const picks = await diner.pickNames.allTextContents();
  expect(onTheMenu).toEqual(expect.arrayContaining(picks));
  await expect(diner.button(/^Fit Score \d+ of 100/)).toHaveCount(3);
  await expect(diner.text('2 free left')).toBeVisible();

  const range = (await diner.cards.first().innerText()).match(/([\d,]+)–([\d,]+) kcal/)!;
  const [least, most] = range.slice(1).map((figure) => Number(figure.replace(',', '')));
  const left = (2000 - Math.round((least + most) / 2)).toLocaleString('en-US');
  await diner.tap('Log');
  await diner.tap('Back');
  await expect(diner.goal('kcal')).toContainText(`${left} kcal left`);
  await page.reload();
  await expect(diner.button(new RegExp(`^${picks[0]}`))).toBeVisible();
  await expect(diner.goal('kcal')).toContainText(`${left} kcal left`);
});

test('two pages are one analysis, and a dish is marked on its own page', async ({ diner, page }) => {
  const items = [
    { name: 'Cheesecake', description: 'With strawberry sauce', price: '$8' },
    { name: 'Apple Pie', description: 'Served warm with custard', price: '$7' },
    { name: 'Tiramisu', description: 'Mascarpone, espresso and cocoa', price: '$9' },
  ];
  await diner.open();
  await diner.tap('Scan menu');
  await diner.choose(await renderSampleMenu());
  await diner.tap('Add a page');
  await diner.choose(await renderMenu([{ heading: 'Desserts', items }]));
  await diner.tap('Read 2 pages');
  await diner.button(/^All dishes found/).click({ timeout: 60_000 });
  await expect(diner.text('2 free left')).toBeVisible();

  await diner.tap(/^Cheesecake/);
  await diner.tap('See on menu');
  await expect(diner.text('We read this on page 2 of 2')).toBeVisible();
  // The name was drawn at (60, 106) on a page 1,000 wide.
  const photo = page.getByRole('img', { name: 'The whole page, with this dish marked' });
  await expect(async () => {
    const [whole, mark] = [(await photo.boundingBox())!, (await page.getByTestId('dish-mark').last().boundingBox())!];
    const scale = 1000 / whole.width;
    expect(Math.abs((mark.x - whole.x) * scale - 60)).toBeLessThan(20);
    expect(Math.abs((mark.y - whole.y) * scale - 106)).toBeLessThan(20);
  }).toPass({ timeout: 15_000 });
});
