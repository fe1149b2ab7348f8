import type { Box } from '@menu-calories/core';

export const WHOLE_PAGE: Box = { x: 0, y: 0, width: 1, height: 1 };

/** The part of a page to show around a dish's name: room for its description, and never past the page's edge. */
export function frameAround(box: Box, pageAspect: number, frameAspect: number): Box {
  const heightPerWidth = pageAspect / frameAspect;
  // Small print is shown closer: about eight of its lines fill the frame.
  const surroundings = Math.min(0.5, Math.max(0.3, (8 * box.height) / heightPerWidth));
  const width = Math.min(1, Math.max(surroundings, box.width * 1.25, (box.height * 1.25) / heightPerWidth));
  const height = Math.min(1, Math.max(width * heightPerWidth, box.height * 1.25));
  const inside = (start: number, size: number): number => Math.min(1 - size, Math.max(0, start));
  return {
    // Text runs to the right of a name, so most of the spare room goes there.
    x: inside(box.x - Math.min(0.04, (width - box.width) / 2), width),
    y: inside(box.y - (height - box.height) * 0.4, height),
    width,
    height,
  };
}
