/** Changes credentials in secure storage and in the store together. */
import {
  type PendingCreation,
  writeEventTokens,
  writePendingCreation,
  writeSlugIndex,
} from '@/services/storage/credentialStorage';
import type { AppThunk } from '@/store/rootReducer';
import { selectTokens } from '@/store/selectors';
import { setEventTokens, updateCredentials } from '@/store/slices/credentialsSlice';
import { removeEntry } from '@/store/slices/entriesSlice';
import type { EventTokens } from '@/utils/eventLinks';

/** Merges `changes` into the event's tokens. */
export function saveTokens(slug: string, changes: EventTokens): AppThunk {
  return (dispatch, getState) =>
    dispatch(replaceTokens(slug, { ...selectTokens(getState(), slug), ...changes }));
}

/** Removes an event from this device. The server's records stay. */
export function forgetEvent(slug: string): AppThunk {
  return async (dispatch) => {
    await dispatch(replaceTokens(slug, null));
    dispatch(removeEntry(slug));
  };
}

export function savePendingCreation(pendingCreation: PendingCreation | null): AppThunk {
  return async (dispatch, _getState, { device }) => {
    await writePendingCreation(device.secureStorage, pendingCreation);
    dispatch(updateCredentials({ pendingCreation }));
  };
}

function replaceTokens(slug: string, tokens: EventTokens | null): AppThunk {
  return async (dispatch, getState, { device }) => {
    await writeEventTokens(device.secureStorage, slug, tokens);
    dispatch(setEventTokens({ slug, tokens }));
    await writeSlugIndex(device.secureStorage, Object.keys(getState().credentials.tokensBySlug));
  };
}
