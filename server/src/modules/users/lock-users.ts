import type { Transaction } from 'sequelize';
import { createFieldError, createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import { User } from '../../models/user.js';

/** Locks in id order, which rules out a deadlock between callers. Returns the ids that exist. */
export async function lockUsers(
  userIds: string[],
  transaction: Transaction,
): Promise<string[]> {
  const users = await User.findAll({
    attributes: ['id'],
    where: { id: userIds },
    order: ['id'],
    lock: transaction.LOCK.NO_KEY_UPDATE,
    raw: true,
    transaction,
  });
  return users.map(user => user.id);
}

/** Serializes a follow with a block or a deletion of either user. */
export async function lockUserPair(
  viewer: Viewer,
  userId: string,
  transaction: Transaction,
): Promise<void> {
  if (userId === viewer.id) {
    throw createFieldError(
      'own_account',
      'id',
      `${userId} is the viewer's own account`,
    );
  }
  const lockedIds = await lockUsers([viewer.id, userId], transaction);
  if (lockedIds.length < 2) {
    throw createNotFoundError('user', userId);
  }
}
