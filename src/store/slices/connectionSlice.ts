import {
  createSlice,
  isFulfilled,
  isRejectedWithValue,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { api } from '@/services/api/api';
import { hasErrorCode } from '@/services/api/errors';

interface ConnectionState {
  isNetworkConnected: boolean;
  isServerReachable: boolean;
  isSocketConnected: boolean;
}

const initialState: ConnectionState = {
  isNetworkConnected: true,
  isServerReachable: true,
  isSocketConnected: false,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    updateConnection(state, action: PayloadAction<Partial<ConnectionState>>) {
      Object.assign(state, action.payload);
    },
  },
  // The API's requests are the store's only async thunks.
  extraReducers: (builder) =>
    builder
      .addMatcher(isFulfilled, (state) => {
        state.isServerReachable = true;
      })
      .addMatcher(isRejectedWithValue, (state, { payload }) => {
        if (!hasErrorCode(payload, 'timeout')) {
          state.isServerReachable = !hasErrorCode(payload, 'unreachable');
        }
      })
      // Any other request can merely be slow.
      .addMatcher(api.endpoints.getHealth.matchRejected, (state, { payload }) => {
        if (hasErrorCode(payload, 'timeout')) {
          state.isServerReachable = false;
        }
      }),
  selectors: {
    selectIsOffline: (state) => !state.isNetworkConnected || !state.isServerReachable,
  },
});

export const { updateConnection } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
