import type { Page } from '@playwright/test';

import { loadPreview, TODAY } from '../app';
import { expect } from '../fixtures';

/** Taps the element with this test ID, or runs any other action. */
export type Step = string | ((page: Page) => Promise<unknown>);

/** One state of the app, and the way to reach it. */
export interface Scene {
  name: string;
  /** The test ID of an element that shows that the state has been reached. */
  marker: string;
  /** Local time as `HH:mm`. */
  time?: string;
  switches?: Record<string, string>;
  sql?: string[];
  steps?: Step[];
  /** Whether the Arabic size setting affects it. */
  hasArabic?: boolean;
}

// Longer than every animation of the app.
const SETTLE_DURATION_MS = 800;

export function fillField(testId: string, text: string): Step {
  return page => page.getByTestId(testId).fill(text);
}

export function scrollTo(testId: string): Step {
  return page => page.getByTestId(testId).evaluate(element => element.scrollIntoView());
}

export function pressLong(testId: string): Step {
  return page => page.getByTestId(testId).getByRole('heading').click({ delay: 900 });
}

/** `extras` adds to the scene's own switches and SQL. */
export async function openScene(
  page: Page,
  scene: Scene,
  extras: Pick<Scene, 'switches' | 'sql'> = {},
): Promise<void> {
  await loadPreview(page, {
    time: `${TODAY}T${scene.time ?? '07:00'}`,
    switches: { database: 'memory', ...scene.switches, ...extras.switches },
    sql: [...(scene.sql ?? []), ...(extras.sql ?? [])],
  });
  for (const step of scene.steps ?? []) {
    await (typeof step === 'string' ? page.getByTestId(step).click() : step(page));
  }
  await expect(page.getByTestId(scene.marker).first()).toBeVisible();
  await page.waitForTimeout(SETTLE_DURATION_MS);
}
