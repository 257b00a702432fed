import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { apiClient } from '../api/client';
import type { ErrorCode } from '../api/errors';

export interface MockRequest {
  /** The method and path, such as `GET /restaurants/1`. */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
}

export class MockResponse {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {}
}

/** A response that makes the request fail as if the API were unreachable. */
export const NETWORK_ERROR = Symbol('network error');

/** A 200 body, a `MockResponse` or `NETWORK_ERROR`, or a promise or function that gives one. */
type RouteResponse =
  ((request: MockRequest) => unknown) | object | symbol | null;

export type MockRoutes = Record<string, RouteResponse>;

export function createErrorResponse(
  status: number,
  code: ErrorCode,
  extra = {},
) {
  return new MockResponse(status, { code, message: code, ...extra });
}

let routes: MockRoutes = {};
let requests: MockRequest[] = [];

async function handleRequest(
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  const request: MockRequest = {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    params: config.params ?? {},
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    authorization: config.headers.Authorization,
  };
  requests.push(request);

  const mockResponse =
    request.route in routes
      ? routes[request.route]
      : createErrorResponse(404, 'route_not_found');
  const result = await (typeof mockResponse === 'function'
    ? mockResponse(request)
    : mockResponse);
  if (result === NETWORK_ERROR) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
  }
  const { status, body } =
    result instanceof MockResponse ? result : new MockResponse(200, result);
  const response = { status, statusText: '', headers: {}, config, data: body };
  if (status >= 400) {
    throw new AxiosError(`Status ${status}`, undefined, config, {}, response);
  }
  return response;
}

/** Adds or replaces routes until the end of the test. Any other route responds with 404. */
export function mockApi(newRoutes: MockRoutes): void {
  Object.assign(routes, newRoutes);
}

/** Returns this test's requests to `route`, oldest first. */
export function getRequests(route: string): MockRequest[] {
  return requests.filter(request => request.route === route);
}

// Only the transport is replaced: the client's interceptors still run.
apiClient.defaults.adapter = handleRequest;

afterEach(() => {
  routes = {};
  requests = [];
});
