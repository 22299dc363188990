import { MORNING, runUntilSettled, startStores, type TestStores } from '../../../test/startStores';
import { getCount } from './progress';
import { loadRecitation, type Recitation } from './recitation';

let stores: TestStores;
let recitation: Recitation;

beforeEach(async () => {
  stores = await startStores();
  await openReader();
});

/** The items have targets of 1, 3, 2 and 2. */
async function openReader() {
  recitation = await loadRecitation(stores, { ...MORNING, version: 'full' });
}

function getReader() {
  return recitation.readerStore.getState();
}

function getCounts() {
  return recitation.items.map(item => getCount(item, recitation.countStore.getState().counts));
}

function tapItem(index: number) {
  return getReader().countItem(recitation.items[index]);
}

/** Also waits for the scroll that follows each item. */
async function finishItems(...indexes: number[]) {
  for (const index of indexes) {
    await getReader().markItemDone(recitation.items[index]);
    await jest.advanceTimersByTimeAsync(400);
  }
}

it('opens at the first unfinished item', async () => {
  await finishItems(0, 1, 3);

  await openReader();

  expect(getReader().activeIndex).toBe(2);
});

describe('card tap', () => {
  it('does not scroll before the target', async () => {
    await tapItem(1);

    expect(getReader().scrollRequest).toBeNull();
  });

  it('counts fast taps up to the target and no further', async () => {
    await Promise.all([1, 1, 1, 1, 1].map(tapItem));

    expect(getCounts()).toEqual([0, 3, 0, 0]);
  });

  it('writes nothing for a finished item', async () => {
    await finishItems(0);
    stores.memoryDatabase.transactions.length = 0;

    await tapItem(0);

    expect(stores.memoryDatabase.transactions).toEqual([]);
  });

  it('scrolls to the next unfinished item at the target', async () => {
    await finishItems(1);

    await tapItem(0);

    expect(getReader().scrollRequest).toEqual({ index: 2 });
  });

  it('returns to the first skipped item after the last one', async () => {
    await finishItems(0, 3);

    expect(getReader().scrollRequest).toEqual({ index: 1 });
  });
});

describe('after a target tap', () => {
  it('ignores taps while it is being saved', async () => {
    await Promise.all([tapItem(0), tapItem(1)]);

    expect(getCounts()).toEqual([1, 0, 0, 0]);
  });

  it.each([
    [399, 0],
    [400, 1],
  ])('a press of the count button at %i ms adds %i to the next item', async (delayMs, expected) => {
    await tapItem(0);
    await jest.advanceTimersByTimeAsync(delayMs);

    await getReader().pressCountButton();

    expect(getCounts()).toEqual([1, expected, 0, 0]);
  });

  it('neither scrolls nor suspends counting if the tap was not saved', async () => {
    stores.memoryDatabase.writeFaults = ['error', 'error'];
    await tapItem(0);
    await jest.advanceTimersByTimeAsync(0);

    await tapItem(1);

    expect(getReader().scrollRequest).toBeNull();
    expect(getCounts()).toEqual([0, 1, 0, 0]);
  });
});

describe('count button', () => {
  it('counts the item that was last tapped', async () => {
    await tapItem(1);

    await getReader().pressCountButton();

    expect(getCounts()).toEqual([0, 2, 0, 0]);
  });

  it('counts the topmost visible unfinished item after a manual scroll', async () => {
    await finishItems(1);
    getReader().setVisibleRange(1, 3);

    await getReader().pressCountButton();

    expect(getCounts()).toEqual([0, 3, 1, 0]);
  });

  it('scrolls and counts nothing if no unfinished item is visible', async () => {
    await finishItems(3, 1, 0);
    getReader().setVisibleRange(0, 1);
    const previousRequest = getReader().scrollRequest;

    await getReader().pressCountButton();

    expect(getReader().scrollRequest).toEqual({ index: 2 });
    expect(getReader().scrollRequest).not.toBe(previousRequest);
    expect(getCounts()).toEqual([1, 3, 0, 2]);
  });
});

describe('undo', () => {
  it('takes back the last count', async () => {
    await tapItem(1);
    await tapItem(2);

    await getReader().undoLastCount();

    expect(getCounts()).toEqual([0, 1, 0, 0]);
  });

  it('returns to the item that the last count finished', async () => {
    await tapItem(0);

    await getReader().undoLastCount();

    expect(getReader()).toMatchObject({ activeIndex: 0, scrollRequest: { index: 0 } });
  });

  it('restores the count that an item had before it was marked as done', async () => {
    await tapItem(1);
    await finishItems(1);

    await getReader().undoLastCount();

    expect(getCounts()).toEqual([0, 1, 0, 0]);
  });

  it('is unavailable after a failed tap', async () => {
    stores.memoryDatabase.writeFaults = ['error', 'error'];

    await tapItem(1);

    expect(getReader().canUndo).toBe(false);
  });

  it('can be repeated after it fails', async () => {
    await tapItem(1);
    stores.memoryDatabase.writeFaults = ['error', 'error'];
    await getReader().undoLastCount();

    await getReader().undoLastCount();

    expect(getCounts()).toEqual([0, 0, 0, 0]);
  });

  it('takes back a tap that is still being saved', async () => {
    await tapItem(1);
    stores.memoryDatabase.writeDelayMs = 100;
    tapItem(1);

    await runUntilSettled(getReader().undoLastCount());

    expect(getCounts()).toEqual([0, 1, 0, 0]);
  });

  it('keeps the saved count when the pending tap that it takes back fails', async () => {
    await tapItem(1);
    stores.memoryDatabase.writeFaults = ['noResponse', 'noResponse'];
    tapItem(1);
    await jest.advanceTimersByTimeAsync(1000);

    await runUntilSettled(getReader().undoLastCount());

    expect(getCounts()).toEqual([0, 1, 0, 0]);
  });
});

describe('long-press actions', () => {
  beforeEach(async () => {
    await tapItem(2);
    await tapItem(1);
  });

  it('mark one item as done', async () => {
    await getReader().markItemDone(recitation.items[1]);

    expect(getCounts()).toEqual([0, 3, 1, 0]);
  });

  it('reset one item', async () => {
    await getReader().resetItem(recitation.items[1]);

    expect(getCounts()).toEqual([0, 0, 1, 0]);
  });

  it('remove the counts of a reset item from the undo history', async () => {
    await getReader().resetItem(recitation.items[1]);

    await getReader().undoLastCount();

    expect(getCounts()).toEqual([0, 0, 0, 0]);
  });

  it('reset the session and return to its first item', async () => {
    await getReader().resetSession();

    expect(getCounts()).toEqual([0, 0, 0, 0]);
    expect(getReader()).toMatchObject({ canUndo: false, scrollRequest: { index: 0 } });
  });
});

describe('completion sheet', () => {
  beforeEach(async () => {
    await finishItems(1, 2, 3);
    await tapItem(0);
  });

  it('appears 400 ms after the last tap', async () => {
    await jest.advanceTimersByTimeAsync(399);
    expect(getReader().isCompletionVisible).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(getReader().isCompletionVisible).toBe(true);
  });

  it('does not appear if the last tap is undone first', async () => {
    await getReader().undoLastCount();
    await jest.advanceTimersByTimeAsync(400);

    expect(getReader().isCompletionVisible).toBe(false);
  });
});

describe('vibration', () => {
  it("precedes the write, whatever the counter's flag", async () => {
    await stores.counterStore.getState().setVibration('vibrate', false);

    tapItem(1);

    expect(stores.services.vibration.vibrateShort).toHaveBeenCalledTimes(1);
  });

  it('is switched off by the setting', async () => {
    await stores.settingsStore.getState().updateSettings({ vibrate: false });

    await tapItem(1);

    expect(stores.services.vibration.vibrateShort).not.toHaveBeenCalled();
  });

  it('is skipped without a vibrator', async () => {
    stores = await startStores({ hasVibrator: false });
    await openReader();

    await tapItem(1);

    expect(stores.services.vibration.vibrateShort).not.toHaveBeenCalled();
  });
});
