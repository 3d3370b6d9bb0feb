import BlobUtil from 'react-native-blob-util';
import i18next from '../../../i18n';
import { RequestError } from '../../api/RequestError';
import type { LocalFile } from '../types';

const FILE_SCHEME = 'file://';

/** The system can clear the cache directory. React Native would report that as a network error. */
async function assertFileExists({ uri }: LocalFile): Promise<void> {
  if (!uri.startsWith(FILE_SCHEME)) {
    return;
  }
  if (!(await BlobUtil.fs.exists(decodeURIComponent(uri.slice(FILE_SCHEME.length))))) {
    throw new RequestError(422, { code: 'file_missing', message: i18next.t('device.fileMissing') });
  }
}

export async function createUploadFormData(
  file: LocalFile,
  fields: Record<string, string> = {},
): Promise<FormData> {
  await assertFileExists(file);
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  // React Native's networking layer reads the content of the part from `uri`.
  formData.append('file', { uri: file.uri, name: file.name, type: file.mimeType });
  return formData;
}
