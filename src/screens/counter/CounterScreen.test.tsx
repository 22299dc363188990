import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { recordRenders } from '../../../test/recordRenders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { seedCounter } from '../../../test/seeds';
import { listAnnouncements, returnToForeground } from '../../../test/systemEvents';
import { acceptConfirmation, performAction, pressButton } from '../../../test/userActions';

async function openCounter(count = 0, target = null) {
  const services = await renderApp({ seed: [seedCounter(count, target)] });
  await pressButton('Counter');
  return services;
}

const tapSurface = () => performAction('Count');
const getCount = () => screen.getByTestId('counter-count');
const getFlashOpacity = () => getAnimatedStyle(screen.getByTestId('counter-flash')).opacity;
const countMountedElements = () => screen.root.findAll(() => true).length;

describe('a tap', () => {
  test('adds one', async () => {
    await openCounter(7);

    await tapSurface();

    expect(getCount()).toHaveTextContent('8');
  });

  test('is announced to a screen reader', async () => {
    await openCounter(7);

    await tapSurface();

    expect(listAnnouncements().at(-1)).toBe('8');
  });

  test('flashes the screen', async () => {
    await openCounter();

    await tapSurface();
    await advanceTime(20);

    expect(getFlashOpacity()).toBeGreaterThan(0.5);
  });

  test('ends its flash within a frame of 120 ms', async () => {
    await openCounter();

    await tapSurface();
    await advanceTime(120 + 17);

    expect(getFlashOpacity()).toBe(0);
  });

  test('ends a round at the target, with a long vibration', async () => {
    const { vibration } = await openCounter(32, 33);

    await tapSurface();

    expect(getCount()).toHaveTextContent('0');
    expect(screen.getByText('Rounds: 1')).toBeOnTheScreen();
    expect(vibration.vibrateLong).toHaveBeenCalledTimes(1);
  });

  test('stops at 999,999 and says so', async () => {
    await openCounter(999_998);

    await tapSurface();
    await tapSurface();

    expect(getCount()).toHaveTextContent('999999');
    expect(screen.getByText(/^The counter stops at 999,999/)).toBeOnTheScreen();
  });

  test('keeps the old count and says so when it is not saved', async () => {
    const { database } = await openCounter(7);
    database.persistentWriteFault = 'error';

    await tapSurface();

    expect(getCount()).toHaveTextContent('7');
    expect(screen.getByText('That tap was not saved. Please try again.')).toBeOnTheScreen();
  });

  test.each([
    { name: 'the first tap', count: 0, target: null },
    { name: 'a tap toward a target', count: 5, target: 33 },
    { name: 'a tap that ends a round', count: 32, target: 33 },
  ])('renders at most 4 components on $name', async ({ count, target }) => {
    await openCounter(count, target);

    const names = await recordRenders(tapSurface);

    expect(names).toContain('CountRing');
    expect(names.length).toBeLessThanOrEqual(4);
  });

  test('leaves nothing mounted behind', async () => {
    await openCounter();
    const elementCount = countMountedElements();

    await tapSurface();
    await tapSurface();

    expect(countMountedElements()).toBe(elementCount);
  });
});

test('subtracts one on Undo', async () => {
  await openCounter(7);

  await pressButton('Undo');

  expect(getCount()).toHaveTextContent('6');
});

describe('Reset', () => {
  test('clears the count and rounds after a confirmation, and keeps the target', async () => {
    await openCounter(40, 33);

    await pressButton('Reset');
    await acceptConfirmation();

    expect(getCount()).toHaveTextContent('0');
    expect(screen.getByText('Rounds: 0')).toBeOnTheScreen();
    expect(screen.getByText('/ 33')).toBeOnTheScreen();
  });

  test('keeps the count when the confirmation is cancelled', async () => {
    await openCounter(7);

    await pressButton('Reset');
    await pressButton('Cancel');

    expect(getCount()).toHaveTextContent('7');
  });
});

describe('taps on the widget', () => {
  test('appear on return to the foreground', async () => {
    const { database } = await openCounter(7);
    database.runSql('UPDATE counter SET count = count + 3');

    await returnToForeground();

    expect(getCount()).toHaveTextContent('10');
  });

  test('appear when the counter opens', async () => {
    const { database } = await renderApp();
    database.runSql('UPDATE counter SET count = count + 3');

    await pressButton('Counter');

    expect(getCount()).toHaveTextContent('3');
  });
});

describe('status bar', () => {
  // React Native applies the props of the `StatusBar` that mounted last.
  const getBarStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;

  test('is light on the counter in the light theme', async () => {
    await openCounter();

    expect(getBarStyle()).toBe('light-content');
  });

  test('is dark again after Back', async () => {
    await openCounter();

    await pressButton('Back');

    expect(getBarStyle()).toBe('dark-content');
  });
});
