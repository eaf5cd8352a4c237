import { type ReactNode, useEffect, useState } from 'react';

import { SaveFooter } from '@/components/SaveFooter';
import { COVER_IDS } from '@/constants/covers';
import type { RouteProps } from '@/constants/routes';
import { useDevice } from '@/context/DeviceContext';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { generateToken } from '@/services/storage/credentialStorage';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectEvent } from '@/store/selectors';
import { setCreateFormOpen } from '@/store/slices/createFormSlice';
import { savePendingCreation } from '@/store/thunks/credentials';
import { createEvent } from '@/store/thunks/events';
import { resolveZone } from '@/utils/timeZones';

import { EventForm } from './EventForm';
import { EMPTY_DATES, getFormValues } from './eventFormSchema';
import { useEventForm } from './useEventForm';

export function CreateEventScreen({ navigation, route }: RouteProps<'CreateEvent'>): ReactNode {
  const dispatch = useAppDispatch();
  const { locale } = useDevice();
  const defaultName = useAppSelector((state) => state.settings.defaultName);
  const template = useAppSelector(
    (state) => route.params && selectEvent(state, route.params.templateSlug),
  );
  // A creation that has had no reply is resumed, with its token, so it cannot be created twice.
  const pendingCreation = useAppSelector((state) => state.credentials.pendingCreation);
  const [organizerToken] = useState(() => pendingCreation?.organizerToken ?? generateToken());

  useEffect(() => {
    dispatch(setCreateFormOpen(true));
    return () => void dispatch(setCreateFormOpen(false));
  }, [dispatch]);

  const { form } = useEventForm(() => ({
    coverId: COVER_IDS[Math.floor(Math.random() * COVER_IDS.length)] ?? 'pizza',
    title: '',
    place: '',
    meetTime: '19:00',
    tz: resolveZone(locale.getTimeZone(), ''),
    ...(template && getFormValues(template)),
    ...EMPTY_DATES,
    organizerName: defaultName,
    ...pendingCreation?.body,
  }));
  const submission = useFormSubmission(form, {
    saveValues: (body) => dispatch(createEvent({ organizerToken, body })),
    onSaved: ({ slug }) => navigation.replace('Share', { slug }),
    onDiscarded: () => void dispatch(savePendingCreation(null)),
  });

  return (
    <EventForm title="New event" form={form} footer={<SaveFooter submission={submission} />} />
  );
}
