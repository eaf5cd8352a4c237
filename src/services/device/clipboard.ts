import * as Clipboard from 'expo-clipboard';

export interface ClipboardAdapter {
  readText(): Promise<string>;
  writeText(text: string): Promise<unknown>;
}

export const clipboard: ClipboardAdapter = {
  readText: () => Clipboard.getStringAsync(),
  writeText: (text) => Clipboard.setStringAsync(text),
};
