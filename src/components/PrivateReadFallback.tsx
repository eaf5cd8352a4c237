import type { ReactNode } from 'react';

import { useIsOffline } from '@/hooks/useIsOffline';
import type { PrivateRead } from '@/hooks/usePrivateReads';

import { ErrorState } from './ui/ErrorState';
import { Skeleton } from './ui/Skeleton';

/** The loading or error state of a read that has no data yet. */
export function PrivateReadFallback({ read }: { read: PrivateRead<unknown> }): ReactNode {
  const isOffline = useIsOffline();
  return read.isError || isOffline ? (
    <ErrorState isOffline={isOffline} onRetry={read.refetch} />
  ) : (
    <Skeleton blockHeights={[52, 120, 52]} />
  );
}
