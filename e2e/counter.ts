import type { Page } from '@playwright/test';

import { expect } from './fixtures';

/** Opens the counter from Home. */
export async function openCounter(page: Page): Promise<void> {
  await page.getByTestId('home-open-counter').tap();
  await expect(page.getByTestId('counter-count')).toBeVisible();
}

export async function expectCount(page: Page, count: number): Promise<void> {
  await expect(page.getByTestId('counter-count')).toHaveText(String(count));
}
