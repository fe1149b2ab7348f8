import sharp from 'sharp';
import { renderPage, type MenuSection, type PlacedText } from '../src/testing/renderMenu';

const PAGE = { width: 1200, height: 1600, margin: 84, gap: 64, top: 370 };
const INK = { paper: '#FCF7EC', green: '#24483B', rust: '#A8482A', grey: '#55524C', gold: '#D9B56A' };

const section = (heading: string, items: [name: string, description: string, price: string][]): MenuSection => ({
  heading,
  items: items.map(([name, description, price]) => ({ name, description, price })),
});

/** An invented restaurant, with something for each exclusion and each kind of day. */
const COLUMNS: MenuSection[][] = [
  [
    section('Starters', [
      ['Tomato Basil Soup', 'With toasted sourdough', '8'],
      ['Crispy Calamari', 'Lemon and garlic aioli', '13'],
      ['Hummus Plate', 'Warm pita, cucumber and olives', '10'],
    ]),
    section('Salads and Bowls', [
      ['Chicken Caesar Salad', 'Romaine, parmesan and croutons', '16'],
      ['Beet and Goat Cheese Salad', 'Arugula, walnuts, balsamic dressing', '14'],
      ['Teriyaki Chicken Bowl', 'Steamed rice, broccoli and sesame', '17'],
      ['Falafel Bowl', 'Quinoa, tomato and tahini dressing', '15'],
    ]),
    section('Desserts', [
      ['Chocolate Brownie', 'With vanilla ice cream', '9'],
      ['Lemon Sorbet', 'With fresh berries', '7'],
    ]),
  ],
  [
    section('Mains', [
      ['Grilled Salmon', 'Roasted potatoes and asparagus', '24'],
      ['Steak Frites', 'Sirloin, herb butter and fries', '28'],
      ['Bacon Cheeseburger', 'Cheddar and pickles, with fries', '18'],
      ['Pork Chop', 'Mashed potatoes and green beans', '23'],
      ['Shrimp Pad Thai', 'Rice noodles, egg and peanuts', '19'],
      ['Mushroom Risotto', 'Parmesan and thyme', '18'],
      ['Chicken Tacos', 'Corn tortillas, salsa and avocado', '16'],
    ]),
    section('Drinks', [
      ['Lemonade', '', '5'],
      ['Cappuccino', '', '4'],
      ['Orange Juice', '', '5'],
      ['Red Wine', '', '9'],
    ]),
  ],
];

function drawSprig(x: number, y: number, direction: 1 | -1): string {
  const leaves = [0, 1, 2, 3, 4].flatMap((step) =>
    [-38, 38].map(
      (angle) =>
        `<path d="M0 0Q20 -13 44 0Q20 13 0 0" transform="translate(${18 + step * 25} 0) rotate(${angle}) scale(${1 - step * 0.09})"/>`,
    ),
  );
  return `<g transform="translate(${x} ${y}) scale(${direction} 1) rotate(-12)" fill="#7FA08A">
    <rect y="-1.5" width="140" height="3"/>${leaves.join('')}</g>`;
}

export async function renderDemoMenu(): Promise<Buffer> {
  const { width, height, margin, gap } = PAGE;
  const columnWidth = (width - 2 * margin - gap) / 2;
  const texts: PlacedText[] = [
    { text: 'Quince & Sorrel', x: width / 2, y: 140, size: 68, bold: true, colour: INK.green, align: 'centre' },
    { text: 'Open every day from noon', x: width / 2, y: 236, size: 21, colour: INK.grey, align: 'centre' },
  ];
  const shapes = [
    `<rect x="14" y="14" width="${width - 28}" height="${height - 28}" fill="none" stroke="${INK.green}" stroke-width="28"/>`,
    `<rect x="44" y="44" width="${width - 88}" height="${height - 88}" fill="none" stroke="${INK.gold}" stroke-width="2"/>`,
    drawSprig(290, 185, -1),
    drawSprig(width - 290, 185, 1),
  ];
  COLUMNS.forEach((sections, column) => {
    const x = margin + column * (columnWidth + gap);
    let y = PAGE.top;
    for (const { heading, items } of sections) {
      texts.push({ text: heading, x, y, size: 35, bold: true, colour: INK.rust });
      shapes.push(`<rect x="${x}" y="${y + 46}" width="${columnWidth}" height="2" fill="${INK.gold}"/>`);
      y += 72;
      for (const { name, description, price = '' } of items) {
        texts.push({ text: name, x, y, size: 26, bold: true, colour: INK.green });
        texts.push({ text: `$${price}`, x: x + columnWidth, y, size: 23, colour: INK.green, align: 'right' });
        if (description) texts.push({ text: description, x, y: y + 36, size: 20, colour: INK.grey });
        y += description ? 92 : 54;
      }
      y += 34;
    }
  });
  const ornament = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes.join('')}</svg>`;
  return sharp(await renderPage(texts, width, height, INK.paper))
    .composite([{ input: Buffer.from(ornament) }])
    .jpeg({ quality: 80, mozjpeg: true })
    .toBuffer();
}

export const DEMO_DISH_NAMES = COLUMNS.flat().flatMap(({ items }) => items.map(({ name }) => name));
