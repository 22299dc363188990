import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { buildSampleHistory } from '../../../test/sampleHistory';
import { seedCounts } from '../../../test/seeds';
import { returnToForeground, tickClock } from '../../../test/systemEvents';
import { pressButton, selectRadio, tapCard } from '../../../test/userActions';

describe('session', () => {
  test('is the evening of the previous date after midnight', async () => {
    await renderApp({ now: '2027-01-05T01:00' });

    expect(screen.getByRole('heading', { name: 'Evening' })).toBeOnTheScreen();
    expect(screen.getByText('Monday, 4 January')).toBeOnTheScreen();
  });

  test('opens in the reader as chosen', async () => {
    await renderApp();

    await selectRadio(/^Evening/);
    await selectRadio('Full');
    await pressButton('Start');

    expect(screen.getByRole('heading', { name: 'Evening · Full' })).toBeOnTheScreen();
  });

  test('follows a boundary, which ends a manual version choice', async () => {
    const services = await renderApp({ now: '2027-01-10T14:59' });
    await selectRadio('Full');

    await tickClock(services, '2027-01-10T15:00');

    expect(screen.getByRole('heading', { name: 'Evening' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Short' })).toBeChecked();
  });

  test('keeps a manual choice while no boundary passes', async () => {
    const services = await renderApp();
    await selectRadio(/^Evening/);

    await tickClock(services, '2027-01-10T07:01');

    expect(screen.getByRole('heading', { name: 'Evening' })).toBeOnTheScreen();
  });

  test('drops a manual choice on return to the foreground', async () => {
    await renderApp();
    await selectRadio(/^Evening/);
    await selectRadio('Full');

    await returnToForeground();

    expect(screen.getByRole('heading', { name: 'Morning' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Short' })).toBeChecked();
  });

  test('starts at zero on return to the foreground on the next day', async () => {
    const { clock } = await renderApp({ seed: seedCounts({ 'morning-first': 1 }) });
    clock.setNow('2027-01-11T07:00');

    await returnToForeground();

    expect(screen.getByText('Monday, 11 January')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Morning, 0 of 3 done' })).toBeOnTheScreen();
  });
});

describe('progress', () => {
  test('offers Continue after a count that finished no item', async () => {
    await renderApp({ seed: seedCounts({ 'morning-second': 1 }) });

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  test('offers Read again when every item is done', async () => {
    await renderApp({
      seed: seedCounts({ 'morning-first': 1, 'morning-second': 3, 'morning-last': 2 }),
    });

    expect(screen.getByRole('button', { name: 'Read again' })).toBeOnTheScreen();
  });

  test('is separate for each version', async () => {
    await renderApp({ seed: seedCounts({ 'morning-first': 1 }) });

    await selectRadio('Full');

    expect(screen.getByRole('radio', { name: 'Morning, 0 of 4 done' })).toBeOnTheScreen();
  });

  test('shows a session that was completed in the other version as completed', async () => {
    await renderApp({ seed: buildSampleHistory('2027-01-10', 1) });

    await selectRadio('Full');

    expect(screen.getByText('Short version completed')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Morning, Completed' })).toBeOnTheScreen();
  });

  test('is updated on return from the reader', async () => {
    await renderApp();
    await pressButton('Start');
    await tapCard('morning-first');

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Morning, 1 of 3 done' })).toBeOnTheScreen();
  });

  test('shows a message when it cannot be read again', async () => {
    const { database } = await renderApp();
    database.readError = new Error('disk I/O error');

    await returnToForeground();

    expect(screen.getByText(/^Your latest progress could not be read/)).toBeOnTheScreen();
  });
});

describe('streak', () => {
  test('explains how to begin one', async () => {
    await renderApp();

    expect(screen.getByText('No streak yet')).toBeOnTheScreen();
    expect(screen.getByText('Finish both sessions in a day')).toBeOnTheScreen();
  });

  test('counts the days up to yesterday', async () => {
    await renderApp({ seed: buildSampleHistory('2027-01-09', 3) });

    expect(screen.getByText('3-day streak')).toBeOnTheScreen();
  });

  test('describes the last seven days to a screen reader', async () => {
    await renderApp({ seed: buildSampleHistory('2027-01-09', 3) });

    const name = '6 of 14 sessions completed in the last 7 days';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });
});
