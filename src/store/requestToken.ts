/** Chooses each request's bearer token, so that no token is in a component or a cache key. */
import type { RootState } from './rootReducer';
import { selectMenu, selectResponseId, selectTokens } from './selectors';

export function selectRequestToken(
  state: RootState,
  endpointName: string,
  url: string,
): string | undefined {
  const slug = selectRequestSlug(state, url);
  const { editToken, organizerToken } = slug ? selectTokens(state, slug) : {};

  switch (endpointName) {
    case 'createEvent':
      return state.credentials.pendingCreation?.organizerToken;
    case 'updateEvent':
    case 'deleteEvent':
    case 'getBookingSummary':
      return organizerToken;
    case 'saveResponse':
    case 'getOwnResponse':
    case 'deleteResponse':
    case 'getAttendance':
    case 'saveAttendance':
    case 'setVote':
      return editToken;
    case 'addMenuOption':
    case 'deleteMenuOption':
      return organizerToken ?? editToken;
    case 'registerDevice':
    case 'unregisterDevice':
      return state.credentials.deviceId;
    default:
      return undefined;
  }
}

/** Returns the slug of the event that `/events/{slug}`, `/responses/{id}` or `/menu/{id}` is in. */
function selectRequestSlug(state: RootState, url: string): string | undefined {
  const [, collection, id] = url.split('/');
  const slugs = Object.keys(state.entries);

  switch (collection) {
    case 'events':
      return id;
    case 'responses':
      return slugs.find((slug) => selectResponseId(state, slug) === id);
    case 'menu':
      return slugs.find((slug) =>
        selectMenu(state, slug)?.options.some((option) => option.id === id),
      );
    default:
      return undefined;
  }
}
