import type { CalendarAdapter } from './calendar';
import type { ClipboardAdapter } from './clipboard';
import type { HapticsAdapter } from './haptics';
import type { LinksAdapter } from './links';
import type { LocaleAdapter } from './locale';
import type { NetworkAdapter } from './network';
import type { NotificationsAdapter } from './notifications';
import type { SecureStorageAdapter } from './secureStorage';
import type { SharingAdapter } from './sharing';
import type { TimePickerAdapter } from './timePicker';

/** The phone's capabilities. An entry point passes an implementation to the app. */
export interface Device {
  calendar: CalendarAdapter;
  clipboard: ClipboardAdapter;
  haptics: HapticsAdapter;
  links: LinksAdapter;
  locale: LocaleAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  secureStorage: SecureStorageAdapter;
  sharing: SharingAdapter;
  timePicker: TimePickerAdapter;
}
