import { io } from 'socket.io-client';

import { eventPath, eventSlug } from './currentEvent';
import { getElement } from './dom';
import { checkServer, refreshMenu, refreshPage } from './refresh';
import { fetchEventVersion } from './requests';

export function setUpLiveUpdates(): void {
  const socket = io({ transports: ['websocket', 'polling'], tryAllTransports: true });
  let isReconnecting = false;

  socket.on('connect', () => {
    socket.emit('event:join', { slug: eventSlug }, () => {
      document.body.classList.add('is-live');
      // After a backup is restored, an equal version can have other content.
      void (isReconnecting ? refreshPage() : refreshIfOutdated());
    });
  });
  socket.on('disconnect', () => {
    document.body.classList.remove('is-live');
    isReconnecting = true;
    checkServer();
  });
  socket.on('connect_error', checkServer);
  socket.on('results:changed', refreshPage);
  socket.on('menu:changed', refreshMenu);
  window.addEventListener('online', refreshPage);
}

/** Catches up on changes made before the join. Parsing an unchanged page would only block input. */
async function refreshIfOutdated(): Promise<void> {
  const version = await fetchEventVersion(eventPath).catch(() => null);
  const { revision, today } = getElement('#page').dataset;
  if (version !== `${revision}/${today}`) {
    await refreshPage();
  }
}
