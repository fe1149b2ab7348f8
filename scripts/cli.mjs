import { ensureInstalled } from './ensureInstalled.mjs';

ensureInstalled();
(await import('tsx/esm/api')).register();
await import('../apps/api/src/cli/main.ts');
