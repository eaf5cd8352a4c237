import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { parseDate } from '@/utils/calendarDates';

export interface RangeMarking {
  startingDay?: boolean;
  endingDay?: boolean;
}

/** The props that react-native-calendars passes to a day component. */
interface CalendarDayProps {
  date?: DateData;
  state?: string;
  /** Present on the days inside the selected range. */
  marking?: RangeMarking;
  onPress?(date?: DateData): void;
}

export function CalendarDay({ date, state, marking, onPress }: CalendarDayProps): ReactNode {
  const { colors } = useTheme();
  if (!date) {
    return null;
  }
  const isDisabled = state === 'disabled';
  const isEndpoint = marking?.startingDay || marking?.endingDay;
  const unselectedColor = isDisabled ? 'track' : 'text';

  return (
    <Touchable
      aria-label={parseDate(date.dateString).toFormat('cccc d LLLL yyyy')}
      aria-selected={marking !== undefined}
      disabled={isDisabled}
      style={styles.day}
      onPress={() => onPress?.(date)}
    >
      {marking && (
        <View
          style={[
            StyleSheet.absoluteFill,
            marking.startingDay && styles.rangeStart,
            marking.endingDay && styles.rangeEnd,
            { backgroundColor: colors.voteBar },
          ]}
        />
      )}
      <View style={[styles.number, isEndpoint && { backgroundColor: colors.primary }]}>
        <Text
          variant={isEndpoint || state === 'today' ? 'bodyStrong' : 'body'}
          color={isEndpoint ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'stretch', alignItems: 'center' },
  rangeStart: { left: '50%' },
  rangeEnd: { right: '50%' },
  number: {
    width: '100%',
    maxWidth: sizes.compact,
    height: sizes.compact,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
