import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const readPackages = (path) => JSON.parse(readFileSync(join(ROOT, path), 'utf8')).packages;

/** npm writes its own record of node_modules last, so an install that was cut short has none. */
function isInstalled() {
  try {
    const installed = readPackages('node_modules/.package-lock.json');
    return Object.entries(readPackages('package-lock.json')).every(
      ([path, { version, optional, devOptional }]) =>
        !path || optional || devOptional || installed[path]?.version === version,
    );
  } catch {
    return false;
  }
}

/** Installs what the lock file lists unless it is all there, and exits if that fails. It writes only to stderr. */
export function ensureInstalled() {
  if (isInstalled()) return;
  console.error('Installing the libraries. This happens once, and takes a few minutes.');
  // The last three undo what the npm command that called us may have passed down.
  const flags = [
    '--no-save',
    '--include=dev',
    '--no-audit',
    '--no-fund',
    '--loglevel=error',
    '--global=false',
    '--dry-run=false',
  ];
  const { status } = spawnSync(['npm', 'install', ...flags].join(' '), {
    cwd: ROOT,
    shell: true,
    stdio: ['ignore', process.stderr, process.stderr],
    // Older npm ignores `allowScripts`, and would let onnxruntime fetch GPU libraries.
    env: { ...process.env, ONNXRUNTIME_NODE_INSTALL: 'skip', INIT_CWD: ROOT },
  });
  if (status !== 0) {
    console.error('The install failed. Mend what npm reports above, then run the command again.');
    process.exit(1);
  }
}
