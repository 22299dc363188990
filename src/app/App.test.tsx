import { screen } from '@testing-library/react-native';

import { createMemoryDatabase } from '../../test/fakeServices';
import { advanceTime, renderApp } from '../../test/renderApp';
import { smallContent } from '../../test/smallContent';
import { pressButton } from '../../test/userActions';

describe('first launch', () => {
  test('opens on Home with the short morning session', async () => {
    await renderApp();

    expect(screen.getByRole('radio', { name: 'Morning, 0 of 3 done' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Short' })).toBeChecked();
  });

  test('has the default settings', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(screen.getByText('28 pt')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Transliteration' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Vibration' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  test.each([
    ['ms', 'Mula'],
    ['id', 'Mula'],
    ['fr', 'Start'],
  ])('on a device in %s labels the start button %s', async (languageCode, name) => {
    await renderApp({ languageCode });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('requests no location permission', async () => {
    const { location } = await renderApp();

    await advanceTime(1000);

    expect(location.requestCoordinates).not.toHaveBeenCalled();
  });

  test('reads no reference content', async () => {
    const getReferenceTopics = jest.fn(smallContent.getReferenceTopics);
    await renderApp({ content: { ...smallContent, getReferenceTopics } });

    await advanceTime(1000);

    expect(getReferenceTopics).not.toHaveBeenCalled();
  });
});

describe('splash screen', () => {
  test('stays while the database is being migrated', async () => {
    const database = await createMemoryDatabase();
    database.writeDelayMs = 500;

    const { splash } = await renderApp({ database });

    expect(splash.hide).not.toHaveBeenCalled();
  });

  test('is hidden with no delay once Home is ready', async () => {
    const { splash } = await renderApp();

    expect(splash.hide).toHaveBeenCalledTimes(1);
  });

  test('is hidden when start-up fails', async () => {
    const database = await createMemoryDatabase();
    database.openError = new Error('unable to open database file');

    const { splash } = await renderApp({ database });

    expect(splash.hide).toHaveBeenCalledTimes(1);
  });
});
