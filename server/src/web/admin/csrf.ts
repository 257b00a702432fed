import { Tokens } from '@fastify/csrf';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { Config } from '../../config.js';
import { ApiError } from '../../http/api-error.js';
import { getSessionCookie } from './cookies.js';

const tokens = new Tokens({ userInfo: false });
const bodySchema = z.object({ csrfToken: z.string() });

/** A salted hash of the session cookie, which only a page served to the cookie's holder can contain. */
export function createCsrfToken(cookieValue: string): string {
  return tokens.create(cookieValue);
}

/** Rejects any request but GET and HEAD whose form lacks the token of its session cookie. */
export function requireCsrfToken(config: Config): RequestHandler {
  const sessionCookie = getSessionCookie(config);
  return (request, response, next) => {
    const cookieValue = sessionCookie.read(request);

    const receivedToken = bodySchema.safeParse(request.body).data?.csrfToken;
    const isValid =
      cookieValue && receivedToken && tokens.verify(cookieValue, receivedToken);
    if (!isValid && !['GET', 'HEAD'].includes(request.method)) {
      throw new ApiError(
        403,
        'invalid_csrf_token',
        'csrfToken is missing or does not match the session cookie',
      );
    }
    response.locals.csrfToken = cookieValue && createCsrfToken(cookieValue);
    next();
  };
}
