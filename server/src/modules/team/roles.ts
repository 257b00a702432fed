import { runInTransaction } from '../../database/connection.js';
import { ConsoleSession } from '../../models/console-session.js';
import { TeamAction } from '../../models/team-action.js';
import { User } from '../../models/user.js';
import {
  findUserIdByEmail,
  matchAccount,
  saveIdentity,
} from '../auth/identities.js';
import { generateUsername } from './generate-username.js';

/** Creates the account if `email` has none. Only a code sent to that address signs in to it. */
export function grantTeamRole(email: string): Promise<User> {
  return runInTransaction(async transaction => {
    const claims = { provider: 'email' as const, subject: email, email };
    const userId = await matchAccount(claims, transaction);
    const user =
      (await User.findByPk(userId, { transaction })) ??
      (await User.create({ username: generateUsername() }, { transaction }));
    if (user.bannedAt) {
      throw new Error(
        `The account of ${email} is banned. Lift the ban in the console first.`,
      );
    }
    if (user.role !== 'team') {
      await saveIdentity(user.id, claims, transaction);
      await user.update({ role: 'team' }, { transaction });
      await TeamAction.create(
        { type: 'role_granted', userId: user.id },
        { transaction },
      );
    }
    return user;
  });
}

/** Ends the console sessions too. The account remains, with the role `member`. */
export function revokeTeamRole(email: string): Promise<User> {
  return runInTransaction(async transaction => {
    const userId = await findUserIdByEmail(email, transaction);
    const user = await User.findByPk(userId, { transaction });
    if (user?.role !== 'team') {
      throw new Error(`${email} is not on the team.`);
    }
    await user.update({ role: 'member' }, { transaction });
    await ConsoleSession.destroy({ where: { userId: user.id }, transaction });
    await TeamAction.create(
      { type: 'role_revoked', userId: user.id },
      { transaction },
    );
    return user;
  });
}
