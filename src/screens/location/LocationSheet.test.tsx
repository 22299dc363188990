import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../test/renderApp';
import { seedLocation } from '../../../test/seeds';
import { returnToForeground } from '../../../test/systemEvents';
import { pressButton, pressElement, selectRadio, typeText } from '../../../test/userActions';

const KUCHING_RESULT = { status: 'success', coordinates: { latitude: 1.55, longitude: 110.34 } };

async function openLocationSheet() {
  const services = await renderApp();
  await pressButton(/^Prayer times/);
  return services;
}

async function requestDeviceLocation(result) {
  const services = await openLocationSheet();
  services.location.requestCoordinates.mockResolvedValue(result);
  await pressButton('Use my location');
  return services;
}

async function chooseCity(name) {
  typeText('Search for a town or city', name);
  await pressElement(screen.getByTestId('location-result-0'));
}

test('requests no permission when it opens', async () => {
  const { location } = await openLocationSheet();

  expect(location.requestCoordinates).not.toHaveBeenCalled();
});

describe('device location', () => {
  test('suggests the nearest town and its zone', async () => {
    await requestDeviceLocation(KUCHING_RESULT);

    expect(screen.getByRole('heading', { name: 'Kuching' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Zone, SWK12/ })).toBeOnTheScreen();
  });

  test('disables its button while it waits', async () => {
    await requestDeviceLocation(new Promise(() => {}));

    expect(screen.getByRole('button', { name: 'Finding your location…' })).toBeDisabled();
  });

  test('does not replace a town that was chosen while it waited', async () => {
    let resolveRequest;
    await requestDeviceLocation(new Promise(resolve => (resolveRequest = resolve)));
    await chooseCity('Ipoh');

    resolveRequest(KUCHING_RESULT);
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Ipoh' })).toBeOnTheScreen();
  });

  test.each([
    ['denied', /^Location access was not allowed/],
    ['blocked', /^Location access is blocked for Teduh/],
    ['disabled', /^Location is switched off on this phone/],
    ['timeout', /^Finding your location took too long/],
  ])('explains the result %s and offers manual entry', async (status, message) => {
    await requestDeviceLocation({ status });

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter coordinates' })).toBeOnTheScreen();
  });

  test.each(['blocked', 'disabled'])('leads to the system settings when %s', async status => {
    const { location } = await requestDeviceLocation({ status });

    await pressButton('Open phone settings');

    expect(location.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test.each(['denied', 'timeout'])('can be requested again after %s', async status => {
    const { location } = await requestDeviceLocation({ status });
    location.requestCoordinates.mockResolvedValue(KUCHING_RESULT);

    await pressButton('Use my location');

    expect(screen.getByRole('heading', { name: 'Kuching' })).toBeOnTheScreen();
  });
});

describe('city search', () => {
  test('sets a location with the permission denied, and closes', async () => {
    await requestDeviceLocation({ status: 'denied' });

    await chooseCity('Ipoh');
    await pressButton('Save location');
    await returnToForeground();

    expect(screen.getByRole('button', { name: /^Location: Ipoh\./ })).toBeOnTheScreen();
    expect(screen.queryByTestId('location-sheet')).toBeNull();
  });

  test('suggests the method of the country', async () => {
    await openLocationSheet();

    await chooseCity('Jakarta');

    expect(screen.getByRole('button', { name: 'Method, Kemenag (Indonesia)' })).toBeOnTheScreen();
  });

  test('says what to do when nothing matches', async () => {
    await openLocationSheet();

    typeText('Search for a town or city', 'zzzz');

    expect(screen.getByText(/^No place matches that/)).toBeOnTheScreen();
  });

  test('keeps the query on return from the confirmation', async () => {
    await openLocationSheet();
    await chooseCity('Ipoh');

    await pressButton('Back');

    expect(screen.getByLabelText('Search for a town or city')).toHaveDisplayValue('Ipoh');
  });
});

describe('coordinates', () => {
  async function submitCoordinates(latitude, longitude) {
    await openLocationSheet();
    await pressButton('Enter coordinates');
    typeText('Latitude', latitude);
    typeText('Longitude', longitude);
    await pressButton('Continue');
  }

  test('accepts a pasted pair', async () => {
    await submitCoordinates('1.55, 110.34', '');

    expect(screen.getByRole('heading', { name: 'Kuching' })).toBeOnTheScreen();
  });

  test.each([
    ['', '101.687', 'Latitude is missing.'],
    ['91', '101.687', 'Latitude must be between −90 and 90.'],
    ['3.139', '181', 'Longitude must be between −180 and 180.'],
    ['3.139', 'abc', 'Longitude must be a number, such as 101.687.'],
  ])('rejects "%s" and "%s" with "%s"', async (latitude, longitude, message) => {
    await submitCoordinates(latitude, longitude);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});

describe('confirmation', () => {
  test('saves a changed zone', async () => {
    const { database } = await openLocationSheet();
    await chooseCity('Kuala Lumpur');

    await pressButton(/^Zone, WLY01/);
    await selectRadio(/^SGR01/);
    await pressButton('Save location');

    expect(database.runSql('SELECT zone FROM prayer_location')).toEqual([{ zone: 'SGR01' }]);
  });

  test('stays open with a message when the save fails', async () => {
    const { database } = await openLocationSheet();
    await chooseCity('Ipoh');
    database.persistentWriteFault = 'error';

    await pressButton('Save location');

    expect(screen.getByText('That change was not saved. Please try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save location' })).toBeEnabled();
  });
});

describe('Remove location', () => {
  test('replaces the times with the prompt', async () => {
    await renderApp({ seed: [seedLocation()] });
    await pressButton(/^Location: Kuala Lumpur/);

    await pressButton('Remove location');

    expect(screen.getByText('Set your location to see them')).toBeOnTheScreen();
    expect(screen.queryByText('Fajr')).toBeNull();
  });

  test('is not offered without a location', async () => {
    await openLocationSheet();

    expect(screen.queryByRole('button', { name: 'Remove location' })).toBeNull();
  });
});
