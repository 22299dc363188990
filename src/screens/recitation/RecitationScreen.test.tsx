import { screen, within } from '@testing-library/react-native';

import { renderApp, restartApp } from '../../../test/renderApp';
import { seedCounts } from '../../../test/seeds';
import { listAnnouncements } from '../../../test/systemEvents';
import { pressButton, tapCard, toggleSwitch } from '../../../test/userActions';

async function openReader(options) {
  const services = await renderApp(options);
  await pressButton(/^(Start|Continue)$/);
  return services;
}

function listVerseTexts(itemId) {
  return within(screen.getByTestId(`item-card-${itemId}`))
    .getAllByTestId(/^(arabic|translit|translation)-text$/)
    .map(text => text.props.children);
}

describe('opening', () => {
  test('shows the saved counts after a restart', async () => {
    const services = await openReader();
    await tapCard('morning-second');

    await restartApp(services);
    await pressButton('Continue');

    expect(screen.getByText('1 / 3')).toBeOnTheScreen();
  });

  test('offers a retry when the counts cannot be read', async () => {
    const { database } = await renderApp();
    database.readError = new Error('disk I/O error');
    await pressButton('Start');
    database.readError = null;

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Item first' })).toBeOnTheScreen();
  });
});

describe('verses', () => {
  test('follows each verse with its transliteration and translation', async () => {
    await openReader();

    expect(listVerseTexts('morning-second')).toEqual([
      'نص\u00a0۝١',
      'Ayah 1 transliteration',
      'Ayah 1 in English',
      'نص\u00a0۝٢',
      'Ayah 2 transliteration',
      'Ayah 2 in English',
    ]);
  });

  test('hides the transliteration from the text sheet', async () => {
    await openReader();

    await pressButton('Text');
    await toggleSwitch('Transliteration');

    expect(listVerseTexts('morning-first')).toEqual(['نص', 'First in English']);
  });

  test('enlarges the Arabic from the text sheet', async () => {
    await openReader();

    await pressButton('Text');
    await pressButton('Increase Arabic size');

    expect(screen.getAllByText('نص')[0]).toHaveStyle({ fontSize: 30 });
  });
});

describe('counting', () => {
  test('adds one on a tap', async () => {
    await openReader();

    await tapCard('morning-second');

    expect(screen.getByText('1 / 3')).toBeOnTheScreen();
  });

  test('marks the card done at its target', async () => {
    await openReader();

    await tapCard('morning-first');

    expect(screen.getByRole('button', { name: 'Item first, Done' })).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
  });

  test('clamps the count at the target', async () => {
    await openReader({ seed: seedCounts({ 'morning-second': 3 }) });

    await tapCard('morning-second');

    expect(screen.getByText('3 / 3')).toBeOnTheScreen();
  });

  test('counts the item last tapped with the count button', async () => {
    await openReader();
    await tapCard('morning-second');

    await pressButton('Item second, 1 of 3, Tap to count');

    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });

  test('does not pass an extra tap on to the next item', async () => {
    await openReader();

    await pressButton(/Tap to count$/);
    await pressButton(/Tap to count$/);

    expect(screen.getByRole('button', { name: 'Item second, 0 of 3' })).toBeOnTheScreen();
  });

  test('disables Undo before the first count', async () => {
    await openReader();

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('takes back the last count on Undo', async () => {
    await openReader();
    await tapCard('morning-second');
    await tapCard('morning-second');

    await pressButton('Undo');

    expect(screen.getByText('1 / 3')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  test('keeps the old count and says so', async () => {
    const { database } = await openReader();
    database.writeFaults = ['error', 'error'];

    await tapCard('morning-second');

    expect(screen.getByText('0 / 3')).toBeOnTheScreen();
    expect(screen.getByText('That tap was not saved. Please try again.')).toBeOnTheScreen();
  });

  test('is announced to a screen reader', async () => {
    const { database } = await openReader();
    database.writeFaults = ['error', 'error'];

    await tapCard('morning-second');

    expect(listAnnouncements()).toEqual(['That tap was not saved. Please try again.']);
  });

  test('names a full disk as the cause', async () => {
    const { database } = await openReader();
    database.persistentWriteFault = 'diskFull';

    await tapCard('morning-second');

    expect(screen.getByText(/Your phone’s storage is full/)).toBeOnTheScreen();
  });

  test('does not block the next tap', async () => {
    const { database } = await openReader();
    database.writeFaults = ['error', 'error'];
    await tapCard('morning-second');

    await tapCard('morning-second');

    expect(screen.getByText('1 / 3')).toBeOnTheScreen();
  });
});
