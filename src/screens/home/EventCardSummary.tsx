import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Cover } from '@/components/Cover';
import { StatusBadge } from '@/components/StatusBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import type { EventData } from '@/hooks/useEventData';
import { formatReplyBy } from '@/utils/eventStatus';
import { formatDayAndTime, formatSchedule } from '@/utils/pollDates';
import { joinParts } from '@/utils/text';

interface DetailProps {
  icon: IconName;
  text: string;
}

export function EventCardSummary({ data }: { data: EventData }): ReactNode {
  const { event } = data;
  const replyBy = formatReplyBy(event);

  return (
    <Row gap="medium" style={styles.summary}>
      <Column fill style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {event.title}
        </Text>
        <Detail icon="location-outline" text={event.place} />
        <Detail {...getDateDetail(data)} />
        {replyBy && <Detail icon="hourglass-outline" text={replyBy} />}
        <Row>
          <StatusBadge event={event} />
        </Row>
      </Column>
      <Cover coverId={event.coverId} style={styles.cover} />
    </Row>
  );
}

function Detail({ icon, text }: DetailProps): ReactNode {
  return (
    <Row style={styles.text}>
      <Icon name={icon} size={15} color="textMuted" />
      <Column fill>
        <Text variant="detail" color="textMuted" numberOfLines={3}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}

function getDateDetail({ confirmedDate, bestDate, dates }: EventData): DetailProps {
  if (confirmedDate) {
    const text = joinParts(
      [formatDayAndTime(confirmedDate.labels), confirmedDate.eventDayNote],
      '\n',
    );
    return { icon: 'calendar-outline', text };
  }
  return bestDate
    ? {
        icon: 'star',
        text: joinParts([`Best so far: ${bestDate.labels.day}`, bestDate.eventDayNote], '\n'),
      }
    : { icon: 'calendar-outline', text: formatSchedule(dates) };
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  text: { gap: 5 },
  cover: { width: '34%', aspectRatio: 1, borderRadius: radii.field },
});
