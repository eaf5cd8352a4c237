import { DateTime } from 'luxon';

import { addDays, formatIsoDate } from './calendarDates';
import { buildReminderContent, type OpenedEvent, type Reminder } from './notificationContent';
import { resolveZone } from './timeZones';

// iOS keeps at most 64 scheduled notifications. Each refresh extends the schedule.
const SCHEDULED_DAY_COUNT = 14;

interface ScheduleOptions {
  /** HH:mm in the zone of `after`. */
  reminderTime: string;
  /** Only reminders later than this are planned. */
  after: DateTime;
}

/** Plans one reminder for each day on which some event will still need this person. */
export function planReminders(
  events: OpenedEvent[],
  { reminderTime, after }: ScheduleOptions,
): Reminder[] {
  const sortedEvents = [...events].sort((first, second) =>
    first.event.startDate.localeCompare(second.event.startDate),
  );
  const reminders: Reminder[] = [];
  for (let dayOffset = 0; dayOffset < SCHEDULED_DAY_COUNT; dayOffset++) {
    const date = addDays(formatIsoDate(after), dayOffset);
    const instant = DateTime.fromISO(`${date}T${reminderTime}`, { zone: after.zone });
    const content = buildReminderContent(sortedEvents.filter((item) => isPendingAt(item, instant)));
    if (content && instant > after) {
      reminders.push({ ...content, timestamp: instant.toMillis() });
    }
  }
  return reminders;
}

function isPendingAt({ event, isOrganizer, hasAnswered }: OpenedEvent, instant: DateTime): boolean {
  const eventZone = resolveZone(event.tz, 'system');
  const isPast = formatIsoDate(instant.setZone(eventZone)) > event.endDate;
  return event.status === 'open' && !isPast && (isOrganizer || (!hasAnswered && !event.isFull));
}
