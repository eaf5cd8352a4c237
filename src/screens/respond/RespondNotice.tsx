import { type ReactNode, useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { EventData } from '@/hooks/useEventData';
import { isSameRange } from '@/utils/calendarDates';
import { EXPIRED_NOTE } from '@/utils/eventStatus';
import { formatDayAndTime } from '@/utils/pollDates';

/** Says why the form is read-only, or that its dates changed while it was open. */
export function RespondNotice({ data }: { data: EventData }): ReactNode {
  const { event, confirmedDate, ownResponse } = data;
  const [initialEvent] = useState(event);

  if (confirmedDate) {
    const advice = ownResponse ? '' : `, so let ${event.organizerName} know if you’re coming`;
    return (
      <Notice
        tone="success"
        icon="checkmark-circle"
        message={`Confirmed for ${formatDayAndTime(confirmedDate.labels)}. Answers are closed${advice}.`}
      />
    );
  }
  if (event.isPast) {
    return <Notice icon="time-outline" message={EXPIRED_NOTE} />;
  }
  if (event.isFull && !ownResponse) {
    return <Notice icon="people-outline" message="This event is full" />;
  }
  if (!isSameRange(event, initialEvent)) {
    return (
      <Notice
        icon="calendar-outline"
        message="The organiser changed the dates. Check your answers before you submit."
      />
    );
  }
  return null;
}
