import fc from 'fast-check';

import { setTimeZone } from '../../../test/timeZone';
import { addDays, toTimeOfDay } from '../time/dates';
import { calculatePrayerTimes } from './calculatePrayerTimes';
import { ASR_RULES, METHOD_IDS, NO_ADJUSTMENTS, PRAYERS } from './types';

const KUALA_LUMPUR = { latitude: 3.139, longitude: 101.687 };
const TROMSO = { latitude: 69.649, longitude: 18.955 };
const LONDON = { latitude: 51.507, longitude: -0.128 };

function createConfiguration(overrides = {}) {
  return {
    method: 'muslimWorldLeague',
    zone: 'WLY01',
    asrRule: 'standard',
    adjustments: NO_ADJUSTMENTS,
    ...overrides,
  };
}

function calculateTimes(date, coordinates, overrides = {}) {
  return calculatePrayerTimes(date, coordinates, createConfiguration(overrides));
}

function formatTimes(times) {
  return PRAYERS.map(prayer => (times[prayer] === null ? null : toTimeOfDay(times[prayer])));
}

function listErrorMinutes(times, date, utcOffset, officialTimes) {
  return PRAYERS.map(
    (prayer, index) =>
      Math.abs(times[prayer] - Date.parse(`${date}T${officialTimes[index]}${utcOffset}`)) / 60_000,
  );
}

describe('official timetables', () => {
  it.each([
    ['WLY01', ['06:15', '13:28', '16:43', '19:29', '20:38']],
    ['KTN01', ['06:15', '13:26', '16:43', '19:25', '20:31']],
    ['PHG06', ['06:17', '13:28', '16:44', '19:34', '20:38']],
    ['SBH07', ['05:19', '12:30', '15:47', '18:30', '19:39']],
    ['SWK12', ['05:42', '12:55', '16:08', '18:56', '20:06']],
  ])('is within one minute of JAKIM in zone %s', (zone, officialTimes) => {
    const times = calculateTimes('2027-03-01', KUALA_LUMPUR, { method: 'jakim', zone });

    const errors = listErrorMinutes(times, '2027-03-01', '+08:00', officialTimes);
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });

  it('is within one minute of MUIS in Singapore', () => {
    const times = calculateTimes(
      '2020-01-01',
      { latitude: 1.3521, longitude: 103.8198 },
      { method: 'singapore' },
    );

    const errors = listErrorMinutes(times, '2020-01-01', '+08:00', [
      '05:44',
      '13:10',
      '16:34',
      '19:10',
      '20:25',
    ]);
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });

  it('is within one minute of Kemenag in Jakarta', () => {
    const times = calculateTimes(
      '2026-02-01',
      { latitude: -6.1751, longitude: 106.8272 },
      { method: 'kemenag' },
    );

    const errors = listErrorMinutes(times, '2026-02-01', '+07:00', [
      '04:36',
      '12:10',
      '15:29',
      '18:21',
      '19:33',
    ]);
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });
});

describe('configuration', () => {
  it('delays only Asr under the Hanafi rule', () => {
    const standard = calculateTimes('2027-03-01', KUALA_LUMPUR);

    const hanafi = calculateTimes('2027-03-01', KUALA_LUMPUR, { asrRule: 'hanafi' });

    expect(hanafi.asr).toBeGreaterThan(standard.asr + 45 * 60_000);
    expect({ ...hanafi, asr: standard.asr }).toEqual(standard);
  });

  it('adds each adjustment to its own prayer', () => {
    const base = calculateTimes('2027-03-01', KUALA_LUMPUR, { method: 'jakim' });
    const adjustments = { fajr: -30, dhuhr: 1, asr: 0, maghrib: 3, isha: 30 };

    const adjusted = calculateTimes('2027-03-01', KUALA_LUMPUR, { method: 'jakim', adjustments });

    expect(PRAYERS.map(prayer => (adjusted[prayer] - base[prayer]) / 60_000)).toEqual([
      -30, 1, 0, 3, 30,
    ]);
  });

  it('keeps Isha one minute after Maghrib when the adjustments would reverse them', () => {
    const adjustments = { ...NO_ADJUSTMENTS, maghrib: 30, isha: -30 };

    const times = calculateTimes('2027-03-01', KUALA_LUMPUR, { method: 'tehran', adjustments });

    expect(times.isha - times.maghrib).toBe(60_000);
  });

  it.each([
    ['date', 'tomorrow', KUALA_LUMPUR, {}],
    ['coordinates', '2027-03-01', { latitude: NaN, longitude: 0 }, {}],
    ['coordinates', '2027-03-01', { latitude: 0, longitude: 400 }, {}],
    ['zone', '2027-03-01', KUALA_LUMPUR, { method: 'jakim', zone: null }],
    [
      'adjustments.asr',
      '2027-03-01',
      KUALA_LUMPUR,
      { adjustments: { ...NO_ADJUSTMENTS, asr: 31 } },
    ],
  ])('rejects an invalid value of %s', (parameterName, date, coordinates, overrides) => {
    expect(() => calculateTimes(date, coordinates, overrides)).toThrow(parameterName);
  });
});

describe('high latitudes', () => {
  it('has only Dhuhr and Asr during the polar day in Tromsø', () => {
    setTimeZone('Europe/Oslo');

    expect(formatTimes(calculateTimes('2027-06-21', TROMSO))).toEqual([
      null,
      '12:47',
      '17:58',
      null,
      null,
    ]);
  });

  it('has no Asr or Maghrib during the polar night in Tromsø', () => {
    setTimeZone('Europe/Oslo');

    expect(formatTimes(calculateTimes('2027-12-21', TROMSO))).toEqual([
      '06:28',
      '11:43',
      null,
      null,
      '16:44',
    ]);
  });

  it('limits twilight to a seventh of the night in London in June', () => {
    setTimeZone('Europe/London');

    expect(formatTimes(calculateTimes('2027-06-21', LONDON))).toEqual([
      '03:40',
      '13:03',
      '17:25',
      '21:22',
      '22:25',
    ]);
  });

  it('limits twilight in the southern summer too', () => {
    const ushuaia = { latitude: -54.8, longitude: -68.3 };

    const { isha } = calculateTimes('2027-12-21', ushuaia);
    const { fajr } = calculateTimes('2027-12-22', ushuaia);

    expect(fajr - isha).toBeGreaterThan(4 * 3_600_000);
  });

  it('moves Fajr rather than Dhuhr when the adjustments would reverse them', () => {
    const location = { latitude: -84.25, longitude: 0 };
    const adjustments = { ...NO_ADJUSTMENTS, fajr: 30, dhuhr: -30 };
    const base = calculateTimes('2027-06-21', location, { method: 'tehran' });

    const times = calculateTimes('2027-06-21', location, { method: 'tehran', adjustments });

    expect([times.fajr, times.dhuhr].map(time => (time - base.dhuhr) / 60_000)).toEqual([-31, -30]);
  });

  it('omits an Isha that would follow the next Fajr', () => {
    const times = calculateTimes(
      '2027-06-21',
      { latitude: 65.5, longitude: 22 },
      { method: 'ummAlQura' },
    );

    expect(times).toMatchObject({ maghrib: expect.any(Number), isha: null });
  });
});

describe('time zones', () => {
  it('follows the clock change on a daylight-saving day', () => {
    setTimeZone('Europe/London');

    expect(toTimeOfDay(calculateTimes('2027-03-27', LONDON).dhuhr)).toBe('12:07');
    expect(toTimeOfDay(calculateTimes('2027-03-28', LONDON).dhuhr)).toBe('13:07');
  });

  it.each(['UTC', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'returns the same instants on a device in %s',
    timeZone => {
      // Santiago has no 00:00 on this date.
      const expected = calculateTimes('2027-09-05', KUALA_LUMPUR);

      setTimeZone(timeZone);

      expect(calculateTimes('2027-09-05', KUALA_LUMPUR)).toEqual(expected);
    },
  );
});

describe('any input', () => {
  const degrees = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);
  const minutes = fc.integer({ min: -30, max: 30 });
  const dates = fc.integer({ min: 0, max: 1460 }).map(dayCount => addDays('2027-01-01', dayCount));
  const locations = fc.record({
    latitude: fc.oneof(degrees(-90, 90), degrees(63, 70), degrees(-70, -63)),
    longitude: degrees(-180, 180),
  });
  const configurations = fc.record({
    method: fc.constantFrom(...METHOD_IDS),
    asrRule: fc.constantFrom(...ASR_RULES),
    adjustments: fc.record({
      fajr: minutes,
      dhuhr: minutes,
      asr: minutes,
      maghrib: minutes,
      isha: minutes,
    }),
  });
  const consecutiveDays = fc
    .tuple(dates, locations, configurations)
    .map(([date, location, overrides]) =>
      [date, addDays(date, 1)].map(day => calculateTimes(day, location, overrides)),
    );
  const options = { seed: 2027, numRuns: 2000 };

  it('returns strictly increasing whole minutes across consecutive dates', () => {
    const property = fc.property(consecutiveDays, days => {
      const instants = days
        .flatMap(day => PRAYERS.map(prayer => day[prayer]))
        .filter(time => time !== null);

      expect(instants.filter(time => time % 60_000 !== 0)).toEqual([]);
      expect(instants).toEqual([...new Set(instants)].sort((first, second) => first - second));
    });

    fc.assert(property, options);
  });

  it('returns consecutive solar days for consecutive dates', () => {
    const property = fc.property(consecutiveDays, ([firstDay, secondDay]) => {
      expect(Math.abs(secondDay.dhuhr - firstDay.dhuhr - 86_400_000)).toBeLessThanOrEqual(60_000);
    });

    fc.assert(property, options);
  });
});
