import type { AxiosError } from 'axios';
import { i18n } from '../i18n';
import { errors } from '../i18n/en/errors';
import type { Schema } from './types';

/** The client's own code for a request that received no response. */
export const OFFLINE_CODE = 'offline';
export const UNKNOWN_CODE = 'unknown';

/** The server's codes and the client's own. */
export type ErrorCode =
  | Schema<'ErrorCode'>
  | typeof OFFLINE_CODE
  | typeof UNKNOWN_CODE
  | 'photo_missing';

/** The codes that have a message. A key of `errors` that is no `ErrorCode` is a type error here. */
const TRANSLATED_CODES: readonly ErrorCode[] = Object.keys(
  errors,
) as (keyof typeof errors)[];

const GATEWAY_STATUSES = [502, 503, 504];

type ErrorBody = Omit<Schema<'Error'>, 'code'> & { code: ErrorCode };

/** The rejection of every failed API call. It holds no request headers, so it is safe to log. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  /** Null if there was no response. */
  readonly status: number | null;
  readonly fieldErrors: Record<string, string>;
  /** The whole response body, for errors that carry more fields. */
  readonly body: unknown;

  constructor(status: number | null, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.status = status;
    this.fieldErrors = body.fieldErrors ?? {};
    this.body = body;
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    typeof body.code === 'string'
  );
}

export function convertAxiosError({ response, message }: AxiosError): ApiError {
  if (!response) {
    return new ApiError(null, { code: OFFLINE_CODE, message });
  }
  if (isErrorBody(response.data)) {
    return new ApiError(response.status, response.data);
  }
  // The API always sends an error body, so this response came from a proxy in front of it.
  const isApiUnreachable = GATEWAY_STATUSES.includes(response.status);
  return new ApiError(response.status, {
    code: isApiUnreachable ? OFFLINE_CODE : UNKNOWN_CODE,
    message,
  });
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : UNKNOWN_CODE;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return getErrorCode(error) === code;
}

export function isOfflineError(error: unknown): boolean {
  return hasErrorCode(error, OFFLINE_CODE);
}

export function isTranslatedCode(code: string): code is keyof typeof errors {
  return TRANSLATED_CODES.some(translatedCode => translatedCode === code);
}

/** Returns the text that users see for an API error code. */
export function getErrorCodeMessage(code: string): string {
  return i18n.t(isTranslatedCode(code) ? code : UNKNOWN_CODE, {
    ns: 'errors',
  });
}

/** Returns the text that users see for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(getErrorCode(error));
}
