// The entry when running from source, where a worker has no TypeScript loader yet. The build puts main.ts in its place.
(await import('tsx/esm/api')).register();
await import('./main.ts');
