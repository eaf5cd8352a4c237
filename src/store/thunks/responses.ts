import { api, FRESH_READ_OPTIONS } from '@/services/api/api';
import { getUnavailableCode, hasErrorCode } from '@/services/api/errors';
import type { AttendanceInput, OwnResponse, ResponseInput } from '@/services/api/generated';
import { generateToken } from '@/services/storage/credentialStorage';
import type { AppThunk } from '@/store/rootReducer';
import { selectIsOrganizer, selectTokens } from '@/store/selectors';
import { addEntry, updateEntry } from '@/store/slices/entriesSlice';
import { initializeDefaultName } from '@/store/slices/settingsSlice';

import { forgetEvent, saveTokens } from './credentials';
import { invalidateEvent } from './invalidation';

/** The edit token is stored before the request, so a retry after a lost reply adds no second row. */
export function saveResponse(
  slug: string,
  values: Pick<ResponseInput, 'name' | 'answers'>,
): AppThunk {
  return async (dispatch, getState) => {
    const editToken = selectTokens(getState(), slug).editToken ?? generateToken();
    await dispatch(saveTokens(slug, { editToken }));
    const responseInput = { ...values, deviceId: getState().credentials.deviceId };
    try {
      const request = api.endpoints.saveResponse.initiate({ slug, responseInput });
      const response = await dispatch(request).unwrap();
      dispatch(cacheOwnResponse(slug, response));
      dispatch(initializeDefaultName(response.name));
    } finally {
      dispatch(invalidateEvent(slug));
    }
  };
}

export function cacheOwnResponse(slug: string, response: OwnResponse): AppThunk<void> {
  return (dispatch) => {
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: 'getOwnResponse', arg: { slug }, value: response },
      ]),
    );
    dispatch(addEntry({ slug }));
    dispatch(updateEntry({ slug, responseId: response.id }));
  };
}

/** Deletes this device's response. A participant's device also forgets the event. */
export function deleteResponse(slug: string, responseId: string): AppThunk {
  return async (dispatch, getState) => {
    const { error } = await dispatch(api.endpoints.deleteResponse.initiate({ id: responseId }));
    // A retry after a lost reply finds the response already deleted.
    if (error && !hasErrorCode(error, 'response_not_found') && !getUnavailableCode(error)) {
      throw error;
    }
    if (selectIsOrganizer(getState(), slug)) {
      dispatch(updateEntry({ slug, responseId: null }));
      await dispatch(saveTokens(slug, { editToken: undefined }));
      dispatch(invalidateEvent(slug));
    } else {
      await dispatch(forgetEvent(slug));
    }
  };
}

export function saveAttendance(
  slug: string,
  responseId: string,
  attendanceInput: AttendanceInput,
): AppThunk {
  return async (dispatch) => {
    const arg = { id: responseId };
    try {
      const request = api.endpoints.saveAttendance.initiate({ ...arg, attendanceInput });
      const value = await dispatch(request).unwrap();
      dispatch(api.util.upsertQueryEntries([{ endpointName: 'getAttendance', arg, value }]));
    } finally {
      dispatch(invalidateEvent(slug));
    }
  };
}

/** The request replaces guests, needs and the note too, so their current values are read first. */
export function saveIsAttending(slug: string, responseId: string, isAttending: boolean): AppThunk {
  return async (dispatch) => {
    const request = api.endpoints.getAttendance.initiate({ id: responseId }, FRESH_READ_OPTIONS);
    const attendance = await dispatch(request).unwrap();
    await dispatch(saveAttendance(slug, responseId, { ...attendance, isAttending }));
  };
}
