import { EDIT_TOKEN, ORGANIZER_TOKEN, SHARE_URL, SLUG } from '@test/factories';

import { buildPrivateLink, parseEventLink } from './eventLinks';

it.each([
  `supperday://e/${SLUG}`,
  `${SHARE_URL}/?utm_source=chat&fbclid=1`,
  `Dinner?\n(${SHARE_URL}), see you!`,
  SHARE_URL.toUpperCase(),
  `https://chat.example/redirect?u=${encodeURIComponent(SHARE_URL)}&h=1`,
  `${SHARE_URL}?edit=${EDIT_TOKEN}`,
  `${SHARE_URL}#edit=${'a'.repeat(31)}`,
  `${SHARE_URL}#edit=${'a'.repeat(129)}`,
])('finds the slug and no token in %j', (text) => {
  expect(parseEventLink(text)).toEqual({ slug: SLUG, tokens: {} });
});

it.each(['', SLUG, SHARE_URL.slice(0, -1), `${SHARE_URL}x`])('finds no link in %j', (text) => {
  expect(parseEventLink(text)).toBeNull();
});

it.each([
  { editToken: EDIT_TOKEN },
  { organizerToken: ORGANIZER_TOKEN },
  { editToken: EDIT_TOKEN, organizerToken: ORGANIZER_TOKEN },
])('reads back the tokens of private link %# from a message', (tokens) => {
  const message = `Mine: ${buildPrivateLink(SHARE_URL, tokens)}.`;

  expect(parseEventLink(message)).toEqual({ slug: SLUG, tokens });
});
