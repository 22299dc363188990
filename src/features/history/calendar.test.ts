import { setTimeZone } from '../../../test/timeZone';
import { addMonths, buildMonthGrid } from './calendar';

function formatGrid(month: string) {
  return buildMonthGrid(month).map(week => week.map(date => date?.slice(-2) ?? '--').join(' '));
}

it('has 29 days in a leap February', () => {
  expect(formatGrid('2028-02')).toEqual([
    '-- 01 02 03 04 05 06',
    '07 08 09 10 11 12 13',
    '14 15 16 17 18 19 20',
    '21 22 23 24 25 26 27',
    '28 29 -- -- -- -- --',
  ]);
});

it('has no empty week in a February that starts on Monday', () => {
  expect(buildMonthGrid('2027-02')).toHaveLength(4);
});

it('moves across a year change in both directions', () => {
  expect([addMonths('2026-12', 1), addMonths('2027-01', -1)]).toEqual(['2027-01', '2026-12']);
});

it('leaves the days of the previous year out of January', () => {
  expect(buildMonthGrid('2027-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

it('has each day once in a month with a 25-hour day', () => {
  setTimeZone('Europe/London');

  expect(formatGrid('2026-10').slice(-2)).toEqual(['19 20 21 22 23 24 25', '26 27 28 29 30 31 --']);
});

it('has each day once in a month whose first day has no midnight', () => {
  setTimeZone('America/Asuncion');

  expect(formatGrid('2023-10')).toEqual([
    '-- -- -- -- -- -- 01',
    '02 03 04 05 06 07 08',
    '09 10 11 12 13 14 15',
    '16 17 18 19 20 21 22',
    '23 24 25 26 27 28 29',
    '30 31 -- -- -- -- --',
  ]);
});
