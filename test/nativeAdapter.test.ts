import { resumeApp, runDeferredStartup, startApp } from '../src/app/startApp';
import { commitOnce } from '../src/database/commitOnce';
import type { DatabaseConnection } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { loadAchievements, loadMonthHistory } from '../src/features/history/historyQueries';
import type { PrayerLocation } from '../src/features/prayerTimes/prayerSetup';
import { resetAllProgress } from '../src/features/settings/resetAllProgress';
import type { Stores } from '../src/features/stores';
import { listDates } from '../src/features/time/dates';
import { nativeDatabase } from '../src/services/native/nativeDatabase';
import { completeBothSessions, completeSession } from './completeSessions';
import { createFakeServices, type FakeServices } from './fakeServices';
import { installFakeSqliteNativeModule } from './fakeSqliteNativeModule';
import { MORNING } from './startStores';

const LONDON: PrayerLocation = {
  name: 'London',
  coordinates: { latitude: 51.509, longitude: -0.126 },
  source: 'manual',
  method: 'muslimWorldLeague',
  zone: null,
};

/** Runs every repository statement, and returns the state before and after Reset all. */
async function runScenario(stores: Stores, clock: FakeServices['clock']) {
  const { counterStore, database, noticeStore, prayerStore, settingsStore, todayStore } = stores;
  const notices: unknown[] = [];
  noticeStore.subscribe(({ notice }) => notice && notices.push(notice.message));

  async function readState() {
    await resumeApp(stores);
    const state = {
      stores: [counterStore, prayerStore, settingsStore, todayStore].map(store => store.getState()),
      month: await loadMonthHistory(database, '2027-01'),
      achievements: await loadAchievements(database, '2027-01-11'),
      cache: await database.read(query => query({ sql: 'SELECT * FROM prayer_times' })),
      progress: await database.read(query => query({ sql: 'SELECT * FROM item_progress' })),
    };
    // Removes the stores' actions, which differ by identity.
    return JSON.parse(JSON.stringify(state));
  }

  await completeBothSessions(stores, listDates('2027-01-04', 7));
  await runDeferredStartup(stores);
  const { readerStore } = await completeSession(stores, { ...MORNING, date: '2027-01-11' });
  await readerStore.getState().undoLastCount();
  const { countStore } = await completeSession(stores, { ...MORNING, version: 'full' });
  await countStore.getState().clearCounts();

  const counter = counterStore.getState();
  await counter.setTarget(3);
  await Promise.all(Array.from({ length: 6 }, counter.incrementCount));
  await counter.undoCount();
  await counter.setVibration('vibrate', false);
  await counter.setVibration('widgetVibrate', false);

  await settingsStore.getState().updateSettings({ arabicSize: 36 });
  await prayerStore.getState().setLocation(LONDON);
  clock.setNow('2027-01-11T07:00');

  const beforeReset = await readState();
  await resetAllProgress(stores);
  return { beforeReset, afterReset: await readState(), notices };
}

// The library captures the real `setImmediate` on import, so fake time must follow real time.
jest.useFakeTimers({ advanceTimers: 1 });

afterEach(() => nativeDatabase.archive());

it("gives the same results under Android's binding rules as on the in-memory database", async () => {
  const nativeModule = await installFakeSqliteNativeModule();
  const nativeServices = { ...(await createFakeServices()), database: nativeDatabase };
  const memoryServices = await createFakeServices();
  // The first attempt at a tap fails, so that the retry runs through the adapter too.
  nativeModule.failNextStatement({ pattern: /count = count \+ 1/, message: 'disk I/O error' });

  const nativeStores = await startApp(nativeServices, jest.fn());
  const actual = await runScenario(nativeStores, nativeServices.clock);
  const memoryStores = await startApp(memoryServices, jest.fn());
  const expected = await runScenario(memoryStores, memoryServices.clock);

  expect(actual).toEqual(expected);
  expect(actual.notices).toEqual(['progressReset']);
  expect(actual.beforeReset.stores).toMatchObject([
    { count: 2, rounds: 1 },
    { location: LONDON },
    { arabicSize: 36 },
    { summary: { streak: 7 } },
  ]);
});

it('recognizes a commit whose response was lost', async () => {
  await installFakeSqliteNativeModule();
  const connection = await nativeDatabase.open();
  await migrateDatabase(connection);
  const lossyConnection: DatabaseConnection = {
    ...connection,
    async executeBatch(statements) {
      await connection.executeBatch(statements);
      throw new Error('The response was lost');
    },
  };

  await commitOnce(lossyConnection, [{ sql: 'UPDATE counter SET count = count + 1' }], jest.fn());

  expect(await connection.query({ sql: 'SELECT count FROM counter' })).toEqual([{ count: 1 }]);
});
