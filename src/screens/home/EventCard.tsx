import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OrganizerPill } from '@/components/OrganizerPill';
import { AvatarStack } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EventData } from '@/hooks/useEventData';
import { useShareEvent } from '@/hooks/useShareEvent';
import { formatCount } from '@/utils/text';

import { EventCardSummary } from './EventCardSummary';
import { NextActionButton } from './NextActionButton';

const PILL_OVERLAP = 28;
const MIN_WIDTH_FOR_AVATARS = 375;

export function EventCard({ data }: { data: EventData }): ReactNode {
  const navigation = useAppNavigation();
  const shareEvent = useShareEvent(data);
  const { width, fontScale } = useWindowDimensions();
  const { event, results } = data;
  const hasRoomForAvatars = width / fontScale >= MIN_WIDTH_FOR_AVATARS;
  const names = results.responses.map(({ displayName }) => displayName);

  return (
    <View>
      <Row style={styles.pills}>
        <OrganizerPill data={data} />
        <Card isRaised style={styles.answersPill}>
          <AvatarStack names={hasRoomForAvatars ? names : []} />
          <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatCount(event.responseCount, 'answer')}
          </Text>
        </Card>
      </Row>
      <Card gap="medium" style={styles.card}>
        <Touchable onPress={() => navigation.navigate('Event', { slug: event.slug })}>
          <EventCardSummary data={data} />
        </Touchable>
        <Row>
          <NextActionButton data={data} />
          {!event.isPast && (
            <IconButton
              icon="paper-plane-outline"
              label="Share link"
              variant="secondary"
              onPress={shareEvent}
            />
          )}
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { zIndex: 1, justifyContent: 'space-between', paddingHorizontal: 6 },
  answersPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingVertical: 0,
    paddingLeft: 6,
    paddingRight: spacing.medium,
    borderRadius: radii.full,
  },
  card: { marginTop: -PILL_OVERLAP, paddingTop: PILL_OVERLAP + spacing.medium },
});
