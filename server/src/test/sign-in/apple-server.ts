import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import express from 'express';
import { jwtVerify, type JWTPayload } from 'jose';
import type { AppleOptions } from '../../integrations/sign-in/apple.js';
import { startHttpServer } from './loopback-server.js';
import { createSigningKey } from './signing-key.js';

const signingKey = await createSigningKey();
const clientKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

type FormFields = Record<string, string>;

/** Apple's key, token and revocation endpoints, as its REST API documents them. */
export async function startAppleServer() {
  const identityTokensByCode = new Map<string, string>();
  const tokenRequests: FormFields[] = [];
  const revokedTokens: string[] = [];
  const app = express().use(express.urlencoded());
  const url = await startHttpServer(app);

  app.get('/auth/keys', (_request, response) => {
    response.json(signingKey.keySet);
  });
  app.post('/auth/:endpoint', (request, response, next) => {
    const fields = request.body as FormFields;
    jwtVerify(fields.client_secret ?? '', clientKey.publicKey, {
      issuer: 'TEAM123456',
      subject: fields.client_id,
      audience: url,
    }).then(
      () => next(),
      () => response.status(400).json({ error: 'invalid_client' }),
    );
  });
  app.post('/auth/token', (request, response) => {
    const fields = request.body as FormFields;
    const code = fields.code ?? '';
    const identityToken = identityTokensByCode.get(code);
    tokenRequests.push(fields);
    if (identityTokensByCode.delete(code)) {
      response.json({
        id_token: identityToken,
        refresh_token: `refresh-${code}`,
      });
    } else {
      response.status(400).json({ error: 'invalid_grant' });
    }
  });
  app.post('/auth/revoke', (request, response) => {
    revokedTokens.push((request.body as FormFields).token ?? '');
    response.end();
  });

  const options: AppleOptions = {
    issuerUrl: url,
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    privateKey: clientKey.privateKey,
    bundleId: 'app.fairplate',
    servicesId: 'app.fairplate.android',
    redirectUri: 'https://fairplate.test/sign-in/apple/callback',
    timeoutMs: 10_000,
  };

  /** Issues what the phone receives. `claims` override the identity token's. */
  async function createCredential(claims: JWTPayload = {}) {
    const nonce = randomUUID();
    const authorizationCode = randomUUID();
    const identityToken = await signingKey.signToken({
      iss: url,
      aud: options.bundleId,
      sub: 'apple-subject',
      nonce: createHash('sha256').update(nonce).digest('hex'),
      ...claims,
    });
    identityTokensByCode.set(authorizationCode, identityToken);
    return { identityToken, authorizationCode, nonce };
  }

  return { options, createCredential, tokenRequests, revokedTokens };
}
