import type { RgbImage } from '../images/decodeImage';
import { offsetIn, type Box } from './geometry';

const SAMPLED_ROWS = 150;
/** This share of the pixels in a line's box lie on the edge of a letter. */
const EDGE_SHARE = 0.2;

/**
 * How many edges as strong as the letters' lie outside the detected lines, for each one inside. Print too small for
 * the detector shows up here, though pictures do too.
 */
export function measureMissedInk({ data, width, height }: RgbImage, boxes: readonly Box[]): number {
  // Counts of pixels by the strength of their edge.
  const [inside, outside] = [new Uint32Array(256), new Uint32Array(256)];
  const covered = new Uint8Array(width);
  for (let y = 0; y < height; y += Math.ceil(height / SAMPLED_ROWS)) {
    covered.fill(0);
    for (const box of boxes) cover(covered, box, y);
    for (let x = 1, green = 3 * (y * width + 1) + 1; x < width - 1; x++, green += 3) {
      (covered[x] ? inside : outside)[Math.abs(data[green + 3] - data[green - 3])]++;
    }
  }

  const enough = EDGE_SHARE * inside.reduce((sum, count) => sum + count);
  let [found, missed] = [0, 0];
  for (let strength = 255; strength > 0 && found < enough; strength--) {
    found += inside[strength];
    missed += outside[strength];
  }
  return missed / (found || 1);
}

/** Marks the part of a row that lies in a box. */
function cover(row: Uint8Array, box: Box, y: number): void {
  const { along, across } = offsetIn(box, { x: 0, y });
  const within = (start: number, slope: number, size: number): number[] =>
    [-size / 2, size / 2].map((edge) => (edge - start) / (slope || 1e-9)).sort((a, b) => a - b);
  const [a, b] = [within(along, Math.cos(box.angle), box.width), within(across, -Math.sin(box.angle), box.height)];
  row.fill(1, Math.max(0, a[0], b[0]), Math.max(0, Math.min(a[1], b[1])));
}
