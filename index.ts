import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { registerBackgroundRefresh } from '@/services/device/backgroundRefresh';
import { nativeDevice } from '@/services/device/nativeDevice';
import { createStoreLoader } from '@/store/store';
import { refreshDevice } from '@/store/thunks/refresh';

const loadStore = createStoreLoader(nativeDevice);

void SplashScreen.preventAutoHideAsync();
void registerBackgroundRefresh(async () => (await loadStore()).dispatch(refreshDevice()));
registerRootComponent(() => createElement(App, { device: nativeDevice, loadStore }));
