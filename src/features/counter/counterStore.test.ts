import { runUntilSettled, startStores, type TestStores } from '../../../test/startStores';
import { resumeApp } from '../../app/startApp';

const WIDGET_INCREMENT = 'UPDATE counter SET count = count + 1';

let stores: TestStores;

beforeEach(async () => {
  stores = await startStores();
});

function getCounter() {
  return stores.counterStore.getState();
}

async function seedCounter(assignments: string) {
  stores.memoryDatabase.runSql(`UPDATE counter SET ${assignments}`);
  await getCounter().refreshCounter();
}

function tapCounter(tapCount: number) {
  return Promise.all(Array.from({ length: tapCount }, getCounter().incrementCount));
}

describe('tap', () => {
  it('counts each of two overlapping taps', async () => {
    await tapCounter(2);

    expect(getCounter().count).toBe(2);
  });

  it('takes one transaction', async () => {
    stores.memoryDatabase.transactions.length = 0;

    await tapCounter(1);

    expect(stores.memoryDatabase.transactions).toHaveLength(1);
  });

  it('ends a round at the target', async () => {
    await getCounter().setTarget(33);

    await tapCounter(33);

    expect(getCounter()).toMatchObject({ count: 0, rounds: 1 });
  });

  it('stays at 999,999', async () => {
    await seedCounter('count = 999998');

    expect(await tapCounter(2)).toEqual([true, true]);
    expect(getCounter().count).toBe(999_999);
  });

  it('is kept after a restart', async () => {
    await tapCounter(5);

    stores = await startStores({ database: stores.memoryDatabase });

    expect(getCounter().count).toBe(5);
  });
});

describe('failed tap', () => {
  beforeEach(async () => {
    await seedCounter('count = 4');
    stores.memoryDatabase.writeFaults = ['diskFull', 'diskFull'];
    await tapCounter(1);
  });

  it('keeps the old count', () => {
    expect(getCounter().count).toBe(4);
  });

  it('shows a notice with the cause', () => {
    expect(stores.noticeStore.getState().notice).toEqual({
      message: 'tapNotSaved',
      isDiskFull: true,
    });
  });

  it('removes the notice after 5 seconds', () => {
    jest.advanceTimersByTime(5000);

    expect(stores.noticeStore.getState().notice).toBeNull();
  });

  it('does not affect the next tap', async () => {
    await tapCounter(1);

    expect(getCounter().count).toBe(5);
  });
});

describe('undo', () => {
  it.each([
    ['subtracts one', 'count = 5, rounds = 2, target = 33', { count: 4, rounds: 2 }],
    ['reopens the finished round at 0', 'rounds = 2, target = 33', { count: 32, rounds: 1 }],
    ['takes back a round with a target of 1', 'rounds = 2, target = 1', { count: 0, rounds: 1 }],
    ['does nothing at 0 without a round', 'target = 33', { count: 0, rounds: 0 }],
    ['does nothing at 0 without a target', 'rounds = 2', { count: 0, rounds: 2 }],
  ])('%s', async (_name, assignments, expected) => {
    await seedCounter(assignments);

    expect(await getCounter().undoCount()).toBe(true);
    expect(getCounter()).toMatchObject(expected);
  });
});

describe('target', () => {
  it.each([
    [33, { count: 17, rounds: 2 }],
    [50, { count: 0, rounds: 2 }],
    [10, { count: 0, rounds: 6 }],
    [51, { count: 50, rounds: 1 }],
    [null, { count: 50, rounds: 1 }],
  ])('of %s turns a count of 50 and one round into %j', async (target, expected) => {
    await seedCounter('count = 50, rounds = 1, target = 100');

    await getCounter().setTarget(target);

    expect(getCounter()).toMatchObject({ ...expected, target });
  });

  it.each([0, 10_000])('of %i is refused and the stored one is kept', async target => {
    await seedCounter('target = 33');

    expect(await getCounter().setTarget(target)).toBe(false);
    expect(getCounter().target).toBe(33);
  });

  it('is kept by a reset, which clears the count and the rounds', async () => {
    await seedCounter('count = 5, rounds = 2, target = 33');

    await getCounter().resetCount();

    expect(getCounter()).toMatchObject({ count: 0, rounds: 0, target: 33 });
  });
});

describe('vibration', () => {
  it('is long for the tap that ends a round, before any tap is saved', async () => {
    await getCounter().setTarget(3);

    tapCounter(2);
    expect(stores.services.vibration.vibrateLong).not.toHaveBeenCalled();
    tapCounter(1);
    expect(stores.services.vibration.vibrateLong).toHaveBeenCalledTimes(1);
    expect(stores.services.vibration.vibrateShort).toHaveBeenCalledTimes(2);
  });

  it("is switched off by the counter's flag", async () => {
    await getCounter().setVibration('vibrate', false);

    await tapCounter(1);

    expect(stores.services.vibration.vibrateShort).not.toHaveBeenCalled();
  });

  it("ignores the reader's flag and the widget's flag", async () => {
    await stores.settingsStore.getState().updateSettings({ vibrate: false });
    await getCounter().setVibration('widgetVibrate', false);

    await tapCounter(1);

    expect(stores.services.vibration.vibrateShort).toHaveBeenCalledTimes(1);
  });

  it('is skipped without a vibrator', async () => {
    stores = await startStores({ hasVibrator: false });

    await tapCounter(1);

    expect(stores.services.vibration.vibrateShort).not.toHaveBeenCalled();
  });
});

describe('widget', () => {
  it('is refreshed after a tap', async () => {
    await tapCounter(1);

    expect(stores.services.widgets.refresh).toHaveBeenCalledTimes(1);
  });

  it('has its taps shown on return to the foreground', async () => {
    stores.memoryDatabase.runSql(WIDGET_INCREMENT);

    await resumeApp(stores);

    expect(getCounter().count).toBe(1);
  });
});

describe('1,000 taps at 20 per second, with writes delayed by 100 ms', () => {
  async function tapRepeatedly(onTap: (tapCount: number) => void = () => {}) {
    stores.memoryDatabase.writeDelayMs = 100;
    for (let tapCount = 1; tapCount <= 1000; tapCount += 1) {
      getCounter().incrementCount();
      onTap(tapCount);
      await jest.advanceTimersByTimeAsync(50);
    }
    await runUntilSettled(getCounter().refreshCounter());
  }

  it('save exactly 1,000', async () => {
    await tapRepeatedly();

    expect(stores.memoryDatabase.runSql('SELECT count FROM counter')).toEqual([{ count: 1000 }]);
  });

  it('are displayed at most two writes (four taps) late', async () => {
    const unpublishedTapCounts: number[] = [];

    await tapRepeatedly(tapCount => unpublishedTapCounts.push(tapCount - getCounter().count));

    expect(Math.max(...unpublishedTapCounts)).toBeLessThanOrEqual(4);
  });

  it('keep the 100 increments of a second writer', async () => {
    await tapRepeatedly(tapCount => {
      if (tapCount % 10 === 0) {
        stores.memoryDatabase.runSql(WIDGET_INCREMENT);
      }
    });

    expect(getCounter().count).toBe(1100);
  });
});
