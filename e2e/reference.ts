import type { Page } from '@playwright/test';

import { expect } from './fixtures';

/** Opens a topic from Home. */
export async function openTopic(page: Page, topicId: string): Promise<void> {
  await page.getByTestId('home-open-reference').tap();
  await page.getByTestId(`reference-topic-${topicId}`).tap();
  await expect(page.getByTestId('reference-steps')).toBeVisible();
}
