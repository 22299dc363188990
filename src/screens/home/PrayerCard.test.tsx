import { screen } from '@testing-library/react-native';

import { recordRenders } from '../../../test/recordRenders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { seedLocation } from '../../../test/seeds';
import { returnToForeground, tickClock } from '../../../test/systemEvents';
import { setTimeZone } from '../../../test/timeZone';
import { pressButton } from '../../../test/userActions';

const TROMSO = {
  name: 'Tromsø',
  latitude: 69.649,
  longitude: 18.955,
  method: 'muslimWorldLeague',
  zone: null,
};

// The expected times are within one minute of JAKIM's for Kuala Lumpur on 15 January 2027.
function renderWithLocation(options) {
  return renderApp({ now: '2027-01-15T07:00', seed: [seedLocation()], ...options });
}

test('shows a prompt and no time without a location', async () => {
  await renderApp();

  expect(screen.getByText('Set your location to see them')).toBeOnTheScreen();
  expect(screen.queryByText('Fajr')).toBeNull();
});

test('shows the five times and marks the next one', async () => {
  await renderWithLocation();

  expect(screen.getAllByRole('group').map(cell => cell.props['aria-label'])).toEqual([
    'Fajr, 6:11 AM',
    'Dhuhr, 1:25 PM, next',
    'Asr, 4:48 PM',
    'Maghrib, 7:23 PM',
    'Isha, 8:37 PM',
  ]);
});

test('follows the 24-hour format of the device', async () => {
  await renderWithLocation({ uses24HourClock: true });

  expect(screen.getByText('13:25')).toBeOnTheScreen();
});

test('counts down each minute', async () => {
  const services = await renderWithLocation();

  await tickClock(services, '2027-01-15T07:01');

  expect(screen.getByText('Dhuhr in 6 h 24 min')).toBeOnTheScreen();
});

test('renders only the strip on the minute tick', async () => {
  const services = await renderWithLocation();
  await advanceTime(1000);

  const names = await recordRenders(() => tickClock(services, '2027-01-15T07:01'));

  const stripParts = ['Card', 'PressableScale', 'Icon', 'AppText'];
  expect(names.filter(name => !stripParts.includes(name))).toEqual(['PrayerStrip']);
});

test('marks Fajr as tomorrow after Isha', async () => {
  await renderWithLocation({ now: '2027-01-14T22:00' });

  expect(screen.getByText('Fajr tomorrow, in 8 h 11 min')).toBeOnTheScreen();
});

test('shows a dash and an explanation for a time that does not exist', async () => {
  setTimeZone('Europe/Oslo');

  await renderApp({ now: '2027-06-21T10:00', seed: [seedLocation(TROMSO)] });

  expect(screen.getByLabelText('Maghrib, no time today')).toHaveTextContent('Maghrib–');
  expect(screen.getByText(/^A dash means the sun/)).toBeOnTheScreen();
});

describe('after the location permission is withdrawn', () => {
  async function withdrawPermission() {
    const { location } = await renderApp();
    const coordinates = { latitude: 1.55, longitude: 110.34 };
    location.requestCoordinates.mockResolvedValue({ status: 'success', coordinates });
    location.hasPermission.mockResolvedValue(true);
    await pressButton(/^Prayer times/);
    await pressButton('Use my location');
    await pressButton('Save location');

    location.hasPermission.mockResolvedValue(false);
    await returnToForeground();
  }

  test('replaces the times with a prompt', async () => {
    await withdrawPermission();

    expect(screen.getByText('Location access was turned off')).toBeOnTheScreen();
    expect(screen.queryByText('Fajr')).toBeNull();
  });

  test('restores the times for the same town in one tap', async () => {
    await withdrawPermission();

    await pressButton('Use Kuching');

    expect(screen.getByRole('button', { name: /^Location: Kuching\./ })).toBeOnTheScreen();
  });
});
