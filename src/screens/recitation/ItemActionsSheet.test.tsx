import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { seedCounts } from '../../../test/seeds';
import { acceptConfirmation, longPressCard, pressButton } from '../../../test/userActions';

async function openActions(counts = { 'morning-second': 1, 'morning-last': 1 }) {
  await renderApp({ seed: seedCounts(counts) });
  await pressButton('Continue');
  await longPressCard('morning-second');
}

test('opens on a long press, which counts nothing', async () => {
  await openActions();

  expect(screen.getByRole('button', { name: 'Reset this item' })).toBeOnTheScreen();
  expect(screen.getByText('1 / 3')).toBeOnTheScreen();
});

test('marks the item as done', async () => {
  await openActions();

  await pressButton(/^Mark as done/);

  expect(screen.getByText('3 / 3')).toBeOnTheScreen();
});

test('does not offer Mark as done for a finished item', async () => {
  await openActions({ 'morning-second': 3 });

  expect(screen.getByTestId('item-actions-sheet')).not.toHaveTextContent(/Mark as done/);
});

test('resets only that item', async () => {
  await openActions();

  await pressButton('Reset this item');

  expect(screen.getByText('0 / 3')).toBeOnTheScreen();
  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
});

test('resets the session after a confirmation', async () => {
  await openActions();

  await pressButton('Reset session');
  await acceptConfirmation();

  expect(screen.getByText('0 / 3')).toBeOnTheScreen();
  expect(screen.getByText('0 / 2')).toBeOnTheScreen();
});

test('keeps the counts when the confirmation is cancelled', async () => {
  await openActions();

  await pressButton('Reset session');
  await pressButton('Cancel');

  expect(screen.getByText('1 / 3')).toBeOnTheScreen();
});
