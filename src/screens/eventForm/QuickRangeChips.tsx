import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ButtonVariant } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/constants/theme';
import { type DateRange, isSameRange } from '@/utils/calendarDates';

import { getQuickRanges } from './quickRanges';

interface QuickRangeChipsProps {
  today: string;
  value: DateRange | null;
  variant: ButtonVariant;
  /** Horizontal padding inside the scrolling area. */
  inset: number;
  onChange(range: DateRange): void;
}

export function QuickRangeChips({
  today,
  value,
  variant,
  inset,
  onChange,
}: QuickRangeChipsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.chips, { paddingHorizontal: inset }]}
    >
      {getQuickRanges(today).map(({ label, range }) => (
        <Chip
          key={label}
          role="radio"
          aria-checked={value !== null && isSameRange(value, range)}
          label={label}
          variant={variant}
          onPress={() => onChange(range)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.small },
});
