/** Shows the server's times in the viewer's zone and clock. */
import { formatIsoDate, formatRelativeDate, getToday } from '@/utils/calendarDates';
import {
  convertToViewerTime,
  formatInstant,
  type InstantLabels,
  type TimeDisplay,
} from '@/utils/localTime';
import { getZoneCity, resolveZone } from '@/utils/timeZones';

import { getEventZone } from './currentEvent';
import { setText } from './dom';
import { preferences } from './preferences';

export function getDeviceZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The first use of Intl loads the browser's zone data. */
export function preloadZoneData(): void {
  getDeviceZone();
}

export function getTimeDisplay(root: Document = document): TimeDisplay {
  const eventZone = getEventZone(root);
  return {
    eventZone,
    viewerZone: resolveZone(preferences.zone ?? getDeviceZone(), eventZone),
    is12HourClock: preferences.is12HourClock,
  };
}

export function localizeTimes(root: Document): void {
  const display = getTimeDisplay(root);
  // Several elements show each instant, and a conversion between zones is slow.
  const labelsByInstant = new Map<string, InstantLabels>();
  for (const element of root.querySelectorAll<HTMLTimeElement>('time[data-pattern]')) {
    const labels =
      labelsByInstant.get(element.dateTime) ?? formatInstant(element.dateTime, display);
    labelsByInstant.set(element.dateTime, labels);
    setText(element, fillPattern(element.dataset.pattern ?? '', labels));
  }
  for (const element of root.querySelectorAll<HTMLTimeElement>('time[data-relative-day]')) {
    const viewerDate = formatIsoDate(convertToViewerTime(element.dateTime, display));
    setText(element, formatRelativeDate(viewerDate, getToday(display.viewerZone)));
  }
  for (const element of root.querySelectorAll('[data-viewer-city]')) {
    setText(element, getZoneCity(display.viewerZone));
  }
}

/** `{day}, {time}` gives `Fri 22 Jan, 19:00`. */
function fillPattern(pattern: string, labels: InstantLabels): string {
  if (pattern.includes('{eventDay}') && labels.eventDay === null) {
    return '';
  }
  return pattern.replace(/\{(\w+)\}/g, (_field, name: keyof InstantLabels) => labels[name] ?? '');
}
