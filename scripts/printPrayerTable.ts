// Prints the prayer times of every JAKIM zone for one year as CSV, with times in UTC+8.
import { calculatePrayerTimes } from '../src/features/prayerTimes/calculatePrayerTimes';
import { HOUR_MS } from '../src/features/time/durations';
import { NO_ADJUSTMENTS, PRAYERS } from '../src/features/prayerTimes/types';
import { listZones, type JakimZone } from '../src/features/prayerTimes/zones';
import { addDays, type DateKey } from '../src/features/time/dates';

const MALAYSIA_UTC_OFFSET_MS = 8 * HOUR_MS;

function listDates(year: string): DateKey[] {
  const dates: DateKey[] = [];
  for (let date = `${year}-01-01`; date.startsWith(year); date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}

function formatTime(time: number | null): string {
  return time === null ? '' : new Date(time + MALAYSIA_UTC_OFFSET_MS).toISOString().slice(11, 16);
}

function formatRow(zone: JakimZone, date: DateKey): string {
  const times = calculatePrayerTimes(date, zone, {
    method: 'jakim',
    zone: zone.code,
    asrRule: 'standard',
    adjustments: NO_ADJUSTMENTS,
  });
  return [zone.code, date, ...PRAYERS.map(prayer => formatTime(times[prayer]))].join(',');
}

function printTable(year: string): void {
  const dates = listDates(year);
  const rows = listZones().flatMap(zone => dates.map(date => formatRow(zone, date)));
  console.log([['zone', 'date', ...PRAYERS].join(','), ...rows].join('\n'));
}

const yearArgument = process.argv[2] ?? '';
if (/^2\d{3}$/.test(yearArgument)) {
  printTable(yearArgument);
} else {
  console.error('Usage: npm run -s prayer:table -- <year from 2000 to 2999>');
  process.exitCode = 2;
}
