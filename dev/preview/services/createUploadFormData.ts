import type { LocalFile } from '../../../src/services/device/types';

export async function createUploadFormData(
  file: LocalFile,
  fields: Record<string, string> = {},
): Promise<FormData> {
  const response = await fetch(file.uri);
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  formData.append('file', await response.blob(), file.name);
  return formData;
}
