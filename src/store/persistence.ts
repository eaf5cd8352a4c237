/** Maps the state to stored records and back. Credentials are never among the records. */
import type { Store } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api } from '@/services/api/api';
import { loadCredentials } from '@/services/storage/credentialStorage';
import { parseStoredJson } from '@/services/storage/parseStoredJson';
import { readRecords, type Records, writeChangedRecords } from '@/services/storage/recordStorage';

import type { AppThunk, RootState } from './rootReducer';
import { selectEvent, selectMenu, selectOwnResponse, selectResults } from './selectors';
import { updateCredentials } from './slices/credentialsSlice';
import { addEntry, localEntrySchema } from './slices/entriesSlice';
import { notificationsStateSchema, updateNotifications } from './slices/notificationsSlice';
import { settingsSchema, updateSettings } from './slices/settingsSlice';

type CacheEntry = Parameters<typeof api.util.upsertQueryEntries>[0][number];

// A stored revision is reset, so that any reply replaces it, even from a restored backup.
const revision = z.number().transform(() => 0);
const list = z.array(z.looseObject({}));

// These recognise a corrupt record. The generated types describe the rest of each reply.
const READ_SCHEMAS: Record<string, z.ZodType<unknown>> = {
  getEvent: z.looseObject({ revision, dates: list.nonempty() }),
  getResults: z.looseObject({ revision, dates: list, responses: list }),
  getMenu: z.looseObject({ revision, options: list }),
  getOwnResponse: z.looseObject({ id: z.string(), answers: z.looseObject({}) }),
};

export function restoreState(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const records = await readRecords();
    const recordSlugs = [...records.keys()].flatMap((key) => key.match(/^entry\/(.+)/)?.[1] ?? []);
    const credentials = await loadCredentials(device.secureStorage, recordSlugs);
    const settings = parseStoredJson(records.get('settings'), settingsSchema);
    const notifications = parseStoredJson(records.get('notifications'), notificationsStateSchema);
    dispatch(updateCredentials(credentials));
    dispatch(updateSettings(settings ?? {}));
    dispatch(updateNotifications(notifications ?? {}));

    // An event with a token gets an entry even if its records are lost.
    for (const slug of new Set([...Object.keys(credentials.tokensBySlug), ...recordSlugs])) {
      const entry = parseStoredJson(records.get(`entry/${slug}`), localEntrySchema);
      // A backup restores records to a new phone without the token that owns their response.
      const responseId =
        entry && credentials.tokensBySlug[slug]?.editToken ? entry.responseId : null;
      dispatch(addEntry({ ...entry, slug, responseId }));
      dispatch(api.util.upsertQueryEntries(parseStoredReads(records, slug)));
    }
  };
}

export function persistChanges(store: Store<RootState>): void {
  let previousRecords = selectRecords(store.getState());
  store.subscribe(() => {
    const records = selectRecords(store.getState());
    void writeChangedRecords(previousRecords, records);
    previousRecords = records;
  });
}

function selectRecords(state: RootState): Records {
  const records: Records = new Map();
  records.set('settings', state.settings);
  records.set('notifications', state.notifications);
  for (const [slug, entry] of Object.entries(state.entries)) {
    records.set(`entry/${slug}`, entry);
    records.set(`getEvent/${slug}`, selectEvent(state, slug));
    // Of a removed event, Home needs only the title; other people's answers are not kept.
    if (entry.unavailableCode !== 'event_removed') {
      records.set(`getResults/${slug}`, selectResults(state, slug));
      records.set(`getMenu/${slug}`, selectMenu(state, slug));
      records.set(`getOwnResponse/${slug}`, selectOwnResponse(state, slug));
    }
  }
  return records;
}

function parseStoredReads(records: Map<string, string | null>, slug: string): CacheEntry[] {
  return Object.entries(READ_SCHEMAS).flatMap(([endpointName, schema]) => {
    const value = parseStoredJson(records.get(`${endpointName}/${slug}`), schema);
    return value ? [{ endpointName, arg: { slug }, value } as CacheEntry] : [];
  });
}
