import { test as base, expect } from '@playwright/test';
import { startServer, type TestServer } from '../../apps/api/src/testing/startServer';
import { Diner } from './diner';
import { FakeServer } from './fakeServer';
import { forwardTo, startSite } from './site';

interface TestFixtures {
  /** Which server answers the app: `test.use({ backend: 'real' })`. */
  backend: 'fake' | 'real' | 'realWithMeals';
  fake: FakeServer;
  diner: Diner;
}

interface WorkerFixtures {
  /** Starts on first use, and serves the worker's later tests too: each is a new install. */
  realServer: (meals: boolean) => Promise<TestServer>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  backend: ['fake', { option: true }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  fake: ({}, use) => use(new FakeServer()),
  realServer: [
    // eslint-disable-next-line no-empty-pattern -- as above
    async ({}, use) => {
      const started = new Map<boolean, Promise<TestServer>>();
      await use((meals) => {
        if (!started.has(meals)) started.set(meals, startServer({ MEAL_PHOTOS: meals ? 'on' : 'off' }));
        return started.get(meals)!;
      });
      for (const server of started.values()) await (await server).stop();
    },
    { scope: 'worker' },
  ],
  async diner({ page, backend, fake, realServer }, use) {
    const site = await startSite(
      backend === 'fake' ? fake.router : forwardTo((await realServer(backend === 'realWithMeals')).url),
    );
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await use(new Diner(page, site.url));
    site.stop();
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
