import type { Page } from '@playwright/test';

import { openApp } from './app';
import { expect, test } from './fixtures';
import {
  buildProgressSql,
  expectLandedOn,
  getCardPoint,
  getChip,
  getCountButton,
  getItemsBefore,
  openReader,
} from './reader';
import { getCenter, type Point, type Touchscreen } from './touchscreen';

async function openReaderAt(page: Page, itemId: string): Promise<void> {
  await page.clock.install();
  await openApp(page, { sql: [buildProgressSql(getItemsBefore(itemId, 'short'), 'short')] });
  await openReader(page);
}

/** Taps 4 times, 130 ms apart. The clock is paused, so that the load cannot stretch the interval. */
async function tapRepeatedly(page: Page, touch: Touchscreen, point: Point): Promise<void> {
  await page.clock.pauseAt(Date.now() + 60_000);
  await touch.tap(point);
  for (let extraTapCount = 0; extraTapCount < 3; extraTapCount++) {
    await page.clock.runFor(130);
    await touch.tap(point);
  }
  await page.clock.resume();
}

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test.describe(`extra taps with the motion preference "${reducedMotion}"`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test('on a card do not reach the next item', async ({ page, touch }) => {
      await openReaderAt(page, 'morning-al-fatihah');

      await tapRepeatedly(page, touch, await getCardPoint(page, 'morning-al-fatihah'));

      await expectLandedOn(page, 'morning-al-baqarah-1-5');
      await expect(getChip(page, 'morning-al-baqarah-1-5')).toHaveText('0 / 1');
    });

    test('on the count button do not reach the next item', async ({ page, touch }) => {
      await openReaderAt(page, 'morning-al-fatihah');

      await tapRepeatedly(page, touch, await getCenter(getCountButton(page)));

      await expectLandedOn(page, 'morning-al-baqarah-1-5');
      await expect(getChip(page, 'morning-al-baqarah-1-5')).toHaveText('0 / 1');
    });

    test('on the count button do not dismiss the completion sheet', async ({ page, touch }) => {
      await openReaderAt(page, 'morning-dua-rabitah');

      await tapRepeatedly(page, touch, await getCenter(getCountButton(page)));

      await page.getByTestId('completion-close').tap({ trial: true });
      await expect(page.getByTestId('completion-sheet')).toBeInViewport();
    });

    test('on the last card do not dismiss the completion sheet', async ({ page, touch }) => {
      await openReaderAt(page, 'morning-dua-rabitah');
      const point = await getCardPoint(page, 'morning-dua-rabitah');

      await tapRepeatedly(page, touch, point);
      await expect(page.getByTestId('completion-close')).toBeEnabled();
      await touch.tap(point);

      await page.getByTestId('completion-close').tap({ trial: true });
      await expect(page.getByTestId('completion-sheet')).toBeInViewport();
    });
  });
}
