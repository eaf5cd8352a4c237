import type * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { links } from './links';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
  openSettings: jest.fn(),
  openURL: jest.fn(),
}));

const nativeModule = jest.requireMock<Record<keyof typeof Linking, jest.Mock>>('expo-linking');
const listener = jest.fn();

const EVENT_URL = 'supperday://e/abcde12345';

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getLinkingURL.mockReturnValue(null);
  nativeModule.clearInitialURL.mockImplementation(() =>
    nativeModule.getLinkingURL.mockReturnValue(null),
  );
});

it('reports the launch URL to the first subscription only', () => {
  nativeModule.getLinkingURL.mockReturnValue(EVENT_URL);

  links.subscribeToUrls(listener);
  links.subscribeToUrls(listener);

  expect(listener.mock.calls).toEqual([[EVENT_URL]]);
});

it('reports a URL that is opened while the app runs', () => {
  links.subscribeToUrls(listener);
  const [, emitUrl] = nativeModule.addEventListener.mock.lastCall;

  emitUrl({ url: EVENT_URL });

  expect(listener.mock.calls).toEqual([[EVENT_URL]]);
});

it('opens the platform’s maps app with the encoded place', async () => {
  await links.openMaps('Fish & Chips #2');

  const expectedBaseUrl = Platform.select({ android: 'geo:0,0', ios: 'https://maps.apple.com/' });
  expect(nativeModule.openURL).toHaveBeenCalledWith(
    `${expectedBaseUrl}?q=Fish%20%26%20Chips%20%232`,
  );
});

it('opens the app’s page in the system settings', async () => {
  await links.openSystemSettings();

  expect(nativeModule.openSettings).toHaveBeenCalledTimes(1);
});
