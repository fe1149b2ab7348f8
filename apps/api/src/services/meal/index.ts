import type { ExclusionKey, FailureCause, MealResult } from '@menu-calories/core';
import { decodeImage } from '../images/decodeImage';
import type { ModelOptions } from '../models/ocrModels';
import type { WorkerPool } from '../workers';
import { describeMeal } from './describeMeal';
import { recognise } from './recognise';
import { findModelFiles, MODEL_NAME } from './siglip/modelFiles';
import { PICTURE_SIDE, splitViews } from './siglip/picture';
import { readVocabulary } from './vocabulary';
import embeddings from './vocabulary/embeddings.generated.json';

export type MealReading = { status: 'done'; meal: MealResult } | { status: 'failed'; cause: FailureCause };

export interface MealReader {
  model: { name: string };
  /** Rejects with an `ImageError` if the picture cannot be decoded. Exclusions affect `excludedBy` and nothing else. */
  read(image: Buffer, exclusions: readonly ExclusionKey[], signal?: AbortSignal): Promise<MealReading>;
}

const BUILD_TIMEOUT_MS = 10 * 60_000;
const RESIZE = { width: PICTURE_SIDE, height: PICTURE_SIDE, fit: 'fill' } as const;

/** Fetches and prepares the model if need be. It rejects with a message that says what to do. */
export async function startMealReader(pool: WorkerPool, options: ModelOptions = {}): Promise<MealReader> {
  const { graph, checkpoint } = await findModelFiles(options);
  if (checkpoint) {
    options.onProgress?.(`Preparing ${MODEL_NAME} for meal photos. This happens once.`);
    await pool.run('buildMealModel', { graph, checkpoint }, { timeoutMs: BUILD_TIMEOUT_MS });
  }
  // One worker proves that the file loads. The others spend the memory only if a photo reaches them.
  await pool.run('loadMealModel', graph).catch((cause: Error) => {
    throw new Error(`Could not load ${graph}. Delete it to have it built again. ${cause.message}`, { cause });
  });
  const vocabulary = readVocabulary(embeddings);

  return {
    model: { name: MODEL_NAME },
    async read(image, exclusions, signal) {
      const { data: rgb } = await decodeImage(image, { resize: RESIZE });
      const views = splitViews(await pool.run('embedPicture', { graph, rgb }, { signal }));
      const recognition = recognise(views, vocabulary);
      return recognition
        ? { status: 'done', meal: describeMeal(recognition, exclusions) }
        : { status: 'failed', cause: 'no_dishes' };
    },
  };
}
