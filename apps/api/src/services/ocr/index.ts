import { setMaxListeners } from 'node:events';
import { decodeImage } from '../images/decodeImage';
import { findOcrModels, type ModelOptions, type OcrModels } from '../models/ocrModels';
import type { WorkerPool } from '../workers';
import { createPageSlots } from './pageSlots';
import { readPage } from './readPage';
import type { PageText } from './types';

export type { Glyph, PageText, TextLine } from './types';

export interface TextReader {
  model: Pick<OcrModels, 'name' | 'source'>;
  /** Rejects with an `ImageError` if the bytes are not a usable image, and with the signal's reason if it aborts. */
  read(image: Buffer, signal?: AbortSignal): Promise<PageText>;
}

/** Finds the models, downloading them if need be, and loads them in every worker. */
export async function startTextReader(pool: WorkerPool, options: ModelOptions = {}): Promise<TextReader> {
  const { name, source, files } = await findOcrModels(options);
  const [tuning] = await pool.runOnEach('loadOcr', files);
  // One page more than there are workers keeps them all busy while a page is being decoded.
  const withSlot = createPageSlots(pool.threads + 1);

  return {
    model: { name, source },
    read: (bytes, signal) =>
      withSlot(async (memory) => {
        const { data, width, height } = await decodeImage(bytes);
        const shared = new Uint8Array(memory, 0, data.length);
        shared.set(data);

        // When the caller leaves or one task fails, the page's other tasks leave the queue.
        const tasks = new AbortController();
        const cancel = (): void => tasks.abort(signal?.reason);
        setMaxListeners(0, tasks.signal);
        signal?.throwIfAborted();
        signal?.addEventListener('abort', cancel);
        try {
          return await readPage(pool, { files, image: { data: shared, width, height } }, tuning, tasks.signal);
        } finally {
          signal?.removeEventListener('abort', cancel);
          tasks.abort();
        }
      }, signal),
  };
}
