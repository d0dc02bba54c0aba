import type { Axis } from '../../../components/chart/Chart';
import { countDays, getCalendarDate, type CalendarDate } from '../../../domain/calendar';
import type { DateFormatter } from '../../../i18n/dateFormatter';

/** Beyond this age a day and month without a year is ambiguous. */
const MAX_SHORT_DATE_AGE_DAYS = 300;

/** Returns an axis from the first to the last of `timestampsMs`, with up to three dates. */
export function createTimeAxis(
  timestampsMs: readonly number[],
  today: CalendarDate,
  formatter: DateFormatter,
): Axis {
  if (timestampsMs.length === 0) return { domain: [0, 0], ticks: [] };
  const startMs = Math.min(...timestampsMs);
  const endMs = Math.max(...timestampsMs);
  const middleMs = (startMs + endMs) / 2;
  const spanDays = countDays(getCalendarDate(startMs), getCalendarDate(endMs));
  const needsYear = countDays(getCalendarDate(startMs), today) > MAX_SHORT_DATE_AGE_DAYS;

  function listTickValues(): number[] {
    if (spanDays === 0) return [middleMs];
    return needsYear || spanDays < 4 ? [startMs, endMs] : [startMs, middleMs, endMs];
  }

  const ticks = listTickValues().map((value) => {
    const date = getCalendarDate(value);
    const label = needsYear ? formatter.formatDay(date, today) : formatter.formatShortDate(date);
    return { value, label };
  });
  return { domain: [startMs, endMs], ticks };
}
