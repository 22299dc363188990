import { openApp, TODAY } from './app';
import { expect, test } from './fixtures';
import { expectLandedOn, finishItem, getItems, openReader } from './reader';

test('finishes the full evening litany in 209 taps, landing on every card', async ({ page }) => {
  test.slow();
  await openApp(page, { time: `${TODAY}T18:00` });
  await openReader(page, 'full');

  let tapCount = 0;
  for (const item of getItems('evening', 'full')) {
    await expectLandedOn(page, item.id);
    await finishItem(page, item.id, item.target);
    tapCount += item.target;
  }

  expect(tapCount).toBe(209);
  await expect(page.getByTestId('completion-sheet')).toContainText('Evening complete');
  await page.getByTestId('completion-close').tap();
  await expect(page.getByTestId('home-progress')).toHaveText('Full version completed');
});
