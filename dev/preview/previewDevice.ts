import { clipboard } from '@/services/device/clipboard';
import type { Device } from '@/services/device/device';
import { locale } from '@/services/device/locale';
import { network } from '@/services/device/network';

import { BrowserTimePicker } from './BrowserTimePicker';
import { FakeCalendar } from '../fakes/FakeCalendar';
import { FakeNotifications } from '../fakes/FakeNotifications';

/** The real adapters where they work in a browser, and stand-ins for the rest. */
export const previewDevice = {
  clipboard,
  locale,
  network,
  calendar: new FakeCalendar(),
  notifications: new FakeNotifications(),
  haptics: { playSelection() {}, playSuccess() {} },
  timePicker: { presentation: 'inline', Picker: BrowserTimePicker },

  links: {
    // The address that the preview was opened with, such as /e/{slug}, is its launch URL.
    subscribeToUrls(listener) {
      listener(location.href);
      history.replaceState(null, '', '/');
      return () => {};
    },
    openMaps: async (place) => alert(`Maps app: ${place}`),
    openSystemSettings: async () => alert('System settings'),
  },

  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure/${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure/${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure/${key}`),
  },

  sharing: {
    shareMessage: async (message) => alert(`Share sheet:\n\n${message}`),
    async shareCalendarFile(fileName, content) {
      const link = document.createElement('a');
      link.href = `data:text/calendar,${encodeURIComponent(content)}`;
      link.download = fileName;
      link.click();
    },
  },
} satisfies Device;

declare global {
  interface Window {
    /** Lets the browser console and Playwright read and change the fakes. */
    previewDevice: typeof previewDevice;
  }
}
