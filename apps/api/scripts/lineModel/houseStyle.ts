import type { Dice } from './dice';
import { fontFamily, TYPEFACES } from './markup';
import type { Casing } from './wording';

export interface TextStyle {
  css: string;
  casing: Casing;
}

/** How one printed menu sets its text. Names differ from descriptions by a random few of size, weight, case, colour and face. */
export interface HouseStyle {
  page: string;
  name: TextStyle;
  description: TextStyle;
  heading: TextStyle;
  subheading: TextStyle;
  headingBox: string;
  price: string;
  accent: string;
  /** Items are centred, or now and then set flush right. */
  ragged?: 'center' | 'right';
  /** In ems. */
  itemGap: number;
  sectionGap: number;
}

export function drawHouseStyle(dice: Dice, fontSize: number): HouseStyle {
  const dark = dice.chance(0.25);
  const paper = `hsl(${dice.whole(0, 360)} ${dice.whole(0, 60)}% ${dark ? dice.whole(3, 22) : dice.whole(82, 100)}%)`;
  const grey = (strength: number): string => `hsl(0 0% ${dark ? 100 - strength : strength}%)`;
  const colour = (): string => `hsl(${dice.whole(0, 360)} 75% ${dark ? 62 : 32}%)`;
  const [ink, accent] = [dice.chance(0.12) ? colour() : grey(dice.whole(0, 15)), colour()];
  const body = dice.pick(dice.chance(0.92) ? TYPEFACES.text : ['kalam', 'patrick-hand', 'oswald']);
  const otherFace = (probability: number, display: number): string =>
    dice.chance(probability) ? fontFamily(dice.pick(dice.chance(display) ? TYPEFACES.display : TYPEFACES.text)) : '';
  const maybe = (probability: number, css: string): string => (dice.chance(probability) ? css : '');

  const nameWeight = maybe(0.72, 'font-weight:700;');
  const nameCasing = dice.pick<Casing>([
    'upper',
    'upper',
    'upper',
    'upper',
    'title',
    'title',
    'title',
    'title',
    'title',
    'sentence',
    'sentence',
    'lower',
  ]);
  const nameFace = otherFace(0.35, 0.55);
  const descriptionSize = dice.chance(nameWeight || nameCasing === 'upper' ? 0.22 : 0.06)
    ? 1
    : dice.between(0.58, 0.95);
  const headingSize = dice.pick([
    dice.between(1, 1.25),
    dice.between(1.2, 1.7),
    dice.between(1.3, 1.9),
    dice.between(1.6, 2.5),
  ]);
  const banner = dice.chance(0.22);
  const headingColour = banner ? paper : dice.chance(headingSize < 1.2 ? 0.75 : 0.55) ? accent : ink;
  const centred = dice.chance(0.17);
  return {
    page: `background:${paper};color:${ink};${fontFamily(body)}font-size:${fontSize}px;line-height:${dice.between(1.05, 1.5)};`,
    name: {
      css: `${nameWeight}${nameFace}${maybe(0.22, `color:${dice.chance(0.6) ? accent : colour()};`)}${maybe(0.15, 'letter-spacing:.06em;')}${maybe(0.05, 'font-style:italic;')}${maybe(0.04, 'font-variant:small-caps;')}`,
      casing: nameCasing,
    },
    description: {
      css: `font-size:${descriptionSize}em;${maybe(0.3, 'font-style:italic;')}${maybe(0.25, `color:${grey(dice.whole(20, 42))};`)}${maybe(0.06, `color:${colour()};`)}${maybe(descriptionSize < 0.8 ? 0.15 : 0, 'font-weight:700;')}`,
      casing: dice.pick<Casing>([
        'sentence',
        'sentence',
        'sentence',
        'sentence',
        'lower',
        'lower',
        'title',
        'title',
        descriptionSize < 0.85 ? 'upper' : 'lower',
      ]),
    },
    heading: {
      css: `font-size:${headingSize}em;color:${headingColour};${maybe(headingSize < 1.25 ? 1 : 0.7, 'font-weight:700;')}${otherFace(0.55, 0.65) || nameFace}${maybe(0.2, `letter-spacing:${dice.between(0.05, 0.3)}em;`)}${maybe(0.12, 'font-style:italic;')}`,
      casing: dice.chance(0.62) ? 'upper' : 'title',
    },
    subheading: {
      css: `font-weight:700;font-size:${dice.between(1, 1.2)}em;${nameWeight && `color:${accent};`}`,
      casing: dice.pick(['upper', 'title']),
    },
    headingBox: `margin-bottom:${dice.between(0.05, 0.9)}em;${centred || dice.chance(0.42) ? 'text-align:center;' : ''}${banner ? `background:${accent};padding:.15em .4em;` : maybe(0.25, `border-bottom:2px solid ${accent};`)}`,
    price: `white-space:nowrap;${dice.chance(0.7) ? nameWeight : ''}${maybe(0.25, `color:${accent};`)}${maybe(0.25, 'font-size:.85em;')}`,
    accent,
    ragged: centred ? dice.pick(['center', 'center', 'center', 'center', 'center', 'right']) : undefined,
    itemGap: dice.pick([0, dice.between(0.1, 0.5), dice.between(0.3, 0.9), dice.between(0.5, 1.5)]),
    sectionGap: dice.between(0.4, 2.2),
  };
}
