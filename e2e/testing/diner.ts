import { DEFAULT_TARGETS, type ExclusionKey } from '@menu-calories/core';
import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { renderSampleMenu } from '../../apps/api/src/testing/renderMenu';
import { PHONE } from './browser';

export interface Start {
  onboarded?: boolean;
  aiConsent?: boolean;
  exclusions?: ExclusionKey[];
  /** Puts one quick-add entry in today's log. */
  eaten?: { kcal: number; proteinG: number };
  /** Further stored values, by key. */
  stored?: Record<string, unknown>;
}

let sampleMenu: Promise<Buffer> | undefined;

/** Uses the app as a diner does: by what is on the screen. */
export class Diner {
  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  /** Starts the app past onboarding and with consent, unless told otherwise. A reload keeps what the app has stored since. */
  async open({ eaten, stored, ...profile }: Start = {}) {
    const values: Record<string, unknown> = {
      profile: { onboarded: true, aiConsent: true, exclusions: [], ...DEFAULT_TARGETS, ...profile },
      ...stored,
    };
    if (eaten) {
      const date = new Date().toLocaleDateString('sv', { timeZone: PHONE.timezoneId });
      const base = { kcalMin: eaten.kcal, kcalMax: eaten.kcal, proteinG: eaten.proteinG, carbG: 0, fatG: 0 };
      const entry = {
        id: randomUUID(),
        date,
        createdAt: new Date().toISOString(),
        source: 'manual',
        name: eaten.kcal < 700 ? 'Breakfast' : 'Breakfast and lunch',
      };
      values[`log/${date.slice(0, 7)}`] = [{ ...entry, portion: 1, base }];
    }
    await this.page.addInitScript((seeds) => {
      if (sessionStorage.seeded) return;
      sessionStorage.seeded = true;
      for (const [key, data] of Object.entries(seeds)) localStorage.setItem(key, JSON.stringify({ version: 1, data }));
    }, values);
    await this.page.goto(this.url);
    await expect(this.page.getByRole('button').first()).toBeVisible();
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Text on the screen in front. The screens behind it stay in the page, hidden. */
  text(text: string | RegExp) {
    const inFront = this.page.locator(':not([aria-hidden="true"] *):visible');
    return this.page.getByText(text).and(inFront).first();
  }

  tap(name: string | RegExp) {
    return this.button(name).first().click();
  }

  goToTab(name: 'Today' | 'Recipes' | 'History' | 'Settings') {
    return this.page.getByRole('tab', { name }).click();
  }

  /** In Capture: picks pictures from the library. Without any, a rendered menu. */
  async choose(...pictures: Buffer[]) {
    if (pictures.length === 0) pictures.push(await (sampleMenu ??= renderSampleMenu()));
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Choose from library');
    await (
      await chooser
    ).setFiles(pictures.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
  }

  /** From Today to the upload, whatever comes of it. */
  async send(kind: 'menu' | 'photo', ...pictures: Buffer[]) {
    await this.tap(kind === 'menu' ? 'Scan menu' : 'Photo meal');
    await this.choose(...pictures);
    await this.tap(/^(Read (menu|\d pages)|Estimate meal)$/);
  }

  /** From Today to the Menu Result. */
  async scanMenu(...pictures: Buffer[]) {
    await this.send('menu', ...pictures);
    await expect(this.button(/^All dishes found/)).toBeVisible({ timeout: 60_000 });
  }

  /** From Today to the Photo Meal Result. */
  async photoMeal(...pictures: Buffer[]) {
    await this.send('photo', ...pictures);
    await expect(this.page.getByRole('slider')).toBeVisible({ timeout: 60_000 });
  }

  /** The Top 3 cards, best first. */
  get cards() {
    return this.page.getByRole('group').and(this.page.getByTestId('dish-card'));
  }

  get pickNames() {
    return this.cards.getByRole('heading');
  }

  card(name: string) {
    return this.page.getByRole('group', { name, exact: true });
  }

  /** A row of "All dishes found". */
  row(name: string) {
    return this.page.getByTestId('dish-row').filter({ hasText: name });
  }

  /** A ring on Today, which reads like "1,400 kcal left Calories 600 of 2,000 kcal". */
  goal(nutrient: 'kcal' | 'protein') {
    return this.page.getByTestId(`goal-${nutrient}`);
  }
}
