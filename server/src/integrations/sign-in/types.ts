import type { AppleGrant } from '../../models/identity.js';

/** Delivers a one-time code to an email address or an E.164 phone number. */
export interface CodeSender {
  sendCode(address: string, code: string): Promise<void>;
}

/** The values that the phone receives from Sign in with Apple. */
export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The raw nonce. The token's claim is its hexadecimal SHA-256. */
  nonce: string;
}

export interface AppleAccount {
  subject: string;
  email: string | null;
  isEmailVerified: boolean;
  grant: AppleGrant;
}

export interface AppleProvider {
  verifyCredential(credential: AppleCredential): Promise<AppleAccount>;
  revokeGrant(grant: AppleGrant): Promise<void>;
}

/** The secrets that bind an OpenID Connect callback to its request. */
export interface AuthorizationChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface GoogleAccount {
  subject: string;
  email: string | null;
  isEmailVerified: boolean;
  /** The `hd` claim, present for Google Workspace accounts. */
  hostedDomain: string | null;
}

export interface GoogleProvider {
  createAuthorizationUrl(checks: AuthorizationChecks): Promise<string>;
  verifyCallback(
    parameters: URLSearchParams,
    checks: AuthorizationChecks,
  ): Promise<GoogleAccount>;
}

/** A provider that is not configured is absent. */
export interface SignInIntegrations {
  apple?: AppleProvider;
  google?: GoogleProvider;
  email?: CodeSender;
  whatsapp?: CodeSender;
}
