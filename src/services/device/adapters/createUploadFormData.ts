import type { LocalFile } from '../types';

export async function createUploadFormData(
  file: LocalFile,
  fields: Record<string, string> = {},
): Promise<FormData> {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  // React Native's networking layer reads the content of the part from `uri`.
  formData.append('file', { uri: file.uri, name: file.name, type: file.mimeType });
  return formData;
}
