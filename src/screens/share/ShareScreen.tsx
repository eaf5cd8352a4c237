import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EventLoader } from '@/components/EventLoader';
import { QrCode } from '@/components/QrCode';
import { Ticket } from '@/components/Ticket';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { RouteProps } from '@/constants/routes';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCopyText } from '@/hooks/useCopyText';
import type { EventData } from '@/hooks/useEventData';
import { useShareEvent } from '@/hooks/useShareEvent';
import { formatSchedule } from '@/utils/pollDates';
import { joinParts } from '@/utils/text';

export function ShareScreen({ route }: RouteProps<'Share'>): ReactNode {
  return (
    <EventLoader
      slug={route.params.slug}
      title="Invite your group"
      skeletonHeights={[300, 100, 52]}
    >
      {(data) => <ShareContent data={data} />}
    </EventLoader>
  );
}

function ShareContent({ data }: { data: EventData }): ReactNode {
  const navigation = useAppNavigation();
  const copyText = useCopyText();
  const shareEvent = useShareEvent(data);
  const { slug, coverId, title, place, shareUrl } = data.event;
  const schedule = formatSchedule(data.confirmedDate ? [data.confirmedDate] : data.dates);

  const footer = (
    <Footer isTransparent>
      <Button
        fill
        label="View event"
        variant="secondary"
        onPress={() => navigation.popTo('Event', { slug })}
      />
      <Button fill label="Share link" icon="share-outline" onPress={shareEvent} />
    </Footer>
  );

  return (
    <Screen gradient="ticket" footer={footer}>
      <Header title="Invite your group" variant="ticket" />
      <ScreenScrollView>
        <Ticket coverId={coverId} title={title} subtitle={joinParts([place, schedule])}>
          <Row>
            <Column fill gap="tiny">
              <Text variant="subheading">Scan or send the link</Text>
              <Text variant="detail" color="textMuted">
                Anyone can answer in a browser. No app or account needed.
              </Text>
            </Column>
            <QrCode value={shareUrl} label="QR code of the link" size={104} />
          </Row>
          <Panel gap="small" style={styles.link}>
            <Column fill>
              <Text variant="detail" selectable>
                {shareUrl.replace(/^https?:\/\//, '')}
              </Text>
            </Column>
            <Chip label="Copy" onPress={() => copyText(shareUrl, 'Link copied')} />
          </Panel>
        </Ticket>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: spacing.small,
    paddingVertical: spacing.tiny,
    paddingRight: spacing.tiny,
  },
});
