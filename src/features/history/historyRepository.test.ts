import fc from 'fast-check';

import { completeBothSessions, completeSession } from '../../../test/completeSessions';
import { MORNING, startStores, type TestStores } from '../../../test/startStores';
import { setTimeZone } from '../../../test/timeZone';
import { SESSIONS } from '../../data/types';
import { listDates } from '../time/dates';
import { buildHistoryReset, readMetrics } from './historyRepository';

let stores: TestStores;

beforeEach(async () => {
  stores = await startStores();
});

async function readStreak(today: string) {
  return (await stores.database.read(query => readMetrics(query, today))).streak;
}

describe('streak', () => {
  it.each([
    ['ends today', '2027-01-10', 3],
    ['ends yesterday', '2027-01-11', 3],
    ['ended two days ago', '2027-01-12', 0],
    ['continues past a clock that was set back', '2027-01-09', 2],
  ])('of three days that %s is, on %s, %i', async (_name, today, expected) => {
    await completeBothSessions(stores, ['2027-01-08', '2027-01-09', '2027-01-10']);

    expect(await readStreak(today)).toBe(expected);
  });

  it('is interrupted by a date with one session', async () => {
    await completeBothSessions(stores, ['2027-01-09', '2027-01-11']);
    await completeSession(stores, MORNING);

    expect(await readStreak('2027-01-11')).toBe(1);
  });

  it('continues across a daylight-saving change', async () => {
    setTimeZone('Europe/London');
    await completeBothSessions(stores, ['2027-03-27', '2027-03-28']);

    expect(await readStreak('2027-03-29')).toBe(2);
  });

  it('equals a day-by-day count for completions inserted in any order', async () => {
    const dates = listDates('2028-02-24', 10);
    const sessions = dates.flatMap(date => SESSIONS.map(session => ({ date, session })));

    function countStreak(completions: typeof sessions, todayIndex: number) {
      const isComplete = (index: number) =>
        completions.filter(({ date }) => date === dates[index]).length === 2;
      const lastIndex = isComplete(todayIndex) ? todayIndex : todayIndex - 1;
      let dayCount = 0;
      while (isComplete(lastIndex - dayCount)) {
        dayCount += 1;
      }
      return dayCount;
    }

    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(sessions, { minLength: 10 }), async completions => {
        await stores.database.write([
          ...buildHistoryReset(),
          ...completions.map(({ date, session }) => ({
            sql: "INSERT INTO session_completions VALUES (?1, ?2, 'short', '')",
            params: [date, session],
          })),
        ]);

        expect(await Promise.all(dates.map(readStreak))).toEqual(
          dates.map((_, index) => countStreak(completions, index)),
        );
      }),
      { seed: 1 },
    );
  });
});
