import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Credentials } from '@/services/storage/credentialStorage';
import type { EventTokens } from '@/utils/eventLinks';

const initialState: Credentials = { deviceId: '', tokensBySlug: {}, pendingCreation: null };

/** The in-memory copy of secure storage. Change it through thunks/credentials.ts. */
export const credentialsSlice = createSlice({
  name: 'credentials',
  initialState,
  reducers: {
    updateCredentials: (state, action: PayloadAction<Partial<Credentials>>) => ({
      ...state,
      ...action.payload,
    }),
    setEventTokens(state, action: PayloadAction<{ slug: string; tokens: EventTokens | null }>) {
      const { slug, tokens } = action.payload;
      if (tokens) {
        state.tokensBySlug[slug] = tokens;
      } else {
        delete state.tokensBySlug[slug];
      }
    },
  },
});

export const { updateCredentials, setEventTokens } = credentialsSlice.actions;
