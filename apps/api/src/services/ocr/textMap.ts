import type { RgbImage } from '../images/decodeImage';
import type { Model } from '../workers/session';
import { pointIn, type Box } from './geometry';
import { sampleBox, scratchFloats } from './sample';

/** A box of the image, and the size in cells at which the detector sees it. */
export interface View {
  box: Box;
  columns: number;
  rows: number;
}

/** A part of a view, in cells. */
export interface Tile {
  left: number;
  top: number;
  columns: number;
  rows: number;
}

/** The probability, from 0 to 255, that each cell of a tile is in the core of a line of text. */
export interface TileMap extends Tile {
  cells: Uint8Array;
}

/** The detector halves its input five times. */
const GRID = 32;
/** What a tile sees of its neighbours, so that lines cross the seam whole. */
const OVERLAP = 32;
/** Bounds a worker's memory, and lets several workers share a page. */
const TILE_CELLS = 400_000;

/** The detector was trained on ImageNet's normalisation, applied in this order to blue, green and red. */
const MEANS = [0.485, 0.456, 0.406];
const DEVIATIONS = [0.229, 0.224, 0.225];

const tileBuffer = scratchFloats();

export function viewOf(box: Box, scale: number): View {
  const cells = (pixels: number): number => Math.max(1, Math.round((pixels * scale) / GRID)) * GRID;
  return { box, columns: cells(box.width), rows: cells(box.height) };
}

/** Cuts a view across its longer side, into an even number of tiles whatever the number of workers. */
export function tilesOf({ columns, rows }: View): Tile[] {
  const steps = Math.max(columns, rows) / GRID;
  const count = Math.min(steps, 2 * Math.ceil((columns * rows) / TILE_CELLS / 2));
  return Array.from({ length: count }, (_, index) => {
    const start = Math.round((index * steps) / count) * GRID;
    const length = Math.round(((index + 1) * steps) / count) * GRID - start;
    return rows >= columns
      ? { left: 0, top: start, columns, rows: length }
      : { left: start, top: 0, columns: length, rows };
  });
}

/** Where a rectangle of cells lies in the image. */
export function toImage(view: View, cells: Box): Box {
  const scaleX = view.box.width / view.columns;
  const scaleY = view.box.height / view.rows;
  const cos = Math.cos(cells.angle);
  const sin = Math.sin(cells.angle);
  return {
    ...pointIn(view.box, (cells.x - view.columns / 2) * scaleX, (cells.y - view.rows / 2) * scaleY),
    width: cells.width * Math.hypot(cos * scaleX, sin * scaleY),
    height: cells.height * Math.hypot(sin * scaleX, cos * scaleY),
    angle: view.box.angle + Math.atan2(sin * scaleY, cos * scaleX),
  };
}

export async function mapTile(detector: Model, image: RgbImage, view: View, tile: Tile): Promise<TileMap> {
  const left = Math.max(0, tile.left - OVERLAP);
  const top = Math.max(0, tile.top - OVERLAP);
  const width = Math.min(view.columns, tile.left + tile.columns + OVERLAP) - left;
  const height = Math.min(view.rows, tile.top + tile.rows + OVERLAP) - top;
  const box = toImage(view, { x: left + width / 2, y: top + height / 2, width, height, angle: 0 });

  const { data } = sampleBox(image, box, width, height, tileBuffer);
  for (let plane = 0, at = 0; plane < 3; plane++) {
    const gain = 0.5 / DEVIATIONS[plane];
    const shift = (0.5 - MEANS[plane]) / DEVIATIONS[plane];
    for (const end = at + width * height; at < end; at++) data[at] = data[at] * gain + shift;
  }
  const [output] = await detector.run(data, [1, 3, height, width]);

  const probabilities = output.data as Float32Array;
  const cells = new Uint8Array(tile.columns * tile.rows);
  for (let row = 0, at = 0; row < tile.rows; row++) {
    const from = (tile.top - top + row) * width + tile.left - left;
    for (let column = 0; column < tile.columns; column++) cells[at++] = probabilities[from + column] * 255;
  }
  return { ...tile, cells };
}

export function joinTiles(view: View, tiles: readonly TileMap[]): Uint8Array {
  const map = new Uint8Array(view.columns * view.rows);
  for (const { left, top, columns, rows, cells } of tiles) {
    for (let row = 0; row < rows; row++) {
      map.set(cells.subarray(row * columns, (row + 1) * columns), (top + row) * view.columns + left);
    }
  }
  return map;
}
