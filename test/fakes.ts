/** The fakes at the app's boundary. Each test that imports this file gets new ones. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, type AppStateStatus } from 'react-native';
import { io, type Socket } from 'socket.io-client';

import { FakeDevice } from './FakeDevice';
import { FakeServer } from './FakeServer';
import { FakeSocket } from './FakeSocket';

export let device: FakeDevice;
export let server: FakeServer;
/** The socket of the app that was rendered last. */
export let socket: FakeSocket;
export const appStateListeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(async () => {
  device = new FakeDevice();
  server = new FakeServer();
  server.setReply('GET /health', { status: 'ok' });
  globalThis.fetch = server.fetch;
  jest.mocked(io).mockImplementation(() => {
    socket = new FakeSocket();
    return socket as unknown as Socket;
  });
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await AsyncStorage.clear();
});

afterEach(() => expect(server.routesWithoutReply).toEqual([]));

export function dumpSecureStorage() {
  return JSON.stringify([...device.secureStorage.items]);
}

export async function dumpAsyncStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
