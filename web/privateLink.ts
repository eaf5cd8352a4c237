/** Receives a private link: `#edit={token}&organizer={token}`. */
import { buildPrivateLink, parseTokenFragment } from '@/utils/eventLinks';

import { eventPath, eventSlug } from './currentEvent';
import { getElement } from './dom';

export function setUpPrivateLinks(): void {
  receivePrivateLink();
  window.addEventListener('hashchange', receivePrivateLink);
}

function receivePrivateLink(): void {
  const tokens = parseTokenFragment(location.hash);
  if (!tokens.editToken && !tokens.organizerToken) {
    return;
  }
  history.replaceState(null, '', eventPath);

  // The page has no organizer rights. That token goes only into a link to the app.
  if (tokens.organizerToken) {
    const link = getElement<HTMLAnchorElement>('#organizer-app-link');
    link.href = buildPrivateLink(`supperday://e/${eventSlug}`, tokens);
    getElement('#organizer-offer').hidden = false;
  }
  if (tokens.editToken) {
    getElement<HTMLInputElement>('#identity-token').value = tokens.editToken;
    getElement<HTMLFormElement>('#identity-form').requestSubmit();
  }
}
