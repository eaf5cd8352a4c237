import type { ReactNode } from 'react';

import { Ticket } from '@/components/Ticket';
import { AvatarStack } from '@/components/ui/Avatar';
import { useDevice } from '@/context/DeviceContext';
import { useSnackbar } from '@/context/SnackbarContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EventData } from '@/hooks/useEventData';
import { useBookingSummary } from '@/hooks/usePrivateReads';
import { formatHeadCount, formatTableSize } from '@/utils/attendance';
import { formatRelativeDate, getToday } from '@/utils/calendarDates';
import { formatMenuSummary } from '@/utils/menuSummary';
import { formatDayAndTime, type PollDate } from '@/utils/pollDates';
import { formatCount, joinParts } from '@/utils/text';

import { TicketRow } from './TicketRow';
import { formatZoneNote } from './zoneNote';

export interface ConfirmedEventProps {
  data: EventData;
  confirmedDate: PollDate;
}

export function ConfirmedTicket({ data, confirmedDate }: ConfirmedEventProps): ReactNode {
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const { links } = useDevice();
  const attendees = useBookingSummary(data).currentData?.attendees ?? [];
  const { event, menu, display } = data;
  const params = { slug: event.slug };
  const relativeDate = formatRelativeDate(confirmedDate.viewerDate, getToday(display.viewerZone));
  const attendingNames = attendees
    .filter(({ status }) => status === 'attending')
    .map(({ displayName }) => displayName);

  function openDirections(): void {
    links.openMaps(event.place).catch(() => showSnackbar({ message: 'No maps app is installed' }));
  }

  return (
    <Ticket
      coverId={event.coverId}
      title={formatDayAndTime(confirmedDate.labels)}
      subtitle={joinParts([joinParts([event.title, relativeDate]), formatZoneNote(data)], '\n')}
    >
      <TicketRow
        icon="location-outline"
        title={event.place}
        caption="Directions"
        onPress={openDirections}
      />
      {event.headCount && (
        <TicketRow
          icon="people-outline"
          title={formatTableSize(event.headCount)}
          caption={formatHeadCount(event.headCount)}
          onPress={data.isOrganizer ? () => navigation.navigate('Booking', params) : undefined}
        >
          <AvatarStack names={attendingNames} />
        </TicketRow>
      )}
      <TicketRow
        icon="restaurant-outline"
        title="Menu"
        caption={formatMenuSummary(menu, { includesVoteCount: true })}
        onPress={() => navigation.navigate('Menu', params)}
      />
      <TicketRow
        icon="grid-outline"
        title="Results"
        caption={formatCount(event.responseCount, 'answer')}
        onPress={() => navigation.navigate('Results', params, { pop: true })}
      />
    </Ticket>
  );
}
