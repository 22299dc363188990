import { openApp } from './app';
import { expectCount, openCounter } from './counter';
import { expect, test } from './fixtures';
import { getCenter } from './touchscreen';

const LEFT_THUMB = { id: 0, x: 80, y: 600 };
const RIGHT_THUMB = { id: 1, x: 310, y: 600 };

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openCounter(page);
});

for (const [name, releaseOrder] of [
  ['first', [LEFT_THUMB, RIGHT_THUMB]],
  ['second', [RIGHT_THUMB, LEFT_THUMB]],
] as const) {
  test(`counts overlapping taps as two when the ${name} thumb lifts first`, async ({
    page,
    touch,
  }) => {
    await touch.press(LEFT_THUMB);
    await touch.press(RIGHT_THUMB);

    await touch.release(releaseOrder[0]);
    await expectCount(page, 1);
    await touch.release(releaseOrder[1]);

    await expectCount(page, 2);
  });
}

test('counts each tap of one thumb while the other rests', async ({ page, touch }) => {
  await touch.press(LEFT_THUMB);

  for (let tapCount = 0; tapCount < 5; tapCount++) {
    await touch.tap(RIGHT_THUMB);
  }

  await expectCount(page, 5);
});

test('counts alternating thumbs that never leave the screen together', async ({ page, touch }) => {
  await touch.press(LEFT_THUMB);

  for (let cycleCount = 0; cycleCount < 5; cycleCount++) {
    await touch.press(RIGHT_THUMB);
    await touch.release(LEFT_THUMB);
    await touch.press(LEFT_THUMB);
    await touch.release(RIGHT_THUMB);
  }

  await expectCount(page, 10);
});

test('counts a tap in each corner', async ({ page, touch }) => {
  for (const x of [2, 388]) {
    for (const y of [2, 842]) {
      await touch.tap({ x, y });
    }
  }

  await expectCount(page, 4);
});

for (const [name, testId] of [
  ['number', 'counter-count'],
  ['rounds chip', 'counter-rounds'],
] as const) {
  test(`counts a tap on the ${name}`, async ({ page, touch }) => {
    await touch.tap(await getCenter(page.getByTestId(testId)));

    await expectCount(page, 1);
  });
}

test('does not count a tap on a button', async ({ page }) => {
  await page.getByTestId('counter-vibration').tap();
  await page.getByTestId('counter-reset').tap();
  await page.getByTestId('confirm-cancel').tap();
  await expect(page.getByTestId('confirm-sheet')).toBeHidden();
  await page.getByTestId('counter-open-target').tap();
  await page.getByTestId('counter-target-save').tap();
  await expect(page.getByTestId('counter-target-sheet')).toBeHidden();
  await page.getByTestId('navigate-back').tap();

  await openCounter(page);

  await expectCount(page, 0);
});

test('subtracts one on Undo, without counting that tap', async ({ page, touch }) => {
  await touch.tap(LEFT_THUMB);
  await touch.tap(LEFT_THUMB);
  await expectCount(page, 2);

  await page.getByTestId('counter-undo').tap();

  await expectCount(page, 1);
});

test('does not count a swipe', async ({ page, touch }) => {
  await touch.drag({ x: 195, y: 600 }, { x: 195, y: 400 });

  await touch.tap(LEFT_THUMB);

  await expectCount(page, 1);
});

test('does not count a cancelled touch', async ({ page, touch }) => {
  await touch.press(LEFT_THUMB);
  await touch.cancel();

  await touch.tap(LEFT_THUMB);

  await expectCount(page, 1);
});

test('keeps the count after a restart', async ({ page, touch }) => {
  for (let tapCount = 0; tapCount < 7; tapCount++) {
    await touch.tap(LEFT_THUMB);
  }
  await expectCount(page, 7);

  await page.reload();

  await openCounter(page);
  await expectCount(page, 7);
});
