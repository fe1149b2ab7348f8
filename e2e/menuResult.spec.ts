import { ESTIMATE_ACCURACY } from '@menu-calories/core';
import { dish, longMenu } from './testing/dishes';
import { expect, test } from './testing/fixtures';
import { scanRows, toggle, watchApi } from './testing/steps';

test('a card says what to order, why, what it leaves and how far to trust it', async ({ diner, page }) => {
  await diner.open({ eaten: { kcal: 1400, proteinG: 45 }, exclusions: ['nuts'] });
  await diner.scanMenu();
  await expect(page.getByTestId('day-left')).toHaveText('600 kcal left today 55 g protein left');
  await expect(diner.pickNames).toHaveText(['Roast Chicken', 'Grilled Salmon', 'Pork Chop']);
  for (const words of [
    '#1 Best fit',
    'About 600 kcal, close to your meal budget of 600, with plenty of protein.',
    '480–720 kcal',
    '32–48 g protein',
    'covers 40 of your 55 g left',
    'Medium confidence',
    'The portion is not printed.',
    'No nuts found in the menu text; ask about ingredients and cross-contact',
  ]) {
    await expect(diner.cards.first()).toContainText(words);
  }
  await expect(diner.card('Pork Chop')).toContainText('about 200 over');
  await expect(page.locator('body')).not.toContainText(/\bsafe\b|nut.free/i);

  await diner.tap('Fit Score 96 of 100. See why');
  for (const words of ['55 of 55', '35 of 35', '6 of 10', 'neither accuracy nor healthiness', 'Cooking oil12 g']) {
    await expect(page.getByRole('dialog')).toContainText(words);
  }
  await diner.tap('Close');
  await diner.tap('Ask your server');
  await expect(diner.text('Does the Roast Chicken contain or touch any nuts or peanuts')).toBeVisible();
});

test('the first pick is whole on a 390×844 phone, between its status bar and home bar', async ({ diner, page }) => {
  await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
  await diner.open({ exclusions: ['pork', 'nuts'] });
  await diner.tap(/^Demo menu/);
  await expect(diner.cards.first()).toBeInViewport({ ratio: 1 });
});

test('logging is one tap, with Undo and a portion, and the order holds still', async ({ diner, page }) => {
  const left = page.getByTestId('day-left');
  await diner.open({ eaten: { kcal: 800, proteinG: 20 } });
  await diner.scanMenu();
  await diner.tap('Log');
  await expect(left).toContainText('400 kcal left');
  await diner.tap('Undo');
  await expect(left).toContainText('1,200 kcal left');

  await diner.button('Log').first().dblclick();
  await expect(left).toContainText('400 kcal left');
  await expect(diner.cards.first()).toContainText('about 400 left');
  await page.getByRole('radio', { name: '0.75×' }).click();
  await expect(left).toContainText('600 kcal left');
  await expect(diner.pickNames).toHaveText(['Pork Chop', 'Green Curry', 'Grilled Salmon']);

  await diner.tap('Rank for what is left now');
  await expect(diner.pickNames.first()).toHaveText('Roast Chicken');
  await diner.tap('Back');
  await expect(diner.goal('kcal')).toContainText('600 kcal left');
});

test('an excluded dish gives its reason, and logging it asks first', async ({ diner, page }) => {
  await diner.open({ exclusions: ['seafood'] });
  await diner.scanMenu();
  await diner.tap(/^All dishes found/);
  await expect(diner.row('Grilled Salmon')).toContainText('Contains seafood (salmon)');
  await expect(diner.row('Green Curry')).toContainText('Possibly contains seafood (usually made with fish sauce)');
  await diner.row('Green Curry').click();
  await diner.tap('Log');
  await expect(page.getByRole('dialog')).toContainText('Possibly contains seafood');
  await diner.tap('Cancel');
  await expect(diner.text('2,000 kcal left')).toBeVisible();
  await diner.tap('Log');
  await diner.tap('Log anyway');
  await expect(diner.text('1,240 kcal left')).toBeVisible();
});

test('a drink has no score, and can be logged', async ({ diner }) => {
  await diner.open();
  await diner.scanMenu();
  await diner.tap(/^All dishes found/);
  await diner.row('Lemonade').click();
  await expect(diner.text('Drinks and extras get no Fit Score')).toBeVisible();
  await diner.tap('Log');
  await expect(diner.text('1,850 kcal left')).toBeVisible();
});

test('a reopened result follows new exclusions, for free', async ({ diner, fake }) => {
  await diner.open();
  await diner.scanMenu();
  await expect(diner.text('Ranked again')).toHaveCount(0);
  await diner.tap('Back');
  await diner.goToTab('Settings');
  await toggle(diner, /^Nuts/).click();
  await diner.goToTab('History');
  await scanRows(diner).first().click();
  await expect(diner.text('Your exclusions have changed since this scan.')).toBeVisible();
  await expect(diner.pickNames).toHaveText(['Pork Chop', 'Grilled Salmon', 'Roast Chicken']);
  await expect(diner.text('AI estimate, not medical advice.')).toBeVisible();
  expect(fake.uploads).toHaveLength(1);
});

test('the last of 200 dishes can be reached by scrolling', async ({ diner, fake, page }) => {
  fake.answer = { dishes: longMenu(200) };
  await diner.open();
  await diner.scanMenu();
  await diner.tap(/^All dishes found/);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(diner.row('Dish 200')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('markup in a dish’s name stays text', async ({ diner, fake }) => {
  const name = '<img src=x onerror=alert(1)> & <b>Chips</b>';
  fake.answer = { dishes: [dish(name, 700, 30)] };
  await diner.open();
  await diner.scanMenu();
  await expect(diner.pickNames).toHaveText([name]);
});

test('Make It Fit locks only on success, and logs the ticked changes', async ({ diner, page, context }) => {
  await diner.open();
  await diner.scanMenu();
  await diner.card('Green Curry').getByRole('button', { name: 'Make It Fit' }).click();
  await context.setOffline(true);
  await diner.tap('Use it on this dish');
  await expect(page.getByRole('alert')).toBeVisible();
  await context.setOffline(false);
  await diner.tap('Back');

  await diner.tap('Make It Fit');
  await diner.tap('Use it on this dish');
  await expect(page.getByTestId('modified-dish')).toContainText('580–860 kcal');
  await page.getByRole('checkbox', { name: /^Greens/ }).click();
  await expect(page.getByTestId('modified-dish')).toContainText('480–720 kcal');
  await page.getByRole('checkbox', { name: 'Sauce on the side −80 kcal · 0 g protein' }).click();
  await expect(page.getByTestId('modified-dish')).toContainText('545–815 kcal');
  await diner.tap('Log modified dish');
  await expect(diner.button(/^Pork Chop \(modified\) 680 kcal/)).toBeVisible();
});

test('the demo works offline, without consent and at zero quota, Make It Fit included', async ({
  diner,
  fake,
  context,
}) => {
  fake.entitlement.freeUsed = 3;
  await diner.open({ aiConsent: false, exclusions: ['pork'] });
  await expect(diner.text('0 free left')).toBeVisible();
  await context.setOffline(true);
  const calls = watchApi(diner);
  await diner.tap(/^Demo menu/);
  await expect(diner.pickNames).toHaveCount(3);
  await diner.tap(/^All dishes found/);
  await expect(diner.row('Bacon Cheeseburger')).toContainText('Contains pork');
  for (const name of ['Make It Fit', 'Use it on this dish', 'Log modified dish']) await diner.tap(name);
  await expect(diner.button(/\(modified\)/)).toBeVisible();
  expect(calls.filter((call) => call.includes('/analyses'))).toEqual([]);
});

test('How estimates work is one tap from a result, with the measured figures and the USDA credit', async ({
  diner,
}) => {
  await diner.open();
  await diner.tap(/^Demo menu/);
  await diner.tap(/How estimates work$/);
  await expect(
    diner.text(`${ESTIMATE_ACCURACY.rangeCoveragePercent} in 100 published figures fell inside`),
  ).toBeVisible();
  await expect(diner.text('U.S. Department of Agriculture')).toBeVisible();
  await expect(diner.text('Consult a health professional')).toBeVisible();
});
