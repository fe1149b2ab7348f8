import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fetchFromHub, HubError, modelCacheDir, type HubFile } from '../../models/hub';
import type { ModelOptions } from '../../models/ocrModels';
import { withCheckpoint } from './checkpoint';
import { VIEWS } from './picture';
import { buildVisionTower } from './towers';

export const MODEL_NAME = 'SigLIP base';

export const CHECKPOINT = {
  repo: 'google/siglip-base-patch16-224',
  path: 'model.safetensors',
  sha256: '2c63cb7d1f2e95ba501893cbb8faeb4ea9a3af295498d35097126228659c2af8',
} satisfies HubFile;

/** Raise the number whenever the graph changes, so that caches are rebuilt. */
export const GRAPH_FILE = 'siglip-base-vision-1.onnx';

export interface ModelFiles {
  graph: string;
  /** Present when the graph has yet to be built. */
  checkpoint?: string;
}

/** Finds the built graph, or else the checkpoint to build it from. With MODEL_DIR set, the hub is never asked. */
export async function findModelFiles({ modelDir, onProgress }: ModelOptions): Promise<ModelFiles> {
  const folder = modelDir && resolve(modelDir);
  const given = folder ? await listFolder(folder) : [];
  const graph = given.find((path) => basename(path) === GRAPH_FILE) ?? join(modelCacheDir(), GRAPH_FILE);
  if (existsSync(graph)) return { graph };

  const wanted = `${CHECKPOINT.path} from ${CHECKPOINT.repo}`;
  if (folder) {
    const checkpoints = given.filter((path) => basename(path) === CHECKPOINT.path);
    const checkpoint = checkpoints.find((path) => /siglip/i.test(path.slice(folder.length))) ?? checkpoints[0];
    if (!checkpoint) throw new Error(`For meal photos, MODEL_DIR (${folder}) must hold ${wanted}, or ${GRAPH_FILE}.`);
    return { graph, checkpoint };
  }
  try {
    return { graph, checkpoint: await fetchFromHub(CHECKPOINT, { onProgress }) };
  } catch (cause) {
    const advice = `Check the connection, set HF_ENDPOINT to a mirror of the hub, or put ${wanted} in MODEL_DIR.`;
    throw cause instanceof HubError ? new HubError(`${cause.message} ${advice}`, { cause }) : cause;
  }
}

async function listFolder(folder: string): Promise<string[]> {
  const paths = await readdir(folder, { recursive: true }).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`MODEL_DIR is ${folder}, which is not a readable folder (${cause.code}).`, { cause });
  });
  return paths.sort().map((path) => join(folder, path));
}

/** Takes a few seconds of CPU, so it belongs in a worker. Only a whole file ever gets the graph's name. */
export async function buildGraphFile({ checkpoint, graph }: Required<ModelFiles>): Promise<void> {
  // The shipped text embeddings fit these weights alone: any others would give confident nonsense.
  const hash = createHash('sha256');
  await pipeline(createReadStream(checkpoint, { highWaterMark: 1 << 20 }), hash);
  if (hash.digest('hex') !== CHECKPOINT.sha256)
    throw new Error(`${checkpoint} is not ${CHECKPOINT.repo}: its SHA-256 should be ${CHECKPOINT.sha256}.`);

  const bytes = withCheckpoint(checkpoint, (weights) => buildVisionTower(weights, VIEWS, 'int8'));
  const partial = `${graph}.${randomUUID()}.partial`;
  await mkdir(dirname(graph), { recursive: true });
  try {
    await writeFile(partial, bytes, { flush: true });
    await rename(partial, graph);
  } finally {
    await rm(partial, { force: true });
  }
}
