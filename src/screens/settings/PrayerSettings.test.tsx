import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { seedLocation } from '../../../test/seeds';
import { returnToForeground } from '../../../test/systemEvents';
import { pressButton, selectRadio } from '../../../test/userActions';

async function openSettings(seed = [seedLocation()]) {
  const services = await renderApp({ seed });
  await pressButton('Settings');
  return services;
}

test('hides the method until a location is set', async () => {
  await openSettings([]);

  expect(screen.getByRole('button', { name: 'Location, Not set' })).toBeOnTheScreen();
  expect(screen.queryByText('Method')).toBeNull();
});

test('describes JAKIM times as calculated', async () => {
  await openSettings();

  expect(screen.getByText(/Not the official timetable/)).toBeOnTheScreen();
});

describe('permission row', () => {
  test('opens the system settings', async () => {
    const { location } = await openSettings();

    await pressButton('Location permission, Not allowed');

    expect(location.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('shows a permission that was granted in the system settings', async () => {
    const { location } = await openSettings();
    location.hasPermission.mockResolvedValue(true);

    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Location permission, Allowed' })).toBeOnTheScreen();
  });
});

test('changes the method, which hides the zone', async () => {
  await openSettings();

  await pressButton(/^Method/);
  await selectRadio('Muslim World League');

  expect(screen.getByRole('button', { name: 'Method, Muslim World League' })).toBeOnTheScreen();
  expect(screen.queryByText('Zone')).toBeNull();
});

test('changes the zone', async () => {
  await openSettings();

  await pressButton(/^Zone, WLY01/);
  await selectRadio(/^SGR01/);

  expect(screen.getByRole('button', { name: /^Zone, SGR01/ })).toBeOnTheScreen();
});

test('the Hanafi rule moves Asr on Home', async () => {
  await openSettings();

  await selectRadio('Hanafi');
  await pressButton('Back');

  expect(screen.getByLabelText(/^Asr, 5:\d\d PM$/)).toBeOnTheScreen();
});

describe('adjustments', () => {
  test('move the time on Home', async () => {
    await openSettings();

    await pressButton('Adjustments, None');
    await pressButton('Increase Dhuhr');
    await pressButton('Increase Dhuhr');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByLabelText('Dhuhr, 1:25 PM, next')).toBeOnTheScreen();
  });

  test('stop at 30 minutes', async () => {
    const sql = 'UPDATE prayer_preferences SET fajr_adjustment = -30';
    await openSettings([seedLocation(), { sql }]);

    await pressButton('Adjustments, 1 of 5');

    expect(screen.getByRole('button', { name: 'Decrease Fajr' })).toBeDisabled();
  });
});
