import type { AnalysisKind } from '@menu-calories/core';
import type { Findings } from './findings';
import { ImageError } from './images/decodeImage';
import { startInterpreter, type Interpreter } from './interpreter';
import type { MealReader } from './meal';
import type { TextReader } from './ocr';
import { Refusal } from './refusal';
import { startWorkerPool, type WorkerPool } from './workers';

export interface AnalyzerOptions {
  threads: number;
  modelDir?: string;
  onProgress?: (message: string) => void;
}

export interface Analysis {
  findings: Findings;
  /** Milliseconds by stage. */
  timings: Record<string, number>;
}

export interface LoadedModels {
  menu?: TextReader['model'];
  photo?: MealReader['model'];
}

/** Pictures in, findings out: the pipeline that the command line and the server share. */
export class Analyzer {
  readonly models: LoadedModels = {};
  readonly #options: AnalyzerOptions;
  readonly #pools: Partial<Record<AnalysisKind, WorkerPool>> = {};
  #interpreter?: Interpreter;
  #textReader?: Promise<TextReader>;
  #mealReader?: MealReader;

  constructor(options: AnalyzerOptions) {
    this.#options = options;
  }

  /** Fetches and loads what one kind of picture needs. The two kinds are apart, down to their modules. */
  async load(kind: AnalysisKind): Promise<void> {
    if (kind === 'menu') {
      await Promise.all([this.#startTextReader(), this.#startInterpreter().runOnEach('ready', undefined)]);
    } else {
      this.#mealReader = await (await import('./meal')).startMealReader(this.#poolFor('photo'), this.#options);
      this.models.photo = this.#mealReader.model;
    }
  }

  /** Rejects with a `Refusal` when the pictures give no result. */
  async analyze(kind: AnalysisKind, images: Buffer[], signal?: AbortSignal): Promise<Analysis> {
    try {
      return await (kind === 'menu' ? this.#readMenu(images, signal) : this.#readMeal(images[0], signal));
    } catch (error) {
      throw error instanceof ImageError ? new Refusal(error.code, { message: error.message }) : error;
    }
  }

  async close(): Promise<void> {
    await Promise.all([...Object.values(this.#pools), this.#interpreter].map((pool) => pool?.close()));
  }

  /** Meals have workers of their own, so that preparing their model holds up no menu; and fewer, as each loads a copy. */
  #poolFor(kind: AnalysisKind): WorkerPool {
    const { threads } = this.#options;
    return (this.#pools[kind] ??= startWorkerPool({ threads: kind === 'menu' ? threads : Math.ceil(threads / 2) }));
  }

  #startInterpreter(): Interpreter {
    return (this.#interpreter ??= startInterpreter(this.#options.threads));
  }

  #startTextReader(): Promise<TextReader> {
    return (this.#textReader ??= import('./ocr').then(async ({ startTextReader }) => {
      const reader = await startTextReader(this.#poolFor('menu'), this.#options);
      this.models.menu = reader.model;
      return reader;
    }));
  }

  async #readMenu(images: Buffer[], signal?: AbortSignal): Promise<Analysis> {
    const reader = await this.#startTextReader();
    const started = performance.now();
    const pages = await Promise.all(images.map((image) => reader.read(image, signal)));
    const ocrMs = performance.now() - started;
    const outcome = await this.#startInterpreter().run('interpretPages', pages, { signal });
    if (outcome.status === 'failed') throw new Refusal('no_menu_found', { cause: outcome.cause });
    return { findings: { dishes: outcome.dishes }, timings: { ocrMs, dishesMs: performance.now() - started - ocrMs } };
  }

  async #readMeal(image: Buffer, signal?: AbortSignal): Promise<Analysis> {
    if (!this.#mealReader) throw new Refusal('meal_model_unavailable');
    const started = performance.now();
    const reading = await this.#mealReader.read(image, [], signal);
    if (reading.status === 'done')
      return { findings: { meal: reading.meal }, timings: { mealMs: performance.now() - started } };

    // Only a picture without food is read for text, and a failure there costs no more than the hint.
    const isMenu = await this.#readMenu([image], signal).then(
      () => true,
      () => false,
    );
    signal?.throwIfAborted();
    throw new Refusal('no_food_found', { cause: isMenu ? 'is_menu' : reading.cause });
  }
}
