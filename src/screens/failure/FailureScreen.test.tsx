import { screen } from '@testing-library/react-native';

import { createMemoryDatabase } from '../../../test/fakeServices';
import { renderApp } from '../../../test/renderApp';
import { returnToForeground } from '../../../test/systemEvents';
import { acceptConfirmation, pressButton } from '../../../test/userActions';

async function createDatabaseWithData() {
  const database = await createMemoryDatabase();
  database.runSql("CREATE TABLE earlier_data AS SELECT 'kept' AS value");
  return database;
}

async function renderUnopenableApp(languageCode = 'en') {
  const database = await createDatabaseWithData();
  database.openError = new Error('unable to open database file');
  return renderApp({ database, languageCode });
}

describe.each([
  {
    failure: 'an unopenable database',
    title: 'Teduh cannot open your data',
    injectFault: database => (database.openError = new Error('unable to open database file')),
  },
  {
    failure: 'a corrupt file',
    title: 'Your data file is damaged',
    injectFault: database => (database.readError = new Error('database disk image is malformed')),
  },
  {
    failure: 'a full disk',
    title: 'Your phone’s storage is full',
    injectFault: database => (database.persistentWriteFault = 'diskFull'),
  },
  {
    failure: 'a newer schema',
    title: 'Please update Teduh',
    injectFault: database => database.runSql('PRAGMA user_version = 99'),
  },
])('$failure', ({ title, injectFault }) => {
  test(`shows "${title}"`, async () => {
    const database = await createDatabaseWithData();
    injectFault(database);

    await renderApp({ database });

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('leaves the file unchanged', async () => {
    const database = await createDatabaseWithData();
    injectFault(database);
    const originalFile = database.exportFile();

    await renderApp({ database });

    expect(database.exportFile()).toEqual(originalFile);
  });
});

test('reports a file that is not a database as damaged', async () => {
  await renderApp({ database: await createMemoryDatabase(new Uint8Array(4096).fill(7)) });

  expect(screen.getByRole('heading', { name: 'Your data file is damaged' })).toBeOnTheScreen();
});

test('replaces the running app when a read finds corruption', async () => {
  const { database } = await renderApp();
  database.readError = new Error('database disk image is malformed');

  await returnToForeground();

  expect(screen.getByRole('heading', { name: 'Your data file is damaged' })).toBeOnTheScreen();
});

test('uses the language of the device', async () => {
  await renderUnopenableApp('ms');

  expect(screen.getByRole('button', { name: 'Cuba lagi' })).toBeOnTheScreen();
});

describe('Try again', () => {
  test('opens Home once the fault has ended', async () => {
    const { database } = await renderUnopenableApp();
    database.openError = null;

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('is offered again while the fault lasts', async () => {
    await renderUnopenableApp();

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });
});

describe('Start afresh', () => {
  test('archives nothing when the confirmation is cancelled', async () => {
    const { database } = await renderUnopenableApp();

    await pressButton('Start afresh');
    await pressButton('Cancel');

    expect(database.archivedFiles).toEqual([]);
  });

  test('opens Home after the confirmation', async () => {
    await renderUnopenableApp();

    await pressButton('Start afresh');
    await acceptConfirmation();

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('keeps the old file', async () => {
    const { database } = await renderUnopenableApp();
    const originalFile = database.exportFile();

    await pressButton('Start afresh');
    await acceptConfirmation();

    expect(database.archivedFiles).toEqual([originalFile]);
  });

  test('is not offered on a full disk', async () => {
    const database = await createMemoryDatabase();
    database.persistentWriteFault = 'diskFull';

    await renderApp({ database });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start afresh' })).toBeNull();
  });
});
