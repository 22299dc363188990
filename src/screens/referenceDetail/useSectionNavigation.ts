import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

import type { ResolvedSection } from '../../data/referenceTypes';

// A section becomes the current one when its top is within this distance of the viewport's top.
const CURRENT_SECTION_MARGIN = 120;

interface SectionNavigation {
  mountedCount: number;
  currentIndex: number;
  scrollProps: ScrollViewProps;
  measureHeader(event: LayoutChangeEvent): void;
  setSectionHeight(id: string, height: number): void;
  jumpToSection(index: number): void;
}

/** Mounts one section per frame, tracks the section in view, and jumps to any other. */
export function useSectionNavigation(
  scrollRef: RefObject<ScrollView | null>,
  sections: ResolvedSection[],
): SectionNavigation {
  const [mountedCount, setMountedCount] = useState(1);
  const [heights, setHeights] = useState<Record<string, number>>({});
  const [currentIndex, setCurrentIndex] = useState(0);
  const [jumpIndex, setJumpIndex] = useState<number | null>(null);
  const headerHeight = useRef(0);

  const getSectionTop = useCallback(
    (index: number) =>
      sections
        .slice(0, index)
        .reduce((top, section) => top + (heights[section.id] ?? Infinity), headerHeight.current),
    [heights, sections],
  );

  useEffect(() => {
    if (mountedCount < sections.length) {
      const frame = requestAnimationFrame(() => setMountedCount(mountedCount + 1));
      return () => cancelAnimationFrame(frame);
    }
  }, [mountedCount, sections]);

  // A jump waits until every section is mounted and measured, so that the list is long enough to
  // reach it. A section that mounts again after a choice still has its previous height.
  const canJump =
    mountedCount >= sections.length && Number.isFinite(getSectionTop(sections.length));

  useEffect(() => {
    if (jumpIndex === null || !canJump) {
      return;
    }
    // Each new height restarts this wait, so the jump follows the layout that a choice causes.
    const frame = requestAnimationFrame(() => {
      // The first section includes the choices above it.
      scrollRef.current?.scrollTo({ y: jumpIndex && getSectionTop(jumpIndex), animated: false });
      setCurrentIndex(jumpIndex);
      setJumpIndex(null);
    });
    return () => cancelAnimationFrame(frame);
  }, [canJump, getSectionTop, jumpIndex, scrollRef]);

  const setSectionHeight = useCallback(
    (id: string, height: number) => setHeights(previous => ({ ...previous, [id]: height })),
    [],
  );

  return {
    mountedCount,
    currentIndex,
    scrollProps: {
      // Keeps the section in view when the text size changes the height of those above it.
      maintainVisibleContentPosition: { minIndexForVisible: 0 },
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
        const threshold = isAtEnd ? contentSize.height : contentOffset.y + CURRENT_SECTION_MARGIN;
        const reachedSections = sections.filter((_, index) => getSectionTop(index) <= threshold);
        setCurrentIndex(Math.max(0, reachedSections.length - 1));
      },
    },
    measureHeader(event) {
      headerHeight.current = event.nativeEvent.layout.height;
    },
    setSectionHeight,
    jumpToSection: setJumpIndex,
  };
}
