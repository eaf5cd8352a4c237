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
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openMaps(place) {
    const baseUrl = Platform.OS === 'android' ? 'geo:0,0' : 'https://maps.apple.com/';
    return Linking.openURL(`${baseUrl}?q=${encodeURIComponent(place)}`);
  },
  openSystemSettings: () => Linking.openSettings(),
};
