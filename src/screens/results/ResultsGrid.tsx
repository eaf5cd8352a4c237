import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { Animated, type ScrollView, StyleSheet, View } from 'react-native';

import type { EventData } from '@/hooks/useEventData';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { DateHeaderRow } from './DateHeaderRow';
import {
  computeColumnWidths,
  computeRevealOffset,
  type GridLayout,
  MIN_SCROLLING_ROW_COUNT,
  ROW_HEIGHT,
} from './gridLayout';
import { ResponseRow } from './ResponseRow';
import { TallyRows } from './TallyRows';

interface ResultsGridProps {
  data: EventData;
  width: number;
  onSelectDate(date: string): void;
}

/**
 * A table whose names, dates and footer stay in view.
 *
 * The horizontal scroll view supplies the gesture and its offset. The table inside it is moved by
 * that offset, so it stays still, and each row moves its date cells back. The list therefore stays
 * as wide as the screen, with its refresh spinner and scroll bar in view.
 */
export function ResultsGrid({ data, width, onSelectDate }: ResultsGridProps): ReactNode {
  const { dates, results, ownResponse } = data;
  const pullToRefresh = usePullToRefresh();
  const hasScrollingRows = results.responses.length >= MIN_SCROLLING_ROW_COUNT;
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const layout = useMemo<GridLayout>(
    () => ({
      ...computeColumnWidths(width, dates.length),
      columnOffset: Animated.multiply(scrollOffset, -1),
    }),
    [width, dates.length, scrollOffset],
  );

  const scrollView = useRef<ScrollView>(null);
  const hasRevealed = useRef(false);

  function revealHighlightedDate(): void {
    const date = data.confirmedDate ?? data.bestDate;
    if (date && !hasRevealed.current) {
      const x = computeRevealOffset(width, dates.length, dates.indexOf(date));
      scrollView.current?.scrollTo({ x });
    }
    hasRevealed.current = true;
  }

  return (
    <Animated.ScrollView
      ref={scrollView}
      horizontal
      bounces={false}
      overScrollMode="never"
      // A column cut at the leading edge would show 126 as 26.
      snapToInterval={layout.columnsWidth / dates.length}
      scrollEventThrottle={1}
      style={styles.scrollView}
      contentContainerStyle={{ width: layout.nameWidth + layout.columnsWidth }}
      onContentSizeChange={revealHighlightedDate}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollOffset } } }], {
        useNativeDriver: true,
      })}
    >
      <Animated.View
        role="table"
        aria-label="Answers by person and date"
        style={{ width, transform: [{ translateX: scrollOffset }] }}
      >
        <DateHeaderRow layout={layout} dates={dates} onSelectDate={onSelectDate} />
        {/* As tall as its rows, until the screen is full. */}
        <View style={[styles.rows, { height: results.responses.length * ROW_HEIGHT }]}>
          <FlashList
            data={results.responses}
            keyExtractor={(response) => response.id}
            renderItem={({ item: response }) => (
              <ResponseRow
                layout={layout}
                dates={dates}
                response={response}
                isOwnResponse={response.id === ownResponse?.id}
              />
            )}
            scrollEnabled={hasScrollingRows}
            {...(hasScrollingRows && pullToRefresh)}
          />
        </View>
        <TallyRows layout={layout} dates={dates} />
      </Animated.View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  rows: { flexShrink: 1 },
});
