import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './test/chromium';

const port = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  // One worker: the tests capture real-time audio, which needs a core of its own.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 852, height: 393 },
    hasTouch: true,
    isMobile: true,
    launchOptions: chromiumLaunchOptions,
  },
  webServer: { command: `sirv dist --single --quiet --host 127.0.0.1 --port ${port}`, port },
});
