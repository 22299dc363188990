import {
  changeTime,
  runUntilSettled,
  startStores,
  type TestStores,
} from '../../../test/startStores';
import { setTimeZone } from '../../../test/timeZone';
import { resumeApp, runDeferredStartup } from '../../app/startApp';
import { changeMethod, type PrayerLocation } from './prayerSetup';
import { NO_ADJUSTMENTS, type PrayerTimesRow } from './types';

const KUALA_LUMPUR: PrayerLocation = {
  name: 'Kuala Lumpur',
  coordinates: { latitude: 3.139, longitude: 101.687 },
  source: 'manual',
  method: 'jakim',
  zone: 'WLY01',
};

const TROMSO: PrayerLocation = {
  name: 'Tromsø',
  coordinates: { latitude: 69.65, longitude: 18.96 },
  source: 'manual',
  method: 'muslimWorldLeague',
  zone: null,
};

let stores: TestStores;

beforeEach(async () => {
  stores = await startStores();
});

function getPrayerState() {
  return stores.prayerStore.getState();
}

function setLocation(location: PrayerLocation | null) {
  return runUntilSettled(getPrayerState().setLocation(location));
}

function readCache() {
  return stores.memoryDatabase.runSql<PrayerTimesRow>('SELECT * FROM prayer_times ORDER BY date');
}

function listInsertedDates() {
  return stores.memoryDatabase.transactions
    .flat()
    .filter(({ sql }) => sql.startsWith('INSERT INTO prayer_times'))
    .map(({ params }) => params?.[0]);
}

describe('without a location', () => {
  it('caches no time', async () => {
    await runUntilSettled(runDeferredStartup(stores));

    expect(readCache()).toEqual([]);
  });

  it('makes no location request at start-up', async () => {
    await runUntilSettled(runDeferredStartup(stores));

    expect(stores.services.location.hasPermission).not.toHaveBeenCalled();
    expect(stores.services.location.requestCoordinates).not.toHaveBeenCalled();
  });
});

describe('with a manual location', () => {
  beforeEach(async () => {
    await setLocation(KUALA_LUMPUR);
    stores.memoryDatabase.transactions.length = 0;
  });

  it('caches 400 days and the two before them', () => {
    expect(readCache()).toHaveLength(402);
    expect([readCache()[0].date, readCache()[401].date]).toEqual(['2027-01-08', '2028-02-13']);
  });

  it('refreshes the widgets', () => {
    expect(stores.services.widgets.refresh).toHaveBeenCalledTimes(1);
  });

  it('keeps it after a restart with the permission denied', async () => {
    stores = await startStores({ database: stores.memoryDatabase });

    await runUntilSettled(runDeferredStartup(stores));

    expect(getPrayerState().location).toEqual(KUALA_LUMPUR);
  });

  it('writes nothing on a return to the foreground on the same date', async () => {
    await runUntilSettled(resumeApp(stores));

    expect(stores.memoryDatabase.transactions).toEqual([]);
  });

  it('adds only the missing days on a return to the foreground', async () => {
    stores.services.clock.setNow('2027-01-12T07:00');

    await runUntilSettled(resumeApp(stores));

    expect(listInsertedDates()).toEqual(['2028-02-14', '2028-02-15']);
  });

  it('adds one day and removes the oldest at midnight', async () => {
    await changeTime(stores, '2027-01-11T00:00');
    await jest.runAllTimersAsync();

    expect(listInsertedDates()).toEqual(['2028-02-14']);
    expect(readCache()[0].date).toBe('2027-01-09');
  });

  it('caches the same instants in another device time zone', async () => {
    const cache = readCache();
    setTimeZone('America/Los_Angeles');

    await setLocation(KUALA_LUMPUR);

    expect(readCache()).toEqual(cache);
  });

  it.each([
    ['location', TROMSO],
    ['method', changeMethod(KUALA_LUMPUR, 'singapore')],
  ])('replaces every row in one transaction when the %s changes', async (_name, location) => {
    const cache = readCache();

    await setLocation(location);

    expect(readCache().map((row, index) => row.fajr === cache[index].fajr)).toEqual(
      Array(402).fill(false),
    );
    expect(stores.memoryDatabase.transactions).toHaveLength(1);
  });

  it('applies an adjustment to the cache', async () => {
    const [row] = readCache();

    await runUntilSettled(
      getPrayerState().setPreferences({ adjustments: { ...NO_ADJUSTMENTS, dhuhr: 2 } }),
    );

    expect(readCache()[0]).toEqual({ ...row, dhuhr: row.dhuhr + 120_000 });
  });

  it('keeps both of two overlapping changes', async () => {
    getPrayerState().setPreferences({ asrRule: 'hanafi' });

    await setLocation(TROMSO);

    expect(getPrayerState()).toMatchObject({
      location: TROMSO,
      preferences: { asrRule: 'hanafi' },
    });
  });

  it('keeps the location and its cache when a change is not saved', async () => {
    const cache = readCache();
    stores.memoryDatabase.persistentWriteFault = 'diskFull';

    expect(await setLocation(TROMSO)).toBe(false);
    expect(getPrayerState().location).toEqual(KUALA_LUMPUR);
    expect(readCache()).toEqual(cache);
  });

  it('clears the cache when it is removed', async () => {
    await setLocation(null);

    expect(getPrayerState().location).toBeNull();
    expect(readCache()).toEqual([]);
  });

  it.each(["method = 'unknown'", "zone = 'XXX99'"])(
    'suggests the method again for %s',
    async assignment => {
      stores.memoryDatabase.runSql(`UPDATE prayer_location SET ${assignment}`);

      stores = await startStores({ database: stores.memoryDatabase });

      expect(getPrayerState().location).toEqual(KUALA_LUMPUR);
    },
  );
});

describe('with a device location', () => {
  beforeEach(() => setLocation({ ...KUALA_LUMPUR, source: 'device' }));

  it('keeps it while the permission is granted', async () => {
    stores.services.location.hasPermission.mockResolvedValue(true);

    await runUntilSettled(resumeApp(stores));

    expect(getPrayerState().location?.source).toBe('device');
  });

  it('clears it and the cache once the permission is withdrawn', async () => {
    await runUntilSettled(resumeApp(stores));

    expect(getPrayerState().location).toBeNull();
    expect(readCache()).toEqual([]);
  });

  it("then offers the town, without the device's coordinates", async () => {
    await runUntilSettled(resumeApp(stores));

    const { suggestedLocation } = getPrayerState();
    expect(suggestedLocation).toMatchObject({
      name: 'Kuala Lumpur',
      source: 'manual',
      zone: 'WLY01',
    });
    expect(suggestedLocation?.coordinates).not.toEqual(KUALA_LUMPUR.coordinates);
  });

  it('removes the offer once it is accepted', async () => {
    await runUntilSettled(resumeApp(stores));

    await setLocation(getPrayerState().suggestedLocation);

    expect(getPrayerState()).toMatchObject({
      location: { name: 'Kuala Lumpur' },
      suggestedLocation: null,
    });
  });
});

it('caches NULL for a time that does not exist', async () => {
  await setLocation(TROMSO);

  expect(readCache().find(row => row.date === '2027-06-21')?.maghrib).toBeNull();
});

it('supplies a zone when the method changes to JAKIM', () => {
  const location = { ...KUALA_LUMPUR, method: 'singapore' as const, zone: null };

  expect(changeMethod(location, 'jakim')).toEqual(KUALA_LUMPUR);
});
