import { DateTime } from 'luxon';

import { api, FRESH_READ_OPTIONS } from '@/services/api/api';
import type { AppThunk, RootState } from '@/store/rootReducer';
import { selectEvent, selectTokens } from '@/store/selectors';
import type { LocalEntry } from '@/store/slices/entriesSlice';

import { createEvent } from './events';
import { refetchVisibleReads } from './invalidation';
import { readNotificationPermission, syncNotifications } from './notifications';

// A postponed dinner can be moved after its date. An older event is read only when it is shown.
const REFRESH_DAYS_AFTER_END = 30;

/** Rereads this device's events, and recovers any creation or response whose reply was lost. */
function refreshEntries(): AppThunk {
  return async (dispatch, getState) => {
    const state = getState();
    const requests: Promise<unknown>[] = [];

    if (state.credentials.pendingCreation && !state.createForm.isOpen) {
      requests.push(dispatch(createEvent(state.credentials.pendingCreation)));
    }
    for (const { slug } of Object.values(state.entries).filter((entry) =>
      canChange(state, entry),
    )) {
      requests.push(dispatch(api.endpoints.getEvent.initiate({ slug }, FRESH_READ_OPTIONS)));
      if (selectTokens(state, slug).editToken) {
        requests.push(
          dispatch(api.endpoints.getOwnResponse.initiate({ slug }, FRESH_READ_OPTIONS)),
        );
      }
    }
    await Promise.allSettled(requests);
  };
}

/** Runs at launch, on return to the foreground, on reconnection and as the background task. */
export function refreshDevice(): AppThunk {
  return async (dispatch) => {
    await Promise.all([
      dispatch(refetchVisibleReads()),
      dispatch(refreshEntries()),
      dispatch(readNotificationPermission()),
    ]);
    await dispatch(syncNotifications());
  };
}

/** Sends a request whose outcome updates `isServerReachable`. */
export function checkServerHealth(): AppThunk<void> {
  return (dispatch) => dispatch(api.util.prefetch('getHealth', undefined, { force: true }));
}

function canChange(state: RootState, { slug, unavailableCode }: LocalEntry): boolean {
  const event = selectEvent(state, slug);
  const oldestEndDate = DateTime.now().minus({ days: REFRESH_DAYS_AFTER_END }).toISODate();
  return unavailableCode !== 'event_removed' && (!event?.isPast || event.endDate >= oldestEndDate);
}
