import * as Network from 'expo-network';
import { AppState } from 'react-native';

export interface NetworkAdapter {
  /** Reports the current state, and then each change. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
}

export const network: NetworkAdapter = {
  subscribeToConnectivity(listener) {
    // isConnected is undefined while the state is unknown.
    const reportState = (state: Network.NetworkState): void =>
      listener(state.isConnected !== false);
    const reportCurrentState = (): void => void Network.getNetworkStateAsync().then(reportState);

    reportCurrentState();
    const subscriptions = [
      Network.addNetworkStateListener(reportState),
      // Android reports no network while it blocks a background app, and no change when it stops.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') {
          reportCurrentState();
        }
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
