import { createFlingDetector } from './flingDetector';

function createScrolledDetector(eventCount, intervalMs) {
  const detector = createFlingDetector();
  for (let index = 0; index < eventCount; index += 1) {
    jest.advanceTimersByTime(intervalMs);
    detector.recordScroll();
  }
  return detector;
}

beforeEach(() => jest.useFakeTimers());

test('reports no fling before any scroll', () => {
  expect(createFlingDetector().isFlinging()).toBe(false);
});

test('reports a fling after three consecutive frames', () => {
  expect(createScrolledDetector(3, 16).isFlinging()).toBe(true);
});

test('reports no fling for a jump of two events', () => {
  expect(createScrolledDetector(2, 16).isFlinging()).toBe(false);
});

test('reports no fling for events more than 80 ms apart', () => {
  expect(createScrolledDetector(3, 81).isFlinging()).toBe(false);
});

test('ends the fling when no event arrives for more than 80 ms', () => {
  const detector = createScrolledDetector(3, 16);

  jest.advanceTimersByTime(81);

  expect(detector.isFlinging()).toBe(false);
});

test('ends the fling on time when the wall clock is set back', () => {
  const detector = createScrolledDetector(3, 16);

  jest.setSystemTime(Date.now() - 60_000);
  jest.advanceTimersByTime(81);

  expect(detector.isFlinging()).toBe(false);
});
