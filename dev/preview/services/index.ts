import type { ApiSettings, DeviceServices } from '../../../src/services/device/types';
import { applyAppearance } from './applyAppearance';
import AuthenticatedImage from './AuthenticatedImage';
import { cameraPermission } from './cameraPermission';
import { connectivity } from './connectivity';
import { createUploadFormData } from './createUploadFormData';
import DatePicker from './DatePicker';
import { deepLinks } from './deepLinks';
import { documentPicker } from './documentPicker';
import { imagePicker } from './imagePicker';
import { keyValueStorage } from './keyValueStorage';
import { locale } from './locale';
import { printer } from './printer';
import { shareTextFile } from './shareTextFile';
import { tokenStorage } from './tokenStorage';

export function createBrowserServices(api: ApiSettings): DeviceServices {
  return {
    api,
    tokenStorage,
    keyValueStorage,
    locale,
    connectivity,
    deepLinks,
    cameraPermission,
    imagePicker,
    documentPicker,
    printer,
    applyAppearance,
    createUploadFormData,
    shareTextFile,
    AuthenticatedImage,
    DatePicker,
  };
}
