import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { FakeApiError } from './errors';
import type { ErrorResponse, RouteBehavior } from './types';

function waitMilliseconds(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  return {
    config,
    status,
    statusText: '',
    data,
    headers: { 'invigil-time': new Date(Date.now()).toISOString() },
  };
}

function createErrorResponse(
  config: InternalAxiosRequestConfig,
  { status, ...body }: ErrorResponse,
): AxiosResponse {
  return createResponse(config, status, body);
}

/** Answers a request with the result of `runHandler`, unless `behavior` makes it fail. */
export async function simulateTransport(
  config: InternalAxiosRequestConfig,
  behavior: RouteBehavior,
  runHandler: () => unknown,
): Promise<AxiosResponse> {
  const { delayMs = 0, failure, errorResponse } = behavior;
  const timeoutMs = config.timeout || Infinity;
  if (delayMs > 0) {
    await waitMilliseconds(Math.min(delayMs, timeoutMs));
  }
  if (failure === 'timeout' || delayMs >= timeoutMs) {
    throw new AxiosError(`timeout of ${timeoutMs} ms exceeded`, AxiosError.ETIMEDOUT, config);
  }
  if (failure === 'captivePortal') {
    return { ...createResponse(config, 200, '<html>Wi-Fi login</html>'), headers: {} };
  }
  if (errorResponse) {
    return createErrorResponse(config, errorResponse);
  }

  try {
    const body = failure === 'network' ? undefined : await runHandler();
    if (failure) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return createResponse(config, 200, body);
  } catch (error) {
    if (error instanceof FakeApiError) {
      return createErrorResponse(config, error.response);
    }
    throw error;
  }
}
