import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { ImagePicker, LocalFile } from '../types';

/** About 250 dpi on the long edge of an A4 page. */
const MAX_EDGE_PIXELS = 3000;

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: MAX_EDGE_PIXELS,
  maxHeight: MAX_EDGE_PIXELS,
  // Converts HEIC, which the server cannot decode, to JPEG.
  assetRepresentationMode: 'compatible',
};

function createLocalFile({ uri, fileName, type, fileSize }: Asset): LocalFile {
  if (!uri) {
    throw new Error(`Image picker asset ${fileName} has no uri`);
  }
  return {
    uri,
    name: fileName ?? 'photo.jpg',
    // iOS reports the unregistered type `image/jpg`.
    mimeType: !type || type === 'image/jpg' ? 'image/jpeg' : type,
    sizeBytes: fileSize ?? null,
  };
}

function getPhotos({ assets = [], errorCode, errorMessage }: ImagePickerResponse): LocalFile[] {
  if (errorCode) {
    throw new Error(
      `Image picker failed with errorCode ${errorCode}: ${errorMessage ?? 'no message'}`,
    );
  }
  return assets.map(createLocalFile);
}

export const imagePicker: ImagePicker = {
  async capturePhoto() {
    const response = await launchCamera({
      ...PHOTO_OPTIONS,
      cameraType: 'back',
      saveToPhotos: false,
      presentationStyle: 'fullScreen',
    });
    return getPhotos(response)[0] ?? null;
  },

  async pickPhotos(maxCount) {
    const response = await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: maxCount });
    // Without the system photo picker, Android uses a file chooser that ignores `selectionLimit`.
    return getPhotos(response).slice(0, maxCount);
  },
};
