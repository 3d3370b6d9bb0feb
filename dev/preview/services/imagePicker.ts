import type { ImagePicker } from '../../../src/services/device/types';
import { selectFiles } from './selectFiles';

export const imagePicker: ImagePicker = {
  async capturePhoto() {
    const [photo] = await selectFiles({ accept: 'image/*' });
    return photo ?? null;
  },

  async pickPhotos(maxCount) {
    const photos = await selectFiles({ accept: 'image/*', multiple: true });
    return photos.slice(0, maxCount);
  },
};
