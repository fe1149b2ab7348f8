import type { RgbImage } from '../images/decodeImage';
import { clamp, pointIn } from './geometry';
import { STEP_COLUMNS } from './recogniser';
import { sampleBox, scratchFloats, type Planes } from './sample';
import type { Span, Survey } from './survey';
import type { Detail } from './tuning';

/** What the recogniser is shown of a line: its spans side by side, without their dot leaders. */
export interface LineCrop extends Planes {
  /** The column of the survey at a position in the recogniser's steps. */
  columnAt(step: number): number;
}

/** The fewest and the most strokes that writing has along one height of its box. */
const STROKES_PER_HEIGHT = { min: 2.5, max: 7.5 };
/** In heights of the letters' body. The detector's box is too tight on large capitals, and loose on small print. */
const CROP_HEIGHT = { min: 1.55, max: 2.4 };
/** A crop keeps this much of its box, in case the letters were measured wrongly. */
const LEAST_ZOOM = 0.8;

const spanBuffer = scratchFloats();
const cropBuffer = scratchFloats();

/** The result is valid until the next call. */
export function cropLine(image: RgbImage, survey: Survey, { rows, stepsPerStroke }: Detail): LineCrop {
  const { box, ink, band, spans } = survey;
  const strokes = clamp(survey.strokesPerColumn * ink.height, STROKES_PER_HEIGHT.min, STROKES_PER_HEIGHT.max);
  let totalSteps = 0;
  const parts = spans.map((span) => {
    const steps = Math.max(2, Math.round(((span.to - span.from) / ink.height) * strokes * stepsPerStroke));
    totalSteps += steps;
    return { ...span, firstStep: totalSteps - steps, steps };
  });

  const width = totalSteps * STEP_COLUMNS;
  const data = cropBuffer(3 * rows * width);
  const columnPx = box.width / ink.width;
  const body = band.body / ink.height;
  const zoom = clamp(1, CROP_HEIGHT.min * body, Math.max(LEAST_ZOOM, CROP_HEIGHT.max * body));
  for (const span of parts) {
    const centre = pointIn(box, ((span.from + span.to - ink.width) / 2) * columnPx, 0);
    const source = { ...box, ...centre, width: (span.to - span.from) * columnPx, height: box.height * zoom };
    const part = sampleBox(image, source, span.steps * STEP_COLUMNS, rows, spanBuffer);
    eraseLeaders(part, survey, span, zoom);
    for (let row = 0; row < 3 * rows; row++) {
      data.set(
        part.data.subarray(row * part.width, (row + 1) * part.width),
        row * width + span.firstStep * STEP_COLUMNS,
      );
    }
  }

  const columnAt = (step: number): number => {
    const { from, to, firstStep, steps } = parts.findLast((part) => part.firstStep <= step) ?? parts[0];
    return from + ((step - firstStep) / steps) * (to - from);
  };
  return { data, width, height: rows, columnAt };
}

/** Paints over the dots with the paper just above them. */
function eraseLeaders({ data, width, height }: Planes, { ink, band, leaders }: Survey, span: Span, zoom: number): void {
  const place = (column: number): number =>
    clamp(Math.round(((column - span.from) / (span.to - span.from)) * width), 0, width);
  for (const { from, to, top } of leaders) {
    const surveyRow = top - 0.25 * band.body;
    const paper = clamp(Math.floor(((surveyRow / ink.height - 0.5) / zoom + 0.5) * height), 0, height - 1);
    for (let plane = 0; plane < 3; plane++) {
      const source = (plane * height + paper) * width;
      for (let below = 1; paper + below < height; below++) {
        data.copyWithin(source + below * width + place(from), source + place(from), source + place(to));
      }
    }
  }
}
