import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../test/renderApp';
import { buildSampleHistory } from '../../../test/sampleHistory';
import { seedCounts } from '../../../test/seeds';
import { tickClock } from '../../../test/systemEvents';
import { longPressCard, pressButton, tapCard } from '../../../test/userActions';

const ONE_TAP_LEFT = seedCounts({ 'morning-first': 1, 'morning-second': 3, 'morning-last': 1 });

async function openReader(seed = []) {
  const services = await renderApp({ seed: [...ONE_TAP_LEFT, ...seed] });
  await pressButton('Continue');
  return services;
}

async function finishSession() {
  await tapCard('morning-last');
  await advanceTime(400);
}

test('summarizes the session and names the next one', async () => {
  await openReader();

  await finishSession();

  expect(screen.getByRole('heading', { name: 'Morning complete' })).toBeOnTheScreen();
  expect(
    screen.getByText('3 items, short version. The evening session starts at 3:00 PM.'),
  ).toBeOnTheScreen();
});

test('shows a newly earned achievement', async () => {
  await openReader();

  await finishSession();

  expect(screen.getByText('First session')).toBeOnTheScreen();
});

test('omits achievements that were earned earlier', async () => {
  await openReader(buildSampleHistory('2027-01-09', 1));

  await finishSession();

  expect(screen.getByTestId('completion-sheet')).not.toHaveTextContent(/New achievement/);
});

test('leads back to Home, which shows the completion', async () => {
  await openReader();
  await finishSession();

  await pressButton('Back to Home');

  expect(screen.getByRole('radio', { name: 'Morning, Completed' })).toBeOnTheScreen();
});

test('appears when the last item is marked as done', async () => {
  await openReader();
  await longPressCard('morning-last');

  await pressButton(/^Mark as done/);
  await advanceTime(400);

  expect(screen.getByRole('heading', { name: 'Morning complete' })).toBeOnTheScreen();
});

test('does not appear when the last tap is not saved', async () => {
  const { database } = await openReader();
  database.persistentWriteFault = 'error';

  await finishSession();

  expect(screen.queryByTestId('completion-sheet')).toBeNull();
});

test('does not appear when a finished session is opened again', async () => {
  await openReader();
  await finishSession();
  await pressButton('Back to Home');

  await pressButton('Read again');
  await advanceTime(400);

  expect(screen.queryByTestId('completion-sheet')).toBeNull();
});

describe('when a boundary passes during recitation', () => {
  test('the reader keeps its session and counts', async () => {
    const services = await openReader();

    await tickClock(services, '2027-01-10T15:00');

    expect(screen.getByRole('heading', { name: 'Morning · Short' })).toBeOnTheScreen();
    expect(screen.getByText('2 of 3 done')).toBeOnTheScreen();
  });

  test('the completion is credited to the date and session that were opened', async () => {
    const services = await openReader();
    await tickClock(services, '2027-01-11T16:00');

    await finishSession();

    expect(services.database.runSql('SELECT date, session FROM session_completions')).toEqual([
      { date: '2027-01-10', session: 'morning' },
    ]);
  });
});
