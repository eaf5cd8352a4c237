import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { formatDayAndTime, type PollDate } from '@/utils/pollDates';
import { joinParts } from '@/utils/text';

import type { GridLayout } from './gridLayout';
import { GridRow } from './GridRow';
import { GridText } from './GridText';

interface DateHeaderRowProps {
  layout: GridLayout;
  dates: PollDate[];
  onSelectDate(date: string): void;
}

export function DateHeaderRow({ layout, dates, onSelectDate }: DateHeaderRowProps): ReactNode {
  const { colors } = useTheme();
  const hasSeveralMonths = new Set(dates.map(({ labels }) => labels.month)).size > 1;

  return (
    <GridRow layout={layout} header={null}>
      {dates.map((date) => {
        const { labels, isConfirmed, isRecommended } = date;
        const isHighlighted = isConfirmed || isRecommended;
        const color = isHighlighted ? 'onPrimary' : 'text';
        return (
          <View key={date.date} role="columnheader" style={styles.column}>
            <Touchable
              aria-label={formatHeaderLabel(date)}
              accessibilityHint="Lists who said what"
              style={[styles.date, isHighlighted && { backgroundColor: colors.primary }]}
              onPress={() => onSelectDate(date.date)}
            >
              <View style={styles.icon}>
                {isHighlighted && (
                  <Icon name={isConfirmed ? 'checkmark-circle' : 'star'} size={12} color="star" />
                )}
              </View>
              <GridText color={color}>{labels.weekday}</GridText>
              <GridText variant="subheading" color={color}>
                {labels.dayOfMonth}
              </GridText>
              {hasSeveralMonths && <GridText color={color}>{labels.shortMonth}</GridText>}
              {labels.eventDay && (
                <GridText variant="tiny" color={color} align="center">
                  ({labels.eventDay})
                </GridText>
              )}
            </Touchable>
          </View>
        );
      })}
    </GridRow>
  );
}

function formatHeaderLabel({ labels, eventDayNote, isRecommended, isConfirmed }: PollDate): string {
  return joinParts(
    [
      formatDayAndTime(labels),
      eventDayNote,
      isRecommended && 'Recommended',
      isConfirmed && 'Confirmed',
    ],
    ', ',
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, paddingBottom: 2 },
  date: { flexGrow: 1, alignItems: 'center', paddingVertical: 3, borderRadius: spacing.medium },
  icon: { height: 12 },
});
