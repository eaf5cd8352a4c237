import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { UNAVAILABLE_CONTENT } from '@/components/UnavailableState';
import { useEventSubscription } from '@/context/RealtimeContext';
import { useEventData } from '@/hooks/useEventData';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectEvent } from '@/store/selectors';
import { forgetEvent } from '@/store/thunks/credentials';
import { invalidateEvent } from '@/store/thunks/invalidation';

import { EventCard } from './EventCard';

/** One event on Home: its card, or its loading, error or removed state. */
export function HomeListItem({ slug }: { slug: string }): ReactNode {
  const dispatch = useAppDispatch();
  const { data, unavailableCode, hasError } = useEventData(slug);
  useEventSubscription(slug, !unavailableCode && !data?.event.isPast);

  if (unavailableCode) {
    const dismissEvent = (): Promise<void> => dispatch(forgetEvent(slug));
    return (
      <MessageCard slug={slug} message={UNAVAILABLE_CONTENT[unavailableCode].title}>
        <Button label="Dismiss" variant="secondary" isCompact onPress={dismissEvent} />
      </MessageCard>
    );
  }
  if (data) {
    return <EventCard data={data} />;
  }
  if (hasError) {
    const retryLoad = (): void => dispatch(invalidateEvent(slug));
    return (
      <MessageCard slug={slug} message="We couldn’t load this event">
        <Button label="Try again" variant="secondary" isCompact onPress={retryLoad} />
      </MessageCard>
    );
  }
  return <Skeleton blockHeights={[90, 44]} />;
}

function MessageCard({
  slug,
  message,
  children,
}: PropsWithChildren<{ slug: string; message: string }>): ReactNode {
  const title = useAppSelector((state) => selectEvent(state, slug)?.title);
  return (
    <Card gap="medium">
      <Column gap="tiny">
        <Text variant="heading">{title ?? 'One of your plans'}</Text>
        <Text variant="detail" color="textMuted">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
