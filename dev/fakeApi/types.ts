import type { Endpoint, RequestBody, ResponseBody } from '../../src/services/api/types';
import type { FakeData } from './fakeData';

export interface FakeRequest<Body = unknown> {
  /** Path parameters. `id` is empty on a route without it. */
  path: { id: string } & Partial<Record<string, string>>;
  query: Partial<Record<string, string>>;
  body: Body;
}

export type Handler<E extends Endpoint> = (
  request: FakeRequest<RequestBody<E>>,
  data: FakeData,
) => ResponseBody<E> | Promise<ResponseBody<E>>;

export type Handlers = { [E in Endpoint]?: Handler<E> };

export interface ErrorResponse {
  status: number;
  code: string;
  message: string;
  details?: Record<string, unknown>;
}

export interface RouteBehavior {
  delayMs?: number;
  /** `lostResponse` runs the handler before it fails. `captivePortal` answers with an HTML page. */
  failure?: 'network' | 'timeout' | 'lostResponse' | 'captivePortal';
  errorResponse?: ErrorResponse;
}
