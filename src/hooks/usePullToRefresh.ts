import { useState } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { refetchVisibleReads } from '@/store/thunks/invalidation';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh(): Promise<void>;
}

/** Returns a list's props for a spinner that shows for a pull, but not for a live update. */
export function usePullToRefresh(): PullToRefreshProps {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await dispatch(refetchVisibleReads());
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
