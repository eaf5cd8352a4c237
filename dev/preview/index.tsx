import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createStoreLoader } from '@/store/store';

import { previewDevice } from './previewDevice';

const loadStore = createStoreLoader(previewDevice);

window.previewDevice = previewDevice;
registerRootComponent(() => <App device={previewDevice} loadStore={loadStore} />);
