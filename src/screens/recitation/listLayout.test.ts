import { findVisibleIndexes, getInitialRange, getLandingOffset, growRange } from './listLayout';

// Not in index order, as when earlier cards mount later.
const HEIGHTS = new Map([
  [5, 200],
  [6, 400],
  [4, 300],
]);

describe('getInitialRange', () => {
  test('holds the item and the next two', () => {
    expect(getInitialRange(36, 45)).toEqual({ start: 36, end: 39 });
  });

  test('ends at the last item', () => {
    expect(getInitialRange(44, 45)).toEqual({ start: 44, end: 45 });
  });
});

describe('growRange', () => {
  test('adds two cards on each side', () => {
    expect(growRange({ start: 10, end: 13 }, 45)).toEqual({ start: 8, end: 15 });
  });

  test('stays within the list', () => {
    expect(growRange({ start: 1, end: 4 }, 5)).toEqual({ start: 0, end: 5 });
  });

  test('extends to an earlier index', () => {
    expect(growRange({ start: 10, end: 13 }, 45, 3)).toEqual({ start: 3, end: 15 });
  });

  test('extends two cards past a later index', () => {
    expect(growRange({ start: 10, end: 13 }, 45, 30)).toEqual({ start: 8, end: 33 });
  });
});

describe('getLandingOffset', () => {
  test('is the inset for the first mounted card', () => {
    expect(getLandingOffset(HEIGHTS, 4)).toBe(4);
  });

  test('adds the heights of the earlier cards', () => {
    expect(getLandingOffset(HEIGHTS, 6)).toBe(504);
  });
});

describe('findVisibleIndexes', () => {
  test('returns the first and last card in the viewport', () => {
    expect(findVisibleIndexes(HEIGHTS, 0, 600)).toEqual([4, 6]);
  });

  test.each([
    [252, 4],
    [253, 5],
  ])('needs 48 points at the top: offset %i starts at index %i', (scrollOffset, firstIndex) => {
    expect(findVisibleIndexes(HEIGHTS, scrollOffset, 600)).toEqual([firstIndex, 6]);
  });

  test('does not count the gap above a card as visible', () => {
    expect(findVisibleIndexes(HEIGHTS, 0, 359)).toEqual([4, 4]);
  });

  test('returns null past the last card', () => {
    expect(findVisibleIndexes(HEIGHTS, 900, 600)).toBeNull();
  });
});
