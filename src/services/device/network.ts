import * as Network from 'expo-network';

export interface NetworkAdapter {
  /** Reports the current state, and then each change. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
}

export const network: NetworkAdapter = {
  subscribeToConnectivity(listener) {
    // isConnected is undefined while the state is unknown.
    const reportState = (state: Network.NetworkState): void =>
      listener(state.isConnected !== false);
    void Network.getNetworkStateAsync().then(reportState);
    const subscription = Network.addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
