import type { ReactElement } from 'react';
import { Image, TextInput } from 'react-native';
import type {
  ApiSettings,
  AuthenticatedImageProps,
  CameraPermission,
  CameraPermissionStatus,
  DatePickerProps,
  DeviceServices,
  DocumentPicker,
  ImagePicker,
  LocalFile,
  Printer,
  TokenStorage,
} from '../src/services/device/types';
import { createMemoryStorage } from './memoryStorage';

export interface FakeDeviceServices extends DeviceServices {
  cameraPermission: jest.Mocked<CameraPermission>;
  imagePicker: jest.Mocked<ImagePicker>;
  documentPicker: jest.Mocked<DocumentPicker>;
  printer: jest.Mocked<Printer>;
  shareTextFile: jest.MockedFunction<DeviceServices['shareTextFile']>;
}

export interface FakeDevice {
  services: FakeDeviceServices;
  setConnected(isConnected: boolean): void;
  /** Delivers `url` to the running app. */
  openDeepLink(url: string): void;
  /** Sets the URL that launches the app. Call it before rendering. */
  setInitialUrl(url: string | null): void;
  /** With the status `requestable`, `requestAccess` grants the permission. */
  setCameraPermission(status: CameraPermissionStatus): void;
}

function createMemoryTokenStorage(): TokenStorage {
  const storage = createMemoryStorage();
  return {
    getToken: () => storage.getItem('token'),
    setToken: token => storage.setItem('token', token),
    removeToken: () => storage.removeItem('token'),
  };
}

/** The content of the `file` part is `file.uri`. */
async function createUploadFormData(
  file: LocalFile,
  fields: Record<string, string> = {},
): Promise<FormData> {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  formData.append('file', new File([file.uri], file.name, { type: file.mimeType }));
  return formData;
}

function FakeAuthenticatedImage({ file, ...imageProps }: AuthenticatedImageProps): ReactElement {
  return <Image accessible source={{ uri: file.url, headers: file.headers }} {...imageProps} />;
}

/** `changeText` with an ISO timestamp confirms; `blur` dismisses. */
function FakeDatePicker({ title, value, onConfirm, onDismiss }: DatePickerProps): ReactElement {
  return (
    <TextInput
      testID="date-picker"
      placeholder={title}
      value={value.toISOString()}
      onChangeText={timestamp => onConfirm(new Date(timestamp))}
      onBlur={onDismiss}
    />
  );
}

/** The device starts online with camera access, and its pickers resolve as cancelled. */
export function createFakeDeviceServices(api: ApiSettings): FakeDevice {
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  const deepLinkListeners = new Set<(url: string) => void>();
  let isConnected = true;
  let initialUrl: string | null = null;
  let cameraStatus: CameraPermissionStatus = 'granted';

  const services: FakeDeviceServices = {
    api,
    tokenStorage: createMemoryTokenStorage(),
    keyValueStorage: createMemoryStorage(),
    locale: { getCountry: () => 'GB', getTimeZone: () => 'Europe/London' },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isConnected);
        return () => connectivityListeners.delete(listener);
      },
    },
    deepLinks: {
      getInitialUrl: async () => initialUrl,
      subscribe(listener) {
        deepLinkListeners.add(listener);
        return () => deepLinkListeners.delete(listener);
      },
    },
    cameraPermission: {
      checkStatus: jest.fn(async () => cameraStatus),
      requestAccess: jest.fn(async () => {
        if (cameraStatus === 'requestable') {
          cameraStatus = 'granted';
        }
        return cameraStatus;
      }),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    imagePicker: {
      capturePhoto: jest.fn().mockResolvedValue(null),
      pickPhotos: jest.fn().mockResolvedValue([]),
    },
    documentPicker: { pickSpreadsheet: jest.fn().mockResolvedValue(null) },
    printer: {
      printPdf: jest.fn().mockResolvedValue(undefined),
      printHtml: jest.fn().mockResolvedValue(undefined),
    },
    applyAppearance: jest.fn(),
    createUploadFormData,
    shareTextFile: jest.fn().mockResolvedValue(undefined),
    AuthenticatedImage: FakeAuthenticatedImage,
    DatePicker: FakeDatePicker,
  };

  return {
    services,
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      connectivityListeners.forEach(listener => listener(isConnected));
    },
    openDeepLink(url) {
      deepLinkListeners.forEach(listener => listener(url));
    },
    setInitialUrl(url) {
      initialUrl = url;
    },
    setCameraPermission(status) {
      cameraStatus = status;
    },
  };
}
