import type { Page } from '@playwright/test';

import { expect } from './fixtures';

/** The session date of the default time, a Friday. */
export const TODAY = '2027-03-05';

export interface AppOptions {
  /** The local time at start-up, as `YYYY-MM-DDTHH:mm`. */
  time?: string;
  /** Statements that prepare an in-memory database. Without any, data survives a reload. */
  sql?: string[];
  /** Other URL switches of the preview. */
  switches?: Record<string, string>;
}

/** Unlike `page.clock`, this keeps the browser's own timers and animation frames. */
async function setSystemTime(page: Page, time: string): Promise<void> {
  const offset = new Date(`${time}+08:00`).getTime() - Date.now();
  await page.addInitScript(offsetMs => {
    const SystemDate = Date;
    const getNow = () => SystemDate.now() + offsetMs;
    window.Date = new Proxy(SystemDate, {
      construct: (target, parameters, newTarget) =>
        Reflect.construct(target, parameters.length > 0 ? parameters : [getNow()], newTarget),
      get: (target, key) => (key === 'now' ? getNow : Reflect.get(target, key)),
    });
  }, offset);
}

export async function loadPreview(page: Page, options: AppOptions): Promise<void> {
  const { time = `${TODAY}T07:00`, sql = [], switches = {} } = options;
  const parameters = new URLSearchParams(switches);
  sql.forEach(statement => parameters.append('sql', statement));
  await setSystemTime(page, time);
  await page.goto(`/?${parameters}`);
}

export async function openApp(page: Page, options: AppOptions = {}): Promise<void> {
  await loadPreview(page, options);
  await expect(page.getByTestId('home-start')).toBeVisible();
}

export function buildSettingSql(key: string, value: string | number | boolean): string {
  return `INSERT INTO settings (key, value) VALUES ('${key}', '${value}')`;
}

export async function navigateBack(page: Page): Promise<void> {
  // The stack keeps the previous screens mounted.
  await page.getByTestId('navigate-back').filter({ visible: true }).tap();
}

export async function throttleCpu(page: Page, rate: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate });
}

/** Steps the Arabic size in the text controls, which must be on screen. */
export async function changeArabicSize(
  page: Page,
  fromSize: number,
  toSize: number,
): Promise<void> {
  const step = toSize > fromSize ? 2 : -2;
  for (let size = fromSize; size !== toSize; size += step) {
    await page.getByTestId(step > 0 ? 'text-size-increase' : 'text-size-decrease').tap();
    await expect(page.getByTestId('text-size-preview')).toHaveCSS('font-size', `${size + step}px`);
  }
}
