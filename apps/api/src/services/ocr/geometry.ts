/** A rectangle in the pixels of the decoded image. `width` runs along `angle`, in radians clockwise from the x axis. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
  angle: number;
}

export const QUARTER_TURN = Math.PI / 2;

/** The point that lies `along` and `across` from the centre of a box, in the box's own directions. */
export function pointIn(box: Box, along: number, across: number): { x: number; y: number } {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  return { x: box.x + along * cos - across * sin, y: box.y + along * sin + across * cos };
}

/** The same direction, between -π and π. */
export function wrapAngle(angle: number): number {
  return Math.atan2(Math.sin(angle), Math.cos(angle));
}

/** The smallest box at `angle` that holds a whole image. */
export function boxAround({ width, height }: { width: number; height: number }, angle: number): Box {
  const cos = Math.abs(Math.cos(angle));
  const sin = Math.abs(Math.sin(angle));
  return { x: width / 2, y: height / 2, width: width * cos + height * sin, height: width * sin + height * cos, angle };
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** The value with half of the total weight below it, or 0 for no items. */
export function median<T>(
  items: readonly T[],
  valueOf: (item: T) => number,
  weightOf: (item: T) => number = () => 1,
): number {
  const sorted = items.toSorted((a, b) => valueOf(a) - valueOf(b));
  let remaining = sorted.reduce((sum, item) => sum + weightOf(item), 0) / 2;
  for (const item of sorted) {
    remaining -= weightOf(item);
    if (remaining <= 0) return valueOf(item);
  }
  return 0;
}

/** Cuts a length into equal whole stretches of about `size`. */
export function split(length: number, size: number): [from: number, to: number][] {
  const count = Math.max(1, Math.round(length / size));
  return Array.from({ length: count }, (_, index) => [
    Math.round((index * length) / count),
    Math.round(((index + 1) * length) / count),
  ]);
}

/** Whether a box is long enough to show which way its writing runs. */
export function isLong({ width, height }: Box): boolean {
  return width >= 3 * height;
}

/** The inverse of `pointIn`. */
export function offsetIn(box: Box, { x, y }: { x: number; y: number }): { along: number; across: number } {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  return { along: (x - box.x) * cos + (y - box.y) * sin, across: (y - box.y) * cos - (x - box.x) * sin };
}
