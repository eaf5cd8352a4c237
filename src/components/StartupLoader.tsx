import Ionicons from '@expo/vector-icons/Ionicons';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import type { AppStore } from '@/store/store';

import { ErrorState } from './ui/ErrorState';

const FONTS = { Figtree_500Medium, Figtree_600SemiBold, Figtree_700Bold, ...Ionicons.font };

interface StartupLoaderProps extends PropsWithChildren {
  loadStore(): Promise<AppStore>;
}

/** Loads the fonts and the store behind the splash screen, and then provides the store. */
export function StartupLoader({ loadStore, children }: StartupLoaderProps): ReactNode {
  const [store, setStore] = useState<AppStore>();
  const [hasFailed, setHasFailed] = useState(false);

  const loadResources = useCallback(() => {
    Promise.all([loadStore(), Font.loadAsync(FONTS)])
      .then(([loadedStore]) => setStore(loadedStore))
      .catch(() => setHasFailed(true))
      .finally(() => SplashScreen.hide());
  }, [loadStore]);

  useEffect(() => loadResources(), [loadResources]);

  if (store) {
    return <Provider store={store}>{children}</Provider>;
  }
  return hasFailed && <ErrorState isOffline={false} onRetry={loadResources} />;
}
