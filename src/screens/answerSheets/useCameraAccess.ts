import { useQuery } from '@tanstack/react-query';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { MEMORY_ONLY_QUERY } from '../../services/cache/queryClient';
import { useDeviceServices } from '../../services/device/DeviceServicesContext';
import type { CameraPermission, CameraPermissionStatus } from '../../services/device/types';

interface CameraAccess {
  status: CameraPermissionStatus | undefined;
  /** Resolves to true when the camera can be used now. */
  requestAccess(): Promise<boolean>;
  openSettings(): void;
}

/** Android reveals a blocked permission only in the result of a request. */
async function resolveCameraStatus(permission: CameraPermission): Promise<CameraPermissionStatus> {
  const status = await permission.checkStatus();
  return status === 'requestable' ? permission.requestAccess() : status;
}

/** Asks for the camera when mounted, and checks again when the app returns to the foreground. */
export function useCameraAccess(): CameraAccess {
  const { cameraPermission } = useDeviceServices();
  const { showError } = useSnackbar();
  const { data: status, refetch } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => resolveCameraStatus(cameraPermission),
    refetchOnWindowFocus: 'always',
    ...MEMORY_ONLY_QUERY,
  });

  return {
    status,
    requestAccess: async () => (await refetch({ cancelRefetch: false })).data === 'granted',
    openSettings: () => cameraPermission.openSettings().catch(showError),
  };
}
