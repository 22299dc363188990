import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** `id` identifies one finger among several, and defaults to 0. */
export interface TouchPoint extends Point {
  id?: number;
}

export interface Touchscreen {
  press(point: TouchPoint): Promise<void>;
  /** Lifts the finger of `point` and leaves the others down. */
  release(point: TouchPoint): Promise<void>;
  /** Cancels every touch, as the system does when it takes over a gesture. */
  cancel(): Promise<void>;
  tap(point: TouchPoint): Promise<void>;
  /** A slow movement that leaves no momentum. */
  drag(from: Point, to: Point): Promise<void>;
  /** A fast movement after which a list keeps scrolling. */
  fling(from: Point, to: Point): Promise<void>;
}

const MOVE_STEP_COUNT = 6;
const DRAG_STEP_SECONDS = 0.2;
const FLING_STEP_SECONDS = 0.008;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} has no bounding box.`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Raw touch input through CDP. Playwright's own touchscreen has only a single-finger tap. */
export async function createTouchscreen(page: Page): Promise<Touchscreen> {
  const session = await page.context().newCDPSession(page);

  async function dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: TouchPoint[],
    timestamp?: number,
  ): Promise<void> {
    const touchPoints = points.map(({ id = 0, x, y }) => ({ id, x, y }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  // Chromium derives the velocity from the timestamps, which makes it independent of CPU load.
  async function dispatchSwipe(from: Point, to: Point, stepSeconds: number): Promise<void> {
    const endTime = Date.now() / 1000;
    const startTime = endTime - MOVE_STEP_COUNT * stepSeconds;
    await dispatchTouch('touchStart', [from], startTime);
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const ratio = step / MOVE_STEP_COUNT;
      const point = { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
      await dispatchTouch('touchMove', [point], startTime + step * stepSeconds);
    }
    await dispatchTouch('touchEnd', [], endTime);
  }

  return {
    press: point => dispatchTouch('touchStart', [point]),
    release: point => dispatchTouch('touchEnd', [point]),
    cancel: () => dispatchTouch('touchCancel', []),
    async tap(point) {
      // Sent together, so that a slow round trip cannot turn the tap into a long press.
      await Promise.all([dispatchTouch('touchStart', [point]), dispatchTouch('touchEnd', [point])]);
    },
    drag: (from, to) => dispatchSwipe(from, to, DRAG_STEP_SECONDS),
    fling: (from, to) => dispatchSwipe(from, to, FLING_STEP_SECONDS),
  };
}
