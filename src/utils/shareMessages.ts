/** Texts for the share sheet. Their readers can be anywhere, so times are in the event's zone. */
import type {
  DietaryTotal,
  EventDate,
  EventDetails,
  HeadCount,
  Menu,
  Results,
} from '@/services/api/generated';

import { formatDietaryTotal } from './attendance';
import { formatDateRange } from './calendarDates';
import { formatReplyBy } from './eventStatus';
import { formatInstant } from './localTime';
import { rankVotedOptions } from './menuSummary';
import { countAnsweredResponses } from './pollDates';
import { formatCount, joinParts } from './text';
import { getZoneCity } from './timeZones';

const LEADING_DISH_COUNT = 3;

export function buildInvitationMessage(event: EventDetails): string {
  return joinLines([
    `${event.title} at ${event.place}, ${formatDateRange(event)}.`,
    'Which dates work for you? No app or account needed.',
    formatReplyBySentence(event),
    event.shareUrl,
  ]);
}

export function buildReminderMessage(event: EventDetails, results: Results): string {
  const answeredCount = countAnsweredResponses(results);
  return joinLines([
    `Have you picked your dates for ${event.title} yet?`,
    answeredCount > 0 &&
      `${formatCount(answeredCount, 'person has', 'people have')} answered so far.`,
    formatReplyBySentence(event),
    event.shareUrl,
  ]);
}

export function buildConfirmationMessage(
  event: EventDetails,
  confirmedDate: EventDate,
  is12HourClock: boolean,
): string {
  const eventTime = formatEventTime(event, confirmedDate, is12HourClock);
  return joinLines([
    `It’s a date! ${event.title} is on ${eventTime} (${getZoneCity(event.tz)} time), at ${event.place}.`,
    'Add it to your calendar and vote on the menu:',
    event.shareUrl,
  ]);
}

interface Booking {
  event: EventDetails;
  confirmedDate: EventDate;
  headCount: HeadCount;
  dietaryTotals: DietaryTotal[];
  menu: Menu;
}

/** Holds totals only: no guest's name or note goes to the restaurant. */
export function buildBookingMessage(booking: Booking, is12HourClock: boolean): string {
  const { event, confirmedDate, headCount, dietaryTotals, menu } = booking;
  const eventTime = formatEventTime(event, confirmedDate, is12HourClock);
  const dishes = rankVotedOptions(menu)
    .slice(0, LEADING_DISH_COUNT)
    .map(({ label, voteCount }) => `${label} (${voteCount})`);
  return joinLines([
    `Hello, I’d like to book a table for ${headCount.total} on ${eventTime}, under the name ${event.organizerName}.`,
    headCount.maybeCount > 0 && `${headCount.maybeCount} more may join us.`,
    dietaryTotals.length > 0 &&
      `Dietary needs: ${dietaryTotals.map(formatDietaryTotal).join(', ')}.`,
    dishes.length > 0 && `Our favourite dishes: ${dishes.join(', ')}.`,
    'Thank you!',
  ]);
}

function formatEventTime(event: EventDetails, date: EventDate, is12HourClock: boolean): string {
  const display = { eventZone: event.tz, viewerZone: event.tz, is12HourClock };
  const { longDay, time } = formatInstant(date.startsAt, display);
  return `${longDay} at ${time}`;
}

function formatReplyBySentence(event: EventDetails): string | null {
  const replyBy = formatReplyBy(event, 'Please reply by');
  return replyBy && `${replyBy}.`;
}

function joinLines(lines: (string | false | null)[]): string {
  return joinParts(lines, '\n');
}
