import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { startMealReader } from '.';
import { modelCacheDir } from '../models/hub';
import { startWorkerPool } from '../workers';
import { GRAPH_FILE } from './siglip/modelFiles';

const scratch = mkdtempSync(join(tmpdir(), 'meal-reader-'));
const pool = startWorkerPool({ threads: 1 });
let [requests, modelDir] = [0, ''];
const hub = createServer((_, response) => {
  requests++;
  response.writeHead(403).end();
});
await once(hub.listen(0, '127.0.0.1'), 'listening');
process.env.HF_ENDPOINT = `http://127.0.0.1:${hub.address().port}`;
process.env.XDG_CACHE_HOME = scratch;

beforeEach(() => {
  [requests, modelDir] = [0, mkdtempSync(join(scratch, 'models-'))];
});
after(async () => {
  hub.close();
  await pool.close();
  rmSync(scratch, { recursive: true });
});

test('when the hub refuses, the error says what to do', async () => {
  await assert.rejects(startMealReader(pool), /answered 403.*HF_ENDPOINT.*MODEL_DIR/);
});

test('a MODEL_DIR without the model names the file, and the hub is not asked', async () => {
  await assert.rejects(startMealReader(pool, { modelDir }), /must hold model.safetensors from google\/siglip/);
  await assert.rejects(startMealReader(pool, { modelDir: join(modelDir, 'absent') }), /not a readable folder/);
  assert.equal(requests, 0);
});

test('other weights are refused, and nothing is cached', async () => {
  mkdirSync(join(modelDir, 'siglip'));
  writeFileSync(join(modelDir, 'siglip', 'model.safetensors'), 'some other model');
  await assert.rejects(startMealReader(pool, { modelDir }), /is not google\/siglip-base-patch16-224/);
  assert.ok(!existsSync(join(modelCacheDir(), GRAPH_FILE)));
});

test('a damaged graph fails at the start, by name', async () => {
  writeFileSync(join(modelDir, GRAPH_FILE), 'damaged');
  await assert.rejects(startMealReader(pool, { modelDir }), /Could not load .*\.onnx\. Delete it/);
});
