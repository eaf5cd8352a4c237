import type { EventDate } from '@/services/api/generated';

const EVENT_DURATION_MS = 2 * 60 * 60 * 1000;

interface Period {
  startDate: Date;
  endDate: Date;
}

/** An entry in the person's own calendar. It never leaves the phone. */
export interface BusyPeriod extends Period {
  id: string;
  title: string;
}

export function getEventPeriod({ startsAt }: EventDate): Period {
  const startDate = new Date(startsAt);
  return { startDate, endDate: new Date(startDate.getTime() + EVENT_DURATION_MS) };
}

/** Maps each date that overlaps a busy period to the first such period. */
export function findConflicts(
  dates: EventDate[],
  busyPeriods: BusyPeriod[],
): Map<string, BusyPeriod> {
  const conflicts = new Map<string, BusyPeriod>();
  for (const eventDate of dates) {
    const { startDate, endDate } = getEventPeriod(eventDate);
    const conflict = busyPeriods.find(
      (period) => period.startDate < endDate && period.endDate > startDate,
    );
    if (conflict) {
      conflicts.set(eventDate.date, conflict);
    }
  }
  return conflicts;
}
