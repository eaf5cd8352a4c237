import { useState } from 'react';

import { useDevice } from '@/context/DeviceContext';
import { useDialog } from '@/context/DialogContext';
import { useSnackbar } from '@/context/SnackbarContext';
import type { EventData } from '@/hooks/useEventData';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch } from '@/store/hooks';
import { loadCalendarConflicts } from '@/store/thunks/calendar';
import type { BusyPeriod } from '@/utils/calendarConflicts';
import type { PollDate } from '@/utils/pollDates';
import { formatCount, joinParts } from '@/utils/text';

interface CalendarCheck {
  /** Keyed by the event's date. */
  conflicts: Map<string, BusyPeriod>;
  checkCalendar(): Promise<void>;
}

/** `onDecline` is called with the clashing dates if the person agrees to set them to no. */
export function useCalendarCheck(
  { event, dates }: EventData,
  onDecline: (dates: PollDate[]) => void,
): CalendarCheck {
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const showSnackbar = useSnackbar();
  const { links } = useDevice();
  const { runRequest } = useRequest();
  const [conflicts, setConflicts] = useState(new Map<string, BusyPeriod>());

  async function explainDeniedPermission(): Promise<void> {
    const shouldOpenSettings = await showDialog({
      title: 'Allow calendar access',
      message: 'Supperday looks for clashes on this phone. Your calendar is never sent anywhere.',
      confirmLabel: 'Open system settings',
    });
    if (shouldOpenSettings) {
      await links.openSystemSettings();
    }
  }

  async function showConflicts(foundConflicts: Map<string, BusyPeriod>): Promise<void> {
    setConflicts(foundConflicts);
    const busyDates = dates.filter(({ date }) => foundConflicts.has(date));
    if (busyDates.length === 0) {
      showSnackbar({ message: 'Nothing in your calendar clashes' });
      return;
    }
    const shouldDecline = await showDialog({
      title: `You’re busy on ${formatCount(busyDates.length, 'date')}`,
      message: busyDates
        .map(({ date, labels }) => joinParts([labels.day, foundConflicts.get(date)?.title], ': '))
        .join('\n'),
      confirmLabel: 'Set to no',
      cancelLabel: 'Leave as is',
    });
    if (shouldDecline) {
      onDecline(busyDates);
    }
  }

  function checkCalendar(): Promise<void> {
    return runRequest(async () => {
      const foundConflicts = await dispatch(loadCalendarConflicts(event));
      await (foundConflicts ? showConflicts(foundConflicts) : explainDeniedPermission());
    });
  }

  return { conflicts, checkCalendar };
}
