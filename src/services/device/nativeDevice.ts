import { calendar } from './calendar';
import { clipboard } from './clipboard';
import type { Device } from './device';
import { haptics } from './haptics';
import { links } from './links';
import { locale } from './locale';
import { network } from './network';
import { notifications } from './notifications';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { timePicker } from './timePicker';

export const nativeDevice: Device = {
  calendar,
  clipboard,
  haptics,
  links,
  locale,
  network,
  notifications,
  secureStorage,
  sharing,
  timePicker,
};
