import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../test/renderApp';
import { seedCounts } from '../../../test/seeds';
import { listAnnouncements } from '../../../test/systemEvents';
import { performAction, pressButton } from '../../../test/userActions';

const SECOND_CHIP = /^Item second, (\d of 3|Done)$/;

async function openReader() {
  await renderApp({ seed: seedCounts({ 'morning-second': 1 }) });
  await pressButton('Continue');
}

test('lets a screen reader complete a session, and announces each count', async () => {
  await renderApp();
  await pressButton('Start');

  for (const name of [
    'Item first, 0 of 1',
    'Item second, 0 of 3',
    'Item second, 1 of 3',
    'Item second, 2 of 3',
    'Item last, 0 of 2',
    'Item last, 1 of 2',
  ]) {
    await performAction(name);
    await advanceTime(400);
  }

  expect(listAnnouncements()).toEqual([
    '1 of 1. Next: Item second',
    '1 of 3',
    '2 of 3',
    '3 of 3. Next: Item last',
    '1 of 2',
    '2 of 2',
  ]);
  expect(screen.getByRole('heading', { name: 'Morning complete' })).toBeOnTheScreen();
});

test('names its accessibility actions', async () => {
  await openReader();

  const { accessibilityActions } = screen.getByRole('button', { name: SECOND_CHIP }).props;

  expect(accessibilityActions.map(action => action.label)).toEqual([
    'Count',
    'Mark as done',
    'Reset this item',
    'More actions',
  ]);
});

test.each([
  ['markDone', '3 / 3'],
  ['resetItem', '0 / 3'],
  ['longpress', 'Reset session'],
])('the %s action shows "%s"', async (actionName, text) => {
  await openReader();

  await performAction(SECOND_CHIP, actionName);

  expect(screen.getByText(text)).toBeOnTheScreen();
});
