import { findLayoutFaults, findViolations } from './testing/audit';
import { expect, test } from './testing/fixtures';
import { enlargeText, SCENES, visit } from './testing/scenes';

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name}: reached, accessible${scene.estimate ? ', and says that it is an estimate' : ''}`, async ({
    diner,
    fake,
    page,
  }) => {
    await visit(scene, diner, fake);
    if (scene.estimate) {
      await expect(diner.text('AI estimate, not medical advice.')).toBeVisible();
      expect(await page.locator('body').ariaSnapshot()).toContain('AI estimate, not medical advice.');
    }
    if (/^(result|dish)/.test(name) && (await page.getByRole('dialog').count()) === 0) {
      await expect(diner.text('Estimates – confirm allergens with the restaurant.')).toBeVisible();
    }
    expect(await findLayoutFaults(page)).toEqual([]);
    expect(await findViolations(page)).toEqual([]);
    if (scene.thorough) {
      await page.emulateMedia({ colorScheme: 'dark' });
      await expect.poll(() => findViolations(page, ['color-contrast'])).toEqual([]);
    }
    await enlargeText(diner);
    await expect.poll(() => findLayoutFaults(page), 'at 320 pt with 200% text').toEqual([]);
  });
}

test('at 320 pt with 200% text, a diner gets from consent to a logged, modified dish', async ({ diner }) => {
  await enlargeText(diner);
  await diner.open({ aiConsent: false, exclusions: ['nuts'] });
  for (const name of ['Scan menu', 'Allow']) await diner.tap(name);
  await diner.choose();
  await diner.tap('Read menu');
  await expect(diner.text('AI estimate, not medical advice.')).toHaveCSS('font-size', '24px');
  for (const name of ['Log', 'Undo', 'Make It Fit', 'Use it on this dish', 'Log modified dish']) await diner.tap(name);
  await expect(diner.goal('kcal')).toContainText('1,280 kcal left');
});
