import { useCallback, useEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useStore } from 'zustand';

import type { ReaderState } from '../../features/recitation/readerStore';
import type { Recitation } from '../../features/recitation/recitation';
import { createFlingDetector } from './flingDetector';
import {
  findVisibleIndexes,
  getInitialRange,
  getLandingOffset,
  growRange,
  type IndexRange,
} from './listLayout';
import { useTimedScroll } from './useTimedScroll';

interface ListController {
  mountedRange: IndexRange;
  viewportHeight: number;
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
  const scrollOffset = useRef(0);
  const hasUnreportedScroll = useRef(false);

  const pendingRequest = latestRequest === finishedRequest ? null : latestRequest;
  const mountedCount = mountedRange.end - mountedRange.start;
  const isMeasured = measuredCount === mountedCount;

  const reportManualScroll = useCallback(() => {
    const indexes = findVisibleIndexes(heights, scrollOffset.current, viewportHeight);
    hasUnreportedScroll.current = false;
    if (indexes) {
      readerStore.getState().setVisibleRange(...indexes);
    }
  }, [heights, readerStore, viewportHeight]);

  useEffect(() => {
    if (!isMeasured) {
      return;
    }
    if (pendingRequest) {
      hasUnreportedScroll.current = false;
      if (heights.has(pendingRequest.index)) {
        const landingOffset = getLandingOffset(heights, pendingRequest.index);
        startScroll(scrollOffset.current, landingOffset, () => setFinishedRequest(pendingRequest));
      } else {
        setMountedRange(growRange(mountedRange, items.length, pendingRequest.index));
      }
    } else if (mountedCount < items.length) {
      if (scrollOffset.current === 0) {
        scrollOffset.current = getLandingOffset(heights, mountedRange.start);
        scrollRef.current?.scrollTo({ y: scrollOffset.current, animated: false });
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

  useEffect(() => {
    if (isMeasured && hasUnreportedScroll.current) {
      reportManualScroll();
    }
  }, [isMeasured, reportManualScroll]);

  const setCardHeight = useCallback(
    (index: number, height: number) => setMeasuredCount(heights.set(index, height).size),
    [heights],
  );

  const scrollProps: ScrollViewProps = {
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onScrollBeginDrag: cancelScroll,
    onScroll(event) {
      const { y } = event.nativeEvent.contentOffset;
      const hasMoved = y !== scrollOffset.current;
      scrollOffset.current = y;
      if (!hasMoved || pendingRequest) {
        return;
      }
      // While earlier cards mount, the list's own offset corrections resemble a fling.
      if (mountedRange.start === 0) {
        flingDetector.recordScroll();
      }
      hasUnreportedScroll.current = true;
      if (isMeasured) {
        reportManualScroll();
      }
    },
  };

  return {
    mountedRange,
    viewportHeight,
    scrollRef,
    scrollProps,
    setCardHeight,
    isFlinging: flingDetector.isFlinging,
  };
}
