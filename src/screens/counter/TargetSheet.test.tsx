import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { seedCounter } from '../../../test/seeds';
import { pressButton, selectRadio, typeText } from '../../../test/userActions';

async function openTargetSheet(count = 0, target = null) {
  const services = await renderApp({ seed: [seedCounter(count, target)] });
  await pressButton('Counter');
  await pressButton('Target');
  return services;
}

async function saveTarget(text) {
  typeText('Or type a target', text);
  await pressButton('Save');
}

test('saves a preset and closes', async () => {
  await openTargetSheet();

  await selectRadio('99');
  await pressButton('Save');

  expect(screen.getByText('/ 99')).toBeOnTheScreen();
  expect(screen.queryByText('Set target')).toBeNull();
});

test.each([
  [' 7 ', '/ 7'],
  ['1,000', '/ 1000'],
  ['٣٣', '/ 33'],
])('saves "%s" as "%s"', async (text, expectedText) => {
  await openTargetSheet();

  await saveTarget(text);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['0', '10000', '3.5', 'many'])('rejects "%s" and keeps the target', async text => {
  await openTargetSheet(0, 33);

  await saveTarget(text);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 9,999.');
  expect(screen.getByText('/ 33')).toBeOnTheScreen();
});

test('removes the message once the input is valid', async () => {
  await openTargetSheet();
  await saveTarget('0');

  typeText('Or type a target', '10');

  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  [50, 'Your count of 50 becomes 1 more round and 17.'],
  [70, 'Your count of 70 becomes 2 more rounds and 4.'],
])('explains how a count of %i carries over before saving', async (count, note) => {
  await openTargetSheet(count);

  await selectRadio('33');

  expect(screen.getByText(note)).toBeOnTheScreen();
});

test('shows no carry-over note for a target above the count', async () => {
  await openTargetSheet(50);

  await selectRadio('99');

  expect(screen.queryByText(/^Your count of/)).toBeNull();
});

test('removes the target and keeps the count on None', async () => {
  await openTargetSheet(5, 33);

  await selectRadio('None');
  await pressButton('Save');

  expect(screen.queryByText('/ 33')).toBeNull();
  expect(screen.getByTestId('counter-count')).toHaveTextContent('5');
});

test('keeps the typed target when the save fails', async () => {
  const { database } = await openTargetSheet();
  database.persistentWriteFault = 'error';

  await saveTarget('45');

  expect(screen.getByText('That change was not saved. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Or type a target')).toHaveDisplayValue('45');
});
