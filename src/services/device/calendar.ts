import * as Calendar from 'expo-calendar';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';

import { MAX_DATE_COUNT } from '@/constants/limits';
import type { BusyPeriod } from '@/utils/calendarConflicts';
import { resolveZone } from '@/utils/timeZones';

import { locale } from './locale';

export interface CalendarEntry {
  title: string;
  location: string;
  /** The event's link, which also identifies the entry. */
  notes: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
}

export interface CalendarAdapter {
  /** Prompts if the system allows it, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /**
   * Updates the entry with `existingId`, or creates one if that entry is gone. Resolves to the
   * entry's ID, or to null if no calendar is writable.
   */
  saveEntry(entry: CalendarEntry, existingId: string | null): Promise<string | null>;
  listBusyPeriods(startDate: Date, endDate: Date): Promise<BusyPeriod[]>;
}

export const calendar: CalendarAdapter = {
  async requestPermission() {
    return (await Calendar.requestCalendarPermissions()).granted;
  },

  async saveEntry(entry, existingId) {
    // iOS rejects a zone that is newer than its zone data.
    const details = { ...entry, timeZone: resolveZone(entry.timeZone, 'UTC') };
    const existingEvent = (await findEventById(existingId)) ?? (await findEventByNotes(entry));
    if (existingEvent) {
      await existingEvent.update(details);
      return existingEvent.id;
    }
    const writableCalendar = await findWritableCalendar();
    return writableCalendar ? (await writableCalendar.createEvent(details)).id : null;
  },

  async listBusyPeriods(startDate, endDate) {
    const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
    const events = await listEvents(calendars, startDate, endDate);
    return events.filter(isBusy).map((event) => ({
      id: event.id,
      // An untitled entry has a null title, whatever its type says.
      title: event.title ?? '',
      startDate: parseBoundary(event.startDate, event.allDay),
      endDate: parseBoundary(event.endDate, event.allDay),
    }));
  },
};

async function findEventById(id: string | null): Promise<Calendar.ExpoCalendarEvent | null> {
  // `get` rejects if the user has deleted the entry.
  return id === null ? null : Calendar.ExpoCalendarEvent.get(id).catch(() => null);
}

/** A full sync changes an entry's ID, and an entry added on another phone has no known ID. */
async function findEventByNotes(
  entry: CalendarEntry,
): Promise<Calendar.ExpoCalendarEvent | undefined> {
  const start = DateTime.fromJSDate(entry.startDate);
  const events = await listEvents(
    await listWritableCalendars(),
    start.minus({ days: MAX_DATE_COUNT }).toJSDate(),
    start.plus({ days: MAX_DATE_COUNT }).toJSDate(),
  );
  return events.find(({ notes }) => notes === entry.notes);
}

async function listEvents(
  calendars: Calendar.ExpoCalendar[],
  startDate: Date,
  endDate: Date,
): Promise<Calendar.ExpoCalendarEvent[]> {
  // To the native module, an empty list means every calendar.
  return calendars.length === 0 ? [] : Calendar.listEvents(calendars, startDate, endDate);
}

async function listWritableCalendars(): Promise<Calendar.ExpoCalendar[]> {
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  // Android also lists the calendars that the user has hidden. iOS has no `isVisible`.
  return calendars.filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false,
  );
}

async function findWritableCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
  const writableCalendars = await listWritableCalendars();
  return writableCalendars.find(isDefaultCalendar) ?? writableCalendars[0];
}

function isDefaultCalendar(candidate: Calendar.ExpoCalendar): boolean {
  // getDefaultCalendarSync throws on Android, and isPrimary exists only there.
  return Platform.OS === 'ios'
    ? candidate.id === Calendar.getDefaultCalendarSync().id
    : candidate.isPrimary === true;
}

function parseBoundary(boundary: string | Date, isAllDay: boolean): Date {
  const date = new Date(boundary);
  if (!isAllDay || Platform.OS !== 'android') {
    return date;
  }
  // On Android, an all-day entry starts and ends at midnight UTC.
  return DateTime.fromJSDate(date, { zone: 'utc' })
    .setZone(resolveZone(locale.getTimeZone(), 'system'), { keepLocalTime: true })
    .toJSDate();
}

function isBusy(event: Calendar.ExpoCalendarEvent): boolean {
  if (event.status === Calendar.EventStatus.CANCELED) {
    return false;
  }
  // Birthdays and public holidays are all-day entries without an availability.
  return event.allDay
    ? event.availability === Calendar.Availability.BUSY
    : event.availability !== Calendar.Availability.FREE;
}
