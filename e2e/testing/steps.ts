import { expect } from '@playwright/test';
import type { Diner } from './diner';

export const field = ({ page }: Diner, name: string) =>
  page.getByLabel(name, { exact: true }).and(page.locator('input:visible'));
export const choose = ({ page }: Diner, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true }).click();
export const toggle = ({ page }: Diner, name: RegExp) => page.getByRole('switch', { name });

export async function fill(diner: Diner, values: Record<string, string>) {
  for (const [name, text] of Object.entries(values)) await field(diner, name).fill(text);
}

/** Distinctive figures, so that a test can look for them in what is sent. */
export const BODY = { Age: '47', Height: '173,4', Weight: '81,7' };

const ONBOARDING: ((diner: Diner) => Promise<unknown>)[] = [
  (diner) => fill(diner, BODY).then(() => choose(diner, 'Female')),
  (diner) => choose(diner, /^Lightly active/),
  (diner) => choose(diner, /^Lose weight/),
  async () => {},
  (diner) => toggle(diner, /^Nuts/).click(),
];

/** From the welcome screen, answers this many of onboarding's five pages and stays on the last of them. */
export async function answerOnboarding(diner: Diner, pages = ONBOARDING.length) {
  for (const [index, answer] of ONBOARDING.slice(0, pages).entries()) {
    await diner.tap(index === 0 ? 'Set my goals' : 'Continue');
    await answer(diner);
  }
}

/** On the Paywall. */
export async function buyPlus(diner: Diner) {
  await diner.tap('Buy Plus monthly');
  await diner.tap('Approve payment');
  await expect(diner.text('Plus is on.')).toBeVisible();
}

export async function openPaywall(diner: Diner) {
  await diner.goToTab('Settings');
  await diner.tap('Get or restore Plus');
}

export async function openRecipe(diner: Diner, title: string) {
  await diner.goToTab('Recipes');
  await fill(diner, { 'Search recipes': title });
  await diner.tap(new RegExp(`^${title}`));
}

export async function quickAdd(diner: Diner, Name: string, Calories: string) {
  await diner.tap('Quick add');
  await fill(diner, { Name, Calories });
  await diner.tap('Log');
}

/** History's scans, newest first. */
export const scanRows = ({ page }: Diner) => page.getByTestId('scan-row');

/** The method and path of each API call from now on. */
export function watchApi({ page }: Diner) {
  const calls: string[] = [];
  page.on('request', (request) => {
    const [, path] = request.url().split('/api/');
    if (path) calls.push(`${request.method()} /${path}`);
  });
  return calls;
}
