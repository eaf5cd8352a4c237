import { weakMapMemoize } from '@reduxjs/toolkit';

import { api } from '@/services/api/api';
import type { EventDetails, Menu, OwnResponse, Results } from '@/services/api/generated';
import type { EventTokens } from '@/utils/eventLinks';
import type { OpenedEvent } from '@/utils/notificationContent';

import type { RootState } from './rootReducer';

const NO_TOKENS: EventTokens = {};

// Creating a cache selector is slow and these run after every action, so each is created once.
const { getEvent, getResults, getMenu, getOwnResponse } = api.endpoints;
const getCacheSelectors = weakMapMemoize((slug: string) => ({
  selectEventQuery: getEvent.select({ slug }),
  selectResultsQuery: getResults.select({ slug }),
  selectMenuQuery: getMenu.select({ slug }),
  selectOwnResponseQuery: getOwnResponse.select({ slug }),
}));

export function selectEvent(state: RootState, slug: string): EventDetails | undefined {
  return getCacheSelectors(slug).selectEventQuery(state).data;
}

export function selectResults(state: RootState, slug: string): Results | undefined {
  return getCacheSelectors(slug).selectResultsQuery(state).data;
}

export function selectMenu(state: RootState, slug: string): Menu | undefined {
  return getCacheSelectors(slug).selectMenuQuery(state).data;
}

/** The cache keeps a response after it is deleted, so the entry decides whether it counts. */
export function selectOwnResponse(state: RootState, slug: string): OwnResponse | undefined {
  const response = getCacheSelectors(slug).selectOwnResponseQuery(state).data;
  return response?.id === selectResponseId(state, slug) ? response : undefined;
}

export function selectResponseId(state: RootState, slug: string): string | null {
  return state.entries[slug]?.responseId ?? null;
}

export function selectTokens(state: RootState, slug: string): EventTokens {
  return state.credentials.tokensBySlug[slug] ?? NO_TOKENS;
}

export function selectIsOrganizer(state: RootState, slug: string): boolean {
  return selectTokens(state, slug).organizerToken !== undefined;
}

/** The events that this device has opened and not left, and that are neither past nor removed. */
export function selectCurrentEvents(state: RootState): OpenedEvent[] {
  return Object.values(state.entries).flatMap((entry) => {
    const event = selectEvent(state, entry.slug);
    const isOrganizer = selectIsOrganizer(state, entry.slug);
    const hasAnswered = entry.responseId !== null;
    const hasLeft = entry.wasResponseDeleted && !hasAnswered && !isOrganizer;
    if (!event || event.isPast || entry.unavailableCode || hasLeft) {
      return [];
    }
    return { event, isOrganizer, hasAnswered };
  });
}
