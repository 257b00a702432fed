import { expect, it } from 'vitest';
import { startUnresponsiveServer } from '../../test/sign-in/loopback-server.js';
import { startSmtpServer } from '../../test/sign-in/smtp-server.js';
import { ProviderUnavailableError, RecipientRejectedError } from './errors.js';
import { createSmtpCodeSender } from './smtp.js';

const WITHOUT_TLS = { disabledCommands: ['STARTTLS'], allowInsecureAuth: true };

function sendCodeThrough(url: string, timeoutMs = 10_000) {
  const from = 'Fairplate <codes@fairplate.test>';
  return createSmtpCodeSender({ url, from, timeoutMs }).sendCode(
    'ana@example.test',
    '042517',
  );
}

it('emails the code to the address', async () => {
  const { url, messages } = await startSmtpServer();

  await sendCodeThrough(url);

  expect(messages[0]?.recipients).toEqual(['ana@example.test']);
  expect(messages[0]?.source).toContain(
    'Subject: 042517 is your Fairplate code',
  );
});

it('sends nothing to a server that has no TLS', async () => {
  const { url, messages } = await startSmtpServer(WITHOUT_TLS);

  await expect(sendCodeThrough(url)).rejects.toThrow(ProviderUnavailableError);
  expect(messages).toEqual([]);
});

it('sends without TLS when the URL has requireTLS=false', async () => {
  const { url, messages } = await startSmtpServer(WITHOUT_TLS);

  await sendCodeThrough(`${url}&requireTLS=false`);

  expect(messages).toHaveLength(1);
});

it('reports a rejected recipient without naming the address', async () => {
  const { url } = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) =>
      callback(new Error(`No mailbox ${address}`)),
  });

  await expect(sendCodeThrough(url)).rejects.toThrow(
    new RecipientRejectedError(
      'SMTP command RCPT TO failed with EENVELOPE (reply 550)',
    ),
  );
});

it("reports a rejected login as the provider's failure", async () => {
  const { url } = await startSmtpServer();

  await expect(
    sendCodeThrough(url.replace('secret', 'outdated')),
  ).rejects.toThrow(/EAUTH/);
});

it('times out when the server does not respond', async () => {
  const url = `smtp://${await startUnresponsiveServer()}`;

  await expect(sendCodeThrough(url, 50)).rejects.toThrow(/ETIMEDOUT/);
});

it('times out when the replies are each within the timeout but their sum is not', async () => {
  const { url } = await startSmtpServer({
    onConnect: (_session, callback) => setTimeout(callback, 300),
    onMailFrom: (_address, _session, callback) => setTimeout(callback, 300),
    onRcptTo: (_address, _session, callback) => setTimeout(callback, 300),
  });

  await expect(sendCodeThrough(url, 800)).rejects.toThrow(/ETIMEDOUT/);
});
