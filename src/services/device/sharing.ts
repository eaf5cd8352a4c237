import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface SharingAdapter {
  /** Opens the system share sheet. Android drops a separate URL, so links go in `message`. */
  shareMessage(message: string): Promise<unknown>;
  shareCalendarFile(fileName: string, content: string): Promise<void>;
}

export const sharing: SharingAdapter = {
  shareMessage: (message) => Share.share({ message }),
  async shareCalendarFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
  },
};
