import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { DAILY_SCENES } from './dailyScenes';
import sharp from 'sharp';
import type { Diner, Start } from './diner';
import { dish, drink, longMenu, meal, MENU } from './dishes';
import type { FakeServer } from './fakeServer';

/** One screen in one state. The accessibility tests and `npm run screenshots` both visit every scene. */
export interface Scene {
  start?: Start;
  answer?: FakeServer['answer'];
  reach?: (diner: Diner, fake: FakeServer) => Promise<unknown>;
  /** Text that tells that the scene has been reached. */
  shows: string | RegExp;
  /** It shows a figure from a menu or a photo, so it must carry the estimate statement. */
  estimate?: boolean;
  /** Also checked and drawn in the dark scheme, and drawn with 200% text. */
  thorough?: boolean;
}

export const DEMO_PICTURE = readFileSync(new URL('../../apps/mobile/src/data/demo.generated.jpg', import.meta.url));

const AFTER_LUNCH: Start = { eaten: { kcal: 1150, proteinG: 45 } };
const PLATE = meal(
  [dish('Chicken curry', 500, 32, { possibleTags: ['nuts'] }), dish('Rice', 250, 5)],
  [dish('Butter chicken', 650, 35, { tags: ['dairy'] }), dish('Lentil dal', 350, 18)],
);
const LONG_NAMES = [
  dish('Slow-Braised Heritage Short Rib with Horseradish Gremolata, Celeriac Purée and Red Wine Jus', 1050, 62, {
    section: 'From the wood-fired grill and the rotisserie',
  }),
  dish('Rindfleischetikettierungsschnitzelüberraschungsteller', 780, 44),
  dish('招牌红烧牛肉面配时令蔬菜和卤蛋', 720, 35),
];

function drawPlate() {
  const shapes = `<rect width="900" height="600" fill="#B98A5E"/><circle cx="450" cy="300" r="250" fill="#FFFDF8"/>
    <ellipse cx="370" cy="300" rx="125" ry="160" fill="#EFE6D0"/><ellipse cx="520" cy="300" rx="130" ry="165" fill="#D9822B"/>`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600">${shapes}</svg>`))
    .jpeg()
    .toBuffer();
}

const scan = (diner: Diner) => diner.scanMenu(DEMO_PICTURE);
const scanThen =
  (...buttons: (string | RegExp)[]) =>
  async (diner: Diner) => {
    await scan(diner);
    for (const name of buttons) await diner.tap(name);
  };
const send = (diner: Diner) => diner.send('menu', DEMO_PICTURE);
const demoThen =
  (...buttons: (string | RegExp)[]) =>
  async (diner: Diner) => {
    for (const name of [/^Demo menu/, ...buttons]) await diner.tap(name);
  };
const result = (scene: Scene): Scene => ({ reach: scan, estimate: true, ...scene });

export const RESULT_SCENES: Record<string, Scene> = {
  'today-empty': { shows: 'Nothing logged today.' },
  today: result({
    start: { eaten: { kcal: 420, proteinG: 18 } },
    async reach(diner) {
      await demoThen('Log', 'Back')(diner);
      await diner.page.reload();
    },
    shows: 'Your log',
  }),
  'today-logged': result({
    start: AFTER_LUNCH,
    reach: scanThen('Log', 'Back'),
    shows: 'Your last menu',
    thorough: true,
  }),
  'today-over': { start: { eaten: { kcal: 2200, proteinG: 110 } }, shows: 'kcal over' },
  consent: {
    start: { aiConsent: false },
    reach: (diner) => diner.tap('Scan menu'),
    shows: 'May our AI read',
    thorough: true,
  },
  'capture-camera': {
    async reach(diner) {
      await diner.page.context().grantPermissions(['camera']);
      await diner.tap('Scan menu');
      await expect(diner.button('Take photo')).toBeEnabled();
    },
    shows: 'Fill the frame',
    thorough: true,
  },
  'capture-denied': { reach: (diner) => diner.tap('Scan menu'), shows: 'Camera access is off' },
  'capture-pages': {
    async reach(diner) {
      await diner.tap('Scan menu');
      await diner.choose(DEMO_PICTURE, DEMO_PICTURE);
    },
    shows: 'Read 2 pages',
  },
  analyzing: { answer: 'never', reach: send, shows: 'Reading your menu' },
  'failed-no-menu': {
    answer: { http: 200, errorCode: 'no_menu_found', cause: 'blurred' },
    reach: send,
    shows: 'Couldn’t read a menu',
    thorough: true,
  },
  'failed-server': { answer: { http: 500, errorCode: 'server_error' }, reach: send, shows: 'That didn’t work' },
  result: result({
    start: { ...AFTER_LUNCH, exclusions: ['nuts'] },
    reach: demoThen(),
    shows: 'Your Top 3',
    thorough: true,
  }),
  'result-logged': result({ reach: scanThen('Log'), shows: 'In your log', thorough: true }),
  'result-score': result({ reach: demoThen(/^Fit Score/), shows: 'What we assumed', thorough: true }),
  'result-ask': {
    start: { exclusions: ['pork', 'nuts'] },
    reach: scanThen('Ask your server'),
    shows: 'Say it or show it',
  },
  'result-all-dishes': result({
    start: { exclusions: ['pork', 'nuts'] },
    async reach(diner) {
      await scanThen(/^All dishes found/)(diner);
      await diner.row('Lemonade').scrollIntoViewIfNeeded();
    },
    shows: 'Possibly contains nuts',
    thorough: true,
  }),
  'result-over-goal': result({ start: { eaten: { kcal: 2200, proteinG: 110 } }, shows: 'scored as a normal meal' }),
  'result-nothing-left': result({ start: { eaten: { kcal: 2000, proteinG: 80 } }, shows: 'Nothing left today' }),
  'result-poor-fit': result({
    answer: {
      dishes: [
        dish('Loaded Nachos', 1700, 38),
        dish('Garlic Bread', 300, 7, { course: 'side' }),
        dish('Sundae', 1200, 12, { course: 'dessert' }),
      ],
    },
    shows: 'Nothing here fits well',
  }),
  'result-two-left': result({
    start: { exclusions: ['pork', 'seafood', 'dairy'] },
    shows: 'Only 2 dishes fit your exclusions',
  }),
  'result-none-eligible': result({
    start: { exclusions: ['pork', 'seafood'] },
    answer: { dishes: MENU.slice(1, 4) },
    shows: 'No dishes fit your exclusions',
  }),
  'result-drinks-only': result({
    answer: { dishes: [drink('Latte', 190, 12), drink('Protein Smoothie', 380, 28), drink('Lemonade', 150)] },
    shows: 'its drinks are ranked',
  }),
  'result-long-names': result({ answer: { dishes: LONG_NAMES }, shows: 'Celeriac', thorough: true }),
  'result-200-dishes': result({
    answer: { dishes: longMenu(200) },
    async reach(diner) {
      await scanThen(/^All dishes found/)(diner);
      await diner.page.getByLabel('Search this menu').fill('Dish 19');
      await diner.row('Dish 192').scrollIntoViewIfNeeded();
    },
    shows: '200 items',
  }),
  'result-reopened': result({
    reach: scanThen('Log', 'Log', 'Back', /^Your last menu/),
    shows: 'Ranked again',
  }),
  'dish-excluded': result({
    start: { exclusions: ['seafood'] },
    reach: scanThen(/^All dishes found/, /^Green Curry/),
    shows: 'Kept out of your picks',
  }),
  'see-on-menu': { reach: demoThen('See on menu'), shows: 'We read this as' },
  'make-it-fit-ask': result({ reach: scanThen('Make It Fit'), shows: 'your choice is final' }),
  'make-it-fit': result({
    start: AFTER_LUNCH,
    reach: demoThen(/^All dishes found/, /^Bacon Cheeseburger/, 'Make It Fit', 'Use it on this dish'),
    shows: 'What to ask for',
    thorough: true,
  }),
  'make-it-fit-used': {
    async reach(diner) {
      await scanThen('Make It Fit', 'Use it on this dish')(diner);
      await expect(diner.button('Log modified dish')).toBeVisible();
      await diner.tap('Back');
      await diner.button('Make It Fit').last().click();
    },
    shows: 'Already used for this menu',
  },
  meal: result({
    start: { exclusions: ['nuts'] },
    answer: { meal: PLATE },
    reach: async (diner) => diner.photoMeal(await drawPlate()),
    shows: 'Not this?',
    thorough: true,
  }),
  'meal-not-this': {
    start: { exclusions: ['dairy'] },
    answer: { meal: PLATE },
    async reach(diner) {
      await diner.photoMeal(await drawPlate());
      await diner.tap('Not this?');
    },
    shows: 'What is it?',
  },
  'how-estimates-work': { reach: scanThen(/How estimates work$/), shows: 'The method', thorough: true },
};

export const SCENES: Record<string, Scene> = { ...RESULT_SCENES, ...DAILY_SCENES };

export async function visit(scene: Scene, diner: Diner, fake: FakeServer) {
  if (scene.answer) fake.answer = scene.answer;
  await diner.open(scene.start);
  await scene.reach?.(diner, fake);
  await expect(diner.text(scene.shows)).toBeVisible();
}

/** The smallest phone, with the browser's text size doubled. */
export async function enlargeText({ page }: Diner, height = 640) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.setViewportSize({ width: 320, height });
}
