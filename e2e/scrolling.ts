import type { Locator } from '@playwright/test';

const IDLE_FRAME_COUNT = 12;
const MOMENTUM_EVENT_COUNT = 8;

/** The distance from the top of the `list` viewport down to the top of `element`. */
export async function getOffsetInList(element: Locator, list: Locator): Promise<number> {
  const listTop = await list.evaluate(node => node.getBoundingClientRect().top);
  return (await element.evaluate(node => node.getBoundingClientRect().top)) - listTop;
}

export function getScrollOffset(list: Locator): Promise<number> {
  return list.evaluate(node => node.scrollTop);
}

/** Resolves once the offset and the content height of `list` have stopped changing. */
export function waitForScrollEnd(list: Locator): Promise<void> {
  return list.evaluate(async (node, requiredFrameCount) => {
    let previousState = '';
    let idleFrameCount = 0;
    while (idleFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const state = `${node.scrollTop} ${node.scrollHeight}`;
      idleFrameCount = state === previousState ? idleFrameCount + 1 : 0;
      previousState = state;
    }
  }, IDLE_FRAME_COUNT);
}

/** Resolves once `list` has kept scrolling for several frames. */
export function waitForMomentum(list: Locator): Promise<void> {
  return list.evaluate(async (node, requiredEventCount) => {
    for (let eventCount = 0; eventCount < requiredEventCount; eventCount++) {
      await new Promise(resolve => node.addEventListener('scroll', resolve, { once: true }));
    }
  }, MOMENTUM_EVENT_COUNT);
}

/** Scrolls `list` with the mouse wheel. */
export async function scrollBy(list: Locator, distance: number): Promise<void> {
  await list.hover();
  await list.page().mouse.wheel(0, distance);
  await waitForScrollEnd(list);
}
