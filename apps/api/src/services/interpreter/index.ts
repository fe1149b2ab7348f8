import { startWorkerPool, type WorkerPool } from '../workers';
import type { InterpreterTasks } from './main';

/** Turning a page's text into dishes takes a small fraction of the time that reading it does. */
const READERS_PER_INTERPRETER = 8;

export type Interpreter = WorkerPool<InterpreterTasks>;

/**
 * Threads for the parser and the estimator, which on the main thread would hold up every other request. They are apart
 * from the OCR workers so that each of those need not load the food tables.
 */
export function startInterpreter(readerThreads: number): Interpreter {
  return startWorkerPool<InterpreterTasks>({
    threads: Math.ceil(readerThreads / READERS_PER_INTERPRETER),
    entry: new URL('./interpreter.mjs', import.meta.url),
  });
}
