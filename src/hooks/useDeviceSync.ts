import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/context/DeviceContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateConnection } from '@/store/slices/connectionSlice';
import { selectNotificationInputKey, syncNotifications } from '@/store/thunks/notifications';
import { checkServerHealth, refreshDevice } from '@/store/thunks/refresh';

import { useIsOffline } from './useIsOffline';

const HEALTH_POLLING_INTERVAL_MS = 2000;

/** Keeps the store in step with the network, the app's foreground state and the notifications. */
export function useDeviceSync(): void {
  const dispatch = useAppDispatch();
  const { network } = useDevice();
  const isOffline = useIsOffline();
  const isNetworkConnected = useAppSelector((state) => state.connection.isNetworkConnected);
  const notificationInputKey = useAppSelector(selectNotificationInputKey);

  useEffect(
    () =>
      network.subscribeToConnectivity((isConnected) =>
        dispatch(updateConnection({ isNetworkConnected: isConnected })),
      ),
    [dispatch, network],
  );

  // Any successful request marks the server as reachable again.
  useEffect(() => {
    if (isOffline && isNetworkConnected) {
      const timer = setInterval(() => dispatch(checkServerHealth()), HEALTH_POLLING_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [dispatch, isOffline, isNetworkConnected]);

  useEffect(() => {
    if (!isOffline) {
      void dispatch(refreshDevice());
    }
  }, [dispatch, isOffline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void dispatch(refreshDevice());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    void dispatch(syncNotifications());
  }, [dispatch, notificationInputKey]);
}
