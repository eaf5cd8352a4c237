import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import type { EventData } from '@/hooks/useEventData';
import { type DateRange, isSameRange } from '@/utils/calendarDates';
import { EXPIRED_NOTE } from '@/utils/eventStatus';
import { formatDayAndTime } from '@/utils/pollDates';

/** Says why the form is read-only, or that its dates changed while it was open. */
export function RespondNotice({ data }: { data: EventData }): ReactNode {
  const [initialRange] = useState<DateRange>(data.event);
  const content = getNoticeContent(data, initialRange);
  return (
    content && (
      <View style={styles.notice}>
        <Notice {...content} />
      </View>
    )
  );
}

function getNoticeContent(
  { event, confirmedDate, ownResponse, isOrganizer }: EventData,
  initialRange: DateRange,
): ComponentProps<typeof Notice> | null {
  if (confirmedDate) {
    const advice =
      ownResponse || isOrganizer ? '' : `, so let ${event.organizerName} know if you’re coming`;
    const message = `Confirmed for ${formatDayAndTime(confirmedDate.labels)}. Answers are closed${advice}.`;
    return { tone: 'success', icon: 'checkmark-circle', message };
  }
  if (event.isPast) {
    return { icon: 'time-outline', message: EXPIRED_NOTE };
  }
  if (event.isFull && !ownResponse) {
    return { icon: 'people-outline', message: 'This event is full' };
  }
  if (!isSameRange(event, initialRange)) {
    const message = 'The organiser changed the dates. Check your answers before you submit.';
    return { icon: 'calendar-outline', message };
  }
  return null;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.medium },
});
