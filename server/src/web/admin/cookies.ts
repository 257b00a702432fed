import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Config } from '../../config.js';

/** A cookie that lasts until the browser closes, and that scripts and other sites' forms cannot use. */
function defineCookie<Schema extends z.ZodType>(
  baseName: string,
  schema: Schema,
  { publicUrl }: Config,
) {
  const secure = publicUrl.startsWith('https:');
  // With this prefix, a sibling subdomain cannot set the cookie.
  const name = secure ? `__Host-${baseName}` : baseName;
  const options = { httpOnly: true, sameSite: 'lax', secure } as const;
  return {
    read: (request: Request) => schema.safeParse(request.cookies[name]).data,
    write: (response: Response, value: z.input<Schema>) =>
      response.cookie(name, value, options),
    clear: (response: Response) => response.clearCookie(name, options),
  };
}

/** Holds a session token, or before sign-in a random value that only serves to derive the CSRF token. */
export function getSessionCookie(config: Config) {
  return defineCookie('fairplate_console', z.string().min(1), config);
}

export const consolePathSchema = z.string().regex(/^\/admin([/?][!-~]*)?$/);

/** Holds the page to open after sign-in. */
export function getReturnCookie(config: Config) {
  return defineCookie('fairplate_return', consolePathSchema, config);
}

/** Carries a form's outcome across the redirect that follows it. */
export function getNoticeCookie(config: Config) {
  return defineCookie(
    'fairplate_notice',
    z.object({ text: z.string(), isError: z.boolean() }),
    config,
  );
}
