import { split } from './geometry';
import { scratchFloats, type Planes } from './sample';
import type { Glyph } from './types';

/** How much ink covers each pixel of a line's crop, from 0 to 1. */
export interface Ink extends Planes {
  coverage: Float32Array;
}

const LEVELS = 64;
const lumaBuffer = scratchFloats();

/** Separates ink from paper, a stretch at a time, since light and colour change along a line. */
export function findInk(crop: Planes): Ink {
  const { data, width, height } = crop;
  const area = width * height;
  const coverage = lumaBuffer(area);
  for (let at = 0; at < area; at++) {
    coverage[at] = 0.5 + 0.07 * data[at] + 0.28 * data[at + area] + 0.15 * data[at + 2 * area];
  }

  const stretches = split(width, 2 * height).map(([from, to]) => ({
    from,
    to,
    ...levelsOf(coverage, width, from, to),
  }));
  const lightInk = stretches.reduce((sum, { dark, light, edge }) => sum + dark + light - 2 * edge, 0) > 0;
  const lineContrast = Math.max(0.04, ...stretches.map(({ dark, light }) => light - dark));
  for (const { from, to, dark, light, dim, bright } of stretches) {
    const paper = lightInk ? dim : bright;
    const contrast = Math.max(lightInk ? light - paper : paper - dark, 0.35 * lineContrast);
    const gain = (lightInk ? 1 : -1) / contrast;
    for (let row = 0; row < area; row += width) {
      for (let at = row + from; at < row + to; at++) {
        // The lowest tenth is the paper's grain.
        const value = (coverage[at] - paper) * gain * 1.1 - 0.1;
        coverage[at] = value < 0 ? 0 : value > 1 ? 1 : value;
      }
    }
  }

  return { ...crop, coverage };
}

/** Percentiles of luminance in some columns, and the mean along their top and bottom edges, which is mostly paper. */
function levelsOf(
  luma: Float32Array,
  width: number,
  from: number,
  to: number,
): Record<'dark' | 'dim' | 'bright' | 'light' | 'edge', number> {
  const counts = new Int32Array(LEVELS + 1);
  for (let row = 0; row < luma.length; row += width) {
    for (let at = row + from; at < row + to; at++) counts[(luma[at] * LEVELS + 0.5) | 0]++;
  }
  const percentile = (share: number): number => {
    let remaining = (share * (to - from) * luma.length) / width;
    let level = 0;
    while (level < LEVELS && remaining > counts[level]) remaining -= counts[level++];
    return (level - 0.5 + remaining / (counts[level] || 1)) / LEVELS;
  };
  let edge = 0;
  for (let column = from; column < to; column++) edge += luma[column] + luma[luma.length - width + column];
  return {
    dark: percentile(0.02),
    dim: percentile(0.35),
    bright: percentile(0.65),
    light: percentile(0.98),
    edge: edge / (2 * (to - from)),
  };
}

/** The colour and the width of the pen strokes in a window of the crop. */
export function penAt(
  { data, coverage, width, height }: Ink,
  { from, to, top, bottom }: Record<'from' | 'to' | 'top' | 'bottom', number>,
): Pick<Glyph, 'stroke' | 'ink'> {
  const area = width * height;
  const [left, right] = [Math.max(0, Math.floor(from)), Math.min(width - 1, Math.ceil(to))];
  let [inked, outline, total, red, green, blue] = [0, 0, 1e-9, 0, 0, 0];
  for (let row = Math.max(0, Math.floor(top) - 1); row < Math.min(height - 1, bottom + 1); row++) {
    for (let at = row * width + left; at < row * width + right; at++) {
      const value = coverage[at];
      const dx = coverage[at + 1] - value;
      const dy = coverage[at + width] - value;
      inked += value;
      outline += Math.sqrt(dx * dx + dy * dy);
      const weight = value * value * value * value;
      total += weight;
      blue += weight * data[at];
      green += weight * data[at + area];
      red += weight * data[at + 2 * area];
    }
  }
  const byte = (sum: number): number => Math.round((sum / total + 1) * 127.5);
  // A stroke's area is its width times half its outline.
  return { stroke: outline > 0 ? (2 * inked) / outline : 0, ink: [byte(red), byte(green), byte(blue)] };
}
