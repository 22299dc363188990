import fc from 'fast-check';

import { setTimeZone } from '../../../test/timeZone';
import { detectSession } from './sessionDay';

const BOUNDARIES = { morningStart: '03:00', eveningStart: '15:00' };

it.each([
  ['2027-01-05T00:00:00', '2027-01-04', 'evening'],
  ['2027-01-05T02:59:59', '2027-01-04', 'evening'],
  ['2027-01-05T03:00:00', '2027-01-05', 'morning'],
  ['2027-01-05T14:59:59', '2027-01-05', 'morning'],
  ['2027-01-05T15:00:00', '2027-01-05', 'evening'],
  ['2027-01-05T23:59:59', '2027-01-05', 'evening'],
  ['2027-01-01T01:00:00', '2026-12-31', 'evening'],
  ['2028-03-01T01:00:00', '2028-02-29', 'evening'],
])('assigns %s to the %s %s', (now, date, session) => {
  expect(detectSession(new Date(now), BOUNDARIES)).toEqual({ date, session });
});

it('finds the previous date just after a 23-hour day', () => {
  setTimeZone('Europe/London');

  expect(detectSession(new Date('2027-03-29T00:30'), BOUNDARIES).date).toBe('2027-03-28');
});

it('equals wall-clock arithmetic for any instant, time zone and boundaries', () => {
  const MINUTES_PER_DAY = 1440;
  const formatMinutes = (minutes: number) => new Date(minutes * 60_000).toISOString();

  fc.assert(
    fc.property(
      fc.constantFrom('Asia/Kuala_Lumpur', 'Europe/London', 'America/Santiago', 'Pacific/Apia'),
      fc.integer({ min: Date.UTC(2024, 0) / 60_000, max: Date.UTC(2032, 0) / 60_000 }),
      fc.uniqueArray(fc.nat(MINUTES_PER_DAY - 1), { minLength: 2, maxLength: 2 }),
      (timeZone, epochMinutes, starts) => {
        setTimeZone(timeZone);
        const now = new Date(epochMinutes * 60_000);
        const morningStart = Math.min(...starts);
        const eveningStart = Math.max(...starts);
        // On this scale, every session date begins at a multiple of MINUTES_PER_DAY.
        const shiftedMinutes = epochMinutes - now.getTimezoneOffset() - morningStart;

        const detected = detectSession(now, {
          morningStart: formatMinutes(morningStart).slice(11, 16),
          eveningStart: formatMinutes(eveningStart).slice(11, 16),
        });

        expect(detected).toEqual({
          date: formatMinutes(shiftedMinutes).slice(0, 10),
          session:
            shiftedMinutes % MINUTES_PER_DAY < eveningStart - morningStart ? 'morning' : 'evening',
        });
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
