import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/chromium';

const PORT = 4273;
const BASE_URL = `http://127.0.0.1:${PORT}`;

// A separate output directory, so that another build of the preview cannot replace the served files.
const VITE_OPTIONS = '--config dev/vite.config.mts --outDir ../dist/e2e --logLevel error';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  reporter: 'list',
  // The timeouts allow for a slow machine with two cores.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: BASE_URL,
    hasTouch: true,
    launchOptions: getLaunchOptions(),
    locale: 'en-GB',
    timezoneId: 'Asia/Kuala_Lumpur',
    viewport: { width: 390, height: 844 },
  },
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
    url: BASE_URL,
    timeout: 300_000,
  },
});
