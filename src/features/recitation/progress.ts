import type { ContentItem } from '../../data/types';

/** Count per item ID. An absent item has a count of 0. */
export type Counts = Record<string, number>;

export function getCount(item: ContentItem, counts: Counts): number {
  return Math.min(counts[item.id] ?? 0, item.target);
}

export function isItemDone(item: ContentItem, counts: Counts): boolean {
  return getCount(item, counts) === item.target;
}

export function countDoneItems(items: ContentItem[], counts: Counts): number {
  return items.filter(item => isItemDone(item, counts)).length;
}

export function sumTargets(items: ContentItem[]): number {
  return items.reduce((sum, item) => sum + item.target, 0);
}

/** Searches from `startIndex` and wraps around. Returns null when every item is done. */
export function findUnfinishedIndex(
  items: ContentItem[],
  counts: Counts,
  startIndex: number = 0,
): number | null {
  const unfinishedIndexes = items.flatMap((item, index) => (isItemDone(item, counts) ? [] : index));
  return unfinishedIndexes.find(index => index >= startIndex) ?? unfinishedIndexes[0] ?? null;
}
