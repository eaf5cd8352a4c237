import { api, FRESH_READ_OPTIONS } from '@/services/api/api';
import type { EventDate, EventDetails } from '@/services/api/generated';
import type { AppThunk } from '@/store/rootReducer';
import { updateEntry } from '@/store/slices/entriesSlice';
import { type BusyPeriod, findConflicts, getEventPeriod } from '@/utils/calendarConflicts';

export type CalendarOutcome = 'added' | 'updated' | 'permission_denied' | 'no_writable_calendar';

export function saveCalendarEntry(
  event: EventDetails,
  confirmedDate: EventDate,
): AppThunk<Promise<CalendarOutcome>> {
  return async (dispatch, getState, { device }) => {
    if (!(await device.calendar.requestPermission())) {
      return 'permission_denied';
    }
    const entry = {
      ...getEventPeriod(confirmedDate),
      title: event.title,
      location: event.place,
      notes: event.shareUrl,
      timeZone: event.tz,
    };
    const existingId = getState().entries[event.slug]?.calendarEntryId ?? null;
    const calendarEntryId = await device.calendar.saveEntry(entry, existingId);
    if (calendarEntryId === null) {
      return 'no_writable_calendar';
    }
    dispatch(updateEntry({ slug: event.slug, calendarEntryId }));
    return calendarEntryId === existingId ? 'updated' : 'added';
  };
}

export function shareCalendarFile(slug: string): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const request = api.endpoints.getCalendarFile.initiate({ slug }, FRESH_READ_OPTIONS);
    const content = await dispatch(request).unwrap();
    await device.sharing.shareCalendarFile(`supperday-${slug}.ics`, content);
  };
}

/** Resolves to the conflicts by date, or to null if permission is denied. */
export function loadCalendarConflicts(
  event: EventDetails,
): AppThunk<Promise<Map<string, BusyPeriod> | null>> {
  return async (_dispatch, getState, { device }) => {
    if (!(await device.calendar.requestPermission())) {
      return null;
    }
    const periods = event.dates.map(getEventPeriod);
    const busyPeriods = await device.calendar.listBusyPeriods(
      new Date(Math.min(...periods.map(({ startDate }) => startDate.getTime()))),
      new Date(Math.max(...periods.map(({ endDate }) => endDate.getTime()))),
    );
    // After Unconfirm, the calendar can still hold this event's own entry.
    const ownEntryId = getState().entries[event.slug]?.calendarEntryId;
    return findConflicts(
      event.dates,
      busyPeriods.filter(({ id }) => id !== ownEntryId),
    );
  };
}
