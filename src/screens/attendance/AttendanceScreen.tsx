import type { ReactNode } from 'react';

import { EventLoader } from '@/components/EventLoader';
import { PrivateReadFallback } from '@/components/PrivateReadFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import type { RouteProps } from '@/constants/routes';
import type { EventData } from '@/hooks/useEventData';
import { useAttendance } from '@/hooks/usePrivateReads';

import { ATTENDANCE_TITLE, AttendanceForm } from './AttendanceForm';

export function AttendanceScreen({ route }: RouteProps<'Attendance'>): ReactNode {
  return (
    <EventLoader slug={route.params.slug} title={ATTENDANCE_TITLE} skeletonHeights={[52, 120, 52]}>
      {(data) => <AttendanceContent data={data} />}
    </EventLoader>
  );
}

function AttendanceContent({ data }: { data: EventData }): ReactNode {
  const read = useAttendance(data);
  const { event, ownResponse } = data;

  if (ownResponse && read.currentData) {
    return (
      <AttendanceForm event={event} responseId={ownResponse.id} attendance={read.currentData} />
    );
  }
  return (
    <StackScreen title={ATTENDANCE_TITLE}>
      {ownResponse ? (
        <PrivateReadFallback read={read} />
      ) : (
        <EmptyState
          icon="exit-outline"
          title="You left this event"
          message="Your answers were deleted on another device."
        />
      )}
    </StackScreen>
  );
}
