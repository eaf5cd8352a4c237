import type { ReactNode } from 'react';

import { AddToCalendarButton } from '@/components/AddToCalendarButton';
import { PlanAgainButton } from '@/components/PlanAgainButton';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { sizes } from '@/constants/theme';
import { useShareEvent } from '@/hooks/useShareEvent';

import { AttendanceCard } from './AttendanceCard';
import { type ConfirmedEventProps, ConfirmedTicket } from './ConfirmedTicket';
import { EventActions } from './EventActions';

export function ConfirmedEvent({ data, confirmedDate }: ConfirmedEventProps): ReactNode {
  const shareEvent = useShareEvent(data);
  const { event, ownResponse, isOrganizer } = data;
  const isUpcoming = !event.isPast;

  const footer = isUpcoming ? (
    <Footer isTransparent>
      <AddToCalendarButton event={event} confirmedDate={confirmedDate} icon="calendar-outline" />
      <IconButton
        icon="share-outline"
        label="Share link"
        variant="secondary"
        size={sizes.control}
        onPress={shareEvent}
      />
    </Footer>
  ) : (
    <Footer isTransparent>
      <PlanAgainButton slug={event.slug} />
    </Footer>
  );

  return (
    <Screen gradient="ticket" footer={footer}>
      <Header title={isUpcoming ? 'It’s a date!' : 'Hope it was good!'} variant="ticket" />
      <ScreenScrollView>
        <StaleDataNotice data={data} />
        {isUpcoming && !ownResponse && !isOrganizer && (
          <Notice
            icon="chatbubble-ellipses-outline"
            message={`Answers are closed, so let ${event.organizerName} know if you’re coming.`}
          />
        )}
        <ConfirmedTicket data={data} confirmedDate={confirmedDate} />
        {isUpcoming && ownResponse && (
          <AttendanceCard
            data={data}
            responseId={ownResponse.id}
            frozenAnswer={ownResponse.answers[confirmedDate.date]}
          />
        )}
        <EventActions data={data} />
      </ScreenScrollView>
    </Screen>
  );
}
