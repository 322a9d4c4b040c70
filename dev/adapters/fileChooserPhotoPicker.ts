import type { PhotoPicker } from '../../src/services/PhotoPicker';

export const fileChooserPhotoPicker: PhotoPicker = {
  pickPhotos: ({ maxCount }) =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: maxCount > 1,
      });
      input.oncancel = () => resolve({ status: 'cancelled' });
      input.onchange = () => {
        const [firstUri, ...otherUris] = Array.from(input.files ?? [], file => URL.createObjectURL(file));
        resolve(firstUri ? { status: 'picked', photoUris: [firstUri, ...otherUris] } : { status: 'cancelled' });
      };
      input.click();
    }),
};
