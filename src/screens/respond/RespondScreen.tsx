import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { EventLoader } from '@/components/EventLoader';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { StackScreen } from '@/components/ui/StackScreen';
import type { RouteProps } from '@/constants/routes';
import { useSnackbar } from '@/context/SnackbarContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EventData } from '@/hooks/useEventData';
import { KEEP_EDITS, useFormSubmission } from '@/hooks/useFormSubmission';
import { useNotificationOffer } from '@/hooks/useNotificationOffer';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveResponse } from '@/store/thunks/responses';
import { canAnswer } from '@/utils/eventStatus';

import { DateList } from './DateList';
import { NameCard } from './NameCard';
import { ReadOnlyFooter, SubmitFooter } from './RespondFooter';
import { RespondNotice } from './RespondNotice';
import { buildDraftAnswers, createResponseSchema, getApplicableAnswers } from './responseForm';
import { StopRemindersCard } from './StopRemindersCard';

export function RespondScreen({ route }: RouteProps<'Respond'>): ReactNode {
  return (
    <EventLoader
      slug={route.params.slug}
      title="Your answers"
      skeletonHeights={[90, 52, 52, 52, 52]}
    >
      {(data) => <RespondContent data={data} />}
    </EventLoader>
  );
}

function RespondContent({ data }: { data: EventData }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const defaultName = useAppSelector((state) => state.settings.defaultName);
  const offer = useNotificationOffer(data);
  const { event, dates, ownResponse } = data;
  const isReadOnly = !canAnswer(event, ownResponse !== null);

  const form = useForm({
    values: {
      name: ownResponse?.name ?? (data.isOrganizer ? event.organizerName : defaultName),
      answers: buildDraftAnswers(dates, ownResponse?.answers ?? {}),
    },
    resetOptions: KEEP_EDITS,
    resolver: zodResolver(createResponseSchema(dates)),
  });
  const submission = useFormSubmission(form, {
    isReadOnly,
    saveValues: ({ name, answers }) =>
      dispatch(saveResponse(event.slug, { name, answers: getApplicableAnswers(dates, answers) })),
    onSaved() {
      const action = offer ? { label: offer.label, onPress: offer.acceptOffer } : undefined;
      showSnackbar({ message: 'Answers saved', action });
      navigation.popTo('Results', { slug: event.slug });
    },
  });

  const footer = isReadOnly ? (
    <ReadOnlyFooter data={data} />
  ) : (
    <SubmitFooter dates={dates} submission={submission} />
  );

  return (
    <FormProvider {...form}>
      <StackScreen title="Your answers" notice={<RespondNotice data={data} />} footer={footer}>
        <StaleDataNotice data={data} />
        <NameCard data={data} isReadOnly={isReadOnly} />
        <DateList data={data} isReadOnly={isReadOnly} />
        {!isReadOnly && <StopRemindersCard data={data} />}
      </StackScreen>
    </FormProvider>
  );
}
