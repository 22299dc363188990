import { setTimeZone } from '../../../test/timeZone';
import { listCacheDates } from './cacheDates';

it('covers two past days and 400 days from today', () => {
  const dates = listCacheDates('2027-01-01');

  expect([dates[0], dates.at(-1), dates.length]).toEqual(['2026-12-30', '2028-02-04', 402]);
});

it('lists each date once across daylight-saving transitions at midnight', () => {
  setTimeZone('America/Santiago');

  expect(new Set(listCacheDates('2027-01-01')).size).toBe(402);
});
