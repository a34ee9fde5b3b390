import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Asset } from 'expo-asset';

import type { FileStore } from '@/services/platform/file-store';

const FONT_ASSETS = [
  { family: 'book-serif', weight: 400, moduleId: Fraunces_400Regular },
  { family: 'book-serif', weight: 600, moduleId: Fraunces_600SemiBold },
  { family: 'book-sans', weight: 800, moduleId: Nunito_800ExtraBold },
];

export interface BookFont {
  family: string;
  weight: number;
  base64: string;
}

/** The web view that prints the book cannot use the fonts that the app has loaded. */
export function loadBookFonts(fileStore: FileStore): Promise<BookFont[]> {
  return Promise.all(
    FONT_ASSETS.map(async ({ family, weight, moduleId }) => {
      const { localUri, uri } = await Asset.fromModule(moduleId).downloadAsync();
      return { family, weight, base64: await fileStore.readBase64(localUri ?? uri) };
    }),
  );
}
