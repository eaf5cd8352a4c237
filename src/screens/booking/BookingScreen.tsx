import type { ReactNode } from 'react';

import { DietaryTotalsCard } from '@/components/DietaryTotalsCard';
import { EventLoader } from '@/components/EventLoader';
import { PrivateReadFallback } from '@/components/PrivateReadFallback';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { Panel } from '@/components/ui/Panel';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import type { RouteProps } from '@/constants/routes';
import { useDevice } from '@/context/DeviceContext';
import { useCopyText } from '@/hooks/useCopyText';
import type { EventData } from '@/hooks/useEventData';
import { useBookingSummary } from '@/hooks/usePrivateReads';
import { buildBookingMessage } from '@/utils/shareMessages';

import { AttendeeGroups } from './AttendeeGroups';
import { HeadCountCard } from './HeadCountCard';

export function BookingScreen({ route }: RouteProps<'Booking'>): ReactNode {
  return (
    <EventLoader slug={route.params.slug} title="Booking" skeletonHeights={[52, 120, 52]}>
      {(data) => <BookingContent data={data} />}
    </EventLoader>
  );
}

function BookingContent({ data }: { data: EventData }): ReactNode {
  const read = useBookingSummary(data);
  const { event, menu, confirmedDate, display } = data;
  const { headCount } = event;

  if (!confirmedDate || !headCount) {
    return (
      <StackScreen title="Booking">
        <EmptyState
          icon="calendar-outline"
          title="No date is confirmed"
          message="Confirm a date to see who is coming."
        />
      </StackScreen>
    );
  }
  if (!read.currentData) {
    return (
      <StackScreen title="Booking">
        <StaleDataNotice data={data} />
        <HeadCountCard data={data} headCount={headCount} />
        <PrivateReadFallback read={read} />
      </StackScreen>
    );
  }

  const { attendees, dietaryTotals } = read.currentData;
  const booking = { event, confirmedDate, headCount, dietaryTotals, menu };
  const message = buildBookingMessage(booking, display.is12HourClock);
  const hasSeats = headCount.total > 0;
  return (
    <StackScreen title="Booking" footer={hasSeats && <MessageFooter message={message} />}>
      <StaleDataNotice data={data} />
      <HeadCountCard data={data} headCount={headCount} />
      {hasSeats && (
        <Card gap="medium">
          <SectionHeading title="Message for the restaurant" />
          <Panel>
            <Text selectable>{message}</Text>
          </Panel>
        </Card>
      )}
      <DietaryTotalsCard totals={dietaryTotals} />
      <AttendeeGroups attendees={attendees} />
    </StackScreen>
  );
}

function MessageFooter({ message }: { message: string }): ReactNode {
  const { sharing } = useDevice();
  const copyText = useCopyText();
  return (
    <Footer>
      <Button
        label="Copy"
        variant="secondary"
        onPress={() => copyText(message, 'Message copied')}
      />
      <Button
        fill
        label="Share message"
        icon="share-outline"
        onPress={() => sharing.shareMessage(message)}
      />
    </Footer>
  );
}
