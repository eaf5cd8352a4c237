import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AddToCalendarButton } from '@/components/AddToCalendarButton';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Column } from '@/components/ui/Stack';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EventData } from '@/hooks/useEventData';
import type { FormSubmission } from '@/hooks/useFormSubmission';
import { OFFLINE_NOTE, useIsOffline } from '@/hooks/useIsOffline';
import type { PollDate } from '@/utils/pollDates';

import { countAnsweredDates, NO_ANSWERS_ERROR, type ResponseFormValues } from './responseForm';

interface SubmitFooterProps {
  dates: PollDate[];
  submission: FormSubmission;
}

export function SubmitFooter({ dates, submission }: SubmitFooterProps): ReactNode {
  const isOffline = useIsOffline();
  const { control } = useFormContext<ResponseFormValues>();
  const { isSubmitted } = useFormState({ control });
  const answerCount = countAnsweredDates(dates, useWatch({ control, name: 'answers' }));

  return (
    <Footer
      note={isOffline && OFFLINE_NOTE}
      error={isSubmitted && answerCount === 0 ? NO_ANSWERS_ERROR : undefined}
    >
      <Column accessible style={styles.progress}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {answerCount} of {dates.length}
        </Text>
        <Text variant="detail" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          answered
        </Text>
      </Column>
      <Button
        fill
        label="Submit"
        disabled={isOffline}
        isLoading={submission.isSaving}
        onPress={submission.submitForm}
      />
    </Footer>
  );
}

export function ReadOnlyFooter({ data: { event, confirmedDate } }: { data: EventData }): ReactNode {
  const navigation = useAppNavigation();
  const upcomingDate = event.isPast ? undefined : confirmedDate;

  return (
    <Footer>
      <Button
        fill={!upcomingDate}
        label="View event"
        variant={upcomingDate ? 'secondary' : 'primary'}
        onPress={() => navigation.popTo('Event', { slug: event.slug })}
      />
      {upcomingDate && <AddToCalendarButton event={event} confirmedDate={upcomingDate} />}
    </Footer>
  );
}

const styles = StyleSheet.create({
  progress: { minWidth: 70 },
});
