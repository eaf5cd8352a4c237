import { type ReactNode, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field, FIELD_CONTROL_STYLE } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { countDates, type DateRange, formatDateRange, getToday } from '@/utils/calendarDates';
import { formatCount } from '@/utils/text';

import { DateRangeSheet } from './DateRangeSheet';
import type { EventFormValues } from './eventFormSchema';
import { QuickRangeChips } from './QuickRangeChips';

export function DateRangeField({ disabled }: { disabled: boolean }): ReactNode {
  const { control, setValue, trigger } = useFormContext<EventFormValues>();
  const { errors } = useFormState({ control });
  const [startDate, endDate, tz] = useWatch({ control, name: ['startDate', 'endDate', 'tz'] });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const range = startDate && endDate ? { startDate, endDate } : null;
  const text = range ? formatDateRange(range) : 'Choose dates';
  const color = range && !disabled ? 'text' : 'textMuted';

  function changeRange(newRange: DateRange): void {
    setValue('startDate', newRange.startDate, { shouldDirty: true });
    setValue('endDate', newRange.endDate, { shouldDirty: true });
    void trigger(['startDate', 'endDate', 'replyByDate']);
  }

  const pickerProps = { today: getToday(tz), value: range, onChange: changeRange };
  return (
    <Field label="Dates" error={errors.startDate?.message ?? errors.endDate?.message}>
      <Touchable
        aria-label={`Dates: ${text}`}
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row style={FIELD_CONTROL_STYLE}>
          <Icon name="calendar-outline" color={color} />
          <Column fill>
            <Text variant={range ? 'bodyStrong' : 'body'} color={color}>
              {text}
            </Text>
          </Column>
          {range && (
            <Text variant="detail" color="textMuted">
              {formatCount(countDates(range), 'day')}
            </Text>
          )}
          {!disabled && <Icon name="chevron-forward" size={16} />}
        </Row>
      </Touchable>
      {!disabled && (
        <View style={styles.chips}>
          <QuickRangeChips
            {...pickerProps}
            variant="surface"
            inset={FIELD_CONTROL_STYLE.paddingHorizontal}
          />
        </View>
      )}
      <DateRangeSheet {...pickerProps} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { paddingBottom: spacing.medium },
});
