import { Op, type Transaction } from 'sequelize';
import type { z } from 'zod';
import { ApiError } from '../../http/api-error.js';
import { OneTimeToken } from '../../models/one-time-token.js';
import { generateSecret, hashToken } from './secrets.js';

export interface TokenStore<Payload> {
  createToken(payload: Payload, transaction?: Transaction): Promise<string>;
  /** Returns the payload and leaves the token usable. */
  readToken(token: string, transaction?: Transaction): Promise<Payload>;
  /** Replaces the payload and restarts the token's lifetime. */
  renewToken(
    token: string,
    payload: Payload,
    transaction?: Transaction,
  ): Promise<void>;
  /** Deletes the token. Of concurrent calls, one succeeds. */
  consumeToken(token: string, transaction?: Transaction): Promise<void>;
}

/** Short-lived, single-use tokens of one purpose, stored hashed. */
export function defineTokenStore<Payload>(options: {
  purpose: string;
  lifetimeMinutes: number;
  payloadSchema: z.ZodType<Payload>;
}): TokenStore<Payload> {
  const { purpose, lifetimeMinutes, payloadSchema } = options;
  const matchToken = (token: string) => ({
    tokenHash: hashToken(token),
    purpose,
    expiresAt: { [Op.gt]: new Date() },
  });
  const getExpiryTime = () => new Date(Date.now() + lifetimeMinutes * 60_000);
  const createExpiredError = () =>
    new ApiError(
      422,
      'sign_in_expired',
      `The ${purpose} token is unknown, used or expired`,
    );

  return {
    async createToken(payload, transaction) {
      const token = generateSecret();
      const expiresAt = getExpiryTime();
      await OneTimeToken.create(
        { tokenHash: hashToken(token), purpose, payload, expiresAt },
        { transaction },
      );
      return token;
    },
    async readToken(token, transaction) {
      const record = await OneTimeToken.findOne({
        where: matchToken(token),
        transaction,
      });
      if (!record) {
        throw createExpiredError();
      }
      return payloadSchema.parse(record.payload);
    },
    async renewToken(token, payload, transaction) {
      await OneTimeToken.update(
        { payload, expiresAt: getExpiryTime() },
        { where: { tokenHash: hashToken(token), purpose }, transaction },
      );
    },
    async consumeToken(token, transaction) {
      if (
        (await OneTimeToken.destroy({
          where: matchToken(token),
          transaction,
        })) === 0
      ) {
        throw createExpiredError();
      }
    },
  };
}

export async function deleteExpiredTokens(): Promise<void> {
  await OneTimeToken.destroy({
    where: { expiresAt: { [Op.lte]: new Date() } },
  });
}
