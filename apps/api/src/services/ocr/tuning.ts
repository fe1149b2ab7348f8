/** How finely a line is shown to the recogniser. Its time grows with both numbers. */
export interface Detail {
  rows: number;
  /** CTC drops letters that get too few steps, so condensed type is stretched and wide type squeezed. */
  stepsPerStroke: number;
}

/** How much a generation of the models needs to see. */
export interface Tuning {
  /** Tried in turn until one gives a sure reading. */
  details: readonly Detail[];
  /** The height of the page's small letters in the detector's cells: the least that works, and the best. */
  letterCells: { least: number; best: number };
}

export const FULL_DETAIL: Detail = { rows: 48, stepsPerStroke: 1.6 };

export const CAREFUL: Tuning = { details: [FULL_DETAIL], letterCells: { least: 5, best: 6.5 } };

/** PP-OCRv6 reads most lines at two thirds of the height, and knows when it has not. Older models do neither. */
export const V6: Tuning = {
  details: [
    { rows: 32, stepsPerStroke: 1.5 },
    { ...FULL_DETAIL, stepsPerStroke: 1.75 },
  ],
  letterCells: { least: 4.5, best: 5.8 },
};

/** A PP-OCRv6 recogniser is known by the size of its alphabet. */
export const V6_CLASSES = 18_710;
