import { useEffect } from 'react';

import { useDevice } from '@/context/DeviceContext';
import { useOpenEventLink } from '@/hooks/useOpenEventLink';
import { parseEventLink } from '@/utils/eventLinks';

/** Opens the event of each deep link and each tapped notification, from a cold start too. */
export function IncomingLinkListener(): null {
  const { links, notifications } = useDevice();
  const openEventLink = useOpenEventLink();

  useEffect(
    () =>
      links.subscribeToUrls((url) => {
        if (url.includes('/e/')) {
          openEventLink(parseEventLink(url));
        }
      }),
    [links, openEventLink],
  );

  useEffect(
    () => notifications.subscribeToTaps((slug) => openEventLink({ slug, tokens: {} })),
    [notifications, openEventLink],
  );

  return null;
}
