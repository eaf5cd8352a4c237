import type { ReactNode } from 'react';

import { useDevice } from '@/context/DeviceContext';
import { useDialog } from '@/context/DialogContext';
import { useSnackbar } from '@/context/SnackbarContext';
import { useRequest } from '@/hooks/useRequest';
import type { EventDate, EventDetails } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import {
  type CalendarOutcome,
  saveCalendarEntry,
  shareCalendarFile,
} from '@/store/thunks/calendar';

import { Button, type ButtonProps } from './ui/Button';

interface AddToCalendarButtonProps extends Pick<ButtonProps, 'icon' | 'isCompact'> {
  event: EventDetails;
  confirmedDate: EventDate;
}

const OUTCOME_MESSAGES: Record<CalendarOutcome, string> = {
  added: 'Added to your calendar',
  updated: 'Your calendar entry is up to date',
  permission_denied: 'Supperday isn’t allowed to use your calendar.',
  no_writable_calendar: 'This phone has no calendar that Supperday can add to.',
};

export function AddToCalendarButton({
  event,
  confirmedDate,
  ...buttonProps
}: AddToCalendarButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const showSnackbar = useSnackbar();
  const { haptics } = useDevice();
  const { runRequest, isPending } = useRequest();

  async function addToCalendar(): Promise<void> {
    const outcome = await dispatch(saveCalendarEntry(event, confirmedDate));
    if (outcome === 'added' || outcome === 'updated') {
      haptics.playSuccess();
      showSnackbar({ message: OUTCOME_MESSAGES[outcome] });
      return;
    }
    const shouldShareFile = await showDialog({
      title: 'Can’t add to your calendar',
      message: `${OUTCOME_MESSAGES[outcome]} You can share an .ics file to any calendar app instead.`,
      confirmLabel: 'Share .ics file',
    });
    if (shouldShareFile) {
      await runRequest(() => dispatch(shareCalendarFile(event.slug)));
    }
  }

  return (
    <Button
      fill
      label="Add to calendar"
      isLoading={isPending}
      onPress={() => runRequest(addToCalendar)}
      {...buttonProps}
    />
  );
}
