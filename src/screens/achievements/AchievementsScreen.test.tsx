import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { buildSampleHistory } from '../../../test/sampleHistory';
import { pressButton } from '../../../test/userActions';

async function openAchievements(seed = buildSampleHistory('2027-01-09', 3)) {
  await renderApp({ seed });
  await pressButton('Achievements');
}

test('shows seven locked badges without history', async () => {
  await openAchievements([]);

  expect(screen.getAllByRole('group', { name: /Locked, 0 of/ })).toHaveLength(7);
});

test('counts the earned badges', async () => {
  await openAchievements();

  expect(screen.getByText('2 of 7 earned')).toBeOnTheScreen();
});

test.each([
  'First session. Finish any session. Earned on 9 Jan 2027',
  '10 sessions. Finish 10 sessions. Locked, 6 of 10',
  '7-day streak. Both sessions, 7 days in a row. Locked, 3 of 7',
])('shows the badge "%s"', async name => {
  await openAchievements();

  expect(screen.getByRole('group', { name })).toBeOnTheScreen();
});

test('says that a streak needs both sessions', async () => {
  await openAchievements();

  expect(screen.getByText(/finish both the morning and the evening/)).toBeOnTheScreen();
});

test('offers a retry when the badges cannot be read', async () => {
  const { database } = await renderApp();
  database.readError = new Error('disk I/O error');
  await pressButton('Achievements');
  database.readError = null;

  await pressButton('Try again');

  expect(screen.getByText('0 of 7 earned')).toBeOnTheScreen();
});
