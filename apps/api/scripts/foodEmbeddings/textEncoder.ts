import { readFile } from 'node:fs/promises';
import { Tokenizer } from '@huggingface/tokenizers';
import { withCheckpoint } from '../../src/services/meal/siglip/checkpoint';
import { CHECKPOINT } from '../../src/services/meal/siglip/modelFiles';
import { buildTextTower } from '../../src/services/meal/siglip/towers';
import { fetchFromHub, type HubOptions } from '../../src/services/models/hub';
import { openModel } from '../../src/services/workers/session';

/** SigLIP was trained on texts padded to this length with the end token, and reads its answer from the last place. */
const TEXT_LENGTH = 64;
const END_TOKEN = 1;

export async function openTextEncoder(options: HubOptions): Promise<(text: string) => Promise<Float32Array>> {
  const fetchJson = async (path: string): Promise<object> =>
    JSON.parse(await readFile(await fetchFromHub({ repo: CHECKPOINT.repo, path }, options), 'utf8'));
  const tokenizer = new Tokenizer(await fetchJson('tokenizer.json'), await fetchJson('tokenizer_config.json'));
  const checkpoint = await fetchFromHub(CHECKPOINT, options);
  const model = await openModel(withCheckpoint(checkpoint, (weights) => buildTextTower(weights, 'int8')));
  return async (text) => {
    const tokens = new Float32Array(TEXT_LENGTH).fill(END_TOKEN);
    tokens.set(tokenizer.encode(text).ids);
    const [embedding] = await model.run(tokens, [1, TEXT_LENGTH]);
    return embedding.data as Float32Array;
  };
}
