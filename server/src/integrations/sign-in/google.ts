import * as oidc from 'openid-client';
import { z } from 'zod';
import {
  getErrorMessage,
  InvalidCredentialError,
  ProviderUnavailableError,
} from './errors.js';
import type { GoogleProvider } from './types.js';

export interface GoogleOptions {
  issuerUrl: string;
  clientId: string;
  clientSecret: string;
  redirectUri: string;
  discoveryOptions: oidc.DiscoveryRequestOptions;
}

const claimsSchema = z.object({
  sub: z.string(),
  email: z.string().optional(),
  email_verified: z.boolean().optional(),
  hd: z.string().optional(),
});

const INVALID_TOKEN_ERROR_CODES: ReadonlySet<string | undefined> = new Set([
  'OAUTH_INVALID_RESPONSE',
  'OAUTH_JWT_CLAIM_COMPARISON_FAILED',
  'OAUTH_JWT_TIMESTAMP_CHECK_FAILED',
]);

/** Google's OpenID Connect authorization code flow, with PKCE and a nonce. */
export function createGoogleProvider(options: GoogleOptions): GoogleProvider {
  let configuration: oidc.Configuration | undefined;

  // Discovery runs on first use, so that an outage cannot stop the server from starting.
  async function getConfiguration(): Promise<oidc.Configuration> {
    configuration ??= await oidc
      .discovery(
        new URL(options.issuerUrl),
        options.clientId,
        options.clientSecret,
        undefined,
        options.discoveryOptions,
      )
      .catch((error: unknown) => {
        throw new ProviderUnavailableError(
          `Discovery at ${options.issuerUrl} failed: ${getErrorMessage(error)}`,
        );
      });
    return configuration;
  }

  return {
    async createAuthorizationUrl({ state, nonce, codeVerifier }) {
      return oidc.buildAuthorizationUrl(await getConfiguration(), {
        redirect_uri: options.redirectUri,
        scope: 'openid email',
        prompt: 'select_account',
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      }).href;
    },

    async verifyCallback(parameters, { state, nonce, codeVerifier }) {
      const tokens = await oidc
        .authorizationCodeGrant(
          await getConfiguration(),
          new URL(`${options.redirectUri}?${parameters.toString()}`),
          {
            expectedState: state,
            expectedNonce: nonce,
            pkceCodeVerifier: codeVerifier,
          },
        )
        .catch((error: unknown) => {
          throw translateGrantError(error);
        });
      const claims = claimsSchema.parse(tokens.claims());
      return {
        subject: claims.sub,
        email: claims.email ?? null,
        isEmailVerified: claims.email_verified ?? false,
        hostedDomain: claims.hd ?? null,
      };
    },
  };
}

function translateGrantError(error: unknown): Error {
  if (error instanceof oidc.ResponseBodyError) {
    const message = `Google's token endpoint answered with error ${error.error}`;
    return error.error === 'invalid_grant'
      ? new InvalidCredentialError(message)
      : new ProviderUnavailableError(message);
  }
  const message = `Google's authorization code grant failed: ${getErrorMessage(error)}`;
  return error instanceof oidc.ClientError &&
    INVALID_TOKEN_ERROR_CODES.has(error.code)
    ? new InvalidCredentialError(message)
    : new ProviderUnavailableError(message);
}
