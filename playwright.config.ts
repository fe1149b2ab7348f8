import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/testing/browser';

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT ?? 'test-results',
  globalSetup: './e2e/testing/buildApp.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.shots.ts', use: { deviceScaleFactor: 2 } },
  ],
});
