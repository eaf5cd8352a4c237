import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.supperday.mobile';
const ICON_BACKGROUND_COLOR = '#2F6B55';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const isReleaseBuild = process.env.EAS_BUILD_PROFILE
  ? process.env.EAS_BUILD_PROFILE !== 'development'
  : process.env.NODE_ENV === 'production';

if (isReleaseBuild && !apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the server’s origin for a release build');
}

// Share links are on the server's host. The operating systems verify only HTTPS links.
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Supperday',
  slug: 'supperday',
  scheme: 'supperday',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/e/' },
    })),
    permissions: [
      'android.permission.POST_NOTIFICATIONS', // The daily reminder and the confirmation notice.
      'android.permission.READ_CALENDAR', // Check my calendar, and updating the event's entry.
      'android.permission.WRITE_CALENDAR', // Add to calendar.
    ],
    // Libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-background-task',
    [
      'expo-calendar',
      {
        calendarPermission:
          'Supperday adds confirmed dinners to your calendar and checks it for clashes. Your calendar never leaves this phone.',
        remindersPermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ICON_BACKGROUND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon-foreground.png',
        imageWidth: 280,
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
    ],
  ],
};

export default config;
