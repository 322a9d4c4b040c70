import type { ImagePickerResponse } from 'react-native-image-picker';
import type { PhotoPickerResult } from '../../../services/PhotoPicker';

export function readPickerResponse(response: ImagePickerResponse, maxCount: number): PhotoPickerResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  // Android phones without the system photo picker show a file chooser, which ignores `selectionLimit`.
  const [firstUri, ...otherUris] = (response.assets ?? []).flatMap(asset => asset.uri ?? []).slice(0, maxCount);
  return firstUri ? { status: 'picked', photoUris: [firstUri, ...otherUris] } : { status: 'failed' };
}
