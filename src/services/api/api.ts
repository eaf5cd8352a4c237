/** The generated endpoints, with their cache rules. */
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import { buildAuthorizationHeader } from './baseApi';
import { type BookingSummary, generatedApi, type OwnResponse } from './generated';

interface TokenArgument {
  slug: string;
  token: string;
}

/**
 * Reads, replies to writes and socket messages arrive in any order. Unchanged parts keep their
 * identity, so they are neither rendered nor stored again.
 */
export function pickNewerRevision<Reply extends { revision: number }>(
  cached: Reply,
  incoming: Reply,
): Reply {
  return incoming.revision < cached.revision ? cached : copyWithStructuralSharing(cached, incoming);
}

export const api = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getEvent: { merge: pickNewerRevision },
      getMenu: { merge: pickNewerRevision },
    },
  })
  .injectEndpoints({
    // These check a private link's tokens before they replace the stored ones. They are mutations
    // so that their replies stay out of the cache.
    endpoints: (build) => ({
      verifyEditToken: build.mutation<OwnResponse, TokenArgument>({
        query: ({ slug, token }) => ({
          url: `/events/${slug}/responses/me`,
          headers: buildAuthorizationHeader(token),
        }),
      }),
      verifyOrganizerToken: build.mutation<BookingSummary, TokenArgument>({
        query: ({ slug, token }) => ({
          url: `/events/${slug}/booking-summary`,
          headers: buildAuthorizationHeader(token),
        }),
      }),
    }),
  });

/**
 * Options for every query hook. As defaults of the API they would also evict the cached reads that
 * no screen is showing.
 */
export const REFETCH_OPTIONS = {
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
};

/** Options with which a thunk reads once from the server. */
export const FRESH_READ_OPTIONS = { subscribe: false, forceRefetch: true };
