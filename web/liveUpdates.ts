import { io } from 'socket.io-client';

import { eventSlug } from './currentEvent';
import { refreshMenu, refreshPage } from './refresh';

export function setUpLiveUpdates(): void {
  const socket = io({ transports: ['websocket', 'polling'], tryAllTransports: true });

  socket.on('connect', () => {
    socket.emit('event:join', { slug: eventSlug }, () => {
      document.body.classList.add('is-live');
      // The room received no message for a change made before the join.
      void refreshPage();
    });
  });
  socket.on('disconnect', () => document.body.classList.remove('is-live'));
  socket.on('results:changed', refreshPage);
  socket.on('menu:changed', refreshMenu);
}
