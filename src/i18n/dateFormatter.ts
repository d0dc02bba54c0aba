import type { TFunction } from 'i18next';

import { countDays, type CalendarDate } from '../domain/calendar';

export interface DateFormatter {
  /** "1 March 2025" */
  formatDate(date: CalendarDate): string;
  /** "1 Mar" */
  formatShortDate(date: CalendarDate): string;
  /** "Today", "Yesterday", "Sat 1 Mar", or "1 Mar 2025" in another year. */
  formatDay(date: CalendarDate, today: CalendarDate): string;
  /** The time of day in the device's time zone. */
  formatTime(timestampMs: number): string;
}

export function createDateFormatter(t: TFunction, localeTag: string): DateFormatter {
  // A calendar date has no time zone: it is parsed and formatted as UTC, so it never shifts.
  function createDateFormat(options: Intl.DateTimeFormatOptions): (date: CalendarDate) => string {
    const format = new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' });
    return (date) => format.format(Date.parse(date));
  }
  const formatWeekday = createDateFormat({ weekday: 'short', day: 'numeric', month: 'short' });
  const formatWithYear = createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' });

  return {
    formatDate: createDateFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
    formatShortDate: createDateFormat({ day: 'numeric', month: 'short' }),
    formatDay(date, today) {
      if (date === today) return t('common.today');
      if (countDays(date, today) === 1) return t('common.yesterday');
      return date.slice(0, 4) === today.slice(0, 4) ? formatWeekday(date) : formatWithYear(date);
    },
    formatTime: (timestampMs) =>
      new Date(timestampMs).toLocaleTimeString(localeTag, { hour: 'numeric', minute: '2-digit' }),
  };
}
