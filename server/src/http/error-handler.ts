import type { ErrorRequestHandler, Response } from 'express';
import { ConnectionError, DatabaseError } from 'sequelize';
import { ApiError } from './api-error.js';
import { RateLimitError } from './rate-limit.js';

// SQLSTATE classes 08 (connection exception) and 57 (statement timeout, server shutdown), a lock or idle-transaction
// timeout, a deadlock, and socket errors.
const TRANSIENT_DATABASE_CODE = /^(08|57|55P03|25P03|40P01|ECONNRESET|EPIPE)/;
// pg reports a lost connection with these messages and no code.
const LOST_CONNECTION_MESSAGE = /Connection terminated|is not queryable/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const cause = error instanceof DatabaseError ? error.parent : error;
  return (
    error instanceof ConnectionError ||
    ('code' in cause && TRANSIENT_DATABASE_CODE.test(String(cause.code))) ||
    LOST_CONNECTION_MESSAGE.test(cause.message)
  );
}

/** The status, code and message that a client may see for `error`. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parsers mark a malformed request with a 4xx status.
  if (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status < 500
  ) {
    return new ApiError(
      error.status,
      error.status === 413 ? 'payload_too_large' : 'malformed_request',
      error.message,
    );
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(
      503,
      'service_unavailable',
      'The database is unavailable; retry the request',
    );
  }
  return new ApiError(
    500,
    'internal_error',
    'The server failed to handle the request',
  );
}

/** Creates the last middleware of a router: it logs server faults and lets `sendError` write the body. */
export function createErrorHandler(
  sendError: (response: Response, error: ApiError) => void,
): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const apiError = toApiError(error);
    if (apiError.status >= 500) {
      request.log.error({ err: error }, 'request failed');
    }
    if (apiError instanceof RateLimitError) {
      response.set('Retry-After', String(apiError.retryAfterSeconds));
    }
    sendError(response.status(apiError.status), apiError);
  };
}
