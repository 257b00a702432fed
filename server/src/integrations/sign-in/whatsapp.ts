import { z } from 'zod';
import { ProviderUnavailableError, RecipientRejectedError } from './errors.js';
import { sendPostRequest } from './post-request.js';
import type { CodeSender } from './types.js';

export interface WhatsAppOptions {
  /** The Graph API's address, with its version. */
  apiUrl: string;
  phoneNumberId: string;
  accessToken: string;
  templateName: string;
  templateLanguage: string;
  timeoutMs: number;
}

const UNDELIVERABLE_ERROR_CODE = 131026;

const errorBodySchema = z.object({ error: z.object({ code: z.number() }) });

/** Sends codes through the WhatsApp Cloud API, with an authentication template. */
export function createWhatsAppCodeSender(options: WhatsAppOptions): CodeSender {
  return {
    async sendCode(phone, code) {
      const { status, body } = await sendPostRequest(
        `${options.apiUrl}/${options.phoneNumberId}/messages`,
        {
          headers: {
            Authorization: `Bearer ${options.accessToken}`,
            'Content-Type': 'application/json',
          },
          body: JSON.stringify(buildTemplateMessage(options, phone, code)),
          timeoutMs: options.timeoutMs,
        },
      );
      if (status === 200) {
        return;
      }
      const errorCode = errorBodySchema.safeParse(body).data?.error.code;
      const message = `WhatsApp answered with status ${status} and error code ${errorCode ?? 'none'}`;
      throw errorCode === UNDELIVERABLE_ERROR_CODE
        ? new RecipientRejectedError(message)
        : new ProviderUnavailableError(message);
    },
  };
}

function buildTemplateMessage(
  options: WhatsAppOptions,
  phone: string,
  code: string,
) {
  const parameters = [{ type: 'text', text: code }];
  return {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    to: phone,
    type: 'template',
    template: {
      name: options.templateName,
      language: { code: options.templateLanguage },
      // The template's copy-code button needs the code as well as its body.
      components: [
        { type: 'body', parameters },
        { type: 'button', sub_type: 'url', index: '0', parameters },
      ],
    },
  };
}
