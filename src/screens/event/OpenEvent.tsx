import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OrganizerPill } from '@/components/OrganizerPill';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import type { EventData } from '@/hooks/useEventData';
import { useShareEvent } from '@/hooks/useShareEvent';

import { CoverScreen } from './CoverScreen';
import { EventActions } from './EventActions';
import { EventSummaryCard } from './EventSummaryCard';
import { OpenEventFooter } from './OpenEventFooter';

export function OpenEvent({ data }: { data: EventData }): ReactNode {
  const shareEvent = useShareEvent(data);

  return (
    <CoverScreen
      event={data.event}
      headerAction={<IconButton icon="share-outline" label="Share link" onPress={shareEvent} />}
      footer={<OpenEventFooter data={data} />}
    >
      <View>
        <Row style={styles.pill}>
          <OrganizerPill data={data} />
        </Row>
        <EventSummaryCard data={data} />
      </View>
      <EventActions data={data} />
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  pill: { zIndex: 1, marginBottom: -24, paddingHorizontal: 14 },
});
