import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { SaveFooter } from '@/components/SaveFooter';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackScreen } from '@/components/ui/StackScreen';
import { Stepper } from '@/components/ui/Stepper';
import { MAX_GUEST_COUNT, MAX_NOTE_LENGTH } from '@/constants/limits';
import { useSnackbar } from '@/context/SnackbarContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { KEEP_EDITS, useFormSubmission } from '@/hooks/useFormSubmission';
import type { Attendance, EventDetails } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { saveAttendance } from '@/store/thunks/responses';
import { DIETARY_NEEDS } from '@/utils/attendance';
import { createTextSchema } from '@/utils/text';

import { DietaryNeedChips } from './DietaryNeedChips';

export const ATTENDANCE_TITLE = 'Guests and needs';

const attendanceSchema = z.object({
  guestCount: z.number(),
  dietaryNeeds: z.array(z.enum(DIETARY_NEEDS)),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

interface AttendanceFormProps {
  event: EventDetails;
  responseId: string;
  attendance: Attendance;
}

export function AttendanceForm({
  event,
  responseId,
  attendance: { guestCount, dietaryNeeds, note },
}: AttendanceFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const form = useForm({
    values: { guestCount, dietaryNeeds, note },
    resetOptions: KEEP_EDITS,
    resolver: zodResolver(attendanceSchema),
  });
  const { field: guestField } = useController({ control: form.control, name: 'guestCount' });
  const { field: needsField } = useController({ control: form.control, name: 'dietaryNeeds' });
  const submission = useFormSubmission(form, {
    saveValues: (values) => dispatch(saveAttendance(event.slug, responseId, values)),
    onSaved() {
      showSnackbar({ message: 'Guests and needs saved' });
      navigation.goBack();
    },
  });

  return (
    <StackScreen
      title={ATTENDANCE_TITLE}
      footer={<SaveFooter submission={submission} event={event} />}
    >
      <Card>
        <SectionHeading title="Bringing anyone?" caption="Guests are added to the head count.">
          <Stepper
            unit="guests"
            value={guestField.value}
            maxValue={MAX_GUEST_COUNT}
            onChange={guestField.onChange}
          />
        </SectionHeading>
      </Card>
      <Card gap="large">
        <SectionHeading title="Dietary needs" caption="Yours and your guests’." />
        <DietaryNeedChips value={needsField.value} onChange={needsField.onChange} />
        <FormTextField
          control={form.control}
          name="note"
          label="Note for the organiser"
          placeholder="Anything else they should know"
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
        />
        <Notice
          tone="neutral"
          icon="lock-closed-outline"
          message="Only you and the organiser see your needs and your note."
        />
      </Card>
    </StackScreen>
  );
}
