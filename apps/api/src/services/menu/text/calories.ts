export interface KcalRange {
  min: number;
  max: number;
}

const KJ_PER_KCAL = 4.184;
const MAX_KCAL = 6000;

const FIGURE = String.raw`(?<![\d$£€]|\d[.,])(?:\d[,. ]\d{3}|\d[\dOo]{0,4})(?![.,]?\d)`;
// In "Burger 12 - 650 Cal" the first figure is a price.
const FIGURES = String.raw`(?!\d\d? [-/] \d{3})${FIGURE}(?: ?(?:[-/~]|to) ?${FIGURE}){0,3}`;
const KCAL_WORD = String.raw`(?:k ?ca[l1i]s?|ca[l1i](?:s|ories|orias|orías)?|kalorien|大卡|千卡|キロカロリー)(?!\p{L})\.?`;
const KJ_WORD = String.raw`kj(?!\p{L})`;

// "$9 650 Cal" must not read as 9,650, so a space marks thousands only where the figure is a plausible one.
const energyPattern = (word: string): string =>
  String.raw`(?:(${FIGURES}) ?${word}|(?<!\p{L})${word} ?:? ?(${FIGURES}))`;
const KCAL = new RegExp(energyPattern(KCAL_WORD), 'giu');
const KJ = new RegExp(energyPattern(KJ_WORD), 'giu');

export const ENERGY_AT_END = new RegExp(String.raw`\(? ?${energyPattern(`(?:${KCAL_WORD}|${KJ_WORD})`)} ?\)?$`, 'iu');
export const ENERGY_TITLE = new RegExp(String.raw`^\(?(?:${KCAL_WORD}|${KJ_WORD})\)?$`, 'iu');

function readFigures(text: string, pattern: RegExp, perKcal: number): number[] {
  return [...text.matchAll(pattern)]
    .flatMap((match) => (match[1] ?? match[2]).split(/ ?(?:[-/~]|to) ?/))
    .map((figure) => figure.replace(/o/gi, '0'))
    .map((figure) => (perKcal === 1 ? figure.replace(/^[3-9] /, '') : figure))
    .map((figure) => Math.round(Number(figure.replace(/\D/g, '')) / perKcal))
    .filter((kcal) => kcal <= MAX_KCAL);
}

/** The calories that a text prints, over all its sizes. Kilojoules count only where no calories stand beside them. */
export function readCalories(text: string): KcalRange | undefined {
  const kcal = readFigures(text, KCAL, 1);
  const figures = kcal.length ? kcal : readFigures(text.replace(KCAL, ''), KJ, KJ_PER_KCAL);
  return figures.length ? { min: Math.min(...figures), max: Math.max(...figures) } : undefined;
}
