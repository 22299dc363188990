import { completeBothSessions } from '../../../test/completeSessions';
import { runUntilSettled, startStores, type TestStores } from '../../../test/startStores';
import { resetAllProgress } from './resetAllProgress';

const PROGRESS_TABLES = [
  'item_progress',
  'session_completions',
  'streak_ranges',
  'unlocked_achievements',
];

let stores: TestStores;

beforeEach(async () => {
  stores = await startStores();
  await completeBothSessions(stores, ['2027-01-10']);
  await stores.settingsStore.getState().updateSettings({ lang: 'ms' });
  stores.memoryDatabase.runSql(
    'UPDATE counter SET count = 5, rounds = 2, target = 33, vibrate = 0, widget_vibrate = 0',
  );
  await stores.counterStore.getState().refreshCounter();
  await stores.todayStore.getState().refreshSummary();
  stores.memoryDatabase.transactions.length = 0;
});

function countProgressRows() {
  return PROGRESS_TABLES.map(
    table => stores.memoryDatabase.runSql(`SELECT * FROM ${table}`).length,
  );
}

it('clears progress, completions and achievements in one transaction', async () => {
  await resetAllProgress(stores);

  expect(countProgressRows()).toEqual([0, 0, 0, 0]);
  expect(stores.memoryDatabase.transactions).toHaveLength(1);
});

it('clears the counter and its target', async () => {
  await runUntilSettled(resetAllProgress(stores));

  expect(stores.counterStore.getState()).toMatchObject({ count: 0, rounds: 0, target: null });
});

it("updates Home's summary", async () => {
  await runUntilSettled(resetAllProgress(stores));

  expect(stores.todayStore.getState().summary.streak).toBe(0);
});

it('keeps the settings and both vibration flags', async () => {
  await resetAllProgress(stores);

  stores = await startStores({ database: stores.memoryDatabase });

  expect(stores.settingsStore.getState().lang).toBe('ms');
  expect(stores.counterStore.getState()).toMatchObject({ vibrate: false, widgetVibrate: false });
});

it('shows a confirmation', async () => {
  await resetAllProgress(stores);

  expect(stores.noticeStore.getState().notice).toEqual({ message: 'progressReset' });
});

it('clears nothing if its last statement fails', async () => {
  stores.memoryDatabase.runSql(`CREATE TRIGGER fail_target BEFORE UPDATE OF target ON counter
    BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`);

  await resetAllProgress(stores);

  expect(countProgressRows()).toEqual([6, 2, 1, 2]);
  expect(stores.noticeStore.getState().notice?.message).toBe('changeNotSaved');
});

it('updates the stores when it commits after its timeout', async () => {
  stores.memoryDatabase.writeDelayMs = 10_000;

  resetAllProgress(stores);
  await jest.runAllTimersAsync();

  expect(stores.counterStore.getState().count).toBe(0);
  expect(stores.todayStore.getState().summary.streak).toBe(0);
});
