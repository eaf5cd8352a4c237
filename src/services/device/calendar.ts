import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import type { BusyPeriod } from '@/utils/calendarConflicts';

export interface CalendarEntry {
  title: string;
  location: string;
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
    const existingEvent = existingId === null ? null : await findEvent(existingId);
    if (existingEvent) {
      await existingEvent.update(entry);
      return existingEvent.id;
    }
    const writableCalendar = await findWritableCalendar();
    return writableCalendar ? (await writableCalendar.createEvent(entry)).id : null;
  },

  async listBusyPeriods(startDate, endDate) {
    const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
    if (calendars.length === 0) {
      return [];
    }
    const events = await Calendar.listEvents(calendars, startDate, endDate);
    return events.filter(isBusy).map((event) => ({
      id: event.id,
      title: event.title,
      startDate: new Date(event.startDate),
      endDate: new Date(event.endDate),
    }));
  },
};

function findEvent(id: string): Promise<Calendar.ExpoCalendarEvent | null> {
  // `get` rejects if the user has deleted the entry.
  return Calendar.ExpoCalendarEvent.get(id).catch(() => null);
}

async function findWritableCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  const writableCalendars = calendars.filter((candidate) => candidate.allowsModifications);
  return writableCalendars.find(isDefaultCalendar) ?? writableCalendars[0];
}

function isDefaultCalendar(candidate: Calendar.ExpoCalendar): boolean {
  // getDefaultCalendarSync throws on Android, and isPrimary exists only there.
  return Platform.OS === 'ios'
    ? candidate.id === Calendar.getDefaultCalendarSync().id
    : candidate.isPrimary === true;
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
