import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const REPOSITORY = fileURLToPath(new URL('../../../..', import.meta.url));
/** Node's arguments for the command line, from source. */
export const CLI_ARGS = ['--import', 'tsx', join(REPOSITORY, 'apps/api/src/cli/main.ts')];

export interface TestServer {
  url: string;
  pid: number;
  dataDir: string;
  /** All that it has written to stdout and stderr. */
  output(): string;
  /** Resolves to the exit code. A DATA_DIR that the caller gave is left in place. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/**
 * Starts the real server as a child process on a free port, with a fresh DATA_DIR and sandbox billing, and resolves once
 * it can read. `env` adds or overrides settings; with `{ MEAL_PHOTOS: 'on' }` it also waits for the meal model.
 */
export async function startServer(env: Record<string, string> = {}): Promise<TestServer> {
  const dataDir = env.DATA_DIR ?? (await mkdtemp(join(tmpdir(), 'menu-calories-')));
  const defaults = {
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: '',
    BILLING_MODE: 'sandbox',
    MEAL_PHOTOS: 'off',
    WORKERS: '2',
  };
  const child = spawn(process.execPath, [...CLI_ARGS, 'serve'], {
    cwd: REPOSITORY,
    env: { ...process.env, ...defaults, DATA_DIR: dataDir, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const closed = once(child, 'close').finally(() => process.off('exit', killChild));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    const [code] = await closed;
    if (!env.DATA_DIR) await rm(dataDir, { recursive: true, force: true });
    return code;
  }

  let url: string | undefined;
  while (!(url = output.match(/Listening on (\S+)\n/)?.[1])) {
    if (child.exitCode !== null || child.signalCode) {
      await stop();
      throw new Error(`The server did not start:\n${output}`);
    }
    await sleep(50);
  }
  while (env.MEAL_PHOTOS === 'on' && (await (await fetch(`${url}/health`)).json()).mealPhotos === 'loading')
    await sleep(500);
  return { url, pid: child.pid!, dataDir, output: () => output, stop };
}
