import sharp from 'sharp';
import { renderSampleMenu } from '../apps/api/src/testing/renderMenu';
import { Diner } from './testing/diner';
import { expect, test } from './testing/fixtures';
import { forwardTo, startSite } from './testing/site';
import { answerOnboarding, buyPlus, openPaywall, openRecipe } from './testing/steps';

const UPLOAD_FIELDS = [
  'exclusions',
  'id',
  'image',
  'kcalTarget',
  'kind',
  'proteinTargetG',
  'remainingKcal',
  'remainingProteinG',
];
const BODY_DATA = /\b(age|sex|height|weight|activity|goalMode)|female|173[.,]4|81[.,]7|\b47\b/i;
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

test('a full run sends no body data, no photo metadata, and nothing to another host', async ({
  page,
  context,
  realServer,
}) => {
  // Bodies are recorded on the wire, because the browser's own log leaves files out.
  const received = [];
  const forward = forwardTo((await realServer(false)).url);
  const site = await startSite((request, response, next) => {
    const chunks: Buffer[] = [];
    received.push({ method: request.method, url: request.url, headers: request.headers, chunks });
    request.on('data', (chunk) => chunks.push(chunk));
    forward(request, response, next);
  });
  const diner = new Diner(page, site.url);
  const addresses: string[] = [];
  context.on('request', (request) => addresses.push(request.url()));
  page.on('websocket', (socket) => addresses.push(socket.url()));
  await context.grantPermissions(['camera']);
  const exif = { IFD0: { Artist: 'Private Owner' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
  const taggedPhoto = await sharp(await renderSampleMenu())
    .withExif(exif)
    .toBuffer();

  await diner.open({ onboarded: false, aiConsent: false });
  await answerOnboarding(diner);
  for (const name of ['Finish', 'Scan menu', 'Allow']) await diner.tap(name);
  await diner.choose(taggedPhoto);
  await diner.tap('Read menu');
  await expect(diner.cards).toHaveCount(3, { timeout: 60_000 });
  for (const name of ['Log', 'Make It Fit', 'Use it on this dish']) await diner.tap(name);
  await expect(diner.button('Log modified dish')).toBeVisible();
  await page.reload();
  await diner.send('photo');
  await expect(diner.text('No analysis was used')).toBeVisible({ timeout: 60_000 });
  await diner.tap('Back');
  await openRecipe(diner, 'Miso');
  for (const name of ['Log', 'Back']) await diner.tap(name);
  await diner.goToTab('History');
  await openPaywall(diner);
  await buyPlus(diner);
  const deleted = page.waitForResponse('**/api/install-data');
  for (const name of ['Delete all data', 'Delete everything']) await diner.tap(name);
  await deleted;
  site.stop();

  const origins = addresses.filter((address) => !address.startsWith('data:')).map((address) => new URL(address).origin);
  expect(new Set(origins)).toEqual(new Set([diner.url]));
  expect(new Set(received.map(({ method, url }) => `${method} ${url.replace(UUID, 'id')}`))).toEqual(
    new Set([
      'GET /entitlement',
      'POST /analyses',
      'POST /analyses/id/make-it-fit',
      'POST /analyses/id/cancel',
      'POST /entitlement/sync',
      'DELETE /install-data',
    ]),
  );

  for (const { url, headers, chunks } of received) {
    const body = Buffer.concat(chunks);
    let text = body.toString();
    if (url === '/analyses') {
      const form = await new Response(body, { headers: { 'Content-Type': headers['content-type']! } }).formData();
      expect([...form.keys()].sort()).toEqual(UPLOAD_FIELDS);
      expect((await sharp(await (form.get('image') as File).arrayBuffer()).metadata()).exif).toBeUndefined();
      text = JSON.stringify([
        form.get('kind'),
        form.get('exclusions'),
        form.get('kcalTarget'),
        form.get('proteinTargetG'),
      ]);
    }
    // The browser writes these itself, and their figures could match by chance.
    const ours = Object.entries(headers).filter(
      ([name]) => !/^(user-agent|sec-|content-length|if-none-match)/.test(name),
    );
    expect(`${JSON.stringify(ours)} ${text}`.replace(UUID, '')).not.toMatch(BODY_DATA);
  }
});
