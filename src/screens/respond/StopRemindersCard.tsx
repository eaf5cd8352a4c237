import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useSnackbar } from '@/context/SnackbarContext';
import type { EventData } from '@/hooks/useEventData';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { removeEntry } from '@/store/slices/entriesSlice';

/** An event that was only opened is not on Home and has no Leave, so its reminders stop here. */
export function StopRemindersCard({ data }: { data: EventData }): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { slug } = data.event;
  const isReminded = useAppSelector((state) => state.settings.reminderOn && slug in state.entries);

  function stopReminders(): void {
    dispatch(removeEntry(slug));
    showSnackbar({ message: 'No more reminders, unless you open this event again' });
  }

  if (!isReminded || data.isOrganizer || data.ownResponse) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="notifications-off-outline"
        label="Don’t remind me about this"
        onPress={stopReminders}
      />
    </ListCard>
  );
}
