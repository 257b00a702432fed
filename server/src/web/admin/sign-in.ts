import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import { emailSchema } from '../../modules/auth/addresses.js';
import { requireProvider } from '../../modules/auth/providers.js';
import { generateSecret } from '../../modules/auth/secrets.js';
import {
  consumeVerificationCode,
  sendVerificationCode,
  verificationCodeSchema,
} from '../../modules/auth/verification-codes.js';
import {
  createConsoleSession,
  revokeConsoleSession,
} from '../../modules/team/console-sessions.js';
import { renderPage } from '../render.js';
import { getReturnCookie, getSessionCookie } from './cookies.js';
import { createCsrfToken } from './csrf.js';
import { describeFailure, parseForm } from './forms.js';
import { createViewHelpers } from './view-helpers.js';

export const SIGN_IN_PATH = '/admin/sign-in';

const emailFormSchema = z.object({ email: emailSchema });
const codeFormSchema = emailFormSchema.extend({
  code: z
    .string()
    .overwrite(code => code.replace(/\s/g, ''))
    .pipe(verificationCodeSchema),
});

function showSignIn(response: Response, data: object): void {
  renderPage(response, 'admin/sign-in', {
    ...createViewHelpers(SIGN_IN_PATH),
    ...data,
  });
}

function showFailure(
  request: Request,
  response: Response,
  error: unknown,
  data: object = {},
): void {
  const failure = describeFailure(request, error);
  showSignIn(response.status(failure.status), { ...data, failure });
}

/** Every address gets a code, so only its owner learns whether it is on the team. */
export function createConsoleSignInRouter({
  config,
  signIn,
}: Dependencies): Router {
  const sessionCookie = getSessionCookie(config);
  const returnCookie = getReturnCookie(config);
  return Router()
    .get('/sign-in', (request, response) => {
      const cookieValue = sessionCookie.read(request) ?? generateSecret();
      sessionCookie.write(response, cookieValue);
      showSignIn(response, { csrfToken: createCsrfToken(cookieValue) });
    })
    .post('/sign-in', async (request, response) => {
      try {
        const { email } = parseForm(emailFormSchema, request);
        await sendVerificationCode(requireProvider(signIn, 'email'), {
          address: email,
          ipAddress: request.ip,
        });
        showSignIn(response, { email });
      } catch (error) {
        showFailure(request, response, error);
      }
    })
    .post('/sign-in/code', async (request, response) => {
      try {
        const { email, code } = parseForm(codeFormSchema, request);
        await consumeVerificationCode(code, {
          address: email,
          ipAddress: request.ip,
        });
        sessionCookie.write(response, await createConsoleSession(email));
        const returnPath = returnCookie.read(request);
        if (returnPath) returnCookie.clear(response);
        response.redirect(303, returnPath ?? '/admin');
      } catch (error) {
        showFailure(
          request,
          response,
          error,
          emailFormSchema.safeParse(request.body).data,
        );
      }
    })
    .post('/sign-out', async (request, response) => {
      await revokeConsoleSession(sessionCookie.read(request) ?? '');
      sessionCookie.clear(response).redirect(303, SIGN_IN_PATH);
    });
}
