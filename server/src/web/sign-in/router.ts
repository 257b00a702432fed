import express, { Router, type Request, type Response } from 'express';
import helmet from 'helmet';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import { createFieldError, type ApiError } from '../../http/api-error.js';
import { toApiError } from '../../http/error-handler.js';
import { getNetworkKey } from '../../http/rate-limit.js';
import { parseInput } from '../../http/validation.js';
import { emailSchema } from '../../modules/auth/addresses.js';
import {
  requireProvider,
  signInRateLimit,
} from '../../modules/auth/providers.js';
import {
  appRequestSchema,
  consumeGoogleState,
  finishGoogleSignIn,
  startEmailSignIn,
  startGoogleSignIn,
  type AppRequest,
} from '../../modules/auth/web-sign-in.js';
import { renderPage } from '../render.js';

/** The only redirect target of a web sign-in. No parameter changes it. */
const APP_REDIRECT_URL = 'fairplate://auth/callback';

const emailFormSchema = z.object({ email: z.string().default('') });
const callbackSchema = z.object({
  state: z.string(),
  error: z.string().optional(),
});

// Browsers apply form-action to the redirect that follows a form submission, too.
const allowAppRedirect = helmet.contentSecurityPolicy({
  directives: {
    formAction: ["'self'", 'fairplate:'],
    upgradeInsecureRequests: null,
  },
});

function redirectToApp(
  response: Response,
  { state }: AppRequest,
  result: { code: string } | { error: string },
): void {
  response.redirect(
    303,
    `${APP_REDIRECT_URL}?${new URLSearchParams({ ...result, state }).toString()}`,
  );
}

/** These routes show their failures in the form or in the app, so the error handler never logs them. */
function recordFailure(request: Request, error: unknown): ApiError {
  const apiError = toApiError(error);
  request.log[apiError.status >= 500 ? 'error' : 'debug'](
    { err: error },
    'web sign-in failed',
  );
  return apiError;
}

function parseEmail(text: string): string {
  const { data } = emailSchema.safeParse(text);
  if (!data) {
    throw createFieldError('invalid_email', 'email', 'is not an email address');
  }
  return data;
}

export function createSignInRouter({
  config,
  signIn: integrations,
}: Dependencies): Router {
  const router = Router();

  router.use('/sign-in', allowAppRedirect, async (request, response, next) => {
    response.set('Cache-Control', 'no-store');
    await signInRateLimit.consume(getNetworkKey(request.ip));
    next();
  });

  router.get('/sign-in/email', (request, response) => {
    requireProvider(integrations, 'email');
    parseInput(appRequestSchema, request.query);
    renderPage(response, 'sign-in/email', { email: '' });
  });

  router.post(
    '/sign-in/email',
    express.urlencoded({ limit: '2kb' }),
    async (request, response) => {
      const appRequest = parseInput(appRequestSchema, request.query);
      const { email } = parseInput(emailFormSchema, request.body);
      try {
        const code = await startEmailSignIn(parseEmail(email), appRequest, {
          integrations,
          ipAddress: request.ip,
        });
        redirectToApp(response, appRequest, { code });
      } catch (error) {
        // The status stays 200: after a 5xx the app's WebView replaces the page, and with it the typed address.
        renderPage(response, 'sign-in/email', {
          email,
          errorCode: recordFailure(request, error).code,
        });
      }
    },
  );

  router.get('/sign-in/google', async (request, response) => {
    const appRequest = parseInput(appRequestSchema, request.query);
    try {
      response.redirect(
        303,
        await startGoogleSignIn(appRequest, {
          integrations,
          ipAddress: request.ip,
        }),
      );
    } catch (error) {
      redirectToApp(response, appRequest, {
        error: recordFailure(request, error).code,
      });
    }
  });

  router.get('/sign-in/google/callback', async (request, response) => {
    const callback = parseInput(callbackSchema, request.query);
    const authorization = await consumeGoogleState(callback.state);
    const { appRequest } = authorization;
    if (callback.error === 'access_denied') {
      redirectToApp(response, appRequest, { error: 'cancelled' });
      return;
    }
    try {
      const { searchParams } = new URL(request.originalUrl, config.publicUrl);
      const code = await finishGoogleSignIn(searchParams, authorization, {
        integrations,
        ipAddress: request.ip,
      });
      redirectToApp(response, appRequest, { code });
    } catch (error) {
      redirectToApp(response, appRequest, {
        error: recordFailure(request, error).code,
      });
    }
  });

  return router;
}
