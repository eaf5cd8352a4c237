import { Platform, TextInput } from 'react-native';

import type { ClipboardAdapter } from '@/services/device/clipboard';
import type { Device } from '@/services/device/device';
import type { LinksAdapter } from '@/services/device/links';
import type { NetworkAdapter } from '@/services/device/network';
import type { SecureStorageAdapter } from '@/services/device/secureStorage';
import type { TimePickerAdapter, TimePickerProps } from '@/services/device/timePicker';

import { FakeCalendar } from '../dev/fakes/FakeCalendar';
import { FakeNotifications } from '../dev/fakes/FakeNotifications';

const MAX_SECURE_VALUE_BYTES = 2048;

class InMemorySecureStorage implements SecureStorageAdapter {
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    const byteCount = Buffer.byteLength(value);
    if (!/^[\w.-]+$/.test(key) || byteCount > MAX_SECURE_VALUE_BYTES) {
      throw new Error(`Secure storage rejects key=${key} with byteCount=${byteCount}`);
    }
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }
}

class InMemoryClipboard implements ClipboardAdapter {
  text = '';

  async readText() {
    return this.text;
  }

  async writeText(text: string) {
    this.text = text;
  }
}

class FakeLinks implements LinksAdapter {
  launchUrl: string | null = null;
  readonly openMaps = jest.fn(async (_place: string) => {});
  readonly openSystemSettings = jest.fn(async () => {});
  private readonly listeners = new Set<(url: string) => void>();

  subscribeToUrls(listener: (url: string) => void) {
    if (this.launchUrl) {
      listener(this.launchUrl);
    }
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  openUrl(url: string) {
    this.listeners.forEach((listener) => listener(url));
  }
}

class FakeNetwork implements NetworkAdapter {
  private isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  subscribeToConnectivity(listener: (isConnected: boolean) => void) {
    listener(this.isConnected);
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setIsConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}

function FakeTimePicker({ value, onChange }: TimePickerProps) {
  return <TextInput aria-label="Time picker" value={value} onChangeText={onChange} />;
}

export class FakeDevice implements Device {
  timeZone: string | null = 'Europe/Berlin';
  readonly calendar = new FakeCalendar();
  readonly clipboard = new InMemoryClipboard();
  readonly haptics = { playSelection: jest.fn(), playSuccess: jest.fn() };
  readonly links = new FakeLinks();
  readonly locale = { getTimeZone: () => this.timeZone, getFirstWeekday: () => 1 };
  readonly network = new FakeNetwork();
  readonly notifications = new FakeNotifications();
  readonly secureStorage = new InMemorySecureStorage();
  readonly sharing = {
    shareMessage: jest.fn(async (_message: string) => {}),
    shareCalendarFile: jest.fn(async (_fileName: string, _content: string) => {}),
  };
  readonly timePicker: TimePickerAdapter = {
    presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
    Picker: FakeTimePicker,
  };
}
