import { defineConfig } from '@playwright/test';

import { createPreviewServer, sharedConfig } from '../sharedConfig';

export default defineConfig(sharedConfig, createPreviewServer('screenshots', 4274), {
  testMatch: 'capture.ts',
  outputDir: '../../test-results/screenshots',
  reporter: 'dot',
  workers: '75%',
});
