import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { DocumentPicker, LocalFile } from '../types';

/** The picked URI is temporary, and on Android it can refer to a file in cloud storage. */
async function copyToCache(pickedFile: DocumentPickerResponse): Promise<LocalFile> {
  const name = pickedFile.name ?? 'spreadsheet';
  const [copy] = await keepLocalCopy({
    files: [{ uri: pickedFile.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${name} to the cache directory failed: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name,
    mimeType: pickedFile.type ?? 'application/octet-stream',
    sizeBytes: pickedFile.size,
  };
}

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      // `types.csv` is an array on Android.
      const [pickedFile] = await pick({ type: [types.csv, types.plainText, types.xlsx].flat() });
      return await copyToCache(pickedFile);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
