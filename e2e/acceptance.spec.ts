// The product's 12 acceptance checks. All but 7 and 8, which need exact figures, run against the real server.
import { recipeNutrition, type Recipe } from '@menu-calories/core';
import { readFileSync } from 'node:fs';
import { renderBlankWall } from '../apps/api/src/testing/renderMenu';
import type { Diner } from './testing/diner';
import { dish, meal } from './testing/dishes';
import { expect, test } from './testing/fixtures';
import { buyPlus, openPaywall, openRecipe, scanRows, toggle, watchApi } from './testing/steps';

const RECIPES: Recipe[] = JSON.parse(
  readFileSync(new URL('../apps/mobile/src/data/recipes.generated.json', import.meta.url), 'utf8'),
);
const FOR_TWO = RECIPES.find(({ baseServings, title }) => baseServings === 2 && title.startsWith('Miso'))!;

async function useAnalyses(diner: Diner, count: number) {
  for (let used = 0; used < count; used += 1) {
    await diner.scanMenu();
    await diner.tap('Back');
  }
}

/** Restarts the app and reads the server's own count, which the app's badge must match. */
async function expectFreeLeft(diner: Diner, left: number) {
  await diner.page.reload();
  const installId = await diner.page.evaluate(() => localStorage.getItem('install-id'));
  const answer = await diner.page.request.get(`${diner.url}/api/entitlement`, {
    headers: { Authorization: `Bearer ${installId}` },
  });
  expect(await answer.json()).toMatchObject({ freeUsed: 3 - left });
  await expect(diner.text(`${left} free left`)).toBeVisible();
}

async function startWithPlus(diner: Diner) {
  await diner.open();
  await openPaywall(diner);
  await buyPlus(diner);
}

test.describe(() => {
  test.use({ backend: 'real' });

  test('acceptance 1: a scan shows the Top 3 and leaves 2 free analyses', async ({ diner }) => {
    await diner.open();
    await diner.scanMenu();
    await expect(diner.cards).toHaveCount(3);
    for (const card of await diner.cards.all()) {
      await expect(card).toContainText(/\d–[\d,]+ kcal/);
      await expect(card).toContainText(/\d–\d+ g/);
      await expect(card).toContainText(/(Low|Medium|High) confidence/);
      await expect(card.getByRole('button', { name: /^Fit Score \d+/ })).toBeVisible();
    }
    await expect(diner.text('2 free left')).toBeVisible();
    await expectFreeLeft(diner, 2);
  });

  test('acceptance 2: reopening is free', async ({ diner }) => {
    await diner.open();
    await useAnalyses(diner, 1);
    await expectFreeLeft(diner, 2);
    const calls = watchApi(diner);
    await diner.goToTab('History');
    for (let times = 0; times < 3; times += 1) {
      await scanRows(diner).click();
      await expect(diner.cards).toHaveCount(3);
      await diner.tap('Back');
    }
    expect(calls).not.toContain('POST /analyses');
    await expectFreeLeft(diner, 2);
  });

  test('acceptance 3: exclusions filter the picks', async ({ diner }) => {
    await diner.open();
    await diner.goToTab('Settings');
    for (const name of [/^Pork/, /^Nuts/]) await toggle(diner, name).click();
    await diner.goToTab('Today');
    await diner.scanMenu();
    await expect(diner.pickNames).toHaveCount(3);
    expect((await diner.pickNames.allTextContents()).join()).not.toMatch(/Pork|Satay/);

    await diner.tap(/^All dishes found/);
    await expect(diner.row('Pulled Pork Sandwich')).toContainText('Contains pork');
    await expect(diner.row('Chicken Satay')).toContainText('Contains nuts');
    const colorOf = (name: string) =>
      diner
        .row(name)
        .getByText(name)
        .evaluate((text) => getComputedStyle(text).color);
    expect(await colorOf('Pulled Pork Sandwich')).not.toBe(await colorOf('Baked Salmon'));
  });

  test('acceptance 4: at zero the Paywall opens with no request', async ({ diner }) => {
    await diner.open();
    await useAnalyses(diner, 3);
    await expectFreeLeft(diner, 0);
    await diner.page.waitForLoadState('networkidle');
    const calls = watchApi(diner);
    await diner.tap('Scan menu');
    await expect(diner.button('Buy Plus monthly')).toBeEnabled();
    expect(calls).toEqual([]);

    await buyPlus(diner);
    await expect(diner.button('Choose from library')).toBeVisible();
  });

  test('acceptance 5: Plus gives 60 analyses and a reset date', async ({ diner }) => {
    await startWithPlus(diner);
    await expect(diner.text('60 left')).toBeVisible();
    await expect(diner.text(/^Resets on \w+ \d+, \d{4}$/)).toBeVisible();
    await diner.goToTab('Today');
    await useAnalyses(diner, 1);
    await diner.goToTab('Settings');
    await expect(diner.text('59 left')).toBeVisible();
  });

  test('acceptance 6: Make It Fit works on one dish of a menu', async ({ diner }) => {
    await startWithPlus(diner);
    await diner.goToTab('Today');
    await diner.scanMenu();
    await diner.tap('Make It Fit');
    await diner.tap('Use it on this dish');
    await expect(diner.text(/−\d+ kcal/)).toBeVisible();
    await expect(diner.button('Log modified dish')).toBeVisible();
    await diner.tap('Back');
    await diner.button('Make It Fit').nth(1).click();
    await expect(diner.text('Already used for this menu')).toBeVisible();
  });
});

test('acceptance 7: the day total counts only logged items', async ({ diner, fake }) => {
  fake.answer = { dishes: [dish('Roast Chicken', 600, 40)] };
  await diner.open();
  await useAnalyses(diner, 1);
  await expect(diner.goal('kcal')).toContainText(/Calories\s*0 of 2,000 kcal/);
  await diner.goToTab('History');
  await scanRows(diner).click();
  for (const name of ['Log', 'Back']) await diner.tap(name);
  await diner.goToTab('Today');
  await expect(diner.goal('kcal')).toContainText(/Calories\s*600 of 2,000 kcal/);
});

test('acceptance 8: the portion scales a photo result', async ({ diner, fake }) => {
  fake.answer = { meal: meal([dish('Chicken curry', 500, 30)]) };
  await diner.open();
  await diner.photoMeal();
  await expect(diner.text('400–600 kcal')).toBeVisible();
  for (let step = 0; step < 2; step += 1) await diner.tap('Increase portion');
  await expect(diner.text('Portion 1.5×')).toBeVisible();
  await expect(diner.text('600–900 kcal')).toBeVisible();
  await diner.tap('Log');
  await expect(diner.goal('kcal')).toContainText('750 of 2,000 kcal');
  await diner.page.reload();
  await expect(diner.goal('kcal')).toContainText('750 of 2,000 kcal');
});

test.describe(() => {
  test.use({ backend: 'real' });

  test('acceptance 9: half a serving of a recipe for two is a quarter of it', async ({ diner }) => {
    await diner.open();
    await openRecipe(diner, FOR_TWO.title);
    for (let step = 0; step < 2; step += 1) await diner.tap('Decrease portion');
    await expect(diner.text('0.5 servings')).toBeVisible();
    const { kcal, proteinG, carbG, fatG } = recipeNutrition(FOR_TWO, 2);
    const quarter = (whole: number) => Math.round(whole / 4);
    await expect(diner.text(new RegExp(`^${quarter(kcal)} kcal$`))).toBeVisible();
    await expect(
      diner.text(`${quarter(proteinG)} gProtein${quarter(carbG)} gCarbs${quarter(fatG)} gFat`),
    ).toBeVisible();
  });

  test('acceptance 10: nothing is uploaded without consent', async ({ diner }) => {
    await diner.open();
    const calls = watchApi(diner);
    await diner.goToTab('Settings');
    await toggle(diner, /^Send pictures/).click();
    await diner.goToTab('Today');
    await diner.tap('Scan menu');
    await expect(diner.text('May our AI read your pictures?')).toBeVisible();
    await diner.tap('Not now');
    await expect(diner.text('Nothing was sent')).toBeVisible();
    await expect(diner.button('Scan menu')).toBeVisible();
    expect(calls).not.toContain('POST /analyses');
  });

  test('acceptance 11: offline, capture is blocked and a recipe can be logged', async ({ diner, context }) => {
    await diner.open();
    await context.setOffline(true);
    await diner.tap('Scan menu');
    await expect(diner.text('Needs connection')).toBeVisible();
    await openRecipe(diner, FOR_TWO.title);
    for (const name of ['Log', 'Back']) await diner.tap(name);
    await diner.goToTab('Today');
    await expect(diner.goal('kcal')).toContainText(`${Math.round(recipeNutrition(FOR_TWO, 1).kcal)} of 2,000 kcal`);
  });

  test('acceptance 12: a failed read is not charged', async ({ diner }) => {
    await diner.open();
    await useAnalyses(diner, 2);
    await diner.send('menu', await renderBlankWall());
    await expect(diner.text('Couldn’t read a menu')).toBeVisible({ timeout: 60_000 });
    await expectFreeLeft(diner, 1);
  });
});
