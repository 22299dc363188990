import { completeSession } from '../../../test/completeSessions';
import {
  changeTime,
  EVENING,
  MORNING,
  runUntilSettled,
  startStores,
  type TestStores,
} from '../../../test/startStores';
import { loadRecitation, type Recitation } from './recitation';

let stores: TestStores;
let recitation: Recitation;

// The items have targets of 1, 3 and 2.
beforeEach(async () => {
  stores = await startStores();
  recitation = await loadRecitation(stores, MORNING);
});

function changeCount(itemIndex: number, delta: number) {
  return recitation.countStore.getState().changeCount(recitation.items[itemIndex], delta);
}

function getCounts() {
  return recitation.countStore.getState().counts;
}

function readCompletions() {
  return stores.memoryDatabase.runSql('SELECT date, session, version FROM session_completions');
}

function readUnlockedIds() {
  return stores.memoryDatabase.runSql('SELECT id FROM unlocked_achievements');
}

describe('counts', () => {
  it.each([
    [4, 3],
    [-1, 0],
  ])('clamp a change of %i to %i', async (delta, expected) => {
    await changeCount(1, delta);

    expect(getCounts()).toEqual({ 'morning-second': expected });
  });

  it('exclude a tap that is not saved yet', async () => {
    stores.memoryDatabase.writeDelayMs = 100;

    changeCount(1, 1);
    await jest.advanceTimersByTimeAsync(99);

    expect(getCounts()).toEqual({});
  });

  it('are kept after a restart', async () => {
    await changeCount(1, 2);

    stores = await startStores({ database: stores.memoryDatabase });
    recitation = await loadRecitation(stores, MORNING);

    expect(getCounts()).toEqual({ 'morning-second': 2 });
  });

  it.each([{ ...MORNING, version: 'full' as const }, { ...MORNING, date: '2027-01-11' }, EVENING])(
    'are separate for $date $session $version',
    async key => {
      await changeCount(1, 2);

      recitation = await loadRecitation(stores, key);

      expect(getCounts()).toEqual({});
    },
  );

  it('stay unchanged after a failed tap, with a notice', async () => {
    await changeCount(1, 1);
    stores.memoryDatabase.writeFaults = ['error', 'error'];

    await changeCount(1, 1);

    expect(getCounts()).toEqual({ 'morning-second': 1 });
    expect(stores.noticeStore.getState().notice?.message).toBe('tapNotSaved');
  });

  it('of the other version are kept by a session reset', async () => {
    await changeCount(1, 2);
    const fullRecitation = await loadRecitation(stores, { ...MORNING, version: 'full' });

    await fullRecitation.countStore.getState().clearCounts();

    expect(stores.memoryDatabase.runSql('SELECT count FROM item_progress')).toEqual([{ count: 2 }]);
  });
});

describe('with one tap left', () => {
  beforeEach(async () => {
    await Promise.all([changeCount(0, 1), changeCount(1, 3), changeCount(2, 1)]);
    stores.memoryDatabase.transactions.length = 0;
  });

  it('has no completion', () => {
    expect(readCompletions()).toEqual([]);
  });

  it('saves the tap, the completion and the achievement in one transaction', async () => {
    await changeCount(2, 1);

    expect(stores.memoryDatabase.transactions).toHaveLength(1);
    expect(readCompletions()).toEqual([MORNING]);
    expect(readUnlockedIds()).toEqual([{ id: 'first-session' }]);
  });

  it('rolls back the tap and the completion if the achievement cannot be saved', async () => {
    stores.memoryDatabase.runSql(`CREATE TRIGGER fail_unlock BEFORE INSERT ON unlocked_achievements
      BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`);

    await changeCount(2, 1);

    expect(getCounts()['morning-last']).toBe(1);
    expect(readCompletions()).toEqual([]);
  });

  it('publishes the new achievement', async () => {
    await changeCount(2, 1);

    expect(recitation.countStore.getState().newAchievementIds).toEqual(['first-session']);
  });

  it('credits the completion to the opened session after a boundary passes', async () => {
    await changeTime(stores, '2027-01-11T16:00');

    await changeCount(2, 1);

    expect(readCompletions()).toEqual([MORNING]);
  });
});

it('records no completion when the tap before the last one fails', async () => {
  await Promise.all([changeCount(0, 1), changeCount(1, 3)]);
  stores.memoryDatabase.writeFaults = ['noResponse', 'error'];
  changeCount(2, 1);
  await jest.advanceTimersByTimeAsync(0);

  await runUntilSettled(changeCount(2, 1));

  expect(readCompletions()).toEqual([]);
});

describe('after a completion', () => {
  beforeEach(async () => {
    recitation = await completeSession(stores, MORNING);
  });

  it('keeps the completion and the achievement through a session reset', async () => {
    await recitation.countStore.getState().clearCounts();

    expect(readCompletions()).toEqual([MORNING]);
    expect(readUnlockedIds()).toEqual([{ id: 'first-session' }]);
  });

  it.each(['short', 'full'] as const)(
    'adds nothing for finishing the %s version',
    async version => {
      await recitation.countStore.getState().clearCounts();

      const { countStore } = await completeSession(stores, { ...MORNING, version });

      expect(readCompletions()).toEqual([MORNING]);
      expect(countStore.getState().newAchievementIds).toEqual([]);
    },
  );
});
