import { memo, type ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Answer } from '@/services/api/generated';
import type { PollDate } from '@/utils/pollDates';
import { joinParts } from '@/utils/text';

import { AnswerToggle } from './AnswerToggle';
import type { ResponseFormValues } from './responseForm';

interface DateRowProps {
  control: Control<ResponseFormValues>;
  date: PollDate;
  /** Shown instead of the unsent answer while the form is read-only. */
  savedAnswer: Answer | undefined;
  isReadOnly: boolean;
  /** The title of the calendar entry that clashes with this date. */
  conflictTitle: string | undefined;
}

export const DateRow = memo(function DateRow({
  control,
  date,
  savedAnswer,
  isReadOnly,
  conflictTitle,
}: DateRowProps): ReactNode {
  const { field } = useController({ control, name: `answers.${date.date}` });
  const caption = joinParts([date.labels.time, date.isPast ? 'Passed' : `${date.yesCount} yes`]);
  const isStarred = date.isRecommended && !isReadOnly;
  const conflict = conflictTitle !== undefined && joinParts(['Busy', conflictTitle], ': ');
  const label = joinParts(
    [
      date.labels.day,
      caption,
      date.isConfirmed && 'Confirmed',
      isStarred && 'Recommended',
      date.eventDayNote,
      conflict,
    ],
    ', ',
  );

  return (
    <Row gap="tiny" style={styles.row}>
      <Column fill accessible aria-label={label}>
        <Text variant="bodyStrong">{date.labels.day}</Text>
        <Row gap="tiny">
          <Text variant="detail" color="textMuted" style={styles.caption}>
            {caption}
          </Text>
          {isStarred && <Icon name="star" size={12} color="textMuted" />}
          {date.isConfirmed && <Icon name="checkmark-circle" size={16} color="yes" />}
        </Row>
        {date.eventDayNote && (
          <Text variant="caption" color="textMuted">
            {date.eventDayNote}
          </Text>
        )}
        {conflict && (
          <Text variant="captionStrong" color="maybe" numberOfLines={2}>
            {conflict}
          </Text>
        )}
      </Column>
      <AnswerToggle
        dateLabel={date.labels.day}
        value={isReadOnly ? savedAnswer : field.value}
        disabled={isReadOnly}
        onChange={field.onChange}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.small },
  caption: { flexShrink: 1 },
});
