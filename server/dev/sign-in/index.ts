import { json, Router } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { SignInIntegrations } from '../../src/integrations/sign-in/index.js';
import { renderAccountChooser } from './account-chooser.js';
import { FakeIdentityProvider } from './fake-identity-provider.js';
import { LoggingCodeSender } from './logging-code-sender.js';
import { createPreviewFrameRouter } from './preview-frame.js';

const CHOOSER_PATH = '/dev/google/accounts';
const CONSENT_PATH = '/dev/google/consent';

const emailSchema = z.object({ email: z.email() });
const stateSchema = z.object({ state: z.string() });
const addressSchema = z.object({ address: z.string().optional() });

/** Fakes of all four providers. Mount `router` at the root, before the app. */
export function createFakeSignIn({
  publicUrl,
  logger,
}: {
  publicUrl: string;
  logger: Logger;
}): { integrations: SignInIntegrations; router: Router } {
  const codeSender = new LoggingCodeSender(logger);
  const provider = new FakeIdentityProvider(`${publicUrl}${CHOOSER_PATH}`);
  const router = Router().use(createPreviewFrameRouter());

  router.get('/dev/codes', (request, response) => {
    const { address } = addressSchema.parse(request.query);
    const sentCode = codeSender.findLatestCode(address);
    if (sentCode || address === undefined) {
      response.json(sentCode ?? null);
    } else {
      response.status(404).json({
        code: 'not_found',
        message: `No code has been sent to ${address}`,
      });
    }
  });

  router.post('/dev/apple/authorizations', json(), (request, response) => {
    const { email } = emailSchema.parse(request.body);
    response.json(provider.createAppleCredential(email));
  });

  router.get(CHOOSER_PATH, (request, response) => {
    const { state } = stateSchema.parse(request.query);
    const emails = provider.listEmails();
    response.send(
      renderAccountChooser({ action: CONSENT_PATH, state, emails }),
    );
  });

  router.get(CONSENT_PATH, (request, response) => {
    const { email } = emailSchema.parse(request.query);
    const { state } = stateSchema.parse(request.query);
    const code = provider.createAuthorizationCode(email);
    const parameters = new URLSearchParams({ code, state });
    response.redirect(`/sign-in/google/callback?${parameters.toString()}`);
  });

  return {
    integrations: {
      apple: provider,
      google: provider,
      email: codeSender,
      whatsapp: codeSender,
    },
    router,
  };
}
