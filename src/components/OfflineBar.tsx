import { DateTime } from 'luxon';
import type { ReactNode } from 'react';

import { useDevice } from '@/context/DeviceContext';
import { useAppSelector } from '@/store/hooks';
import { formatDate, formatIsoDate } from '@/utils/calendarDates';
import { formatClockTime } from '@/utils/localTime';
import { resolveZone } from '@/utils/timeZones';

import { Notice } from './ui/Notice';

/** Says when the most recent of the events in `slugs` was last read from the server. */
export function OfflineBar({ slugs }: { slugs: string[] }): ReactNode {
  const zone = resolveZone(useDevice().locale.getTimeZone(), 'system');
  const is12HourClock = useAppSelector((state) => state.settings.is12HourClock);
  const lastSeen = useAppSelector((state) =>
    Math.max(0, ...slugs.map((slug) => state.entries[slug]?.lastSeen ?? 0)),
  );
  const updatedAt = formatUpdateTime(DateTime.fromMillis(lastSeen, { zone }), is12HourClock);

  return (
    <Notice
      icon="cloud-offline-outline"
      message={lastSeen === 0 ? 'Offline' : `Offline, last updated ${updatedAt}`}
    />
  );
}

function formatUpdateTime(updatedAt: DateTime, is12HourClock: boolean): string {
  const time = formatClockTime(updatedAt, is12HourClock);
  const isToday = updatedAt.hasSame(DateTime.now().setZone(updatedAt.zone), 'day');
  return isToday ? time : `${time} on ${formatDate(formatIsoDate(updatedAt))}`;
}
