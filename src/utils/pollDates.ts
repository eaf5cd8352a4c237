import type { DateTally, EventDate, EventDetails, Results } from '@/services/api/generated';

import { formatDateRange, formatIsoDate } from './calendarDates';
import {
  convertToViewerTime,
  formatInstant,
  type InstantLabels,
  type TimeDisplay,
} from './localTime';
import { joinParts } from './text';
import { getZoneCity } from './timeZones';

/** One of an event's dates, with its tally and its labels in the viewer's zone. */
export interface PollDate extends EventDate, DateTally {
  labels: InstantLabels;
  /** YYYY-MM-DD in the viewer's zone. Answers are keyed by `date`, never by this. */
  viewerDate: string;
  /** `Fri 31 Dec in Los Angeles`, or null if that is the viewer's day too. */
  eventDayNote: string | null;
  isRecommended: boolean;
  isConfirmed: boolean;
}

// After the range changes, the event can be refetched before its results.
const EMPTY_TALLY = { yesCount: 0, maybeCount: 0, noCount: 0, score: 0 };

export function buildPollDates(
  event: EventDetails,
  results: Results,
  display: TimeDisplay,
): PollDate[] {
  return event.dates.map((eventDate) => {
    const labels = formatInstant(eventDate.startsAt, display);
    return {
      ...(results.dates.find((tally) => tally.date === eventDate.date) ?? EMPTY_TALLY),
      ...eventDate,
      labels,
      viewerDate: formatIsoDate(convertToViewerTime(eventDate.startsAt, display)),
      eventDayNote: labels.eventDay && `${labels.eventDay} in ${getZoneCity(event.tz)}`,
      isRecommended: results.recommendedDates.includes(eventDate.date),
      isConfirmed: eventDate.date === event.confirmedDate,
    };
  });
}

/** A change of range can leave a response with no answers. */
export function countAnsweredResponses({ responses }: Results): number {
  return responses.filter(({ answers }) => Object.keys(answers).length > 0).length;
}

export function findConfirmedDate(event: EventDetails): EventDate | undefined {
  return event.dates.find(({ date }) => date === event.confirmedDate);
}

/** `Fri 22 Jan, 19:00` */
export function formatDayAndTime(labels: InstantLabels): string {
  return `${labels.day}, ${labels.time}`;
}

/** `7 yes, 1 maybe` */
export function formatSupport({ yesCount, maybeCount }: DateTally): string {
  return joinParts([`${yesCount} yes`, maybeCount > 0 && `${maybeCount} maybe`], ', ');
}

/** `7 yes · 1 maybe · 0 no` */
export function formatTally({ yesCount, maybeCount, noCount }: DateTally): string {
  return `${yesCount} yes · ${maybeCount} maybe · ${noCount} no`;
}

/** `Tue 19 – Sat 23 Jan · 19:00`, in the viewer's zone. */
export function formatSchedule(dates: PollDate[]): string {
  const startDate = dates[0]?.viewerDate ?? '';
  const endDate = dates.at(-1)?.viewerDate ?? '';
  return joinParts([formatDateRange({ startDate, endDate }), formatTimes(dates)]);
}

/** `19:00`, or `13:00 or 14:00` where two zones change their clocks on different days. */
export function formatTimes(dates: PollDate[]): string {
  return [...new Set(dates.map(({ labels }) => labels.time))].join(' or ');
}
