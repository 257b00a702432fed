import type { Transaction } from 'sequelize';
import { z } from 'zod';
import { acquireAdvisoryLock } from '../../database/advisory-lock.js';
import { enqueueJob } from '../../database/enqueue-job.js';
import { Identity, PROVIDERS } from '../../models/identity.js';
import {
  getWhatsAppNumber,
  listWhatsAppForms,
} from '../phone-numbers/parse-phone-number.js';
import { deleteUnfinishedSignIns } from './queries.js';

export const REVOKE_APPLE_GRANT_JOB = 'revoke_apple_grant';

export const appleGrantSchema = z.object({
  clientId: z.string(),
  refreshToken: z.string(),
});

/** Who signed in. `email` is present only when proven, since it links accounts. */
export const identityClaimsSchema = z.object({
  provider: z.enum(PROVIDERS),
  subject: z.string(),
  email: z.string().optional(),
  phone: z.string().optional(),
  appleGrant: appleGrantSchema.optional(),
});
export type IdentityClaims = z.output<typeof identityClaimsSchema>;

export function findIdentity(
  { provider, subject }: IdentityClaims,
  transaction?: Transaction,
): Promise<Identity | null> {
  return Identity.findOne({ where: { provider, subject }, transaction });
}

/** The subject of the identity that has any form of the E.164 `number`, preferring that form; else that of a new identity. */
export async function resolveWhatsAppSubject(number: string): Promise<string> {
  const forms = listWhatsAppForms(number);
  const identities = await Identity.findAll({
    where: { provider: 'whatsapp', subject: forms },
  });
  return (
    forms.find(form => identities.some(({ subject }) => subject === form)) ??
    getWhatsAppNumber(number)
  );
}

/** `email` must be lowercase, and proven by the caller before it grants access. */
export async function findUserIdByEmail(
  email: string,
  transaction?: Transaction,
): Promise<string | undefined> {
  const identity = await Identity.findOne({
    where: { email },
    order: [['createdAt', 'ASC']],
    transaction,
  });
  return identity?.userId;
}

/** The account that `claims` lead to. Locks them, so that concurrent first sign-ins create one account. */
export async function matchAccount(
  claims: IdentityClaims,
  transaction: Transaction,
): Promise<string | undefined> {
  await acquireAdvisoryLock(
    `identities:${claims.email ?? claims.subject}`,
    transaction,
  );
  const identity = await findIdentity(claims, transaction);
  if (identity) {
    return identity.userId;
  }
  return claims.email
    ? findUserIdByEmail(claims.email, transaction)
    : undefined;
}

export async function saveIdentity(
  userId: string,
  claims: IdentityClaims,
  transaction?: Transaction,
): Promise<void> {
  await Identity.upsert({ ...claims, userId }, { transaction });
}

/** Deletes a user's identities and unfinished sign-ins, and queues the revocation of their Apple tokens. */
export async function deleteUserIdentities(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  const identities = await Identity.findAll({ where: { userId }, transaction });
  await deleteUnfinishedSignIns(userId, transaction);
  await Identity.destroy({ where: { userId }, transaction });
  for (const { appleGrant } of identities) {
    if (appleGrant) {
      await enqueueJob(REVOKE_APPLE_GRANT_JOB, appleGrant, { transaction });
    }
  }
}
