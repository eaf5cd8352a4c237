import { EventEmitter } from 'node:events';

import type { Menu } from '@/services/api/generated';

interface Messages {
  'results:changed': { slug: string; revision: number };
  'menu:changed': { slug: string } & Menu;
}

/** The part of a socket.io-client socket that the app uses. */
export class FakeSocket {
  connected = false;
  readonly joinedSlugs = new Set<string>();
  private readonly emitter = new EventEmitter();

  on(name: string, listener: (payload: unknown) => void) {
    this.emitter.on(name, listener);
  }

  connect() {
    this.connected = true;
    this.emitter.emit('connect');
  }

  disconnect() {
    this.connected = false;
    this.joinedSlugs.clear();
    this.emitter.emit('disconnect');
  }

  emit(name: 'event:join' | 'event:leave', { slug }: { slug: string }, acknowledge = () => {}) {
    if (name === 'event:join') {
      this.joinedSlugs.add(slug);
    } else {
      this.joinedSlugs.delete(slug);
    }
    setTimeout(acknowledge);
  }

  /** Drops the connection, and fails the first attempt to reconnect. */
  failConnection() {
    this.disconnect();
    this.emitter.emit('connect_error');
  }

  /** The app receives the message only if it has joined the event's room. */
  deliverMessage<Name extends keyof Messages>(name: Name, payload: Messages[Name]) {
    if (this.joinedSlugs.has(payload.slug)) {
      this.emitter.emit(name, payload);
    }
  }
}
