import RNPrint from 'react-native-print';
import type { Printer } from '../types';
import { downloadFile } from './downloadFile';
import { createTemporaryPath, removeTemporaryPath } from './temporaryFiles';

export const printer: Printer = {
  async printPdf({ file, jobName, onProgress }) {
    // `print` needs a bare path: it fails on `file://` and requests a URL without headers.
    const filePath = await createTemporaryPath('document.pdf');
    try {
      await downloadFile({ file, outputPath: filePath, onProgress });
      // Android reads the file while the dialog is open, and resolves after the last read.
      await RNPrint.print({ filePath, jobName });
    } finally {
      await removeTemporaryPath(filePath);
    }
  },

  async printHtml({ html, jobName }) {
    await RNPrint.print({ html, jobName });
  },
};
