import { createHash, randomUUID } from 'node:crypto';
import express from 'express';
import type { JWTPayload } from 'jose';
import { allowInsecureRequests } from 'openid-client';
import type { GoogleOptions } from '../../integrations/sign-in/google.js';
import { startHttpServer } from './loopback-server.js';
import { createSigningKey } from './signing-key.js';

const signingKey = await createSigningKey();

interface Grant {
  request: URLSearchParams;
  claims: JWTPayload;
}

/** An OpenID Connect provider with discovery and a token endpoint that checks PKCE. */
export async function startOpenIdServer() {
  const grantsByCode = new Map<string, Grant>();
  const app = express().use(express.urlencoded());
  const url = await startHttpServer(app);
  const options: GoogleOptions = {
    issuerUrl: url,
    clientId: 'test-client',
    clientSecret: 'test-secret',
    redirectUri: 'https://fairplate.test/sign-in/google/callback',
    discoveryOptions: { execute: [allowInsecureRequests] },
  };

  app.get('/.well-known/openid-configuration', (_request, response) => {
    response.json({
      issuer: url,
      authorization_endpoint: `${url}/authorize`,
      token_endpoint: `${url}/token`,
    });
  });
  app.post('/token', async (request, response) => {
    const fields = new URLSearchParams(request.body as Record<string, string>);
    const code = fields.get('code') ?? '';
    const grant = grantsByCode.get(code);
    grantsByCode.delete(code);
    if (fields.get('client_secret') !== options.clientSecret) {
      response.status(401).json({ error: 'invalid_client' });
    } else if (!grant || !matchesRequest(fields, grant.request)) {
      response.status(400).json({ error: 'invalid_grant' });
    } else {
      response.json({
        token_type: 'Bearer',
        access_token: randomUUID(),
        id_token: await signingKey.signToken({
          iss: url,
          aud: options.clientId,
          sub: 'google-subject',
          nonce: grant.request.get('nonce'),
          ...grant.claims,
        }),
      });
    }
  });

  /** Consents as a user would, and returns the callback's query parameters. */
  function authorize(authorizationUrl: string, claims: JWTPayload = {}) {
    const request = new URL(authorizationUrl).searchParams;
    const code = randomUUID();
    grantsByCode.set(code, { request, claims });
    return new URLSearchParams({ code, state: request.get('state') ?? '' });
  }

  return { options, authorize };
}

function matchesRequest(fields: URLSearchParams, request: URLSearchParams) {
  const codeChallenge = createHash('sha256')
    .update(fields.get('code_verifier') ?? '')
    .digest('base64url');
  return (
    codeChallenge === request.get('code_challenge') &&
    fields.get('redirect_uri') === request.get('redirect_uri')
  );
}
