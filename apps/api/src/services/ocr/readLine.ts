import type { RgbImage } from '../images/decodeImage';
import { decodeSteps, type Character } from './ctc';
import { describeLine } from './describeLine';
import type { Box } from './geometry';
import type { Leader } from './leaders';
import { cropLine } from './lineCrop';
import type { Recogniser } from './recogniser';
import { surveyLine } from './survey';
import type { TextLine } from './types';

/** A reading with a letter or digit less likely than this is worth a closer look. */
const SURE = 0.8;

export async function readLine(recogniser: Recogniser, image: RgbImage, box: Box): Promise<TextLine> {
  const survey = surveyLine(image, box);
  let characters: Character[] = [];
  for (const detail of recogniser.tuning.details) {
    const crop = cropLine(image, survey, detail);
    characters = decodeSteps(await recogniser.read(crop));
    for (const character of characters) character.position = crop.columnAt(character.position);
    if (characters.every(({ text, confidence }) => confidence >= SURE || !/[\p{L}\p{N}]/u.test(text))) break;
  }
  return describeLine(survey, characters.length > 0 ? survey.leaders.reduce(withLeader, characters) : []);
}

/** Puts an erased leader back as three dots, however long it was. */
function withLeader(characters: Character[], { dots }: Leader): Character[] {
  const added = dots.slice(0, 3).map((position) => ({ text: '.', position, confidence: 1, space: 0 }));
  // The recogniser may place the first letter after a gap a little early, but never as far as the first dot.
  const after = characters.findIndex(({ position }) => position > dots[1]);
  if (after < 0) return [...characters, ...added];
  const next = { ...characters[after], position: Math.max(characters[after].position, dots[2]), space: 1 };
  return characters.toSpliced(after, 1, ...added, next);
}
