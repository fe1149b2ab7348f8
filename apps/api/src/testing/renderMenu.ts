import { createRequire } from 'node:module';
import sharp from 'sharp';

// The app's own typeface, so that the pictures are the same on a machine with no fonts installed.
const resolve = createRequire(import.meta.url).resolve;
const REGULAR = resolve('@expo-google-fonts/sora/400Regular/Sora_400Regular.ttf');
const BOLD = resolve('@expo-google-fonts/sora/700Bold/Sora_700Bold.ttf');

export interface PlacedText {
  text: string;
  x: number;
  y: number;
  size?: number;
  bold?: boolean;
  colour?: string;
  align?: 'left' | 'centre' | 'right';
}

export interface MenuSection {
  heading: string;
  note?: string;
  items: { name: string; description?: string; price?: string }[];
}

const escapeMarkup = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

async function drawText({ text, x, y, size = 22, bold, colour = '#222222', align = 'left' }: PlacedText) {
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${colour}">${escapeMarkup(text)}</span>`,
      font: `Sora ${bold ? 'Bold ' : ''}${size}`,
      fontfile: bold ? BOLD : REGULAR,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const shift = { left: 0, centre: 0.5, right: 1 }[align];
  return { input: data, left: Math.round(x - shift * info.width), top: Math.round(y) };
}

/** A JPEG with each text's top edge at its `y`. */
export async function renderPage(texts: PlacedText[], width: number, height: number, background = '#fbf7ef') {
  return sharp({ create: { width, height, channels: 3, background } })
    .composite(await Promise.all(texts.map(drawText)))
    .jpeg({ quality: 88 })
    .toBuffer();
}

/** Sets sections down one column. */
export function setColumn(sections: MenuSection[], { left = 60, right = 940, top = 50 } = {}) {
  const texts: PlacedText[] = [];
  let y = top;
  const place = (text: Omit<PlacedText, 'y'>, advance: number) => {
    texts.push({ ...text, y });
    y += advance;
  };
  for (const { heading, note, items } of sections) {
    place({ text: heading, x: left, size: 36, bold: true, colour: '#8a2a2a' }, 56);
    if (note) place({ text: note, x: left, size: 18, colour: '#555555' }, 44);
    for (const { name, description, price } of items) {
      if (price) place({ text: price, x: right, size: 24, align: 'right' }, 0);
      place({ text: name, x: left, size: 24, bold: true }, 33);
      if (description) place({ text: description, x: left, size: 18, colour: '#555555' }, 28);
      y += 16;
    }
    y += 24;
  }
  return { texts, bottom: y };
}

export function renderMenu(sections: MenuSection[]) {
  const { texts, bottom } = setColumn(sections);
  return renderPage(texts, 1000, bottom + 30);
}

export const SAMPLE_MENU: MenuSection[] = [
  {
    heading: 'Starters',
    items: [
      { name: 'Tomato Soup', description: 'Roasted tomatoes, basil, olive oil', price: '$7' },
      { name: 'Chicken Satay', description: 'Grilled skewers with peanut sauce', price: '$9' },
    ],
  },
  {
    heading: 'Mains',
    items: [
      { name: 'Grilled Chicken Breast', description: 'With steamed rice and broccoli', price: '$17' },
      { name: 'Pulled Pork Sandwich', description: 'Slow cooked shoulder, barbecue sauce, pickles', price: '$15' },
      { name: 'Baked Salmon', description: 'Lemon, dill, new potatoes and green beans', price: '$21' },
      { name: 'Beef Burger', description: 'Lettuce, tomato and onion, served with fries', price: '$16' },
      { name: 'Mushroom Risotto', description: 'Arborio rice, parmesan, thyme', price: '$16' },
      { name: 'Lentil Curry', description: 'Spinach, coconut milk, basmati rice', price: '$14' },
    ],
  },
  { heading: 'Drinks', items: [{ name: 'Lemonade', price: '$4' }] },
];

export const renderSampleMenu = () => renderMenu(SAMPLE_MENU);

export const renderBlankWall = () => renderPage([], 1200, 900, '#d8d2c6');
