import { loadOnce, openModel } from '../workers/session';
import { buildGraphFile } from './siglip/modelFiles';
import { PATCH_DIMS, toPatches } from './siglip/picture';

const towerFor = loadOnce((graph: string) => openModel(graph));

/** The steps of reading a meal photo that run in worker threads. */
export const mealTasks = {
  buildMealModel: buildGraphFile,

  async loadMealModel(graph: string): Promise<void> {
    await towerFor(graph);
  },

  /** One embedding for each of `VIEWS`, end to end. */
  async embedPicture({ graph, rgb }: { graph: string; rgb: Uint8Array }): Promise<Float32Array> {
    const [embeddings] = await (await towerFor(graph)).run(toPatches(rgb), PATCH_DIMS);
    return embeddings.data as Float32Array;
  },
};
