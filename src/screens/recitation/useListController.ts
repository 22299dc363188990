import { useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, type ScrollViewProps } from 'react-native';
import { useStore } from 'zustand';

import type { ReaderState } from '../../features/recitation/readerStore';
import type { Recitation } from '../../features/recitation/recitation';
import { createFlingDetector } from './flingDetector';
import {
  findAnchor,
  findVisibleIndexes,
  getAnchorOffset,
  getInitialRange,
  getLandingOffset,
  growRange,
  LANDING_INSET,
  matchesTotalHeight,
  type IndexRange,
  type ScrollAnchor,
} from './listLayout';
import { useTimedScroll } from './useTimedScroll';

// Offsets are rounded to whole pixels, so a smaller difference is not a scroll.
const MINIMUM_MOVEMENT = 1;

interface ListController {
  mountedRange: IndexRange;
  /** The space below the mounted cards, which lets any of them reach the top of the viewport. */
  spacerHeight: number;
  scrollRef: ReturnType<typeof useTimedScroll>['scrollRef'];
  scrollProps: ScrollViewProps;
  setCardHeight(index: number, height: number): void;
  isFlinging(): boolean;
}

/**
 * Mounts the cards outward from the first unfinished one, a batch per frame, and performs the
 * reader's scroll requests. Mounting and scrolling alternate, because a card that mounts above the
 * viewport changes every offset.
 */
export function useListController({ items, readerStore }: Recitation): ListController {
  const { scrollRef, startScroll, cancelScroll } = useTimedScroll();
  const [mountedRange, setMountedRange] = useState(() =>
    getInitialRange(readerStore.getState().activeIndex ?? 0, items.length),
  );
  const [heights] = useState(() => new Map<number, number>());
  const [measuredCount, setMeasuredCount] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [flingDetector] = useState(createFlingDetector);
  const [finishedRequest, setFinishedRequest] = useState<ReaderState['scrollRequest']>(null);
  const latestRequest = useStore(readerStore, state => state.scrollRequest);
  const windowHeight = useWindowDimensions().height;
  const anchor = useRef<ScrollAnchor>({ index: mountedRange.start, distance: 0 });

  const pendingRequest = latestRequest === finishedRequest ? null : latestRequest;
  const mountedCount = mountedRange.end - mountedRange.start;
  const isMeasured = measuredCount === mountedCount;
  const spacerHeight = mountedRange.end < items.length ? windowHeight : 0;

  useEffect(() => {
    if (!isMeasured) {
      return;
    }
    if (pendingRequest) {
      if (heights.has(pendingRequest.index)) {
        const fromOffset = getAnchorOffset(heights, anchor.current);
        const toOffset = getLandingOffset(heights, pendingRequest.index);
        startScroll(fromOffset, toOffset, () => setFinishedRequest(pendingRequest));
      } else {
        setMountedRange(growRange(mountedRange, items.length, pendingRequest.index));
      }
    } else if (mountedCount < items.length) {
      if (getAnchorOffset(heights, anchor.current) === 0) {
        anchor.current = { index: mountedRange.start, distance: LANDING_INSET };
        scrollRef.current?.scrollTo({ y: LANDING_INSET, animated: false });
      }
      const frame = requestAnimationFrame(() =>
        setMountedRange(growRange(mountedRange, items.length)),
      );
      return () => cancelAnimationFrame(frame);
    }
  }, [
    heights,
    isMeasured,
    items,
    mountedCount,
    mountedRange,
    pendingRequest,
    scrollRef,
    startScroll,
  ]);

  const setCardHeight = useCallback(
    (index: number, height: number) => setMeasuredCount(heights.set(index, height).size),
    [heights],
  );

  function reportManualScroll(scrollOffset: number): void {
    flingDetector.recordScroll();
    const indexes = findVisibleIndexes(heights, scrollOffset, viewportHeight);
    if (indexes) {
      readerStore.getState().setVisibleRange(...indexes);
    }
  }

  const scrollProps: ScrollViewProps = {
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onScrollBeginDrag: cancelScroll,
    onScroll({ nativeEvent: { contentOffset, contentSize } }) {
      // Scroll and layout events arrive in either order. An offset in another layout than the
      // measured one would select the wrong card.
      if (!matchesTotalHeight(heights, contentSize.height - spacerHeight)) {
        return;
      }
      // When the cards above change, the list corrects its offset and the anchor does not move.
      if (Math.abs(contentOffset.y - getAnchorOffset(heights, anchor.current)) < MINIMUM_MOVEMENT) {
        return;
      }
      anchor.current = findAnchor(heights, contentOffset.y);
      if (!pendingRequest) {
        reportManualScroll(contentOffset.y);
      }
    },
  };

  return {
    mountedRange,
    spacerHeight,
    scrollRef,
    scrollProps,
    setCardHeight,
    isFlinging: flingDetector.isFlinging,
  };
}
