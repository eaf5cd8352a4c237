import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { fonts } from '@/constants/theme';
import { useDevice } from '@/context/DeviceContext';
import { useTheme } from '@/context/ThemeContext';
import {
  addDays,
  countDates,
  type DateRange,
  formatIsoDate,
  parseDate,
} from '@/utils/calendarDates';

import { CalendarDay, type RangeMarking } from './CalendarDay';

interface MonthCalendarProps {
  selectedRange: DateRange | null;
  minDate: string;
  maxDate?: string;
  onSelectDate(date: string): void;
}

export function MonthCalendar({
  selectedRange,
  minDate,
  maxDate,
  onSelectDate,
}: MonthCalendarProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { locale } = useDevice();
  const [month, setMonth] = useState(() =>
    parseDate(selectedRange?.startDate ?? minDate).startOf('month'),
  );

  return (
    <Column>
      <Row>
        <Column fill>
          <Text variant="subheading" role="heading" aria-live="polite">
            {month.toFormat('LLLL yyyy')}
          </Text>
        </Column>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="field"
          disabled={formatIsoDate(month) <= minDate}
          onPress={() => setMonth(month.minus({ months: 1 }))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="field"
          onPress={() => setMonth(month.plus({ months: 1 }))}
        />
      </Row>
      <Calendar
        // The calendar reads its theme only when it mounts.
        key={String(isDark)}
        initialDate={formatIsoDate(month)}
        minDate={minDate}
        maxDate={maxDate}
        firstDay={locale.getFirstWeekday()}
        markedDates={selectedRange ? buildRangeMarkings(selectedRange) : undefined}
        dayComponent={CalendarDay}
        hideArrows
        hideExtraDays
        renderHeader={() => null}
        style={styles.calendar}
        theme={{
          calendarBackground: colors.surface,
          textSectionTitleColor: colors.textMuted,
          textDayHeaderFontFamily: fonts.medium,
          weekVerticalMargin: 1,
        }}
        // A screen reader can change the month through the calendar's own header.
        onMonthChange={({ dateString }) => setMonth(parseDate(dateString).startOf('month'))}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
      />
    </Column>
  );
}

function buildRangeMarkings(range: DateRange): Record<string, RangeMarking> {
  const markings: Record<string, RangeMarking> = {};
  for (let dayOffset = 0; dayOffset < countDates(range); dayOffset++) {
    const date = addDays(range.startDate, dayOffset);
    markings[date] = { startingDay: date === range.startDate, endingDay: date === range.endDate };
  }
  return markings;
}

const styles = StyleSheet.create({
  // Tall enough for six weeks, so that the month buttons stay under the finger.
  calendar: { minHeight: 316, paddingLeft: 2, paddingRight: 2 },
});
