import { HAN_OR_KANA, sliceRun, textOf, type Run } from '../layout/run';

const HAN_WORD = new RegExp(`${HAN_OR_KANA.source}{2}`, 'u');
const LAST_SCRAP = /(?<=\S{3}.* )\p{L}{1,2}$/u;
const DOUBTFUL = 0.75;

/** Drops what the recogniser made of icons and ornaments: lone Chinese characters on a Western page, and doubtful scraps that end a line. */
export function dropSpecks(runs: readonly Run[]): Run[] {
  const hasHan = runs.filter((run) => HAN_WORD.test(textOf(run.letters))).length > runs.length / 20;
  return runs
    .map((run) => {
      const letters =
        hasHan || HAN_WORD.test(textOf(run.letters))
          ? run.letters
          : run.letters.filter(({ char }) => char < '\u3040' || !HAN_OR_KANA.test(char));
      const scrap = LAST_SCRAP.exec(textOf(letters));
      // A doubtful "N" may still be the mark for nuts.
      const isSpeck =
        scrap && !/n/i.test(scrap[0]) && letters.slice(scrap.index).every((letter) => letter.confidence < DOUBTFUL);
      return sliceRun({ ...run, letters }, 0, isSpeck ? scrap.index : letters.length);
    })
    .filter(
      ({ letters }) =>
        letters.length > 1 || letters.some((letter) => letter.confidence >= DOUBTFUL || /n/i.test(letter.char)),
    );
}

const DOLLAR_PRICE = /(?:\$|(?<=\S )S)\d/;

/** Where prices are in dollars, an "S" that a figure follows in mid-line is a dollar sign. */
export function restoreDollars(runs: Run[]): Run[] {
  if (runs.filter((run) => DOLLAR_PRICE.test(textOf(run.letters))).length < 3) return runs;
  return runs.map((run) => ({
    ...run,
    letters: run.letters.map((letter, at, all) => {
      const isSign =
        at > 2 && letter.char === 'S' && /\d/.test(all[at + 1]?.char ?? '') && all[at + 1].spaceBefore < 0.01;
      return isSign ? { ...letter, char: '$' } : letter;
    }),
  }));
}
