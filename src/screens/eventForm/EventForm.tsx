import type { ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';

import { FormTextField, NAME_INPUT_PROPS } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';

import { CoverPicker } from './CoverPicker';
import { DateRangeField } from './DateRangeField';
import type { EventFormValues } from './eventFormSchema';
import { ReplyByField } from './ReplyByField';
import { TimeFields } from './TimeFields';

interface EventFormProps {
  title: string;
  form: UseFormReturn<EventFormValues>;
  footer: ReactNode;
  /** Shown above the fields. */
  notice?: string | false;
  /** The dates, time and zone of a confirmed event cannot change. */
  isScheduleLocked?: boolean;
}

export function EventForm({
  title,
  form,
  footer,
  notice,
  isScheduleLocked = false,
}: EventFormProps): ReactNode {
  return (
    <Screen backgroundColor="surface" footer={footer}>
      <Header title={title} variant="form" />
      <FormProvider {...form}>
        <ScreenScrollView>
          {notice && <Notice icon="time-outline" message={notice} />}
          <CoverPicker />
          <FormTextField
            control={form.control}
            name="title"
            label="Title"
            placeholder="What’s the occasion?"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('place')}
          />
          <FormTextField
            control={form.control}
            name="place"
            label="Place"
            placeholder="A restaurant or an address"
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('organizerName')}
          />
          <DateRangeField disabled={isScheduleLocked} />
          <TimeFields disabled={isScheduleLocked} />
          {isScheduleLocked && (
            <Notice
              icon="lock-closed-outline"
              message="The date is confirmed. Unconfirm it to change the dates or the time."
            />
          )}
          <FormTextField
            control={form.control}
            name="organizerName"
            label="Your name"
            {...NAME_INPUT_PROPS}
          />
          <ReplyByField />
        </ScreenScrollView>
      </FormProvider>
    </Screen>
  );
}
