import { parentPort } from 'node:worker_threads';
import type { TaskReply, TaskRequest, TaskTable } from './protocol';

/** Answers the pool's requests, which come one at a time. Call it from a worker's entry file. */
export function serveTasks(tasks: TaskTable): void {
  const port = parentPort;
  if (!port) throw new Error('serveTasks must run in a worker thread.');
  port.on('message', async ({ name, input }: TaskRequest) => {
    try {
      port.postMessage({ output: await tasks[name](input as never) } satisfies TaskReply);
    } catch (error) {
      port.postMessage({ error: error instanceof Error ? error : new Error(String(error)) } satisfies TaskReply);
    }
  });
}
