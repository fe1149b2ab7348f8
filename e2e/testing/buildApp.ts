import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { REPOSITORY } from '../../apps/api/src/testing/startServer';

/** `E2E_BUILD` chooses the folder, so that two runs can go at once. */
export const BUILD_FOLDER = resolve(REPOSITORY, process.env.E2E_BUILD ?? '.cache/web');

/** Exports the web app, with its API at /api of whatever serves it. `E2E_REUSE=1` keeps an earlier export. */
export default function buildApp() {
  if (process.env.E2E_REUSE && existsSync(join(BUILD_FOLDER, 'index.html'))) return;
  // Metro caches the inlined address in the temporary folder. A cache of our own keeps it out of real builds.
  const cache = join(REPOSITORY, '.cache/metro');
  mkdirSync(cache, { recursive: true });
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', BUILD_FOLDER], {
    cwd: join(REPOSITORY, 'apps/mobile'),
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: '/api',
      TMPDIR: cache,
      TEMP: cache,
    },
    encoding: 'utf8',
  });
}
