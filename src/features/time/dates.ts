import dayjs from 'dayjs';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts correctly as a string. */
export type DateKey = string;

/** A wall-clock time as `HH:mm`. It sorts correctly as a string. */
export type TimeOfDay = string;

export function toDateKey(instant: Date | number): DateKey {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function toTimeOfDay(instant: Date | number): TimeOfDay {
  return dayjs(instant).format('HH:mm');
}

/** Returns `time` on a fixed date that has no daylight-saving transition in any time zone. */
export function fromTimeOfDay(time: TimeOfDay): Date {
  return dayjs(`2001-01-10T${time}`).toDate();
}

/** Counts from noon, because a daylight-saving transition can remove midnight from a date. */
export function addDays(date: DateKey, dayCount: number): DateKey {
  return dayjs(`${date}T12:00`).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function listDates(firstDate: DateKey, dayCount: number): DateKey[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}
