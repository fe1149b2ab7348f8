import { renderBlankWall } from '../apps/api/src/testing/renderMenu';
import { MENU } from './testing/dishes';
import { expect, test } from './testing/fixtures';

test('the consent sheet says what is sent, where, what is kept and how to withdraw', async ({ diner, fake, page }) => {
  await diner.open({ aiConsent: false });
  await diner.tap('Scan menu');
  for (const words of [
    'We send your picture',
    'our own server',
    'The picture is discarded',
    'kept for a year',
    'age, height and weight stay on this phone',
    'withdraw this permission at any time in Settings',
    'AI estimate, not medical advice',
  ]) {
    await expect(page.getByRole('dialog')).toContainText(words);
  }
  await diner.tap('Not now');
  await expect(diner.text('Nothing was sent.')).toBeVisible();
  expect(fake.uploads).toEqual([]);
});

test('the camera takes pages, and going back from a further page keeps them', async ({ diner, fake, context }) => {
  await context.grantPermissions(['camera']);
  await diner.open();
  for (const name of ['Scan menu', 'Take photo', 'Add a page', 'Take photo', 'Add a page', 'Back', 'Read 2 pages'])
    await diner.tap(name);
  await expect(diner.pickNames).toHaveCount(3);
  expect(fake.uploads.map(({ images }) => images.length)).toEqual([2]);
});

test('a corrupt picture and a seventh page are refused, and the good pages stay', async ({ diner, page }) => {
  const wall = await renderBlankWall();
  await diner.open();
  await diner.tap('Scan menu');
  await diner.choose(wall, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText(/picture|photo/);
  await diner.tap('Add a page');
  await diner.choose(...Array(6).fill(wall));
  await expect(diner.button('Read 6 pages')).toBeVisible();
  await expect(diner.text('the last pictures were left out')).toBeVisible();
  await expect(diner.button('Add a page')).toHaveCount(0);
  await diner.tap('Remove this picture');
  await expect(diner.button('Read 5 pages')).toBeVisible();
});

test('each cause of a failed read gets its own tips', async ({ diner, fake }) => {
  const tips = {
    blurred: 'let the camera focus',
    dark: 'Switch on the light',
    text_too_small: 'Move closer',
    unreadable_script: 'can’t read the script',
    no_dishes: 'Fill the frame with one page',
  } as const;
  await diner.open();
  await diner.tap('Scan menu');
  for (const [cause, tip] of Object.entries(tips)) {
    fake.answer = { http: 200, errorCode: 'no_menu_found', cause: cause as keyof typeof tips };
    await diner.choose();
    await diner.tap('Read menu');
    await expect(diner.text('Couldn’t read a menu')).toBeVisible();
    await expect(diner.text(tip)).toBeVisible();
    await diner.tap('Retake');
  }
  await diner.tap('Back');
  await expect(diner.text('3 free left')).toBeVisible();
});

test('a server fault offers Try again, and only the success is counted', async ({ diner, fake }) => {
  fake.answer = { http: 500, errorCode: 'server_error' };
  await diner.open();
  await diner.send('menu');
  await expect(diner.button('Try again')).toBeVisible();
  fake.answer = { dishes: MENU };
  await diner.tap('Try again');
  await expect(diner.pickNames).toHaveCount(3);
  await expect(diner.text('2 free left')).toBeVisible();
});

for (const exit of ['Cancel', 'Back']) {
  test(`${exit} during an analysis cancels it on the server`, async ({ diner, fake }) => {
    fake.answer = 'never';
    await diner.open();
    await diner.send('menu');
    await expect.poll(() => fake.uploads.length).toBe(1);
    await diner.tap(exit);
    await expect(diner.text('Cancelled. No analysis was used')).toBeVisible();
    await expect.poll(() => fake.cancelled).toEqual([fake.uploads[0].fields.id]);
  });
}

test('a quota refusal from the server opens the Paywall', async ({ diner, fake }) => {
  fake.answer = { http: 402, errorCode: 'quota_exhausted' };
  await diner.open();
  await diner.send('menu');
  await expect(diner.button('Buy Plus monthly')).toBeVisible();
});

test('a menu sent as a meal can be read as a menu with the same picture', async ({ diner, fake }) => {
  fake.answer = { http: 200, errorCode: 'no_food_found', cause: 'is_menu' };
  await diner.open();
  await diner.send('photo');
  await diner.tap('Scan as a menu');
  fake.answer = { dishes: MENU };
  await diner.tap('Read menu');
  await expect(diner.pickNames).toHaveCount(3);
  expect(fake.uploads.map(({ fields }) => fields.kind)).toEqual(['photo', 'menu']);
});
