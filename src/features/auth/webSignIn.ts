import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { ExchangeGrant } from '../../api/auth';
import { ApiError, isTranslatedCode, UNKNOWN_CODE } from '../../api/errors';
import type { Services } from '../../services';

// Hermes provides it, but React Native's types omit it.
declare function btoa(binaryText: string): string;

export const REDIRECT_PREFIX = 'fairplate://auth/callback';

export interface WebSignInRequest {
  url: string;
  state: string;
  codeVerifier: string;
}

/** The S256 challenge of RFC 7636. A verifier is ASCII, so each character is one byte. */
export function createCodeChallenge(codeVerifier: string): string {
  const digest = sha256(
    Uint8Array.from(codeVerifier, character => character.charCodeAt(0)),
  );
  return btoa(String.fromCharCode(...digest))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/=/g, '');
}

export function createWebSignInRequest(
  provider: 'google' | 'email',
  { apiUrl, random }: Pick<Services, 'apiUrl' | 'random'>,
): WebSignInRequest {
  const state = bytesToHex(random.getBytes(16));
  const codeVerifier = bytesToHex(random.getBytes(32));
  return {
    url: `${apiUrl}/sign-in/${provider}?codeChallenge=${createCodeChallenge(codeVerifier)}&state=${state}`,
    state,
    codeVerifier,
  };
}

/** React Native's URL misreads custom schemes. The server's values need no decoding. */
function getParameter(url: string, name: string): string | undefined {
  return new RegExp(`[?&]${name}=([\\w-]+)`).exec(url)?.[1];
}

/** Returns null if the user cancelled, and throws the error that the redirect carries. */
export function readRedirect(
  url: string,
  { state, codeVerifier }: WebSignInRequest,
): ExchangeGrant | null {
  if (getParameter(url, 'state') !== state) {
    throw new ApiError(null, {
      code: 'invalid_credential',
      message: 'The state of the redirect is not that of the request.',
    });
  }
  const code = getParameter(url, 'code');
  if (code) {
    return { code, codeVerifier };
  }
  const errorCode = getParameter(url, 'error') ?? 'invalid_credential';
  if (errorCode === 'cancelled') {
    return null;
  }
  throw new ApiError(null, {
    code: isTranslatedCode(errorCode) ? errorCode : UNKNOWN_CODE,
    message: `The web sign-in ended with error ${errorCode}.`,
  });
}
