import { generateKeyPairSync } from 'node:crypto';
import { decodeJwt } from 'jose';
import { describe, expect, it } from 'vitest';
import { startAppleServer } from '../../test/sign-in/apple-server.js';
import { startUnresponsiveServer } from '../../test/sign-in/loopback-server.js';
import { createSigningKey } from '../../test/sign-in/signing-key.js';
import { createAppleProvider, type AppleOptions } from './apple.js';
import { InvalidCredentialError, ProviderUnavailableError } from './errors.js';

async function setUpApple(overrides: Partial<AppleOptions> = {}) {
  const server = await startAppleServer();
  return {
    server,
    provider: createAppleProvider({ ...server.options, ...overrides }),
  };
}

describe('verifyCredential', () => {
  it('returns the subject, the email and a refresh token', async () => {
    const { server, provider } = await setUpApple();
    const credential = await server.createCredential({
      email: 'ana@icloud.com',
      email_verified: true,
    });

    expect(await provider.verifyCredential(credential)).toEqual({
      subject: 'apple-subject',
      email: 'ana@icloud.com',
      isEmailVerified: true,
      grant: {
        clientId: 'app.fairplate',
        refreshToken: `refresh-${credential.authorizationCode}`,
      },
    });
  });

  it.each([
    ['true', true],
    ['false', false],
    [undefined, false],
  ])('reads email_verified %j as %s', async (claim, expected) => {
    const { server, provider } = await setUpApple();
    const credential = await server.createCredential({ email_verified: claim });

    const account = await provider.verifyCredential(credential);

    expect(account.isEmailVerified).toBe(expected);
  });

  it('redeems an Android credential with the Services ID and its redirect URI', async () => {
    const { server, provider } = await setUpApple();

    await provider.verifyCredential(
      await server.createCredential({ aud: server.options.servicesId }),
    );

    expect(server.tokenRequests).toMatchObject([
      {
        client_id: server.options.servicesId,
        redirect_uri: server.options.redirectUri,
      },
    ]);
  });

  it.each([
    ['audience', { aud: 'app.other' }],
    ['issuer', { iss: 'https://issuer.test' }],
    ['nonce', { nonce: 'other' }],
    ['missing nonce', { nonce: undefined }],
    ['expiry', { exp: 1 }],
  ])('rejects a token for its %s', async (_name, claims) => {
    const { server, provider } = await setUpApple();
    const credential = await server.createCredential(claims);

    await expect(provider.verifyCredential(credential)).rejects.toThrow(
      InvalidCredentialError,
    );
  });

  it('rejects a token signed with another key', async () => {
    const { server, provider } = await setUpApple();
    const credential = await server.createCredential();
    const otherKey = await createSigningKey();
    const identityToken = await otherKey.signToken(
      decodeJwt(credential.identityToken),
    );

    await expect(
      provider.verifyCredential({ ...credential, identityToken }),
    ).rejects.toThrow(InvalidCredentialError);
  });

  it('rejects a credential that was already used', async () => {
    const { server, provider } = await setUpApple();
    const credential = await server.createCredential();
    await provider.verifyCredential(credential);

    await expect(provider.verifyCredential(credential)).rejects.toThrow(
      InvalidCredentialError,
    );
  });

  it("rejects another subject's authorization code", async () => {
    const { server, provider } = await setUpApple();
    const credential = await server.createCredential();
    const { authorizationCode } = await server.createCredential({
      sub: 'other',
    });

    await expect(
      provider.verifyCredential({ ...credential, authorizationCode }),
    ).rejects.toThrow(InvalidCredentialError);
  });

  it("reports a private key that Apple rejects as the provider's failure", async () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const { server, provider } = await setUpApple({ privateKey });

    await expect(
      provider.verifyCredential(await server.createCredential()),
    ).rejects.toThrow(
      new ProviderUnavailableError(
        'Apple answered with status 400 and error invalid_client',
      ),
    );
  });

  it('times out when Apple does not respond', async () => {
    const { server, provider } = await setUpApple({
      issuerUrl: `http://${await startUnresponsiveServer()}`,
      timeoutMs: 50,
    });

    await expect(
      provider.verifyCredential(await server.createCredential()),
    ).rejects.toThrow(ProviderUnavailableError);
  });
});

describe('revokeGrant', () => {
  it('sends the refresh token to the revocation endpoint', async () => {
    const { server, provider } = await setUpApple();

    await provider.revokeGrant({
      clientId: 'app.fairplate',
      refreshToken: 'r1',
    });

    expect(server.revokedTokens).toEqual(['r1']);
  });
});
