import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sharp from 'sharp';
import { renderBlankWall, renderMenu, renderPage, SAMPLE_MENU, setColumn } from '../../testing/renderMenu';
import { namesIn, scan } from './testing/scan';

const MENU = SAMPLE_MENU.slice(0, 2);
const upright = await renderMenu(MENU);
const turned = (degrees) => sharp(upright).rotate(degrees, { background: '#6b4f35' });
const stack = (rows, size = 24) =>
  rows.flatMap(([left, right], at) => [
    { text: left, x: 60, y: 50 + at * 1.7 * size, size },
    ...(right ? [{ text: right, x: 740, y: 50 + at * 1.7 * size, size, align: 'right' }] : []),
  ]);

describe('one menu, however the phone was held', () => {
  for (const [orientation, degrees] of [
    [1, 0],
    [3, 180],
    [6, 270],
    [8, 90],
  ]) {
    it(`with EXIF orientation ${orientation}`, async () => {
      assert.deepEqual(
        (await scan(await turned(degrees).withMetadata({ orientation }).toBuffer())).names,
        namesIn(MENU),
      );
    });
  }

  for (const degrees of [90, 180, 270, 20]) {
    it(`turned ${degrees}° with no EXIF`, async () => {
      assert.deepEqual((await scan(await turned(degrees).toBuffer())).names, namesIn(MENU));
    });
  }

  it('marks a dish where it is on the picture as sent', async () => {
    const { box } = (await scan(upright)).dish('Tomato Soup');
    const { box: sideways } = (await scan(await turned(90).toBuffer())).dish('Tomato Soup');
    assert.ok(box.x < 0.07 && box.x + box.width > 0.2 && box.y > 0.08 && box.y + box.height < 0.2, JSON.stringify(box));
    assert.ok(
      Math.abs(sideways.y - box.x) < 0.02 && Math.abs(sideways.x - (1 - box.y - box.height)) < 0.02,
      JSON.stringify(sideways),
    );
  });

  it('in dim light, and light on dark', async () => {
    assert.deepEqual((await scan(await sharp(upright).linear(0.25, 0).toBuffer())).names, namesIn(MENU));
    assert.deepEqual((await scan(await sharp(upright).negate().toBuffer())).names, namesIn(MENU));
  });
});

describe('several pages', () => {
  it('gives each dish once from overlapping slices, under its own heading', async () => {
    const { height } = await sharp(upright).metadata();
    const slice = (top, bottom) =>
      sharp(upright)
        .extract({ left: 0, top, width: 1000, height: bottom - top })
        .toBuffer();
    const { names, dish } = await scan(await slice(0, 575), await slice(410, height));
    assert.deepEqual(names, namesIn(MENU));
    assert.deepEqual([dish('Lentil Curry').section, dish('Lentil Curry').page], ['Mains', 1]);
  });

  it('gives a dish seen twice the tags of both sightings', async () => {
    const page = (description) =>
      renderMenu([
        { heading: 'Salads', items: [{ name: 'Garden Salad', description, price: '$9' }, ...MENU[0].items] },
      ]);
    const { names, dish } = await scan(
      await page('Lettuce, tomato and toasted walnuts'),
      await page('Mixed leaves, cucumber and crispy bacon'),
    );
    assert.equal(names.length, 3);
    assert.deepEqual(
      dish('Garden Salad').tags.filter((key) => key !== 'dairy'),
      ['pork', 'nuts'],
    );
  });

  it('reads the menu when another page is blank', async () => {
    assert.deepEqual((await scan(await renderBlankWall(), upright)).names, namesIn(MENU));
  });
});

describe('other pictures', () => {
  const causeOf = async (image) =>
    scan(await image).then(
      ({ names }) => names,
      ({ failure }) => failure.errorCode === 'no_menu_found' && failure.cause,
    );
  const page = (rows) => renderPage(stack(rows), 800, 700, '#ffffff');

  it('a wall', async () => assert.equal(await causeOf(renderBlankWall()), 'no_dishes'));

  it("a restaurant's receipt", async () => {
    const rows = [
      ['Corner Diner'],
      ['Table 4  Server 12'],
      ['1 Cheeseburger', '12.50'],
      ['2 Caesar Salad', '19.00'],
      ['1 Fish and Chips', '15.00'],
      ['1 Apple Pie', '6.00'],
      ['Subtotal', '52.50'],
      ['Tax', '4.20'],
      ['Total', '56.70'],
      ['Thank you'],
    ];
    assert.equal(await causeOf(page(rows)), 'no_dishes');
  });

  it('a nutrition label', async () => {
    const rows = [
      ['Nutrition Facts'],
      ['Serving size 1 cup'],
      ['Calories', '230'],
      ['Total Fat 8g', '10%'],
      ['Cholesterol 0mg', '0%'],
      ['Sodium 160mg', '7%'],
      ['Sugar', '12'],
      ['Protein 3g'],
      ['Ingredients: wheat, sugar, almonds, honey, salt'],
    ];
    assert.equal(await causeOf(page(rows)), 'no_dishes');
  });

  it('a page of prose', async () => {
    const prose =
      'The ferry left before the light did. We had|bread and cheese in a paper bag, and an apple|each, and nobody spoke until the harbour|had gone behind the rain. My brother said|that the soup on board was never any good,|and then went below to buy two bowls of it.';
    assert.equal(await causeOf(page(prose.split('|').map((line) => [line]))), 'no_dishes');
  });

  it('a price list that is not food', async () => {
    const rows = [
      ['Barber Shop'],
      ['Haircut', '$25'],
      ['Beard Trim', '$12'],
      ['Hot Towel Shave', '$30'],
      ['Kids Cut', '$15'],
      ['Colour', '$40'],
    ];
    assert.equal(await causeOf(page(rows)), 'no_dishes');
  });

  it('names the cause when a menu is too blurred, too dark or too far away', async () => {
    assert.equal(await causeOf(sharp(upright).blur(9).toBuffer()), 'blurred');
    assert.equal(await causeOf(sharp(upright).linear(0.012, 0).jpeg({ quality: 40 }).toBuffer()), 'dark');
    const { texts, bottom } = setColumn(MENU);
    const far = await sharp(await renderPage(texts, 1000, bottom))
      .resize(190)
      .toBuffer();
    assert.equal(
      await causeOf(
        sharp(far).extend({ top: 400, bottom: 400, left: 400, right: 400, background: '#fbf7ef' }).toBuffer(),
      ),
      'text_too_small',
    );
  });
});
