import type { ReactNode } from 'react';

import { EventLoader } from '@/components/EventLoader';
import { SaveFooter } from '@/components/SaveFooter';
import type { RouteProps } from '@/constants/routes';
import { useDialog } from '@/context/DialogContext';
import { useSnackbar } from '@/context/SnackbarContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EventData } from '@/hooks/useEventData';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import type { EventUpdate } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { updateEvent } from '@/store/thunks/events';

import { buildDroppedAnswersWarning } from './droppedAnswers';
import { EventForm } from './EventForm';
import { EMPTY_DATES, type EventFormValues, getFormValues } from './eventFormSchema';
import { useEventForm } from './useEventForm';

export function EditEventScreen({ route }: RouteProps<'EditEvent'>): ReactNode {
  const { slug, shouldUnconfirm = false } = route.params;
  return (
    <EventLoader slug={slug} title="Edit event" skeletonHeights={[52, 52, 100, 52, 52]}>
      {(data) => <EditEventContent data={data} shouldUnconfirm={shouldUnconfirm} />}
    </EventLoader>
  );
}

interface EditEventContentProps {
  data: EventData;
  shouldUnconfirm: boolean;
}

function EditEventContent({
  data: { event, results },
  shouldUnconfirm,
}: EditEventContentProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showDialog = useDialog();
  const showSnackbar = useSnackbar();
  const { form, initialValues } = useEventForm(() => ({
    ...getFormValues(event),
    ...(shouldUnconfirm && EMPTY_DATES),
  }));

  const submission = useFormSubmission(form, {
    async confirmValues(values) {
      const warning = buildDroppedAnswersWarning(results.dates, values);
      return (
        !warning || showDialog({ ...warning, confirmLabel: 'Change dates', isDestructive: true })
      );
    },
    saveValues(values) {
      const changes: EventUpdate = shouldUnconfirm
        ? { ...values, status: 'open' }
        : getChangedValues(initialValues, values);
      return dispatch(updateEvent(event.slug, changes));
    },
    onSaved() {
      showSnackbar({ message: 'Event updated' });
      navigation.goBack();
    },
  });

  return (
    <EventForm
      title={shouldUnconfirm ? 'Pick new dates' : 'Edit event'}
      notice={shouldUnconfirm && 'The dates have passed. Pick new ones to reopen answers.'}
      form={form}
      footer={<SaveFooter submission={submission} event={event} />}
      isScheduleLocked={event.status === 'confirmed' && !shouldUnconfirm}
    />
  );
}

/** Unchanged fields are not sent, so they cannot undo an edit made on another device. */
function getChangedValues(initialValues: EventFormValues, values: EventFormValues): EventUpdate {
  const fields = Object.keys(values) as (keyof EventFormValues)[];
  const changedFields = fields.filter((field) => values[field] !== initialValues[field]);
  return Object.fromEntries(changedFields.map((field) => [field, values[field]]));
}
