import { type ReactNode, useEffect } from 'react';

import { EventHeading } from '@/components/EventHeading';
import { EventLoader } from '@/components/EventLoader';
import { PrivateReadFallback } from '@/components/PrivateReadFallback';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import type { RouteProps } from '@/constants/routes';
import { useSnackbar } from '@/context/SnackbarContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EventData } from '@/hooks/useEventData';
import { useOpenEventLink } from '@/hooks/useOpenEventLink';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch } from '@/store/hooks';
import { importIdentity, type VerifiedIdentity } from '@/store/thunks/privateLinks';
import type { EventLink } from '@/utils/eventLinks';
import { joinParts } from '@/utils/text';

import { useVerifiedIdentity } from './useVerifiedIdentity';

const TITLE = 'Private link';

export function ImportIdentityScreen({ route }: RouteProps<'ImportIdentity'>): ReactNode {
  return (
    <EventLoader slug={route.params.slug} title={TITLE} skeletonHeights={[52, 120, 52]}>
      {(data) => <LinkVerifier data={data} link={route.params} />}
    </EventLoader>
  );
}

function LinkVerifier({ data, link }: { data: EventData; link: EventLink }): ReactNode {
  const openEventLink = useOpenEventLink();
  const showSnackbar = useSnackbar();
  const read = useVerifiedIdentity(link);
  const identity = read.currentData;
  const isRefused = identity !== undefined && Object.keys(identity.tokens).length === 0;

  useEffect(() => {
    if (isRefused) {
      showSnackbar({ message: 'That private link no longer works' });
      openEventLink({ slug: link.slug, tokens: {} });
    }
  }, [isRefused, link.slug, openEventLink, showSnackbar]);

  return identity && !isRefused ? (
    <ImportPrompt data={data} identity={identity} />
  ) : (
    <StackScreen title={TITLE}>
      <PrivateReadFallback read={read} />
    </StackScreen>
  );
}

function ImportPrompt({
  data,
  identity,
}: {
  data: EventData;
  identity: VerifiedIdentity;
}): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openEventLink = useOpenEventLink();
  const { runRequest, isPending } = useRequest();
  const { event, ownResponse } = data;
  const { slug } = event;
  const name = identity.response?.name ?? event.organizerName;
  const isReplacing = ownResponse && identity.response && ownResponse.id !== identity.response.id;
  const rights = joinParts(
    [
      identity.response && `change ${name}’s answers`,
      identity.tokens.organizerToken && 'organise this event',
    ],
    ' and ',
  );

  function acceptIdentity(): Promise<void> {
    return runRequest(async () => {
      await dispatch(importIdentity(slug, identity));
      navigation.replace('Event', { slug });
    });
  }

  const footer = (
    <Footer>
      <Button
        fill
        label="That’s not me"
        variant="secondary"
        onPress={() => openEventLink({ slug, tokens: {} })}
      />
      <Button fill label="Continue" isLoading={isPending} onPress={acceptIdentity} />
    </Footer>
  );

  return (
    <StackScreen title={TITLE} footer={footer}>
      <Card>
        <EventHeading event={event} />
      </Card>
      {isReplacing && (
        <Notice
          icon="warning-outline"
          message={`This phone has answered as ${ownResponse.name}. Those answers stay in the results, but you won’t be able to change them here.`}
        />
      )}
      <EmptyState
        illustration={<Avatar name={name} size={88} />}
        title={`Continue as ${name}?`}
        message={`This phone will be able to ${rights}.`}
      />
    </StackScreen>
  );
}
