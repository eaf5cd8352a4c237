import type { ReactNode } from 'react';

import type { EventData } from '@/hooks/useEventData';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAppDispatch } from '@/store/hooks';
import { invalidateEvent } from '@/store/thunks/invalidation';

import { OfflineBar } from './OfflineBar';
import { Button } from './ui/Button';
import { Notice } from './ui/Notice';

/** Says why the event on screen may be out of date. It renders nothing if the event is current. */
export function StaleDataNotice({ data }: { data: EventData }): ReactNode {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { slug } = data.event;

  if (isOffline) {
    return <OfflineBar slugs={[slug]} />;
  }
  if (!data.hasRefreshFailed) {
    return null;
  }
  return (
    <Notice icon="alert-circle-outline" message="We couldn’t load the latest changes">
      <Button label="Try again" isCompact onPress={() => dispatch(invalidateEvent(slug))} />
    </Notice>
  );
}
