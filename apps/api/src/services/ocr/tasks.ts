import type { RgbImage } from '../images/decodeImage';
import type { OcrFiles } from '../models/ocrFolder';
import { loadOnce, openModel } from '../workers/session';
import { readGraph } from '../models/graph/readGraph';
import { findLines } from './findLines';
import type { Box } from './geometry';
import { measureQuality } from './quality';
import { readLine } from './readLine';
import { openRecogniser } from './recogniser';
import { judgeLook } from './scale';
import { joinTiles, mapTile, type Tile, type TileMap, type View } from './textMap';
import type { Tuning } from './tuning';
import type { TextLine } from './types';

/** `image.data` is shared memory, so posting a page copies no pixels. */
export interface Page {
  files: OcrFiles;
  image: RgbImage;
}

const detectorFor = loadOnce(async (files: OcrFiles) =>
  openModel((await readGraph(files.detector)).encode(), { enableMemPattern: false }),
);
const recogniserFor = loadOnce(openRecogniser);

/** The steps of reading a page that run in worker threads. */
export const ocrTasks = {
  async loadOcr(files: OcrFiles): Promise<Tuning> {
    await detectorFor(files);
    return (await recogniserFor(files)).tuning;
  },

  measureQuality,

  async mapTile({ files, image, view, tile }: Page & { view: View; tile: Tile }): Promise<TileMap> {
    return mapTile(await detectorFor(files), image, view, tile);
  },

  findLines({ view, tiles }: { view: View; tiles: TileMap[] }): Box[] {
    return findLines(joinTiles(view, tiles), view);
  },

  judgeLook,

  async readLines({ files, image, boxes }: Page & { boxes: Box[] }): Promise<TextLine[]> {
    const recogniser = await recogniserFor(files);
    const lines: TextLine[] = [];
    for (const box of boxes) lines.push(await readLine(recogniser, image, box));
    return lines;
  },
};
