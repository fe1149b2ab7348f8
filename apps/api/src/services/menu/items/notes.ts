import { foldText } from '@menu-calories/core';
import { gapBetween, type Fragment } from '../layout/fragment';
import { wordPattern } from '../text/vocabulary';

/** A sentence anywhere on the page that says what a kind of dish is made with. */
export interface PageNote {
  text: string;
  /** Word stems of the dishes that it speaks of; none where it speaks of them all. */
  stems: string[];
}

const CLAIM = new RegExp(
  String.raw`(?<![a-z])(?:all|every|our|tod[oa]s|tou(?:te)?s|alle|tutt[ei])\b(.{0,45}?) ?\b(?:(?:are|is) )?(?:contains?|comes?|includes?|(?:made|cooked|fried|prepared|served|topped|finished) (?:with|in|on)|contienen?|incluyen|llevan|contiennent|sont servie?s|enthalten|contengono|bevatten)\b`,
);
const COOKING_FAT = /\bwe (fry|cook|use)\b.*\b(?:oil|lard|ghee|butter|dripping)/;
/** Warnings about traces are true of every kitchen. The app already tells each diner to ask about cross-contact. */
const GENERAL_WARNING = wordPattern(
  'may might traces? trazas spuren cross facility guarantee pueden peuvent konnen possono',
);
const EVERYTHING = wordPattern(
  'of our the and dishes dish food foods items? meals? orders? los las nuestr[oa]s platos nos les plats unsere gerichte i le piatti',
);

function toParagraphs(lines: readonly Fragment[]): string[] {
  const paragraphOf = new Map<Fragment, string[]>();
  for (const line of lines) {
    const paragraph = (line.above && gapBetween(line.above, line) < 1.5 && paragraphOf.get(line.above)) || [];
    paragraph.push(line.raw);
    paragraphOf.set(line, paragraph);
  }
  return [...new Set(paragraphOf.values())].map((paragraph) => paragraph.join(' '));
}

export function findPageNotes(lines: readonly Fragment[]): PageNote[] {
  return toParagraphs(lines)
    .flatMap((paragraph) => paragraph.split(/(?<=\p{L}{3}[.!])\s|\s(?=All |ALL |\*)/u))
    .flatMap((text) => {
      const folded = foldText(text);
      const subject =
        CLAIM.exec(folded)?.[1] ??
        COOKING_FAT.exec(folded)?.[1]
          .replace(/cook|use/, '')
          .replace('fry', 'fried fries crispy tempura');
      if (subject === undefined || GENERAL_WARNING.test(folded)) return [];
      const words = (subject.match(/[a-z]+/g) ?? []).filter((word) => !EVERYTHING.test(word));
      return [
        {
          text,
          stems: words.map((word) => (word.length > 5 ? word.replace(/(?:ie|e)?s$/, '') : word.replace(/s$/, ''))),
        },
      ];
    });
}

export function notesAbout(dishText: string, notes: readonly PageNote[]): string[] {
  const folded = foldText(dishText);
  return notes
    .filter(({ stems }) => !stems.length || stems.some((stem) => folded.includes(stem)))
    .map((note) => note.text);
}
