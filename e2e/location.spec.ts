import { openApp } from './app';
import { expect, test } from './fixtures';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await page.getByTestId('home-set-location').tap();
  await page.getByTestId('location-search').fill('Ipoh');
  await page.getByTestId('location-result-0').filter({ hasText: 'Ipoh' }).tap();
  await page.getByTestId('location-save').tap();
  await expect(page.getByTestId('location-sheet')).toBeHidden();
});

test('shows the times of a chosen city after a restart', async ({ page }) => {
  await page.reload();

  await expect(page.getByTestId('home-prayer-strip')).toContainText('Ipoh');
  await expect(page.getByTestId(/^prayer-time-/)).toHaveText([
    /^06:\d\d$/,
    /^13:\d\d$/,
    /^16:\d\d$/,
    /^19:\d\d$/,
    /^20:\d\d$/,
  ]);
});

test('shows no times after Remove location, also after a restart', async ({ page }) => {
  await page.getByTestId('home-change-location').tap();

  await page.getByTestId('location-remove').tap();

  await expect(page.getByTestId('location-sheet')).toBeHidden();
  await expect(page.getByTestId(/^prayer-time-/)).toHaveCount(0);
  await page.reload();
  await expect(page.getByTestId('home-set-location')).toBeVisible();
  await expect(page.getByTestId(/^prayer-time-/)).toHaveCount(0);
});
