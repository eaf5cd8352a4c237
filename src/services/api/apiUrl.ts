import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 8000;

/** In development the server runs on the computer that serves the bundle. */
function getDevelopmentUrl(): string {
  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${metroHost}:${DEVELOPMENT_PORT}`;
}

// app.config.ts fails a release build in which EXPO_PUBLIC_API_URL is not set.
export const API_URL: string = process.env.EXPO_PUBLIC_API_URL || getDevelopmentUrl();
