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
    .filter((run) => run.letters.length);
}
