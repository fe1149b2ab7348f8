import type { Box } from '@menu-calories/core';
import type { PageText } from '../../ocr/types';
import type { Letter } from '../layout/run';

const clamp = (fraction: number): number => Math.round(1e4 * Math.min(1, Math.max(0, fraction))) / 1e4;

/** Where some letters are on the image as it was uploaded, before the page was turned upright. */
export function boxAround(letters: readonly Letter[], height: number, page: PageText): Box {
  const span = (positions: number[], size: number): [number, number] => [
    (Math.min(...positions) - height) / size,
    (Math.max(...positions) + height) / size,
  ];
  let [left, right] = span(
    letters.map((letter) => letter.pageX),
    page.width,
  );
  let [top, bottom] = span(
    letters.map((letter) => letter.pageY),
    page.height,
  );
  for (let turn = 0; turn < page.turns; turn++) [left, right, top, bottom] = [top, bottom, 1 - right, 1 - left];
  return {
    x: clamp(left),
    y: clamp(top),
    width: clamp(clamp(right) - clamp(left)),
    height: clamp(clamp(bottom) - clamp(top)),
  };
}
