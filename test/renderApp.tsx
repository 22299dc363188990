import { act, render } from '@testing-library/react-native';

import { App } from '../src/app/App';
import { createFakeServices, type FakeOptions, type FakeServices } from './fakeServices';

/** Runs the pending writes, and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs: number = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on fakes and fake timers, and waits for its first screen. */
export async function renderApp(options?: FakeOptions): Promise<FakeServices> {
  const services = await createFakeServices(options);
  jest.useFakeTimers();
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
  return services;
}
