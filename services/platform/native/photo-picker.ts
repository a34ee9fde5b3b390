import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { convertPickedFiles, type PhotoPicker, type PhotoSource } from '../photo-picker';
import { nativeFileStore } from './file-store';
import { convertToJpeg } from './jpeg-conversion';

async function launchPicker(
  source: PhotoSource,
  maxCount: number,
): Promise<ImagePickerResult | 'denied'> {
  if (source === 'camera') {
    const permission = await requestCameraPermissionsAsync();
    return permission.granted ? launchCameraAsync() : 'denied';
  }
  // The system picker shares only the chosen photos, so it needs no library permission.
  return launchImageLibraryAsync({
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount, onProgress) {
    const result = await launchPicker(source, maxCount);
    if (result === 'denied') return result;
    const assets = result.assets ?? [];
    const selection = await convertPickedFiles(
      assets.map((asset) => ({
        fileName: asset.fileName ?? null,
        pixelCount: asset.width * asset.height,
        convertToJpeg: () => convertToJpeg(asset.uri),
      })),
      maxCount,
      onProgress,
    );
    // Each asset is the picker's copy in the cache directory, with its location metadata.
    await Promise.allSettled(assets.map(({ uri }) => nativeFileStore.deleteTemporaryFile(uri)));
    return selection;
  },
};
