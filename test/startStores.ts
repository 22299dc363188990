import { startApp } from '../src/app/startApp';
import type { RecitationKey } from '../src/features/recitation/sessionDay';
import { createFakeServices, type FakeOptions } from './fakeServices';

export const MORNING: RecitationKey = { date: '2027-01-10', session: 'morning', version: 'short' };
export const EVENING: RecitationKey = { ...MORNING, session: 'evening' };

/** Starts the app's stores on fakes and fake timers, without rendering. */
export async function startStores(options?: FakeOptions) {
  const services = await createFakeServices(options);
  jest.useFakeTimers();
  const stores = await startApp(services, jest.fn());
  return { ...stores, services, memoryDatabase: services.database };
}

export type TestStores = Awaited<ReturnType<typeof startStores>>;

/** Moves the clock and notifies the stores, as the app does at the start of each minute. */
export async function changeTime({ services, timeStore }: TestStores, now: string | number) {
  services.clock.setNow(now);
  timeStore.getState().updateNow();
  await jest.advanceTimersByTimeAsync(0);
}

/** Runs fake timers in order until `promise` settles, and leaves the later ones pending. */
export async function runUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => (isSettled = true));
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) {
    if (jest.getTimerCount() === 0) {
      throw new Error('The promise is still pending and no timer is scheduled');
    }
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}
