import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BestDateBanner } from '@/components/BestDateBanner';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { StatusBadge } from '@/components/StatusBadge';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { EventData } from '@/hooks/useEventData';
import { formatReplyBy } from '@/utils/eventStatus';
import { formatSchedule } from '@/utils/pollDates';

import { EventTiles } from './EventTiles';
import { formatZoneNote } from './zoneNote';

export function EventSummaryCard({ data }: { data: EventData }): ReactNode {
  const { event, dates } = data;
  return (
    <Card gap="medium" style={styles.card}>
      <Row wrap style={styles.heading}>
        <Text variant="title" role="heading" style={styles.title}>
          {event.title}
        </Text>
        <StatusBadge event={event} />
      </Row>
      <StaleDataNotice data={data} />
      <Panel gap="small">
        <Detail icon="location" text={event.place} />
        <Detail icon="calendar" text={formatSchedule(dates)} />
        <Detail icon="globe" text={formatZoneNote(data)} />
        <Detail icon="hourglass" text={formatReplyBy(event)} />
      </Panel>
      <BestDateBanner data={data} />
      <EventTiles data={data} />
    </Card>
  );
}

function Detail({ icon, text }: { icon: IconName; text: string | null }): ReactNode {
  if (text === null) {
    return null;
  }
  return (
    <Row style={styles.detail}>
      <Icon name={icon} size={18} />
      <Column fill>
        <Text selectable>{text}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 36 },
  heading: { justifyContent: 'space-between' },
  title: { maxWidth: '100%' },
  detail: { gap: 10 },
});
