// React Native provides this monotonic clock, but does not declare its type.
declare const performance: { now(): number };

const MAXIMUM_EVENT_INTERVAL_MS = 80;

// A busy JavaScript thread can delay an event this long in the middle of a fling.
const MAXIMUM_STALL_MS = 300;

// A jump, as a screen reader or a layout change makes, reports fewer events than this.
const MINIMUM_EVENT_COUNT = 3;

export interface FlingDetector {
  recordScroll(): void;
  isFlinging(): boolean;
}

/**
 * Detects a list that is still moving from the timing of its scroll events. Unlike a flag set by
 * the momentum events, it cannot stay set after a missed event and block every later tap.
 */
export function createFlingDetector(): FlingDetector {
  let lastEventTime = -Infinity;
  let eventCount = 0;

  function hasEventWithin(durationMs: number): boolean {
    return performance.now() - lastEventTime <= durationMs;
  }

  return {
    recordScroll() {
      const maximumInterval =
        eventCount >= MINIMUM_EVENT_COUNT ? MAXIMUM_STALL_MS : MAXIMUM_EVENT_INTERVAL_MS;
      eventCount = hasEventWithin(maximumInterval) ? eventCount + 1 : 1;
      lastEventTime = performance.now();
    },
    isFlinging: () =>
      hasEventWithin(MAXIMUM_EVENT_INTERVAL_MS) && eventCount >= MINIMUM_EVENT_COUNT,
  };
}
