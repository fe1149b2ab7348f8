/** A line of text, in the pixels of the page turned upright by a multiple of 90°. */
export interface TextLine {
  text: string;
  /** Mean probability of the characters, from 0 to 1. */
  confidence: number;
  /** The centre of the line. */
  x: number;
  y: number;
  /** Along and across the writing. The height is that of a capital, whichever letters the line has. */
  width: number;
  height: number;
  /** Radians, clockwise on screen from the x axis to the direction of writing. */
  angle: number;
  /** One for each code point of `text`, spaces included. */
  glyphs: Glyph[];
}

export interface Glyph {
  /** The centre, in pixels from the start of the line. */
  offset: number;
  confidence: number;
  /** The runner-up, where the model hesitated: another character, or "" for none at all. */
  rival?: string;
  /** The probability that a space, not present in `text`, comes before this character. */
  spaceBefore: number;
  /** The mean width of the pen strokes here, in pixels. Bold text has wider ones. */
  stroke: number;
  /** The colour of the ink here. */
  ink: readonly [red: number, green: number, blue: number];
}

export interface PageText {
  /** Of the upright page. */
  width: number;
  height: number;
  /** Clockwise quarter turns that took the uploaded image, after its EXIF rotation, to upright. */
  turns: 0 | 1 | 2 | 3;
  /** Every line that was detected, those read with low confidence or as nothing included. */
  lines: TextLine[];
  /** Mean luminance, from 0 to 1. */
  brightness: number;
  /** How crisp the strongest edges are, from 0 (blurred past reading) to 1. */
  sharpness: number;
}
