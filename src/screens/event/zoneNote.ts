import type { EventData } from '@/hooks/useEventData';
import { formatDateRange, formatTimeOfDay } from '@/utils/calendarDates';
import { joinParts } from '@/utils/text';
import { getZoneCity } from '@/utils/timeZones';

/**
 * `New York time (19:00 in Berlin)`, with the event's own days where they differ from the
 * viewer's. Returns null for a viewer in the event's zone.
 */
export function formatZoneNote({ event, display, dates, confirmedDate }: EventData): string | null {
  const viewerCity = getZoneCity(display.viewerZone);
  const eventCity = getZoneCity(event.tz);
  if (viewerCity === eventCity) {
    return null;
  }
  const eventDays = confirmedDate
    ? confirmedDate.labels.eventDay
    : dates.some(({ labels }) => labels.eventDay) && formatDateRange(event);
  const eventTime = formatTimeOfDay(event.meetTime, display.is12HourClock);
  return `${viewerCity} time (${joinParts([eventDays, eventTime], ', ')} in ${eventCity})`;
}
