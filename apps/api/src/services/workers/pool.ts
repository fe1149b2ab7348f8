import type { TaskRequest, TaskTable } from './protocol';
import type { Tasks } from './tasks';
import { turnTelemetryOff } from './telemetry';
import { Thread } from './thread';

export interface RunOptions {
  /** Aborting rejects at once, and drops the task if it has not started. */
  signal?: AbortSignal;
  /** A worker that takes longer counts as stuck, and is replaced. */
  timeoutMs?: number;
}

type Input<Table extends TaskTable, Name extends keyof Table> = Parameters<Table[Name]>[0];
type Output<Table extends TaskTable, Name extends keyof Table> = Awaited<ReturnType<Table[Name]>>;

export interface WorkerPool<Table extends TaskTable = Tasks> {
  readonly threads: number;
  /** Runs a task on the next free worker, first come first served. */
  run<Name extends keyof Table & string>(
    name: Name,
    input: Input<Table, Name>,
    options?: RunOptions,
  ): Promise<Output<Table, Name>>;
  /** Runs a task once on every worker, such as to load a model ahead of its first use. */
  runOnEach<Name extends keyof Table & string>(
    name: Name,
    input: Input<Table, Name>,
    options?: RunOptions,
  ): Promise<Output<Table, Name>[]>;
  /** Rejects unfinished tasks and ends the threads. */
  close(): Promise<void>;
}

export interface PoolOptions {
  threads: number;
  /** The workers' entry file, which calls `serveTasks`. */
  entry?: URL;
}

interface Job extends TaskRequest {
  timeoutMs: number;
  /** The one seat that may run it, if it matters. */
  seat?: Seat;
  resolve(output: unknown): void;
  reject(reason: unknown): void;
}

interface Seat {
  thread: Thread;
  busy: boolean;
}

const DEFAULT_TIMEOUT_MS = 60_000;

export function startWorkerPool<Table extends TaskTable = Tasks>({
  threads,
  entry = new URL('./worker.mjs', import.meta.url),
}: PoolOptions): WorkerPool<Table> {
  if (!Number.isInteger(threads) || threads < 1)
    throw new RangeError(`A pool needs 1 or more threads, not ${threads}.`);
  turnTelemetryOff();

  const seats: Seat[] = Array.from({ length: threads }, () => ({ thread: new Thread(entry), busy: false }));
  const queue = new Set<Job>();
  const retiring = new Set<Promise<void>>();
  let closed = false;

  /** Does not wait for the thread, which may be stuck in native code. */
  function retire(thread: Thread): void {
    const stopped = thread.stop().finally(() => retiring.delete(stopped));
    retiring.add(stopped);
  }

  function nextJob(seat: Seat): Job | undefined {
    for (const job of queue) if ((job.seat ?? seat) === seat) return job;
    return undefined;
  }

  async function drain(seat: Seat): Promise<void> {
    seat.busy = true;
    for (let job = nextJob(seat); job; job = nextJob(seat)) {
      queue.delete(job);
      try {
        // Replacing on demand means that a worker which cannot start does not respawn in a loop.
        if (seat.thread.lost) seat.thread = new Thread(entry);
        job.resolve(await seat.thread.run({ name: job.name, input: job.input }, job.timeoutMs));
      } catch (error) {
        job.reject(error);
        if (seat.thread.lost) retire(seat.thread);
      }
    }
    seat.busy = false;
  }

  async function submit<Result>(request: TaskRequest, options: RunOptions = {}, seat?: Seat): Promise<Result> {
    const { signal, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    if (closed) throw new Error('The worker pool is closed.');
    signal?.throwIfAborted();
    let drop = (): void => {};
    try {
      return await new Promise<Result>((resolve, reject) => {
        const job: Job = { ...request, timeoutMs, seat, resolve, reject };
        drop = () => {
          queue.delete(job);
          reject(signal?.reason);
        };
        signal?.addEventListener('abort', drop);
        queue.add(job);
        for (const free of seats) if (!free.busy) void drain(free);
      });
    } finally {
      signal?.removeEventListener('abort', drop);
    }
  }

  return {
    threads,
    run: (name, input, options) => submit({ name, input }, options),
    runOnEach: (name, input, options) =>
      Promise.all(seats.map((seat) => submit<never>({ name, input }, options, seat))),
    async close() {
      closed = true;
      for (const job of queue) job.reject(new Error('The worker pool is closed.'));
      queue.clear();
      for (const { thread } of seats) retire(thread);
      await Promise.all(retiring);
    },
  };
}
