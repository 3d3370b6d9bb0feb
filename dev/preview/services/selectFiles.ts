import type { LocalFile } from '../../../src/services/device/types';

interface SelectFilesOptions {
  accept: string;
  multiple?: boolean;
}

function createLocalFile(file: File): LocalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

/** Opens the browser's file chooser. Resolves to an empty array on cancellation. */
export function selectFiles({
  accept,
  multiple = false,
}: SelectFilesOptions): Promise<LocalFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.multiple = multiple;
  input.hidden = true;
  document.body.append(input);

  return new Promise(resolve => {
    function resolveSelection(): void {
      input.remove();
      resolve(Array.from(input.files ?? [], createLocalFile));
    }

    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}
