// Living with the app: goals, the log, History, Plus and the phone's storage.
import sharp from 'sharp';
import { Diner } from './testing/diner';
import { MENU } from './testing/dishes';
import { expect, test } from './testing/fixtures';
import {
  answerOnboarding,
  buyPlus,
  choose,
  field,
  fill,
  openPaywall,
  quickAdd,
  scanRows,
  toggle,
} from './testing/steps';

const storedFiles = ({ page }: Diner) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('menu-calories'));
    return done(database.transaction('analyses').objectStore('analyses').count());
  });

async function openGoals(diner: Diner) {
  await diner.goToTab('Settings');
  await diner.tap(/^Goals and profile/);
}

test.describe('goals', () => {
  test('Skip gives 2,000 kcal and 100 g, for good', async ({ diner, page }) => {
    await diner.open({ onboarded: false });
    await diner.tap('Skip');
    await expect(diner.goal('kcal')).toContainText('of 2,000 kcal');
    await page.reload();
    await expect(diner.goal('protein')).toContainText('of 100 g');
  });

  test('a typed target survives a new weight, and the new suggestion is offered', async ({ diner }) => {
    await diner.open({ onboarded: false });
    await answerOnboarding(diner, 4);
    await expect(field(diner, 'Daily calories')).toHaveValue('1570');
    await fill(diner, { 'Daily calories': '1,800' });
    for (const name of ['Continue', 'Finish']) await diner.tap(name);
    await expect(diner.goal('kcal')).toContainText('of 1,800 kcal');

    await openGoals(diner);
    await choose(diner, 'ft and lb');
    await fill(diner, { Weight: '233' });
    await expect(diner.text('We suggest 1,900 kcal')).toBeVisible();
    await diner.tap('Save');
    await diner.tap(/^Goals and profile/);
    await expect(field(diner, 'Weight')).toHaveValue('233');
    await expect(field(diner, 'Daily calories')).toHaveValue('1800');
    await diner.tap('Use the suggestion');
    await expect(field(diner, 'Daily calories')).toHaveValue('1900');
  });

  test('a bad figure is explained beside its field, and leaving asks first', async ({ diner }) => {
    await diner.open();
    await openGoals(diner);
    await fill(diner, { 'Daily calories': '900' });
    await diner.tap('Save');
    await expect(diner.text('from 1,000 to 5,000 kcal')).toBeVisible();
    for (const name of ['Back', 'Keep editing']) await diner.tap(name);
    await expect(field(diner, 'Daily calories')).toHaveValue('900');
    for (const name of ['Back', 'Discard']) await diner.tap(name);
    await expect(diner.text('2,000 kcal · 100 g protein')).toBeVisible();
  });

  test('with a keypad open on a small phone, the field and Continue stay in view', async ({ diner, page }) => {
    // 375×667, less an iPhone's number pad.
    await page.setViewportSize({ width: 375, height: 667 - 260 });
    await diner.open({ onboarded: false });
    await diner.tap('Set my goals');
    for (const name of ['Age', 'Weight', 'Height']) {
      await field(diner, name).click();
      await expect(field(diner, name)).toBeInViewport({ ratio: 0.9 });
      await expect(diner.button('Continue')).toBeInViewport({ ratio: 1 });
    }
  });
});

test.describe('the log', () => {
  test('the day rolls over at midnight, and editing yesterday leaves today alone', async ({ diner, page }) => {
    await page.clock.install({ time: new Date('2027-01-31T23:50:00-05:00') });
    await diner.open();
    await quickAdd(diner, 'Supper', '600');
    await expect(diner.goal('kcal')).toContainText('600 of');
    await page.clock.fastForward('10:00');
    await expect(diner.text('Nothing logged today.')).toBeVisible();
    await quickAdd(diner, 'Feast', '2,200');
    await expect(diner.goal('kcal')).toContainText(/200\s*kcal over/);

    await page.reload();
    await diner.goToTab('History');
    await choose(diner, 'Day totals');
    for (const name of [/^Yesterday/, /^Supper/, 'Decrease portion', 'Decrease portion']) await diner.tap(name);
    await fill(diner, { Name: 'Half a supper' });
    await diner.tap('Save');
    await expect(diner.button(/^Half a supper/)).toContainText('300 kcal');
    await diner.tap('Back');
    await expect(diner.button(/^Yesterday/)).toContainText('300 kcal');
    await expect(diner.button(/^Today/)).toContainText('2,200 kcal');
  });

  test('a deleted entry comes back with Undo', async ({ diner }) => {
    await diner.open({ eaten: { kcal: 600, proteinG: 30 } });
    for (const name of [/^Breakfast/, 'Delete entry']) await diner.tap(name);
    await expect(diner.text('Nothing logged today.')).toBeVisible();
    await diner.tap('Undo');
    await expect(diner.goal('kcal')).toContainText('600 of');
  });

  test('two browser tabs keep each other’s entries', async ({ diner, context }) => {
    await diner.open();
    const other = new Diner(await context.newPage(), diner.url);
    await other.open();
    await quickAdd(diner, 'Lunch', '600');
    await expect(other.goal('kcal')).toContainText('600 of');
    await quickAdd(other, 'Supper', '700');
    await expect(diner.goal('kcal')).toContainText('1,300 of');
  });

  test('a failed write is shown, and saved once there is room', async ({ diner, page }) => {
    await diner.open();
    await page.evaluate(() => {
      for (let size = 2 ** 23; size >= 1; size /= 2) {
        try {
          localStorage.setItem(`filler ${size}`, 'x'.repeat(size));
        } catch {
          // This piece does not fit, and a smaller one may.
        }
      }
    });
    await quickAdd(diner, 'Lunch', '600');
    await expect(diner.text('not saved yet')).toBeVisible();
    await page.evaluate(() =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith('filler'))
        .forEach((key) => localStorage.removeItem(key)),
    );
    await diner.tap('Save again');
    await expect(diner.text('not saved yet')).toBeHidden();
    await page.reload();
    await expect(diner.goal('kcal')).toContainText('600 of');
  });
});

test.describe('History', () => {
  test('a scan that a restart interrupted is cancelled, and retried under a new id', async ({ diner, fake, page }) => {
    fake.answer = 'never';
    await diner.open();
    await diner.send('menu');
    await expect.poll(() => fake.uploads).toHaveLength(1);
    await page.reload();
    await expect.poll(() => fake.cancelled).toEqual([fake.uploads[0].fields.id]);

    fake.answer = { dishes: MENU };
    await diner.goToTab('History');
    await expect(scanRows(diner).locator('img')).toHaveJSProperty('complete', true);
    await scanRows(diner).click();
    await expect(diner.cards).toHaveCount(3);
    await expect(diner.text('2 free left')).toBeVisible();
    expect(fake.uploads[1].fields.id).not.toBe(fake.uploads[0].fields.id);
    expect(fake.uploads[1].images).toEqual(fake.uploads[0].images);
  });

  test('a swipe or the button deletes a scan, and its log entry stays', async ({ diner, page }) => {
    await diner.open();
    for (const next of [['Log', 'Back'], ['Back']]) {
      await diner.scanMenu();
      for (const name of next) await diner.tap(name);
    }
    await diner.goToTab('History');
    await scanRows(diner).first().hover();
    const { y, height } = (await scanRows(diner).first().boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(40, y + height / 2, { steps: 12 });
    await page.mouse.up();
    await diner.tap('Delete scan');
    await expect(scanRows(diner)).toHaveCount(1);
    for (const name of [/^Delete menu from/, 'Delete scan']) await diner.tap(name);
    await expect(diner.text('Your scans will be here')).toBeVisible();
    await expect.poll(() => storedFiles(diner)).toBe(0);
    await diner.goToTab('Today');
    await expect(diner.goal('kcal')).toContainText('800 of');
  });
});

test('a 1170×8000 screenshot goes up as one analysis of readable pages', async ({ diner, fake }) => {
  await diner.open();
  await diner.scanMenu(
    await sharp({ create: { width: 1170, height: 8000, channels: 3, background: 'white' } })
      .png()
      .toBuffer(),
  );
  expect(fake.uploads).toHaveLength(1);
  const pages = await Promise.all(fake.uploads[0].images.map((image) => sharp(image).metadata()));
  expect(pages).toMatchObject(Array(4).fill({ format: 'jpeg', width: 811, height: 1600 }));
});

test.describe('Plus and Delete all data, on the real server', () => {
  test.use({ backend: 'real' });

  test('a purchase shows only once the server agrees', async ({ diner, page }) => {
    await diner.open();
    await openPaywall(diner);
    await diner.tap('Restore purchase');
    await expect(diner.text('no earlier purchase')).toBeVisible();

    await page.route('**/entitlement/sync', (route) => route.abort());
    await choose(diner, /^Yearly/);
    for (const name of ['Buy Plus yearly', 'Approve payment']) await diner.tap(name);
    await expect(diner.text('Your purchase is saved')).toBeVisible();
    await expect(diner.button('Buy Plus yearly')).toBeDisabled();
    await page.unrouteAll();
    await diner.tap('Restore purchase');
    await expect(diner.text('Plus, yearly')).toBeVisible();
  });

  test('deleting wipes the phone and consent, and keeps Plus and its count', async ({ diner, page }) => {
    await diner.open();
    await openPaywall(diner);
    await buyPlus(diner);
    await diner.goToTab('Today');
    await diner.scanMenu();
    for (const name of ['Log', 'Back']) await diner.tap(name);
    await diner.goToTab('Settings');
    const deleted = page.waitForResponse('**/api/install-data');
    for (const name of ['Delete all data', 'Delete everything']) await diner.tap(name);
    expect((await deleted).status()).toBe(204);
    await expect(diner.button('Set my goals')).toBeVisible();
    expect(await storedFiles(diner)).toBe(0);
    expect(await page.evaluate(() => Object.keys(localStorage).sort())).toEqual([
      'entitlement',
      'install-id',
      'outbox',
      'sandbox-purchase',
    ]);

    await page.reload();
    await diner.tap('Skip');
    await expect(diner.text('Nothing logged today.')).toBeVisible();
    await diner.goToTab('Settings');
    await expect(diner.text('59 left')).toBeVisible();
    await expect(toggle(diner, /^Send pictures/)).not.toBeChecked();
  });
});
