// Worker threads do not inherit tsx's loader on Node 20, so a run from source registers it here.
// The bundle replaces this file with workerMain.ts, built under the same name.
import { register } from 'tsx/esm/api';

register();
await import('./workerMain.ts');
