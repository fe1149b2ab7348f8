import { setTimeout as sleep } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { Gate, type TaskReply, type TaskRequest, type WorkerSetup } from './protocol';

/** The worker crashed or ran out of time, through no fault of the task that is known. */
export class WorkerLostError extends Error {
  override name = 'WorkerLostError';
}

const GATE_POLL_MS = 10;

/** One worker thread, running one task at a time. It keeps the process alive only while it works. */
export class Thread {
  lost = false;
  private readonly gate = new Int32Array(new SharedArrayBuffer(4));
  private readonly worker: Worker;
  private exited = false;
  private settle?: (reply: TaskReply) => void;

  constructor(entry: URL) {
    this.worker = new Worker(entry, {
      workerData: { gate: this.gate } satisfies WorkerSetup,
      // The parent's flags, such as --test or --import, are not meant for this entry.
      execArgv: [],
      resourceLimits: { maxYoungGenerationSizeMb: 8 },
    });
    this.worker.on('message', (reply: TaskReply) => this.settle?.(reply));
    this.worker.on('error', (cause) => this.lose(`A worker crashed: ${cause.message}`, cause));
    this.worker.on('exit', (code) => {
      this.exited = true;
      this.lose(`A worker exited with code ${code}.`);
    });
    this.worker.unref();
  }

  async run(request: TaskRequest, timeoutMs: number): Promise<unknown> {
    // The timer is also what holds the process open until the reply comes.
    const timer = setTimeout(() => this.lose(`A worker did not finish ${request.name} in ${timeoutMs} ms.`), timeoutMs);
    try {
      const reply = await new Promise<TaskReply>((resolve) => {
        this.settle = resolve;
        this.worker.postMessage(request);
      });
      if ('error' in reply) throw reply.error;
      return reply.output;
    } finally {
      clearTimeout(timer);
      this.settle = undefined;
    }
  }

  /** Terminates the thread as soon as it is outside native code. */
  async stop(): Promise<void> {
    this.lose('The worker was stopped.');
    while (!this.exited && Atomics.compareExchange(this.gate, 0, Gate.open, Gate.closed) === Gate.inNativeCall) {
      await sleep(GATE_POLL_MS);
    }
    await this.worker.terminate();
  }

  private lose(message: string, cause?: Error): void {
    this.lost = true;
    this.settle?.({ error: new WorkerLostError(message, { cause }) });
  }
}
