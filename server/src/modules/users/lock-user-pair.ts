import type { Transaction } from 'sequelize';
import { createFieldError, createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import { User } from '../../models/user.js';

/** Serializes a follow with a block or a deletion of either user. Locks in id order, which rules out a deadlock. */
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
  const users = await User.findAll({
    attributes: ['id'],
    where: { id: [viewer.id, userId] },
    order: ['id'],
    lock: transaction.LOCK.NO_KEY_UPDATE,
    transaction,
  });
  if (users.length < 2) {
    throw createNotFoundError('user', userId);
  }
}
