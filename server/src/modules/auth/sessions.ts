import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import type { Viewer } from '../../http/authentication.js';
import { Session } from '../../models/session.js';
import { closeSockets } from '../realtime/events.js';
import { generateSecret, hashToken } from './secrets.js';

export async function createSession(
  userId: string,
  transaction?: Transaction,
): Promise<string> {
  const token = generateSecret();
  await Session.create(
    { userId, tokenHash: hashToken(token) },
    { transaction },
  );
  return token;
}

export async function findViewer(token: string): Promise<Viewer | null> {
  const [viewer] = await selectRows<Viewer>(sql`
    SELECT users.id, users.username, users.created_at AS "createdAt", sessions.id AS "sessionId",
      ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = users.id) AS "blockedUserIds"
    FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE sessions.token_hash = ${hashToken(token)} AND users.banned_at IS NULL`);
  return viewer ?? null;
}

export async function revokeSession(sessionId: string): Promise<void> {
  await Session.destroy({ where: { id: sessionId } });
  await closeSockets({ sessionId });
}

export async function revokeUserSessions(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  await Session.destroy({ where: { userId }, transaction });
  await closeSockets({ userId }, transaction);
}
