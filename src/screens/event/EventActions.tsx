import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useDevice } from '@/context/DeviceContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EventData } from '@/hooks/useEventData';
import { OFFLINE_NOTE, useIsOffline } from '@/hooks/useIsOffline';
import { useNotificationOffer } from '@/hooks/useNotificationOffer';
import { useShareEvent } from '@/hooks/useShareEvent';
import {
  canAnswer,
  getAnswerActionLabel,
  isAcceptingAnswers,
  isEventExpired,
} from '@/utils/eventStatus';
import { buildReminderMessage } from '@/utils/shareMessages';

import { useEventActions } from './useEventActions';

/** What this person can do with the event, besides the screen's pinned action. */
export function EventActions({ data }: { data: EventData }): ReactNode {
  if (!data.isOrganizer && !data.ownResponse) {
    return null;
  }
  return (
    <>
      <PlanningActions data={data} />
      <ManagementActions data={data} />
    </>
  );
}

function PlanningActions({ data }: { data: EventData }): ReactNode {
  const navigation = useAppNavigation();
  const { sharing } = useDevice();
  const shareEvent = useShareEvent(data);
  const offer = useNotificationOffer(data);
  const { event, isOrganizer } = data;
  const hasAnswered = data.ownResponse !== null;
  const params = { slug: event.slug };

  return (
    <ListCard>
      {isOrganizer && canAnswer(event, hasAnswered) && (
        <ListRow
          icon="checkbox-outline"
          label={getAnswerActionLabel(hasAnswered)}
          description={hasAnswered ? undefined : 'You aren’t counted until you answer'}
          onPress={() => navigation.navigate('Respond', params, { pop: true })}
        />
      )}
      {isOrganizer && isAcceptingAnswers(event) && (
        <ListRow
          icon="chatbubble-ellipses-outline"
          label="Remind the group"
          onPress={() => sharing.shareMessage(buildReminderMessage(event, data.results))}
        />
      )}
      {isOrganizer && event.status === 'confirmed' && !event.isPast && (
        <ListRow icon="megaphone-outline" label="Tell the group" onPress={shareEvent} />
      )}
      {hasAnswered && !event.isPast && (
        <ListRow
          icon="leaf-outline"
          label="Guests and dietary needs"
          onPress={() => navigation.navigate('Attendance', params)}
        />
      )}
      {offer && (
        <ListRow icon="notifications-outline" label={offer.label} onPress={offer.acceptOffer} />
      )}
    </ListCard>
  );
}

function ManagementActions({ data }: { data: EventData }): ReactNode {
  const navigation = useAppNavigation();
  const disabledReason = useIsOffline() ? OFFLINE_NOTE : undefined;
  const { promptToUnconfirm, promptToDelete, promptToLeave } = useEventActions(data);
  const { event, isOrganizer, ownResponse } = data;
  const params = { slug: event.slug };

  return (
    <ListCard>
      {isOrganizer && !isEventExpired(event) && (
        <ListRow
          icon="create-outline"
          label="Edit event"
          disabledReason={disabledReason}
          onPress={() => navigation.navigate('EditEvent', params)}
        />
      )}
      {isOrganizer && event.status === 'confirmed' && (
        <ListRow
          icon="arrow-undo-outline"
          label="Unconfirm"
          disabledReason={disabledReason}
          onPress={promptToUnconfirm}
        />
      )}
      <ListRow
        icon="phone-portrait-outline"
        label="Use on another device"
        onPress={() => navigation.navigate('PrivateLink', params)}
      />
      {ownResponse && (
        <ListRow
          icon="exit-outline"
          label={isOrganizer ? 'Remove my answers' : 'Leave'}
          isDestructive
          disabledReason={disabledReason}
          onPress={() => promptToLeave(ownResponse.id)}
        />
      )}
      {isOrganizer && (
        <ListRow
          icon="trash-outline"
          label="Delete event"
          isDestructive
          disabledReason={disabledReason}
          onPress={promptToDelete}
        />
      )}
    </ListCard>
  );
}
