import { isLong, median, QUARTER_TURN, type Box } from './geometry';
import { joinPieces } from './joinPieces';
import { toImage, type View } from './textMap';

/** Connected cells of the text map, as indices into it. */
type Blob = Int32Array;

const CELL_THRESHOLD = 0.3 * 255;
const BLOB_THRESHOLD = 0.5 * 255;
/** The detector marks a shrunken core of each line. This is the published ratio for growing it back. */
const UNCLIP_RATIO = 1.6;

/** Lines get more than that at their ends, where the core often stops short of a thin letter. */
const END_MARGIN = 1.25;

/** Turns the detector's map into a box for each line, lying within a quarter turn of the view's direction. */
export function findLines(map: Uint8Array, view: View): Box[] {
  const blobs = findBlobs(map, view.columns).filter((blob) => blob.length >= 8 && meanOf(map, blob) >= BLOB_THRESHOLD);
  const fitted = blobs.map((blob) => fitBox(blob, view.columns, principalAngle(blob, view.columns)));
  const level = fitted.filter((box) => isLong(box) && Math.abs(box.angle) < QUARTER_TURN / 2);
  const pageAngle = median(
    level,
    (box) => box.angle,
    (box) => box.width,
  );
  const pieces = fitted.map((box, index) => (isLong(box) ? box : fitBox(blobs[index], view.columns, pageAngle)));
  return joinPieces(pieces.map((box) => unclip(toImage(view, box))));
}

function findBlobs(map: Uint8Array, columns: number): Blob[] {
  const seen = new Uint8Array(map.length);
  const order = new Int32Array(map.length);
  const blobs: Blob[] = [];
  let end = 0;
  const visit = (at: number): void => {
    if (seen[at] || map[at] < CELL_THRESHOLD) return;
    seen[at] = 1;
    order[end++] = at;
  };
  for (let seed = 0; seed < map.length; seed++) {
    if (map[seed] < CELL_THRESHOLD || seen[seed]) continue;
    const start = end;
    visit(seed);
    for (let next = start; next < end; next++) {
      const at = order[next];
      const column = at % columns;
      if (column > 0) visit(at - 1);
      if (column < columns - 1) visit(at + 1);
      if (at >= columns) visit(at - columns);
      if (at + columns < map.length) visit(at + columns);
    }
    blobs.push(order.subarray(start, end));
  }
  return blobs;
}

function meanOf(map: Uint8Array, blob: Blob): number {
  let sum = 0;
  for (const at of blob) sum += map[at];
  return sum / blob.length;
}

function principalAngle(blob: Blob, columns: number): number {
  let [sumX, sumY, xx, xy, yy] = [0, 0, 0, 0, 0];
  for (const at of blob) {
    const x = at % columns;
    const y = (at - x) / columns;
    sumX += x;
    sumY += y;
    xx += x * x;
    xy += x * y;
    yy += y * y;
  }
  const count = blob.length;
  return Math.atan2(2 * (xy - (sumX * sumY) / count), xx - (sumX * sumX) / count - yy + (sumY * sumY) / count) / 2;
}

function fitBox(blob: Blob, columns: number, angle: number): Box {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let [start, end, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const at of blob) {
    const x = (at % columns) + 0.5;
    const y = Math.floor(at / columns) + 0.5;
    const along = x * cos + y * sin;
    const across = y * cos - x * sin;
    if (along < start) start = along;
    if (along > end) end = along;
    if (across < top) top = across;
    if (across > bottom) bottom = across;
  }
  const along = (start + end) / 2;
  const across = (top + bottom) / 2;
  return {
    x: along * cos - across * sin,
    y: along * sin + across * cos,
    width: end - start + 1,
    height: bottom - top + 1,
    angle,
  };
}

function unclip(box: Box): Box {
  const growth = (box.width * box.height * UNCLIP_RATIO) / (box.width + box.height);
  return { ...box, width: box.width + END_MARGIN * growth, height: box.height + growth };
}
