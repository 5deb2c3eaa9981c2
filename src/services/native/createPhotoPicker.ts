import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PhotoPickerService } from '../types';

// Below 1, so that Android transcodes HEIC instead of copying it into a .jpeg file.
const PHOTO_QUALITY = 0.8;

export function createPhotoPicker(openFile: (uri: string) => Promise<Blob>): PhotoPickerService {
  return {
    async pickPhotos(maxCount) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        selectionLimit: maxCount,
        quality: PHOTO_QUALITY,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      // The pickers of older Android versions ignore selectionLimit.
      return Promise.all(
        (assets ?? [])
          .slice(0, maxCount)
          .map(async ({ uri }) => ({ uri, file: await openFile(uri) })),
      );
    },
  };
}
