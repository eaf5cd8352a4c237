import { api } from '@/services/api/api';
import type { AppThunk } from '@/store/rootReducer';
import { selectEvent, selectResults } from '@/store/selectors';

/** Refetches every read of the event that a mounted screen uses. */
export function invalidateEvent(slug: string): AppThunk<void> {
  return (dispatch) => {
    dispatch(
      api.util.invalidateTags([
        { type: 'Event', id: slug },
        { type: 'Menu', id: slug },
      ]),
    );
  };
}

/** Refetches the event and its results, unless both already include `revision`. */
export function invalidateOlderResults(slug: string, revision: number): AppThunk<void> {
  return (dispatch, getState) => {
    const reads = [selectEvent(getState(), slug), selectResults(getState(), slug)];
    if (reads.some((read) => !read || read.revision < revision)) {
      dispatch(api.util.invalidateTags([{ type: 'Event', id: slug }]));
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
