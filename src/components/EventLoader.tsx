import { Fragment, type ReactNode, useEffect } from 'react';

import { useEventSubscription } from '@/context/RealtimeContext';
import { type EventData, useEventData } from '@/hooks/useEventData';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAppDispatch } from '@/store/hooks';
import { addEntry } from '@/store/slices/entriesSlice';
import { invalidateEvent } from '@/store/thunks/invalidation';

import { ErrorState } from './ui/ErrorState';
import { Skeleton } from './ui/Skeleton';
import { StackScreen } from './ui/StackScreen';
import { UnavailableState } from './UnavailableState';

interface EventLoaderProps {
  slug: string;
  title?: string;
  /** The heights of the skeleton's blocks, after the screen's layout. */
  skeletonHeights: number[];
  children(data: EventData): ReactNode;
}

/** Loads an event, keeps it live, and shows the loading, error, not found and removed states. */
export function EventLoader({
  slug,
  title,
  skeletonHeights,
  children: renderScreen,
}: EventLoaderProps): ReactNode {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { data, unavailableCode, hasError } = useEventData(slug);
  const isAvailable = data !== undefined && !unavailableCode;
  useEventSubscription(slug, !unavailableCode);

  useEffect(() => {
    if (isAvailable) {
      dispatch(addEntry({ slug, lastSeen: Date.now() }));
    }
  }, [dispatch, slug, isAvailable]);

  function renderFallback(): ReactNode {
    if (unavailableCode) {
      return <UnavailableState code={unavailableCode} />;
    }
    if (hasError || isOffline) {
      return <ErrorState isOffline={isOffline} onRetry={() => dispatch(invalidateEvent(slug))} />;
    }
    return <Skeleton blockHeights={skeletonHeights} />;
  }

  if (isAvailable) {
    return <Fragment key={slug}>{renderScreen(data)}</Fragment>;
  }
  return <StackScreen title={unavailableCode ? undefined : title}>{renderFallback()}</StackScreen>;
}
