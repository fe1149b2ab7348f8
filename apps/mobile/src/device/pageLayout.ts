import { IMAGE_LIMITS } from '@menu-calories/core';

export interface Size {
  width: number;
  height: number;
}

/** A full-width band of a picture, and the size that it is sent at. */
export interface PageCut {
  top: number;
  height: number;
  output: Size;
}

/** An open picture, upright. Each platform has its own `openPicture`. */
export interface Picture extends Size {
  renderJpeg: (cut: PageCut, quality: number) => Promise<{ uri: string; bytes: number }>;
  close: () => void;
}

// Heights in picture widths. A phone's plain screenshot (up to about 2.4) goes whole, and a page taller than
// `tallest` would be sent under 500 px wide. The overlap holds one whole dish of a delivery app's list.
const SHAPE = { whole: 2.5, page: 2, tallest: 3.2, overlap: 0.35 };

export function cutBand(width: number, top: number, height: number): PageCut {
  const scale = Math.min(1, IMAGE_LIMITS.longEdgePx / Math.max(width, height));
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  return { top, height, output: { width: scaled(width), height: scaled(height) } };
}

/** Cuts a scrolling screenshot into at most `room` overlapping pages. Null if they would be too small to read. */
export function cutIntoPages({ width, height }: Size, room: number): PageCut[] | null {
  const pageHeight = (shape: number): number => Math.max(shape * width, IMAGE_LIMITS.longEdgePx);
  if (height <= pageHeight(SHAPE.whole)) return [cutBand(width, 0, height)];

  const overlap = Math.round(SHAPE.overlap * width);
  const count = Math.min(room, Math.ceil((height - overlap) / (pageHeight(SHAPE.page) - overlap)));
  const band = Math.ceil((height - overlap) / count) + overlap;
  if (band > pageHeight(SHAPE.tallest)) return null;
  return Array.from({ length: count }, (_, page) =>
    cutBand(width, Math.min(page * (band - overlap), height - band), band),
  );
}
