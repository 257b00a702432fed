import { createHash, type KeyObject } from 'node:crypto';
import {
  createRemoteJWKSet,
  decodeJwt,
  errors,
  jwtVerify,
  SignJWT,
} from 'jose';
import { z } from 'zod';
import {
  getErrorMessage,
  InvalidCredentialError,
  ProviderUnavailableError,
} from './errors.js';
import { sendPostRequest, type ProviderResponse } from './post-request.js';
import type { AppleProvider } from './types.js';

export interface AppleOptions {
  issuerUrl: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  /** The audience of tokens issued on iOS. */
  bundleId: string;
  /** The audience of tokens issued on Android, where Apple's web flow runs. */
  servicesId?: string;
  /** The return URL registered for `servicesId`. */
  redirectUri: string;
  timeoutMs: number;
}

const claimsSchema = z.object({
  sub: z.string(),
  aud: z.string(),
  nonce: z.string().optional(),
  email: z.string().optional(),
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});
const tokenBodySchema = z.object({
  refresh_token: z.string(),
  id_token: z.string(),
});
const errorBodySchema = z.object({ error: z.string() });

// Any other failure of jwtVerify comes from downloading the key set.
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

export function createAppleProvider(options: AppleOptions): AppleProvider {
  const { issuerUrl, bundleId, servicesId, timeoutMs } = options;
  const keySet = createRemoteJWKSet(new URL(`${issuerUrl}/auth/keys`), {
    timeoutDuration: timeoutMs,
  });

  async function verifyIdentityToken(identityToken: string, nonce: string) {
    const { payload } = await jwtVerify(identityToken, keySet, {
      issuer: issuerUrl,
      audience: servicesId ? [bundleId, servicesId] : bundleId,
      algorithms: ['RS256'],
      requiredClaims: ['sub', 'exp'],
    }).catch((error: unknown) => {
      const message = `Verifying identityToken failed: ${getErrorMessage(error)}`;
      throw INVALID_TOKEN_ERRORS.some(type => error instanceof type)
        ? new InvalidCredentialError(message)
        : new ProviderUnavailableError(message);
    });
    const claims = claimsSchema.parse(payload);
    if (claims.nonce !== createHash('sha256').update(nonce).digest('hex')) {
      throw new InvalidCredentialError('nonce does not match identityToken');
    }
    return claims;
  }

  async function postAsClient(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<ProviderResponse> {
    return sendPostRequest(`${issuerUrl}${path}`, {
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: await signClientSecret(options, clientId),
        ...fields,
      }),
      timeoutMs,
    });
  }

  async function redeemAuthorizationCode(clientId: string, code: string) {
    const response = await postAsClient('/auth/token', clientId, {
      grant_type: 'authorization_code',
      code,
      ...(clientId === servicesId && { redirect_uri: options.redirectUri }),
    });
    const tokens = tokenBodySchema.safeParse(response.body);
    if (!tokens.success) {
      throw translateErrorResponse(response);
    }
    return tokens.data;
  }

  return {
    async verifyCredential({ identityToken, authorizationCode, nonce }) {
      const claims = await verifyIdentityToken(identityToken, nonce);
      // Apple redeems a code once, so a captured credential cannot be replayed.
      const tokens = await redeemAuthorizationCode(
        claims.aud,
        authorizationCode,
      );
      if (decodeJwt(tokens.id_token).sub !== claims.sub) {
        throw new InvalidCredentialError(
          'authorizationCode and identityToken have different subjects',
        );
      }
      return {
        subject: claims.sub,
        email: claims.email ?? null,
        isEmailVerified: claims.email_verified ?? false,
        grant: { clientId: claims.aud, refreshToken: tokens.refresh_token },
      };
    },

    async revokeGrant({ clientId, refreshToken }) {
      const response = await postAsClient('/auth/revoke', clientId, {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
      if (response.status !== 200) {
        throw translateErrorResponse(response);
      }
    },
  };
}

function signClientSecret(
  { issuerUrl, teamId, keyId, privateKey }: AppleOptions,
  clientId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(issuerUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
}

function translateErrorResponse({ status, body }: ProviderResponse): Error {
  const errorCode = errorBodySchema.safeParse(body).data?.error;
  const message = `Apple answered with status ${status} and error ${errorCode ?? 'none'}`;
  return errorCode === 'invalid_grant'
    ? new InvalidCredentialError(message)
    : new ProviderUnavailableError(message);
}
