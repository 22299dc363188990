import dayjs from 'dayjs';

import type { Session } from '../../data/types';
import { listDates, type DateKey } from '../time/dates';
import type { Completion } from './historyRepository';

/** `YYYY-MM` */
export type MonthKey = string;

export const DAYS_PER_WEEK = 7;

export function toMonthKey(date: DateKey): MonthKey {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addMonths(month: MonthKey, monthCount: number): MonthKey {
  return dayjs(`${month}-15`).add(monthCount, 'month').format('YYYY-MM');
}

/** Returns weeks from Monday to Sunday, with null for a day outside `month`. */
export function buildMonthGrid(month: MonthKey): (DateKey | null)[][] {
  const firstDay = dayjs(`${month}-01T12:00`);
  const dates = listDates(`${month}-01`, firstDay.daysInMonth());
  const leadingCount = (firstDay.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCount + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, dayIndex) => dates[weekIndex * DAYS_PER_WEEK + dayIndex - leadingCount] ?? null,
    ),
  );
}

export function getCompletedSessions(completions: Completion[], date: DateKey): Session[] {
  return completions
    .filter(completion => completion.date === date)
    .map(completion => completion.session);
}
