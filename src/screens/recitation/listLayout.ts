/** The space above each card. It is part of the card's measured height. */
export const CARD_GAP = 12;

// A scroll stops this far into the gap. That keeps the previous card out of the viewport, so that
// the list anchors on the target card when earlier cards mount.
export const LANDING_INSET = 4;

// A thinner strip of a card does not count as visible.
const MINIMUM_VISIBLE_HEIGHT = 48;

const BATCH_SIZE = 2;

/** `start` is inclusive and `end` is exclusive. */
export interface IndexRange {
  start: number;
  end: number;
}

/** Height per item index. A card that is not mounted has none. */
export type CardHeights = ReadonlyMap<number, number>;

/** A scroll position relative to a card. It stays valid when the cards above it change. */
export interface ScrollAnchor {
  index: number;
  /** From the top of the card at `index` down to the top of the viewport. */
  distance: number;
}

export function getInitialRange(index: number, itemCount: number): IndexRange {
  return { start: index, end: Math.min(index + 1 + BATCH_SIZE, itemCount) };
}

/** Adds one batch of cards on each side, and more where necessary to include `index`. */
export function growRange(
  { start, end }: IndexRange,
  itemCount: number,
  index = start,
): IndexRange {
  return {
    start: Math.max(0, Math.min(start - BATCH_SIZE, index)),
    end: Math.min(itemCount, Math.max(end, index + 1) + BATCH_SIZE),
  };
}

function sortByIndex(heights: CardHeights): [index: number, height: number][] {
  return [...heights].sort(([left], [right]) => left - right);
}

function getCardTop(heights: CardHeights, index: number): number {
  return [...heights].reduce((sum, [other, height]) => (other < index ? sum + height : sum), 0);
}

export function getLandingOffset(heights: CardHeights, index: number): number {
  return getCardTop(heights, index) + LANDING_INSET;
}

export function getAnchorOffset(heights: CardHeights, { index, distance }: ScrollAnchor): number {
  return getCardTop(heights, index) + distance;
}

/** Anchors `scrollOffset` to the card at the top of the viewport. */
export function findAnchor(heights: CardHeights, scrollOffset: number): ScrollAnchor {
  let anchor = { index: 0, distance: scrollOffset };
  let top = 0;
  for (const [index, height] of sortByIndex(heights)) {
    if (top <= Math.max(0, scrollOffset)) {
      anchor = { index, distance: scrollOffset - top };
    }
    top += height;
  }
  return anchor;
}

/** Whether `heights` add up to `totalHeight`, allowing one point of rounding per card. */
export function matchesTotalHeight(heights: CardHeights, totalHeight: number): boolean {
  return Math.abs(getCardTop(heights, Infinity) - totalHeight) <= heights.size;
}

/** Returns the first and last visible index, or null if no card is visible. */
export function findVisibleIndexes(
  heights: CardHeights,
  scrollOffset: number,
  viewportHeight: number,
): [number, number] | null {
  const visibleIndexes: number[] = [];
  let top = 0;
  for (const [index, height] of sortByIndex(heights)) {
    const visibleTop = Math.max(top + CARD_GAP, scrollOffset);
    const visibleBottom = Math.min(top + height, scrollOffset + viewportHeight);
    if (visibleBottom - visibleTop >= MINIMUM_VISIBLE_HEIGHT) {
      visibleIndexes.push(index);
    }
    top += height;
  }
  return visibleIndexes.length > 0
    ? [Math.min(...visibleIndexes), Math.max(...visibleIndexes)]
    : null;
}
