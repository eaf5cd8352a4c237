import { io } from 'socket.io-client';

import { API_URL } from './apiUrl';
import type { Menu } from './generated';

export interface RealtimeListeners {
  onConnectionChange(isConnected: boolean): void;
  onConnectionError(): void;
  /** Called after each acknowledged join. Messages sent before it were missed. */
  onJoin(slug: string): void;
  onResultsChange(slug: string, revision: number): void;
  onMenuChange(slug: string, menu: Menu): void;
}

export interface RealtimeClient {
  connect(): void;
  disconnect(): void;
  /** Stays in the event's room, across reconnections, until every subscriber has unsubscribed. */
  subscribeToEvent(slug: string): () => void;
}

export function createRealtimeClient(listeners: RealtimeListeners): RealtimeClient {
  // Socket.IO reconnects by itself, with exponential backoff.
  const socket = io(API_URL, { transports: ['websocket'], autoConnect: false });
  const subscriberCounts = new Map<string, number>();

  function joinRoom(slug: string): void {
    socket.emit('event:join', { slug }, () => {
      if (subscriberCounts.has(slug)) {
        listeners.onJoin(slug);
      }
    });
  }

  function addSubscriber(slug: string): void {
    const subscriberCount = subscriberCounts.get(slug) ?? 0;
    subscriberCounts.set(slug, subscriberCount + 1);
    if (subscriberCount === 0 && socket.connected) {
      joinRoom(slug);
    }
  }

  function removeSubscriber(slug: string): void {
    const subscriberCount = subscriberCounts.get(slug) ?? 0;
    if (subscriberCount > 1) {
      subscriberCounts.set(slug, subscriberCount - 1);
      return;
    }
    subscriberCounts.delete(slug);
    if (socket.connected) {
      socket.emit('event:leave', { slug });
    }
  }

  socket.on('connect', () => {
    listeners.onConnectionChange(true);
    [...subscriberCounts.keys()].forEach(joinRoom);
  });
  socket.on('disconnect', () => listeners.onConnectionChange(false));
  socket.on('connect_error', () => listeners.onConnectionError());
  socket.on('results:changed', ({ slug, revision }: { slug: string; revision: number }) =>
    listeners.onResultsChange(slug, revision),
  );
  socket.on('menu:changed', ({ slug, ...menu }: Menu & { slug: string }) =>
    listeners.onMenuChange(slug, menu),
  );

  return {
    connect: () => void socket.connect(),
    disconnect: () => void socket.disconnect(),
    subscribeToEvent(slug) {
      addSubscriber(slug);
      return () => removeSubscriber(slug);
    },
  };
}
