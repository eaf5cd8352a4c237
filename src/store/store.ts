import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
  weakMapMemoize,
} from '@reduxjs/toolkit';

import { api } from '@/services/api/api';
import type { Device } from '@/services/device/device';
import { TaskQueue } from '@/utils/taskQueue';

import { persistChanges, restoreState } from './persistence';
import { selectRequestToken } from './requestToken';
import { rootReducer, type RootState, type ThunkDependencies } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store, and resolves once it holds what the device has stored. */
export async function createAppStore(device: Device): Promise<AppStore> {
  const dependencies: ThunkDependencies = {
    device,
    getRequestToken: (endpointName, url) => selectRequestToken(store.getState(), endpointName, url),
    reminderQueue: new TaskQueue(),
    registrationQueue: new TaskQueue(),
    getVoteQueue: weakMapMemoize((_optionId: string) => new TaskQueue()),
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    devTools: __DEV__,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These checks walk the whole state on every action, which is slow with a large grid.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  await store.dispatch(restoreState());
  persistChanges(store);
  return store;
}

/**
 * Returns a function that gives the app and the background refresh the same store. After a failed
 * load, such as of a locked keychain, the next call tries again.
 */
export function createStoreLoader(device: Device): () => Promise<AppStore> {
  let storePromise: Promise<AppStore> | undefined;
  return () => {
    storePromise ??= createAppStore(device).catch((error: unknown) => {
      storePromise = undefined;
      throw error;
    });
    return storePromise;
  };
}
