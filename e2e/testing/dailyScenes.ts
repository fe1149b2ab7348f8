import { expect } from '@playwright/test';
import type { Diner } from './diner';
import type { Scene } from './scenes';
import { answerOnboarding, buyPlus, choose, fill, openPaywall, openRecipe } from './steps';

const onboarding = (pages: number, shows: string, thorough = false): Scene => ({
  start: { onboarded: false },
  reach: (diner) => answerOnboarding(diner, pages),
  shows,
  thorough,
});

async function logFromMenu(diner: Diner) {
  await diner.scanMenu();
  for (const name of ['Log', 'Back']) await diner.tap(name);
}

async function openDayTotals(diner: Diner) {
  await logFromMenu(diner);
  await diner.goToTab('History');
  await choose(diner, 'Day totals');
}

const BREAKFAST = { eaten: { kcal: 650, proteinG: 30 } };

/** Onboarding, the log, History, recipes, Plus and Settings. */
export const DAILY_SCENES: Record<string, Scene> = {
  welcome: onboarding(0, 'Consult a health professional', true),
  'onboarding-body': onboarding(1, 'a little about you', true),
  'onboarding-errors': {
    start: { onboarded: false },
    async reach(diner) {
      await diner.tap('Set my goals');
      await choose(diner, 'ft and lb');
      await fill(diner, { Age: '12', Weight: '66' });
      await diner.tap('Continue');
    },
    shows: 'from 67 to 661 lb',
  },
  'onboarding-activity': onboarding(2, 'How active'),
  'onboarding-targets': onboarding(4, 'Your daily targets'),
  'onboarding-exclusions': onboarding(5, 'confirm allergens'),
  'quick-add': { reach: (diner) => diner.tap('Quick add'), shows: 'without a scan' },
  'entry-edit': {
    reach: (diner) => logFromMenu(diner).then(() => diner.tap(/AI estimate, \d/)),
    shows: 'From a menu',
    estimate: true,
    thorough: true,
  },
  'history-empty': { reach: (diner) => diner.goToTab('History'), shows: 'Your scans will be here' },
  history: {
    async reach(diner, fake) {
      await diner.scanMenu();
      await diner.tap('Back');
      for (const answer of [
        { http: 200, errorCode: 'no_menu_found' },
        { http: 500, errorCode: 'server_error' },
      ] as const) {
        fake.answer = answer;
        await diner.send('menu');
        await expect(diner.text('No analysis was used')).toBeVisible();
        await diner.tap('Back');
      }
      await diner.goToTab('History');
    },
    shows: 'Tap to retry',
    thorough: true,
  },
  'history-days': { start: BREAKFAST, reach: openDayTotals, shows: '2 entries', estimate: true },
  'day-log': {
    start: BREAKFAST,
    reach: (diner) => openDayTotals(diner).then(() => diner.tap(/2 entries/)),
    shows: 'Add to this day',
    estimate: true,
  },
  recipes: {
    start: { exclusions: ['seafood'] },
    reach: (diner) => diner.goToTab('Recipes'),
    shows: 'for one serving',
    thorough: true,
  },
  'recipes-no-match': {
    reach: (diner) => diner.goToTab('Recipes').then(() => fill(diner, { 'Search recipes': 'xylophone' })),
    shows: 'No recipe matches',
  },
  recipe: {
    start: { exclusions: ['seafood'] },
    reach: (diner) => openRecipe(diner, 'Miso'),
    shows: 'Contains seafood',
    thorough: true,
  },
  paywall: { reach: openPaywall, shows: '$39.99 a year', thorough: true },
  'paywall-refused': {
    async reach(diner) {
      await openPaywall(diner);
      for (const name of ['Buy Plus monthly', 'Refuse payment']) await diner.tap(name);
    },
    shows: 'The payment did not go through',
  },
  settings: { reach: (diner) => diner.goToTab('Settings'), shows: 'Consult a health professional', thorough: true },
  'settings-plus': { reach: (diner) => openPaywall(diner).then(() => buyPlus(diner)), shows: 'Resets on' },
  'settings-delete': {
    reach: (diner) => diner.goToTab('Settings').then(() => diner.tap('Delete all data')),
    shows: 'does not cancel Plus',
  },
  goals: {
    reach: (diner) => diner.goToTab('Settings').then(() => diner.tap(/^Goals and profile/)),
    shows: 'used only to suggest targets',
  },
  'storage-unreadable': { start: { stored: { entitlement: 'damaged' } }, shows: 'We could not read' },
};
