import type { Dice } from './dice';
import { drawHouseStyle } from './houseStyle';
import { block, fontFamily, picture, TYPEFACES, words, type PracticePage } from './markup';
import { HAN } from './phrases';
import { drawItemPlan, ItemSetter, type ItemPlan } from './printedItems';
import { setCase, Wording } from './wording';

/** A printed menu or a board: one to four columns, with its masthead, notes and small print. */
export function drawPrintedMenu(dice: Dice): PracticePage {
  const columns = dice.pick([1, 1, 1, 2, 2, 2, 2, 3, 3, 4]);
  const fontSize = dice.between(
    ...((
      [
        [17, 32],
        [15, 25],
        [14, 21],
        [13, 18],
      ] as const
    )[columns - 1] as [number, number]),
  );
  const width = Math.min(
    1600,
    Math.round(fontSize * columns * dice.between(15, columns === 1 ? 42 : 29) + 4 * fontSize),
  );
  const wording = new Wording(dice);
  const style = drawHouseStyle(dice, fontSize);
  const setter = new ItemSetter(dice, wording, style);
  const housePlan = drawItemPlan(dice, style);
  const { language } = wording;

  const aside = (text: string, size: number): string =>
    block(
      `break-inside:avoid;margin:.4em 0;font-size:${size}em;text-align:${dice.pick(['center', 'center', 'left'])};${dice.pick(['', '', 'font-weight:700', 'font-style:italic', style.name.css])}`,
      words('other', dice.chance(0.3) ? text.toUpperCase() : text),
    );
  const smallPrint = (): string =>
    dice.chance(0.7)
      ? aside(dice.pick(language.smallPrint), dice.between(0.65, 1.25))
      : aside(wording.prose(2, 28), dice.between(0.65, 1));

  const heading = (plan: ItemPlan, minor: boolean): string => {
    const { css, casing } = minor ? style.subheading : style.heading;
    const text = plan.script === 'han' ? dice.pick(HAN.headings) : setCase(wording.heading(), casing);
    const note = dice.chance(0.75) ? dice.pick(language.notes) : setCase(wording.description(', '), 'sentence');
    const noteStyle = `margin-bottom:.5em;${style.description.css}${dice.pick(['', '', 'font-weight:700;', 'font-style:italic;'])}${style.headingBox.includes('center') ? 'text-align:center' : ''}`;
    return (
      block(`break-after:avoid;${minor ? '' : style.headingBox}`, words('heading', text, css)) +
      (dice.chance(0.22) ? block(noteStyle, words('description', note)) : '')
    );
  };

  const nextPlan = (): ItemPlan =>
    dice.chance(0.72)
      ? housePlan
      : { ...housePlan, form: dice.pick(['list', 'list', 'list', 'stacked', 'stacked', 'runIn', 'grid', 'row']) };
  const section = (index: number): string => {
    const plan = nextPlan();
    const headed = dice.chance(index === 0 ? 0.85 : 0.97);
    return block(
      `margin-bottom:${style.sectionGap}em`,
      headed ? heading(plan, index > 0 && dice.chance(0.08)) : '',
      setter.items(plan, dice.whole(2, plan.form === 'list' ? 16 : 8)),
      dice.chance(0.08) ? smallPrint() : '',
      dice.chance(0.025) ? dice.times(3, 9, smallPrint).join('') : '',
      dice.chance(0.07) ? picture(dice, 'height:6em;margin:.5em 15%') : '',
    );
  };

  const flow = `columns:${columns};column-gap:${dice.pick([0.6, 1, 1.5, 2.5, 4])}em;`;
  const spanning = (): string => {
    const plan = nextPlan();
    return (
      heading(plan, false) +
      block(`${flow}margin-bottom:${style.sectionGap}em`, setter.items(plan, columns * dice.whole(1, 4)))
    );
  };
  const body =
    columns > 1 && dice.chance(0.25)
      ? dice.times(2, 4, spanning).join('')
      : block(flow, ...dice.times(1, 2 * columns + 1, section));

  const title = words(
    'other',
    wording.restaurant(),
    `${fontFamily(dice.pick(TYPEFACES.display))}font-size:${dice.between(1.6, 3.6)}em;color:${style.accent}`,
  );
  const masthead = dice.chance(0.6)
    ? block('text-align:center;margin-bottom:1em', title, ...dice.times(0, 2, smallPrint))
    : '';
  const footer = dice.chance(0.6) ? dice.times(1, 3, smallPrint).join('') : '';
  return { html: block(`${style.page}padding:2em`, masthead, body, footer), width, isPhoto: dice.chance(0.5) };
}
