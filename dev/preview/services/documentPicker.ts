import type { DocumentPicker } from '../../../src/services/device/types';
import { selectFiles } from './selectFiles';

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const [spreadsheet] = await selectFiles({ accept: '.csv,.txt,.xlsx' });
    return spreadsheet ?? null;
  },
};
