import { launchImageLibrary, type ImageLibraryOptions } from 'react-native-image-picker';
import type { PhotoPicker, PhotoPickerOptions } from '../../../services/PhotoPicker';
import { readPickerResponse } from './readPickerResponse';

const SIZE_OPTIONS: Record<PhotoPickerOptions['purpose'], Partial<ImageLibraryOptions>> = {
  // A limit on either side would shrink the text of a long screenshot until it is unreadable.
  recognition: {},
  album: { maxWidth: 2048, maxHeight: 2048, quality: 0.9 },
};

export const photoPicker: PhotoPicker = {
  async pickPhotos({ maxCount, purpose }) {
    try {
      const response = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
        assetRepresentationMode: 'compatible',
        ...SIZE_OPTIONS[purpose],
      });
      return readPickerResponse(response, maxCount);
    } catch {
      return { status: 'failed' };
    }
  },
};
