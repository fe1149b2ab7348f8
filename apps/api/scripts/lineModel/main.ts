/**
 * Trains the model that tells names from descriptions and headings, on pages that it draws and reads with the real OCR.
 * Usage: npm run train:lines -- [PAGES]. Drawn and read pages are cached; delete the `*.text.json` files when the OCR changes.
 */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../../../../e2e/testing/browser';
import { startTextReader } from '../../src/services/ocr';
import { startWorkerPool } from '../../src/services/workers';
import { labelPage } from './examples';
import { loadTypefaces, renderPracticePage } from './render';
import { trainLineModel } from './train';

const CACHE = path.resolve(import.meta.dirname, '../../../../.cache');
const MODEL_FILE = path.resolve(import.meta.dirname, '../../src/services/menu/roles/lineModel.generated.json');

const seeds = Array.from({ length: Number(process.argv[2] ?? 1200) }, (_, seed) => seed);
const fileOf = (seed: number, ending: string): string => path.join(CACHE, 'practice', `${seed}.${ending}`);
const lacking = (ending: string): number[] => seeds.filter((seed) => !existsSync(fileOf(seed, ending)));
const load = <T>(seed: number, ending: string): T => JSON.parse(readFileSync(fileOf(seed, ending), 'utf8')) as T;

async function draw(wanted: number[]): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  const tab = await browser.newPage();
  await loadTypefaces(tab, path.join(CACHE, 'typefaces'));
  for (const seed of wanted) {
    const { image, words } = await renderPracticePage(tab, seed);
    writeFileSync(fileOf(seed, 'jpg'), image);
    writeFileSync(fileOf(seed, 'words.json'), JSON.stringify(words));
  }
  await browser.close();
}

async function read(wanted: number[]): Promise<void> {
  const pool = startWorkerPool({ threads: availableParallelism() });
  const reader = await startTextReader(pool, { modelDir: process.env.MODEL_DIR, onProgress: console.error });
  for (const seed of wanted) {
    const page = await reader.read(readFileSync(fileOf(seed, 'jpg')));
    writeFileSync(
      fileOf(seed, 'text.json'),
      JSON.stringify(page, (_, value) => (typeof value === 'number' ? Number(value.toFixed(4)) : value)),
    );
  }
  await pool.close();
}

mkdirSync(path.join(CACHE, 'practice'), { recursive: true });
for (const [step, ending] of [
  [draw, 'words.json'],
  [read, 'text.json'],
] as const) {
  const wanted = lacking(ending);
  console.error(`${wanted.length} pages to ${step.name}`);
  if (wanted.length) await step(wanted);
}
const model = trainLineModel(seeds.map((seed) => labelPage(load(seed, 'text.json'), load(seed, 'words.json'))));
writeFileSync(MODEL_FILE, JSON.stringify(model));
