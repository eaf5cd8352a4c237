import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Sheet, type SheetControls } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { countDates, type DateRange, formatDateRange } from '@/utils/calendarDates';
import { formatCount } from '@/utils/text';

import { getRangeError } from './eventFormSchema';
import { MonthCalendar } from './MonthCalendar';
import { QuickRangeChips } from './QuickRangeChips';

interface DateRangeSheetProps extends SheetControls {
  today: string;
  value: DateRange | null;
  onChange(range: DateRange): void;
}

export function DateRangeSheet({
  today,
  value,
  isOpen,
  onChange,
  onClose,
}: DateRangeSheetProps): ReactNode {
  // The first tap selects one date, and the second extends it to a range, in either direction.
  const [anchorDate, setAnchorDate] = useState<string | null>(null);

  function selectDate(date: string): void {
    if (anchorDate === null) {
      setAnchorDate(date);
      onChange({ startDate: date, endDate: date });
    } else if (date < anchorDate) {
      selectRange({ startDate: date, endDate: anchorDate });
    } else {
      selectRange({ startDate: anchorDate, endDate: date });
    }
  }

  function selectRange(range: DateRange): void {
    setAnchorDate(null);
    onChange(range);
  }

  function closeSheet(): void {
    setAnchorDate(null);
    onClose();
  }

  return (
    <Sheet
      title="Choose dates"
      subtitle={anchorDate ? 'Now tap the last date.' : 'Tap the first date, then the last.'}
      isOpen={isOpen}
      onClose={closeSheet}
    >
      <ScrollView alwaysBounceVertical={false} style={styles.fullWidth}>
        <Column gap="medium">
          <QuickRangeChips
            today={today}
            value={value}
            variant="field"
            inset={spacing.gutter}
            onChange={selectRange}
          />
          <View style={styles.inset}>
            <MonthCalendar selectedRange={value} minDate={today} onSelectDate={selectDate} />
          </View>
        </Column>
      </ScrollView>
      <Row>
        <Column fill>{value && <RangeSummary range={value} />}</Column>
        <Button label="Done" onPress={closeSheet} />
      </Row>
    </Sheet>
  );
}

function RangeSummary({ range }: { range: DateRange }): ReactNode {
  const error = getRangeError(range);
  return (
    <>
      <Text variant="bodyStrong">{formatDateRange(range)}</Text>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="detail" color="textMuted">
          {formatCount(countDates(range), 'day')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the sheet.
  fullWidth: { marginHorizontal: -spacing.gutter },
  inset: { marginHorizontal: spacing.gutter },
});
