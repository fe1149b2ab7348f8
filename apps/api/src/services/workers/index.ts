export { startWorkerPool, type RunOptions, type WorkerPool } from './pool';
export { WorkerLostError } from './thread';
