import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { createRealtimeClient, type RealtimeClient } from '@/services/api/realtime';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOffline, updateConnection } from '@/store/slices/connectionSlice';
import type { AppDispatch } from '@/store/store';
import { invalidateEvent, invalidateOlderResults } from '@/store/thunks/invalidation';
import { cacheMenu } from '@/store/thunks/menu';
import { checkServerHealth } from '@/store/thunks/refresh';

import { useRequiredContext } from './useRequiredContext';

const RealtimeContext = createContext<RealtimeClient | null>(null);

export function RealtimeProvider({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const [client] = useState(() => createStoreClient(dispatch));
  const isOffline = useAppSelector(selectIsOffline);

  // Connecting anew when the app comes online skips what is left of the backoff.
  useEffect(() => {
    if (!isOffline) {
      client.connect();
      return () => client.disconnect();
    }
  }, [client, isOffline]);

  return <RealtimeContext value={client}>{children}</RealtimeContext>;
}

/** Keeps the event's cached reads live while the component is mounted and `isEnabled` is true. */
export function useEventSubscription(slug: string, isEnabled: boolean): void {
  const client = useRequiredContext(RealtimeContext, 'RealtimeContext');
  useEffect(
    () => (isEnabled ? client.subscribeToEvent(slug) : undefined),
    [client, slug, isEnabled],
  );
}

function createStoreClient(dispatch: AppDispatch): RealtimeClient {
  return createRealtimeClient({
    onConnectionChange: (isSocketConnected) => dispatch(updateConnection({ isSocketConnected })),
    // Only an HTTP request tells a dropped socket from an unreachable server.
    onConnectionError: () => dispatch(checkServerHealth()),
    onJoin: (slug) => dispatch(invalidateEvent(slug)),
    onResultsChange: (slug, revision) => dispatch(invalidateOlderResults(slug, revision)),
    onMenuChange: (slug, menu) => dispatch(cacheMenu(slug, menu)),
  });
}
