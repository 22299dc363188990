import { act } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Linking } from 'react-native';

import type { FakeServices } from './fakeServices';
import { MINUTE_MS } from '../src/features/time/durations';
import { advanceTime } from './renderApp';

// Long enough for the batches of the prayer cache, each of which waits for a timer.
const RESUME_DURATION_MS = 20;

/** Calls each listener that is still subscribed through the preset's `addEventListener` mock. */
function emitEvent(addEventListener: unknown, eventName: string, event: unknown): void {
  const { calls, results } = (addEventListener as jest.Mock).mock;
  const activeCalls = calls.filter(
    ([name], index) => name === eventName && results[index]?.value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener(event)));
}

export async function returnToForeground(): Promise<void> {
  emitEvent(AppState.addEventListener, 'change', 'background');
  emitEvent(AppState.addEventListener, 'change', 'active');
  await advanceTime(RESUME_DURATION_MS);
}

/** Opens `url` in the running app. */
export async function openLink(url: string): Promise<void> {
  emitEvent(Linking.addEventListener, 'url', { url });
  await advanceTime();
}

/** Makes the next start of the app a cold start from `url`. */
export function setLaunchLink(url: string): void {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
}

/** Sets the clock to `now` and runs the app's next minute tick. */
export async function tickClock({ clock }: FakeServices, now: string): Promise<void> {
  clock.setNow(now);
  await advanceTime(MINUTE_MS);
}

/** Returns what the screen reader was asked to speak during this test, oldest first. */
export function listAnnouncements(): string[] {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([text]) => text);
}
