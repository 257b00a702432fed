import { expect, it } from 'vitest';
import { startUnresponsiveServer } from '../../test/sign-in/loopback-server.js';
import { startWhatsAppServer } from '../../test/sign-in/whatsapp-server.js';
import { ProviderUnavailableError, RecipientRejectedError } from './errors.js';
import { createWhatsAppCodeSender, type WhatsAppOptions } from './whatsapp.js';

function sendCodeWith(options: WhatsAppOptions) {
  return createWhatsAppCodeSender(options).sendCode('+12015550123', '042517');
}

it('sends the authentication template, with the code in its body and button', async () => {
  const { options, requests } = await startWhatsAppServer();
  const parameters = [{ type: 'text', text: '042517' }];

  await sendCodeWith(options);

  expect(requests).toEqual([
    {
      authorization: 'Bearer test-access-token',
      body: {
        messaging_product: 'whatsapp',
        recipient_type: 'individual',
        to: '+12015550123',
        type: 'template',
        template: {
          name: 'verification_code',
          language: { code: 'en_US' },
          components: [
            { type: 'body', parameters },
            { type: 'button', sub_type: 'url', index: '0', parameters },
          ],
        },
      },
    },
  ]);
});

it.each([
  [
    'an undeliverable number',
    400,
    { error: { code: 131026 } },
    RecipientRejectedError,
  ],
  [
    'the throughput limit',
    400,
    { error: { code: 130429 } },
    ProviderUnavailableError,
  ],
  [
    "a gateway's error page",
    502,
    '<h1>Bad gateway</h1>',
    ProviderUnavailableError,
  ],
])('translates %s', async (_name, status, body, expectedError) => {
  const { options } = await startWhatsAppServer({ status, body });

  await expect(sendCodeWith(options)).rejects.toThrow(expectedError);
});

it('times out when the API does not respond', async () => {
  const { options } = await startWhatsAppServer();
  const apiUrl = `http://${await startUnresponsiveServer()}`;

  await expect(
    sendCodeWith({ ...options, apiUrl, timeoutMs: 50 }),
  ).rejects.toThrow(/timeout/);
});
