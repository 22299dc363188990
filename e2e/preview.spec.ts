import { openApp } from './app';
import { expect, test } from './fixtures';

const PHONE_FRAME = { x: 445, width: 390 };

test.use({ viewport: { width: 1280, height: 800 } });

test('centers the app at phone width in a wide window', async ({ page }) => {
  await openApp(page);

  expect(await page.locator('#root').boundingBox()).toMatchObject(PHONE_FRAME);
});

test('keeps a sheet inside the phone frame', async ({ page }) => {
  await openApp(page);

  await page.getByTestId('home-set-location').click();

  await expect(page.getByTestId('location-search')).toBeInViewport();
  await expect
    .poll(() => page.getByTestId('location-sheet').boundingBox())
    .toMatchObject(PHONE_FRAME);
});
