import type { Page } from '@playwright/test';

import type { ContentItem } from '../src/data/types';
import { changeArabicSize, openApp } from './app';
import { expect, test } from './fixtures';
import {
  buildProgressSql,
  expectLandedOn,
  finishItem,
  getCard,
  getCardPoint,
  getChip,
  getCountButton,
  getItems,
  getItemsBefore,
  getList,
  openReader,
} from './reader';
import { getOffsetInList, scrollBy, waitForScrollEnd } from './scrolling';

async function openReaderWith(page: Page, doneItems: ContentItem[]): Promise<void> {
  await openApp(page, { sql: [buildProgressSql(doneItems, 'short')] });
  await openReader(page);
}

async function openReaderAt(page: Page, itemId: string): Promise<void> {
  await openReaderWith(page, getItemsBefore(itemId, 'short'));
}

async function scrollToCard(page: Page, itemId: string): Promise<void> {
  await scrollBy(getList(page), await getOffsetInList(getCard(page, itemId), getList(page)));
}

async function changeSizeInSheet(page: Page, fromSize: number, toSize: number): Promise<void> {
  await page.getByTestId('open-text-sheet').tap();
  await changeArabicSize(page, fromSize, toSize);
  await page.getByTestId('text-sheet-close').tap();
  await expect(page.getByTestId('text-sheet')).toBeHidden();
  await expect(page.getByTestId('arabic-text').first()).toHaveCSS('font-size', `${toSize}px`);
  await waitForScrollEnd(getList(page));
}

for (const size of [20, 40]) {
  test(`keeps the current card in view when the Arabic size changes to ${size}`, async ({
    page,
  }) => {
    await openReaderAt(page, 'morning-raditu-billah');

    await changeSizeInSheet(page, 28, size);

    await expectLandedOn(page, 'morning-raditu-billah');
    await expect(getCountButton(page)).toHaveAccessibleName(
      'Content with Allah, 0 of 3, Tap to count',
    );
  });
}

test('keeps the current card in view when transliteration is switched off', async ({ page }) => {
  await openReaderAt(page, 'morning-raditu-billah');

  await page.getByTestId('open-text-sheet').tap();
  await page.getByTestId('text-translit').tap();

  await expect(page.getByTestId('translit-text')).toHaveCount(0);
  await page.getByTestId('text-sheet-close').tap();
  await expectLandedOn(page, 'morning-raditu-billah');
  await expect(getCountButton(page)).toHaveAccessibleName(
    'Content with Allah, 0 of 3, Tap to count',
  );
});

test('lands on the next card after the Arabic size has changed', async ({ page }) => {
  await openReaderAt(page, 'morning-raditu-billah');
  await changeSizeInSheet(page, 28, 34);

  await finishItem(page, 'morning-raditu-billah', 3);

  await expectLandedOn(page, 'morning-tasbih-adada-khalqih');
});

test('scrolls the last card to the top', async ({ page }) => {
  await openReaderAt(page, 'morning-ali-imran-26-27');

  await finishItem(page, 'morning-ali-imran-26-27', 1);

  await expectLandedOn(page, 'morning-dua-rabitah');
});

test('returns to the first skipped item after the last item', async ({ page }) => {
  await openReaderAt(page, 'morning-al-fatihah');
  await scrollToCard(page, 'morning-dua-rabitah');

  await finishItem(page, 'morning-dua-rabitah', 1);

  await expectLandedOn(page, 'morning-al-fatihah');
});

test('returns to the item of an undone count', async ({ page }) => {
  await openReaderAt(page, 'morning-al-ikhlas');
  await finishItem(page, 'morning-al-ikhlas', 3);
  await expectLandedOn(page, 'morning-al-falaq');

  await page.getByTestId('recitation-undo').tap();

  await expect(getChip(page, 'morning-al-ikhlas')).toHaveText('2 / 3');
  await expectLandedOn(page, 'morning-al-ikhlas');
});

test('returns to the top after Reset session', async ({ page }) => {
  await openReaderAt(page, 'morning-al-ikhlas');
  const { x, y } = await getCardPoint(page, 'morning-al-ikhlas');
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(page.getByTestId('item-actions-sheet')).toBeVisible();
  await page.mouse.up();

  await page.getByTestId('session-reset').tap();
  await page.getByTestId('confirm-accept').tap();

  await expect(getChip(page, 'morning-istiadhah')).toHaveText('0 / 1');
  await expectLandedOn(page, 'morning-istiadhah');
});

test.describe('the count button', () => {
  test('counts the topmost visible unfinished item after a manual scroll', async ({ page }) => {
    await openReaderAt(page, 'morning-al-ikhlas');
    await scrollToCard(page, 'morning-raditu-billah');

    await getCountButton(page).tap();

    await expect(getChip(page, 'morning-raditu-billah')).toHaveText('1 / 3');
    await expect(getChip(page, 'morning-al-ikhlas')).toHaveText('0 / 3');
  });

  test('counts the card that was tapped last', async ({ page, touch }) => {
    await openReaderAt(page, 'morning-raditu-billah');
    await touch.tap(await getCardPoint(page, 'morning-tasbih-adada-khalqih'));
    await expect(getChip(page, 'morning-tasbih-adada-khalqih')).toHaveText('1 / 3');

    await getCountButton(page).tap();

    await expect(getChip(page, 'morning-tasbih-adada-khalqih')).toHaveText('2 / 3');
  });

  test('scrolls and counts nothing when no unfinished item is visible', async ({ page }) => {
    await openReaderWith(
      page,
      getItems('morning', 'short').filter(item => item.id !== 'morning-al-nas'),
    );
    await scrollToCard(page, 'morning-al-fatihah');
    await expect(getCountButton(page)).toContainText('Tap to go there');

    await getCountButton(page).tap();

    await expectLandedOn(page, 'morning-al-nas');
    await expect(getCountButton(page)).toHaveAccessibleName('An-Nas, 0 of 3, Tap to count');
  });
});
