export type TaskTable = Record<string, (input: never) => unknown>;

export interface TaskRequest {
  name: string;
  input: unknown;
}

export type TaskReply = { output: unknown } | { error: Error };

export interface WorkerSetup {
  /** One cell, holding a `Gate` value. */
  gate: Int32Array;
}

/**
 * Terminating a thread inside a native call aborts the whole process when that call returns. So a worker says when it
 * is in one, and the pool closes the gate before it terminates the worker.
 */
export const Gate = { open: 0, inNativeCall: 1, closed: 2 } as const;
