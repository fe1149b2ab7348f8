import { AppState } from 'react-native';
import { writePicture } from './imageManipulator';
import { resetPhone } from './phone';
import { adapter, resetServer } from './server';

// What a restart leaves alone: the phone's side, and libraries that are slow to load again.
for (const name of [
  'expo-file-system',
  'expo-constants',
  'react-native',
  'react',
  'axios',
  'zod',
  '@menu-calories/core',
]) {
  const loaded = jest.requireActual(name);
  jest.doMock(name, () => loaded);
}

type App = typeof import('../state');

const { setImmediate: nextTurn } = jest.requireActual('node:timers/promises');

/** Lets everything in the background finish. The stand-ins use no timers, so one turn of the event loop is enough. */
export const settle = (): Promise<void> => nextTurn();

let stop: (() => Promise<void>) | undefined;

/** Kills the app and launches it again, with nothing kept in memory. */
export async function restart(): Promise<App> {
  await settle();
  await stop?.();
  jest.resetModules();
  jest.requireActual('../api/request').http.defaults.adapter = adapter;
  stop = jest.requireActual('../state/launch').shutDown;
  const app: App = jest.requireActual('../state');
  await app.launch();
  await settle();
  return app;
}

export async function resume() {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls.slice(-1)) listener('active');
  await settle();
}

export const newScan = (app: App) =>
  app.createAnalysis('menu', [{ uri: writePicture({ width: 900, height: 1200 }), width: 900, height: 1200 }]);

export const analysesIn = (app: App) => Object.values(app.analysisStore.use.getState().loaded).flat();

export const entriesIn = (app: App) => Object.values(app.logStore.use.getState().loaded).flat();

beforeEach(() => {
  resetPhone();
  resetServer();
});

afterEach(async () => {
  await settle();
  await stop?.();
  jest.useRealTimers();
});
