import { defineConfig } from '@playwright/test';

import { createPreviewServer, sharedConfig } from './e2e/sharedConfig';

export default defineConfig(sharedConfig, createPreviewServer('e2e', 4273), {
  testDir: 'e2e',
  outputDir: 'test-results/e2e',
  reporter: 'list',
  workers: 2,
});
