import { createStore, type StoreApi } from 'zustand';

import type { ContentItem } from '../../data/types';
import { durations } from '../../theme/motion';
import type { CountStore } from './countStore';
import { findUnfinishedIndex, isItemDone } from './progress';

export interface ReaderState {
  /** The item of the count button. Null when every item is done. */
  activeIndex: number | null;
  /** When false, the count button scrolls to the active item instead of counting it. */
  isActiveItemVisible: boolean;
  /** A new object for each request, so that the same index can be requested twice. */
  scrollRequest: { index: number } | null;
  canUndo: boolean;
  isCompletionVisible: boolean;
  countItem(item: ContentItem): Promise<void>;
  pressCountButton(): Promise<void>;
  markItemDone(item: ContentItem): Promise<void>;
  undoLastCount(): Promise<void>;
  resetItem(item: ContentItem): Promise<void>;
  resetSession(): Promise<void>;
  /** Called after a manual scroll. Both indexes are inclusive. */
  setVisibleRange(firstIndex: number, lastIndex: number): void;
}

export type ReaderStore = StoreApi<ReaderState>;

interface UndoEntry {
  item: ContentItem;
  delta: number;
  /** Resolves to whether the count was saved. */
  write: Promise<boolean>;
}

/** Decides what each gesture of the reader counts, and where the list scrolls afterwards. */
export function createReaderStore(
  items: ContentItem[],
  countStore: CountStore,
  vibrateForTap: () => void,
): ReaderStore {
  const { changeCount, clearCounts, getExpectedCount } = countStore.getState();
  let undoEntries: UndoEntry[] = [];
  let suspensionCount = 0;

  function findNextIndex(startIndex?: number): number | null {
    return findUnfinishedIndex(items, countStore.getState().counts, startIndex);
  }

  function setUndoEntries(entries: UndoEntry[]): void {
    undoEntries = entries;
    store.setState({ canUndo: entries.length > 0 });
  }

  function activateItem(item: ContentItem): void {
    store.setState({ activeIndex: items.indexOf(item), isActiveItemVisible: true });
  }

  function scrollToIndex(index: number): void {
    store.setState({ activeIndex: index, isActiveItemVisible: true, scrollRequest: { index } });
  }

  async function addCount(item: ContentItem, delta: number): Promise<void> {
    const isTargetTap = getExpectedCount(item) + delta >= item.target;
    const entry = { item, delta, write: changeCount(item, delta) };
    vibrateForTap();
    activateItem(item);
    setUndoEntries([...undoEntries, entry]);
    if (isTargetTap) {
      suspensionCount += 1;
    }
    if (!(await entry.write)) {
      setUndoEntries(undoEntries.filter(other => other !== entry));
    }
    if (isTargetTap) {
      // A timer rather than the animation's callback, which reduced motion makes immediate.
      const isScrolling = isItemDone(item, countStore.getState().counts);
      setTimeout(() => (suspensionCount -= 1), isScrolling ? durations.scroll : 0);
    }
  }

  function showCompletion(): void {
    store.setState({ isCompletionVisible: findNextIndex() === null });
  }

  countStore.subscribe(({ counts }, previous) => {
    const finishedIndex = items.findIndex(
      item => isItemDone(item, counts) && !isItemDone(item, previous.counts),
    );
    if (finishedIndex === -1) {
      return;
    }
    const nextIndex = findNextIndex(finishedIndex);
    if (nextIndex === null) {
      store.setState({ activeIndex: null });
      setTimeout(showCompletion, durations.scroll);
    } else {
      scrollToIndex(nextIndex);
    }
  });

  const store = createStore<ReaderState>((set, get) => ({
    activeIndex: findNextIndex(),
    isActiveItemVisible: true,
    scrollRequest: null,
    canUndo: false,
    isCompletionVisible: false,

    async countItem(item) {
      if (suspensionCount === 0 && getExpectedCount(item) < item.target) {
        await addCount(item, 1);
      }
    },

    async pressCountButton() {
      const { activeIndex, isActiveItemVisible, countItem } = get();
      const item = activeIndex === null ? undefined : items[activeIndex];
      if (item && isActiveItemVisible) {
        await countItem(item);
      } else if (item) {
        scrollToIndex(items.indexOf(item));
      }
    },

    async markItemDone(item) {
      const remainingCount = item.target - getExpectedCount(item);
      if (remainingCount > 0) {
        await addCount(item, remainingCount);
      }
    },

    async undoLastCount() {
      const entry = undoEntries.at(-1);
      if (!entry) {
        return;
      }
      const entryIndex = undoEntries.length - 1;
      setUndoEntries(undoEntries.slice(0, entryIndex));
      // Subtracting a count that was never saved would remove an earlier, saved one.
      if (!(await entry.write)) {
        return;
      }
      if (!(await changeCount(entry.item, -entry.delta))) {
        setUndoEntries([
          ...undoEntries.slice(0, entryIndex),
          entry,
          ...undoEntries.slice(entryIndex),
        ]);
        return;
      }
      const index = items.indexOf(entry.item);
      if (index !== get().activeIndex || !get().isActiveItemVisible) {
        scrollToIndex(index);
      }
    },

    async resetItem(item) {
      const obsoleteEntries = undoEntries.filter(entry => entry.item === item);
      if (await changeCount(item, -item.target)) {
        setUndoEntries(undoEntries.filter(entry => !obsoleteEntries.includes(entry)));
        activateItem(item);
      }
    },

    async resetSession() {
      const obsoleteEntries = undoEntries;
      if (await clearCounts()) {
        setUndoEntries(undoEntries.filter(entry => !obsoleteEntries.includes(entry)));
        scrollToIndex(0);
      }
    },

    setVisibleRange(firstIndex, lastIndex) {
      const index = findNextIndex(firstIndex);
      set({
        activeIndex: index,
        isActiveItemVisible: index !== null && index >= firstIndex && index <= lastIndex,
      });
    },
  }));
  return store;
}
