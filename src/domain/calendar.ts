import dayjs from 'dayjs';
import { z } from 'zod';

/** An instant, in milliseconds since the Unix epoch. */
export const timestampSchema = z
  .int()
  .min(0)
  .max(Date.UTC(9999, 0, 1));

/** A date with no time zone, as YYYY-MM-DD. Calendar dates sort as strings. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = string;

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the date of `timestampMs` in the device's time zone. */
export function getCalendarDate(timestampMs: number): CalendarDate {
  return dayjs(timestampMs).format('YYYY-MM-DD');
}

/** Returns the first instant of `date` in the device's time zone. */
export function getDayStartMs(date: CalendarDate): number {
  return dayjs(date).valueOf();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Returns the days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDays(startDate: CalendarDate, endDate: CalendarDate): number {
  // Date.parse reads YYYY-MM-DD as UTC, where every day has 24 hours.
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, -((dayjs(date).day() + 6) % 7));
}
