import { fireEvent, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { advanceTime, renderApp, restartApp } from '../../../test/renderApp';
import { buildSampleHistory } from '../../../test/sampleHistory';
import { seedCounter } from '../../../test/seeds';
import { acceptConfirmation, pressButton, selectRadio } from '../../../test/userActions';
import { darkColors, lightColors } from '../../theme/colors';

async function openSettings(options) {
  const services = await renderApp(options);
  await pressButton('Settings');
  return services;
}

describe('language', () => {
  test('changes the labels at once', async () => {
    await openSettings();

    await selectRadio('Bahasa Melayu');

    expect(screen.getByRole('heading', { name: 'Tetapan' })).toBeOnTheScreen();
  });

  test('changes the translations in the reader', async () => {
    await openSettings();

    await selectRadio('Bahasa Melayu');
    await pressButton('Kembali');
    await pressButton('Mula');

    expect(screen.getByText('First dalam bahasa Melayu')).toBeOnTheScreen();
  });

  test('is kept after a restart', async () => {
    const services = await openSettings();
    await selectRadio('Bahasa Melayu');

    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Mula' })).toBeOnTheScreen();
  });
});

describe('theme', () => {
  const getTitle = () => screen.getByRole('heading', { name: 'Settings' });

  afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

  test('Dark changes the colors at once', async () => {
    await openSettings();

    await selectRadio('Dark');

    expect(getTitle()).toHaveStyle({ color: darkColors.heading });
  });

  test('Dark also themes the controls of the system', async () => {
    const { appearance } = await openSettings();

    await selectRadio('Dark');

    expect(appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  test('System follows a dark device', async () => {
    jest.mocked(useColorScheme).mockReturnValue('dark');

    await openSettings();

    expect(getTitle()).toHaveStyle({ color: darkColors.heading });
  });

  test('Light overrides a dark device', async () => {
    jest.mocked(useColorScheme).mockReturnValue('dark');
    await openSettings();

    await selectRadio('Light');

    expect(getTitle()).toHaveStyle({ color: lightColors.heading });
  });
});

describe('Arabic size', () => {
  async function moveSlider(size) {
    fireEvent(screen.getByTestId('text-size-slider'), 'valueChange', size);
    await advanceTime();
  }

  test('changes the preview', async () => {
    await openSettings();

    await moveSlider(36);

    expect(screen.getByTestId('text-size-preview')).toHaveStyle({ fontSize: 36 });
  });

  test('cannot be increased beyond 40', async () => {
    await openSettings();

    await moveSlider(40);

    expect(screen.getByRole('button', { name: 'Increase Arabic size' })).toBeDisabled();
  });

  test('returns to the saved size when the save fails', async () => {
    const { database } = await openSettings();
    database.persistentWriteFault = 'error';

    await moveSlider(36);

    expect(screen.getByText('28 pt')).toBeOnTheScreen();
  });
});

test('the default version is selected on Home', async () => {
  await openSettings();

  await selectRadio('Full');
  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'Full' })).toBeChecked();
});

describe('boundaries', () => {
  async function pickTime(rowName, time) {
    await pressButton(rowName);
    fireEvent.changeText(screen.getByTestId('time-picker'), time);
    await advanceTime();
  }

  test('a new time changes the session on Home', async () => {
    await openSettings({ now: '2027-01-10T16:00' });

    await pickTime(/^Evening starts/, '17:30');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Morning' })).toBeOnTheScreen();
  });

  test('a morning that starts after the evening is rejected with a message', async () => {
    await openSettings();

    await pickTime(/^Morning starts/, '16:00');

    expect(
      screen.getByText('Not saved. Morning (4:00 PM) must start before evening (3:00 PM).'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Morning starts, 3:00 AM' })).toBeOnTheScreen();
  });

  test('a valid time removes the message', async () => {
    await openSettings();
    await pickTime(/^Morning starts/, '16:00');

    await pickTime(/^Morning starts/, '04:00');

    expect(screen.queryByText(/^Not saved/)).toBeNull();
  });
});

describe('Reset all progress', () => {
  const seed = [...buildSampleHistory('2027-01-09', 3), seedCounter(7, 33)];

  async function resetAll() {
    await pressButton('Reset all progress');
    await acceptConfirmation();
  }

  test('keeps the history when the confirmation is cancelled', async () => {
    await openSettings({ seed });

    await pressButton('Reset all progress');
    await pressButton('Cancel');
    await pressButton('Back');

    expect(screen.getByText('3-day streak')).toBeOnTheScreen();
  });

  test('clears the streak on Home', async () => {
    await openSettings({ seed });

    await resetAll();
    await pressButton('Back');

    expect(screen.getByText('No streak yet')).toBeOnTheScreen();
  });

  test('clears the counter and its target', async () => {
    await openSettings({ seed });

    await resetAll();
    await pressButton('Back');
    await pressButton('Counter');

    expect(screen.getByTestId('counter-count')).toHaveTextContent('0');
    expect(screen.queryByText('/ 33')).toBeNull();
  });

  test('keeps the settings', async () => {
    await openSettings({ seed });
    await selectRadio('Full');

    await resetAll();

    expect(screen.getByRole('radio', { name: 'Full' })).toBeChecked();
  });

  test('shows a message for five seconds', async () => {
    await openSettings({ seed });

    await resetAll();
    expect(screen.getByText('All progress was reset.')).toBeOnTheScreen();

    await advanceTime(5000);
    expect(screen.queryByText('All progress was reset.')).toBeNull();
  });
});

describe('widget section', () => {
  test('is shown on a platform with widgets', async () => {
    await openSettings({ hasWidgets: true });

    expect(screen.getByRole('heading', { name: 'Counter widget' })).toBeOnTheScreen();
  });

  test('is absent on a platform without widgets', async () => {
    await openSettings({ hasWidgets: false });

    expect(screen.queryByText('Counter widget')).toBeNull();
  });
});
