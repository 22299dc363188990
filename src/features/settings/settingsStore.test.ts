import { startStores, type TestStores } from '../../../test/startStores';

let stores: TestStores;

beforeEach(async () => {
  stores = await startStores();
});

function getSettings() {
  return stores.settingsStore.getState();
}

it('keeps changes after a restart', async () => {
  await getSettings().updateSettings({ lang: 'ms', arabicSize: 36, translit: false });

  stores = await startStores({ database: stores.memoryDatabase });

  expect(getSettings()).toMatchObject({ lang: 'ms', arabicSize: 36, translit: false });
});

it('keeps the old value and shows a notice when a change is not saved', async () => {
  stores.memoryDatabase.persistentWriteFault = 'error';

  await getSettings().updateSettings({ theme: 'dark' });

  expect(getSettings().theme).toBe('system');
  expect(stores.noticeStore.getState().notice?.message).toBe('changeNotSaved');
});

it.each([
  [{ lang: 'ms' }, 1],
  [{ arabicSize: 36 }, 0],
] as const)('after the change %j refreshes the widgets %i times', async (changes, callCount) => {
  await getSettings().updateSettings(changes);

  expect(stores.services.widgets.refresh).toHaveBeenCalledTimes(callCount);
});

it('saves ordered boundaries', async () => {
  const boundaries = { morningStart: '16:00', eveningStart: '16:01' };

  expect(await getSettings().updateBoundaries(boundaries)).toBe('saved');
  expect(getSettings()).toMatchObject(boundaries);
});

it.each(['15:00', '15:01'])(
  'saves nothing for a morning at %s and an evening at 15:00',
  async morningStart => {
    const result = await getSettings().updateBoundaries({ morningStart, eveningStart: '15:00' });

    expect(result).toBe('outOfOrder');
    expect(stores.memoryDatabase.runSql('SELECT * FROM settings')).toEqual([]);
  },
);
