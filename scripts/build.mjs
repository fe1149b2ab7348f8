// Builds dist/, which is all that the installed package holds.
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { ensureInstalled, ROOT } from './ensureInstalled.mjs';

const DIST = join(ROOT, 'dist');

/** npm runs `prepare` when it packs us or installs us from git, and also after a checkout's own install. */
function isCheckoutInstall() {
  const { npm_lifecycle_event, npm_command, npm_config_global, INIT_CWD = '' } = process.env;
  const isInstall = npm_lifecycle_event === 'prepare' && ['install', 'ci'].includes(npm_command);
  return isInstall && npm_config_global !== 'true' && resolve(INIT_CWD) === resolve(ROOT);
}

const readManifest = async (folder) => JSON.parse(await readFile(join(folder, 'package.json'), 'utf8'));

/**
 * onnxruntime-node's install script fetches GPU libraries from outside the registry, and fails the whole install where
 * it cannot. A package cannot switch off its dependency's script, so ours carries the CPU runtime instead.
 */
async function copyOnnxRuntime() {
  const [from, to] = [join(ROOT, 'node_modules/onnxruntime-node'), join(DIST, 'onnxruntime')];
  const filter = (path) => !/providers_(cuda|tensorrt)|\.map$|\.d\.ts$/.test(path);
  for (const part of ['dist', 'bin', 'README.md'])
    await cp(join(from, part), join(to, part), { recursive: true, filter });
  const { name, version, license, repository } = await readManifest(from);
  await writeFile(join(to, 'package.json'), JSON.stringify({ name, version, license, repository, type: 'commonjs' }));
}

if (!isCheckoutInstall()) {
  ensureInstalled();
  const { build } = await import('esbuild');
  await rm(DIST, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      cli: 'apps/api/src/cli/main.ts',
      worker: 'apps/api/src/services/workers/workerMain.ts',
      interpreter: 'apps/api/src/services/interpreter/main.ts',
    },
    outdir: DIST,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    // Keeps each command's modules lazy.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    alias: { 'onnxruntime-node': './onnxruntime/dist/index.js' },
    external: [...Object.keys((await readManifest(ROOT)).dependencies), './onnxruntime/*'],
    logLevel: 'warning',
  });
  await copyOnnxRuntime();
}
