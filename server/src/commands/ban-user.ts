import type { Transaction } from 'sequelize';
import { createNotFoundError } from '../http/api-error.js';
import { User } from '../models/user.js';
import { revokeUserSessions } from '../modules/auth/sessions.js';

/** Signs the user out everywhere, hides their profile and refuses their sign-ins. Their prices and photos stay. */
export async function banUser(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  await setBannedAt(userId, new Date(), transaction);
  await revokeUserSessions(userId, transaction);
}

export function unbanUser(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  return setBannedAt(userId, null, transaction);
}

async function setBannedAt(
  userId: string,
  bannedAt: Date | null,
  transaction: Transaction,
): Promise<void> {
  const [rowCount] = await User.update(
    { bannedAt },
    { where: { id: userId }, transaction },
  );
  if (rowCount === 0) {
    throw createNotFoundError('user', userId);
  }
}
