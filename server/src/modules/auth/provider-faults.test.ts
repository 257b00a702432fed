import { expect, it } from 'vitest';
import { createSmtpCodeSender } from '../../integrations/sign-in/smtp.js';
import type { SignInIntegrations } from '../../integrations/sign-in/types.js';
import { createWhatsAppCodeSender } from '../../integrations/sign-in/whatsapp.js';
import { OneTimeToken } from '../../models/one-time-token.js';
import { VerificationCode } from '../../models/verification-code.js';
import { useTestApp } from '../../test/app.js';
import {
  createAppRequest,
  createSignInFlows,
  EMAIL,
} from '../../test/sign-in/flows.js';
import { startUnresponsiveServer } from '../../test/sign-in/loopback-server.js';
import { startWhatsAppServer } from '../../test/sign-in/whatsapp-server.js';

const { request, dependencies } = useTestApp();
const { sendWhatsAppCode } = createSignInFlows(request);

function configureProviders(integrations: SignInIntegrations) {
  Object.assign(
    dependencies.signIn,
    {
      apple: undefined,
      google: undefined,
      email: undefined,
      whatsapp: undefined,
    },
    integrations,
  );
}

async function configureUnresponsiveWhatsApp() {
  const { options } = await startWhatsAppServer();
  const apiUrl = `http://${await startUnresponsiveServer()}`;
  configureProviders({
    whatsapp: createWhatsAppCodeSender({ ...options, apiUrl, timeoutMs: 50 }),
  });
}

it('responds with 503 when WhatsApp times out', async () => {
  await configureUnresponsiveWhatsApp();

  const response = await sendWhatsAppCode().expect(503);

  expect(response.body).toEqual({
    code: 'provider_unavailable',
    message: expect.stringContaining('timeout'),
  });
});

it('stores no code when WhatsApp times out', async () => {
  await configureUnresponsiveWhatsApp();

  await sendWhatsAppCode().expect(503);

  expect(await VerificationCode.count()).toBe(0);
});

it('sends without a cooldown when WhatsApp recovers', async () => {
  await configureUnresponsiveWhatsApp();
  await sendWhatsAppCode().expect(503);
  const { options, requests } = await startWhatsAppServer();
  configureProviders({ whatsapp: createWhatsAppCodeSender(options) });

  await sendWhatsAppCode().expect(200);

  expect(requests).toHaveLength(1);
});

async function submitEmailDuringSmtpTimeout() {
  const url = `smtp://${await startUnresponsiveServer()}`;
  configureProviders({
    email: createSmtpCodeSender({
      url,
      from: 'codes@fairplate.test',
      timeoutMs: 50,
    }),
  });

  return request()
    .post('/sign-in/email')
    .query(createAppRequest().query)
    .type('form')
    .send({ email: EMAIL });
}

it('renders the form with the email address when SMTP times out', async () => {
  const response = await submitEmailDuringSmtpTimeout();

  expect(response.text).toContain('We couldn’t send the email just now');
  expect(response.text).toContain(`value="${EMAIL}"`);
});

it('stores no code or token when SMTP times out', async () => {
  await submitEmailDuringSmtpTimeout();

  expect([await VerificationCode.count(), await OneTimeToken.count()]).toEqual([
    0, 0,
  ]);
});

it('offers only the configured providers', async () => {
  await configureUnresponsiveWhatsApp();

  expect((await request().get('/auth/options')).body.providers).toEqual([
    'whatsapp',
  ]);
});

it('rejects a provider that is not configured', async () => {
  configureProviders({});

  expect((await sendWhatsAppCode().expect(404)).body.code).toBe(
    'provider_not_configured',
  );
});
