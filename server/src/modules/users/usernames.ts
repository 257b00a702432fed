import { col, fn, UniqueConstraintError, where } from 'sequelize';
import { z } from 'zod';
import {
  MAX_USERNAME_LENGTH,
  MIN_USERNAME_LENGTH,
} from '../../domain/limits.js';
import { createFieldError } from '../../http/api-error.js';
import { User } from '../../models/user.js';
import {
  isOffensiveUsername,
  resolveSubstitutes,
} from '../text/offensive-text.js';

/** ASCII only, so that no username can imitate another with letters from a second script. */
export const usernameSchema = z
  .string()
  .trim()
  .min(MIN_USERNAME_LENGTH)
  .max(MAX_USERNAME_LENGTH)
  .regex(/^[\w.]+$/, 'must contain only letters, digits, "_" and "."');

export const USERNAME_STATUSES = ['available', 'taken', 'not_allowed'] as const;

// These would read as the service itself, or as the "a local" of a deleted user.
const RESERVED_NAME =
  /fairplate|^(the|real|app)*(admin|administrator|mod|moderator|official|support|team|staff|help|desk|customer|service)+s?$|^(alocal|you)$/;
const RESERVED_WORD = /(^|[_.])(admin|administrator|moderator)([_.\d]|$)/i;

function isUsernameAllowed(username: string): boolean {
  const characters = username.toLowerCase().replace(/[_.]/g, '');
  return (
    characters !== '' &&
    !RESERVED_NAME.test(resolveSubstitutes(characters.replace(/\d+$/, ''))) &&
    !RESERVED_WORD.test(username) &&
    !isOffensiveUsername(username)
  );
}

function findUserByUsername(username: string): Promise<User | null> {
  return User.findOne({
    where: where(fn('lower', col('username')), username.toLowerCase()),
  });
}

/** A user's own username, in any case, is available to them. */
export async function getUsernameStatus(
  username: string,
  viewerId?: string,
): Promise<(typeof USERNAME_STATUSES)[number]> {
  if (!isUsernameAllowed(username)) {
    return 'not_allowed';
  }
  const owner = await findUserByUsername(username);
  return owner && owner.id !== viewerId ? 'taken' : 'available';
}

/** Runs `save`, which writes `username`. The unique index decides between concurrent claims. */
export async function claimUsername<Result>(
  username: string,
  save: () => Promise<Result>,
): Promise<Result> {
  if (!isUsernameAllowed(username)) {
    throw createFieldError(
      'username_not_allowed',
      'username',
      `${JSON.stringify(username)} is reserved or offensive`,
    );
  }
  try {
    return await save();
  } catch (error) {
    throw error instanceof UniqueConstraintError
      ? createFieldError(
          'username_taken',
          'username',
          `${JSON.stringify(username)} belongs to another member`,
        )
      : error;
  }
}
