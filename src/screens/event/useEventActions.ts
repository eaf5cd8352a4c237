import { useSnackbar } from '@/context/SnackbarContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EventData } from '@/hooks/useEventData';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch } from '@/store/hooks';
import { deleteEvent, updateEvent } from '@/store/thunks/events';
import { deleteResponse } from '@/store/thunks/responses';

/** Each action asks first. */
interface EventActions {
  promptToUnconfirm(): Promise<void>;
  promptToDelete(): Promise<void>;
  promptToLeave(responseId: string): Promise<void>;
}

export function useEventActions({ event, isOrganizer }: EventData): EventActions {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const { confirmAndRunRequest } = useRequest();
  const { slug, title } = event;

  async function promptToUnconfirm(): Promise<void> {
    // Unconfirming alone would leave the event expired, so new dates go in the same request.
    if (event.dates.every(({ isPast }) => isPast)) {
      navigation.navigate('EditEvent', { slug, shouldUnconfirm: true });
      return;
    }
    const dialog = {
      title: 'Unconfirm the date?',
      message: 'Answers open again, and you can confirm any date.',
      confirmLabel: 'Unconfirm',
    };
    await confirmAndRunRequest(dialog, async () => {
      await dispatch(updateEvent(slug, { status: 'open' }));
      showSnackbar({ message: 'Answers are open again' });
    });
  }

  async function promptToDelete(): Promise<void> {
    const dialog = {
      title: `Delete ${title}?`,
      message: 'The link stops working for everyone. This can’t be undone.',
      confirmLabel: 'Delete event',
      isDestructive: true,
    };
    await confirmAndRunRequest(dialog, async () => {
      await dispatch(deleteEvent(slug));
      showSnackbar({ message: 'Event deleted' });
      navigation.popToTop();
    });
  }

  async function promptToLeave(responseId: string): Promise<void> {
    const dialog = {
      title: isOrganizer ? 'Remove your answers?' : `Leave ${title}?`,
      message: 'Your answers, menu votes, guests and dietary needs will be deleted.',
      confirmLabel: isOrganizer ? 'Remove my answers' : 'Leave',
      isDestructive: true,
    };
    await confirmAndRunRequest(dialog, async () => {
      await dispatch(deleteResponse(slug, responseId));
      showSnackbar({ message: 'Your answers were deleted' });
      if (!isOrganizer) {
        navigation.popToTop();
      }
    });
  }

  return { promptToUnconfirm, promptToDelete, promptToLeave };
}
