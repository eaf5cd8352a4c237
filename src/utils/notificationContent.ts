import type { EventDetails } from '@/services/api/generated';

import { formatDate } from './calendarDates';
import { formatInstant, type TimeDisplay } from './localTime';
import { formatDayAndTime } from './pollDates';
import { joinParts } from './text';

// A lock screen shows four lines. The fourth counts the events that are not named.
const MAX_NAMED_EVENT_COUNT = 3;

export interface OpenedEvent {
  event: EventDetails;
  isOrganizer: boolean;
  hasAnswered: boolean;
}

export interface EventNotification {
  title: string;
  body: string;
  /** The event that a tap opens. */
  slug: string;
}

export interface Reminder extends EventNotification {
  /** Epoch milliseconds. */
  timestamp: number;
}

export function buildConfirmationNotice(
  event: EventDetails,
  startsAt: string,
  display: TimeDisplay,
): EventNotification {
  return {
    title: `${event.title} is confirmed`,
    body: `${formatDayAndTime(formatInstant(startsAt, display))} at ${event.place}`,
    slug: event.slug,
  };
}

/** Returns null if `pendingEvents` is empty. */
export function buildReminderContent(pendingEvents: OpenedEvent[]): EventNotification | null {
  const [firstEvent] = pendingEvents;
  if (!firstEvent) {
    return null;
  }
  const lines = pendingEvents.slice(0, MAX_NAMED_EVENT_COUNT).map(formatPendingAction);
  const unnamedCount = pendingEvents.length - lines.length;
  return {
    title:
      pendingEvents.length === 1
        ? 'A plan is waiting for you'
        : `${pendingEvents.length} plans are waiting for you`,
    body: joinParts([...lines, unnamedCount > 0 && `and ${unnamedCount} more`], '\n'),
    slug: firstEvent.event.slug,
  };
}

function formatPendingAction({ event, isOrganizer }: OpenedEvent): string {
  const action = isOrganizer ? `Confirm a date for ${event.title}` : `Answer ${event.title}`;
  return event.replyByDate ? `${action} (reply by ${formatDate(event.replyByDate)})` : action;
}
