import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { BestDateBanner } from '@/components/BestDateBanner';
import { EventLoader } from '@/components/EventLoader';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { RouteProps } from '@/constants/routes';
import { spacing } from '@/constants/theme';
import type { EventData } from '@/hooks/useEventData';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useShareEvent } from '@/hooks/useShareEvent';

import { MIN_SCROLLING_ROW_COUNT } from './gridLayout';
import { ResultsCard } from './ResultsCard';
import { ResultsFooter } from './ResultsFooter';

// In a shorter window, or with large text, the banner would leave the grid no room for its rows.
const MIN_HEIGHT_FOR_BANNER = 640;

export function ResultsScreen({ route }: RouteProps<'Results'>): ReactNode {
  return (
    <EventLoader
      slug={route.params.slug}
      title="Results"
      skeletonHeights={[52, 36, 36, 36, 36, 90]}
    >
      {(data) => <ResultsContent data={data} />}
    </EventLoader>
  );
}

function ResultsContent({ data }: { data: EventData }): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const shareEvent = useShareEvent(data);
  const pullToRefresh = usePullToRefresh();
  const isShortGrid = data.results.responses.length < MIN_SCROLLING_ROW_COUNT;

  return (
    <Screen footer={<ResultsFooter data={data} />}>
      <Header title="Results">
        <IconButton icon="share-outline" label="Share link" onPress={shareEvent} />
      </Header>
      {data.results.responses.length === 0 ? (
        <ScreenScrollView refreshControl={<RefreshControl {...pullToRefresh} />}>
          <StaleDataNotice data={data} />
          <EmptyState
            icon="grid-outline"
            title="No answers yet — share the link"
            message="Everyone’s answers appear here as they come in."
          >
            <Button label="Share the link" icon="share-outline" onPress={shareEvent} />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <ScrollView
          scrollEnabled={isShortGrid}
          refreshControl={isShortGrid ? <RefreshControl {...pullToRefresh} /> : undefined}
          contentContainerStyle={[styles.content, !isShortGrid && styles.screenHeight]}
        >
          <StaleDataNotice data={data} />
          {height / fontScale >= MIN_HEIGHT_FOR_BANNER && <BestDateBanner data={data} />}
          <ResultsCard data={data} width={width - 2 * spacing.medium} />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, padding: spacing.medium, paddingTop: 0 },
  screenHeight: { flex: 1 },
});
