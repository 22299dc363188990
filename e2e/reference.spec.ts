import type { Page } from '@playwright/test';

import { changeArabicSize, openApp, throttleCpu } from './app';
import { expect, test } from './fixtures';
import { openTopic } from './reference';
import { getOffsetInList, waitForScrollEnd } from './scrolling';

async function expectSectionAtTop(page: Page, sectionId: string): Promise<void> {
  const list = page.getByTestId('reference-steps');
  const getOffset = () => getOffsetInList(page.getByTestId(`reference-section-${sectionId}`), list);
  await expect.poll(getOffset, { message: `offset of ${sectionId}` }).toBe(0);
  await waitForScrollEnd(list);
  expect(await getOffset(), `final offset of ${sectionId}`).toBe(0);
  await expect(page.getByTestId(`reference-jump-${sectionId}`)).toHaveAttribute(
    'aria-selected',
    'true',
  );
}

/** Presses the controls one frame apart, which input from the test process cannot guarantee. */
async function clickInConsecutiveFrames(page: Page, testIds: string[]): Promise<void> {
  await page.evaluate(async ids => {
    for (const id of ids) {
      await new Promise(requestAnimationFrame);
      document.querySelector<HTMLElement>(`[data-testid="${id}"]`)!.click();
    }
  }, testIds);
}

test.beforeEach(({ page }) => openApp(page));

test('changes the wording of the funeral prayer for a woman', async ({ page }) => {
  const supplication = page.getByTestId('reference-step-third-takbir/dua-for-deceased');
  await openTopic(page, 'funeral-prayer');
  await expect(supplication).toContainText('Allāhummaghfir lahū');

  await page.getByTestId('reference-choice-deceased-woman').tap();

  await expect(supplication).toContainText('Allāhummaghfir lahā');
  await expect(supplication).toContainText('forgive her');
});

test('lays out 20 rakaat of Tarawih in ten pairs', async ({ page }) => {
  const pairs = page.getByTestId(/^reference-section-rakaat-/);
  await openTopic(page, 'tarawih');
  await expect(pairs).toHaveCount(4);

  await page.getByTestId('reference-choice-rakaatTotal-20').tap();

  await expect(pairs).toHaveCount(10);
});

test('lands on each section of the funeral prayer', async ({ page }) => {
  await openTopic(page, 'funeral-prayer');

  for (const sectionId of ['third-takbir', 'first-takbir', 'fourth-takbir', 'second-takbir']) {
    await page.getByTestId(`reference-jump-${sectionId}`).tap();
    await expectSectionAtTop(page, sectionId);
  }
});

for (const sectionId of ['rakaat-17-18', 'witr-two-rakaat']) {
  test(`lands on ${sectionId} right after Tarawih changes to 20 rakaat`, async ({ page }) => {
    await openTopic(page, 'tarawih');
    await waitForScrollEnd(page.getByTestId('reference-steps'));
    await throttleCpu(page, 4);

    await clickInConsecutiveFrames(page, [
      'reference-choice-rakaatTotal-20',
      `reference-jump-${sectionId}`,
    ]);

    await expectSectionAtTop(page, sectionId);
  });
}

test('lands on a section right after a choice changes the text above it', async ({ page }) => {
  await openTopic(page, 'funeral-prayer');
  await waitForScrollEnd(page.getByTestId('reference-steps'));

  await clickInConsecutiveFrames(page, [
    'reference-choice-length-long',
    'reference-jump-fourth-takbir',
  ]);

  await expectSectionAtTop(page, 'fourth-takbir');
});

test('stays on its section when the Arabic size changes', async ({ page }) => {
  await openTopic(page, 'tarawih');
  await page.getByTestId('reference-jump-closing-dua').tap();
  await expectSectionAtTop(page, 'closing-dua');

  await page.getByTestId('open-text-sheet').tap();
  await changeArabicSize(page, 28, 34);
  await page.getByTestId('text-sheet-close').tap();

  await expectSectionAtTop(page, 'closing-dua');
});
