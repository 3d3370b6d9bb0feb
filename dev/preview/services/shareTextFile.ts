import type { TextFile } from '../../../src/services/device/types';

/** Downloads the file, in place of the share sheet. */
export async function shareTextFile({ name, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
