import { Op } from 'sequelize';
import { ApiError } from '../../http/api-error.js';
import { ConsoleSession } from '../../models/console-session.js';
import { User } from '../../models/user.js';
import { HOUR_MS } from '../../time.js';
import { findUserIdByEmail } from '../auth/identities.js';
import { generateSecret, hashToken } from '../auth/secrets.js';

const SESSION_LIFETIME_MS = 12 * HOUR_MS;

export type TeamMember = Pick<User, 'id' | 'username'>;

/** Returns a session token. The caller must have proven `email`. */
export async function createConsoleSession(email: string): Promise<string> {
  const userId = await findUserIdByEmail(email);
  const user = await User.findByPk(userId);
  if (user?.role !== 'team' || user.bannedAt) {
    throw new ApiError(
      403,
      'not_team_member',
      'The email address has no account with the team role',
    );
  }
  await ConsoleSession.destroy({
    where: { expiresAt: { [Op.lte]: new Date() } },
  });
  const token = generateSecret();
  await ConsoleSession.create({
    tokenHash: hashToken(token),
    userId: user.id,
    expiresAt: new Date(Date.now() + SESSION_LIFETIME_MS),
  });
  return token;
}

export async function findTeamMember(
  token: string,
): Promise<TeamMember | undefined> {
  const session = await ConsoleSession.findOne({
    where: { tokenHash: hashToken(token), expiresAt: { [Op.gt]: new Date() } },
    include: {
      model: User.scope('team'),
      as: 'user',
      where: { bannedAt: null },
    },
  });
  return session?.user;
}

export async function revokeConsoleSession(token: string): Promise<void> {
  await ConsoleSession.destroy({ where: { tokenHash: hashToken(token) } });
}
