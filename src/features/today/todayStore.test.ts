import { completeBothSessions, completeSession } from '../../../test/completeSessions';
import {
  changeTime,
  EVENING,
  MORNING,
  startStores,
  type TestStores,
} from '../../../test/startStores';
import { setTimeZone } from '../../../test/timeZone';
import { resumeApp } from '../../app/startApp';
import { loadRecitation } from '../recitation/recitation';
import { getProgressRatio } from './daySummary';

let stores: TestStores;

beforeEach(async () => {
  stores = await startStores();
});

function getToday() {
  return stores.todayStore.getState();
}

describe('detection', () => {
  it('selects the short morning session at 07:00', () => {
    expect(getToday()).toMatchObject(MORNING);
  });

  it('selects the evening of the 4th at 01:00 on the 5th', async () => {
    stores = await startStores({ now: '2027-01-05T01:00' });

    expect(getToday()).toMatchObject({ date: '2027-01-04', session: 'evening' });
  });

  it('follows a boundary that passes', async () => {
    await changeTime(stores, '2027-01-10T15:00');

    expect(getToday()).toMatchObject(EVENING);
  });

  it('follows a changed boundary setting', async () => {
    await stores.settingsStore
      .getState()
      .updateBoundaries({ morningStart: '08:00', eveningStart: '15:00' });

    expect(getToday()).toMatchObject({ date: '2027-01-09', session: 'evening' });
  });

  it('follows a changed default version', async () => {
    await stores.settingsStore.getState().updateSettings({ defaultVersion: 'full' });

    expect(getToday().version).toBe('full');
  });

  it('follows a time zone change without changing stored dates', async () => {
    stores.services.clock.setNow('2027-01-10T07:00+08:00');
    await completeSession(stores, MORNING);

    setTimeZone('America/Los_Angeles');
    await resumeApp(stores);

    expect(getToday()).toMatchObject({ date: '2027-01-09', session: 'evening' });
    expect(stores.memoryDatabase.runSql('SELECT date FROM session_completions')).toEqual([
      { date: '2027-01-10' },
    ]);
  });
});

describe('manual choice', () => {
  beforeEach(() => {
    getToday().selectSession('evening');
    getToday().selectVersion('full');
  });

  it('lasts while no boundary passes', async () => {
    await changeTime(stores, '2027-01-10T14:59');

    expect(getToday()).toMatchObject({ session: 'evening', version: 'full' });
  });

  it('ends at a boundary', async () => {
    await changeTime(stores, '2027-01-11T03:00');

    expect(getToday()).toMatchObject({ ...MORNING, date: '2027-01-11' });
  });

  it('ends on return to the foreground', async () => {
    await resumeApp(stores);

    expect(getToday()).toMatchObject(MORNING);
  });
});

describe('summary', () => {
  it('counts finished items only', async () => {
    const { countStore, items } = await loadRecitation(stores, MORNING);
    await countStore.getState().changeCount(items[0], 1);
    await countStore.getState().changeCount(items[1], 2);

    await getToday().refreshSummary();

    expect(getToday().summary.progress.morning).toEqual({
      short: { doneCount: 1, itemCount: 3, hasCounts: true, completedVersion: null },
      full: { doneCount: 0, itemCount: 4, hasCounts: false, completedVersion: null },
    });
  });

  it('shows a session as complete in the other version too', async () => {
    await completeSession(stores, MORNING);

    await getToday().refreshSummary();

    expect(getProgressRatio(getToday().summary.progress.morning.full)).toBe(1);
  });

  it('starts at zero on a new date, with the streak kept', async () => {
    await completeBothSessions(stores, ['2027-01-10']);

    await changeTime(stores, '2027-01-11T03:00');

    expect(getProgressRatio(getToday().summary.progress.morning.short)).toBe(0);
    expect(getToday().summary.streak).toBe(1);
  });

  it('lists the sessions of the last seven dates', async () => {
    await completeBothSessions(stores, ['2027-01-03', '2027-01-04']);
    await completeSession(stores, EVENING);

    await getToday().refreshSummary();

    expect(getToday().summary.recentDays.map(day => day.completedSessions)).toEqual([
      ['morning', 'evening'],
      [],
      [],
      [],
      [],
      [],
      ['evening'],
    ]);
  });
});
