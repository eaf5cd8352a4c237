/** The generated endpoints, with their cache rules. */
import { buildAuthorizationHeader } from './baseApi';
import { type BookingSummary, generatedApi, type Menu, type OwnResponse } from './generated';

interface SlugArgument {
  slug: string;
}

interface TokenArgument extends SlugArgument {
  token: string;
}

function getEventTags(
  _result: unknown,
  _error: unknown,
  { slug }: SlugArgument,
): { type: 'Event'; id: string }[] {
  return [{ type: 'Event', id: slug }];
}

/** Menus arrive over both HTTP and the socket, in any order. */
export function pickNewerMenu(current: Menu, incoming: Menu): Menu {
  return incoming.revision < current.revision ? current : incoming;
}

export const api = generatedApi
  .enhanceEndpoints({
    addTagTypes: ['Event', 'Menu'],
    endpoints: {
      getEvent: { providesTags: getEventTags },
      getResults: { providesTags: getEventTags },
      getOwnResponse: { providesTags: getEventTags },
      getBookingSummary: { providesTags: getEventTags },
      getMenu: {
        providesTags: (_result, _error, { slug }) => [{ type: 'Menu', id: slug }],
        merge: pickNewerMenu,
      },
      // A refusal invalidates too, because it means that the cached event is out of date.
      updateEvent: { invalidatesTags: getEventTags },
      saveResponse: { invalidatesTags: getEventTags },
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
