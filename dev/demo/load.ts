/** `npm run dev:demo`: creates the sample events on the development server, and prints their links. */
import { DateTime } from 'luxon';

import { buildPrivateLink } from '@/utils/eventLinks';

import { DEMO_EVENTS } from './demoEvents';
import { PREVIEW_URL, SERVER_URL } from '../addresses';
import { ApiClient } from '../ApiClient';

async function loadDemoEvents(): Promise<void> {
  const api = new ApiClient(SERVER_URL);
  for (const [description, createDemoEvent] of Object.entries(DEMO_EVENTS)) {
    const { slug, tokens } = await createDemoEvent(api, DateTime.now());
    console.log(`${description}
  App preview  ${buildPrivateLink(`${PREVIEW_URL}/e/${slug}`, tokens)}
  Web page     ${SERVER_URL}/e/${slug}
`);
  }
  console.log('On a phone, paste an app preview link into "Open a link" on Home.');
}

void loadDemoEvents();
