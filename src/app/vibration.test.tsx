import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';
import { performAction, pressButton, tapCard, toggleSwitch } from '../../test/userActions';

async function switchOffInSettings(name) {
  await pressButton('Settings');
  await toggleSwitch(name);
  await pressButton('Back');
}

async function countInReader() {
  await pressButton('Start');
  await tapCard('morning-second');
}

async function countInCounter() {
  await pressButton('Counter');
  await performAction('Count');
}

describe('the reader', () => {
  test('vibrates on a count', async () => {
    const { vibration } = await renderApp();

    await countInReader();

    expect(vibration.vibrateShort).toHaveBeenCalledTimes(1);
  });

  test('does not vibrate when Vibration is off in Settings', async () => {
    const { vibration } = await renderApp();
    await switchOffInSettings('Vibration');

    await countInReader();

    expect(vibration.vibrateShort).not.toHaveBeenCalled();
  });

  test('ignores the switch of the counter', async () => {
    const { vibration } = await renderApp();
    await pressButton('Counter');
    await toggleSwitch('Vibration');
    await pressButton('Back');

    await countInReader();

    expect(vibration.vibrateShort).toHaveBeenCalledTimes(1);
  });
});

describe('the counter', () => {
  test('does not vibrate when its own switch is off', async () => {
    const { vibration } = await renderApp();
    await pressButton('Counter');
    await toggleSwitch('Vibration');

    await performAction('Count');

    expect(vibration.vibrateShort).not.toHaveBeenCalled();
  });

  test.each(['Vibration', 'Widget vibration'])('ignores %s in Settings', async name => {
    const { vibration } = await renderApp({ hasWidgets: true });
    await switchOffInSettings(name);

    await countInCounter();

    expect(vibration.vibrateShort).toHaveBeenCalledTimes(1);
  });
});

test('Widget vibration stores the flag that the widget reads', async () => {
  const { database } = await renderApp({ hasWidgets: true });

  await switchOffInSettings('Widget vibration');

  expect(database.runSql('SELECT widget_vibrate FROM counter')).toEqual([{ widget_vibrate: 0 }]);
});

describe('without a vibrator', () => {
  test.each(['Counter', 'Settings'])('%s has no vibration control', async name => {
    await renderApp({ hasVibrator: false, hasWidgets: true });

    await pressButton(name);

    expect(screen.queryByRole('switch', { name: /vibration/i })).toBeNull();
  });

  test.each([
    ['reader', countInReader],
    ['counter', countInCounter],
  ])('the %s requests no vibration', async (_name, addCount) => {
    const { vibration } = await renderApp({ hasVibrator: false });

    await addCount();

    expect(vibration.vibrateShort).not.toHaveBeenCalled();
  });
});
