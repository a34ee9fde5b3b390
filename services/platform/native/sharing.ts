import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Sharing } from '../sharing';
import { saveFile } from './save-file';

export const nativeSharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }),

  saveFile: Platform.OS === 'android' ? saveFile : undefined,
};
