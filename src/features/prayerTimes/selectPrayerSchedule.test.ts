import { setTimeZone } from '../../../test/timeZone';
import { toDateKey } from '../time/dates';
import { listCacheDates } from './cacheDates';
import { calculatePrayerTimes } from './calculatePrayerTimes';
import { selectPrayerSchedule } from './selectPrayerSchedule';
import { NO_ADJUSTMENTS } from './types';

const KUALA_LUMPUR = { latitude: 3.139, longitude: 101.687 };
const CONFIGURATION = {
  method: 'muslimWorldLeague',
  zone: null,
  asrRule: 'standard',
  adjustments: NO_ADJUSTMENTS,
};

function createRow(date) {
  const parseTime = time => Date.parse(`${date}T${time}+08:00`);
  return {
    date,
    fajr: parseTime('06:15'),
    dhuhr: parseTime('13:28'),
    asr: parseTime('16:43'),
    maghrib: parseTime('19:29'),
    isha: parseTime('20:38'),
  };
}

const ROWS = ['2027-03-01', '2027-03-02', '2027-03-03'].map(createRow);

function selectFromFixedRows(localTime) {
  return selectPrayerSchedule(ROWS, Date.parse(`${localTime}+08:00`));
}

function selectFromNewCache(coordinates, isoTime) {
  const now = Date.parse(isoTime);
  const rows = listCacheDates(toDateKey(now)).map(date => ({
    date,
    ...calculatePrayerTimes(date, coordinates, CONFIGURATION),
  }));
  return selectPrayerSchedule(rows, now);
}

it("selects today's row and the earliest later prayer", () => {
  expect(selectFromFixedRows('2027-03-02T15:00')).toEqual({
    row: ROWS[1],
    nextPrayer: 'asr',
    nextPrayerTime: ROWS[1].asr,
    isTomorrow: false,
    minutesRemaining: 103,
  });
});

it('rounds the remaining time up', () => {
  expect(selectFromFixedRows('2027-03-02T16:42:59').minutesRemaining).toBe(1);
});

it('advances at the instant that a prayer begins', () => {
  expect(selectFromFixedRows('2027-03-02T16:43').nextPrayer).toBe('maghrib');
});

it("selects tomorrow's Fajr after Isha", () => {
  expect(selectFromFixedRows('2027-03-02T23:59:59')).toMatchObject({
    row: ROWS[2],
    nextPrayer: 'fajr',
    isTomorrow: true,
  });
});

it('stops marking Fajr as tomorrow at midnight', () => {
  expect(selectFromFixedRows('2027-03-03T00:00')).toMatchObject({
    row: ROWS[2],
    nextPrayer: 'fajr',
    isTomorrow: false,
  });
});

it('returns null after the last cached prayer', () => {
  expect(selectFromFixedRows('2027-03-03T21:00')).toBeNull();
});

it('returns null when the cache begins after today', () => {
  expect(selectFromFixedRows('2027-02-28T15:00')).toBeNull();
});

it('returns null for an empty cache', () => {
  expect(selectPrayerSchedule([], Date.parse('2027-03-02T15:00Z'))).toBeNull();
});

it('keeps an Isha that falls after midnight as the next prayer', () => {
  setTimeZone('Atlantic/Reykjavik');

  const schedule = selectFromNewCache(
    { latitude: 64.135, longitude: -21.895 },
    '2027-06-22T00:10Z',
  );

  expect(schedule).toMatchObject({
    row: { date: '2027-06-21' },
    nextPrayer: 'isha',
    isTomorrow: false,
    minutesRemaining: 18,
  });
});

it('skips the times that do not exist in Tromsø in June', () => {
  setTimeZone('Europe/Oslo');

  const schedule = selectFromNewCache(
    { latitude: 69.649, longitude: 18.955 },
    '2027-06-21T20:00+02:00',
  );

  expect(schedule).toMatchObject({ nextPrayer: 'dhuhr', isTomorrow: true });
});

it('selects the previous solar date as today in Apia', () => {
  setTimeZone('Pacific/Apia');

  const schedule = selectFromNewCache(
    { latitude: -13.833, longitude: -171.767 },
    '2027-01-15T12:00+13:00',
  );

  expect(schedule).toMatchObject({
    row: { date: '2027-01-14' },
    nextPrayer: 'dhuhr',
    isTomorrow: false,
    minutesRemaining: 37,
  });
});

it("selects today by the device's time zone when the location is in another", () => {
  setTimeZone('America/Los_Angeles');

  const schedule = selectFromNewCache(KUALA_LUMPUR, '2027-03-01T12:00-08:00');

  expect(schedule).toMatchObject({
    row: { date: '2027-03-02' },
    nextPrayer: 'fajr',
    isTomorrow: false,
  });
});
