import { createWidgetService } from './widgetService';

function createFixture() {
  const nativeWidgets = { refresh: jest.fn() };
  const appState = { currentState: 'active', addEventListener: jest.fn() };
  const service = createWidgetService(nativeWidgets, appState);
  const setAppState = state => {
    appState.currentState = state;
    appState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  };
  return { nativeWidgets, service, setAppState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('is supported when the native module exists', () => {
  expect(createFixture().service.isSupported).toBe(true);
});

test('is unsupported without the native module', () => {
  const service = createWidgetService(null, { addEventListener: jest.fn() });

  service.refresh();

  expect(service.isSupported).toBe(false);
});

test('coalesces a burst of calls into one refresh after the last call', () => {
  const { nativeWidgets, service } = createFixture();

  service.refresh();
  jest.advanceTimersByTime(499);
  service.refresh();
  expect(nativeWidgets.refresh).not.toHaveBeenCalled();
  jest.runAllTimers();

  expect(nativeWidgets.refresh).toHaveBeenCalledTimes(1);
});

test('refreshes every 500 ms during continuous tapping', () => {
  const { nativeWidgets, service } = createFixture();

  for (let tapIndex = 0; tapIndex < 20; tapIndex++) {
    service.refresh();
    jest.advanceTimersByTime(100);
  }

  expect(nativeWidgets.refresh).toHaveBeenCalledTimes(4);
});

test('sends a pending refresh when the app enters the background', () => {
  const { nativeWidgets, service, setAppState } = createFixture();
  service.refresh();

  setAppState('background');

  expect(nativeWidgets.refresh).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('refreshes without a timer for a write that commits in the background', () => {
  const { nativeWidgets, service, setAppState } = createFixture();
  setAppState('background');

  service.refresh();

  expect(nativeWidgets.refresh).toHaveBeenCalledTimes(1);
});

test('does not refresh on entering the background when nothing is pending', () => {
  const { nativeWidgets, setAppState } = createFixture();

  setAppState('background');

  expect(nativeWidgets.refresh).not.toHaveBeenCalled();
});
