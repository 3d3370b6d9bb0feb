import { z } from 'zod';
import type { CameraPermission, CameraPermissionStatus } from '../../../src/services/device/types';

const STATUS_KEY = 'preview.cameraPermission';
const statusSchema = z.enum(['granted', 'requestable', 'denied', 'unavailable']);

function getStatus(): CameraPermissionStatus {
  return statusSchema.parse(localStorage.getItem(STATUS_KEY) ?? 'granted');
}

export const cameraPermission: CameraPermission = {
  checkStatus: async () => getStatus(),

  async requestAccess() {
    if (getStatus() === 'requestable') {
      localStorage.setItem(STATUS_KEY, 'granted');
    }
    return getStatus();
  },

  async openSettings() {
    console.info(`A phone opens Settings here. Set localStorage['${STATUS_KEY}'] instead.`);
  },
};
