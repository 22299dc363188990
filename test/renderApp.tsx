import { act, render, screen } from '@testing-library/react-native';

import { App } from '../src/app/App';
import type { Statement } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { createFakeServices, type FakeOptions, type FakeServices } from './fakeServices';

export interface RenderOptions extends FakeOptions {
  /** Committed on the current schema before the app starts. */
  seed?: Statement[];
}

/** Runs the pending writes, and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs: number = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Like `renderApp`, for a test that configures the fakes before the app starts. */
export async function renderWithServices(services: FakeServices): Promise<void> {
  jest.useFakeTimers();
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
}

/** Renders the whole app on fakes and fake timers, and waits for its first screen. */
export async function renderApp({ seed, ...options }: RenderOptions = {}): Promise<FakeServices> {
  const services = await createFakeServices(options);
  if (seed) {
    await migrateDatabase(services.database);
    await services.database.executeBatch(seed);
  }
  await renderWithServices(services);
  return services;
}

/** Unmounts the app and starts it again on the same database. */
export async function restartApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await renderWithServices(services);
}
