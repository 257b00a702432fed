import axios, { isAxiosError, isCancel } from 'axios';
import { hasDeviceConnection, setApiReachable } from './connectivity';
import {
  ApiError,
  convertAxiosError,
  isOfflineError,
  OFFLINE_CODE,
} from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

interface Credentials {
  token: string;
  /** Called when the API responds with 401 to a request that carried `token`. */
  onUnauthorized: () => void;
}

let credentials: Credentials | null = null;

/** Sends the session's bearer token, and rejects with `ApiError`. */
export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(apiUrl: string): void {
  apiClient.defaults.baseURL = apiUrl;
}

export function setCredentials(nextCredentials: Credentials | null): void {
  credentials = nextCredentials;
}

export function getSessionToken(): string | null {
  return credentials?.token ?? null;
}

function getAuthHeaders(): Record<string, string> {
  return credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
}

/** Converts a media path from a response (`/media/...`) into a URL. */
export function resolveMediaUrl(path: string): string {
  return `${apiClient.defaults.baseURL}${path}`;
}

apiClient.interceptors.request.use(config => {
  if (!hasDeviceConnection()) {
    throw new ApiError(null, {
      code: OFFLINE_CODE,
      message: `Request to ${config.url} was not sent: the device has no network.`,
    });
  }
  // `false` keeps an Authorization header that the caller set.
  config.headers.set(getAuthHeaders(), false);
  return config;
});

apiClient.interceptors.response.use(
  response => {
    setApiReachable(true);
    return response;
  },
  (error: unknown) => {
    if (!isAxiosError(error) || isCancel(error)) {
      throw error;
    }
    const apiError = convertAxiosError(error);
    setApiReachable(!isOfflineError(apiError));
    // A late 401 for an earlier token must not end the current session.
    const usedCurrentToken =
      error.config?.headers.Authorization === getAuthHeaders().Authorization;
    if (apiError.status === 401 && usedCurrentToken) {
      credentials?.onUnauthorized();
    }
    throw apiError;
  },
);
