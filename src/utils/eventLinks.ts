/** Share links and private links. The app and the web page both use this file. */

export interface EventTokens {
  editToken?: string;
  organizerToken?: string;
}

export interface EventLink {
  slug: string;
  /** Empty for a share link. */
  tokens: EventTokens;
}

// Matches `/e/{slug}`, then an optional query and an optional fragment.
const LINK_PATTERN = /\/e\/([a-z0-9]{10})(?![a-z0-9])\/?(?:\?[^\s#]*)?(#\S*)?/i;

/** Finds the first event link in `text`, which can be a whole chat message. */
export function parseEventLink(text: string): EventLink | null {
  // Chat apps wrap a link in a redirect URL, with its slashes percent-encoded.
  const [, slug, fragment = ''] = LINK_PATTERN.exec(text.replace(/%2F/gi, '/')) ?? [];
  return slug ? { slug: slug.toLowerCase(), tokens: parseTokenFragment(fragment) } : null;
}

/** Parses `#edit={token}&organizer={token}`. A missing or malformed token is left out. */
export function parseTokenFragment(fragment: string): EventTokens {
  const editToken = findFragmentToken(fragment, 'edit');
  const organizerToken = findFragmentToken(fragment, 'organizer');
  return { ...(editToken && { editToken }), ...(organizerToken && { organizerToken }) };
}

/** Tokens go in the fragment, which browsers send to no server. */
export function buildPrivateLink(eventUrl: string, tokens: EventTokens): string {
  const parameters = [
    tokens.editToken && `edit=${tokens.editToken}`,
    tokens.organizerToken && `organizer=${tokens.organizerToken}`,
  ];
  return `${eventUrl}#${parameters.filter(Boolean).join('&')}`;
}

function findFragmentToken(fragment: string, name: string): string | undefined {
  return new RegExp(`[#&]${name}=([\\w-]{32,128})(?![\\w-])`).exec(fragment)?.[1];
}
