import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** An SMTP server with STARTTLS (self-signed) that keeps what it receives. */
export async function startSmtpServer(overrides: SMTPServerOptions = {}) {
  const messages: { recipients: string[]; source: string }[] = [];
  const smtp = new SMTPServer({
    logger: false,
    onAuth({ username, password }, _session, callback) {
      const isValid = username === 'mailer' && password === 'secret';
      callback(isValid ? null : new Error('Invalid login'), { user: username });
    },
    onData(stream, { envelope }, callback) {
      void text(stream).then(source => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        messages.push({ recipients, source });
        callback();
      });
    },
    ...overrides,
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => smtp.close());
  const { port } = server.address() as AddressInfo;
  return {
    url: `smtp://mailer:secret@127.0.0.1:${port}?tls.rejectUnauthorized=false`,
    messages,
  };
}
