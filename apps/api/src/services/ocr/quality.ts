import type { RgbImage } from '../images/decodeImage';
import { clamp } from './geometry';
import type { PageText } from './types';

const SAMPLES = 150_000;
/** An edge is compared over one pixel and over this many to each side. */
const REACH = 4;

/** Measures light and focus on a sample of rows. */
export function measureQuality({ data, width, height }: RgbImage): Pick<PageText, 'brightness' | 'sharpness'> {
  const luma = new Float32Array(width);
  // By the contrast of the edge: how many there are, and their summed steepness.
  const edges = new Float64Array(256);
  const steepness = new Float64Array(256);
  let [light, count] = [0, 0];
  for (let row = 0; row < height; row += Math.ceil((width * height) / SAMPLES)) {
    for (let x = 0, at = row * width * 3; x < width; x++, at += 3) {
      luma[x] = 0.299 * data[at] + 0.587 * data[at + 1] + 0.114 * data[at + 2];
      light += luma[x];
    }
    count += width;
    for (let x = REACH; x < width - REACH - 1; x++) {
      const step = Math.abs(luma[x + 1] - luma[x]);
      if (step < 2 || step < Math.abs(luma[x] - luma[x - 1]) || step < Math.abs(luma[x + 2] - luma[x + 1])) continue;
      let [low, high] = [255, 0];
      for (let near = x - REACH; near <= x + REACH + 1; near++) {
        low = Math.min(low, luma[near]);
        high = Math.max(high, luma[near]);
      }
      edges[(high - low) | 0]++;
      steepness[(high - low) | 0] += step / (high - low);
    }
  }

  let [strongest, steep] = [0, 0];
  for (let contrast = 255; contrast >= 12 && strongest < count / 500; contrast--) {
    strongest += edges[contrast];
    steep += steepness[contrast];
  }
  // A crisp edge makes over half of its change in one pixel, and one blurred past reading under a sixth.
  return { brightness: light / count / 255, sharpness: clamp((steep / (strongest || 1) - 0.15) / 0.4, 0, 1) };
}
