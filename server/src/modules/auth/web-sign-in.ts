import { z } from 'zod';
import { ApiError } from '../../http/api-error.js';
import type { SignInIntegrations } from '../../integrations/sign-in/index.js';
import type { GoogleAccount } from '../../integrations/sign-in/types.js';
import {
  findIdentity,
  identityClaimsSchema,
  type IdentityClaims,
} from './identities.js';
import { defineTokenStore } from './one-time-tokens.js';
import { requireProvider, throwProviderError } from './providers.js';
import type { ExchangeRequest, SignInResult } from './schemas.js';
import { generateSecret, hashToken } from './secrets.js';
import { signIn } from './sign-in.js';
import {
  consumeVerificationCode,
  sendVerificationCode,
} from './verification-codes.js';

/** What the app opens the web sign-in with: an S256 PKCE challenge, and a state to recognise the redirect by. */
export const appRequestSchema = z.object({
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
  state: z.string().regex(/^[\w-]{16,128}$/),
});
export type AppRequest = z.output<typeof appRequestSchema>;

const googleAuthorizationSchema = z.object({
  appRequest: appRequestSchema,
  nonce: z.string(),
  codeVerifier: z.string(),
});

const googleStates = defineTokenStore({
  purpose: 'google',
  lifetimeMinutes: 10,
  payloadSchema: googleAuthorizationSchema,
});

const exchangeCodes = defineTokenStore({
  purpose: 'exchange',
  lifetimeMinutes: 10,
  payloadSchema: z.object({
    codeChallenge: z.string(),
    claims: identityClaimsSchema,
    /** When present, the exchange also needs the code that was emailed to this address. */
    unprovenEmail: z.string().optional(),
  }),
});

interface RequestContext {
  integrations: SignInIntegrations;
  ipAddress: string | undefined;
}

/** Emails a code to `email` and returns the exchange code for the app. */
export function startEmailSignIn(
  email: string,
  { codeChallenge }: AppRequest,
  context: RequestContext,
): Promise<string> {
  return requireEmailProof(
    email,
    { provider: 'email', subject: email },
    codeChallenge,
    context,
  );
}

/** Returns the URL of Google's consent page. */
export async function startGoogleSignIn(
  appRequest: AppRequest,
  { integrations }: RequestContext,
): Promise<string> {
  const google = requireProvider(integrations, 'google');
  const secrets = { nonce: generateSecret(), codeVerifier: generateSecret() };
  const state = await googleStates.createToken({ appRequest, ...secrets });
  return google
    .createAuthorizationUrl({ state, ...secrets })
    .catch(throwProviderError);
}

/** Consumes the `state` of Google's callback, and returns what `startGoogleSignIn` stored under it. */
export async function consumeGoogleState(state: string) {
  const authorization = await googleStates.readToken(state);
  await googleStates.consumeToken(state);
  return { state, ...authorization };
}

/** Verifies Google's callback and returns the exchange code for the app. */
export async function finishGoogleSignIn(
  parameters: URLSearchParams,
  { appRequest, ...checks }: Awaited<ReturnType<typeof consumeGoogleState>>,
  context: RequestContext,
): Promise<string> {
  const { integrations } = context;
  const { codeChallenge } = appRequest;
  const account = await requireProvider(integrations, 'google')
    .verifyCallback(parameters, checks)
    .catch(throwProviderError);
  const email = account.email?.toLowerCase();
  const claims: IdentityClaims = {
    provider: 'google',
    subject: account.subject,
  };

  if (isEmailProvenByGoogle(account)) {
    return exchangeCodes.createToken({
      codeChallenge,
      claims: { ...claims, email },
    });
  }
  if (email && integrations.email && !(await findIdentity(claims))) {
    return requireEmailProof(email, claims, codeChallenge, context);
  }
  // A returning user is known by subject. With no way to email a code, a new user's email address links nothing.
  return exchangeCodes.createToken({ codeChallenge, claims });
}

export async function exchangeCode(
  request: ExchangeRequest,
  { ipAddress }: RequestContext,
): Promise<SignInResult> {
  const { claims, unprovenEmail } = await readExchangeCode(request);
  if (unprovenEmail) {
    if (!request.emailCode) {
      return { status: 'email_code_required', email: unprovenEmail };
    }
    await consumeVerificationCode(request.emailCode, {
      address: unprovenEmail,
      ipAddress,
    });
  }
  await exchangeCodes.consumeToken(request.code);
  return signIn({ ...claims, email: unprovenEmail ?? claims.email });
}

export async function resendEmailCode(
  request: ExchangeRequest,
  { integrations, ipAddress }: RequestContext,
) {
  const payload = await readExchangeCode(request);
  const { unprovenEmail } = payload;
  if (!unprovenEmail) {
    throw new ApiError(
      422,
      'email_code_not_required',
      'code can be exchanged without an emailCode',
    );
  }
  const delivery = await sendVerificationCode(
    requireProvider(integrations, 'email'),
    {
      address: unprovenEmail,
      ipAddress,
    },
  );
  await exchangeCodes.renewToken(request.code, payload);
  return delivery;
}

/** Google is authoritative only for mailboxes that it hosts. Any other address can have changed owner since its verification. */
function isEmailProvenByGoogle({
  email,
  isEmailVerified,
  hostedDomain,
}: GoogleAccount): boolean {
  const domain = email?.toLowerCase().split('@').at(-1);
  return (
    isEmailVerified &&
    domain !== undefined &&
    (domain === 'gmail.com' || domain === hostedDomain?.toLowerCase())
  );
}

async function requireEmailProof(
  email: string,
  claims: IdentityClaims,
  codeChallenge: string,
  { integrations, ipAddress }: RequestContext,
): Promise<string> {
  await sendVerificationCode(requireProvider(integrations, 'email'), {
    address: email,
    ipAddress,
  });
  return exchangeCodes.createToken({
    codeChallenge,
    claims,
    unprovenEmail: email,
  });
}

async function readExchangeCode({ code, codeVerifier }: ExchangeRequest) {
  const payload = await exchangeCodes.readToken(code);
  if (hashToken(codeVerifier) !== payload.codeChallenge) {
    throw new ApiError(
      422,
      'invalid_credential',
      'codeVerifier does not match the codeChallenge that code was issued for',
    );
  }
  return payload;
}
