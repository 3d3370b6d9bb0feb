import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { recordServerTime } from '../../store/clockStore';
import { useConnectivityStore } from '../../store/connectivityStore';
import { useSessionStore } from '../../store/sessionStore';
import type { ApiSettings, RemoteFile } from '../device/types';
import {
  createOfflineError,
  createResponseError,
  createTimeoutError,
  REQUEST_TIMEOUT_MS,
  RequestError,
} from './RequestError';
import type { Endpoint, RequestInput, ResponseBody } from './types';

const SERVER_TIME_HEADER = 'invigil-time';

interface RequestOptions extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress' | 'onDownloadProgress'
> {
  /** Replaces the token of the current session. */
  token?: string;
}

interface UntypedInput extends RequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** `token` is the one that the failed request carried. */
type RequestErrorListener = (error: RequestError, token: string | undefined) => void;

let httpClient = axios.create();
let onRequestError: RequestErrorListener | undefined;

export function configureApiClient(
  settings: ApiSettings,
  errorListener?: RequestErrorListener,
): void {
  httpClient = axios.create({
    baseURL: settings.baseUrl,
    adapter: settings.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
    transitional: { clarifyTimeoutError: true },
  });
  onRequestError = errorListener;
}

function createAuthorizationHeaders(token: string | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Resolves a `fileUrl` of the API for a native download or image. */
export function getRemoteFile(fileUrl: string): RemoteFile {
  return {
    url: httpClient.getUri({ url: fileUrl }),
    headers: createAuthorizationHeaders(useSessionStore.getState().session?.token),
  };
}

function createRequestConfig(
  endpoint: Endpoint,
  { path, query, body, token, ...options }: UntypedInput,
): AxiosRequestConfig {
  const [method, pathTemplate = ''] = endpoint.split(' ');
  return {
    ...options,
    method,
    url: pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(path?.[name] ?? ''),
    ),
    params: query,
    data: body,
    headers: {
      ...createAuthorizationHeaders(token),
      // Without it, axios labels the body as a URL-encoded form, which Android refuses to send.
      ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
    },
  };
}

async function fetchResponse(config: AxiosRequestConfig): Promise<AxiosResponse> {
  const requestStartMs = Date.now();
  const response = await httpClient.request(config).catch((error: unknown) => {
    if (axios.isCancel(error) || !axios.isAxiosError(error)) {
      throw error;
    }
    throw error.code === AxiosError.ETIMEDOUT ? createTimeoutError() : createOfflineError();
  });
  if (response.status >= 300) {
    throw createResponseError(response.status, response.data);
  }
  // A success without this header comes from a captive portal.
  const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
  if (typeof serverTime !== 'string') {
    throw createOfflineError();
  }
  recordServerTime(Date.parse(serverTime), requestStartMs);
  return response;
}

/** Rejects with `RequestError`, or with the axios cancellation error when `signal` aborts. */
export function sendRequest<E extends Endpoint>(
  endpoint: E,
  input: RequestInput<E> & RequestOptions,
): Promise<ResponseBody<E>>;
export async function sendRequest(endpoint: Endpoint, input: UntypedInput): Promise<unknown> {
  const token = input.token ?? useSessionStore.getState().session?.token;
  const { isConnected, isServerReachable } = useConnectivityStore.getState();
  // Reads and sign-in still try an unreachable server, so "Try again" does what it says.
  const isSignedInWrite = token !== undefined && !endpoint.startsWith('GET');
  if (!isConnected || (!isServerReachable && isSignedInWrite)) {
    throw createOfflineError();
  }

  try {
    const response = await fetchResponse(createRequestConfig(endpoint, { ...input, token }));
    useConnectivityStore.setState({ isServerReachable: true });
    return response.data;
  } catch (error) {
    if (error instanceof RequestError) {
      onRequestError?.(error, token);
    }
    throw error;
  }
}
