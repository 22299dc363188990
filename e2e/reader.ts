import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import type { ContentItem, Session, Version } from '../src/data/types';
import { CARD_GAP, LANDING_INSET } from '../src/screens/recitation/listLayout';
import { durations } from '../src/theme/motion';
import { TODAY } from './app';
import { expect } from './fixtures';
import { getOffsetInList, waitForScrollEnd } from './scrolling';
import { getCenter, type Point } from './touchscreen';

const LITANY_PATH = path.join(__dirname, '../src/data/generated/litany.json');

/** The distance from the top of the list to a card that a scroll has landed on. */
export const LANDED_CARD_OFFSET = CARD_GAP - LANDING_INSET;

export function getItems(session: Session, version: Version): ContentItem[] {
  const litany: ContentItem[] = JSON.parse(readFileSync(LITANY_PATH, 'utf8'));
  return litany.filter(item => item.collection === session && item.versions.includes(version));
}

export function getItemsBefore(itemId: string, version: Version): ContentItem[] {
  const items = getItems('morning', version);
  const index = items.findIndex(item => item.id === itemId);
  if (index === -1) {
    throw new Error(`The ${version} morning litany has no item "${itemId}".`);
  }
  return items.slice(0, index);
}

/** Stores `doneItems` as finished today. */
export function buildProgressSql(doneItems: ContentItem[], version: Version): string {
  const rows = doneItems.map(
    item => `('${TODAY}','${item.collection}','${version}','${item.id}',${item.target})`,
  );
  return `INSERT INTO item_progress (date, session, version, item_id, count) VALUES ${rows.join()}`;
}

export function getList(page: Page): Locator {
  return page.getByTestId('recitation-list');
}

export function getCard(page: Page, itemId: string): Locator {
  return page.getByTestId(`item-card-${itemId}`);
}

export function getChip(page: Page, itemId: string): Locator {
  return page.getByTestId(`item-count-${itemId}`);
}

export function getCountButton(page: Page): Locator {
  return page.getByTestId('recitation-count-button');
}

/** A point on the card's title, which is in view whenever the top of the card is. */
export function getCardPoint(page: Page, itemId: string): Promise<Point> {
  return getCenter(getCard(page, itemId).getByRole('heading'));
}

/** The cards mount outward, so the first and the last item imply all the others. */
export async function waitForAllCards(page: Page): Promise<void> {
  await expect(page.getByTestId(/^item-card-.*-istiadhah$/)).toBeAttached();
  await expect(page.getByTestId(/^item-card-.*-dua-rabitah$/)).toBeAttached();
  await waitForScrollEnd(getList(page));
}

/** Opens the current session from Home. */
export async function openReader(page: Page, version: Version = 'short'): Promise<void> {
  await page.getByTestId(`home-version-${version}`).tap();
  await page.getByTestId('home-start').tap();
  await waitForAllCards(page);
}

export async function expectLandedOn(page: Page, itemId: string): Promise<void> {
  const getOffset = () => getOffsetInList(getCard(page, itemId), getList(page));
  await expect.poll(getOffset, { message: `offset of ${itemId}` }).toBe(LANDED_CARD_OFFSET);
  await waitForScrollEnd(getList(page));
  expect(await getOffset(), `final offset of ${itemId}`).toBe(LANDED_CARD_OFFSET);
}

/**
 * Call this once the target count is displayed. The suspension has no visible state, but it is a
 * timer in the page, and a later timer of the same duration always fires after it.
 */
export async function waitForCountingToResume(page: Page): Promise<void> {
  await page.evaluate(
    duration => new Promise(resolve => setTimeout(resolve, duration)),
    durations.scroll,
  );
}

/** Taps the card from 0 to its target, and waits until counting resumes. */
export async function finishItem(page: Page, itemId: string, target: number): Promise<void> {
  const { x, y } = await getCardPoint(page, itemId);
  for (let count = 1; count <= target; count++) {
    await page.touchscreen.tap(x, y);
    await expect(getChip(page, itemId)).toHaveText(`${count} / ${target}`);
  }
  await waitForCountingToResume(page);
}
