import { Platform } from 'react-native';
import type { DeviceServices } from '../types';
import AndroidDatePicker from './AndroidDatePicker';
import { getApiSettings } from './apiSettings';
import { applyAppearance } from './applyAppearance';
import AuthenticatedImage from './AuthenticatedImage';
import { createCameraPermission } from './cameraPermission';
import { createConnectivity } from './connectivity';
import { createUploadFormData } from './createUploadFormData';
import { deepLinks } from './deepLinks';
import { documentPicker } from './documentPicker';
import { imagePicker } from './imagePicker';
import IosDatePicker from './IosDatePicker';
import { keyValueStorage } from './keyValueStorage';
import { locale } from './locale';
import { printer } from './printer';
import { shareTextFile } from './shareTextFile';
import { tokenStorage } from './tokenStorage';

export function createNativeServices(): DeviceServices {
  return {
    api: getApiSettings(),
    tokenStorage,
    keyValueStorage,
    locale,
    connectivity: createConnectivity(),
    deepLinks,
    cameraPermission: createCameraPermission(),
    imagePicker,
    documentPicker,
    printer,
    applyAppearance,
    createUploadFormData,
    shareTextFile,
    AuthenticatedImage,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}
