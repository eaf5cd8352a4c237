import { useSnackbar } from '@/context/SnackbarContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateSettings } from '@/store/slices/settingsSlice';
import { requestNotificationPermission } from '@/store/thunks/notifications';
import { isAcceptingAnswers } from '@/utils/eventStatus';

import type { EventData } from './useEventData';

interface NotificationOffer {
  label: string;
  acceptOffer(): Promise<void>;
}

/**
 * Offers the notification that suits this person's role, so that the system's permission prompt
 * appears when its reason is plain. Returns null if that notification is on, or was refused.
 */
export function useNotificationOffer({ event, isOrganizer }: EventData): NotificationOffer | null {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const permission = useAppSelector((state) => state.notifications.permission);
  const reminderOn = useAppSelector((state) => state.settings.reminderOn);

  async function acceptOffer(): Promise<void> {
    if ((await dispatch(requestNotificationPermission())) !== 'granted') {
      return;
    }
    if (isOrganizer) {
      dispatch(updateSettings({ reminderOn: true }));
    }
    showSnackbar({
      message: isOrganizer ? 'The daily reminder is on' : 'We’ll tell you when the date is set',
    });
  }

  const canOfferReminder = isOrganizer && permission === 'granted' && !reminderOn;
  if (!(permission === 'undetermined' || canOfferReminder) || !isAcceptingAnswers(event)) {
    return null;
  }
  return { label: isOrganizer ? 'Remind me to confirm' : 'Notify me of the date', acceptOffer };
}
