import type * as Network from 'expo-network';
import { AppState } from 'react-native';

import { network } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const nativeModule = jest.requireMock<Record<keyof typeof Network, jest.Mock>>('expo-network');
const addAppStateListener = AppState.addEventListener as jest.Mock;
const subscription = { remove: jest.fn() };
const listener = jest.fn();

async function subscribeWithState(state: Network.NetworkState) {
  nativeModule.getNetworkStateAsync.mockResolvedValue(state);
  const unsubscribe = network.subscribeToConnectivity(listener);
  await jest.runAllTimersAsync();
  return unsubscribe;
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.addNetworkStateListener.mockReturnValue(subscription);
  addAppStateListener.mockReturnValue(subscription);
});

it.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{}, true],
])('reports the initial state %j as isConnected=%s', async (state, expected) => {
  await subscribeWithState(state);

  expect(listener.mock.calls).toEqual([[expected]]);
});

it('reports a lost connection', async () => {
  await subscribeWithState({ isConnected: true });
  const [emitState] = nativeModule.addNetworkStateListener.mock.lastCall;

  emitState({ isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('reads the state again on return to the foreground', async () => {
  await subscribeWithState({ isConnected: false });
  nativeModule.getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  const [, emitAppState] = addAppStateListener.mock.lastCall;

  emitAppState('active');
  await jest.runAllTimersAsync();

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('removes both listeners on unsubscribe', async () => {
  const unsubscribe = await subscribeWithState({ isConnected: true });

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(2);
});
