import type { Character } from './ctc';
import { pointIn } from './geometry';
import { penAt } from './ink';
import { capHeight } from './letterBand';
import { findSpaces } from './spaces';
import type { Survey } from './survey';
import type { Glyph, TextLine } from './types';

/** A line starts and ends at columns with this much ink. */
const EDGE_INK = 0.15;
/** A glyph's pen is measured this far to each side of it, in heights of a capital. */
const PEN_REACH = 0.6;

/** Joins what was read with what was measured. The characters' positions are columns of the survey. */
export function describeLine(survey: Survey, characters: readonly Character[]): TextLine {
  const { box, ink, band, columns } = survey;
  const columnPx = box.width / ink.width;
  const rowPx = box.height / ink.height;
  const capitals = capHeight(band, characters.map(({ text }) => text).join(''));
  const isInked = (amount: number): boolean => amount > EDGE_INK;
  const start = Math.min(Math.max(0, columns.findIndex(isInked)), characters[0]?.position ?? Infinity);
  const end = Math.max(columns.findLastIndex(isInked) + 1 || ink.width, characters.at(-1)?.position ?? 0);
  const spaces = findSpaces(survey, characters);

  let text = '';
  const glyphs: Glyph[] = [];
  characters.forEach(({ text: symbol, position, confidence, rival, space }, index) => {
    const reach = PEN_REACH * capitals;
    const pen = penAt(ink, {
      from: position - reach,
      to: position + reach,
      top: band.baseline - capitals,
      bottom: band.baseline,
    });
    const glyph: Glyph = {
      offset: (position - start) * columnPx,
      confidence,
      spaceBefore: 0,
      stroke: pen.stroke * rowPx,
      ink: pen.ink,
    };
    if (spaces[index]) {
      text += ' ';
      glyphs.push({ ...glyph, offset: (glyphs[glyphs.length - 1].offset + glyph.offset) / 2, confidence: space });
    }
    text += symbol;
    glyphs.push({
      ...glyph,
      spaceBefore: index === 0 || spaces[index] ? 0 : space,
      ...(rival !== undefined && { rival }),
    });
    // A class may be made of several code points.
    for (let extra = [...symbol].length; extra > 1; extra--) glyphs.push(glyph);
  });

  return {
    text,
    confidence: characters.reduce((sum, { confidence }) => sum + confidence, 0) / (characters.length || 1),
    ...pointIn(box, ((start + end - ink.width) / 2) * columnPx, (band.baseline - (capitals + ink.height) / 2) * rowPx),
    width: (end - start) * columnPx,
    height: capitals * rowPx,
    angle: box.angle,
    glyphs,
  };
}
