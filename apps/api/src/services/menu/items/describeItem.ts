import { foldText } from '@menu-calories/core';
import { assessFoodText, type MenuItemText } from '@menu-calories/food';
import { isCutOff, type Figure, type Fragment } from '../layout/fragment';
import { ENERGY_TITLE, readCalories, type KcalRange } from '../text/calories';
import { findBracketedCodes, type Legend } from '../text/marks';
import { ADD_ON, CONDIMENTS } from '../text/vocabulary';
import { joinLines, type Entry } from './entries';
import type { ItemName } from './name';

const ADD_ON_CLAUSE = /(?:\badd|\bextra|\bsub|\+)/i;

export function figuresOf(lines: readonly Fragment[]): Figure[] {
  return lines.flatMap((line) => [...line.figuresBeside, ...line.figuresBelow]);
}

/** A description or a note as a diner would quote it. Only an add-on keeps its price, which is what shows it to be one. */
export function readBody(lines: readonly Fragment[], opening: readonly string[] = []): string | undefined {
  const texts = lines.map((line) => {
    if (ADD_ON_CLAUSE.test(line.raw)) return [line.raw, ...line.figuresBeside.map((figure) => figure.text)].join(' ');
    const punctuation = isCutOff(line) ? '…' : (/^ ?[.,;&/-]/.exec(line.tail)?.[0] ?? '');
    const opener = /^[&+] ?/.exec(line.raw)?.[0] ?? (line.numbered ? /^\d+ /.exec(line.raw)?.[0] : '') ?? '';
    return [
      opener + line.text + (line.inlinePrices && punctuation.includes('.') ? '' : punctuation),
      ...line.sizes,
    ].join(' ');
  });
  return joinLines([...opening, ...texts]).replace(/ ?\.[. ]*\.$/, '…') || undefined;
}

/** Calories beside the name or under a "Cal" column come first. In a description they count unless they are an add-on's. */
function findCalories({ title, body }: Entry): KcalRange | undefined {
  const figureText = (figure: Figure): string =>
    figure.title && ENERGY_TITLE.test(figure.title) && !/\p{L}/u.test(figure.text)
      ? `${figure.text} ${figure.title}`
      : figure.text;
  const rowText = (line: Fragment): string => [line.raw, ...figuresOf([line]).map(figureText)].join(' ; ');
  const ownPart = (line: Fragment): string => rowText(line).split(ADD_ON_CLAUSE)[0];
  return readCalories(title.map(rowText).join(' ; ')) ?? readCalories(body.map(ownPart).join(' ; '));
}

/** The proteins over a row of prices in a grid. */
function findChoices(title: readonly Fragment[]): string[] {
  const titles = title.flatMap((line) => line.gridTitles ?? []);
  const isChoice = titles.some((word) => assessFoodText(word).namesIngredient);
  return isChoice ? [`Choice of ${titles.join(' or ')}`] : [];
}

function isExtra(name: string): boolean {
  return CONDIMENTS.test(name) || (ADD_ON.test(name) && !/^extra (?:crispy|large|hot|spicy|cheesy)|^sub /.test(name));
}

/** Puts together all that the page says of one item. */
export function describeItem(item: Entry, read: ItemName, heading: Entry | undefined, legend: Legend): MenuItemText {
  const lines = [...item.title, ...item.body, ...(heading?.title ?? [])];
  const codes = [
    ...read.codes,
    ...[...lines, ...figuresOf(lines)].flatMap((piece) => piece.codes),
    ...lines.flatMap((line) => findBracketedCodes(line.text, legend)),
    ...item.title.flatMap((line) => /^[*†‡]+/.exec(line.raw) ?? []),
  ];
  const note = heading && readBody(heading.body);
  return {
    name: read.name,
    otherName: read.otherName,
    description: readBody(item.body, [...read.rest, ...findChoices(item.title)]),
    section: heading && joinLines(heading.title.map((line) => line.text)),
    notes: note ? [note] : [],
    // A bare asterisk points to a note about raw food far more often than to anything else.
    marks: [...new Set(codes)]
      .filter((code) => /\w/.test(code) || legend.has(code))
      .map((code) => ({ code, meaning: legend.get(code) })),
    printedKcal: findCalories(item),
    course: isExtra(foldText(read.name)) ? 'extra' : undefined,
  };
}
