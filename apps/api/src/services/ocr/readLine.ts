import type { RgbImage } from '../images/decodeImage';
import { decodeSteps, type Character } from './ctc';
import { describeLine } from './describeLine';
import { clamp, pointIn, type Box } from './geometry';
import { STEP_COLUMNS, type Recogniser } from './recogniser';
import { sampleBox, scratchFloats } from './sample';
import { surveyLine, type Survey } from './survey';
import type { Detail } from './tuning';
import type { TextLine } from './types';

/** A reading with a letter or digit less likely than this is worth a closer look. */
const SURE = 0.8;
/** The fewest and the most strokes that writing has along one height of its box. */
const STROKES_PER_HEIGHT = { min: 2.5, max: 7.5 };
/** In heights of the letters' body. The detector's box is too tight on large capitals, and loose on small print. */
const CROP_HEIGHT = { min: 1.55, max: 2.4 };

const spanBuffer = scratchFloats();
const cropBuffer = scratchFloats();

export async function readLine(recogniser: Recogniser, image: RgbImage, box: Box): Promise<TextLine> {
  const survey = surveyLine(image, box);
  let characters: Character[] = [];
  for (const detail of recogniser.tuning.details) {
    characters = await readSpans(recogniser, image, survey, detail);
    if (characters.every(({ text, confidence }) => confidence >= SURE || !/[\p{L}\p{N}]/u.test(text))) break;
  }
  return describeLine(survey, characters);
}

/** Reads a line's spans side by side in one crop. Positions come back as columns of the survey. */
async function readSpans(
  recogniser: Recogniser,
  image: RgbImage,
  survey: Survey,
  detail: Detail,
): Promise<Character[]> {
  const { box, ink, band, spans } = survey;
  const { rows } = detail;
  const strokes = clamp(
    survey.strokesPerColumn,
    STROKES_PER_HEIGHT.min / ink.height,
    STROKES_PER_HEIGHT.max / ink.height,
  );
  let totalSteps = 0;
  const parts = spans.map((span) => {
    const steps = Math.max(2, Math.round((span.to - span.from) * strokes * detail.stepsPerStroke));
    totalSteps += steps;
    return { ...span, firstStep: totalSteps - steps, steps };
  });

  const width = totalSteps * STEP_COLUMNS;
  const data = cropBuffer(3 * rows * width);
  const columnPx = box.width / ink.width;
  const height =
    box.height *
    clamp(1, (CROP_HEIGHT.min * band.body) / ink.height, Math.max(0.8, (CROP_HEIGHT.max * band.body) / ink.height));
  for (const { from, to, firstStep, steps } of parts) {
    const centre = pointIn(box, ((from + to - ink.width) / 2) * columnPx, 0);
    const part = sampleBox(
      image,
      { ...box, ...centre, width: (to - from) * columnPx, height },
      steps * STEP_COLUMNS,
      rows,
      spanBuffer,
    );
    for (let row = 0; row < 3 * rows; row++) {
      data.set(part.data.subarray(row * part.width, (row + 1) * part.width), row * width + firstStep * STEP_COLUMNS);
    }
  }

  return decodeSteps(await recogniser.read({ data, width, height: rows })).map((character) => {
    const { from, to, firstStep, steps } = parts.findLast((part) => part.firstStep <= character.position) ?? parts[0];
    return { ...character, position: from + ((character.position - firstStep) / steps) * (to - from) };
  });
}
