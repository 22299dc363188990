import { completeBothSessions, completeSession } from '../../../test/completeSessions';
import { EVENING, MORNING, startStores, type TestStores } from '../../../test/startStores';
import { listDates } from '../time/dates';
import { loadAchievements, loadMonthHistory } from './historyQueries';

let stores: TestStores;

beforeEach(async () => {
  stores = await startStores();
});

async function loadAchievement(id: string, today = '2027-01-10') {
  const statuses = await loadAchievements(stores.database, today);
  return statuses.find(status => status.achievement.id === id);
}

describe('loadMonthHistory', () => {
  it('has no history before the first completion', async () => {
    expect(await loadMonthHistory(stores.database, '2027-01')).toEqual({
      completions: [],
      hasHistory: false,
    });
  });

  it('has a history when only another month has a completion', async () => {
    await completeSession(stores, MORNING);

    expect(await loadMonthHistory(stores.database, '2027-02')).toEqual({
      completions: [],
      hasHistory: true,
    });
  });

  it('lists morning before evening, each with its version and time', async () => {
    await completeSession(stores, { ...EVENING, version: 'full' });
    stores.services.clock.setNow('2027-01-10T08:30');
    await completeSession(stores, MORNING);

    expect((await loadMonthHistory(stores.database, '2027-01')).completions).toEqual([
      { ...MORNING, completedAt: '2027-01-10T00:30:00.000Z' },
      { ...EVENING, version: 'full', completedAt: '2027-01-09T23:00:00.000Z' },
    ]);
  });

  it('reads only the rows of the requested month', async () => {
    await completeBothSessions(stores, ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']);
    stores.memoryDatabase.queries.length = 0;

    await loadMonthHistory(stores.database, '2027-01');

    const readDates = stores.memoryDatabase.queries
      .flatMap(({ sql, params }) => stores.memoryDatabase.runSql<{ date?: string }>(sql, params))
      .flatMap(row => row.date ?? []);
    expect(readDates).toEqual(['2027-01-01', '2027-01-01', '2027-01-31', '2027-01-31']);
  });
});

describe('loadAchievements', () => {
  const UNLOCKED = { unlockedAt: '2027-01-09T23:00:00.000Z' };

  it.each([
    ['first-session', 1],
    ['sessions-10', 10],
    ['sessions-50', 50],
    ['sessions-100', 100],
  ])('unlocks %s with completion number %i', async (id, threshold) => {
    for (const date of listDates('2026-01-01', threshold - 1)) {
      await completeSession(stores, { ...MORNING, date });
    }
    expect(await loadAchievement(id)).toMatchObject({ unlockedAt: null, progress: threshold - 1 });

    await completeSession(stores, MORNING);

    expect(await loadAchievement(id)).toMatchObject({ ...UNLOCKED, progress: threshold });
  });

  it.each([
    ['streak-7', '2027-01-04', 6],
    ['streak-30', '2026-12-12', 29],
  ])('unlocks %s with the second session of its last day', async (id, firstDate, dayCount) => {
    await completeBothSessions(stores, listDates(firstDate, dayCount));
    await completeSession(stores, MORNING);
    expect(await loadAchievement(id)).toMatchObject({ unlockedAt: null, progress: dayCount });

    await completeSession(stores, EVENING);

    expect(await loadAchievement(id)).toMatchObject(UNLOCKED);
  });

  it('unlocks both-sessions with the second session of a date', async () => {
    await completeSession(stores, MORNING);
    expect(await loadAchievement('both-sessions')).toMatchObject({ unlockedAt: null, progress: 1 });

    await completeSession(stores, EVENING);

    expect(await loadAchievement('both-sessions')).toMatchObject(UNLOCKED);
  });

  it('keeps both-sessions locked after sessions on different dates', async () => {
    await completeSession(stores, { ...EVENING, date: '2027-01-09' });
    await completeSession(stores, MORNING);

    expect(await loadAchievement('both-sessions')).toMatchObject({ unlockedAt: null });
  });

  it('keeps a streak badge after the streak ends', async () => {
    await completeBothSessions(stores, listDates('2026-12-01', 7));

    expect(await loadAchievement('streak-7')).toMatchObject({ ...UNLOCKED, progress: 0 });
  });

  it('keeps the first unlock time after later completions', async () => {
    await completeSession(stores, MORNING);
    stores.services.clock.setNow('2027-01-10T19:00');

    await completeSession(stores, EVENING);

    expect(await loadAchievement('first-session')).toMatchObject(UNLOCKED);
  });
});
