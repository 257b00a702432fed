import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { ProviderUnavailableError, RecipientRejectedError } from './errors.js';
import type { CodeSender } from './types.js';

export interface SmtpOptions {
  /** `smtp://` or `smtps://`, with the credentials and any Nodemailer options. */
  url: string;
  from: string;
  /** Covers the whole delivery, from the DNS lookup to the last reply. */
  timeoutMs: number;
}

const smtpErrorSchema = z
  .object({
    code: z.string().optional(),
    command: z.string().optional(),
    responseCode: z.number().optional(),
  })
  .catch({});

/** Sends codes by email. TLS is required unless the URL has `?requireTLS=false`. */
export function createSmtpCodeSender({
  url,
  from,
  timeoutMs,
}: SmtpOptions): CodeSender {
  const transport = createTransport({
    url,
    requireTLS: new URL(url).searchParams.get('requireTLS') !== 'false',
  });

  return {
    async sendCode(email, code) {
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        await transport.sendMail({
          signal,
          from,
          to: { name: '', address: email },
          subject: `${code} is your Fairplate code`,
          text: [
            `Your Fairplate code is ${code}.`,
            'It works once, for 10 minutes. Don’t share it with anyone.',
            'If you didn’t ask for it, you can ignore this email.',
          ].join('\n\n'),
        });
      } catch (error) {
        throw signal.aborted
          ? new ProviderUnavailableError(
              `SMTP delivery failed with ETIMEDOUT after ${timeoutMs} ms`,
            )
          : translateSmtpError(error);
      }
    },
  };
}

function translateSmtpError(error: unknown): Error {
  const { code, command, responseCode } = smtpErrorSchema.parse(error);
  const message = `SMTP command ${command ?? 'none'} failed with ${code ?? 'no error code'} (reply ${responseCode ?? 'none'})`;
  const isPermanentFailure = responseCode !== undefined && responseCode >= 500;
  return command === 'RCPT TO' && isPermanentFailure
    ? new RecipientRejectedError(message)
    : new ProviderUnavailableError(message);
}
