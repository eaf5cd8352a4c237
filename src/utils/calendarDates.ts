/** Dates as YYYY-MM-DD and times as HH:mm, which belong to no time zone. */
import { DateTime } from 'luxon';

import { DATE_LOCALE, DAY_FORMAT, formatClockTime } from './localTime';
import { resolveZone } from './timeZones';

export interface DateRange {
  startDate: string;
  endDate: string;
}

export function parseDate(date: string): DateTime {
  return DateTime.fromISO(date, { zone: 'utc', locale: DATE_LOCALE });
}

export function formatIsoDate(dateTime: DateTime): string {
  return dateTime.toFormat('yyyy-MM-dd', { locale: DATE_LOCALE });
}

/** Uses the system's zone if `zone` is empty, or newer than this device's zone data. */
export function getToday(zone: string): string {
  return formatIsoDate(DateTime.now().setZone(resolveZone(zone, 'system')));
}

export function addDays(date: string, dayCount: number): string {
  return formatIsoDate(parseDate(date).plus({ days: dayCount }));
}

/** Counts both ends. */
export function countDates({ startDate, endDate }: DateRange): number {
  return parseDate(endDate).diff(parseDate(startDate), 'days').days + 1;
}

export function isDateInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

/** `Fri 22 Jan`, with the year if it is not the current one. */
export function formatDate(date: string): string {
  const dateTime = parseDate(date);
  const isCurrentYear = dateTime.year === DateTime.now().year;
  return dateTime.toFormat(isCurrentYear ? DAY_FORMAT : `${DAY_FORMAT} yyyy`);
}

/** `Tue 19 – Sat 23 Jan`, or `Sat 30 Jan – Tue 2 Feb`. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) {
    return formatDate(startDate);
  }
  const start = parseDate(startDate);
  const startFormat = start.hasSame(parseDate(endDate), 'month') ? 'ccc d' : DAY_FORMAT;
  return `${start.toFormat(startFormat)} – ${formatDate(endDate)}`;
}

/** `today`, `tomorrow`, `in 14 days` or `3 days ago`. */
export function formatRelativeDate(date: string, today: string): string {
  const dayCount = parseDate(date).diff(parseDate(today), 'days').days;
  const nearbyNames: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
  return nearbyNames[dayCount] ?? (dayCount > 0 ? `in ${dayCount} days` : `${-dayCount} days ago`);
}

export function formatTimeOfDay(time: string, is12HourClock: boolean): string {
  return formatClockTime(DateTime.fromISO(time, { zone: 'utc' }), is12HourClock);
}
