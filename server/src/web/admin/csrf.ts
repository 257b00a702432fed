import { createHmac, timingSafeEqual } from 'node:crypto';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { Config } from '../../config.js';
import { ApiError } from '../../http/api-error.js';
import { getSessionCookie } from './cookies.js';

const bodySchema = z.object({ csrfToken: z.base64url().length(43) });

/** Only a page served to the cookie's holder can contain this, and it does not reveal the cookie. */
export function deriveCsrfToken(cookieValue: string): string {
  return createHmac('sha256', cookieValue).update('csrf').digest('base64url');
}

/** Refuses any request but GET and HEAD whose form lacks the token of its session cookie. */
export function requireCsrfToken(config: Config): RequestHandler {
  const sessionCookie = getSessionCookie(config);
  return (request, response, next) => {
    const cookieValue = sessionCookie.read(request);
    const expectedToken = cookieValue && deriveCsrfToken(cookieValue);
    const receivedToken = bodySchema.safeParse(request.body).data?.csrfToken;
    const isValid =
      expectedToken &&
      receivedToken &&
      timingSafeEqual(Buffer.from(expectedToken), Buffer.from(receivedToken));
    if (!isValid && !['GET', 'HEAD'].includes(request.method)) {
      throw new ApiError(
        403,
        'invalid_csrf_token',
        'csrfToken is missing or does not match the session cookie',
      );
    }
    response.locals.csrfToken = expectedToken;
    next();
  };
}
