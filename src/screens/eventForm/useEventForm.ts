import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { createEventFormSchema, type EventFormValues } from './eventFormSchema';

interface EventFormState {
  form: UseFormReturn<EventFormValues>;
  initialValues: EventFormValues;
}

/** `getInitialValues` runs once, so a refetch never changes what the person is editing. */
export function useEventForm(getInitialValues: () => EventFormValues): EventFormState {
  const [initialValues] = useState(getInitialValues);
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createEventFormSchema(initialValues.startDate)),
  });
  return { form, initialValues };
}
