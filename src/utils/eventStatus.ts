import type { EventDetails } from '@/services/api/generated';

import { formatDate, getToday } from './calendarDates';

/** The reason shown beside a write that an expired event would refuse. */
export const EXPIRED_NOTE = 'This event’s dates have passed';

/** An event whose dates passed unconfirmed. It refuses every write except Delete event and Leave. */
export function isEventExpired(event: EventDetails): boolean {
  return event.status === 'open' && event.isPast;
}

export function isAcceptingAnswers(event: EventDetails): boolean {
  return event.status === 'open' && !event.isPast;
}

/** A full event still accepts changes to an existing response. */
export function canAnswer(event: EventDetails, hasAnswered: boolean): boolean {
  return isAcceptingAnswers(event) && (hasAnswered || !event.isFull);
}

/** `Reply by Fri 15 Jan` or `Replies were due Fri 15 Jan`. Null if unset, or if answers are closed. */
export function formatReplyBy(event: EventDetails, request = 'Reply by'): string | null {
  if (!event.replyByDate || !isAcceptingAnswers(event)) {
    return null;
  }
  const hasPassed = event.replyByDate < getToday(event.tz);
  return `${hasPassed ? 'Replies were due' : request} ${formatDate(event.replyByDate)}`;
}

export function getAnswerActionLabel(hasAnswered: boolean): string {
  return hasAnswered ? 'Edit my answers' : 'Add my answers';
}
