import type { JSHandle, Page } from '@playwright/test';

import { CARD_GAP } from '../src/screens/recitation/listLayout';
import { buildSettingSql, openApp, throttleCpu } from './app';
import { expect, test } from './fixtures';
import {
  buildProgressSql,
  expectLandedOn,
  getChip,
  getCountButton,
  getItemsBefore,
  LANDED_CARD_OFFSET,
  openReader,
  waitForAllCards,
} from './reader';

const ITEM_37 = 'morning-tasbih-tahmid-tahlil-takbir';

async function openHomeAt(page: Page, itemId: string, arabicSize = 28): Promise<void> {
  const progressSql = buildProgressSql(getItemsBefore(itemId, 'full'), 'full');
  await openApp(page, { sql: [progressSql, buildSettingSql('arabicSize', arabicSize)] });
  await page.getByTestId('home-version-full').tap();
}

/** Samples the card's offset in the list on every frame, and records each change. */
function recordCardOffsets(page: Page, itemId: string): Promise<JSHandle<number[]>> {
  return page.evaluateHandle(id => {
    const offsets: number[] = [];
    function sampleOffset() {
      const list = document.querySelector('[data-testid="recitation-list"]');
      const card = document.querySelector(`[data-testid="item-card-${id}"]`);
      if (list && card) {
        const offset = card.getBoundingClientRect().top - list.getBoundingClientRect().top;
        if (offset !== offsets.at(-1)) {
          offsets.push(offset);
        }
      }
      requestAnimationFrame(sampleOffset);
    }
    sampleOffset();
    return offsets;
  }, itemId);
}

async function expectCardStayed(recordedOffsets: JSHandle<number[]>): Promise<void> {
  const offsets = await recordedOffsets.jsonValue();
  // Until the first cards are measured, the whole gap above the card is in view.
  expect(offsets[0] === CARD_GAP ? offsets.slice(1) : offsets).toEqual([LANDED_CARD_OFFSET]);
}

/**
 * Clicks the card as soon as the second batch of cards has mounted. The events are dispatched in the
 * page, because input from the test process could arrive after the last card has mounted.
 */
async function scheduleClickWhileMounting(page: Page, itemId: string): Promise<void> {
  await page.evaluate(id => {
    function clickWhenMounting() {
      if (document.querySelectorAll('[data-testid^="item-card-"]').length < 7) {
        requestAnimationFrame(clickWhenMounting);
        return;
      }
      const card = document.querySelector(`[data-testid="item-card-${id}"]`)!;
      const { left, top } = card.getBoundingClientRect();
      const pointer = {
        bubbles: true,
        clientX: left + 30,
        clientY: top + 30,
        pointerId: 1,
        pointerType: 'mouse',
      };
      card.dispatchEvent(new PointerEvent('pointerdown', { ...pointer, buttons: 1 }));
      card.dispatchEvent(new PointerEvent('pointerup', pointer));
    }
    clickWhenMounting();
  }, itemId);
}

for (const { arabicSize, cpuRate } of [
  { arabicSize: 28, cpuRate: 1 },
  { arabicSize: 20, cpuRate: 1 },
  { arabicSize: 40, cpuRate: 1 },
  { arabicSize: 28, cpuRate: 4 },
]) {
  test(`opens on item 37 and stays there at size ${arabicSize}, CPU slowed ${cpuRate}×`, async ({
    page,
  }) => {
    await openHomeAt(page, ITEM_37, arabicSize);
    const offsets = await recordCardOffsets(page, ITEM_37);
    await throttleCpu(page, cpuRate);

    await openReader(page, 'full');

    await expectCardStayed(offsets);
    await expect(getCountButton(page)).toHaveAccessibleName(
      'The Four Remembrances, 0 of 100, Tap to count',
    );
  });
}

test('opens on the last item', async ({ page }) => {
  await openHomeAt(page, 'morning-dua-rabitah', 20);
  const offsets = await recordCardOffsets(page, 'morning-dua-rabitah');

  await openReader(page, 'full');

  await expectCardStayed(offsets);
});

test('counts a tap while the other cards mount, and stays on item 37', async ({ page }) => {
  await openHomeAt(page, ITEM_37);
  const offsets = await recordCardOffsets(page, ITEM_37);
  await scheduleClickWhileMounting(page, ITEM_37);

  await openReader(page, 'full');

  await expect(getChip(page, ITEM_37)).toHaveText('1 / 100');
  await expectCardStayed(offsets);
});

test('keeps the count button on a lower card that is tapped while the others mount', async ({
  page,
}) => {
  await openHomeAt(page, ITEM_37);
  await scheduleClickWhileMounting(page, 'morning-tahlil');

  await openReader(page, 'full');

  await expect(getCountButton(page)).toHaveAccessibleName('Tahlil, 1 of 10, Tap to count');
});

for (const cpuRate of [1, 4]) {
  test(`lands on the next card after a target tap while the others mount, CPU slowed ${cpuRate}×`, async ({
    page,
  }) => {
    await openHomeAt(page, 'morning-dua-for-companions');
    await scheduleClickWhileMounting(page, 'morning-dua-for-companions');
    await throttleCpu(page, cpuRate);

    await page.getByTestId('home-start').tap();

    await waitForAllCards(page);
    await expectLandedOn(page, 'morning-al-saffat-180-182');
    await expect(getCountButton(page)).toHaveAccessibleName(/^As-Saffat.*Tap to count$/);
  });
}

/** Delivers the list's own layout event `delayMs` after those of its cards. */
async function delayViewportLayout(page: Page, delayMs: number): Promise<void> {
  await page.addInitScript(delay => {
    window.ResizeObserver = class extends ResizeObserver {
      constructor(callback: ResizeObserverCallback) {
        super((entries, observer) => {
          const listEntries = entries.filter(entry =>
            entry.target.matches('[data-testid="recitation-list"]'),
          );
          callback(
            entries.filter(entry => !listEntries.includes(entry)),
            observer,
          );
          setTimeout(() => callback(listEntries, observer), delay);
        });
      }
    };
  }, delayMs);
}

for (const delayMs of [4, 12, 24]) {
  test(`opens on the last item when the viewport is measured ${delayMs} ms late`, async ({
    page,
  }) => {
    await page.clock.install();
    await delayViewportLayout(page, delayMs);
    await openHomeAt(page, 'morning-dua-rabitah');

    await openReader(page, 'full');

    await expectLandedOn(page, 'morning-dua-rabitah');
  });
}
