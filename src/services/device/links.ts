import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

export interface LinksAdapter {
  /** Reports the URL that launched the app, if any, and then each URL opened while it runs. */
  subscribeToUrls(listener: (url: string) => void): () => void;
  /** Rejects if the phone has no maps app. */
  openMaps(place: string): Promise<unknown>;
  openSystemSettings(): Promise<void>;
}

export const links: LinksAdapter = {
  subscribeToUrls(listener) {
    // Unlike getInitialURL, this includes a link that arrived while the app was loading. When
    // Android restores a killed app for a new link, getInitialURL returns the previous one.
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) {
      Linking.clearInitialURL();
      listener(launchUrl);
    }
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openMaps(place) {
    const baseUrl = Platform.OS === 'android' ? 'geo:0,0' : 'https://maps.apple.com/';
    return Linking.openURL(`${baseUrl}?q=${encodeURIComponent(place)}`);
  },
  openSystemSettings: () => Linking.openSettings(),
};
