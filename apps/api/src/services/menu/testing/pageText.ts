import type { PageText } from '../../ocr/types';

export interface TypedLine {
  text: string;
  left: number;
  y: number;
  height?: number;
  angle?: number;
  confidence?: number;
}

/** What the OCR would give for some lines, without drawing them. */
export function pageOf(lines: TypedLine[], more: Partial<PageText> = {}): PageText {
  return {
    width: 1200,
    height: 1600,
    turns: 0,
    brightness: 0.8,
    sharpness: 1,
    lines: lines.map(({ text, left, y, height = 16, angle = 0, confidence = 0.99 }) => {
      const step = 0.75 * height;
      const glyphs = [...text].map((_, at) => ({
        offset: (at + 0.5) * step,
        confidence,
        spaceBefore: 0,
        stroke: height / 8,
        ink: [30, 30, 30] as const,
      }));
      const width = glyphs.length * step;
      return { text, confidence, x: left + width / 2, y, width, height, angle, glyphs };
    }),
    ...more,
  };
}
