import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { parseExifTags } from '../exif';
import type { PhotoPicker, PhotoSource } from '../photo-picker';
import { convertToJpeg } from './jpeg-conversion';

/** Android's picker refuses a larger limit. A limit of 0 selects the system's own maximum. */
const ANDROID_MAX_SELECTION_LIMIT = 100;

function getSelectionLimit(maxCount: number): number {
  return Platform.OS === 'android' && maxCount > ANDROID_MAX_SELECTION_LIMIT ? 0 : maxCount;
}

async function launchPicker(
  source: PhotoSource,
  maxCount: number,
): Promise<ImagePickerResult | 'denied'> {
  if (source === 'camera') {
    const permission = await requestCameraPermissionsAsync();
    return permission.granted ? launchCameraAsync({ exif: true }) : 'denied';
  }
  // The system picker shares only the chosen photos, so it needs no library permission.
  return launchImageLibraryAsync({
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: getSelectionLimit(maxCount),
    orderedSelection: true,
    exif: true,
  });
}

export const nativePhotoPicker: PhotoPicker = {
  convertToJpeg,

  async pickFiles(source, maxCount) {
    const result = await launchPicker(source, maxCount);
    if (result === 'denied') return result;
    return (result.assets ?? []).map((asset) => ({
      uri: asset.uri,
      fileName: asset.fileName ?? null,
      pixelCount: asset.width * asset.height,
      ...parseExifTags(asset.exif ?? {}),
    }));
  },
};
