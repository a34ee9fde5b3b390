import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '../photo-picker';

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return assets?.map((asset) => asset.uri) ?? [];
  },
};
