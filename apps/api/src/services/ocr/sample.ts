import type { RgbImage } from '../images/decodeImage';
import { pointIn, type Box } from './geometry';

/** Blue, green and red planes with values from -1 to 1: what PP-OCR models take. */
export interface Planes {
  data: Float32Array;
  width: number;
  height: number;
}

/** Returns a source of zeroed arrays that share one growing buffer, each valid until the next is asked for. */
export function scratchFloats(): (length: number) => Float32Array {
  let buffer = new Float32Array(0);
  return (length) => {
    if (buffer.length < length) buffer = new Float32Array(length);
    return buffer.subarray(0, length).fill(0);
  };
}

/** Resamples a box of the image to the given size. */
export function sampleBox(
  image: RgbImage,
  box: Box,
  width: number,
  height: number,
  buffer: (length: number) => Float32Array,
): Planes {
  const planes = { data: buffer(3 * width * height), width, height };
  // Bilinear sampling skips pixels when it shrinks by more than 2, so then several offset passes are averaged.
  const passes = Math.min(3, Math.ceil(box.height / height / 2));
  for (let row = 0; row < passes; row++) {
    for (let column = 0; column < passes; column++) {
      addPass(image, box, planes, (column + 0.5) / passes, (row + 0.5) / passes, 1 / passes ** 2);
    }
  }
  return planes;
}

function addPass(image: RgbImage, box: Box, planes: Planes, offsetX: number, offsetY: number, share: number): void {
  const { data: out, width, height } = planes;
  const { data: pixels } = image;
  const area = width * height;
  const stepX = (Math.cos(box.angle) * box.width) / width;
  const stepY = (Math.sin(box.angle) * box.width) / width;
  const maxX = Math.max(0, image.width - 1.001);
  const maxY = Math.max(0, image.height - 1.001);
  const stride = image.width * 3;
  const right = image.width > 1 ? 3 : 0;
  const down = image.height > 1 ? stride : 0;
  const gain = share / 127.5;

  for (let row = 0; row < height; row++) {
    const start = pointIn(box, (offsetX / width - 0.5) * box.width, ((row + offsetY) / height - 0.5) * box.height);
    let x = start.x - 0.5;
    let y = start.y - 0.5;
    for (let at = row * width, end = at + width; at < end; at++, x += stepX, y += stepY) {
      const insideX = x < 0 ? 0 : x > maxX ? maxX : x;
      const insideY = y < 0 ? 0 : y > maxY ? maxY : y;
      const left = insideX | 0;
      const top = insideY | 0;
      const fx = insideX - left;
      const fy = insideY - top;
      const wd = fx * fy * gain;
      const wc = fy * gain - wd;
      const wb = fx * gain - wd;
      const wa = gain - wb - wc - wd;
      const a = top * stride + left * 3;
      const b = a + right;
      const c = a + down;
      const d = c + right;
      out[at] += pixels[a + 2] * wa + pixels[b + 2] * wb + pixels[c + 2] * wc + pixels[d + 2] * wd - share;
      out[at + area] += pixels[a + 1] * wa + pixels[b + 1] * wb + pixels[c + 1] * wc + pixels[d + 1] * wd - share;
      out[at + 2 * area] += pixels[a] * wa + pixels[b] * wb + pixels[c] * wc + pixels[d] * wd - share;
    }
  }
}
