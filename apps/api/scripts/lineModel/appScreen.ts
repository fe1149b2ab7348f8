import type { Dice } from './dice';
import { block, fontFamily, picture, words, type PracticePage } from './markup';
import { APP_WORDS } from './phrases';
import { setCase, Wording } from './wording';

/** A delivery app's store page: a list, a grid or cards, with tabs, ratings, fees and sometimes a basket. */
export function drawAppScreen(dice: Dice): PracticePage {
  const wide = dice.chance(0.25);
  const wording = new Wording(dice);
  const dark = dice.chance(0.12);
  const muted = `color:hsl(0 0% ${dark ? 68 : dice.whole(30, 48)}%);font-size:${dice.between(0.78, 0.95)}em;`;
  const nameStyle = `font-weight:${dice.pick([400, 700, 700, 700])};`;
  const casing = dice.pick(['title', 'title', 'title', 'sentence'] as const);
  const currency = dice.pick(['$', '$', '£', 'USD ', '€', '₹']);
  const [priceFirst, calories, pictureFirst] = [dice.chance(0.4), dice.chance(0.25), dice.chance(0.25)];
  const clamp = (lines: number): string =>
    `display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:${lines};overflow:hidden;`;

  const price = (): string =>
    words('figure', `${currency}${dice.whole(3, 29)}.${dice.pick(['00', '49', '95', '99'])}`, 'font-size:.9em');
  const name = (): string => words('name', setCase(wording.dishName(), casing), nameStyle);
  const chrome = (text: string, style = muted): string => words('other', text, style);
  const row = (cells: string[]): string =>
    block('display:flex;gap:1.6em;white-space:nowrap;overflow:hidden;margin:.6em 0', ...cells);
  const facts = (): string =>
    block(
      'margin:.15em 0',
      price(),
      calories ? words('figure', ` • ${dice.whole(20, 130)}0 Cal.`, muted) : '',
      dice.chance(0.25) ? ` &nbsp;${chrome(dice.pick(APP_WORDS.badges))}` : '',
    );
  const badge = (): string =>
    dice.chance(0.15)
      ? block('', chrome(dice.pick(APP_WORDS.badges), 'color:#1a7f4b;font-weight:700;font-size:.75em'))
      : '';

  const listed = (): string => {
    const description = dice.chance(0.85)
      ? block(
          muted + clamp(2),
          words('description', setCase(wording.description(', '), dice.pick(['sentence', 'sentence', 'title']))),
        )
      : '';
    const text = block(
      'flex:1;min-width:0',
      block(clamp(2), name()),
      ...(priceFirst ? [facts(), description] : [description, facts()]),
      badge(),
    );
    const photo = dice.chance(0.85) ? picture(dice, 'width:5.5em;height:5.5em') : '';
    return block(
      'display:flex;gap:1em;padding:.8em 0;border-bottom:1px solid #8883',
      ...(pictureFirst ? [photo, text] : [text, photo]),
    );
  };
  const tile = (): string =>
    block('min-width:0', picture(dice, 'height:7em;margin-bottom:.4em'), block(clamp(2), name()), facts(), badge());
  const grid = (across: number, cells: string[]): string =>
    block(`display:grid;grid-template-columns:repeat(${across},1fr);gap:.4em 1em`, ...cells);
  const sectionTitle = (): string => (dice.chance(0.4) ? dice.pick(APP_WORDS.tabs) : wording.heading());
  const section = (): string =>
    block(
      'margin:.9em 0 .3em',
      words('heading', sectionTitle(), `font-weight:700;font-size:${dice.between(1.15, 1.5)}em`),
    ) +
    (dice.chance(0.2) ? block(muted, words('description', wording.prose(4, 11))) : '') +
    (dice.chance(0.35)
      ? grid(wide ? 5 : dice.whole(2, 3), dice.times(3, 6, tile))
      : grid(wide ? 2 : 1, dice.times(2, 5, listed)));

  const spread = (...cells: string[]): string =>
    block('display:flex;justify-content:space-between;gap:1em;margin:.5em 0', ...cells);
  const basket = block(
    'width:16em;font-size:.9em',
    ...dice.times(1, 3, () =>
      spread(chrome(`${dice.whole(1, 2)}x ${setCase(wording.dishName(), casing)}`, ''), price()),
    ),
    ...APP_WORDS.totals.map((label) => spread(chrome(label, ''), price())),
  );
  const storeHeader = dice.chance(0.45)
    ? picture(dice, 'height:7em') +
      block('margin-top:.4em', chrome(wording.restaurant(), 'font-weight:700;font-size:1.7em')) +
      dice
        .times(2, 4, () =>
          row(dice.times(1, 2, () => chrome(dice.pick(APP_WORDS.header), dice.pick([muted, nameStyle])))),
        )
        .join('')
    : block('margin:.6em 2.5em', chrome(wording.restaurant(), 'font-weight:700;font-size:1.1em'));
  const content =
    spread(chrome(`${dice.whole(1, 12)}:${dice.whole(10, 59)}`), chrome(`5G ${dice.whole(10, 99)}%`)) +
    storeHeader +
    (dice.chance(0.75)
      ? row(dice.times(3, 6, () => chrome(sectionTitle(), dice.pick([muted, `${nameStyle}font-size:.9em`]))))
      : '') +
    block(
      'display:flex;gap:2em',
      block('flex:1;min-width:0', ...dice.times(2, 3, section)),
      wide && dice.chance(0.6) ? basket : '',
    );
  const page = `padding:.5em 1em;background:${dark ? '#151515' : '#fff'};color:${dark ? '#eee' : '#191919'};${fontFamily(dice.pick(['roboto', 'open-sans', 'poppins', 'lato', 'arimo', 'nunito']))}font-size:${wide ? dice.whole(15, 20) : dice.whole(24, 31)}px;line-height:${dice.between(1.2, 1.45)}`;
  const footer = dice.chance(0.4) ? spread(...dice.times(1, 4, () => chrome(dice.pick(APP_WORDS.footer)))) : '';
  return {
    html: block(page, block(`max-height:${wide ? 950 : 1480}px;overflow:hidden`, content), footer),
    width: wide ? 1500 : 740,
    isPhoto: false,
  };
}

/** A page with text and no dishes: prose under headings, or a form of labels and figures. */
export function drawOtherPage(dice: Dice): PracticePage {
  const wording = new Wording(dice);
  const parts = dice.times(3, 7, () =>
    dice.pick([
      () => block('margin:.6em 0', words('other', wording.prose(20, 70))),
      () =>
        block(
          `font-weight:700;font-size:${dice.between(1, 2.2)}em`,
          words('other', setCase(wording.prose(1, 4), dice.pick(['upper', 'title']))),
        ),
      () => block('margin:.6em 0', words('other', dice.pick(wording.language.smallPrint))),
    ])(),
  );
  const page = `padding:3em;background:#fff;${fontFamily(dice.pick(['tinos', 'arimo', 'lora', 'courier-prime']))}font-size:${dice.whole(16, 30)}px`;
  return { html: block(page, ...parts), width: 1000, isPhoto: dice.chance(0.5) };
}
