import { api } from '@/services/api/api';
import { hasErrorCode } from '@/services/api/errors';
import type { AppThunk, RootState } from '@/store/rootReducer';
import { selectEvent, selectResponseId, selectResults } from '@/store/selectors';

interface Read {
  name:
    | 'getEvent'
    | 'getResults'
    | 'getMenu'
    | 'getOwnResponse'
    | 'getAttendance'
    | 'getBookingSummary';
  argument: { slug: string } | { id: string };
}

/** Refetches every read of the event. */
export function invalidateEvent(slug: string): AppThunk<void> {
  return (dispatch, getState) => {
    for (const read of selectResultReads(getState(), slug)) {
      void dispatch(refetchRead(read));
    }
    void dispatch(refetchRead({ name: 'getMenu', argument: { slug } }));
  };
}

/** Refetches all but the menu, unless the event and its results already include `revision`. */
export function invalidateOlderResults(slug: string, revision: number): AppThunk<void> {
  return (dispatch, getState) => {
    const reads = [selectEvent(getState(), slug), selectResults(getState(), slug)];
    if (reads.some((read) => !read || read.revision < revision)) {
      for (const read of selectResultReads(getState(), slug)) {
        void dispatch(refetchRead(read));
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
function refetchRead({ name, argument }: Read): AppThunk {
  return async (dispatch) => {
    // A read in flight can predate the change, so a new one follows it.
    const earlierRead = await dispatch(api.util.getRunningQueryThunk(name, argument));
    // After a timeout, a new read would hide the retry prompt for another timeout.
    if (!hasErrorCode(earlierRead?.error, 'timeout')) {
      await dispatch(api.util.prefetch(name, argument, { force: true }));
    }
  };
}

/** The reads of this device that a change to the event or to a response can affect. */
function selectResultReads(state: RootState, slug: string): Read[] {
  const { getAttendance, getBookingSummary } = api.endpoints;
  const id = selectResponseId(state, slug);
  const reads: Read[] = [
    { name: 'getEvent', argument: { slug } },
    { name: 'getResults', argument: { slug } },
  ];
  if (id) {
    reads.push({ name: 'getOwnResponse', argument: { slug } });
  }
  if (id && !getAttendance.select({ id })(state).isUninitialized) {
    reads.push({ name: 'getAttendance', argument: { id } });
  }
  if (!getBookingSummary.select({ slug })(state).isUninitialized) {
    reads.push({ name: 'getBookingSummary', argument: { slug } });
  }
  return reads;
}
