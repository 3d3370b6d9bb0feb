import type { Endpoint, Schemas } from '../../src/services/api/types';
import type { ApiSettings } from '../../src/services/device/types';
import { createFakeData, type FakeData } from './fakeData';
import { defaultHandlers } from './handlers';
import { routeRequest, type RoutedRequest } from './router';
import { simulateTransport } from './transport';
import type { FakeRequest, Handlers, RouteBehavior } from './types';

type UntypedHandlers = Record<string, (request: FakeRequest, data: FakeData) => unknown>;

export interface FakeApi {
  settings: ApiSettings;
  /** The stored data. A change applies from the next request. */
  data: FakeData;
  /** Assign to an entry to replace that endpoint's handler. */
  handlers: Handlers;
  /** Delays, fails or refuses an endpoint, or all of them with `*`. Null restores it. */
  setBehavior(endpoint: Endpoint | '*', behavior: RouteBehavior | null): void;
  getRequests(endpoint: Endpoint): FakeRequest[];
}

export function createFakeApi(role: Schemas['StaffRole'] = 'manager'): FakeApi {
  const data = createFakeData(role);
  const handlers = { ...defaultHandlers };
  const behaviors = new Map<string, RouteBehavior | null>();
  const requests: RoutedRequest[] = [];

  return {
    data,
    handlers,
    setBehavior: (endpoint, behavior) => behaviors.set(endpoint, behavior),
    getRequests: endpoint => requests.filter(request => request.endpoint === endpoint),
    settings: {
      baseUrl: 'https://api.invigil.example',
      async adapter(config) {
        const request = routeRequest(Object.keys(handlers), config);
        requests.push(request);
        const behavior = behaviors.get(request.endpoint) ?? behaviors.get('*') ?? {};
        const handleRequest = (handlers as UntypedHandlers)[request.endpoint];
        return simulateTransport(config, behavior, () => handleRequest?.(request, data));
      },
    },
  };
}
