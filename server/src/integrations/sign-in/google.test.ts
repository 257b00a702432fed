import { describe, expect, it } from 'vitest';
import { startUnresponsiveServer } from '../../test/sign-in/loopback-server.js';
import { startOpenIdServer } from '../../test/sign-in/openid-server.js';
import { InvalidCredentialError, ProviderUnavailableError } from './errors.js';
import { createGoogleProvider, type GoogleOptions } from './google.js';

const checks = {
  state: 'state-1',
  nonce: 'nonce-1',
  codeVerifier: 'v'.repeat(43),
};

async function setUpGoogle(overrides: Partial<GoogleOptions> = {}) {
  const server = await startOpenIdServer();
  const provider = createGoogleProvider({ ...server.options, ...overrides });
  const authorizationUrl = await provider.createAuthorizationUrl(checks);
  return { server, provider, authorizationUrl };
}

describe('createAuthorizationUrl', () => {
  it('requests the email only, with a state, a nonce and S256', async () => {
    const { server, authorizationUrl } = await setUpGoogle();

    expect(
      Object.fromEntries(new URL(authorizationUrl).searchParams),
    ).toMatchObject({
      scope: 'openid email',
      redirect_uri: server.options.redirectUri,
      state: 'state-1',
      nonce: 'nonce-1',
      code_challenge_method: 'S256',
    });
  });

  it('times out when discovery does not respond', async () => {
    const { options } = await startOpenIdServer();
    const provider = createGoogleProvider({
      ...options,
      issuerUrl: `http://${await startUnresponsiveServer()}`,
      discoveryOptions: { ...options.discoveryOptions, timeout: 0.05 },
    });

    await expect(provider.createAuthorizationUrl(checks)).rejects.toThrow(
      /timed out/,
    );
  });
});

describe('verifyCallback', () => {
  it("returns the ID token's account", async () => {
    const { server, provider, authorizationUrl } = await setUpGoogle();
    const callback = server.authorize(authorizationUrl, {
      email: 'ana@school.test',
      email_verified: true,
      hd: 'school.test',
    });

    expect(await provider.verifyCallback(callback, checks)).toEqual({
      subject: 'google-subject',
      email: 'ana@school.test',
      isEmailVerified: true,
      hostedDomain: 'school.test',
    });
  });

  it.each([
    ['audience', { aud: 'other-client' }],
    ['issuer', { iss: 'https://issuer.test' }],
    ['nonce', { nonce: 'other' }],
    ['expiry', { exp: 1 }],
  ])('rejects an ID token for its %s', async (_name, claims) => {
    const { server, provider, authorizationUrl } = await setUpGoogle();
    const callback = server.authorize(authorizationUrl, claims);

    await expect(provider.verifyCallback(callback, checks)).rejects.toThrow(
      InvalidCredentialError,
    );
  });

  it.each([
    ['state', { state: 'other' }],
    ['PKCE verifier', { codeVerifier: 'w'.repeat(43) }],
  ])('rejects a callback with another %s', async (_name, overrides) => {
    const { server, provider, authorizationUrl } = await setUpGoogle();
    const callback = server.authorize(authorizationUrl);

    await expect(
      provider.verifyCallback(callback, { ...checks, ...overrides }),
    ).rejects.toThrow(InvalidCredentialError);
  });

  it("reports a client secret that Google rejects as the provider's failure", async () => {
    const { server, provider, authorizationUrl } = await setUpGoogle({
      clientSecret: 'outdated',
    });
    const callback = server.authorize(authorizationUrl);

    await expect(provider.verifyCallback(callback, checks)).rejects.toThrow(
      ProviderUnavailableError,
    );
  });
});
