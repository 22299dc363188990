import type { Page } from '@playwright/test';

import { openApp } from './app';
import { expect, test } from './fixtures';
import {
  buildProgressSql,
  getCardPoint,
  getChip,
  getItemsBefore,
  getList,
  openReader,
} from './reader';
import { getScrollOffset, waitForMomentum, waitForScrollEnd } from './scrolling';

const ITEM_ID = 'morning-al-ikhlas';

/** Undo is enabled by the tap itself, before its write, so this cannot pass too early. */
async function expectNothingCounted(page: Page): Promise<void> {
  await waitForScrollEnd(getList(page));
  await expect(page.getByTestId('recitation-undo')).toBeDisabled();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { sql: [buildProgressSql(getItemsBefore(ITEM_ID, 'short'), 'short')] });
  await openReader(page);
});

test('counts a mouse click', async ({ page }) => {
  const { x, y } = await getCardPoint(page, ITEM_ID);

  await page.mouse.click(x, y);

  await expect(getChip(page, ITEM_ID)).toHaveText('1 / 3');
});

test('scrolls on a touch drag and does not count it', async ({ page, touch }) => {
  const initialOffset = await getScrollOffset(getList(page));

  await touch.drag({ x: 195, y: 500 }, { x: 195, y: 380 });

  await expectNothingCounted(page);
  expect(await getScrollOffset(getList(page))).toBeGreaterThan(initialOffset);
});

test('does not count a sideways touch drag', async ({ page, touch }) => {
  await touch.drag({ x: 120, y: 400 }, { x: 240, y: 400 });

  await expectNothingCounted(page);
});

test('does not count a mouse drag', async ({ page }) => {
  await page.mouse.move(195, 500);
  await page.mouse.down();
  await page.mouse.move(195, 380, { steps: 3 });
  await page.mouse.up();

  await expectNothingCounted(page);
});

test('does not count the tap that stops a fling', async ({ page, touch }) => {
  await touch.fling({ x: 195, y: 700 }, { x: 195, y: 200 });
  await waitForMomentum(getList(page));

  await touch.tap({ x: 195, y: 400 });

  await expectNothingCounted(page);
});

test('counts a tap after a fling has ended', async ({ page, touch }) => {
  await touch.fling({ x: 195, y: 500 }, { x: 195, y: 400 });
  await waitForScrollEnd(getList(page));

  await page
    .getByTestId(/^item-card-/)
    .getByRole('heading', { name: 'An-Nas' })
    .scrollIntoViewIfNeeded();
  await waitForScrollEnd(getList(page));
  await touch.tap(await getCardPoint(page, 'morning-al-nas'));

  await expect(getChip(page, 'morning-al-nas')).toHaveText('1 / 3');
});

test('opens the actions on a long press and does not count it', async ({ page, touch }) => {
  const point = await getCardPoint(page, ITEM_ID);

  await touch.press(point);
  await expect(page.getByTestId('item-actions-sheet')).toBeVisible();
  await touch.release(point);

  await expectNothingCounted(page);
  await expect(page.getByTestId('item-actions-sheet')).toBeInViewport();
});
