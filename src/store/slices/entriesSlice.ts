import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api } from '@/services/api/api';
import { getUnavailableCode, hasErrorCode } from '@/services/api/errors';

export const localEntrySchema = z.object({
  slug: z.string(),
  responseId: z.string().nullable(),
  /** Whether the server has reported that a response of this device was deleted. */
  wasResponseDeleted: z.boolean(),
  /** When the event was last read from the server, in epoch milliseconds. */
  lastSeen: z.number().nullable(),
  unavailableCode: z.enum(['event_not_found', 'event_removed']).nullable(),
  calendarEntryId: z.string().nullable(),
  /** The confirmed instant and place that this device last announced. */
  announcedConfirmation: z.string().nullable(),
});

/** What this device knows about an event that it has opened. Its role follows from its tokens. */
export type LocalEntry = z.infer<typeof localEntrySchema>;

type EntriesState = Record<string, LocalEntry>;
type EntryChanges = Partial<LocalEntry> & Pick<LocalEntry, 'slug'>;

const EMPTY_ENTRY: Omit<LocalEntry, 'slug'> = {
  responseId: null,
  wasResponseDeleted: false,
  lastSeen: null,
  unavailableCode: null,
  calendarEntryId: null,
  announcedConfirmation: null,
};

const initialState: EntriesState = {};

/** A late reply must not bring back the entry of an event that the person has left. */
function updateExistingEntry(state: EntriesState, changes: EntryChanges): void {
  const entry = state[changes.slug];
  if (entry) {
    Object.assign(entry, changes);
  }
}

const { getEvent, getOwnResponse } = api.endpoints;

export const entriesSlice = createSlice({
  name: 'entries',
  initialState,
  reducers: {
    addEntry(state, { payload }: PayloadAction<EntryChanges>) {
      state[payload.slug] ??= { ...EMPTY_ENTRY, ...payload };
    },
    updateEntry(state, { payload }: PayloadAction<EntryChanges>) {
      updateExistingEntry(state, payload);
    },
    removeEntry(state, { payload: slug }: PayloadAction<string>) {
      delete state[slug];
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(getEvent.matchFulfilled, (state, { meta }) => {
        const { slug } = meta.arg.originalArgs;
        const lastSeen = meta.fulfilledTimeStamp;
        updateExistingEntry(state, { slug, lastSeen, unavailableCode: null });
      })
      .addMatcher(getEvent.matchRejected, (state, { meta, payload }) => {
        const unavailableCode = getUnavailableCode(payload);
        if (unavailableCode) {
          updateExistingEntry(state, { slug: meta.arg.originalArgs.slug, unavailableCode });
        }
      })
      .addMatcher(getOwnResponse.matchFulfilled, (state, { meta, payload }) => {
        updateExistingEntry(state, { slug: meta.arg.originalArgs.slug, responseId: payload.id });
      })
      .addMatcher(getOwnResponse.matchRejected, (state, { meta, payload }) => {
        const entry = state[meta.arg.originalArgs.slug];
        // The person left the event on another device, or the reply to their Leave was lost.
        if (entry?.responseId && hasErrorCode(payload, 'response_not_found')) {
          entry.responseId = null;
          entry.wasResponseDeleted = true;
        }
      }),
});

export const { addEntry, updateEntry, removeEntry } = entriesSlice.actions;
