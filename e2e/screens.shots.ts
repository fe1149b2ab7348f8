// Draws every scene into .cache/screenshots, and the README's three into docs/images.
import type { Page } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { test } from './testing/fixtures';
import { enlargeText, SCENES, visit } from './testing/scenes';

const FOLDER = process.env.SCREENSHOTS ?? '.cache/screenshots';
const IN_README = ['today', 'result', 'make-it-fit'];

async function shoot(page: Page, name: string) {
  await page.evaluate(() => Promise.all([...document.images].map((image) => image.decode().catch(() => undefined))));
  return page.screenshot({ path: `${FOLDER}/${name}.png` });
}

for (const [name, scene] of Object.entries(SCENES)) {
  test(name, async ({ diner, fake, page }) => {
    await visit(scene, diner, fake);
    const picture = await shoot(page, name);
    if (IN_README.includes(name)) {
      mkdirSync('docs/images', { recursive: true });
      await sharp(picture).resize({ width: 540 }).png({ palette: true }).toFile(`docs/images/${name}.png`);
    }
    if (!scene.thorough) return;
    await page.emulateMedia({ colorScheme: 'dark' });
    await shoot(page, `${name}.dark`);
    await page.emulateMedia({ colorScheme: 'light' });
    // Tall enough to show most of what scrolls.
    await enlargeText(diner, 1700);
    await shoot(page, `${name}.large`);
  });
}
