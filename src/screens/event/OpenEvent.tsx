import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Cover } from '@/components/Cover';
import { OrganizerPill } from '@/components/OrganizerPill';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Row } from '@/components/ui/Stack';
import { useTheme } from '@/context/ThemeContext';
import type { EventData } from '@/hooks/useEventData';
import { useShareEvent } from '@/hooks/useShareEvent';

import { EventActions } from './EventActions';
import { EventSummaryCard } from './EventSummaryCard';
import { OpenEventFooter } from './OpenEventFooter';

// The part of the cover that shows between the header and the card.
const COVER_SHARE_OF_WINDOW = 0.1;
// The rest of the cover's height: behind the header, and behind the top of the card.
const COVER_OVERLAP = 156;

export function OpenEvent({ data }: { data: EventData }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingTop = useWindowDimensions().height * COVER_SHARE_OF_WINDOW;
  const shareEvent = useShareEvent(data);

  return (
    <Screen hasLightStatusBar footer={<OpenEventFooter data={data} />}>
      <View
        style={[
          styles.cover,
          { top: -insets.top, height: insets.top + paddingTop + COVER_OVERLAP },
        ]}
      >
        <Cover coverId={data.event.coverId} style={StyleSheet.absoluteFill} />
        <LinearGradient colors={[colors.coverScrim, colors.coverScrimClear]} style={styles.scrim} />
      </View>
      <Header>
        <IconButton icon="share-outline" label="Share link" onPress={shareEvent} />
      </Header>
      <ScreenScrollView contentContainerStyle={{ paddingTop }}>
        <View>
          <Row style={styles.pill}>
            <OrganizerPill data={data} />
          </Row>
          <EventSummaryCard data={data} />
        </View>
        <EventActions data={data} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', left: 0, right: 0 },
  scrim: { height: 100 },
  pill: { zIndex: 1, marginBottom: -24, paddingHorizontal: 14 },
});
