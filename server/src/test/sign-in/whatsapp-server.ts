import express from 'express';
import type { WhatsAppOptions } from '../../integrations/sign-in/whatsapp.js';
import { startHttpServer } from './loopback-server.js';

const ACCEPTED = { status: 200, body: { messages: [{ id: 'wamid.1' }] } };

/** The Cloud API's messages endpoint, responding to every request with `reply`. */
export async function startWhatsAppServer(
  reply: { status: number; body: unknown } = ACCEPTED,
) {
  const requests: { authorization?: string; body: unknown }[] = [];
  const app = express().use(express.json());
  app.post('/v23.0/1055/messages', (request, response) => {
    requests.push({
      authorization: request.get('Authorization'),
      body: request.body,
    });
    response.status(reply.status).send(reply.body);
  });
  const options: WhatsAppOptions = {
    apiUrl: `${await startHttpServer(app)}/v23.0`,
    phoneNumberId: '1055',
    accessToken: 'test-access-token',
    templateName: 'verification_code',
    templateLanguage: 'en_US',
    timeoutMs: 10_000,
  };
  return { options, requests };
}
