import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { getLaunchOptions } from './chromium';

export const sharedConfig: PlaywrightTestConfig = {
  fullyParallel: true,
  retries: 0,
  // The timeouts allow for a slow machine with two cores.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    hasTouch: true,
    launchOptions: getLaunchOptions(),
    locale: 'en-GB',
    timezoneId: 'Asia/Kuala_Lumpur',
    viewport: { width: 390, height: 844 },
  },
};

/** Builds the production preview into `dist/<name>`, and serves it on loopback. */
export function createPreviewServer(name: string, port: number): PlaywrightTestConfig {
  const baseURL = `http://127.0.0.1:${port}`;
  // Each name has its own directory and port, so Vite's check for a duplicate server is not needed.
  const options = `--config dev/vite.config.mts --outDir ../dist/${name} --logLevel error --bypass-lock`;
  return {
    use: { baseURL },
    webServer: {
      command: `vite build ${options} && vite preview ${options} --port ${port} --strictPort`,
      cwd: path.join(__dirname, '..'),
      url: baseURL,
      timeout: 300_000,
    },
  };
}
