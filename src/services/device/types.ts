import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';
import type { AppearancePreference } from '../../theme';

export type Unsubscribe = () => void;

export interface ApiSettings {
  baseUrl: string;
  /** Replaces the HTTP transport. Undefined selects the axios default. */
  adapter?: AxiosAdapter;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface DeviceLocale {
  /** Returns an ISO 3166-1 alpha-2 code. */
  getCountry(): string;
  /** Returns an IANA time zone name. */
  getTimeZone(): string;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DeepLinks {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** `requestable`: the system can show its prompt. `denied`: refused, blocked or restricted. */
export type CameraPermissionStatus = 'granted' | 'requestable' | 'denied' | 'unavailable';

export interface CameraPermission {
  checkStatus(): Promise<CameraPermissionStatus>;
  requestAccess(): Promise<CameraPermissionStatus>;
  openSettings(): Promise<void>;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number | null;
}

export interface ImagePicker {
  /** Resolves to null on cancellation. Requires the camera permission. */
  capturePhoto(): Promise<LocalFile | null>;
  /** Resolves to an empty array on cancellation. */
  pickPhotos(maxCount: number): Promise<LocalFile[]>;
}

export interface DocumentPicker {
  /** Offers CSV, text and .xlsx files. Resolves to null on cancellation. */
  pickSpreadsheet(): Promise<LocalFile | null>;
}

/** An absolute URL with the headers that authorize a request for it. */
export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
}

interface PrintPdfOptions {
  file: RemoteFile;
  jobName: string;
  /** Receives the downloaded fraction, from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Both methods also resolve on cancellation: Android does not report the outcome of a job. */
export interface Printer {
  /** Deletes the download afterwards. Rejects with `RequestError` when the download fails. */
  printPdf(options: PrintPdfOptions): Promise<void>;
  printHtml(options: { html: string; jobName: string }): Promise<void>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface AuthenticatedImageProps {
  file: RemoteFile;
  accessibilityLabel: string;
  resizeMode: 'cover' | 'contain';
  style?: StyleProp<ImageStyle>;
  onLoad?(): void;
  onError?(): void;
}

/** The picker is open while it is mounted, and calls exactly one of the two callbacks. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  /** IANA name of the zone in which the picker displays `value`. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onDismiss(): void;
}

/** Everything that differs off the phone. An entry point builds it and passes it to `<App>`. */
export interface DeviceServices {
  api: ApiSettings;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  locale: DeviceLocale;
  connectivity: Connectivity;
  deepLinks: DeepLinks;
  cameraPermission: CameraPermission;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  printer: Printer;
  /** Makes system UI, such as date dialogs, follow the app's appearance. */
  applyAppearance(appearance: AppearancePreference): void;
  /**
   * Builds a multipart body that holds `fields`, then `file` under the field name `file`. Rejects
   * with `RequestError` when the file no longer exists.
   */
  createUploadFormData(file: LocalFile, fields?: Record<string, string>): Promise<FormData>;
  /** Opens the share sheet. Also resolves on cancellation. */
  shareTextFile(file: TextFile): Promise<void>;
  AuthenticatedImage: ComponentType<AuthenticatedImageProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
