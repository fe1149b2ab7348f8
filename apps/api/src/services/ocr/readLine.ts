import type { RgbImage } from '../images/decodeImage';
import { decodeSteps, type Character } from './ctc';
import { clamp, pointIn, type Box } from './geometry';
import { findInk, penAt, type Ink } from './ink';
import type { Recogniser } from './recogniser';
import { sampleBox } from './sample';
import type { Glyph, TextLine } from './types';

const CROP_HEIGHT = 48;
/** The recogniser takes one step for this many columns. */
const STEP_COLUMNS = 8;
const MAX_CROP_WIDTH = 3200;
const SPACE_PROBABILITY = 0.03;

export async function readLine(recogniser: Recogniser, image: RgbImage, box: Box): Promise<TextLine> {
  const steps = Math.round((CROP_HEIGHT * box.width) / box.height / STEP_COLUMNS);
  const crop = sampleBox(image, box, clamp(steps * STEP_COLUMNS, 2 * STEP_COLUMNS, MAX_CROP_WIDTH), CROP_HEIGHT);
  const characters = decodeSteps(await recogniser.read(crop), recogniser.alphabet);
  return describeLine(box, characters, findInk(crop));
}

function describeLine(box: Box, characters: readonly Character[], ink: Ink): TextLine {
  const { width, height } = ink.crop;
  const columnPx = box.width / width;
  const rowPx = box.height / height;
  const centres = characters.map(({ step }) => step * STEP_COLUMNS);
  const reach = (0.6 * (ink.bottom - ink.top) * rowPx) / columnPx;
  const start = Math.min(
    Math.max(
      0,
      ink.columns.findIndex((value) => value > 0.5),
    ),
    centres[0] ?? width,
  );
  const end = Math.max(ink.columns.findLastIndex((value) => value > 0.5) + 1 || width, centres.at(-1) ?? 0);

  let text = '';
  const glyphs: Glyph[] = [];
  characters.forEach(({ text: symbol, confidence, rival, space }, index) => {
    const centre = centres[index];
    const pen = penAt(ink, centre - reach, centre + reach, columnPx / rowPx);
    const glyph = {
      offset: (centre - start) * columnPx,
      confidence,
      spaceBefore: 0,
      stroke: pen.stroke * rowPx,
      ink: pen.ink,
    };
    const previous = glyphs.at(-1);
    const spaced = previous && space >= SPACE_PROBABILITY;
    if (spaced) {
      text += ' ';
      glyphs.push({ ...glyph, offset: (previous.offset + glyph.offset) / 2, confidence: space });
    }
    text += symbol;
    glyphs.push({ ...glyph, spaceBefore: previous && !spaced ? space : 0, ...(rival !== undefined && { rival }) });
    // A few classes are made of several code points.
    for (let extra = [...symbol].length; extra > 1; extra--) glyphs.push(glyph);
  });

  return {
    text,
    confidence: characters.reduce((sum, { confidence }) => sum + confidence, 0) / (characters.length || 1),
    ...pointIn(box, ((start + end - width) / 2) * columnPx, ((ink.top + ink.bottom - height) / 2) * rowPx),
    width: (end - start) * columnPx,
    height: Math.max(1, (ink.bottom - ink.top) * rowPx),
    angle: box.angle,
    glyphs,
  };
}
