import type { InternalAxiosRequestConfig } from 'axios';
import type { FakeRequest } from './types';

export interface RoutedRequest extends FakeRequest {
  endpoint: string;
}

export function routeRequest(
  endpoints: string[],
  config: InternalAxiosRequestConfig,
): RoutedRequest {
  const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
  for (const endpoint of endpoints) {
    const match = requestLine.match(`^${endpoint.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    if (match) {
      return {
        endpoint,
        path: { id: '', ...match.groups },
        query: config.params ?? {},
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      };
    }
  }
  throw new Error(`The fake API has no handler for ${requestLine}`);
}
