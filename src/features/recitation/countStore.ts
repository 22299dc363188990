import { createStore, type StoreApi } from 'zustand';

import type { ContentItem } from '../../data/types';
import type { Statement } from '../../database/connection';
import type { Refresh } from '../../database/database';
import type { Dependencies } from '../dependencies';
import type { AchievementId } from '../history/achievements';
import { buildAchievementUnlock, readUnlockTimes } from '../history/historyRepository';
import { countDoneItems, getCount, sumTargets, type Counts } from './progress';
import {
  buildCompletionInsert,
  buildCountChange,
  buildSessionReset,
  readCounts,
} from './progressRepository';
import type { RecitationKey } from './sessionDay';

export interface CountState {
  /** Saved counts only. */
  counts: Counts;
  /** Achievements that were unlocked since this store was loaded. */
  newAchievementIds: AchievementId[];
  /** The count that `item` will have once the pending writes are saved. */
  getExpectedCount(item: ContentItem): number;
  /** Resolves to whether the change was saved. */
  changeCount(item: ContentItem, delta: number): Promise<boolean>;
  clearCounts(): Promise<boolean>;
}

export type CountStore = StoreApi<CountState>;

/** Holds and saves the counts of one recitation. */
export async function loadCountStore(
  { database, noticeStore, services }: Dependencies,
  key: RecitationKey,
  items: ContentItem[],
): Promise<CountStore> {
  const initialCounts = await database.read(query => readCounts(query, key));
  const initialUnlockTimes = await database.read(readUnlockTimes);
  let expectedCounts = initialCounts;
  let pendingWriteCount = 0;
  // An upper bound of the stored total, whichever writes fail or commit late.
  let maximumTotalCount = items.reduce((sum, item) => sum + getCount(item, initialCounts), 0);

  const refresh: Refresh = async query => {
    const counts = await readCounts(query, key);
    if (countDoneItems(items, counts) === items.length) {
      const unlockedIds = [...(await readUnlockTimes(query)).keys()];
      store.setState({ newAchievementIds: unlockedIds.filter(id => !initialUnlockTimes.has(id)) });
    }
    store.setState({ counts });
  };

  function getExpectedCounts(): Counts {
    return pendingWriteCount > 0 ? expectedCounts : store.getState().counts;
  }

  /** SQL decides whether the session is complete, because a pending write may still fail. */
  function buildCompletionCheck(): Statement[] {
    const now = services.clock.getNow();
    return maximumTotalCount < sumTargets(items)
      ? []
      : [buildCompletionInsert(key, items, now), buildAchievementUnlock(key, now)];
  }

  async function saveCounts(
    statements: Statement[],
    counts: Counts,
    isTap: boolean,
  ): Promise<boolean> {
    expectedCounts = counts;
    pendingWriteCount += 1;
    const isSaved = await noticeStore
      .getState()
      .reportWrite(database.write(statements, refresh), isTap ? 'tapNotSaved' : 'changeNotSaved');
    pendingWriteCount -= 1;
    return isSaved;
  }

  const store = createStore<CountState>(() => ({
    counts: initialCounts,
    newAchievementIds: [],
    getExpectedCount: item => getCount(item, getExpectedCounts()),
    changeCount(item, delta) {
      const counts = getExpectedCounts();
      maximumTotalCount += Math.max(0, delta);
      const statements = [buildCountChange(key, item, delta), ...buildCompletionCheck()];
      const expectedCount = Math.max(0, getCount(item, counts) + delta);
      return saveCounts(statements, { ...counts, [item.id]: expectedCount }, delta === 1);
    },
    clearCounts: () => saveCounts([buildSessionReset(key)], {}, false),
  }));
  return store;
}
