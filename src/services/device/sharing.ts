import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { resolveFile } from './files';
import type { SharingService } from './types';

export const sharingService: SharingService = {
  async shareFile(path, { mimeType, title }) {
    await shareAsync(resolveFile(path).uri, { mimeType, dialogTitle: title });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  async openUrl(url) {
    await openURL(url);
  },
};
