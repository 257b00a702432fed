import { randomUUID } from 'node:crypto';
import type { Transaction } from 'sequelize';
import { z } from 'zod';
import { runInTransaction } from '../../database/connection.js';
import { ApiError } from '../../http/api-error.js';
import type {
  AppleCredential,
  AppleProvider,
} from '../../integrations/sign-in/types.js';
import { User } from '../../models/user.js';
import { createAccount } from '../users/accounts.js';
import type { NewUser } from '../users/schemas.js';
import {
  identityClaimsSchema,
  matchAccount,
  saveIdentity,
  type IdentityClaims,
} from './identities.js';
import { defineTokenStore } from './one-time-tokens.js';
import { throwProviderError } from './providers.js';
import type { SignInResult } from './schemas.js';
import { createSession } from './sessions.js';

const registrationTokens = defineTokenStore({
  purpose: 'registration',
  lifetimeMinutes: 30,
  payloadSchema: z.object({
    claims: identityClaimsSchema,
    /** Of the request that used the token. */
    clientId: z.string().optional(),
  }),
});

/** Starts a session for proven `claims`. An unregistered user gets a registration token instead, and no account until they use it. */
export function signIn(claims: IdentityClaims): Promise<SignInResult> {
  return runInTransaction(async transaction => {
    const userId = await matchAccount(claims, transaction);
    if (userId) {
      return {
        status: 'signed_in',
        token: await startSession(userId, claims, transaction),
      };
    }
    return {
      status: 'username_required',
      registrationToken: await registrationTokens.createToken(
        { claims },
        transaction,
      ),
    };
  });
}

export async function signInWithApple(
  apple: AppleProvider,
  credential: AppleCredential,
): Promise<SignInResult> {
  const account = await apple
    .verifyCredential(credential)
    .catch(throwProviderError);
  return signIn({
    provider: 'apple',
    subject: account.subject,
    email: account.isEmailVerified ? account.email?.toLowerCase() : undefined,
    appleGrant: account.grant,
  });
}

/**
 * Creates the account and returns a session token. A rejected username leaves `registrationToken` usable. Once used,
 * it serves only a retry with the same `clientId`, which signs in to the account that was created.
 */
export async function registerUser(
  registrationToken: string,
  user: NewUser,
  clientId: string = randomUUID(),
): Promise<string> {
  const { claims } = await registrationTokens.readToken(registrationToken);
  return runInTransaction(async transaction => {
    // The same person can have registered on another phone since the token was issued.
    const existingUserId = await matchAccount(claims, transaction);
    // Read again, now that `matchAccount` has serialized the token's requests.
    const payload = await registrationTokens.readToken(
      registrationToken,
      transaction,
    );
    if (!payload.clientId) {
      await registrationTokens.renewToken(
        registrationToken,
        { claims, clientId },
        transaction,
      );
    } else if (payload.clientId !== clientId) {
      throw new ApiError(
        422,
        'sign_in_expired',
        'registrationToken was used with another clientId',
      );
    }
    const userId =
      existingUserId ?? (await createAccount(user, transaction)).id;
    return startSession(userId, claims, transaction);
  });
}

async function startSession(
  userId: string,
  claims: IdentityClaims,
  transaction: Transaction,
): Promise<string> {
  // The lock makes a concurrent ban or deletion wait, so that it also removes this session.
  const user = await User.findByPk(userId, {
    transaction,
    lock: transaction.LOCK.SHARE,
  });
  if (!user) {
    throw new ApiError(
      422,
      'sign_in_expired',
      `User ${userId} was deleted during the sign-in`,
    );
  }
  if (user.bannedAt) {
    throw new ApiError(403, 'account_banned', `User ${userId} is banned`);
  }
  await saveIdentity(userId, claims, transaction);
  return createSession(userId, transaction);
}
