// Runs the API, with sandbox billing, and the app's development server, both open to the local network.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ensureInstalled, ROOT } from './ensureInstalled.mjs';

const APP = join(ROOT, 'apps/mobile');
/** Where the app looks for the API when it is told nothing. */
const API_PORT = 8787;
const APP_PORT = 8081;

ensureInstalled();
const { default: getPort, portNumbers } = await import('get-port');
const { renderANSI } = await import('uqr');
(await import('dotenv')).config({ path: join(ROOT, '.env'), quiet: true });

/** The address at which a phone on the same network reaches this computer. */
function findLanAddress() {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !/^(docker|br-|veth|virbr|vmnet|vboxnet|bridge|utun|tun|tailscale|wg)/i.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'))
    ?.address;
}

const children = [];
let stopping = false;

function stop(exitCode) {
  if (stopping) return;
  stopping = true;
  process.exitCode = exitCode;
  for (const child of children) child.kill('SIGTERM');
}

/** Its stdout is a pipe, so Expo behaves the same with a terminal and without one. */
function run(name, args, cwd, env) {
  const child = spawn(process.execPath, args, { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
  children.push(child);
  child.stdout.pipe(process.stdout);
  once(child, 'exit').then(async ([code]) => {
    // Ctrl-C reaches the children at the same moment as us.
    await sleep(100);
    if (!stopping) console.error(`${name} stopped.`);
    stop(code || 1);
  });
}

async function waitFor(url) {
  while (!stopping) {
    const response = await fetch(url, { signal: AbortSignal.timeout(2000) }).catch(() => undefined);
    if (response?.ok) return;
    await sleep(300);
  }
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(0));

const lan = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress();
const host = process.env.HOST || '0.0.0.0';
const isOpen = host === '0.0.0.0' || host === '::';
const apiPort = Number(process.env.PORT) || (await getPort({ port: portNumbers(API_PORT, API_PORT + 100) }));
const appPort = await getPort({ port: portNumbers(APP_PORT, APP_PORT + 100), exclude: [apiPort] });
const apiUrl = `http://${isOpen ? (lan ?? 'localhost') : host}:${apiPort}`;

run('The API', [join(ROOT, 'scripts/cli.mjs'), 'serve'], ROOT, {
  BILLING_MODE: 'sandbox',
  LOG_LEVEL: 'warn',
  ...process.env,
  HOST: host,
  PORT: String(apiPort),
});
run(
  'The app',
  [createRequire(join(APP, 'package.json')).resolve('expo/bin/cli'), 'start', '--port', String(appPort)],
  APP,
  {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Or Expo downloads a desktop debugger in the background.
    EXPO_UNSTABLE_HEADLESS: '1',
    ...(lan && { REACT_NATIVE_PACKAGER_HOSTNAME: lan }),
    ...((apiPort !== API_PORT || !isOpen) && { EXPO_PUBLIC_API_URL: apiUrl }),
    ...process.env,
  },
);

await waitFor(`http://${isOpen ? '127.0.0.1' : host}:${apiPort}/health`);
await waitFor(`http://localhost:${appPort}/status`);
if (!stopping) {
  const phoneUrl = `exp://${lan}:${appPort}`;
  if (lan) console.log(`\n${renderANSI(phoneUrl, { border: 2 })}`);
  console.log(`
  In a browser:  http://localhost:${appPort}
  On a phone:    ${lan ? `scan the code with Expo Go, on this network (${phoneUrl})` : 'join a network, then start again'}
  The API:       ${apiUrl}

Ctrl-C stops both.`);
}
