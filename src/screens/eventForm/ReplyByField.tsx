import { type ReactNode, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';
import { formatDate, getToday } from '@/utils/calendarDates';

import type { EventFormValues } from './eventFormSchema';
import { MonthCalendar } from './MonthCalendar';

export function ReplyByField(): ReactNode {
  const { control, trigger } = useFormContext<EventFormValues>();
  const { field, fieldState } = useController({ control, name: 'replyByDate' });
  const [endDate, tz] = useWatch({ control, name: ['endDate', 'tz'] });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const replyByDate = field.value;

  function changeDate(date: string | null): void {
    field.onChange(date);
    void trigger('replyByDate');
    setIsSheetOpen(false);
  }

  return (
    <View>
      {replyByDate ? (
        <PickerField
          label="Reply by"
          icon="hourglass-outline"
          value={formatDate(replyByDate)}
          error={fieldState.error?.message}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <Touchable aria-label="Add a reply-by date" onPress={() => setIsSheetOpen(true)}>
          <Row style={styles.addButton}>
            <Icon name="add-circle-outline" color="textMuted" />
            <Text variant="label" color="textMuted">
              Add a reply-by date
            </Text>
          </Row>
        </Touchable>
      )}
      <Sheet
        title="Reply by"
        subtitle="A nudge, not a lock: people can still answer later."
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <ScrollView alwaysBounceVertical={false}>
          <MonthCalendar
            selectedRange={replyByDate ? { startDate: replyByDate, endDate: replyByDate } : null}
            minDate={getToday(tz)}
            maxDate={endDate || undefined}
            onSelectDate={changeDate}
          />
        </ScrollView>
        {replyByDate && (
          <Button label="No reply-by date" variant="secondary" onPress={() => changeDate(null)} />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: { minHeight: sizes.compact },
});
