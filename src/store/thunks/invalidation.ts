import { api } from '@/services/api/api';
import { hasErrorCode } from '@/services/api/errors';
import type { AppThunk, RootState } from '@/store/rootReducer';
import { selectEvent, selectResponseId, selectResults } from '@/store/selectors';

type ReadName = 'getEvent' | 'getResults' | 'getMenu' | 'getOwnResponse' | 'getBookingSummary';

/** Refetches every read of the event. */
export function invalidateEvent(slug: string): AppThunk<void> {
  return (dispatch, getState) => {
    for (const readName of [...selectResultReadNames(getState(), slug), 'getMenu' as const]) {
      void dispatch(refetchRead(readName, slug));
    }
  };
}

/** Refetches all but the menu, unless the event and its results already include `revision`. */
export function invalidateOlderResults(slug: string, revision: number): AppThunk<void> {
  return (dispatch, getState) => {
    const reads = [selectEvent(getState(), slug), selectResults(getState(), slug)];
    if (reads.some((read) => !read || read.revision < revision)) {
      for (const readName of selectResultReadNames(getState(), slug)) {
        void dispatch(refetchRead(readName, slug));
      }
    }
  };
}

/** Refetches every read that a mounted screen uses, and resolves when they have settled. */
export function refetchVisibleReads(): AppThunk {
  return async (dispatch) => {
    dispatch(api.internalActions.onFocus());
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}

/** Not tag invalidation: that evicts a read that no screen shows, which is still needed offline. */
function refetchRead(readName: ReadName, slug: string): AppThunk {
  return async (dispatch) => {
    // A read in flight can predate the change, so a new one follows it.
    const earlierRead = await dispatch(api.util.getRunningQueryThunk(readName, { slug }));
    // After a timeout, a new read would hide the retry prompt for another timeout.
    if (!hasErrorCode(earlierRead?.error, 'timeout')) {
      await dispatch(api.util.prefetch(readName, { slug }, { force: true }));
    }
  };
}

/** The reads of this device that a change to the event or to a response can affect. */
function selectResultReadNames(state: RootState, slug: string): ReadName[] {
  const readNames: ReadName[] = ['getEvent', 'getResults'];
  if (selectResponseId(state, slug)) {
    readNames.push('getOwnResponse');
  }
  if (!api.endpoints.getBookingSummary.select({ slug })(state).isUninitialized) {
    readNames.push('getBookingSummary');
  }
  return readNames;
}
