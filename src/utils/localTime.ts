/** Formats an event's instants for a viewer. The app and the web page both use this file. */
import { DateTime } from 'luxon';

// Luxon has the en-US month and weekday names built in, so they are equal on every device.
export const DATE_LOCALE = 'en-US';
export const DAY_FORMAT = 'ccc d LLL';

export interface TimeDisplay {
  eventZone: string;
  viewerZone: string;
  is12HourClock: boolean;
}

export interface InstantLabels {
  /** `Fri 22 Jan` */
  day: string;
  /** `Friday 22 January` */
  longDay: string;
  /** `Fri` */
  weekday: string;
  /** `22` */
  dayOfMonth: string;
  /** `January` */
  month: string;
  /** `Jan` */
  shortMonth: string;
  /** `19:00` or `7:00 pm` */
  time: string;
  /** The day in the event's zone, or null if it equals `day`. */
  eventDay: string | null;
}

/** `startsAt` is ISO 8601 with the offset of the event's zone, as the server sends it. */
export function convertToViewerTime(startsAt: string, display: TimeDisplay): DateTime {
  const eventTime = parseEventTime(startsAt);
  // In the event's own zone the server's offset is kept, because a device's zone data can be stale.
  return display.viewerZone === display.eventZone
    ? eventTime
    : eventTime.setZone(display.viewerZone);
}

export function formatInstant(startsAt: string, display: TimeDisplay): InstantLabels {
  const viewerTime = convertToViewerTime(startsAt, display);
  const day = viewerTime.toFormat(DAY_FORMAT);
  const eventDay = parseEventTime(startsAt).toFormat(DAY_FORMAT);
  return {
    day,
    longDay: viewerTime.toFormat('cccc d LLLL'),
    weekday: viewerTime.toFormat('ccc'),
    dayOfMonth: viewerTime.toFormat('d'),
    month: viewerTime.toFormat('LLLL'),
    shortMonth: viewerTime.toFormat('LLL'),
    time: formatClockTime(viewerTime, display.is12HourClock),
    eventDay: eventDay === day ? null : eventDay,
  };
}

export function formatClockTime(time: DateTime, is12HourClock: boolean): string {
  return time.toFormat(is12HourClock ? 'h:mm a' : 'HH:mm', { locale: DATE_LOCALE }).toLowerCase();
}

function parseEventTime(startsAt: string): DateTime {
  return DateTime.fromISO(startsAt, { setZone: true, locale: DATE_LOCALE });
}
