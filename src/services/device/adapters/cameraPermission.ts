import { Platform } from 'react-native';
import {
  PERMISSIONS,
  check,
  openSettings,
  request,
  type PermissionStatus,
} from 'react-native-permissions';
import type { CameraPermission, CameraPermissionStatus } from '../types';

const CAMERA_STATUSES: Record<PermissionStatus, CameraPermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'unavailable',
};

export function createCameraPermission(): CameraPermission {
  const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  // On Android, `check` returns `denied` both before the first request and after a refusal.
  let wasRequestDenied = false;

  function getCameraStatus(status: PermissionStatus): CameraPermissionStatus {
    return status === 'denied' && wasRequestDenied ? 'denied' : CAMERA_STATUSES[status];
  }

  return {
    checkStatus: async () => getCameraStatus(await check(permission)),

    async requestAccess() {
      const status = await request(permission);
      wasRequestDenied = status === 'denied' || status === 'blocked';
      return getCameraStatus(status);
    },

    async openSettings() {
      // "Ask every time" in Settings makes the permission requestable again.
      wasRequestDenied = false;
      await openSettings('application');
    },
  };
}
