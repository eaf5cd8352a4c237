import { io } from 'socket.io-client';

import { eventPath, eventSlug } from './currentEvent';
import { getElement } from './dom';
import { refreshMenu, refreshPage } from './refresh';
import { fetchEventVersion } from './requests';

export function setUpLiveUpdates(): void {
  const socket = io({ transports: ['websocket', 'polling'], tryAllTransports: true });

  socket.on('connect', () => {
    socket.emit('event:join', { slug: eventSlug }, () => {
      document.body.classList.add('is-live');
      void refreshIfOutdated();
    });
  });
  socket.on('disconnect', () => document.body.classList.remove('is-live'));
  socket.on('results:changed', refreshPage);
  socket.on('menu:changed', refreshMenu);
}

/** Catches up on changes made before the join. Parsing an unchanged page would only block input. */
async function refreshIfOutdated(): Promise<void> {
  const version = await fetchEventVersion(eventPath).catch(() => null);
  const { revision, today } = getElement('#page').dataset;
  if (version !== `${revision}/${today}`) {
    await refreshPage();
  }
}
