import { toUnit } from '../vectors';

export const PICTURE_SIDE = 224;
const PATCH_SIDE = 16;
const GRID = PICTURE_SIDE / PATCH_SIDE;
const WINDOW_SIDE = 5;
const WINDOW_STARTS = [0, 3, 6, 9];

export const PATCH_DIMS = [1, GRID * GRID, 3 * PATCH_SIDE * PATCH_SIDE];

function square(left: number, top: number, side: number): boolean[] {
  const within = (value: number, start: number): boolean => value >= start && value < start + side;
  return Array.from({ length: GRID * GRID }, (_, at) => within(at % GRID, left) && within(Math.floor(at / GRID), top));
}

/** The patches that each embedding of a picture sees: all of them first, then overlapping windows. */
export const VIEWS = [
  square(0, 0, GRID),
  ...WINDOW_STARTS.flatMap((top) => WINDOW_STARTS.map((left) => square(left, top, WINDOW_SIDE))),
];

/** Cuts rows of RGB bytes into the model's input: patch by patch, then channel by channel, from -1 to 1. */
export function toPatches(rgb: Uint8Array): Float32Array {
  const patches = new Float32Array(rgb.length);
  let next = 0;
  for (let top = 0; top < PICTURE_SIDE; top += PATCH_SIDE)
    for (let left = 0; left < PICTURE_SIDE; left += PATCH_SIDE)
      for (let channel = 0; channel < 3; channel++)
        for (let y = top; y < top + PATCH_SIDE; y++)
          for (let x = left; x < left + PATCH_SIDE; x++)
            patches[next++] = rgb[3 * (y * PICTURE_SIDE + x) + channel] / 127.5 - 1;
  return patches;
}

/** The model's output as a unit vector for each of `VIEWS`. */
export function splitViews(embeddings: Float32Array): Float32Array[] {
  const width = embeddings.length / VIEWS.length;
  return VIEWS.map((_, view) => toUnit(embeddings.subarray(view * width, (view + 1) * width)));
}
