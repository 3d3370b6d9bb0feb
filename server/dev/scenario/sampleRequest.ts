import type { Route } from '../../src/http/defineRoute.js';

export interface SampleRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  /** A string is sent unchanged. */
  body?: object | string;
  file?: Uint8Array;
}

export type SampleRequests = Record<string, SampleRequest>;

function encodeBody(route: Route, { body, file }: SampleRequest): FormData | Blob | undefined {
  if (file) {
    const formData = new FormData();
    formData.append('file', new Blob([new Uint8Array(file)]), 'upload');
    return formData;
  }
  if (body === undefined) {
    return undefined;
  }
  const type = route.isFormBody ? 'application/x-www-form-urlencoded' : 'application/json';
  if (typeof body === 'string') {
    return new Blob([body], { type });
  }
  const text = route.isFormBody
    ? String(new URLSearchParams(Object.entries(body)))
    : JSON.stringify(body);
  return new Blob([text], { type });
}

export function getRequestPath(route: Route, { params, query }: SampleRequest): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => params?.[name] ?? '');
  return query ? `${path}?${new URLSearchParams(query)}` : path;
}

export async function sendSampleRequest(
  baseUrl: string,
  route: Route,
  request: SampleRequest,
  token: string | undefined,
): Promise<{ status: number; text: string }> {
  const response = await fetch(baseUrl + getRequestPath(route, request), {
    method: route.method.toUpperCase(),
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    body: encodeBody(route, request),
  });
  return { status: response.status, text: await response.text() };
}
