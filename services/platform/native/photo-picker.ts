import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import {
  calculateUploadDimensions,
  convertPickedFiles,
  JPEG_QUALITY,
  type PhotoPicker,
  type PhotoSource,
} from '../photo-picker';
import { nativeFileStore } from './file-store';

async function convertToJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The decoded image is upright, so its dimensions account for the EXIF orientation.
    original = await context.renderAsync();
    resized = await context.resize(calculateUploadDimensions(original)).renderAsync();
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // Garbage collection would keep several full-size bitmaps in memory at once.
    for (const nativeObject of [original, resized, context]) nativeObject?.release();
  }
}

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
        byteCount: asset.fileSize ?? 0,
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
