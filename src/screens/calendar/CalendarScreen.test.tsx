import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { buildSampleHistory } from '../../../test/sampleHistory';
import { pressButton, selectRadio } from '../../../test/userActions';
import { lightColors } from '../../theme/colors';

async function openCalendar(options) {
  const services = await renderApp(options);
  await pressButton('Calendar');
  return services;
}

const openWithHistory = () => openCalendar({ seed: buildSampleHistory('2027-01-02', 3) });

describe('without history', () => {
  test('shows the empty state', async () => {
    await openCalendar();

    expect(screen.getByText('No sessions completed yet.')).toBeOnTheScreen();
  });

  test('leads to the current recitation', async () => {
    await openCalendar();

    await pressButton('Start reciting');

    expect(screen.getByRole('heading', { name: 'Morning · Short' })).toBeOnTheScreen();
  });
});

test('selects today at first', async () => {
  await openCalendar();

  expect(screen.getByLabelText('Today, Sunday, 10 January')).toBeChecked();
});

test('marks the session date as today after midnight', async () => {
  await openCalendar({ now: '2027-01-05T01:00' });

  expect(screen.getByLabelText('Today, Monday, 4 January')).toBeOnTheScreen();
});

test('fills only the dot of the completed session', async () => {
  const sql = `INSERT INTO session_completions (date, session, version, completed_at)
    VALUES ('2027-01-10', 'morning', 'short', '2027-01-10T06:42:00+08:00')`;

  await openCalendar({ seed: [{ sql }] });

  expect(screen.getByTestId('calendar-morning-2027-01-10')).toHaveStyle({
    backgroundColor: lightColors.morningDot,
  });
  expect(screen.getByTestId('calendar-evening-2027-01-10')).toHaveStyle({
    backgroundColor: undefined,
  });
});

test('totals the sessions of the month shown', async () => {
  await openWithHistory();

  expect(screen.getByText('4 sessions this month')).toBeOnTheScreen();
});

test('lists the version and time of each session on the selected day', async () => {
  await openWithHistory();

  await selectRadio('Saturday, 2 January, morning completed, evening completed');

  const sessions = screen.getByTestId('calendar-day-sessions');
  expect(sessions).toHaveTextContent(/Morning.*Short version.*6:42 AM/);
  expect(sessions).toHaveTextContent(/Evening.*Full version.*7:05 PM/);
});

test('says so when the selected day has no session', async () => {
  await openWithHistory();

  expect(screen.getByText('No sessions completed on this day.')).toBeOnTheScreen();
});

test('moves back across a year change', async () => {
  await openWithHistory();

  await pressButton('Previous month');

  expect(screen.getByRole('heading', { name: 'December' })).toBeOnTheScreen();
  expect(screen.getByText('2026')).toBeOnTheScreen();
  expect(screen.getByText('2 sessions this month')).toBeOnTheScreen();
});

test('moves forward to a leap February', async () => {
  await openCalendar({ now: '2028-01-31T07:00' });

  await pressButton('Next month');

  expect(screen.getAllByRole('radio')).toHaveLength(29);
});

test('names the months in Malay', async () => {
  await renderApp({ languageCode: 'ms' });

  await pressButton('Kalendar');

  expect(screen.getByRole('heading', { name: 'Januari' })).toBeOnTheScreen();
});

test('offers a retry when the month cannot be read', async () => {
  const { database } = await renderApp();
  database.readError = new Error('disk I/O error');
  await pressButton('Calendar');
  database.readError = null;

  await pressButton('Try again');

  expect(screen.getByText('0 sessions this month')).toBeOnTheScreen();
});
