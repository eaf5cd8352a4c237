import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.supperday.mobile';
const ICON_BACKGROUND_COLOR = '#2F6B55';

/** A function, because Expo loads this module once, before it sets NODE_ENV and reads `.env`. */
export default function buildConfig(): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const isHttpsApi = apiUrl.startsWith('https://');
  const isLoopbackApi = /^http:\/\/(localhost|127\.0\.0\.1)(:|\/|$)/.test(apiUrl);
  const isReleaseBuild = process.env.EAS_BUILD_PROFILE
    ? process.env.EAS_BUILD_PROFILE !== 'development'
    : process.env.NODE_ENV === 'production';

  // Both operating systems block plain HTTP in a release build. Loopback is for a simulator.
  if (isReleaseBuild && !isHttpsApi && !isLoopbackApi) {
    throw new Error(
      `A release build needs an HTTPS origin in EXPO_PUBLIC_API_URL, got "${apiUrl}"`,
    );
  }

  // Share links are on the server's host. The operating systems verify only HTTPS links.
  const linkHosts = isHttpsApi ? [new URL(apiUrl).hostname] : [];

  return {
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
        'android.permission.ACCESS_NETWORK_STATE', // The offline bar.
        'android.permission.INTERNET', // The server.
        'android.permission.POST_NOTIFICATIONS', // The daily reminder and the confirmation notice.
        'android.permission.READ_CALENDAR', // Check my calendar, and updating the event's entry.
        'android.permission.RECEIVE_BOOT_COMPLETED', // Rescheduling reminders after a restart.
        'android.permission.WRITE_CALENDAR', // Add to calendar.
      ],
      // Libraries declare these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.VIBRATE',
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
      // The app is in English. Android would mirror it on a phone set to a right-to-left language.
      ['expo-localization', { supportsRTL: false }],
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
}
