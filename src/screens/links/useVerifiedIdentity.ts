import { useEffect, useState } from 'react';

import { useIsOffline } from '@/hooks/useIsOffline';
import type { PrivateRead } from '@/hooks/usePrivateReads';
import { useAppDispatch } from '@/store/hooks';
import { type VerifiedIdentity, verifyPrivateLink } from '@/store/thunks/privateLinks';
import type { EventLink } from '@/utils/eventLinks';

/** Checks a private link's tokens with the server, as soon as the app is online. */
export function useVerifiedIdentity(link: EventLink): PrivateRead<VerifiedIdentity> {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [identity, setIdentity] = useState<VerifiedIdentity>();
  const [isError, setIsError] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isOffline) {
      dispatch(verifyPrivateLink(link)).then(setIdentity, () => setIsError(true));
    }
  }, [dispatch, link, isOffline, retryCount]);

  function refetch(): void {
    setIsError(false);
    setRetryCount(retryCount + 1);
  }

  return { currentData: identity, isError, refetch };
}
