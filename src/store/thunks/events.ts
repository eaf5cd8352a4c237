import { api } from '@/services/api/api';
import { getUnavailableCode, isRefusal } from '@/services/api/errors';
import type { EventDetails, EventUpdate } from '@/services/api/generated';
import type { PendingCreation } from '@/services/storage/credentialStorage';
import type { AppThunk } from '@/store/rootReducer';
import { addEntry } from '@/store/slices/entriesSlice';
import { initializeDefaultName } from '@/store/slices/settingsSlice';

import { forgetEvent, savePendingCreation, saveTokens } from './credentials';
import { invalidateEvent } from './invalidation';

/** The creation is stored until the server replies, so a retry or a restart gives the same event. */
export function createEvent(creation: PendingCreation): AppThunk<Promise<EventDetails>> {
  return async (dispatch) => {
    await dispatch(savePendingCreation(creation));
    const { data: event, error } = await dispatch(
      api.endpoints.createEvent.initiate({ eventCreate: creation.body }),
    );
    if (!event) {
      if (isRefusal(error) && error.code !== 'rate_limited') {
        await dispatch(savePendingCreation(null));
      }
      throw error;
    }
    await dispatch(saveTokens(event.slug, { organizerToken: creation.organizerToken }));
    await dispatch(savePendingCreation(null));
    dispatch(cacheEvent(event));
    dispatch(addEntry({ slug: event.slug, lastSeen: Date.now() }));
    dispatch(initializeDefaultName(event.organizerName));
    return event;
  };
}

export function updateEvent(slug: string, eventUpdate: EventUpdate): AppThunk {
  return async (dispatch) => {
    try {
      const request = api.endpoints.updateEvent.initiate({ slug, eventUpdate });
      dispatch(cacheEvent(await dispatch(request).unwrap()));
    } finally {
      // A refusal too means that the cached reads are out of date.
      dispatch(invalidateEvent(slug));
    }
  };
}

export function deleteEvent(slug: string): AppThunk {
  return async (dispatch) => {
    const { error } = await dispatch(api.endpoints.deleteEvent.initiate({ slug }));
    // A retry after a lost reply finds the event already removed.
    if (error && !getUnavailableCode(error)) {
      throw error;
    }
    await dispatch(forgetEvent(slug));
  };
}

function cacheEvent(event: EventDetails): AppThunk<void> {
  return (dispatch) => {
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: 'getEvent', arg: { slug: event.slug }, value: event },
      ]),
    );
  };
}
