import { decodeImage } from '../images/decodeImage';
import { findOcrModels, type ModelOptions, type OcrModels } from '../models/ocrModels';
import type { WorkerPool } from '../workers';
import { boxAround } from './geometry';
import { tilesOf, viewOf } from './textMap';
import type { PageText } from './types';

export type { Glyph, PageText, TextLine } from './types';

export interface TextReader {
  model: Pick<OcrModels, 'name' | 'source'>;
  /** Rejects with an `ImageError` if the bytes are not a usable image, and with the signal's reason if it aborts. */
  read(image: Buffer, signal?: AbortSignal): Promise<PageText>;
}

export async function startTextReader(pool: WorkerPool, options: ModelOptions = {}): Promise<TextReader> {
  const { name, source, files } = await findOcrModels(options);
  await pool.runOnEach('loadOcr', files);
  return {
    model: { name, source },
    async read(bytes, signal) {
      const decoded = await decodeImage(bytes);
      const image = { ...decoded, data: new Uint8Array(new SharedArrayBuffer(decoded.data.length)) };
      image.data.set(decoded.data);
      const view = viewOf(boxAround(image, 0), Math.min(1.5, Math.sqrt(1e6 / (image.width * image.height))));
      const tiles = await Promise.all(
        tilesOf(view).map((tile) => pool.run('mapTile', { files, image, view, tile }, { signal })),
      );
      const [boxes, quality] = await Promise.all([
        pool.run('findLines', { view, tiles }),
        pool.run('measureQuality', image),
      ]);
      const lines = await Promise.all(boxes.map((box) => pool.run('readLines', { files, image, boxes: [box] })));
      return { width: image.width, height: image.height, turns: 0, lines: lines.flat(), ...quality };
    },
  };
}
